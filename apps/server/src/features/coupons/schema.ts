declare module "../../platform/database/tables" {
  interface Tables {
    coupons: {
      id: string;
      userId: string;
      title: string;
      discountFen: number;
      minSpendFen: number;
      memberOnly: boolean;
      expiresAt: Date;
      /** The order that reserved or spent it. */
      orderId: string | null;
      /** When an unpaid order's reservation lapses. Null once that order is paid. */
      reservedUntil: Date | null;
    };
  }
}

export const migrations = {
  "0500-coupons": `
    create table coupons (
      id uuid primary key,
      user_id uuid not null references users,
      title text not null,
      discount_fen bigint not null check (discount_fen > 0),
      min_spend_fen bigint not null,
      member_only boolean not null,
      expires_at timestamptz not null,
      order_id uuid,
      reserved_until timestamptz
    );
    create index on coupons (user_id);
  `,
};
