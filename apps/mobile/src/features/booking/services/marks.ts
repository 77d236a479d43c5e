import type { Seat, Table, VenueMap } from "@nightlife/contract";
import type { ColorName, Tone } from "../../../constants/tokens";
import type { PlaceBox, Plan } from "./plan";

export type PlaceKind = "tables" | "seats";
export type Look = "free" | "held" | "taken" | "mine" | "offSale";

/** Besides its colour, a held place has a dashed outline, a taken one is struck through, and mine is solid. */
export const LOOKS = {
  free: { fill: "successTint", line: "success", ink: "success", tone: "success" },
  held: { fill: "warningTint", line: "warning", ink: "warning", tone: "warning" },
  taken: { fill: "fill", line: "inkSoft", ink: "inkSoft", tone: "neutral" },
  offSale: { fill: "fill", line: "line", ink: "inkSoft", tone: "neutral" },
  mine: { fill: "accent", line: "accent", ink: "onAccent", tone: "accent" },
} as const satisfies Record<Look, { fill: ColorName; line: ColorName; ink: ColorName; tone: Tone }>;

export const DIMMED_OPACITY = 0.3;

/** A table or a seat as it is drawn. */
export type Mark = { id: string; label: string; box: PlaceBox; look: Look; dimmed: boolean; capacity: number };

export type TableFilter = { partySize: number; budgetFen: number | null };
export const ANY_TABLE: TableFilter = { partySize: 1, budgetFen: null };

export const fits = (table: Table, { partySize, budgetFen }: TableFilter) =>
  table.capacity >= partySize && (budgetFen === null || table.minSpendFen <= budgetFen);

const LOOK_OF_STATE = { free: "free", held: "held", locked: "taken", sold: "taken", released: "offSale" } as const;
export const tableLook = (table: Table): Look => (table.bookingId ? "mine" : LOOK_OF_STATE[table.state]);
export const seatLook = (seat: Seat): Look => (seat.mine ? "mine" : LOOK_OF_STATE[seat.state]);

type Focus = { kind: PlaceKind; filter: TableFilter; tierId: string | null; pendingSeatIds: string[] };

export function marksOf({ tables, seats }: VenueMap, plan: Plan, focus: Focus): Mark[] {
  const marks: Mark[] = [];
  for (const table of tables) {
    const { id, label, capacity } = table;
    const box = plan.tables.get(label);
    const wanted = focus.kind === "tables" && (!!table.bookingId || fits(table, focus.filter));
    if (box) marks.push({ id, label, box, look: tableLook(table), dimmed: !wanted, capacity });
  }
  for (const seat of seats) {
    const { id, label } = seat;
    const box = plan.seats.get(label);
    const pending = focus.pendingSeatIds.includes(id);
    const wanted = focus.kind === "seats" && (seat.mine || !focus.tierId || seat.tierId === focus.tierId);
    if (box)
      marks.push({ id, label, box, look: pending ? "mine" : seatLook(seat), dimmed: pending || !wanted, capacity: 1 });
  }
  return marks;
}

const BATCH_SIZE = 100;

/** One change redraws one batch, however large the venue is. */
export const batchesOf = (marks: Mark[]) =>
  Array.from({ length: Math.ceil(marks.length / BATCH_SIZE) }, (_, index) =>
    marks.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );

export const sameMark = (a: Mark, b: Mark | undefined) =>
  a.box === b?.box && a.look === b.look && a.dimmed === b.dimmed && a.capacity === b.capacity;

export const sameBatch = ({ marks: before }: { marks: Mark[] }, { marks: after }: { marks: Mark[] }) =>
  before.length === after.length && before.every((mark, index) => sameMark(mark, after[index]));
