import { api } from "@nightlife/contract";
import { queryClient, readCached, setCached } from "../../../services";
import { receiveItem } from "./liveBill.service";

const input = { params: { id: "night" } };
const item = (id, unitFen) => ({ id, outingId: "night", qty: 1, unitFen, forUserIds: [], voided: false });
const terms = { shareDeposit: false, capFen: null };
const split = ["ana", "ben"].map((userId) => ({ userId, paidFen: 0, agreedTerms: terms }));
const bill = { ...terms, version: 4, minSpendFen: 0, depositFen: 0, items: [item("a", 100)], voidedItems: [], split };

beforeEach(() => setCached(api.getBill, input, bill));
afterEach(() => queryClient.clear());

test("the next item is split at once, and an older one is ignored", () => {
  receiveItem({ ...item("b", 301), version: 5 });
  receiveItem({ ...item("b", 999), version: 4 });
  expect(readCached(api.getBill, input)).toMatchObject({ version: 5, split: [{ partFen: 201 }, { partFen: 200 }] });
});

test("after a gap the item shows, but the version doesn't vouch for what was missed", () => {
  receiveItem({ ...item("c", 300), version: 6 });
  expect(readCached(api.getBill, input)).toMatchObject({ version: 4, subtotalFen: 400 });
});
