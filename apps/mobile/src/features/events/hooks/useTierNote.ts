import type { TicketTier } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { ticketsLeft } from "../services/events.service";

const FEW_LEFT = 20;

/** The line under a tier's name. */
export function useTierNote() {
  const { t } = useTranslation("events");
  return (tier: TicketTier) => {
    const left = ticketsLeft(tier);
    if (left === 0) return t("tier.soldOut");
    const seating = t(tier.seated ? "tier.seated" : "tier.unseated");
    return left <= FEW_LEFT ? `${seating} · ${t("tier.left", { left })}` : seating;
  };
}
