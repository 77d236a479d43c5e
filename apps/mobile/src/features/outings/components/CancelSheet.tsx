import { api, formatYuan, type Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { Button, FactRow, Sheet, Text } from "../../../components/ui";
import { useDates, useRead } from "../../../hooks";
import { useNickname } from "../hooks/useNickname";
import { useOutingWrite } from "../hooks/useOutingWrite";

type CancelSheetProps = { outing: Outing; onClose: () => void };

/** Shows exactly what comes back, and cancels only if that is still true. */
export function CancelSheet({ outing, onClose }: CancelSheetProps) {
  const { t } = useTranslation("outings");
  const dates = useDates();
  const nameOf = useNickname();
  const params = { id: outing.id };
  const preview = useRead(api.previewCancellation, { params }, { gcTime: 0 });
  const cancelling = useOutingWrite(api.cancelOuting);
  const cancel = () =>
    cancelling.mutate(
      { params, body: { expectedRefundFen: preview.data?.depositRefundFen } },
      { onSuccess: onClose, onError: () => void preview.refetch() },
    );

  const actions = (
    <>
      <Button
        variant="danger"
        label={t("cancel.label")}
        needsNetwork
        disabled={!preview.data || preview.isFetching}
        busy={cancelling.isPending}
        onPress={cancel}
      />
      <Button variant="outlined" label={t("cancel.keep")} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible title={t("cancel.ask")} onClose={onClose} actions={actions}>
      <Text color="inkSoft">{t("cancel.lead")}</Text>
      <QueryFrame inline query={preview}>
        {({ depositRefundFen, depositForfeitFen, cutOffAt, shares }) => (
          <>
            {depositRefundFen + depositForfeitFen > 0 ? (
              <FactRow strong label={t("cancel.deposit")} fen={depositRefundFen} />
            ) : (
              shares.length === 0 && <Text>{t("cancel.nothingPaid")}</Text>
            )}
            {depositForfeitFen > 0 && cutOffAt && (
              <Banner
                tone="warning"
                message={t("cancel.forfeit", {
                  time: dates.dayAndTime(cutOffAt, outing.event.venue.timeZone),
                  amount: formatYuan(depositForfeitFen),
                })}
              />
            )}
            {shares.map(({ person, refundFen }, index) => (
              <FactRow key={index} label={t("cancel.share", { name: nameOf(person) })} fen={refundFen} />
            ))}
          </>
        )}
      </QueryFrame>
      <Banner tone="danger" message={cancelling.error?.message} />
    </Sheet>
  );
}
