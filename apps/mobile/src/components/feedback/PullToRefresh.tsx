import { RefreshControl, type ViewProps } from "react-native";
import { useColors } from "../../hooks/useColors";
import { usePull } from "./usePull";

export type PullToRefreshProps = ViewProps & { onPull: () => unknown };

/** A scroll view's `refreshControl`. */
export function PullToRefresh({ onPull, ...props }: PullToRefreshProps) {
  const { inkSoft, accentInk, surface } = useColors();
  return (
    <RefreshControl
      tintColor={inkSoft}
      colors={[accentInk]}
      progressBackgroundColor={surface}
      {...usePull(onPull)}
      {...props}
    />
  );
}
