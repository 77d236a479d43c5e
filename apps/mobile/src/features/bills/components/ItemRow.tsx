import { formatYuan, type Bill, type BillItem } from "@nightlife/contract";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Column, Row, Tappable, Text } from "../../../components/ui";
import { rowStyles } from "../../../components/ui/rowStyles";
import { useDates } from "../../../hooks";
import { useNames } from "../hooks/useNames";
import { amountOf } from "../services/figures";

type ItemRowProps = { bill: Bill; item: BillItem; onPress: (itemId: string) => void };

export function ItemRow({ bill, item, onPress }: ItemRowProps) {
  const { t } = useTranslation("bills");
  const dates = useDates();
  const { namesOf } = useNames();
  const takers = namesOf(bill, item.forUserIds);
  const questioned = item.questionedBy.length > 0;
  const struck = item.voided && styles.struck;
  const facts = [
    `${item.qty} × ${formatYuan(item.unitFen)}`,
    dates.time(item.addedAt, bill.event.venue.timeZone),
    item.voided ? t("item.voided") : item.edited && t("item.edited"),
  ];
  return (
    <Tappable testID="bill-item" disabled={item.voided} onPress={() => onPress(item.id)} style={rowStyles.row}>
      <Column gap="xs" grow>
        <Row gap="md" align="flex-start">
          <Text grow style={struck}>
            {item.name}
          </Text>
          <Text bold tabular style={[styles.amount, struck]}>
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
    </Tappable>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 }, struck: { textDecorationLine: "line-through" } });
