import { api } from "@nightlife/contract";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { useRead } from "../../../hooks";
import { ChoiceChip } from "./ChoiceChip";

type CityChipProps = { city: string | undefined; onChange: (city: string | undefined) => void };

/** Nothing is drawn while there is no second city to choose. */
export function CityChip({ city, onChange }: CityChipProps) {
  const { t } = useTranslation("events");
  const cities = useRead(api.getEventChoices).data?.cities ?? [];
  if (cities.length < 2 && !city) return null;
  return (
    <ChoiceChip
      title={t("list.city")}
      icon={MapPin}
      choices={cities}
      labelOf={String}
      value={city}
      onChange={onChange}
    />
  );
}
