import Maximize from "lucide-react-native/icons/maximize";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Row, Text } from "../../../components/ui";
import { radius, sizes, space } from "../../../constants/tokens";
import { themedStyles, useColors } from "../../../hooks";
import { LOOKS, type PlaceKind } from "../services/marks";

export const LEGEND_HEIGHT = sizes.control + space.sm;
const ZOOM_STEP = 1.7;

type MapLegendProps = { kind: PlaceKind; zoom: (by: number) => void; showAll: () => void };

/** It also holds the zoom buttons, which would hide tables if they floated. */
export const MapLegend = memo(function MapLegend({ kind, zoom, showAll }: MapLegendProps) {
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
      <IconButton icon={Minus} label={t("map.zoomOut")} onPress={() => zoom(1 / ZOOM_STEP)} />
      <IconButton icon={Plus} label={t("map.zoomIn")} onPress={() => zoom(ZOOM_STEP)} />
      <IconButton icon={Maximize} label={t("map.showAll")} onPress={showAll} />
    </Row>
  );
});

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
