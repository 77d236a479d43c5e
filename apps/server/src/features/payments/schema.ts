import type { OrderKind, OrderLine, OrderState, Purchase, RefundReason } from "@nightlife/contract";
import type { Generated, Selectable } from "kysely";
import type { Json, Tables } from "../../platform/database/tables";

/** docs/money.md says what each kind of entry means. */
export type LedgerKind = "payment" | "refund" | "coupon" | "couponReturn" | "transfer" | "venue" | "writeOff";

declare module "../../platform/database/tables" {
  interface Tables {
    orders: {
      id: string;
      userId: string;
      kind: OrderKind;
      /** The same on orders for the same thing. */
      subject: string;
      purchase: Json<Purchase>;
      /** What the buyer was promised, in whatever shape the kind needs again at payment. */
      terms: Json<unknown>;
      lines: Json<OrderLine[]>;
      eventId: string;
      outingId: string | null;
      /** Whose part of the bill it counts toward. */
      creditedTo: string;
      faceFen: number;
      /** The face value less any coupon. */
      amountFen: number;
      /** Face value given back: money first, then the coupon's part. */
      returnedFen: Generated<number>;
      couponId: string | null;
      providerRef: string;
      returnTo: "app" | "web";
      state: OrderState;
      failure: "failed" | "cancelled" | "lapsed" | null;
      fulfilled: Generated<boolean>;
      /** The charge that paid it. */
      paymentId: string | null;
      createdAt: Date;
      expiresAt: Date;
      /** When to ask the provider about it next. */
      checkAt: Date | null;
    };
    payments: { id: string; orderId: string; chargeRef: string; amountFen: number; createdAt: Date };
    refunds: {
      id: string;
      paymentId: string;
      orderId: string;
      amountFen: number;
      reason: RefundReason;
      attempts: Generated<number>;
      lastError: string | null;
      retryAt: Date;
      createdAt: Date;
      doneAt: Date | null;
    };
    ledger: {
      id: string;
      at: Date;
      kind: LedgerKind;
      purpose: OrderKind;
      /** Positive toward the venue. */
      amountFen: number;
      userId: string;
      eventId: string;
      /** Set when the entry counts toward that outing's bill. */
      outingId: string | null;
      orderId: string | null;
      /** The payment, refund or payment request behind it. */
      sourceId: string | null;
    };
  }
}

export type OrderRow = Selectable<Tables["orders"]>;

export const migrations = {
  "0600-payments": `
    create table orders (
      id uuid primary key,
      user_id uuid not null references users,
      kind text not null,
      subject text not null,
      purchase jsonb not null,
      terms jsonb,
      lines jsonb not null,
      event_id uuid not null,
      outing_id uuid,
      credited_to uuid not null,
      face_fen bigint not null,
      amount_fen bigint not null check (amount_fen between 0 and face_fen),
      returned_fen bigint not null default 0 check (returned_fen between 0 and face_fen),
      coupon_id uuid references coupons,
      provider_ref text not null unique,
      return_to text not null,
      state text not null check (state in ('pending', 'paid', 'failed', 'refunded')),
      failure text,
      fulfilled boolean not null default false,
      payment_id uuid,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      check_at timestamptz
    );
    create index on orders (user_id, id);
    create index on orders (event_id);
    create index on orders (outing_id) where outing_id is not null;
    create index on orders (expires_at) where state = 'pending';
    create index on orders (check_at) where check_at is not null;

    create table payments (
      id uuid primary key,
      order_id uuid not null references orders,
      charge_ref text not null unique,
      amount_fen bigint not null check (amount_fen > 0),
      created_at timestamptz not null
    );
    create index on payments (order_id);

    create table refunds (
      id uuid primary key,
      payment_id uuid not null references payments,
      order_id uuid not null references orders,
      amount_fen bigint not null check (amount_fen > 0),
      reason text not null,
      attempts integer not null default 0,
      last_error text,
      retry_at timestamptz not null,
      created_at timestamptz not null,
      done_at timestamptz
    );
    create index on refunds (order_id);
    create index on refunds (retry_at) where done_at is null;

    create table ledger (
      id uuid primary key,
      at timestamptz not null,
      kind text not null,
      purpose text not null,
      amount_fen bigint not null check (amount_fen <> 0),
      user_id uuid not null,
      event_id uuid not null,
      outing_id uuid,
      order_id uuid,
      source_id uuid
    );
    create index on ledger (outing_id) where outing_id is not null;
    create index on ledger (event_id);

    create function refuse_rewrite() returns trigger language plpgsql as $$
      begin raise exception '% is append-only', tg_table_name; end
    $$;
    create trigger append_only before update or delete or truncate on ledger execute function refuse_rewrite();
    create trigger append_only before update or delete or truncate on payments execute function refuse_rewrite();
  `,
};
