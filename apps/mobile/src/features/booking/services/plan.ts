import type { Layout, VenueMap } from "@nightlife/contract";

export type Box = { x: number; y: number; width: number; height: number };
export type Shape = "round" | "booth" | "seat";
export type PlaceBox = Box & { shape: Shape };
export type Area = Layout["areas"][number];
export type Plan = {
  width: number;
  height: number;
  areas: Area[];
  tables: Map<string, PlaceBox>;
  seats: Map<string, PlaceBox>;
};

// Labels are laid out once, at the size that a place has when zoomed in, so that they are only ever scaled down.
const CLOSE_UP = { table: 120, seat: 56 };

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1];
export const shortSide = ({ width, height }: Box) => Math.min(width, height);

/** A venue's layout, in points at the closest zoom, with its places by label. */
export function planOf(served: VenueMap["layoutJson"]): Plan {
  const layout = { areas: [], tables: [], seats: [], ...served };
  const factor =
    Math.max(
      CLOSE_UP.table / (median(layout.tables.map(shortSide)) || Infinity),
      CLOSE_UP.seat / (median(layout.seats.map(({ size }) => size)) || Infinity),
    ) || 1;
  const scaled = ({ x, y, width, height }: Box) => ({
    x: x * factor,
    y: y * factor,
    width: width * factor,
    height: height * factor,
  });
  const areas = layout.areas.map((area) => ({ ...area, ...scaled(area) }));
  const tables = new Map(layout.tables.map((table) => [table.label, { ...scaled(table), shape: table.shape }]));
  const seats = new Map<string, PlaceBox>(
    layout.seats.map(({ label, x, y, size }) => [
      label,
      { ...scaled({ x, y, width: size, height: size }), shape: "seat" },
    ]),
  );
  // A layout may place things beyond the size that it states.
  const room = scaled({ x: 0, y: 0, width: layout.width, height: layout.height });
  const { width, height } = boundsOf([room, ...areas, ...tables.values(), ...seats.values()]);
  return { width, height, areas, tables, seats };
}

export function boundsOf(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const width = Math.max(x + 1, ...boxes.map((box) => box.x + box.width)) - x;
  const height = Math.max(y + 1, ...boxes.map((box) => box.y + box.height)) - y;
  return { x, y, width, height };
}

const distanceTo = (box: Box, x: number, y: number) =>
  Math.hypot(Math.max(box.x - x, 0, x - box.x - box.width), Math.max(box.y - y, 0, y - box.y - box.height));

/** The place under a finger, or the nearest within its reach. */
export function placeNear<Place extends { box: Box }>(places: Place[], x: number, y: number, reach: number) {
  let nearest: Place | undefined;
  let least = reach;
  for (const place of places) {
    const distance = distanceTo(place.box, x, y);
    if (distance < least) [nearest, least] = [place, distance];
  }
  return nearest;
}
