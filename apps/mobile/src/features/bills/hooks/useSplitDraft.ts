import { api, describeIssue, formatYuan, plainYuan, typedYuan, type Bill } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { confirm, toast } from "../../../components/feedback";
import { useDraft, useLanguage, useWrite } from "../../../hooks";
import { choiceOf, isSameSet, withTerms } from "../services/figures";
import { rereadBill } from "../services/liveBill.service";

type Draft = { shareDeposit?: boolean; leftOut?: string[]; cap?: string };

/** The initiator's unsaved terms, and the bill as it would be under them. */
export function useSplitDraft(bill: Bill) {
  const { t } = useTranslation("bills");
  const language = useLanguage();
  const [draft, saveDraft, discard] = useDraft<Draft>(`split:${bill.outingId}`, {});
  const saving = useWrite(api.changeOuting, {
    refreshes: [api.getOuting],
    onSuccess: async () => {
      await rereadBill(bill.outingId);
      discard();
      toast.show(t("split.saved"));
    },
  });

  const canChange = bill.viewer.canChangeSplit;
  const canCap = canChange || (bill.viewer.role === "initiator" && bill.state === "settling");
  const saved = choiceOf(bill);
  const cap = (canCap ? draft.cap : undefined) ?? (saved.capFen === null ? "" : plainYuan(saved.capFen));
  const typedCap = cap.trim() === "" ? undefined : typedYuan.safeParse(cap);
  const [capIssue] = typedCap?.error?.issues ?? [];
  const { shareDeposit = saved.shareDeposit, leftOut = saved.leftOut } = canChange ? draft : {};
  const capFen = capIssue ? saved.capFen : (typedCap?.data ?? null);

  const preview = withTerms(bill, { shareDeposit, leftOut, capFen });
  const stillLeftOut = choiceOf(preview).leftOut;
  const body = {
    ...(shareDeposit !== saved.shareDeposit && { shareDeposit }),
    ...(capFen !== saved.capFen && { capFen }),
    ...(!isSameSet(stillLeftOut, saved.leftOut) && { leftOut: stillLeftOut }),
  };
  const capRefusal = saving.error?.field === "capFen" ? saving.error.message : undefined;

  /** A slipped digit in a cap that can't be raised again would cost the initiator for good. */
  function confirmCap() {
    const promised = bill.split.some(({ agreedTerms }) => agreedTerms.capFen !== null);
    const lowered = capFen !== null && capFen < (saved.capFen ?? Infinity);
    if (!lowered || !(promised || bill.state === "settling")) return true;
    const amount = formatYuan(capFen);
    const night = formatYuan(preview.split[0]?.nightCostFen ?? 0);
    const message = t(bill.tableLabel ? "split.capCost" : "split.capFinal", { night });
    return confirm({ title: t("split.capAsk", { amount }), message, confirmLabel: t("split.capConfirm") });
  }

  return {
    canChange,
    canCap,
    preview,
    cap,
    capError: capIssue ? describeIssue(capIssue, language) : capRefusal,
    failure: capRefusal ? undefined : saving.error?.message,
    edited: Object.keys(body).length > 0 || !!capIssue,
    valid: !capIssue,
    busy: saving.isPending,
    change(changes: Draft) {
      saving.reset();
      saveDraft((current) => ({ ...current, ...changes }));
    },
    undo() {
      saving.reset();
      discard();
    },
    async save() {
      if (await confirmCap()) saving.mutate({ params: { id: bill.outingId }, body });
    },
  };
}
