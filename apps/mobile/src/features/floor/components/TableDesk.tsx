import { api, type FloorTable } from "@nightlife/contract";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, toast } from "../../../components/feedback";
import { Button, Column, CountPill, LinkRow, PageFrame } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import { useDates, useMe, useServerNow, useWrite } from "../../../hooks";
import { go, PageHeader } from "../../../navigation";
import { haptics, refresh } from "../../../services";
import { rereadBill } from "../../bills/services/liveBill.service";
import { useUnsentItems } from "../hooks/useUnsentItems";
import { AddItemSheet } from "./AddItemSheet";
import { HandOverSheet } from "./HandOverSheet";
import { ReopenSheet } from "./ReopenSheet";
import { TableBill } from "./TableBill";
import { TableCard } from "./TableCard";
import { UnsentCard } from "./UnsentCard";

/** One table in staff mode. It decides from the cached board and the clock, so that it works with no signal. */
export function TableDesk({ table }: { table: FloorTable }) {
  const { t } = useTranslation(["floor", "bills"]);
  const me = useMe();
  const dates = useDates();
  const { outingId, event, mine, manager, threadId } = table;
  const started = useServerNow() >= Date.parse(event.startsAt) || table.started;
  const unsent = useUnsentItems(outingId);
  const [sheet, setSheet] = useState<"add" | "handOver" | "reopen">();
  const close = () => setSheet(undefined);

  const params = { id: outingId };
  const refreshes = [api.getFloor, api.getBill];
  const checkIn = useWrite(api.checkInByTap, { refreshes, onSuccess: () => haptics.success() });
  const take = useWrite(api.handOver, { refreshes, onSuccess: () => toast.show(t("table.taken")) });

  const closed = table.bookingState === "closed";
  const inCharge = mine || me.role === "admin";
  const canAdd = mine && started && !closed;
  const canCheckIn = table.bookingState === "locked" && table.period !== "coming";
  const buttons = [
    !manager && !closed && me.role === "manager" && (
      <Button
        key="take"
        needsNetwork
        variant={canCheckIn ? "outlined" : "filled"}
        label={t("table.take")}
        busy={take.isPending}
        onPress={() => take.send({ params, body: { managerId: me.id } })}
      />
    ),
    canCheckIn && (
      <Button
        key="checkIn"
        needsNetwork
        variant={canAdd ? "outlined" : "filled"}
        label={t("table.checkIn")}
        busy={checkIn.isPending}
        onPress={() => checkIn.send({ params })}
      />
    ),
    canAdd && <Button key="add" icon={Plus} label={t("item.add")} style={styles.big} onPress={() => setSheet("add")} />,
    closed && inCharge && (
      <Button
        key="reopen"
        needsNetwork
        variant={unsent.length > 0 ? "filled" : "outlined"}
        label={t("table.reopen")}
        onPress={() => setSheet("reopen")}
      />
    ),
  ].filter(Boolean);

  return (
    <PageFrame
      actions={buttons.length > 0 && buttons}
      onRefresh={() => Promise.all([refresh(api.getFloor), rereadBill(outingId)])}
    >
      <PageHeader title={t("table.named", { table: table.tableLabel })} />
      <TableCard table={{ ...table, unread: 0 }} />
      {!mine && manager && <Banner message={t("table.theirs", { name: manager.nickname })} />}
      {mine && !started && (
        <Banner message={t("table.opensAt", { time: dates.dayAndTime(event.startsAt, event.venue.timeZone) })} />
      )}
      {closed && <Banner message={t("table.closed")} />}
      {unsent.map((item) => (
        <UnsentCard key={item.key} item={item} />
      ))}
      {threadId && (
        <LinkRow
          icon={MessageCircle}
          label={t("table.thread")}
          trailing={<CountPill count={table.unread} />}
          onPress={() => go.to("Thread", { threadId })}
        />
      )}
      {mine && started && <TableBill outingId={outingId} />}
      <Column gap="none">
        {mine && (
          <LinkRow icon={ReceiptText} label={t("bills:request.seeBill")} onPress={() => go.to("Bill", { outingId })} />
        )}
        {inCharge && !closed && (
          <LinkRow icon={ArrowLeftRight} label={t("table.handOver")} onPress={() => setSheet("handOver")} />
        )}
      </Column>
      {mine && <AddItemSheet table={table} visible={sheet === "add"} onClose={close} />}
      {sheet === "handOver" && <HandOverSheet table={table} onClose={close} />}
      {sheet === "reopen" && <ReopenSheet table={table} onClose={close} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ big: { minHeight: sizes.control + space.md } });
