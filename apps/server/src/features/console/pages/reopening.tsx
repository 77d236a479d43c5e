/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { limits, text } from "@nightlife/contract";
import { z } from "zod";
import { reopenBill } from "../../bills/closing";
import { Field, Form, useVisit } from "../kit/Form";
import { change, type ConsoleRoute } from "../kit/route";

/** `card` tells it from another form for the same bill on the page. */
export function ReopenForm({ base, outingId, card = "" }: { base: string; outingId: string; card?: string }) {
  const { t } = useVisit();
  return (
    <Form
      action={`${base}/${outingId}/reopen`}
      hidden={{ card }}
      fold={t("Reopen the bill", "重开账单")}
      submit={t("Reopen", "重开")}
    >
      <Field
        name="reason"
        label={t("Reason, which the party sees", "原因（成员可见）")}
        hint={t("Unpaid requests are withdrawn. What was paid is credited.", "未付的请求将撤回，已付金额会抵扣。")}
      />
    </Form>
  );
}

export const reopenRoute = (from: ConsoleRoute) =>
  change(from, ":part/reopen", "admin", z.object({ reason: text(limits.reason, 1) }), (work, { reason }, visit) =>
    reopenBill(work, visit.viewer, visit.part, reason),
  );
