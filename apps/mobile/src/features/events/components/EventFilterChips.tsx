import { addNights, DEFAULT_TIME_ZONE, nightOf } from "@nightlife/contract";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, Column } from "../../../components/ui";
import { useDates, useServerNow } from "../../../hooks";

export type ChipFilters = { city?: string; date?: string };

type EventFilterChipsProps = {
  choices: { cities: string[]; nights: string[] } | undefined;
  chosen: ChipFilters;
  onChange: (chosen: ChipFilters) => void;
};

// A choice keeps its chip after its last event has gone, so that it can still be seen and undone.
const including = (options: string[] = [], chosen?: string) =>
  chosen && !options.includes(chosen) ? [chosen, ...options] : options;

export function EventFilterChips({ choices, chosen, onChange }: EventFilterChipsProps) {
  const { t } = useTranslation("events");
  const dates = useDates();
  const tonight = nightOf(new Date(useServerNow(60_000)), DEFAULT_TIME_ZONE);
  const nearNights = { [tonight]: t("list.tonight"), [addNights(tonight, 1)]: t("list.tomorrow") };
  const cities = including(choices?.cities, chosen.city);

  const chip = (filter: keyof ChipFilters, value: string | undefined, label: string, icon?: typeof MapPin) => (
    <Chip
      key={value ?? filter}
      label={label}
      icon={icon}
      selected={chosen[filter] === value}
      onPress={() => onChange({ ...chosen, [filter]: chosen[filter] === value ? undefined : value })}
    />
  );

  return (
    <Column gap="xs">
      <ChipRow>
        {chip("date", undefined, t("list.anyNight"))}
        {including(choices?.nights, chosen.date).map((night) =>
          chip("date", night, nearNights[night] ?? dates.night(night)),
        )}
      </ChipRow>
      {(cities.length > 1 || !!chosen.city) && (
        <ChipRow>
          {chip("city", undefined, t("list.allCities"), MapPin)}
          {cities.map((city) => chip("city", city, city))}
        </ChipRow>
      )}
    </Column>
  );
}
