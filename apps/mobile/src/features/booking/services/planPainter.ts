import type { SkPicture } from "@shopify/react-native-skia";
import type { Palette } from "../../../constants/tokens";
import { record } from "./brush";
import { sameBatch, type Mark } from "./marks";
import { paintFloor } from "./paintFloor";
import { paintMarks } from "./paintMarks";
import type { Plan } from "./plan";

/** Makes one picture of the whole plan, painting again only the batches that changed since the last. */
export function planPainter(plan: Plan, colors: Palette) {
  const floor = paintFloor(plan, colors);
  let painted: { marks: Mark[]; picture: SkPicture }[] = [];
  return (batches: Mark[][]) => {
    painted = batches.map((marks, index) => {
      const last = painted[index];
      return last && sameBatch(last, { marks }) ? last : { marks, picture: paintMarks(marks, colors) };
    });
    return record(({ canvas }) => {
      canvas.drawPicture(floor);
      for (const { picture } of painted) canvas.drawPicture(picture);
    });
  };
}
