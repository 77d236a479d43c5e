import { formatYuan } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column, ProgressBar, Row, Text } from "../../../components/ui";

type SpendMeterProps = { subtotalFen: number; minSpendFen: number };

export function SpendMeter({ subtotalFen, minSpendFen }: SpendMeterProps) {
  const { t } = useTranslation("bills");
  const met = subtotalFen >= minSpendFen;
  return (
    <Column gap="xs">
      <ProgressBar
        label={t("minimum.label")}
        value={met ? 1 : subtotalFen / minSpendFen}
        color={met ? "success" : "accent"}
      />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="inkSoft" tabular>
          {t("minimum.spent", { spent: formatYuan(subtotalFen), minimum: formatYuan(minSpendFen) })}
        </Text>
        <Text variant="caption" bold tabular color={met ? "success" : "ink"}>
          {met ? t("minimum.met") : t("minimum.toGo", { amount: formatYuan(minSpendFen - subtotalFen) })}
        </Text>
      </Row>
    </Column>
  );
}
