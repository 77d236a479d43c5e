import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Plan } from "../services/plan";
import { PlanText } from "./PlanText";

const INKS = { stage: "ground", bar: "ink", danceFloor: "accentInk", entrance: "inkSoft", zone: "inkSoft" } as const;
const LETTERS_ACROSS_PLAN = 30;

type AreaLabelsProps = { plan: Plan };

export const AreaLabels = memo(function AreaLabels({ plan }: AreaLabelsProps) {
  const { t } = useTranslation("booking");
  return plan.areas.map(({ kind, label, x, y, width, height }, index) => {
    // A bar that a venue has labelled "Bar" is translated like one with no label.
    const isPlain = kind !== "zone" && (!label || label === t(`areas.${kind}`, { lng: "en" }));
    const text = isPlain ? t(`areas.${kind}`) : (label ?? "");
    const upright = kind !== "zone" && height > width * 2 && /^[ -~]*$/.test(text);
    const [length, depth] = upright ? [height, width] : [width, height];
    const size = Math.min((plan.width / LETTERS_ACROSS_PLAN) * (kind === "zone" ? 0.7 : 1), depth * 0.7);
    const frame = { height: depth, left: x + (width - length) / 2, top: y + (height - depth) / 2, width: length };
    return (
      // A zone's middle is where its tables are.
      <View key={index} style={[styles.area, frame, upright && styles.upright, kind === "zone" && styles.zone]}>
        <PlanText text={text} color={INKS[kind]} size={size} room={length * 0.9} />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  area: { alignItems: "center", justifyContent: "center", position: "absolute" },
  upright: { transform: [{ rotate: "-90deg" }] },
  zone: { justifyContent: "flex-start" },
});
