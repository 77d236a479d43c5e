import { api, formatYuan, type PaymentRequest } from "@nightlife/contract";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { useDates, useIfOnTop, useMe, useRead, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { setCached } from "../../../services";
import { useNames } from "../hooks/useNames";
import { usePaidNote } from "../hooks/usePaidNote";
import { shareReceipt } from "../services/receipt.service";

export function RequestActions({ request }: { request: PaymentRequest }) {
  const { t } = useTranslation("bills");
  const dates = useDates();
  const ifOnTop = useIfOnTop();
  const paidNote = usePaidNote();
  const { id, event, agreedAmountFen, outingId } = request;
  const isMine = useMe().id === request.payerId;
  const values = { name: useNames().nickname(request.payer), amount: formatYuan(request.amountFen) };
  const outing = useRead(api.getOuting, { params: { id: outingId } }, { enabled: !isMine });
  const pay = () => go.to("Checkout", { kind: "billPayment", requestId: id });
  const lower = useWrite(api.chooseAgreedPart, {
    refreshes: [api.getRequest, api.getBill, api.listMyRequests],
    onSuccess: (lowered) => {
      setCached(api.getRequest, { params: { id } }, lowered);
      if (lowered.state === "open") ifOnTop(pay);
    },
  });

  if (request.state === "paid") {
    const heading = [
      `${t("request.receipt")} · ${request.outingTitle}`,
      `${event.venue.name} · ${dates.date(event.startsAt, event.venue.timeZone)}`,
      `${values.name} · ${values.amount} · ${paidNote(request)}`,
    ];
    return <Button icon={Share} label={t("request.share")} onPress={() => shareReceipt(request, heading)} />;
  }
  if (request.state === "cancelled" || outing.data?.viewer.role === "manager")
    return <Button label={t("request.seeBill")} onPress={() => go.to("Bill", { outingId })} />;

  return (
    <>
      {isMine && agreedAmountFen !== null && (
        <Button
          needsNetwork
          variant="outlined"
          label={t("request.payAgreed", { amount: formatYuan(agreedAmountFen) })}
          busy={lower.isPending}
          onPress={() => lower.send({ params: { id } })}
        />
      )}
      <Button
        needsNetwork
        label={t(isMine ? "request.pay" : "request.cover", values)}
        disabled={lower.isPending}
        onPress={pay}
      />
    </>
  );
}
