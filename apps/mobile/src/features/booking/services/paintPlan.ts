import {
  ClipOp,
  createPicture,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from "@shopify/react-native-skia";
import { opacity, type Palette } from "../../../constants/tokens";
import { DIMMED_OPACITY, LOOKS, type Mark } from "./marks";
import { shortSide, type Area, type Box, type PlaceBox, type Plan } from "./plan";

const MOST_CHAIRS = 16;
const STRIPES = 6;

type Stroke = { color: string; alpha?: number; width?: number; dashed?: boolean };

/** Draws in one paint, which is freed afterwards: on the web, nothing else would. */
function record(draw: (canvas: SkCanvas, inked: (stroke: Stroke) => SkPaint) => void): SkPicture {
  const paint = Skia.Paint();
  const picture = createPicture((canvas) =>
    draw(canvas, ({ color, alpha = 1, width, dashed }) => {
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(alpha);
      paint.setStyle(width ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(width ?? 0);
      const dashes = dashed && width ? Skia.PathEffect.MakeDash([width * 3, width * 2]) : null;
      paint.setPathEffect(dashes);
      dashes?.dispose();
      return paint;
    }),
  );
  paint.dispose();
  return picture;
}

const rounded = (rect: Box, corner: number) => ({ rect, rx: corner, ry: corner });

function chairsAround({ x, y, width, height, shape }: PlaceBox, count: number, gap: number) {
  return Array.from({ length: count }, (_, index) => {
    if (shape === "round") {
      const angle = (2 * Math.PI * (index + 0.5)) / count;
      return {
        x: x + width / 2 + (width / 2 + gap) * Math.sin(angle),
        y: y + height / 2 - (height / 2 + gap) * Math.cos(angle),
      };
    }
    // A booth seats people along its two longer sides.
    const far = index % 2 === 1;
    const along = (Math.floor(index / 2) + 1) / (Math[far ? "floor" : "ceil"](count / 2) + 1);
    return width >= height
      ? { x: x + width * along, y: far ? y + height + gap : y - gap }
      : { x: far ? x + width + gap : x - gap, y: y + height * along };
  });
}

export function paintMarks(marks: Mark[], colors: Palette): SkPicture {
  return record((canvas, inked) => {
    for (const { box, look, dimmed, capacity } of marks) {
      const { x, y, width, height, shape } = box;
      const side = shortSide(box);
      const alpha = dimmed ? DIMMED_OPACITY : 1;
      const line = { color: colors[LOOKS[look].line], alpha, width: side * (shape === "seat" ? 0.06 : 0.03) };
      const outline = rounded(box, side * (shape === "round" ? 0.5 : 0.2));
      const faint = { ...line, alpha: alpha * opacity.disabled };

      if (shape !== "seat") {
        const paint = inked({ color: line.color, alpha: alpha * opacity.pressed });
        for (const chair of chairsAround(box, Math.min(capacity, MOST_CHAIRS), side * 0.09))
          canvas.drawCircle(chair.x, chair.y, side * 0.05, paint);
      }
      canvas.drawRRect(outline, inked({ color: colors[LOOKS[look].fill], alpha }));
      if (look === "taken" && shape === "seat") {
        canvas.drawLine(x + side * 0.15, y + side * 0.85, x + side * 0.85, y + side * 0.15, inked(line));
      } else if (look === "taken") {
        canvas.save();
        canvas.clipRRect(outline, ClipOp.Intersect, true);
        const paint = inked({ ...line, color: colors.line });
        for (let reach = 0; reach < width + height; reach += side / STRIPES)
          canvas.drawLine(x + reach, y, x + reach - height, y + height, paint);
        canvas.restore();
      }
      canvas.drawRRect(outline, inked(look === "taken" ? faint : { ...line, dashed: look === "held" }));
    }
  });
}

const AREA_FILLS = { stage: "ink", bar: "line", danceFloor: "accentTint", entrance: "fill", zone: "fill" } as const;
const DANCE_TILES = 5;

export function paintFloor(plan: Plan, colors: Palette): SkPicture {
  const hairline = Math.max(plan.width, plan.height) / 400;
  const corner = hairline * 8;
  return record((canvas, inked) => {
    const room = rounded({ x: 0, y: 0, width: plan.width, height: plan.height }, corner * 1.5);
    canvas.drawRRect(room, inked({ color: colors.surface }));
    canvas.drawRRect(room, inked({ color: colors.line, width: hairline }));

    const tile = ({ x, y, width, height }: Area) => {
      const paint = inked({ color: colors.surface, alpha: opacity.disabled, width: hairline });
      const rows = width >= height ? DANCE_TILES : Math.round((DANCE_TILES * height) / width);
      const columns = Math.round((rows * width) / height);
      for (let row = 1; row < rows; row++)
        canvas.drawLine(x, y + (height * row) / rows, x + width, y + (height * row) / rows, paint);
      for (let column = 1; column < columns; column++)
        canvas.drawLine(x + (width * column) / columns, y, x + (width * column) / columns, y + height, paint);
    };
    for (const area of plan.areas) {
      const outline = rounded(area, Math.min(corner, shortSide(area) / 2));
      const alpha = area.kind === "zone" ? opacity.pressed : 1;
      canvas.drawRRect(outline, inked({ color: colors[AREA_FILLS[area.kind]], alpha }));
      if (area.kind === "danceFloor" && shortSide(area) > corner) tile(area);
    }
  });
}
