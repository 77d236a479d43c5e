import { z } from "zod";
import { byId, complain, fen, id, pageOf, text } from "../core/fields";
import { limits } from "../core/limits";
import { refusal } from "../core/refusal";
import { route } from "../core/route";
import { DEFAULT_TIME_ZONE } from "../rules/night";

const length = z.number().min(0).max(100_000);
const box = { x: length, y: length, width: length, height: length };
export const placeLabel = text(20, 1);

/** A floor plan in its own units. `x` and `y` are a box's top left corner. Tables and seats are matched by label. */
export const layout = z.object({
  width: length,
  height: length,
  areas: z
    .array(z.object({ kind: z.enum(["stage", "bar", "danceFloor", "entrance", "zone"]), label: text(30), ...box }))
    .max(100)
    .default([]),
  tables: z
    .array(z.object({ label: placeLabel, shape: z.enum(["round", "booth"]), ...box }))
    .max(500)
    .default([]),
  seats: z
    .array(z.object({ label: placeLabel, x: length, y: length, size: length }))
    .max(5000)
    .default([]),
});
export type Layout = z.output<typeof layout>;

const timeZone = z
  .string()
  .max(60)
  .superRefine((name, context) => {
    try {
      new Intl.DateTimeFormat("en", { timeZone: name });
    } catch {
      complain(context, {
        en: "Use a time zone name such as Asia/Shanghai.",
        zh: "请使用时区名称，如 Asia/Shanghai。",
      });
    }
  });
const timeOfDay = z.iso.time({ precision: -1 });

/** When managers are assigned, on the venue's clock. It may run past midnight. Null is all day. */
export const workingHours = z.object({ from: timeOfDay, to: timeOfDay });
export type WorkingHours = z.infer<typeof workingHours>;

export const venueSummary = z.object({
  id,
  name: z.string(),
  city: z.string(),
  address: z.string(),
  timeZone: z.string(),
});

const venue = venueSummary.extend({
  layoutJson: layout.nullable(),
  workingHours: workingHours.nullable(),
  cutOffHours: z.int(),
});

export const venueFields = z.object({
  name: text(80, 1),
  city: text(limits.city, 1),
  address: text(200),
  timeZone,
  layoutJson: layout.nullable(),
  workingHours: workingHours.nullable(),
  /** A deposit is refunded on cancelling until this many hours before the start. */
  cutOffHours: z.int().min(0).max(720),
});

export const newVenue = venueFields.extend({
  timeZone: timeZone.default(DEFAULT_TIME_ZONE),
  layoutJson: venueFields.shape.layoutJson.default(null),
  workingHours: venueFields.shape.workingHours.default(null),
  cutOffHours: venueFields.shape.cutOffHours.default(24),
});

export const menuItem = z.object({ name: text(limits.itemName, 1), category: text(30).default(""), unitFen: fen });
export type MenuItem = z.output<typeof menuItem>;

export const venueRoutes = {
  createVenue: route({
    method: "POST",
    path: "/admin/venues",
    summary: "Create a venue",
    access: "admin",
    body: newVenue,
    response: venue,
  }),
  updateVenue: route({
    method: "PATCH",
    path: "/admin/venues/:id",
    summary: "Change a venue",
    access: "staff",
    params: byId,
    body: venueFields.partial(),
    response: venue,
  }),
  getMenu: route({
    method: "GET",
    path: "/venues/:id/menu",
    summary: "A venue's menu",
    access: "user",
    params: byId,
    response: pageOf(menuItem),
  }),
  replaceMenu: route({
    method: "PUT",
    path: "/admin/venues/:id/menu",
    summary: "Replace a venue's menu",
    access: "staff",
    params: byId,
    body: z.object({ items: z.array(menuItem).max(1000) }),
    response: pageOf(menuItem),
  }),
};

export const venueRefusals = {
  venue_unknown: refusal(422, "There is no such venue.", "该场地不存在。"),
};
