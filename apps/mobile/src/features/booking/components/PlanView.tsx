import { useState } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { sizes, space } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";
import type { Size } from "../services/camera";
import { LEGEND_HEIGHT } from "./MapLegend";
import { PlanViewport, type PlanProps } from "./PlanViewport";

/** The plan, in whatever room the page has left for it. */
export function PlanView(props: PlanProps) {
  const styles = useStyles();
  const [view, setView] = useState<Size>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const height = layout.height - LEGEND_HEIGHT;
    // A page under another measures nothing.
    if (height > sizes.control && (layout.width !== view?.width || height !== view.height))
      setView({ width: layout.width, height });
  };
  return (
    <View testID="plan" style={styles.well} onLayout={measure}>
      {view && <PlanViewport {...props} view={view} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    backgroundColor: colors.fill,
    flex: 1,
    marginTop: space.xs,
    overflow: "hidden",
  },
}));
