import type { ReportKind, ReportReason } from "@nightlife/contract";
import type { Generated } from "kysely";

export type ReportState = "open" | "dismissed" | "removed";

declare module "../../platform/database/tables" {
  interface Tables {
    blocks: { blockerId: string; blockedId: string };
    /** It keeps a copy of what was reported, so that an edit can't hide it. */
    reports: {
      id: string;
      kind: ReportKind;
      targetId: string;
      reporterId: string;
      authorId: string;
      reason: ReportReason;
      note: string;
      text: string;
      imageUrls: string[];
      state: Generated<ReportState>;
      createdAt: Date;
    };
  }
}

export const migrations = {
  "0260-moderation": `
    create table blocks (
      blocker_id uuid not null references users,
      blocked_id uuid not null references users,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table reports (
      id uuid primary key,
      kind text not null,
      target_id uuid not null,
      reporter_id uuid not null references users,
      author_id uuid not null references users,
      reason text not null,
      note text not null,
      text text not null,
      image_urls text[] not null,
      state text not null default 'open' check (state in ('open', 'dismissed', 'removed')),
      created_at timestamptz not null
    );
    create unique index on reports (target_id, reporter_id) where state = 'open';
    create index on reports (state, id);
    create index on reports (reporter_id);
    create index on reports (author_id);
  `,
};
