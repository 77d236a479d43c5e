import { api, type Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { Button, Text } from "../../../components/ui";
import { go } from "../../../navigation";
import { haptics } from "../../../services";
import { useOutingWrite } from "../hooks/useOutingWrite";
import { likelyRange } from "../services/outings.service";
import type { NextAction } from "../services/standing";

const NEED_NETWORK: NextAction[] = ["bookTable", "pickTable", "payDeposit", "payShare", "joinFree"];

type NextActionBarProps = { outing: Outing; action: NextAction; label: string; inviteCode?: string };

export function NextActionBar({ outing, action, label, inviteCode }: NextActionBarProps) {
  const { t } = useTranslation("outings");
  const join = useOutingWrite(api.joinOuting);
  const { id: outingId, eventId, booking, threadId, managerThreadId, viewer } = outing;
  const openBill = () => go.to("Bill", { outingId });

  const actions: Record<NextAction, () => unknown> = {
    bookTable: () => go.to("VenueMap", { eventId, outingId, pick: "tables" }),
    pickTable: () => go.replace("VenueMap", { eventId, pick: "tables" }),
    payDeposit: () => booking && go.to("Checkout", { kind: "deposit", bookingId: booking.id }),
    payShare: () => go.to("Checkout", { kind: "share", outingId, ...(inviteCode && { inviteCode }) }),
    joinFree: async () => {
      if (!(await join.send({ params: { id: outingId }, body: { inviteCode } }))) return;
      haptics.success();
      toast.show(t("terms.welcome"));
    },
    invite: () => go.to("Invite", { outingId }),
    pass: () => go.to("Pass", { outingId }),
    chat: () => threadId && go.to("Thread", { threadId }),
    managerChat: () => managerThreadId && go.to("Thread", { threadId: managerThreadId }),
    bill: openBill,
    reviewBill: openBill,
    whoPaid: openBill,
    payRequest: () => viewer.openRequest && go.to("PayRequest", { requestId: viewer.openRequest.id }),
    floor: () => go.to("FloorTable", { outingId }),
    browse: () => go.to("BrowseOutings"),
  };

  return (
    <>
      {(action === "payShare" || action === "joinFree") && viewer.likelyTotal && (
        <Text variant="caption" color="inkSoft" center tabular>
          {t("terms.likelyShort", { amount: likelyRange(viewer.likelyTotal) })}
        </Text>
      )}
      <Button
        label={label}
        busy={join.isPending}
        needsNetwork={NEED_NETWORK.includes(action)}
        onPress={actions[action]}
      />
    </>
  );
}
