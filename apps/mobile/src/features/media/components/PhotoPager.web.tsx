import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Picture } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import type { PhotoPagerProps } from "./PhotoPager";

const TAP_ZOOM = 2.5;
const DOUBLE_TAP_MS = 350;

const within = (offset: number, length: number) =>
  Math.sign(offset) * Math.min(Math.abs(offset), (length * (TAP_ZOOM - 1)) / 2);

/** Swipes and double taps without Reanimated: shared with the map, it would be in the first download. */
export function PhotoPager({ urls, index, onIndex, width, height }: PhotoPagerProps) {
  const { t } = useTranslation("media");
  const [shift, setShift] = useState<{ index: number; x: number; y: number }>();
  const zoomed = shift?.index === index ? shift : undefined;
  const start = useRef({ pageX: 0, pageY: 0, x: 0, y: 0 });
  const tappedAt = useRef(0);

  const moveTo = (x: number, y: number) => setShift({ index, x: within(x, width), y: within(y, height) });
  const begin = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    start.current = { pageX, pageY, x: zoomed?.x ?? 0, y: zoomed?.y ?? 0 };
  };
  const drag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const from = start.current;
    if (zoomed) moveTo(from.x + pageX - from.pageX, from.y + pageY - from.pageY);
  };
  const end = ({ nativeEvent: { pageX, pageY, locationX, locationY, timestamp } }: GestureResponderEvent) => {
    const travel = start.current.pageX - pageX;
    if (Math.hypot(travel, start.current.pageY - pageY) > space.lg) {
      const next = index + Math.sign(travel);
      if (!zoomed && Math.abs(travel) > sizes.touch && urls[next]) onIndex(next);
    } else if (timestamp - tappedAt.current > DOUBLE_TAP_MS) tappedAt.current = timestamp;
    else if (zoomed) setShift(undefined);
    else moveTo((locationX - width / 2) * (1 - TAP_ZOOM), (locationY - height / 2) * (1 - TAP_ZOOM));
  };

  const url = urls[index];
  if (!url) return null;
  const transform = zoomed && [{ translateX: zoomed.x }, { translateY: zoomed.y }, { scale: TAP_ZOOM }];
  return (
    <View
      style={styles.window}
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={drag}
      onResponderRelease={end}
    >
      <View style={[styles.untouched, { transform }]}>
        <Picture
          url={url}
          label={t("photoOf", { number: index + 1, total: urls.length })}
          contentFit="contain"
          corner="none"
          width={width}
          height={height}
          style={styles.photo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: "transparent" },
  untouched: { pointerEvents: "none" },
  window: { flex: 1, overflow: "hidden" },
});
