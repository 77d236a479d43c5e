import type { message, Person } from "@nightlife/contract";
import { sql, type Selectable } from "kysely";
import type { z } from "zod";
import type { Tables } from "../../platform/database/tables";
import type { Scope } from "../../platform/scope";
import { loadPeople } from "../accounts/people";

export type MessageRow = Selectable<Tables["messages"]>;
type ServedMessage = z.output<typeof message>;

/** One way only: whoever is blocked still reads the blocker, and so learns nothing. */
export const hasBlocked = (readerId: unknown, senderId: unknown) =>
  sql<boolean>`exists (select from blocks where blocker_id = ${readerId} and blocked_id = ${senderId})`;

export const isBlockedFor = (readerId: string) => hasBlocked(readerId, sql.ref("messages.senderId"));

export function toMessage(row: MessageRow & { blocked?: boolean }, sender: Person | null): ServedMessage {
  const hidden = row.removed ? "removed" : row.blocked ? "blocked" : null;
  if (hidden) return { ...row, sender: null, text: "", imageUrl: null, notice: null, request: null, hidden };
  return { ...row, sender, request: row.request && { kind: row.request, doneAt: row.doneAt }, hidden };
}

export async function toMessages(scope: Scope, rows: (MessageRow & { blocked?: boolean })[]) {
  const personOf = await loadPeople(
    scope,
    rows.map(({ senderId }) => senderId),
  );
  return rows.map((row) => toMessage(row, row.senderId ? personOf(row.senderId) : null));
}

export async function senderOf(scope: Scope, { senderId }: Pick<MessageRow, "senderId">) {
  return senderId ? (await loadPeople(scope, [senderId]))(senderId) : null;
}
