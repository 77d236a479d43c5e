import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { memo, useMemo } from "react";
import { Platform, StyleSheet } from "react-native";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";
import type { Palette } from "../../../constants/tokens";
import { useColors, useOnTop } from "../../../hooks";
import type { Camera } from "../services/camera";
import { sameBatch, type Mark } from "../services/marks";
import { paintFloor } from "../services/paintFloor";
import { paintMarks } from "../services/paintMarks";
import type { Plan } from "../services/plan";

type BatchProps = { marks: Mark[]; colors: Palette };

const Batch = memo(
  function Batch({ marks, colors }: BatchProps) {
    return <Picture picture={paintMarks(marks, colors)} />;
  },
  (before, after) => before.colors === after.colors && sameBatch(before, after),
);

type PlanDrawingProps = { plan: Plan; batches: Mark[][]; camera: SharedValue<Camera> };

export function PlanDrawing({ plan, batches, camera }: PlanDrawingProps) {
  const colors = useColors();
  const focused = useOnTop();
  const floor = useMemo(() => paintFloor(plan, colors), [plan, colors]);
  const transform = useDerivedValue(() => {
    const { x, y, scale } = camera.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  // In a browser a covered page's canvas has no size, which Skia throws on.
  if (Platform.OS === "web" && !focused) return null;
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={floor} />
        {batches.map((marks, index) => (
          <Batch key={index} marks={marks} colors={colors} />
        ))}
      </Group>
    </Canvas>
  );
}
