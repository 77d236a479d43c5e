import type { BookingState, Outing } from "@nightlife/contract";
import type { Generated } from "kysely";

declare module "../../platform/database/tables" {
  interface Tables {
    outings: {
      id: string;
      eventId: string;
      initiatorId: string;
      title: string;
      note: string;
      maxPeople: number;
      visibility: Generated<"public" | "private">;
      inviteCode: string;
      /** Full and live are not stored: they follow from the members and the clock. See `stateOf`. */
      phase: Generated<"open" | "settling" | "settled" | "cancelled">;
      ending: Outing["ending"];
      /** Made only to carry a hold, so it lapses with that hold. It has no thread yet. */
      provisional: boolean;
      /** Its latest booking, which may have run out. */
      bookingId: string | null;
      threadId: string | null;
      managerThreadId: string | null;
      memberCount: Generated<number>;
      sharesEnabled: Generated<boolean>;
      shareDeposit: Generated<boolean>;
      capFen: number | null;
      depositForfeited: Generated<boolean>;
      /** The bill's version. */
      version: Generated<number>;
      closedAt: Date | null;
      reopenedAt: Date | null;
      createdAt: Date;
    };
    outingMembers: {
      outingId: string;
      userId: string;
      role: "initiator" | "member";
      joinedAt: Date;
      shareOrderId: string | null;
      leftOut: Generated<boolean>;
      agreedShareDeposit: Generated<boolean>;
      agreedCapFen: number | null;
      paysAgreedPart: Generated<boolean>;
    };
    outingBans: { outingId: string; userId: string };
    /** Who left or was removed. The chat still names them, until they delete their account. */
    formerMembers: { outingId: string; userId: string };
    /** Filled by triggers with replaced nicknames and outing titles, only so that deleting the account can find their copies. */
    formerNames: { userId: string; kind: "nickname" | "title"; name: string };
    placeHolds: { outingId: string; userId: string; heldUntil: Date };
    /** It keeps its own copy of the table's terms, so that later edits never change what was agreed. */
    bookings: {
      id: string;
      tableId: string;
      eventId: string;
      outingId: string;
      initiatorId: string;
      state: BookingState;
      heldUntil: Date;
      tableLabel: string;
      capacity: number;
      minSpendFen: number;
      depositFen: number;
      cutOffHours: number;
      depositOrderId: string | null;
      managerId: string | null;
      assignAt: Date | null;
      passCode: string | null;
      checkedInAt: Date | null;
    };
  }
}

export const migrations = {
  "0800-outings": `
    create table outings (
      id uuid primary key,
      event_id uuid not null references events,
      initiator_id uuid not null references users,
      title text not null,
      note text not null,
      max_people integer not null check (max_people between 2 and 30),
      visibility text not null default 'private',
      invite_code text not null unique,
      phase text not null default 'open' check (phase in ('open', 'settling', 'settled', 'cancelled')),
      ending text,
      provisional boolean not null,
      booking_id uuid,
      thread_id uuid,
      manager_thread_id uuid,
      member_count integer not null default 1 check (member_count between 1 and max_people),
      shares_enabled boolean not null default true,
      share_deposit boolean not null default false,
      cap_fen bigint,
      deposit_forfeited boolean not null default false,
      version integer not null default 0,
      closed_at timestamptz,
      reopened_at timestamptz,
      created_at timestamptz not null
    );
    create index on outings (event_id);
    create index on outings (event_id) where (phase = 'open' and not provisional) or deposit_forfeited;

    create table outing_members (
      outing_id uuid not null references outings,
      user_id uuid not null references users,
      role text not null,
      joined_at timestamptz not null,
      share_order_id uuid references orders,
      left_out boolean not null default false,
      agreed_share_deposit boolean not null default false,
      agreed_cap_fen bigint,
      pays_agreed_part boolean not null default false,
      primary key (outing_id, user_id)
    );
    create index on outing_members (user_id);

    create table outing_bans (
      outing_id uuid not null references outings,
      user_id uuid not null references users,
      primary key (outing_id, user_id)
    );

    create table former_members (
      user_id uuid not null references users,
      outing_id uuid not null references outings,
      primary key (user_id, outing_id)
    );

    create table place_holds (
      outing_id uuid not null references outings,
      user_id uuid not null references users,
      held_until timestamptz not null,
      primary key (outing_id, user_id)
    );

    create table bookings (
      id uuid primary key,
      table_id uuid not null references event_tables,
      event_id uuid not null,
      outing_id uuid not null references outings,
      initiator_id uuid not null,
      state text not null check (state in ('held', 'locked', 'seated', 'closed', 'cancelled')),
      held_until timestamptz not null,
      table_label text not null,
      capacity integer not null,
      min_spend_fen bigint not null,
      deposit_fen bigint not null,
      cut_off_hours integer not null,
      deposit_order_id uuid references orders,
      manager_id uuid references users,
      assign_at timestamptz,
      pass_code text,
      checked_in_at timestamptz
    );
    create unique index one_booking_a_table on bookings (table_id) where state <> 'cancelled';
    create unique index one_booking_an_outing on bookings (outing_id) where state <> 'cancelled';
    create unique index one_hold_a_person on bookings (initiator_id) where state = 'held';
    create unique index on bookings (pass_code) where pass_code is not null;
    create index on bookings (event_id);
    create index on bookings (manager_id, state);
  `,
  "2200-former-names": `
    create table former_names (
      user_id uuid not null references users,
      kind text not null check (kind in ('nickname', 'title')),
      name text not null
    );
    create index on former_names (user_id);

    create function keep_former_nickname() returns trigger language plpgsql as $$
      begin insert into former_names values (old.id, 'nickname', old.nickname); return null; end
    $$;
    create trigger keep_former after update of nickname on users for each row
      when (old.nickname not in ('', new.nickname) and new.deleted_at is null) execute function keep_former_nickname();

    create function keep_former_title() returns trigger language plpgsql as $$
      begin insert into former_names values (old.initiator_id, 'title', old.title); return null; end
    $$;
    create trigger keep_former after update of title on outings for each row
      when (old.title <> new.title) execute function keep_former_title();
  `,
};
