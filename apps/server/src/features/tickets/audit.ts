import { sql } from "kysely";
import { sqlCheck } from "../payments/audit";

export const ticketChecks = [
  sqlCheck(sql`
    select format('order %s paid for %s tickets, but has %s', orders.id, bought, coalesce(standing, 0)) as problem
    from (
      select id, case when state = 'paid' then (select sum((line ->> 'qty')::int) from jsonb_array_elements(lines) line)
        else 0 end as bought
      from orders where kind = 'ticket') orders
    left join (select order_id, count(*) as standing from tickets where state <> 'refunded' group by order_id) issued
      on issued.order_id = orders.id
    where bought <> coalesce(standing, 0)`),
  sqlCheck(sql`
    select format('tier %s has sold %s of %s, but has %s tickets', tier.id, tier.sold, quota, coalesce(standing, 0)) as problem
    from (
      select id, quota, sold + (select count(*) from seats where tier_id = ticket_tiers.id and seats.sold) as sold
      from ticket_tiers) tier
    left join (select tier_id, count(*) as standing from tickets where state <> 'refunded' group by tier_id) issued
      on issued.tier_id = tier.id
    where tier.sold <> coalesce(standing, 0) or tier.sold > quota`),
  sqlCheck(sql`
    select format('tier %s counts %s tickets as taken, which is not its sales plus its holds', tier.id, taken) as problem
    from ticket_tiers tier join tier_stock on tier_stock.tier_id = tier.id
    where taken <> sold + (select coalesce(sum(qty), 0) from quota_holds where tier_id = tier.id)`),
];
