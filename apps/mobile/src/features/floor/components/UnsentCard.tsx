import { formatYuan } from "@nightlife/contract";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { confirm } from "../../../components/feedback";
import { Badge, Button, Card, FactRow, Row, Text } from "../../../components/ui";
import { amountOf } from "../../bills/services/figures";
import { dropItem, retryItems, type UnsentItem } from "../services/unsentItems.service";

type UnsentCardProps = { item: UnsentItem; showTable?: boolean };

/** Only a refused item can be discarded: one that is waiting may already have reached the bill. */
export function UnsentCard({ item: { key, fields, refusal, tableLabel }, showTable }: UnsentCardProps) {
  const { t } = useTranslation("floor");
  const facts = [showTable && t("table.named", { table: tableLabel }), `${fields.qty} × ${formatYuan(fields.unitFen)}`];
  const discard = async () => {
    const title = t("unsent.discardTitle", { name: fields.name });
    if (await confirm({ title, message: t("unsent.discardDetail"), confirmLabel: t("unsent.discard"), danger: true }))
      dropItem(key);
  };
  return (
    <Card testID="unsent-item">
      <FactRow strong label={fields.name} detail={facts.filter(Boolean).join(" · ")} fen={amountOf(fields)} />
      <Row>
        <Badge
          tone={refusal ? "danger" : "warning"}
          icon={refusal ? CircleAlert : CloudOff}
          label={t(refusal ? "unsent.refused" : "unsent.label")}
        />
        <Text variant="caption" grow color={refusal ? "danger" : "inkSoft"}>
          {refusal ?? t("unsent.waiting")}
        </Text>
      </Row>
      {!!refusal && (
        <Row>
          <Button grow variant="danger" label={t("unsent.discard")} onPress={discard} />
          <Button
            grow
            variant="outlined"
            label={t("unsent.retry")}
            onPress={() => retryItems((item) => item.key === key)}
          />
        </Row>
      )}
    </Card>
  );
}
