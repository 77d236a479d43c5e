import { formatYuan, type PaymentRequest } from "@nightlife/contract";
import { setStringAsync } from "expo-clipboard";
import { toast } from "../../../components/feedback";
import { i18n, serverUrl, shareLink } from "../../../services";
import { explainPart, explainTotals, type WorkingLine } from "./explainRequest";

const asText = (lines: WorkingLine[]) =>
  lines.map(({ kind, fen }) => `${i18n.t(`bills:working.${kind}`)}: ${formatYuan(fen)}`).join("\n");

/** The whole receipt travels as text, since its link opens only for the party. */
export async function shareReceipt({ id, working, resolution }: PaymentRequest, heading: string[]) {
  const message = [heading.join("\n"), asText(explainTotals(working)), asText(explainPart(working, resolution))].join(
    "\n\n",
  );
  const url = serverUrl(`/app/requests/${id}`);
  if ((await shareLink({ message, url })) !== "copied") return;
  await setStringAsync(`${message}\n${url}`);
  toast.show(i18n.t("common:copied"));
}
