import type { Order } from "@nightlife/contract";
import Check from "lucide-react-native/icons/check";
import TimerOff from "lucide-react-native/icons/timer-off";
import Undo from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Column, Icon, Text } from "../../../components/ui";
import { radius, sizes, space, tones, typeScale } from "../../../constants/tokens";
import { useColors } from "../../../hooks";
import { OUTCOME_TONES, type Outcome } from "../services/outcome";

const ICONS = { paid: Check, failed: X, cancelled: X, lapsed: TimerOff, late: Undo, refunded: Undo };

type ResultHeadingProps = { order: Order; outcome: Outcome };

export function ResultHeading({ order: { kind, lines }, outcome }: ResultHeadingProps) {
  const { t } = useTranslation("checkout");
  const colors = useColors();
  const { ink, tint } = tones[outcome === "pending" ? "accent" : OUTCOME_TONES[outcome]];
  const story = outcome === "paid" ? kind : outcome;
  return (
    <Column align="center" gap="md" style={styles.heading}>
      <View style={[styles.disc, { backgroundColor: colors[tint] }]}>
        {outcome === "pending" ? (
          <ActivityIndicator aria-hidden size="large" color={colors[ink]} />
        ) : (
          <Icon icon={ICONS[outcome]} color={ink} size={typeScale.amount.lineHeight} />
        )}
      </View>
      <Column gap="xs" aria-live="polite">
        <Text variant="title" role="heading" center>
          {t(`result.${story}.title`, { label: lines[0]?.label })}
        </Text>
        <Text color="inkSoft" center>
          {t(`result.${story}.detail`)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    borderRadius: radius.round,
    height: sizes.portraitLarge,
    justifyContent: "center",
    width: sizes.portraitLarge,
  },
  heading: { padding: space.sm, paddingBottom: space.md },
});
