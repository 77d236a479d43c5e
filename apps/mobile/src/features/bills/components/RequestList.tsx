import { api, type Bill, type PaymentRequest } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { Button, Column, Portrait, Row, SectionHeading } from "../../../components/ui";
import { useMe, useServerNow, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { useFirstFew } from "../../outings/hooks/useFirstFew";
import { useNames } from "../hooks/useNames";
import { RequestCard } from "./RequestCard";

const REMINDER_GAP_MS = 3_600_000;

function ChaseButtons({ request }: { request: PaymentRequest }) {
  const { t } = useTranslation("bills");
  const name = useNames().nickname(request.payer);
  const now = useServerNow();
  const reminded = request.remindedAt !== null && now - Date.parse(request.remindedAt) < REMINDER_GAP_MS;
  const remind = useWrite(api.remindPayer, {
    refreshes: [api.getBill],
    onSuccess: () => toast.show(t("settling.remindedToast", { name })),
  });
  const look = { compact: true, grow: true, needsNetwork: true, variant: "outlined" } as const;
  return (
    <Row>
      <Button
        {...look}
        label={t(reminded ? "settling.reminded" : "settling.remind")}
        disabled={reminded}
        busy={remind.isPending}
        onPress={() => remind.send({ params: { id: request.id } })}
      />
      <Button
        {...look}
        label={t("settling.cover")}
        onPress={() => go.to("Checkout", { kind: "billPayment", requestId: request.id })}
      />
    </Row>
  );
}

/** Who has paid. Open requests come first, and the viewer's before others'. */
export function RequestList({ bill: { requests, split, viewer } }: { bill: Bill }) {
  const { t } = useTranslation("bills");
  const me = useMe();
  const { nameOf } = useNames();
  const open = requests.filter(({ state }) => state === "open");
  const rankOf = ({ state, payerId }: PaymentRequest) => 2 * Number(state !== "open") + Number(payerId !== me.id);
  // Someone who owed nothing at first is asked again when a cap or an agreed part shifts cost to them.
  const isSuperseded = ({ id, payerId, resolution }: PaymentRequest) =>
    resolution === "nothingDue" && requests.some((other) => other.payerId === payerId && other.id > id);
  const [shown, more] = useFirstFew(
    requests.filter((request) => !isSuperseded(request)).sort((a, b) => rankOf(a) - rankOf(b)),
  );
  return (
    <Column>
      <SectionHeading title={t("settling.heading", { paid: split.length - open.length, total: split.length })} />
      {shown.map((request) => (
        <RequestCard
          key={request.id}
          request={request}
          title={nameOf(request.payer)}
          leading={<Portrait person={request.payer} size="small" />}
        >
          {request.state === "open" && request.payerId !== me.id && viewer.role === "initiator" && (
            <ChaseButtons request={request} />
          )}
        </RequestCard>
      ))}
      {more}
    </Column>
  );
}
