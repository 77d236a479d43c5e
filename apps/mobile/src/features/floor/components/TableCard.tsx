import { formatYuan, type FloorTable } from "@nightlife/contract";
import Check from "lucide-react-native/icons/check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Card, Column, CountPill, Row, Text } from "../../../components/ui";
import { radius, sizes, space } from "../../../constants/tokens";
import { themedStyles, useDates } from "../../../hooks";
import { SpendMeter } from "../../bills/components/SpendMeter";
import { useNickname } from "../../outings/hooks/useNickname";

const SHORT_LABEL = 3;

type TableCardProps = { table: FloorTable; unsent?: number; onPress?: () => unknown };

export function TableCard({ table, unsent = 0, onPress }: TableCardProps) {
  const { t } = useTranslation("floor");
  const styles = useStyles();
  const dates = useDates();
  const nickname = useNickname();
  const { event, checkedInAt, manager, mine, openQuestions } = table;
  const closed = table.bookingState === "closed";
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
          <Text
            center
            variant={table.tableLabel.length > SHORT_LABEL ? "heading" : "title"}
            color={mine ? "accentInk" : "ink"}
          >
            {table.tableLabel}
          </Text>
        </View>
        <Column gap="none" grow>
          <Text variant="heading" numberOfLines={1}>
            {nickname(table.initiator)}
          </Text>
          <Text variant="caption" color="inkSoft" numberOfLines={2}>
            {[t("board.party", { size: table.partySize }), event.title, event.venue.name].join(" · ")}
          </Text>
        </Column>
        <CountPill count={table.unread} />
      </Row>
      {table.period !== "coming" && !closed && <SpendMeter {...table} />}
      <Row wrap>
        {closed ? (
          <Badge label={t("board.closed", { amount: formatYuan(Math.max(table.subtotalFen, table.minSpendFen)) })} />
        ) : (
          arrival
        )}
        {openQuestions > 0 && (
          <Badge tone="warning" icon={CircleQuestionMark} label={t("board.questions", { count: openQuestions })} />
        )}
        {unsent > 0 && <Badge tone="warning" icon={CloudOff} label={t("unsent.count", { count: unsent })} />}
        {!mine && (
          <Badge
            icon={ConciergeBell}
            tone={manager ? "neutral" : "warning"}
            label={manager ? nickname(manager) : t("board.unassigned")}
          />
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
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
}));
