import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { Platform, StyleSheet } from "react-native";
import { useDerivedValue, useSharedValue, type SharedValue } from "react-native-reanimated";
import { useColors, useOnTop } from "../../../hooks";
import type { Camera } from "../services/camera";
import type { Mark } from "../services/marks";
import type { Plan } from "../services/plan";
import { planPainter } from "../services/planPainter";

type PlanDrawingProps = { plan: Plan; batches: Mark[][]; camera: SharedValue<Camera> };

export function PlanDrawing({ plan, batches, camera }: PlanDrawingProps) {
  const colors = useColors();
  const onTop = useOnTop();
  const paint = useMemo(() => planPainter(plan, colors), [plan, colors]);
  const latest = useMemo(() => paint(batches), [paint, batches]);
  const picture = useSharedValue(latest);
  useEffect(() => picture.set(latest), [picture, latest]);
  const transform = useDerivedValue(() => {
    const { x, y, scale } = camera.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  // Skia rebuilds its scene for new children, but only redraws for a shared value.
  const canvas = useMemo(
    () => (
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Group transform={transform}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
    ),
    [picture, transform],
  );
  // In a browser a covered page's canvas has no size, which Skia throws on.
  return Platform.OS === "web" && !onTop ? null : canvas;
}
