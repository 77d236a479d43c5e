import { api } from "@nightlife/contract";
import { party } from "./party";
import { connectSocket } from "./sockets";

/**
 * One of everything, all private, and for each route its rule, a caller who may call it, and an input that works.
 * Calls that spoil the scene for others come last.
 *
 * - `anyone` and `signedIn`: as they say.
 * - `theirs`: only those whom the thing belongs to. Not even an admin.
 * - `venue`: the venue's own staff, and admins.
 * - `staff` and `admin`: by role.
 */
export async function everyRoute(world) {
  const settling = await party(world, { free: 1 });
  const [item] = await settling.drink(400_000);
  const [, request] = await settling.request();
  const night = await party(world, { paying: 2 });
  const { host, manager, event, params } = night;
  const { admin } = world;
  const [guest, leaver] = night.people.slice(1);
  const [spare, star] = [await world.person(), await world.person("Star", { isFeaturedHost: true })];

  const { threadId, managerThreadId, inviteCode, booking } = await night.read();
  const chat = await connectSocket(world.url, host);
  const asked = await chat.emit("message:send", { threadId: managerThreadId, request: "ice", clientId: "ice" });
  const said = await chat.emit("message:send", { threadId, text: "Hello", clientId: "hello" });
  chat.socket.close();
  const purchase = { kind: "ticket", tierId: event.tiers[0].id, qty: 1 };
  const order = await world.pay(host, purchase);
  const [ticket] = (await host.call(api.listMyTickets)).items;
  const post = await star.call(api.createPost, { body: { text: "See you there", imageUrls: [] } });
  const reply = await manager.call(api.saveReply, { body: { text: "On my way" } });

  const by = ({ id }) => ({ params: { id } });
  const onItem = { params: { ...settling.params, itemId: item.id } };
  const line = { name: "Gin", qty: 1, unitFen: 100 };
  const reason = "A reason";
  const phone = world.freshPhone();
  const venueFields = {
    name: "Club",
    city: "Shanghai",
    address: "1 Road",
    timeZone: "UTC",
    workingHours: { from: "18:00", to: "04:00" },
  };
  const { startsAt, endsAt, venueId } = event;
  const tables = [{ label: "A1", capacity: 4, minSpendFen: 1, depositFen: 1 }];
  const tiers = [{ name: "Seated", priceFen: 1, quota: 1, seats: ["S1"] }];

  const calls = {
    getServerInfo: ["anyone"],
    advanceClock: ["anyone", undefined, { body: { advanceSeconds: 0 } }],
    requestCode: ["anyone", undefined, { body: { phone } }],
    verifyCode: ["anyone", undefined, { body: { phone, code: "1" } }],
    refreshTokens: ["anyone", undefined, { body: { refreshToken: "none" } }],
    exchangeLoginCode: ["anyone", undefined, { body: { code: "none", codeVerifier: "v".repeat(43) } }],
    signOut: ["anyone", undefined, { body: { refreshToken: "none" } }],

    ...Object.fromEntries(
      `getMe getHome listEvents getEventChoices listWantToGo listRecommended listOutings listPosts listThreads
       countUnread openSupportThread listMyOutings listMyBookings listMyRequests listMyOrders listMyTickets
       listMyCoupons listBlocks getSubscription unregisterDevice uploadMedia`
        .split(/\s+/)
        .map((name) => [name, ["signedIn", host]]),
    ),
    updateMe: ["signedIn", spare, { body: { nickname: "Renamed" } }],
    submitPurchase: ["signedIn", spare, { body: { store: "local", plan: "month" } }],
    registerDevice: ["signedIn", spare, { body: { platform: "ios", token: "device" } }],
    getProfile: ["signedIn", host, by(star)],
    block: ["signedIn", spare, by(star)],
    unblock: ["signedIn", spare, by(star)],
    likePost: ["signedIn", host, by(post)],
    unlikePost: ["signedIn", host, by(post)],
    getEvent: ["signedIn", host, by(event)],
    getMap: ["signedIn", host, by(event)],
    getMenu: ["signedIn", host, by({ id: venueId })],
    saveEvent: ["signedIn", host, by(event)],
    unsaveEvent: ["signedIn", host, by(event)],
    wishForTable: ["signedIn", spare, { ...by(event), body: { partySize: 2, budgetFen: 1 } }],
    dropTableWish: ["signedIn", spare, by(event)],
    holdTable: ["signedIn", spare, by(event.tables[1])],
    releaseTable: ["signedIn", spare, by(event.tables[1])],
    holdSeat: ["signedIn", spare, by(event.seats[0])],
    releaseSeat: ["signedIn", spare, by(event.seats[0])],
    startOuting: ["signedIn", spare, { body: { eventId: event.id, title: "Ours", maxPeople: 4 } }],
    openInvite: ["signedIn", host, { params: { code: inviteCode } }],
    placeOrder: ["theirs", settling.host, { body: { kind: "billPayment", requestId: request.id } }],
    quoteOrder: ["theirs", settling.host, { body: { kind: "billPayment", requestId: request.id } }],

    createPost: ["theirs", star, { body: { text: "Tonight", imageUrls: [], eventId: event.id } }],
    report: ["theirs", guest, { body: { kind: "message", targetId: said.id, reason: "spam" } }],
    getOrder: ["theirs", host, by(order)],
    abandonOrder: ["theirs", host, by(order)],
    getThread: ["theirs", host, by({ id: managerThreadId })],
    listMessages: ["theirs", host, by({ id: threadId })],
    markThreadRead: ["theirs", host, { ...by({ id: threadId }), body: { seq: 1 } }],
    finishTableRequest: ["theirs", manager, { params: { id: managerThreadId, seq: asked.seq } }],
    getOuting: ["theirs", host, { params }],
    changeOuting: ["theirs", host, { params, body: { title: "Renamed", leftOut: [guest.id], capFen: 100_000 } }],
    joinOuting: ["theirs", guest, { params }],
    previewCancellation: ["theirs", host, { params }],
    getBill: ["theirs", settling.host, { params: settling.params }],
    listBillLog: ["theirs", settling.host, { params: settling.params }],
    getRequest: ["theirs", settling.host, by(request)],
    remindPayer: ["theirs", settling.host, by(request)],
    chooseAgreedPart: ["theirs", settling.people[1], by(request)],
    questionItem: ["theirs", settling.host, onItem],
    answerQuestion: ["theirs", settling.manager, { ...onItem, body: { reason } }],

    getFloor: ["staff", manager],
    listHostedThreads: ["staff", manager],
    listSavedReplies: ["staff", manager],
    saveReply: ["staff", manager, { body: { text: "Coming" } }],
    deleteSavedReply: ["staff", manager, by(reply)],
    listColleagues: ["venue", manager, { params }],
    checkInByTap: ["venue", manager, { params }],
    checkInByPass: ["venue", manager, { body: { passCode: booking.passCode } }],
    admitTicket: ["staff", manager, { body: { code: ticket.code } }],
    handOver: ["venue", manager, { params, body: { managerId: manager.id } }],
    withdrawTable: ["venue", manager, { ...by(event.tables[2]), body: { withdrawn: true } }],
    replaceTables: ["venue", manager, by(event)],
    updateVenue: ["venue", manager, { ...by({ id: venueId }), body: venueFields }],
    replaceMenu: ["venue", manager, { ...by({ id: venueId }), body: { items: [line] } }],

    audit: ["admin", admin],
    createVenue: ["admin", admin, { body: venueFields }],
    createEvent: [
      "admin",
      admin,
      { body: { venueId, title: "Night", startsAt, endsAt, tables, tiers, performers: [{ name: "DJ" }] } },
    ],
    boostEvent: ["admin", admin, { ...by(event), body: { boost: 1 } }],
    issueCoupon: ["admin", admin, { body: { userId: spare.id, title: "Treat", discountFen: 1, expiresAt: endsAt } }],
    updateUser: ["admin", admin, { ...by(await world.person()), body: { isFeaturedHost: false, venueIds: [venueId] } }],

    resolveRequest: ["admin", admin, { ...by(request), body: { resolution: "venue" } }],
    reopenBill: ["venue", settling.manager, { params: settling.params, body: { reason } }],
    addItem: ["theirs", settling.manager, { params: settling.params, body: line }],
    editItem: ["theirs", settling.manager, { ...onItem, body: { ...line, reason } }],
    assignItem: ["theirs", settling.host, { ...onItem, body: { userIds: [settling.host.id] } }],
    claimItem: ["theirs", settling.people[1], onItem],
    voidItem: ["theirs", settling.manager, { ...onItem, body: { reason } }],
    requestPayment: ["theirs", settling.host, { params: settling.params, body: { billVersion: 0 } }],
    deletePost: ["theirs", star, by(post)],
    resetInvite: ["theirs", host, { params }],
    leaveOuting: ["theirs", leaver, { params, body: { expectedRefundFen: 25_000 } }],
    removeMember: ["theirs", host, { params: { ...params, userId: guest.id } }],
    cancelOuting: ["theirs", host, { params, body: { expectedRefundFen: 100_000 } }],
    cancelEvent: ["admin", admin, by(event)],
    deleteMe: ["signedIn", await world.person()],
  };

  const socketCalls = {
    "map:watch": ["signedIn", { eventId: event.id }],
    "map:unwatch": ["signedIn", {}],
    "outings:watch": ["signedIn", { outingIds: [params.id] }],
    "thread:join": ["theirs", { threadId }],
    "thread:typing": ["theirs", { threadId }],
    "message:send": ["theirs", { threadId, text: "Hi", clientId: "hi" }],
  };

  return {
    ...{ host, manager, threadId, event },
    calls: Object.entries(calls).map(([name, [rule, caller, input]]) => ({
      name,
      route: api[name],
      rule,
      caller,
      input,
    })),
    socketCalls: Object.entries(socketCalls).map(([name, [rule, payload]]) => ({ name, rule, payload })),
  };
}
