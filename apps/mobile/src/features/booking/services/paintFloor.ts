import type { SkPicture } from "@shopify/react-native-skia";
import { opacity, type Palette } from "../../../constants/tokens";
import { record, rounded } from "./brush";
import { shortSide, type Area, type Plan } from "./plan";

const AREA_FILLS = { stage: "inkSoft", bar: "line", danceFloor: "accentTint", entrance: "fill", zone: "fill" } as const;
const DANCE_TILES = 5;

export function paintFloor(plan: Plan, colors: Palette): SkPicture {
  const hairline = Math.max(plan.width, plan.height) / 400;
  const corner = hairline * 8;
  return record(({ canvas, inked }) => {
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
