import { View, type DimensionValue } from "react-native";
import { radius, space } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";

type SkeletonProps = { width?: DimensionValue; height?: number; round?: boolean };

export function Skeleton({ width = "100%", height = space.lg, round }: SkeletonProps) {
  const { fill } = useColors();
  return <View style={{ backgroundColor: fill, borderRadius: round ? radius.round : radius.control, height, width }} />;
}
