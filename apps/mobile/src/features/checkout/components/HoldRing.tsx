import { limits } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Text } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import { useColors, useDates, useServerNow } from "../../../hooks";

const HOLD_MS = limits.holdSeconds * 1000;
const HURRY_MS = 60_000;

type HoldRingProps = { until: string; large?: boolean };

export function HoldRing({ until, large }: HoldRingProps) {
  const { t } = useTranslation("checkout");
  const colors = useColors();
  const leftMs = Math.min(HOLD_MS, Math.max(0, Date.parse(until) - useServerNow()));
  const time = useDates().countdown(leftMs);
  const hurry = leftMs < HURRY_MS;
  return (
    <View accessible role="timer" aria-label={t("hold.left", { time })}>
      <CircularProgress
        size={large ? sizes.portraitLarge : sizes.control}
        width={large ? space.xs : space.xs - sizes.line}
        rotation={0}
        lineCap="round"
        fill={(100 * leftMs) / HOLD_MS}
        tintColor={hurry ? colors.danger : colors.accentInk}
        backgroundColor={colors.line}
      >
        {() => (
          <Text
            bold
            tabular
            allowFontScaling={false}
            variant={large ? "body" : "caption"}
            color={hurry ? "danger" : "ink"}
          >
            {time}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
