import { addSeconds } from "date-fns/addSeconds";
import { subDays } from "date-fns/subDays";
import { sql } from "kysely";
import { anyOf } from "../../platform/database/tables";
import { callGateway } from "../../platform/gateway";
import { transact } from "../../platform/scope";
import { deadlineSweep, handleEach, SWEEP_BATCH, type Sweep } from "../../platform/sweeps";
import { applyCallback, failOrder } from "./outcomes";
import { statusAnswer } from "./protocol";

export const FIRST_CHECK_SECONDS = 30;
// A pay page can take money long after its order has failed or lapsed, so those are asked about too.
const EACH_MINUTE_FOR_DAYS = 7;
const EACH_DAY_FOR_DAYS = 90;

/** Finds money whose callback never came. */
export const askProvider: Sweep = {
  name: "ask the provider about unpaid orders",
  everySeconds: 10,
  async run(platform) {
    const { db } = platform;
    const now = platform.clock.now();
    let found = 0;
    for (;;) {
      const orders = await db
        .selectFrom("orders")
        .select(["id", "providerRef"])
        .where("checkAt", "<=", now)
        .orderBy("checkAt")
        .limit(SWEEP_BATCH)
        .execute();
      if (orders.length === 0) return found;

      const providerRefs = orders.map(({ providerRef }) => providerRef);
      const { charges } = statusAnswer.parse(await callGateway(platform, "/status", { providerRefs }));
      await handleEach(
        platform,
        "apply a charge",
        charges.map((charge) => ({ id: charge.chargeRef, charge })),
        ({ charge }) => transact(platform, (work) => applyCallback(work, { ...charge, outcome: "paid" })),
      );
      found += charges.length;

      const checkAt = sql<Date | null>`case
        when created_at > ${subDays(now, EACH_MINUTE_FOR_DAYS)} then ${addSeconds(now, 60)}::timestamptz
        when created_at > ${subDays(now, EACH_DAY_FOR_DAYS)} then ${addSeconds(now, 86_400)}::timestamptz end`;
      await db
        .updateTable("orders")
        .set({ checkAt })
        .where("id", "=", anyOf(orders.map(({ id }) => id)))
        .where("checkAt", "is not", null)
        .execute();
    }
  },
};

export const lapseOrders = deadlineSweep(
  "lapse unpaid orders",
  10,
  ({ db, now }) =>
    db
      .selectFrom("orders")
      .select("id")
      .where("state", "=", "pending")
      .where("expiresAt", "<=", now)
      .limit(SWEEP_BATCH)
      .execute(),
  async (work, { id }) => {
    const order = await work.db
      .selectFrom("orders")
      .selectAll()
      .where("id", "=", id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    await failOrder(work, order, "lapsed");
  },
);
