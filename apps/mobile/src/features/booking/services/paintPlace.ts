import { Skia, TileMode } from "@shopify/react-native-skia";
import { opacity, type Palette } from "../../../constants/tokens";
import { rounded, type Brush } from "./brush";
import { LOOKS, type Look } from "./marks";
import { shortSide, type PlaceBox } from "./plan";

const STRIPES = 6;

/** Diagonal stripes as a fill, which costs a fraction of clipped lines. */
function stripes(period: number, ground: string, stripe: string) {
  const colors = [stripe, stripe, ground, ground, stripe].map((color) => Skia.Color(color));
  const end = { x: period / 2, y: period / 2 };
  return Skia.Shader.MakeLinearGradient({ x: 0, y: 0 }, end, colors, [0, 0.18, 0.26, 0.92, 1], TileMode.Repeat);
}

/** A seat, or a table without its chairs. */
export function paintPlace({ canvas, inked }: Brush, box: PlaceBox, look: Look, colors: Palette, alpha = 1) {
  const { x, y, shape } = box;
  const side = shortSide(box);
  const line = { color: colors[LOOKS[look].line], alpha, width: side * (shape === "seat" ? 0.06 : 0.03) };
  const outline = rounded(box, side * (shape === "round" ? 0.5 : 0.2));
  const faint = { ...line, alpha: alpha * opacity.disabled };

  const fill = colors[LOOKS[look].fill];
  const shader = look === "taken" && shape !== "seat" ? stripes(side / STRIPES, fill, colors.line) : undefined;
  canvas.drawRRect(outline, inked({ color: fill, alpha, shader }));
  shader?.dispose();
  if (look === "taken" && shape === "seat")
    canvas.drawLine(x + side * 0.15, y + side * 0.85, x + side * 0.85, y + side * 0.15, inked(faint));
  canvas.drawRRect(outline, inked(look === "taken" ? faint : { ...line, dashed: look === "held" }));
}
