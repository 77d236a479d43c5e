import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Picture } from "../../../components/ui";
import { MOTION_MS } from "../../../constants/tokens";

const MAX_ZOOM = 4;
const TAP_ZOOM = 2.5;
/** A swipe turns the page if it would pass a third of the width, at its speed, within this time. */
const FLING_SECONDS = 0.2;
const MOTION = { duration: MOTION_MS };

export type PhotoPagerProps = {
  urls: string[];
  index: number;
  onIndex: (index: number) => void;
  width: number;
  height: number;
};

/** A drag turns the page, or moves the photo once a pinch or a double tap has zoomed it. */
export function PhotoPager({ urls, index, onIndex, width, height }: PhotoPagerProps) {
  const { t } = useTranslation("media");
  const scroll = useSharedValue(index * width);
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const last = urls.length - 1;

  useEffect(() => {
    scroll.set(withTiming(index * width, MOTION));
    zoom.set(1);
    x.set(0);
    y.set(0);
  }, [index, width, scroll, zoom, x, y]);

  const moveTo = (toX: number, toY: number) => {
    "worklet";
    const slack = (zoom.get() - 1) / 2;
    x.set(clamp(toX, -width * slack, width * slack));
    y.set(clamp(toY, -height * slack, height * slack));
  };
  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      if (zoom.get() > 1) moveTo(x.get() + changeX, y.get() + changeY);
      else scroll.set(clamp(scroll.get() - changeX, 0, last * width));
    })
    .onEnd(({ velocityX }) => {
      const travel = zoom.get() > 1 ? 0 : scroll.get() - index * width - velocityX * FLING_SECONDS;
      const next = Math.abs(travel) > width / 3 ? clamp(index + Math.sign(travel), 0, last) : index;
      scroll.set(withTiming(next * width, MOTION));
      scheduleOnRN(onIndex, next);
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const before = zoom.get();
    zoom.set(clamp(before * scaleChange, 1, MAX_ZOOM));
    // Whatever is between the fingers stays there.
    const growth = zoom.get() / before;
    moveTo(
      x.get() * growth + (focalX - width / 2) * (1 - growth),
      y.get() * growth + (focalY - height / 2) * (1 - growth),
    );
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      const to = zoom.get() > 1 ? 1 : TAP_ZOOM;
      zoom.set(withTiming(to, MOTION));
      x.set(withTiming((tap.x - width / 2) * (1 - to), MOTION));
      y.set(withTiming((tap.y - height / 2) * (1 - to), MOTION));
    });

  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateX: -scroll.get() }] }));
  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.fill, zoomed]}>
          <Animated.View style={[styles.fill, scrolled]}>
            {urls.map(
              (url, at) =>
                Math.abs(at - index) <= 1 && (
                  <Picture
                    key={at}
                    url={url}
                    label={at === index ? t("photoOf", { number: at + 1, total: urls.length }) : ""}
                    contentFit="contain"
                    corner="none"
                    allowDownscaling={false}
                    width={width}
                    height={height}
                    style={[styles.photo, { left: at * width }]}
                  />
                ),
            )}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: "none" },
  photo: { backgroundColor: "transparent", position: "absolute" },
  window: { flex: 1, overflow: "hidden" },
});
