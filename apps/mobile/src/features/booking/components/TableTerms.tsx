import type { Booking } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column, FactRow } from "../../../components/ui";

type TableTermsProps = { table: Booking["table"]; /** With none, the cost is for a full table. */ partySize?: number };

export function TableTerms({ table: { capacity, minSpendFen, depositFen }, partySize = 1 }: TableTermsProps) {
  const { t } = useTranslation("booking");
  const people = partySize > 1 ? Math.min(partySize, capacity) : capacity;
  return (
    <Column gap="md">
      <FactRow label={t("table.capacity")} value={t("table.people", { count: capacity })} />
      <FactRow label={t("table.minSpend")} fen={minSpendFen} />
      <FactRow
        label={t("table.perPerson")}
        detail={t("table.perPersonDetail", { count: people })}
        fen={Math.ceil(minSpendFen / people)}
      />
      <FactRow strong label={t("table.deposit")} detail={t("table.depositDetail")} fen={depositFen} />
    </Column>
  );
}
