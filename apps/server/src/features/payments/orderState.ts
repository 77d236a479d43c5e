import { updater } from "../../platform/database/prepared";
import { emit, userRoom } from "../../platform/realtime";
import type { Work } from "../../platform/scope";
import type { OrderRow } from "./schema";

type Changes = Partial<Pick<OrderRow, "state" | "failure" | "fulfilled" | "paymentId" | "returnedFen" | "checkAt">>;

const saveOrder = updater("orders");

/** Changes a locked order and tells its buyer. */
export async function updateOrder(work: Work, before: OrderRow, changes: Changes): Promise<OrderRow> {
  const order = { ...before, ...changes };
  await saveOrder(work, { id: order.id, ...changes });
  emit(work, [userRoom(order.userId)], "order:changed", { orderId: order.id, state: order.state });
  return order;
}
