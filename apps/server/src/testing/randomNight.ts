import { api } from "@nightlife/contract";

/** Mulberry32: the same seed plays the same night. */
export function seededDice(seed) {
  const next = () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (odds) => next() < odds,
    pick: (options) => options[below(options.length)],
    some: (options) => options.filter(() => next() < 0.35),
  };
}

/**
 * The moves that one party can make, in any order, allowed or not. Each takes the dice.
 * `orders` and `items` collect what was acknowledged, and `charged` the orders whose money the provider took.
 */
export function partyMoves(world, { outing, host, guests, manager, tables }) {
  const params = { id: outing.id };
  const everyone = [host, ...guests];
  const orders = [];
  const charged = new Set();
  const items = [];
  const cancellation = { late: false };
  const bill = () => host.call(api.getBill, { params });
  const ids = (people) => people.map(({ id }) => id);

  async function answerAtProvider(order, dice) {
    const outcome = dice.pick(["paid", "paid", "paid", "paid", "paid", "lost", "failed", "cancelled"]);
    await world.submit(order, outcome);
    if (outcome === "paid" || outcome === "lost") charged.add(order);
  }

  async function buy(buyer, purchase, dice) {
    const expiresAt = new Date((await world.now()) + 3_600_000).toISOString();
    const coupon = { userId: buyer.id, title: "Treat", discountFen: 1 + dice.below(60_000), expiresAt };
    const couponId = dice.chance(0.2) ? (await world.admin.call(api.issueCoupon, { body: coupon })).id : undefined;
    const order = { ...(await buyer.call(api.placeOrder, { body: { ...purchase, couponId } })), buyer };
    orders.push(order);
    if (order.payUrl && dice.chance(0.85)) await answerAtProvider(order, dice);
  }

  const withItem = (act) => async (dice) => {
    const item = dice.pick((await bill()).items);
    if (item) await act({ ...params, itemId: item.id }, dice);
  };
  const withRequest = (act) => async (dice) => {
    const request = dice.pick((await bill()).requests.filter(({ state }) => state === "open"));
    if (request)
      await act(
        request,
        everyone.find(({ id }) => id === request.payerId),
        dice,
      );
  };

  const moves = {
    async book(dice) {
      const { bookingId } = await host.call(api.holdTable, {
        params: { id: dice.pick(tables).id },
        body: { outingId: outing.id },
      });
      await buy(host, { kind: "deposit", bookingId }, dice);
    },
    join: (dice) => dice.pick(guests).call(api.joinOuting, { params, body: { inviteCode: outing.inviteCode } }),
    share: (dice) =>
      buy(dice.pick(guests), { kind: "share", outingId: outing.id, inviteCode: outing.inviteCode }, dice),
    leave: (dice) => dice.pick(guests).call(api.leaveOuting, { params }),
    remove: (dice) => host.call(api.removeMember, { params: { ...params, userId: dice.pick(guests).id } }),
    async cancel() {
      const { event } = await host.call(api.cancelOuting, { params });
      cancellation.late = (await world.now()) > Date.parse(event.startsAt) - 24 * 3_600_000;
    },
    async terms(dice) {
      const members = (await bill()).split.slice(1).map(({ person }) => person);
      const body = dice.pick([
        { shareDeposit: dice.chance(0.7) },
        { capFen: dice.below(400_000) },
        { leftOut: ids(dice.some(members)) },
      ]);
      await host.call(api.changeOuting, { params, body });
    },
    async callback(dice) {
      const order = dice.pick(orders.filter(({ payUrl }) => payUrl));
      if (order) await answerAtProvider(order, dice);
    },
    checkIn: () => manager.call(api.checkInByTap, { params }),
    async item(dice) {
      const body = { name: "Round", qty: 1 + dice.below(3), unitFen: dice.below(120_000) };
      items.push(await manager.call(api.addItem, { params, body }));
    },
    edit: withItem((params, dice) =>
      manager.call(api.editItem, { params, body: { unitFen: dice.below(50_000), reason: "Typo" } }),
    ),
    void: withItem((params) => manager.call(api.voidItem, { params, body: { reason: "Not theirs" } })),
    assign: withItem(async (params, dice) =>
      host.call(api.assignItem, {
        params,
        body: { userIds: dice.some((await bill()).split).map(({ userId }) => userId) },
      }),
    ),
    request: async () => host.call(api.requestPayment, { params, body: { billVersion: (await bill()).version } }),
    pay: withRequest(({ id }, payer, dice) =>
      buy(dice.chance(0.8) ? payer : host, { kind: "billPayment", requestId: id }, dice),
    ),
    agreed: withRequest(({ id }, payer) => payer.call(api.chooseAgreedPart, { params: { id } })),
    resolve: withRequest(({ id }, _payer, dice) =>
      world.admin.call(api.resolveRequest, { params: { id }, body: { resolution: dice.pick(["venue", "writeOff"]) } }),
    ),
    reopen: () => world.admin.call(api.reopenBill, { params, body: { reason: "Check again" } }),
  };

  /** Says whether the move was allowed. A refusal is an answer; any other failure is a fault. */
  const play = (name, dice) =>
    moves[name](dice).then(
      () => true,
      (error) => (error.status < 500 ? false : Promise.reject(error)),
    );

  async function payWhatIsOpen() {
    for (const { id, state } of (await bill()).requests) {
      if (state !== "open") continue;
      const order = {
        ...(await host.call(api.placeOrder, { body: { kind: "billPayment", requestId: id } })),
        buyer: host,
      };
      orders.push(order);
      await world.submit(order);
      charged.add(order);
    }
  }
  return { host, outing, play, payWhatIsOpen, bill, orders, charged, items, cancellation };
}

const weighted = (weights) => Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));

/** What tends to happen in each part of a night. */
export const LIKELY_MOVES = {
  planning: weighted({ book: 10, join: 8, share: 16, terms: 6, callback: 6, leave: 3, remove: 1, cancel: 1 }),
  live: weighted({ item: 8, assign: 4, terms: 2, edit: 1, void: 1, checkIn: 1, callback: 1, share: 1, request: 1 }),
  settling: weighted({ request: 6, pay: 8, agreed: 3, resolve: 3, callback: 3, reopen: 2, item: 2, void: 2, terms: 2 }),
};
