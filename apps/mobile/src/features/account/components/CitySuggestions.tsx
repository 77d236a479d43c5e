import { api } from "@nightlife/contract";
import { Chip, ChipRow } from "../../../components/ui";
import { useRead } from "../../../hooks";

type CitySuggestionsProps = { typed: string; onPick: (city: string) => void };

/** Recommendations need the city as the venues spell it, so their spellings are offered until it is one of them. */
export function CitySuggestions({ typed, onPick }: CitySuggestionsProps) {
  const cities = useRead(api.getEventChoices).data?.cities ?? [];
  const sought = typed.trim().toLowerCase();
  if (cities.length === 0 || cities.some((city) => city.toLowerCase() === sought)) return null;
  const matching = cities.filter((city) => city.toLowerCase().startsWith(sought));
  return (
    <ChipRow>
      {(matching.length > 0 ? matching : cities).map((city) => (
        <Chip key={city} label={city} onPress={() => onPick(city)} />
      ))}
    </ChipRow>
  );
}
