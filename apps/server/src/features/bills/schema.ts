import type { BillLogEntry, ItemFields, PaymentRequest, Working } from "@nightlife/contract";
import type { Generated, Selectable } from "kysely";
import type { Json, Tables } from "../../platform/database/tables";

declare module "../../platform/database/tables" {
  interface Tables {
    billItems: {
      id: string;
      outingId: string;
      name: string;
      qty: number;
      unitFen: number;
      addedBy: string;
      addedAt: Date;
      forUserIds: Generated<string[]>;
      questionedBy: Generated<string[]>;
      edited: Generated<boolean>;
      voided: Generated<boolean>;
      clientKey: string | null;
    };
    billLog: {
      id: string;
      outingId: string;
      at: Date;
      action: BillLogEntry["action"];
      byId: string | null;
      itemId: string | null;
      before: Json<ItemFields | null>;
      after: Json<ItemFields | null>;
      forUserIds: string[] | null;
      reason: string;
    };
    paymentRequests: {
      id: string;
      outingId: string;
      payerId: string;
      amountFen: number;
      working: Json<Working>;
      state: PaymentRequest["state"];
      resolution: PaymentRequest["resolution"];
      orderId: string | null;
      paidById: string | null;
      paidAt: Date | null;
      dueAt: Date;
      /** The next reminder that goes out by itself, and the last that the initiator sent. */
      remindAt: Date | null;
      remindedAt: Date | null;
    };
  }
}

export type ItemRow = Selectable<Tables["billItems"]>;
export type RequestRow = Selectable<Tables["paymentRequests"]>;

export const migrations = {
  "0900-bills": `
    create table bill_items (
      id uuid primary key,
      outing_id uuid not null references outings,
      name text not null,
      qty integer not null check (qty > 0),
      unit_fen bigint not null check (unit_fen >= 0),
      added_by uuid not null references users,
      added_at timestamptz not null,
      for_user_ids uuid[] not null default '{}',
      questioned_by uuid[] not null default '{}',
      edited boolean not null default false,
      voided boolean not null default false,
      client_key text
    );
    create index on bill_items (outing_id, id);

    create table bill_log (
      id uuid not null,
      outing_id uuid not null references outings,
      at timestamptz not null,
      action text not null,
      by_id uuid,
      item_id uuid,
      before jsonb,
      after jsonb,
      for_user_ids uuid[],
      reason text not null,
      primary key (outing_id, id)
    );
    create trigger append_only before update or delete or truncate on bill_log execute function refuse_rewrite();

    create table payment_requests (
      id uuid primary key,
      outing_id uuid not null references outings,
      payer_id uuid not null references users,
      amount_fen bigint not null check (amount_fen >= 0),
      working jsonb not null,
      state text not null check (state in ('open', 'paid', 'cancelled')),
      resolution text,
      order_id uuid references orders,
      paid_by_id uuid,
      paid_at timestamptz,
      due_at timestamptz not null,
      remind_at timestamptz,
      reminded_at timestamptz
    );
    create index on payment_requests (outing_id);
    create index on payment_requests (payer_id);
    create unique index one_open_request_a_member on payment_requests (outing_id, payer_id) where state = 'open';
  `,
};
