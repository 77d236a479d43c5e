import { useState, type TouchEvent } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { sizes } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";
import type { PullToRefreshProps } from "./PullToRefresh";
import { usePull } from "./usePull";

const RESISTANCE = 2;

/** react-native-web hands a `refreshControl` the scroll view as its child, and leaves the gesture to it. */
export function PullToRefresh({ onPull, children }: PullToRefreshProps) {
  const { t } = useTranslation("common");
  const { inkSoft } = useColors();
  const { refreshing, onRefresh } = usePull(onPull);
  const [startY, setStartY] = useState<number>();
  const [pulled, setPulled] = useState(0);

  const begin = ({ currentTarget, target, touches }: TouchEvent) => {
    // Touches in a sheet bubble here through React's portal.
    const atTop = currentTarget.contains(target as Node) && currentTarget.lastElementChild?.scrollTop === 0;
    setStartY(atTop ? touches[0]?.clientY : undefined);
  };
  const drag = ({ touches }: TouchEvent) => {
    if (startY === undefined || !touches[0]) return;
    setPulled(Math.min(sizes.control, Math.max(0, (touches[0].clientY - startY) / RESISTANCE)));
  };
  const release = () => {
    if (pulled === sizes.control && !refreshing) void onRefresh();
    setPulled(0);
  };

  const height = refreshing ? sizes.control : pulled;
  return (
    <div
      style={{ display: "flex", flex: 1, flexDirection: "column", minHeight: 0 }}
      onTouchStart={begin}
      onTouchMove={drag}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {height > 0 && (
        <View style={{ height, justifyContent: "center", opacity: height / sizes.control, overflow: "hidden" }}>
          <ActivityIndicator aria-label={t("loading")} color={inkSoft} />
        </View>
      )}
      {children}
    </div>
  );
}
