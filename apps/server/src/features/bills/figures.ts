import { splitBill, sumFen, type SplitLine, type Working } from "@nightlife/contract";
import { sql } from "kysely";
import type { Scope } from "../../platform/scope";
import { listMembers } from "../outings/records";
import type { OutingRecord } from "../outings/summaries";

/** Where nobody came or the night was called off, the whole bill is the deposit kept, and it is the initiator's. */
function termsOf({ paidBooking, state, ending, depositForfeited, shareDeposit, capFen }: OutingRecord) {
  const { minSpendFen = 0, depositFen = 0 } = paidBooking?.table ?? {};
  if (state !== "cancelled" && ending !== "noShow") return { minSpendFen, depositFen, shareDeposit, capFen };
  const keptFen = depositForfeited || ending === "noShow" ? depositFen : 0;
  return { minSpendFen: keptFen, depositFen: keptFen, shareDeposit: false, capFen };
}

/** The bill's arithmetic. What each member has paid is read from the ledger, and kept nowhere else. */
export async function loadFigures(scope: Scope, outing: OutingRecord) {
  const { db } = scope;
  const allItems = await db
    .selectFrom("billItems")
    .selectAll()
    .where("outingId", "=", outing.id)
    .orderBy("id")
    .execute();
  const accounts = await db
    .selectFrom("ledger")
    .select(["userId", sql<number>`sum(amount_fen)`.as("creditFen")])
    .select(sql<number>`coalesce(sum(amount_fen) filter (where kind = 'writeOff'), 0)`.as("writtenOffFen"))
    .where("outingId", "=", outing.id)
    .groupBy("userId")
    .execute();
  const accountOf = (userId: string) => accounts.find((account) => account.userId === userId);

  const terms = termsOf(outing);
  const counts = ({ voided }: { voided: boolean }) => !voided && outing.state !== "cancelled";
  const items = allItems.filter(counts);
  const members = (await listMembers(scope, outing.id)).map(({ userId, role, leftOut, paysAgreedPart, ...agreed }) => ({
    ...{ userId, leftOut, paysAgreedPart },
    isInitiator: role === "initiator",
    agreedTerms: { shareDeposit: agreed.agreedShareDeposit, capFen: agreed.agreedCapFen },
    paidFen: (accountOf(userId)?.creditFen ?? 0) - (role === "initiator" ? terms.depositFen : 0),
    writtenOffFen: accountOf(userId)?.writtenOffFen ?? 0,
  }));

  const { lines, ...amounts } = splitBill({ ...terms, members, items });
  return {
    totals: { ...terms, ...amounts },
    items,
    voidedItems: allItems.filter((item) => !counts(item)),
    split: members.map((member, index) => ({ ...member, ...(lines[index] as SplitLine) })),
    writtenOffFen: sumFen(accounts.map(({ writtenOffFen }) => writtenOffFen)),
  };
}

export type Figures = Awaited<ReturnType<typeof loadFigures>>;
type MemberFigures = Figures["split"][number];

export function workingOf({ totals, split }: Figures, { agreedTerms, writtenOffFen, ...line }: MemberFigures): Working {
  return { ...totals, ...line, memberCount: split.length };
}
