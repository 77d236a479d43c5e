import { layout, type Layout } from "@nightlife/contract";
import { parseInput } from "../../../platform/http/errors";
import { refuse } from "../../../platform/refusal";
import { takeTurnOn, type Work } from "../../../platform/scope";
import { getVenue, updateVenue } from "../../venues/venues";
import type { Visit } from "../kit/route";

const MARGIN = 40;
const SEAT = { size: 28, pitch: 36 };

export const EMPTY_PLAN: Layout = { width: 600, height: 400, areas: [], tables: [], seats: [] };
export const PLACE_KINDS = ["booth", "round", "stage", "bar", "danceFloor", "entrance", "zone"] as const;

export type Place = {
  kind: (typeof PLACE_KINDS)[number];
  label: string;
  x: number;
  y: number;
  width: number;
  height: number;
};
export type SeatRow = { row: string; count: number; x: number; y: number };

export const placesOf = ({ areas, tables }: Layout): Place[] => [
  ...areas,
  ...tables.map(({ shape, ...table }) => ({ ...table, kind: shape })),
];

const rowOf = (label: string) => label.replace(/\d+$/, "");

export function seatRowsOf({ seats }: Layout): SeatRow[] {
  const rows = new Map<string, SeatRow>();
  for (const { label, x, y } of seats) {
    const row = rows.get(rowOf(label)) ?? { row: rowOf(label), count: 0, x, y };
    rows.set(row.row, { ...row, count: row.count + 1 });
  }
  return [...rows.values()];
}

/** Takes out the place whose label `was` that, and puts `place` in. */
export function withPlace(plan: Layout, was: string | undefined, place?: Place): Layout {
  const others = <Item extends { label: string }>(items: Item[]) => items.filter(({ label }) => label !== was);
  const rest = { ...plan, areas: others(plan.areas), tables: others(plan.tables) };
  if (!place) return rest;
  const { kind, ...box } = place;
  if (placesOf(rest).some(({ label }) => label === box.label))
    refuse("place_label_taken", { label: box.label }, "label");
  return kind === "booth" || kind === "round"
    ? { ...rest, tables: [...rest.tables, { ...box, shape: kind }] }
    : { ...rest, areas: [...rest.areas, { ...box, kind }] };
}

export function withSeatRow(plan: Layout, was: string | undefined, placed?: SeatRow): Layout {
  const seats = plan.seats.filter(({ label }) => rowOf(label) !== was);
  if (!placed) return { ...plan, seats };
  const { row, count, x, y } = placed;
  if (seats.some(({ label }) => rowOf(label) === row)) refuse("place_label_taken", { label: row }, "row");
  const added = Array.from({ length: count }, (_, index) => ({
    label: `${row}${index + 1}`,
    x: x + index * SEAT.pitch,
    y,
    size: SEAT.size,
  }));
  return { ...plan, seats: [...seats, ...added] };
}

/** Saves the edited plan, sized to fit what is on it. */
export async function editPlan(
  work: Work,
  { viewer, id, language }: Visit,
  edit: (plan: Layout) => Layout,
): Promise<void> {
  await takeTurnOn(work, `edit venue ${id}`);
  const plan = edit((await getVenue(work, id)).layoutJson ?? EMPTY_PLAN);
  const boxes = [...placesOf(plan), ...plan.seats.map((seat) => ({ ...seat, width: seat.size, height: seat.size }))];
  const width = Math.max(EMPTY_PLAN.width, ...boxes.map((box) => box.x + box.width + MARGIN));
  const height = Math.max(0, ...boxes.map((box) => box.y + box.height + MARGIN));
  const layoutJson = boxes.length > 0 ? parseInput(layout, { ...plan, width, height }, language) : null;
  await updateVenue(work, viewer, id, { layoutJson });
}
