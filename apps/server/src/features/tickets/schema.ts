import type { Generated } from "kysely";

declare module "../../platform/database/tables" {
  interface Tables {
    tickets: {
      id: string;
      userId: string;
      eventId: string;
      tierId: string;
      seatId: string | null;
      orderId: string;
      code: string;
      state: Generated<"valid" | "used" | "refunded">;
      usedAt: Date | null;
      admittedBy: string | null;
    };
    /** The unseated tickets that someone's latest order for an event holds. */
    quotaHolds: { userId: string; eventId: string; tierId: string; orderId: string; qty: number; heldUntil: Date };
    /** `taken` is an unseated tier's sold tickets plus its `quotaHolds`, lapsed ones included until they are cleared. */
    tierStock: { tierId: string; taken: number };
  }
}

export const migrations = {
  "1200-tickets": `
    create table tickets (
      id uuid primary key,
      user_id uuid not null references users,
      event_id uuid not null,
      tier_id uuid not null,
      seat_id uuid references seats,
      order_id uuid not null references orders,
      code text not null unique,
      state text not null default 'valid' check (state in ('valid', 'used', 'refunded')),
      used_at timestamptz,
      admitted_by uuid references users
    );
    create index on tickets (user_id);
    create index on tickets (order_id);
    create index on tickets (event_id) where state <> 'refunded';
    create unique index on tickets (seat_id) where state <> 'refunded' and seat_id is not null;

    create table quota_holds (
      user_id uuid not null,
      event_id uuid not null,
      tier_id uuid not null,
      order_id uuid not null,
      qty integer not null check (qty > 0),
      held_until timestamptz not null,
      primary key (user_id, event_id)
    );
    create index on quota_holds (tier_id, held_until);

    create table tier_stock (
      tier_id uuid primary key references ticket_tiers on delete cascade,
      taken integer not null check (taken >= 0)
    );

    create index on seats (tier_id, position);
    create index on seats (held_by) where held_by is not null;
    create index on seats (held_until) where held_until is not null;
  `,
};
