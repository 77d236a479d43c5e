import type { FloorTable } from "@nightlife/contract";
import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Card, Column, CountPill, Row, Text } from "../../../components/ui";
import { radius, sizes, space } from "../../../constants/tokens";
import { themedStyles, useDates } from "../../../hooks";
import { SpendMeter } from "../../bills/components/SpendMeter";
import { useNickname } from "../../outings/hooks/useNickname";

type TableCardProps = { table: FloorTable; unsent?: number; onPress?: () => unknown };

export function TableCard({ table, unsent = 0, onPress }: TableCardProps) {
  const { t } = useTranslation("floor");
  const styles = useStyles();
  const dates = useDates();
  const nickname = useNickname();
  const { event, checkedInAt, manager, mine, openQuestions } = table;
  const { timeZone } = event.venue;

  const arrival = checkedInAt ? (
    <Badge tone="success" icon={Check} label={t("board.arrived", { time: dates.time(checkedInAt, timeZone) })} />
  ) : (
    <Badge label={table.period === "tonight" ? t("board.expected") : dates.start(event.startsAt, timeZone)} />
  );

  return (
    <Card testID="floor-table" gap="md" onPress={onPress}>
      <Row gap="md">
        <View style={[styles.plate, mine && styles.mine]}>
          <Text variant="title" color={mine ? "accentInk" : "ink"} numberOfLines={1}>
            {table.tableLabel}
          </Text>
        </View>
        <Column gap="none" grow>
          <Text variant="heading" numberOfLines={2}>
            {t("board.party", { name: nickname(table.initiator), size: table.partySize })}
          </Text>
          <Text variant="caption" color="inkSoft" numberOfLines={1}>
            {`${event.title} · ${event.venue.name}`}
          </Text>
        </Column>
        <CountPill count={table.unread} />
      </Row>
      {table.period !== "coming" && <SpendMeter {...table} />}
      <Row wrap>
        {table.bookingState === "closed" ? <Badge label={t("board.closed")} /> : arrival}
        {openQuestions > 0 && (
          <Badge tone="warning" icon={CircleQuestionMark} label={t("board.questions", { count: openQuestions })} />
        )}
        {unsent > 0 && <Badge tone="warning" icon={CloudOff} label={t("unsent.count", { count: unsent })} />}
        {!mine && (
          <Badge tone={manager ? "neutral" : "warning"} label={manager ? nickname(manager) : t("board.unassigned")} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  mine: { backgroundColor: colors.accentTint },
  plate: {
    alignItems: "center",
    backgroundColor: colors.fill,
    borderRadius: radius.control,
    maxWidth: "40%",
    minWidth: sizes.control + space.sm,
    padding: space.md,
  },
}));
