import type { Notice, TableRequestKind, ThreadKind } from "@nightlife/contract";
import type { Generated } from "kysely";
import type { Json } from "../../platform/database/tables";

declare module "../../platform/database/tables" {
  interface Tables {
    threads: {
      id: string;
      kind: ThreadKind;
      outingId: string | null;
      /** Whose notices or support thread this is. */
      ownerId: string | null;
      lastSeq: Generated<number>;
      lastAt: Date;
      /** Who last typed something, as opposed to a notice or a request. */
      lastWriterId: string | null;
    };
    /** A member reads the messages after `afterSeq`. */
    threadMembers: { threadId: string; userId: string; afterSeq: number; readSeq: number };
    messages: {
      id: string;
      threadId: string;
      seq: number;
      senderId: string | null;
      text: string;
      notice: Json<Notice | null>;
      imageUrl: string | null;
      request: TableRequestKind | null;
      doneAt: Date | null;
      removed: Generated<boolean>;
      clientId: string | null;
      sentAt: Date;
    };
  }
}

export const migrations = {
  "0300-chat": `
    create table threads (
      id uuid primary key,
      kind text not null check (kind in ('outing', 'manager', 'support', 'system')),
      outing_id uuid,
      owner_id uuid references users,
      last_seq integer not null default 0,
      last_at timestamptz not null,
      last_writer_id uuid,
      unique (outing_id, kind),
      unique (owner_id, kind)
    );

    create table thread_members (
      thread_id uuid not null references threads on delete cascade,
      user_id uuid not null references users,
      after_seq integer not null,
      read_seq integer not null,
      primary key (thread_id, user_id)
    );
    create index on thread_members (user_id);

    create table messages (
      id uuid not null,
      thread_id uuid not null references threads on delete cascade,
      seq integer not null,
      sender_id uuid references users,
      text text not null,
      notice jsonb,
      image_url text,
      request text,
      done_at timestamptz,
      removed boolean not null default false,
      client_id text,
      sent_at timestamptz not null,
      primary key (thread_id, seq)
    );
    -- Partial, so that a notice costs the checkout one index entry.
    create unique index on messages (sender_id, thread_id, client_id) where client_id is not null;
    create unique index on messages (id) where sender_id is not null;
    create index on messages (sender_id, sent_at) where sender_id is not null;
    create index on messages (thread_id) where request is not null and done_at is null;
  `,
};
