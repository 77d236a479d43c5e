import type { MembershipPlan, Subscription } from "@nightlife/contract";

declare module "../../platform/database/tables" {
  interface Tables {
    subscriptions: {
      id: string;
      userId: string;
      store: Subscription["store"];
      /** Apple's original transaction id or Google's purchase token. A local one has its user's id. */
      reference: string;
      plan: MembershipPlan;
      /** When the entitlement ends or ended, which a refund brings forward. */
      expiresAt: Date;
      willRenew: boolean;
      /** When the store was asked, so that a slow answer can't undo a newer one. */
      askedAt: Date;
      nextCheckAt: Date | null;
    };
  }
}

export const migrations = {
  "0750-membership": `
    create table subscriptions (
      id uuid primary key,
      user_id uuid not null references users,
      store text not null check (store in ('apple', 'google', 'local')),
      reference text not null,
      plan text not null check (plan in ('month', 'quarter', 'year')),
      expires_at timestamptz not null,
      will_renew boolean not null,
      asked_at timestamptz not null,
      next_check_at timestamptz,
      unique (store, reference)
    );
    create index on subscriptions (user_id);
    create index on subscriptions (next_check_at) where next_check_at is not null;
  `,
};
