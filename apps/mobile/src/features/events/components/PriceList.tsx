import { formatYuan, type EventDetail } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Card, Column, FactRow, SectionHeading } from "../../../components/ui";
import { useTierNote } from "../hooks/useTierNote";
import { ticketsLeft } from "../services/events.service";

type PriceListProps = { event: EventDetail };

export function PriceList({ event: { tiers, tableCount, lowestMinSpendFen } }: PriceListProps) {
  const { t } = useTranslation("events");
  const noteOf = useTierNote();
  if (tiers.length === 0 && lowestMinSpendFen === null) return null;
  return (
    <Column>
      <SectionHeading title={t("prices")} />
      <Card gap="md">
        {tiers.map((tier) => (
          <FactRow
            key={tier.id}
            label={tier.name}
            detail={noteOf(tier)}
            fen={tier.priceFen}
            color={ticketsLeft(tier) === 0 ? "inkSoft" : "ink"}
          />
        ))}
        {lowestMinSpendFen !== null && (
          <FactRow
            label={t("tables", { count: tableCount })}
            detail={t("minimumSpend")}
            value={t("from", { price: formatYuan(lowestMinSpendFen) })}
          />
        )}
      </Card>
    </Column>
  );
}
