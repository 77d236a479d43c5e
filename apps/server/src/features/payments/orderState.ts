import type { Updateable } from "kysely";
import type { Tables } from "../../platform/database/tables";
import { emit, userRoom } from "../../platform/realtime";
import type { Work } from "../../platform/scope";
import type { OrderRow } from "./schema";

/** Changes a locked order and tells its buyer. */
export async function updateOrder(
  work: Work,
  { id }: OrderRow,
  changes: Updateable<Tables["orders"]>,
): Promise<OrderRow> {
  const order = await work.db
    .updateTable("orders")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  emit(work, [userRoom(order.userId)], "order:changed", { orderId: id, state: order.state });
  return order;
}
