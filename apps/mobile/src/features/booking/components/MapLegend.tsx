import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row, Text } from "../../../components/ui";
import { radius, sizes, space } from "../../../constants/tokens";
import { themedStyles, useColors } from "../../../hooks";
import { LOOKS, type PlaceKind } from "../services/marks";

export const LEGEND_HEIGHT = sizes.control + space.sm;

type MapLegendProps = {
  kind: PlaceKind;
  /** The zoom buttons, which would hide tables if they floated. */ children: ReactNode;
};

export function MapLegend({ kind, children }: MapLegendProps) {
  const { t } = useTranslation("booking");
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="none" style={styles.bar}>
      <Row grow wrap gap="none">
        {(["free", "held", "taken", "mine"] as const).map((look) => (
          <Row key={look} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[LOOKS[look].fill], borderColor: colors[LOOKS[look].line] },
                look === "held" && styles.dashed,
              ]}
            >
              {look === "taken" && <View style={styles.strike} />}
            </View>
            <Text variant="caption" color="inkSoft" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(look === "taken" && kind === "seats" ? "looks.sold" : `looks.${look}`)}
            </Text>
          </Row>
        ))}
      </Row>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.ground,
    height: LEGEND_HEIGHT,
    marginTop: "auto",
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  dashed: { borderStyle: "dashed" },
  entry: { paddingVertical: sizes.line, width: "50%" },
  strike: { backgroundColor: colors.inkSoft, height: sizes.line, transform: [{ rotate: "-45deg" }] },
  swatch: {
    borderRadius: radius.control / 2,
    borderWidth: sizes.line,
    height: sizes.iconSmall,
    justifyContent: "center",
    width: sizes.iconSmall,
  },
}));
