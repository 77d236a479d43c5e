import { api, type FloorTable, type ItemFields } from "@nightlife/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as uuid } from "uuid";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { toast } from "../../../components/feedback/toast";
import { call, CallError, DEVICE_KEY_PREFIX, i18n } from "../../../services";
import { useSession } from "../../../services/api/session";
import { showAddedItem } from "../../bills/services/liveBill.service";

export type UnsentItem = {
  /** Its Idempotency-Key, which comes back as the item's `clientKey`. */
  key: string;
  userId: string;
  outingId: string;
  tableLabel: string;
  fields: ItemFields;
  /** Why the server said no. It then waits for the manager. */
  refusal?: string;
};

/** Kept with the device, not the session: served drinks outlive a sign-out, and go out when their manager is back. */
export const useUnsentStore = create<{ items: UnsentItem[] }>()(
  persist(() => ({ items: [] as UnsentItem[] }), {
    name: `${DEVICE_KEY_PREFIX}unsentItems`,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const change = (next: (items: UnsentItem[]) => UnsentItem[]) =>
  useUnsentStore.setState(({ items }) => ({ items: next(items) }));

export function queueItem(userId: string, { outingId, tableLabel }: FloorTable, fields: ItemFields) {
  change((items) => [...items, { key: uuid(), userId, outingId, tableLabel, fields }]);
}

export function dropItem(key: string | null) {
  if (useUnsentStore.getState().items.some((item) => item.key === key))
    change((items) => items.filter((item) => item.key !== key));
}

export function retryItems(matches: (item: UnsentItem) => boolean) {
  change((items) => items.map((item) => (matches(item) ? { ...item, refusal: undefined } : item)));
}

/** Says whether the server gave a definite answer. */
async function sendItem({ key, outingId, tableLabel, fields }: UnsentItem): Promise<boolean> {
  try {
    showAddedItem(await call(api.addItem, { params: { id: outingId }, body: fields }, { idempotencyKey: key }));
    dropItem(key);
  } catch (thrown) {
    const { isRefusal, status, message } = CallError.from(thrown);
    if (!isRefusal || status === 401) return false;
    change((items) => items.map((item) => (item.key === key ? { ...item, refusal: message } : item)));
    toast.failure(i18n.t("floor:unsent.refusedToast", { table: tableLabel, reason: message }));
  }
  return true;
}

let sending = false;

/** Sends one at a time, oldest first. An item that gets no answer holds back the rest of its table only. */
export async function sendUnsentItems() {
  if (sending) return;
  sending = true;
  const stalled = new Set<string>();
  const next = () =>
    useUnsentStore
      .getState()
      .items.find(
        (item) => item.userId === useSession.getState().user?.id && !item.refusal && !stalled.has(item.outingId),
      );
  for (let item = next(); item; item = next()) if (!(await sendItem(item))) stalled.add(item.outingId);
  sending = false;
}
