import { StyleSheet } from "react-native";
import { Text } from "../../../components/ui";
import type { ColorName } from "../../../constants/tokens";

type PlanTextProps = { text: string; color: ColorName; size: number; /** The width that it must fit. */ room: number };

const widthInEms = (text: string) => [...text].reduce((sum, letter) => sum + (letter > "\u2e7f" ? 1 : 0.68), 0);

/** The plan's words are the system's own text over the canvas, since Skia has no font for Chinese in a browser. */
export function PlanText({ text, color, size, room }: PlanTextProps) {
  const fontSize = Math.max(1, Math.min(size, room / widthInEms(text)));
  return (
    <Text
      bold
      allowFontScaling={false}
      color={color}
      numberOfLines={1}
      style={[styles.text, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
