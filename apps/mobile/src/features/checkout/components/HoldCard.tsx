import type { OrderKind } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Card, Column, Row, Text } from "../../../components/ui";
import { HoldRing } from "./HoldRing";

type HoldCardProps = { kind: OrderKind; until: string };

export function HoldCard({ kind, until }: HoldCardProps) {
  const { t } = useTranslation("checkout");
  if (kind === "billPayment") return null;
  return (
    <Card>
      <Row gap="md">
        <HoldRing large until={until} />
        <Column gap="none" grow>
          <Text variant="heading">{t(`hold.${kind}`)}</Text>
          <Text variant="caption" color="inkSoft">
            {t("hold.detail")}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
