import type { MenuItem, venueFields } from "@nightlife/contract";
import type { z } from "zod";
import { newId } from "../../platform/ids";
import { refuse } from "../../platform/refusal";
import { rowLock, type Scope, type Work } from "../../platform/scope";
import { send, signal } from "../../platform/slots";
import { logChange, type Actor } from "../accounts/adminLog";
import { requireVenueStaff } from "./staff";

const lockVenue = rowLock("venues");

type VenueFields = z.output<typeof venueFields>;

export const venueChanged = signal<{ venueId: string; timeZone: string }>("venue changed");

const toRow = (fields: VenueFields) => ({
  ...fields,
  layoutJson: fields.layoutJson && JSON.stringify(fields.layoutJson),
  workingHours: fields.workingHours && JSON.stringify(fields.workingHours),
});

export async function getVenue({ db }: Scope, id: string) {
  return (await db.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirst()) ?? refuse("not_found");
}

export async function createVenue(work: Work, actor: Actor, fields: VenueFields) {
  const id = newId();
  await work.db
    .insertInto("venues")
    .values({ id, ...toRow(fields) })
    .execute();
  await logChange(work, actor, "venue.create", { subjectId: id, venueId: id, detail: { name: fields.name } });
  return { id, ...fields };
}

export async function updateVenue(work: Work, actor: Actor, id: string, changes: Partial<VenueFields>) {
  await requireVenueStaff(work, actor, id);
  await lockVenue(work, { id });
  const { menu, ...venue } = { ...(await getVenue(work, id)), ...changes };
  await work.db.updateTable("venues").set(toRow(venue)).where("id", "=", id).execute();
  await send(work, venueChanged, { venueId: id, timeZone: venue.timeZone });
  await logChange(work, actor, "venue.change", {
    subjectId: id,
    venueId: id,
    detail: { fields: Object.keys(changes) },
  });
  return venue;
}

export async function replaceMenu(work: Work, actor: Actor, id: string, menu: MenuItem[]): Promise<MenuItem[]> {
  await requireVenueStaff(work, actor, id);
  await getVenue(work, id);
  await work.db
    .updateTable("venues")
    .set({ menu: JSON.stringify(menu) })
    .where("id", "=", id)
    .execute();
  await logChange(work, actor, "venue.menu", { subjectId: id, venueId: id, detail: { items: menu.length } });
  return menu;
}
