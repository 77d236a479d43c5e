import {
  createPicture,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkShader,
} from "@shopify/react-native-skia";
import type { Box } from "./plan";

type Ink = {
  color: string;
  alpha?: number;
  /** With none, a shape is filled. */ width?: number;
  dashed?: boolean;
  shader?: SkShader;
};
export type Brush = { canvas: SkCanvas; inked: (ink: Ink) => SkPaint };

/** Draws in one paint, which is freed afterwards: on the web, nothing else would. */
export function drawOn(canvas: SkCanvas, draw: (brush: Brush) => void) {
  const paint = Skia.Paint();
  const inked = ({ color, alpha = 1, width, dashed, shader }: Ink) => {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(alpha);
    paint.setStyle(width ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(width ?? 0);
    paint.setShader(shader ?? null);
    const dashes = dashed && width ? Skia.PathEffect.MakeDash([width * 3, width * 2]) : null;
    paint.setPathEffect(dashes);
    dashes?.dispose();
    return paint;
  };
  draw({ canvas, inked });
  paint.dispose();
}

export const record = (draw: (brush: Brush) => void) => createPicture((canvas) => drawOn(canvas, draw));

export const rounded = (rect: Box, corner: number) => ({ rect, rx: corner, ry: corner });
