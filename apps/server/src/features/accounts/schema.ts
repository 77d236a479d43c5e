import type { Role } from "@nightlife/contract";
import type { Generated } from "kysely";

declare module "../../platform/database/tables" {
  interface Tables {
    users: {
      id: string;
      /** Null once the account is deleted. */
      phone: string | null;
      nickname: Generated<string>;
      avatarUrl: string | null;
      bio: Generated<string>;
      city: Generated<string>;
      gender: "female" | "male" | "other" | null;
      isFeaturedHost: Generated<boolean>;
      role: Generated<Role>;
      memberUntil: Date | null;
      termsAcceptedAt: Date | null;
      suspendedAt: Date | null;
      deletedAt: Date | null;
      createdAt: Date;
    };
    sessions: { id: string; userId: string; generation: Generated<number>; refreshedAt: Date };
    signInCodes: {
      id: string;
      phone: string;
      address: string | null;
      digest: string;
      guesses: Generated<number>;
      expiresAt: Date;
      sentAt: Date;
    };
    adminLog: {
      id: string;
      at: Date;
      actorId: string | null;
      action: string;
      subjectId: string | null;
      venueId: string | null;
      detail: string;
    };
  }
}

export const migrations = {
  "0100-accounts": `
    create table users (
      id uuid primary key,
      phone text unique,
      nickname text not null default '',
      avatar_url text,
      bio text not null default '',
      city text not null default '',
      gender text,
      is_featured_host boolean not null default false,
      role text not null default 'user' check (role in ('user', 'manager', 'admin')),
      member_until timestamptz,
      terms_accepted_at timestamptz,
      suspended_at timestamptz,
      deleted_at timestamptz,
      created_at timestamptz not null
    );
    create index on users (role) where role <> 'user';

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users,
      generation integer not null default 1,
      refreshed_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      id uuid primary key,
      phone text not null,
      address text,
      digest text not null,
      guesses integer not null default 0,
      expires_at timestamptz not null,
      sent_at timestamptz not null
    );
    create index on sign_in_codes (phone, sent_at);
    create index on sign_in_codes (address, sent_at);

    create table admin_log (
      id uuid primary key,
      at timestamptz not null,
      actor_id uuid references users,
      action text not null,
      subject_id uuid,
      venue_id uuid,
      detail text not null
    );
    create index on admin_log (venue_id, id);
  `,
};
