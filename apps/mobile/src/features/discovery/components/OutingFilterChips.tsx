import { api, formatYuan, type OutingFilters } from "@nightlife/contract";
import Armchair from "lucide-react-native/icons/armchair";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { ChipRow } from "../../../components/ui";
import { useDates, useRead } from "../../../hooks";
import { ChoiceChip } from "./ChoiceChip";

const SEATS = [1, 2, 3, 4, 6];
const SHARES_FEN = [0, 20_000, 30_000, 50_000, 100_000];

type OutingFilterChipsProps = { filters: OutingFilters; onChange: (change: OutingFilters) => void };

export function OutingFilterChips({ filters, onChange }: OutingFilterChipsProps) {
  const { t } = useTranslation("discovery");
  const dates = useDates();
  const { cities = [], nights = [] } = useRead(api.getEventChoices).data ?? {};
  return (
    <ChipRow>
      <ChoiceChip
        title={t("filters.city")}
        icon={MapPin}
        choices={cities}
        labelOf={String}
        value={filters.city}
        onChange={(city) => onChange({ city })}
      />
      <ChoiceChip
        title={t("filters.date")}
        icon={Calendar}
        choices={nights}
        labelOf={dates.night}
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
