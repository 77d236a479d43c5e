import { api } from "@nightlife/contract";
import { useOnConnected, useSocketEvent } from "../../../hooks";
import { refresh } from "../../../services";
import { receiveItem, rereadBill } from "../services/liveBill.service";

const rereadRequests = () => [api.getRequest, api.listMyRequests].forEach((route) => void refresh(route));

/** Keeps every cached bill and request true, whichever page is open. */
export function BillSync() {
  useSocketEvent("bill:item", (item) => {
    receiveItem(item);
    void refresh(api.listBillLog, { params: { id: item.outingId } });
  });
  useSocketEvent("outing:changed", ({ outingId }) => {
    void rereadBill(outingId);
    void refresh(api.listBillLog, { params: { id: outingId } });
    rereadRequests();
  });
  useOnConnected(() => {
    void refresh(api.getBill);
    rereadRequests();
  });
  return null;
}
