import { newId } from "../../platform/ids";
import type { Work } from "../../platform/scope";
import type { Viewer } from "../../platform/viewer";

export type Actor = Pick<Viewer, "id" | "role">;

type Change = { subjectId: string; venueId?: string; detail?: object };

/** Records what operations changed, in the transaction that changes it. A null actor is the command line. */
export async function logChange({ db, now }: Work, actor: Actor | null, action: string, change: Change): Promise<void> {
  const { subjectId, venueId, detail = {} } = change;
  const entry = {
    id: newId(),
    at: now,
    actorId: actor?.id,
    action,
    subjectId,
    venueId,
    detail: JSON.stringify(detail),
  };
  await db.insertInto("adminLog").values(entry).execute();
}
