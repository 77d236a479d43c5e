import { api, type FloorTable } from "@nightlife/contract";
import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useMe, useOnConnected, useOnline, useRead, useSocketEvent } from "../../../hooks";
import { refresh } from "../../../services";
import { useUnsentItems } from "../hooks/useUnsentItems";
import { dropItem, sendUnsentItems } from "../services/unsentItems.service";

const RESEND_MS = 3000;
const BOARD_DELAY_MS = 250;

function ItemSender() {
  const online = useOnline();
  const waiting = useUnsentItems().filter(({ refusal }) => !refusal).length;
  useEffect(() => {
    if (!online || waiting === 0) return;
    void sendUnsentItems();
    const resend = setInterval(() => void sendUnsentItems(), RESEND_MS);
    return () => clearInterval(resend);
  }, [online, waiting]);
  // The item's own announcement may arrive where the reply doesn't.
  useSocketEvent("bill:item", ({ clientKey }) => dropItem(clientKey));
  return null;
}

/** Reads ahead what a table needs, so that it opens with no signal. */
function TableKeeper({ table }: { table: FloorTable }) {
  useRead(api.getBill, { params: { id: table.outingId } });
  useRead(api.getMenu, { params: { id: table.event.venueId } });
  return null;
}

function BoardKeeper() {
  const tables = useRead(api.getFloor).data?.tables ?? [];
  const reread = useDebouncedCallback(() => void refresh(api.getFloor), BOARD_DELAY_MS, {
    maxWait: 4 * BOARD_DELAY_MS,
  });
  const rereadForThread = ({ threadId }: { threadId: string }) =>
    tables.some((table) => table.threadId === threadId) && reread();
  useSocketEvent("bill:item", reread);
  useSocketEvent("outing:changed", reread);
  useSocketEvent("message:new", rereadForThread);
  useSocketEvent("thread:read", rereadForThread);
  useOnConnected(reread);
  return tables
    .filter(({ mine, period }) => mine && period !== "coming")
    .map((table) => <TableKeeper key={table.outingId} table={table} />);
}

/** Sends unsent items and keeps the board live, whichever page is open. */
export function FloorSync() {
  const isStaff = useMe().role !== "user";
  return (
    <>
      <ItemSender />
      {isStaff && <BoardKeeper />}
    </>
  );
}
