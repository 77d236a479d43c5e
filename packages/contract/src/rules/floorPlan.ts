import type { Layout } from "../features/venues";

const MARGIN = 40;
const TABLE = { size: 80, pitch: 120 };
const SEAT = { size: 28, pitch: 36 };
const MIN_WIDTH = 560;

function gridOf(labels: string[], pitch: number, width: number, top: number) {
  const columns = Math.max(1, Math.floor((width - 2 * MARGIN) / pitch));
  const left = (width - Math.min(columns, labels.length) * pitch) / 2;
  const cells = labels.map((label, index) => ({
    label,
    x: left + (index % columns) * pitch,
    y: top + Math.floor(index / columns) * pitch,
  }));
  return { cells, bottom: top + Math.ceil(labels.length / columns) * pitch };
}

/** The plan of exactly these tables and seats. Those that the venue's layout doesn't place go in a grid below it. */
export function floorPlanFor(layout: Layout | null, tableLabels: string[], seatLabels: string[]): Layout {
  const keep = <Place extends { label: string }>(places: Place[] = [], labels: string[]) => {
    const byLabel = new Map(places.map((place) => [place.label, place]));
    return {
      placed: labels.flatMap((label) => byLabel.get(label) ?? []),
      missing: labels.filter((label) => !byLabel.has(label)),
    };
  };
  const tables = keep(layout?.tables, tableLabels);
  const seats = keep(layout?.seats, seatLabels);

  const gridArea = tables.missing.length * TABLE.pitch ** 2 + seats.missing.length * SEAT.pitch ** 2;
  const width = Math.max(layout?.width ?? MIN_WIDTH, Math.ceil(Math.sqrt(gridArea * 0.8)));
  const tableGrid = gridOf(tables.missing, TABLE.pitch, width, layout?.height ?? MARGIN);
  const seatGrid = gridOf(seats.missing, SEAT.pitch, width, tableGrid.bottom);
  const inset = (TABLE.pitch - TABLE.size) / 2;

  return {
    width,
    height: seatGrid.bottom + (gridArea > 0 ? MARGIN : 0),
    areas: layout?.areas ?? [],
    tables: [
      ...tables.placed,
      ...tableGrid.cells.map(({ label, x, y }) => ({
        label,
        shape: "booth" as const,
        x: x + inset,
        y: y + inset,
        width: TABLE.size,
        height: TABLE.size,
      })),
    ],
    seats: [...seats.placed, ...seatGrid.cells.map(({ label, x, y }) => ({ label, x, y, size: SEAT.size }))],
  };
}
