import type { Ticket } from "@nightlife/contract";
import { useTranslation } from "react-i18next";

/** "General", or "Balcony · Seat S1". */
export function usePlaceName() {
  const { t } = useTranslation("tickets");
  return ({ tierName, seatLabel }: Pick<Ticket, "tierName" | "seatLabel">) =>
    seatLabel ? t("seat", { tier: tierName, seat: seatLabel }) : tierName;
}
