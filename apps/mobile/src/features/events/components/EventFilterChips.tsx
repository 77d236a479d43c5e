import { api } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../../components/ui";
import { useRead } from "../../../hooks";
import { useNightName } from "../hooks/useNightName";
import { CityChip } from "./CityChip";

export type ChipFilters = { city?: string; date?: string };

type EventFilterChipsProps = { chosen: ChipFilters; onChange: (chosen: ChipFilters) => void };

export function EventFilterChips({ chosen: { city, date }, onChange }: EventFilterChipsProps) {
  const { t } = useTranslation("events");
  const nameOf = useNightName();
  const onSale = useRead(api.getEventChoices).data?.nights ?? [];
  // A night keeps its chip after its last event has gone, so that it can still be seen and undone.
  const nights = date && !onSale.includes(date) ? [date, ...onSale] : onSale;
  if (nights.length === 0 && !city) return null;

  return (
    <ChipRow>
      <CityChip city={city} onChange={(picked) => onChange({ city: picked, date })} />
      {[undefined, ...nights].map((night) => (
        <Chip
          key={night ?? ""}
          label={night ? nameOf(night) : t("list.anyNight")}
          selected={night === date}
          onPress={() => onChange({ city, date: night === date ? undefined : night })}
        />
      ))}
    </ChipRow>
  );
}
