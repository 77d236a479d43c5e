import { formatYuan, type Bill, type BillItem } from "@nightlife/contract";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Column, Row, Tappable, Text } from "../../../components/ui";
import { rowStyles } from "../../../components/ui/rowStyles";
import { useDates } from "../../../hooks";
import { useNames } from "../hooks/useNames";
import { amountOf } from "../services/figures";

const MOST_NAMED = 3;

type ItemRowProps = { bill: Bill; item: BillItem; onPress: (itemId: string) => void };

export function ItemRow({ bill, item, onPress }: ItemRowProps) {
  const { t } = useTranslation(["bills", "outings"]);
  const dates = useDates();
  const { namesOf } = useNames();
  const count = item.forUserIds.length;
  const takers = count > MOST_NAMED ? t("outings:people", { count }) : namesOf(bill, item.forUserIds);
  const questioned = item.questionedBy.length > 0;
  const struck = item.voided && styles.struck;
  const facts = [
    `${item.qty} × ${formatYuan(item.unitFen)}`,
    dates.time(item.addedAt, bill.event.venue.timeZone),
    item.voided ? t("item.voided") : item.edited && t("item.edited"),
  ];
  const color = item.voided ? "inkSoft" : "ink";
  const content = (
    <Column gap="xs" grow>
      <Row gap="md" align="flex-start">
        <Text grow color={color} style={struck}>
          {item.name}
        </Text>
        <Text bold tabular color={color} style={[styles.amount, struck]}>
          {formatYuan(amountOf(item))}
        </Text>
      </Row>
      <Row wrap>
        <Text variant="caption" color="inkSoft" tabular>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {!item.voided && !!takers && <Badge tone="accent" icon={UserRound} label={takers} />}
        {questioned && <Badge tone="warning" icon={CircleQuestionMark} label={t("item.questioned")} />}
      </Row>
    </Column>
  );
  // A disabled button would be dimmed past reading.
  return item.voided ? (
    <View accessible testID="bill-item" style={rowStyles.row}>
      {content}
    </View>
  ) : (
    <Tappable testID="bill-item" onPress={() => onPress(item.id)} style={rowStyles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 }, struck: { textDecorationLine: "line-through" } });
