import type { Performer } from "@nightlife/contract";
import type { Generated } from "kysely";
import type { Json } from "../../platform/database/tables";

declare module "../../platform/database/tables" {
  interface Tables {
    events: {
      id: string;
      venueId: string;
      title: string;
      description: string;
      startsAt: Date;
      endsAt: Date;
      /** YYYY-MM-DD in the venue's zone. */
      night: string;
      posterUrl: string;
      performers: Json<Performer[]>;
      hotScore: Generated<number>;
      /** "ended" is never stored: it follows from the clock. */
      status: "draft" | "onSale" | "cancelled";
    };
    /** Whether a table is held or locked follows from its bookings. */
    eventTables: {
      id: string;
      eventId: string;
      position: number;
      label: string;
      capacity: number;
      minSpendFen: number;
      depositFen: number;
      withdrawn: Generated<boolean>;
    };
    ticketTiers: {
      id: string;
      eventId: string;
      position: number;
      name: string;
      priceFen: number;
      quota: number;
      seated: boolean;
      /** Unseated tickets only. A seated tier counts its sold seats, so that its buyers share no row. */
      sold: Generated<number>;
    };
    /** A seat is held while `heldUntil` is in the future. */
    seats: {
      id: string;
      eventId: string;
      tierId: string;
      position: number;
      label: string;
      sold: Generated<boolean>;
      heldBy: string | null;
      heldUntil: Date | null;
    };
    wantToGo: { userId: string; eventId: string; createdAt: Date };
  }
}

export const migrations = {
  "0400-events": `
    create table events (
      id uuid primary key,
      venue_id uuid not null references venues,
      title text not null,
      description text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > starts_at),
      night text not null,
      poster_url text not null,
      performers jsonb not null,
      hot_score integer not null default 0,
      status text not null check (status in ('draft', 'onSale', 'cancelled'))
    );
    create index on events (venue_id, starts_at);
    create index on events (ends_at);

    create table event_tables (
      id uuid primary key,
      event_id uuid not null references events,
      position integer not null,
      label text not null,
      capacity integer not null check (capacity > 0),
      min_spend_fen bigint not null check (min_spend_fen >= 0),
      deposit_fen bigint not null check (deposit_fen >= 0),
      withdrawn boolean not null default false,
      unique (event_id, label)
    );

    create table ticket_tiers (
      id uuid primary key,
      event_id uuid not null references events,
      position integer not null,
      name text not null,
      price_fen bigint not null check (price_fen >= 0),
      quota integer not null,
      seated boolean not null,
      sold integer not null default 0 check (sold between 0 and quota)
    );
    create index on ticket_tiers (event_id);

    create table seats (
      id uuid primary key,
      event_id uuid not null references events,
      tier_id uuid not null references ticket_tiers,
      position integer not null,
      label text not null,
      sold boolean not null default false,
      held_by uuid references users,
      held_until timestamptz,
      unique (event_id, label)
    );
    create index on seats (tier_id) where sold;

    create table want_to_go (
      user_id uuid not null references users,
      event_id uuid not null references events,
      created_at timestamptz not null,
      primary key (user_id, event_id)
    );
    create index on want_to_go (event_id);
  `,
};
