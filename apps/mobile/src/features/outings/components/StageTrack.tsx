import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column, Icon, Row, Text } from "../../../components/ui";
import { radius, sizes, space, typeScale } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";
import { STAGES } from "../services/standing";

// Beyond this, neighbouring names touch on a small phone.
const STAGE_TEXT_SCALE = 1.2;

type StageTrackProps = { stage: number; /** The night went ahead without a table. */ skippedTable: boolean };

export function StageTrack({ stage, skippedTable }: StageTrackProps) {
  const { t } = useTranslation("outings");
  const styles = useStyles();
  const step = Math.min(stage + 1, STAGES.length);
  const label = t("progress", { step, steps: STAGES.length, name: t(`stages.${STAGES[stage] ?? "settle"}`) });

  return (
    <Row accessible role="img" aria-label={label} gap="none" align="flex-start">
      {STAGES.map((name, index) => {
        const done = index < stage && !(skippedTable && name === "locked");
        const current = index === stage;
        return (
          <Column key={name} gap="xs" grow>
            <Row gap="none">
              <View style={[styles.rail, index <= stage && styles.filled, index === 0 && styles.hidden]} />
              <View style={[styles.stop, (done || current) && styles.reached, done && styles.filled]}>
                {done && <Icon icon={Check} color="onAccent" size={typeScale.caption.fontSize} />}
                {current && <View style={styles.dot} />}
              </View>
              <View style={[styles.rail, index < stage && styles.filled, name === "settle" && styles.hidden]} />
            </Row>
            <Text
              variant="caption"
              center
              maxFontSizeMultiplier={STAGE_TEXT_SCALE}
              color={current ? "accentInk" : "inkSoft"}
            >
              {t(`stages.${name}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: { backgroundColor: colors.accent, borderRadius: radius.round, height: space.sm, width: space.sm },
  filled: { backgroundColor: colors.accent },
  hidden: { opacity: 0 },
  rail: { backgroundColor: colors.line, flex: 1, height: sizes.line * 2 },
  reached: { borderColor: colors.accent },
  stop: {
    alignItems: "center",
    borderColor: colors.line,
    borderRadius: radius.round,
    borderWidth: sizes.line * 2,
    height: sizes.icon,
    justifyContent: "center",
    width: sizes.icon,
  },
}));
