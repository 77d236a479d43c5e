import { api, formatYuan, type OutingFilters } from "@nightlife/contract";
import Armchair from "lucide-react-native/icons/armchair";
import Calendar from "lucide-react-native/icons/calendar";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { ChipRow } from "../../../components/ui";
import { useRead } from "../../../hooks";
import { ChoiceChip } from "../../events/components/ChoiceChip";
import { CityChip } from "../../events/components/CityChip";
import { useNightName } from "../../events/hooks/useNightName";

const SEATS = [1, 2, 3, 4, 6];
const SHARES_FEN = [0, 20_000, 30_000, 50_000, 100_000];

type OutingFilterChipsProps = { filters: OutingFilters; onChange: (change: OutingFilters) => void };

export function OutingFilterChips({ filters, onChange }: OutingFilterChipsProps) {
  const { t } = useTranslation("discovery");
  const nameOf = useNightName();
  const nights = useRead(api.getEventChoices).data?.nights ?? [];
  return (
    <ChipRow>
      <CityChip city={filters.city} onChange={(city) => onChange({ city })} />
      <ChoiceChip
        title={t("filters.date")}
        icon={Calendar}
        choices={nights}
        labelOf={nameOf}
        value={filters.date}
        onChange={(date) => onChange({ date })}
      />
      <ChoiceChip
        title={t("filters.minSeats")}
        icon={Armchair}
        choices={SEATS}
        labelOf={(seats) => t("atLeast", { seats })}
        value={filters.minSeats}
        onChange={(minSeats) => onChange({ minSeats })}
      />
      <ChoiceChip
        title={t("filters.maxShareFen")}
        icon={Wallet}
        choices={SHARES_FEN}
        labelOf={(fen) => (fen === 0 ? t("free") : t("upTo", { amount: formatYuan(fen) }))}
        value={filters.maxShareFen}
        onChange={(maxShareFen) => onChange({ maxShareFen })}
      />
    </ChipRow>
  );
}
