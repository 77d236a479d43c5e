import { formatYuan } from "@nightlife/contract";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../../components/ui";
import type { TableFilter } from "../services/marks";
import { FilterSheet } from "./FilterSheet";

type TableFiltersProps = { filter: TableFilter; onChange: (filter: TableFilter) => void };

export function TableFilters({ filter, onChange }: TableFiltersProps) {
  const { t } = useTranslation("booking");
  const [open, setOpen] = useState(false);
  const { partySize, budgetFen } = filter;
  const done = (chosen: TableFilter) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <ChipRow>
        <Chip
          icon={Users}
          selected={partySize > 1}
          label={partySize > 1 ? t("table.people", { count: partySize }) : t("filter.party")}
          onPress={() => setOpen(true)}
        />
        <Chip
          icon={Wallet}
          selected={budgetFen !== null}
          label={budgetFen === null ? t("filter.budget") : t("filter.upTo", { amount: formatYuan(budgetFen) })}
          onPress={() => setOpen(true)}
        />
      </ChipRow>
      {open && <FilterSheet filter={filter} onDone={done} />}
    </>
  );
}
