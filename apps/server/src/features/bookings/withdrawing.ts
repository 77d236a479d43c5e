import { refuse } from "../../platform/refusal";
import type { Work } from "../../platform/scope";
import { logChange, type Actor } from "../accounts/adminLog";
import { requireVenueStaff } from "../venues/staff";
import { lockTable } from "./tables";
import { announceTable } from "./wishes";

/** Takes a table off sale, or puts it back. One that a party holds or has locked stays theirs. */
export async function withdrawTable(work: Work, actor: Actor, tableId: string, withdrawn: boolean): Promise<void> {
  const table = await lockTable(work, tableId);
  await requireVenueStaff(work, actor, table.venueId);
  if (withdrawn && (table.state === "held" || table.state === "locked")) refuse("table_booked");
  await work.db.updateTable("eventTables").set({ withdrawn }).where("id", "=", tableId).execute();
  await logChange(work, actor, withdrawn ? "table.withdraw" : "table.restore", {
    subjectId: tableId,
    venueId: table.venueId,
    detail: { label: table.label },
  });
  await announceTable(work, tableId);
}
