import { formatYuan, type Table } from "@nightlife/contract";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Badge, Card, Column, Row, Text } from "../../../components/ui";
import { LOOKS, tableLook } from "../services/marks";

type TableListProps = {
  tables: Table[];
  onPick: (table: Table) => void;
  onClearFilter: () => void;
  onRefresh: () => unknown;
};

export function TableList({ tables, onPick, onClearFilter, onRefresh }: TableListProps) {
  const { t } = useTranslation("booking");
  return (
    <ListFrame
      gap="sm"
      list={{ data: tables, error: null, refetch: onRefresh }}
      empty={{
        icon: SearchX,
        title: t("filter.noneFit"),
        message: t("filter.widen"),
        action: { label: t("filter.clear"), onPress: onClearFilter },
      }}
      renderItem={(table) => {
        const look = tableLook(table);
        return (
          <Card role="button" selected={look === "mine"} onPress={() => onPick(table)}>
            <Row>
              <Column gap="none" grow>
                <Text variant="heading">{t("table.name", { label: table.label })}</Text>
                <Text variant="caption" color="inkSoft">
                  {t("table.upTo", { count: table.capacity })} ·{" "}
                  {t("table.minimum", { amount: formatYuan(table.minSpendFen) })}
                </Text>
              </Column>
              <Badge label={t(`looks.${look}`)} tone={LOOKS[look].tone} />
            </Row>
          </Card>
        );
      }}
    />
  );
}
