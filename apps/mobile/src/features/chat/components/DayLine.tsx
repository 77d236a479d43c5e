import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { serverNow } from "../../../services";

export function DayLine({ at }: { at: string }) {
  const { t } = useTranslation("chat");
  const dates = useDates();
  const daysAgo = differenceInCalendarDays(serverNow(), at);
  return (
    <Text variant="caption" color="inkSoft" bold center role="heading" style={styles.line}>
      {[t("today"), t("yesterday")][daysAgo] ?? dates.day(at)}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.sm } });
