import type { AuditReport } from "@nightlife/contract";
import { sql, type RawBuilder } from "kysely";
import { callGateway } from "../../platform/gateway";
import { scopeOf, type Platform, type Scope } from "../../platform/scope";
import { providedTo, slot } from "../../platform/slots";
import { statementPage, type StatementEntry } from "./protocol";

/** Gives a sentence for each thing that is wrong. All checks see one snapshot of the database. */
type AuditCheck = (scope: Scope) => Promise<string[]>;
export const auditChecks = slot<AuditCheck>("audit checks");

const MAX_PROBLEMS = 200;

/** A check written as a query with one `problem` column. */
export function sqlCheck(query: RawBuilder<unknown>): AuditCheck {
  return async ({ db }) =>
    (await sql<{ problem: string }>`${query} limit ${MAX_PROBLEMS}`.execute(db)).rows.map(({ problem }) => problem);
}

const matchesLedger = (table: "payments" | "refunds", kind: string, sign: number) =>
  sqlCheck(sql`
    select format('%s %s is %s fen, but the ledger has %s', ${kind}::text, coalesce(record.id, entry.source_id),
      coalesce(record.amount_fen, 0), coalesce(entry.total, 0)) as problem
    from ${sql.table(table)} record
    full join (select source_id, sum(amount_fen) * ${sign} as total from ledger where kind = ${kind} group by source_id) entry
      on entry.source_id = record.id
    where record.amount_fen is distinct from entry.total`);

const ledgerChecks = [
  matchesLedger("payments", "payment", 1),
  matchesLedger("refunds", "refund", -1),
  sqlCheck(sql`
    select format('order %s should hold %s fen, but the ledger has %s', coalesce(orders.id, entry.order_id), held, coalesce(total, 0)) as problem
    from (select id, case when fulfilled then face_fen - returned_fen else 0 end as held from orders) orders
    full join (select order_id, sum(amount_fen) as total from ledger where order_id is not null group by order_id) entry
      on entry.order_id = orders.id
    where held is distinct from coalesce(total, 0)`),
  sqlCheck(sql`
    select format('ledger entry %s is booked to another event or outing than its order', ledger.id) as problem
    from ledger join orders on orders.id = ledger.order_id
    where ledger.event_id <> orders.event_id or ledger.outing_id <> orders.outing_id or ledger.purpose <> orders.kind`),
  sqlCheck(sql`
    select format('order %s is %s, which its payment does not bear out', orders.id, state) as problem
    from orders left join payments on payments.id = orders.payment_id
    where case when state in ('paid', 'refunded') then coalesce(payments.amount_fen, 0) <> orders.amount_fen
      else fulfilled or payments.id is not null end or (state = 'paid' and not fulfilled)`),
  sqlCheck(sql`
    select format('payment %s is refunded beyond its %s fen', payments.id, payments.amount_fen) as problem
    from payments join refunds on refunds.payment_id = payments.id
    group by payments.id having sum(refunds.amount_fen) > payments.amount_fen`),
  sqlCheck(sql`
    select format('coupon %s is spent by %s orders', coupon_id, count(*)) as problem
    from orders where state = 'paid' and coupon_id is not null group by coupon_id having count(*) > 1`),
];

async function fetchStatement(platform: Platform): Promise<Map<string, StatementEntry>> {
  const entries = new Map<string, StatementEntry>();
  let cursor: string | null = null;
  do {
    const page = statementPage.parse(await callGateway(platform, "/statement", { cursor }));
    for (const entry of page.entries) entries.set(`${entry.type} ${entry.ref}`, entry);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return entries;
}

async function ourMovements({ db }: Platform) {
  const { rows } = await sql<{ name: string; amountFen: number; confirmed: boolean }>`
    select 'charge ' || charge_ref as name, amount_fen, true as confirmed from payments
    union all select 'refund ' || id, amount_fen, done_at is not null from refunds`.execute(db);
  return new Map(rows.map((row) => [row.name, row]));
}

/** Ours are read before and after the statement, so that money moving meanwhile is no false alarm. */
async function checkStatement(platform: Platform): Promise<string[]> {
  const before = await ourMovements(platform);
  const theirs = await fetchStatement(platform);
  const after = await ourMovements(platform);

  const missing = [...before.values()].filter(({ name, confirmed }) => confirmed && !theirs.has(name));
  const differing = [...theirs].filter(([name, { amountFen }]) => after.get(name)?.amountFen !== amountFen);
  return [
    ...missing.map(({ name, amountFen }) => `${name} of ${amountFen} fen is not on the provider's statement`),
    ...differing.map(
      ([name, { amountFen }]) =>
        `${name} is ${amountFen} fen on the provider's statement, and ${after.get(name)?.amountFen ?? "missing"} here`,
    ),
  ];
}

export async function audit(platform: Platform): Promise<AuditReport> {
  const snapshot = platform.db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only");
  const internal = await snapshot.execute(async (db) => {
    const found: string[][] = [];
    for (const check of [...ledgerChecks, ...providedTo(platform, auditChecks)])
      found.push(await check({ ...scopeOf(platform), db }));
    return found.flat();
  });
  const external = await checkStatement(platform).catch((error: Error) => [
    `the provider's statement could not be read: ${error.message}`,
  ]);
  const problems = [...internal, ...external].slice(0, MAX_PROBLEMS);
  return { ok: problems.length === 0, problems };
}
