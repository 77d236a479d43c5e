import { api, formatYuan, phrase, refusals, type EventSummary, type Table } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { Button, Sheet, Text } from "../../../components/ui";
import { useDates, useLanguage, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { haptics } from "../../../services";
import { CutOffNote } from "../../checkout/components/CutOffNote";
import { TableTerms } from "./TableTerms";

type TableSheetProps = {
  table: Table;
  event: EventSummary;
  cutOffAt: string;
  outingId?: string;
  partySize: number;
  /** The table that I hold now, which holding this one gives up. */
  heldLabel?: string;
  closed: boolean;
  onClose: () => void;
};

export function TableSheet({
  table,
  event,
  cutOffAt,
  outingId,
  partySize,
  heldLabel,
  closed,
  onClose,
}: TableSheetProps) {
  const { t } = useTranslation("booking");
  const language = useLanguage();
  const dates = useDates();
  const { timeZone } = event.venue;
  const [openedFree] = useState(table.state === "free");

  const checkOut = (bookingId: string) => {
    onClose();
    go.to("Checkout", { kind: "deposit", bookingId });
  };
  const hold = useWrite(api.holdTable, {
    refreshes: [api.getMap, api.getOuting, api.quoteOrder],
    onSuccess: ({ bookingId }) => {
      haptics.tick();
      checkOut(bookingId);
    },
    onError: () => haptics.refusal(),
  });

  const { state, bookingId, outingId: myOutingId, heldUntil } = table;
  // My own hold is announced before its answer arrives.
  const available = state === "free" || hold.isPending;

  const notice = () => {
    if (hold.error && (available || hold.error.code === "just_taken"))
      return <Banner tone="danger" message={hold.error.message} />;
    if (available) return <Banner message={heldLabel && t("table.swaps", { label: heldLabel })} />;
    if (bookingId) return <Banner tone="accent" message={t(state === "held" ? "table.myHold" : "table.myTable")} />;
    if (openedFree && state !== "released")
      return <Banner tone="danger" message={phrase(refusals.just_taken, language)} />;
    if (heldUntil)
      return <Banner tone="warning" message={t("table.heldUntil", { time: dates.time(heldUntil, timeZone) })} />;
    return <Banner message={t(state === "locked" ? "table.locked" : "table.released")} />;
  };

  const actions = () => {
    if (bookingId && state === "held")
      return <Button needsNetwork label={t("hold.resume")} onPress={() => checkOut(bookingId)} />;
    if (myOutingId) {
      const open = () => {
        onClose();
        go.resetTo("Outing", { outingId: myOutingId });
      };
      return <Button label={t("openOuting")} onPress={open} />;
    }
    if (!available || closed) return <Button variant="outlined" label={t("table.pickAnother")} onPress={onClose} />;
    return (
      <>
        <Button
          needsNetwork
          busy={hold.isPending}
          label={t("table.hold")}
          onPress={() => hold.mutate({ params: { id: table.id }, body: { outingId } })}
        />
        <Text variant="caption" color="inkSoft" center>
          {t("table.holdDetail", { amount: formatYuan(table.depositFen) })}
        </Text>
      </>
    );
  };

  return (
    <Sheet visible title={t("table.name", { label: table.label })} onClose={onClose} actions={actions()}>
      {notice()}
      <TableTerms table={table} partySize={partySize} />
      {(!!bookingId || (available && !closed)) && <CutOffNote kind="deposit" cutOffAt={cutOffAt} timeZone={timeZone} />}
    </Sheet>
  );
}
