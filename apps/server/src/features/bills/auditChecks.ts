import { sql } from "kysely";
import { sqlCheck } from "../payments/audit";

// These work the totals out again in SQL, apart from the split formula, so that a fault in either shows.
const outingTotals = sql`
  select outings.id, phase, ending, deposit_forfeited, deposit_order_id,
    coalesce(bookings.deposit_fen, 0) as deposit_fen,
    greatest(min_spend_fen, (select sum(qty * unit_fen) from bill_items where outing_id = outings.id and not voided), 0) as total,
    coalesce((select sum(amount_fen) from ledger where outing_id = outings.id), 0) as held,
    coalesce((select sum(amount_fen) from payment_requests where outing_id = outings.id and state = 'open'), 0) as asked
  from outings left join bookings on bookings.id = outings.booking_id`;

export const billChecks = [
  sqlCheck(sql`
    select format('outing %s ended with %s fen in the ledger, not %s', id, held, owed) as problem
    from (
      select *, case when ending = 'paid' then total when ending = 'noShow' or deposit_forfeited then deposit_fen else 0 end as owed
      from (${outingTotals}) outing where phase in ('settled', 'cancelled')
    ) ended where held <> owed`),
  sqlCheck(sql`
    select format('outing %s holds %s fen and asks for %s, against a bill of %s', id, held, asked, total) as problem
    from (${outingTotals}) outing where phase = 'settling' and (asked = 0 or held + asked < total)`),
  sqlCheck(sql`
    select format('outing %s has open requests but is %s', id, phase) as problem
    from (${outingTotals}) outing where phase <> 'settling' and asked > 0`),
  sqlCheck(sql`
    select format('booking %s is %s, which its deposit does not bear out', bookings.id, bookings.state) as problem
    from bookings left join orders on orders.id = deposit_order_id
    where bookings.state in ('locked', 'seated', 'closed') and (not coalesce(fulfilled, false) or face_fen <> deposit_fen)`),
  sqlCheck(sql`
    select format('order %s is paid, but its buyer has no %s', id, case kind when 'deposit' then 'table' when 'share' then 'place' else 'paid request' end) as problem
    from orders where state = 'paid' and case kind
      when 'deposit' then id not in (select deposit_order_id from bookings where deposit_order_id is not null)
      when 'share' then credited_to = user_id and id not in (select share_order_id from outing_members where share_order_id is not null)
      when 'billPayment' then id not in (select order_id from payment_requests where order_id is not null and state = 'paid')
      else false end`),
  sqlCheck(sql`
    select format('request %s was resolved for %s fen, but the ledger has %s', coalesce(request.id, entry.source_id), coalesce(request.amount_fen, 0), coalesce(entry.total, 0)) as problem
    from (select id, amount_fen from payment_requests where resolution in ('venue', 'writeOff')) request
    full join (
      select source_id, sum(amount_fen) as total from ledger
      where kind in ('venue', 'writeOff') and (source_id is not null or (kind = 'venue' and amount_fen > 0)) group by source_id
    ) entry on entry.source_id = request.id
    where request.amount_fen is distinct from entry.total`),
];
