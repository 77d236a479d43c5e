import { space } from "../../../constants/tokens";
import type { Box } from "./plan";

export type Size = { width: number; height: number };
/** A point of the plan is on screen at its position times `scale`, plus `x` and `y`. */
export type Camera = { x: number; y: number; scale: number };

const CLOSEST = 1;
const MARGIN = space.md;

function scaleToFit({ width, height }: Size, view: Size) {
  "worklet";
  return Math.min((view.width - 2 * MARGIN) / width, (view.height - 2 * MARGIN) / height, CLOSEST);
}

function offsetWithin(offset: number, length: number, viewLength: number) {
  "worklet";
  const spare = viewLength - length;
  return spare >= 2 * MARGIN ? spare / 2 : Math.min(MARGIN, Math.max(spare - MARGIN, offset));
}

/** The plan can't be dragged out of sight. */
export function keptOnPlan({ x, y, scale }: Camera, plan: Size, view: Size): Camera {
  "worklet";
  return {
    x: offsetWithin(x, plan.width * scale, view.width),
    y: offsetWithin(y, plan.height * scale, view.height),
    scale,
  };
}

/** The point of the screen at `x` and `y` stays where it is. */
export function zoomedAt(camera: Camera, by: number, x: number, y: number, plan: Size, view: Size): Camera {
  "worklet";
  const scale = Math.min(CLOSEST, Math.max(scaleToFit(plan, view), camera.scale * by));
  const growth = scale / camera.scale;
  return keptOnPlan({ x: x - (x - camera.x) * growth, y: y - (y - camera.y) * growth, scale }, plan, view);
}

export function framing(part: Box, plan: Size, view: Size): Camera {
  const scale = scaleToFit(part, view);
  const x = view.width / 2 - (part.x + part.width / 2) * scale;
  const y = view.height / 2 - (part.y + part.height / 2) * scale;
  return keptOnPlan({ x, y, scale }, plan, view);
}
