import type { SkPicture } from "@shopify/react-native-skia";
import type { Palette } from "../../../constants/tokens";
import { record } from "./brush";
import { DIMMED_OPACITY, type Mark } from "./marks";
import { paintPlace } from "./paintPlace";
import { shortSide, type PlaceBox } from "./plan";
import { paintStamps, type Stamp } from "./stamps";

const MOST_CHAIRS = 16;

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

function stampsOf({ box, look, capacity }: Mark): Stamp[] {
  if (box.shape === "seat") return [{ of: "seat", look, x: box.x, y: box.y, side: box.width }];
  const side = shortSide(box) / 10;
  const chairs = chairsAround(box, Math.min(capacity, MOST_CHAIRS), side * 0.9);
  return chairs.map(({ x, y }) => ({ of: "chair", look, x: x - side / 2, y: y - side / 2, side }));
}

export function paintMarks(marks: Mark[], colors: Palette): SkPicture {
  return record((brush) => {
    for (const dimmed of [true, false]) {
      const alpha = dimmed ? DIMMED_OPACITY : 1;
      const layer = marks.filter((mark) => mark.dimmed === dimmed);
      paintStamps(brush, layer.flatMap(stampsOf), colors, alpha);
      for (const { box, look } of layer) if (box.shape !== "seat") paintPlace(brush, box, look, colors, alpha);
    }
  });
}
