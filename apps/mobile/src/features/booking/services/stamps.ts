import { FilterMode, MipmapMode, Skia, type SkImage } from "@shopify/react-native-skia";
import { opacity, type Palette } from "../../../constants/tokens";
import { drawOn, type Brush } from "./brush";
import { LOOKS, type Look } from "./marks";
import { paintPlace } from "./paintPlace";

// Seats and chairs come in thousands, so each look is drawn once on a sheet, and copied from there in bulk.
export type Stamp = { of: "seat" | "chair"; look: Look; x: number; y: number; side: number };

const COLUMNS = Object.keys(LOOKS) as Look[];
const ROWS = { seat: 0, chair: 1 };
// In pixels: sharp at the closest zoom on a 3× screen, with a margin that keeps neighbours apart when scaled down.
const [CELL, SIDE] = [256, 192];
const MARGIN = (CELL - SIDE) / 2;
const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

const cellOf = (of: Stamp["of"], look: Look) => ({
  x: COLUMNS.indexOf(look) * CELL,
  y: ROWS[of] * CELL,
  width: CELL,
  height: CELL,
});

function paintSheet(colors: Palette): SkImage {
  // Unlike one on the graphics chip, this surface's image may be drawn from any thread.
  const surface = Skia.Surface.Make(COLUMNS.length * CELL, 2 * CELL);
  if (!surface) throw new Error("No memory is left for the plan's seats.");
  drawOn(surface.getCanvas(), (brush) => {
    for (const look of COLUMNS) {
      const [seat, chair] = [cellOf("seat", look), cellOf("chair", look)];
      const box = { x: seat.x + MARGIN, y: seat.y + MARGIN, width: SIDE, height: SIDE, shape: "seat" } as const;
      paintPlace(brush, box, look, colors);
      const paint = brush.inked({ color: colors[LOOKS[look].line], alpha: opacity.pressed });
      brush.canvas.drawCircle(chair.x + CELL / 2, chair.y + CELL / 2, SIDE / 2, paint);
    }
  });
  const sheet = surface.makeImageSnapshot();
  surface.dispose();
  return sheet;
}

const sheets = new Map<Palette, SkImage>();

export function paintStamps({ canvas, inked }: Brush, stamps: Stamp[], colors: Palette, alpha: number) {
  if (stamps.length === 0) return;
  const sheet = sheets.get(colors) ?? paintSheet(colors);
  sheets.set(colors, sheet);
  const cells = stamps.map(({ of, look }) => cellOf(of, look));
  const places = stamps.map(({ x, y, side }) => {
    const scale = side / SIDE;
    return Skia.RSXform(scale, 0, x - MARGIN * scale, y - MARGIN * scale);
  });
  canvas.drawAtlas(sheet, cells, places, inked({ color: colors.white, alpha }), undefined, undefined, SMOOTH);
}
