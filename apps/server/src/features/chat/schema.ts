import type { Notice, ThreadKind } from "@nightlife/contract";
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
      client_id text,
      sent_at timestamptz not null,
      primary key (thread_id, seq)
    );
  `,
};
