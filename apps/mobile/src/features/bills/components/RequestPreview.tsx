import { api, formatYuan, sumFen, type Bill } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, Sheet, Text } from "../../../components/ui";
import { useWrite } from "../../../hooks";
import { haptics } from "../../../services";
import { rereadBill } from "../services/liveBill.service";
import { PartList } from "./PartList";

type RequestPreviewProps = { bill: Bill; onClose: () => void };

/** Sends exactly the version that it shows. A bill that changes under it has to be looked at again. */
export function RequestPreview({ bill, onClose }: RequestPreviewProps) {
  const { t } = useTranslation("bills");
  const [seenVersion, setSeenVersion] = useState(bill.version);
  const changed = bill.version !== seenVersion;
  const request = useWrite(api.requestPayment, {
    refreshes: [api.getBill, api.getOuting, api.listMyRequests],
    onSuccess: async () => {
      haptics.success();
      await rereadBill(bill.outingId);
      onClose();
    },
    onError: () => haptics.refusal(),
  });
  const failure = request.error?.code === "bill_changed" && changed ? undefined : request.error?.message;
  const questioned = bill.items.filter(({ questionedBy }) => questionedBy.length > 0).length;
  const amount = formatYuan(sumFen(bill.split.map(({ requestFen }) => requestFen)));

  const action = changed ? (
    <Button
      variant="outlined"
      label={t("preview.checked")}
      onPress={() => {
        request.reset();
        setSeenVersion(bill.version);
      }}
    />
  ) : (
    <Button
      needsNetwork
      label={t("preview.send", { amount })}
      busy={request.isPending}
      onPress={() => request.mutate({ params: { id: bill.outingId }, body: { billVersion: seenVersion } })}
    />
  );

  return (
    <Sheet visible title={t("preview.title")} onClose={onClose} actions={action}>
      {changed && <Banner tone="warning" message={t("preview.changed")} />}
      <Banner tone="danger" message={failure} />
      <Text variant="caption" color="inkSoft">
        {t("preview.detail")}
      </Text>
      {questioned > 0 && <Banner tone="warning" message={t("preview.questioned", { count: questioned })} />}
      <PartList showAgreed bill={bill} />
    </Sheet>
  );
}
