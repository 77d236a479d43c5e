import type { MembershipPlan } from "@nightlife/contract";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { haptics } from "../../../services";
import type { Billing } from "../services/Billing";

type Note = { tone: "success" | "neutral"; message: string } | null;

/** A billing's plans and actions. `note` or `failure` says how the last action went. */
export function useBilling(billing: Billing | null, kind: string) {
  const { t } = useTranslation("membership");
  const offers = useQuery({ queryKey: ["planOffers", kind], queryFn: async () => (await billing?.getPlans()) ?? [] });
  const action = useMutation({
    mutationFn: ({ run }: { name: string; run: () => Promise<Note> }) => run(),
    onError: haptics.refusal,
  });

  async function buy(plan: MembershipPlan): Promise<Note> {
    const outcome = await billing?.purchase(plan);
    if (outcome === "pending") return { tone: "neutral", message: t("pending") };
    if (outcome !== "purchased" || !(await billing?.status())?.active) return null;
    haptics.success();
    return { tone: "success", message: t("welcome") };
  }
  async function restore(): Promise<Note> {
    return (await billing?.restore())?.active
      ? { tone: "success", message: t("restored") }
      : { tone: "neutral", message: t("nothingToRestore") };
  }

  return {
    offers,
    buy: (plan: MembershipPlan) => action.mutate({ name: "buy", run: () => buy(plan) }),
    restore: () => action.mutate({ name: "restore", run: restore }),
    manage: (open: () => Promise<unknown>) => action.mutate({ name: "manage", run: () => open().then(() => null) }),
    running: action.isPending ? action.variables.name : undefined,
    note: action.data,
    failure: action.error,
  };
}
