import { useLayoutEffect, useMemo, useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION_MS } from "../../../constants/tokens";
import { framing, keptOnPlan, zoomedAt, type Camera, type Size } from "../services/camera";
import type { Box } from "../services/plan";

/** Panning and zooming change one shared value, so that React renders nothing for them. */
export function useCamera({ width, height }: Size, opening: Box, view: Size) {
  const plan = useMemo(() => ({ width, height }), [width, height]);
  const camera = useSharedValue(framing(opening, plan, view));
  const moved = useSharedValue(false);

  // A bar that appears under the map must not throw away where someone has zoomed to.
  const framed = useRef(opening);
  useLayoutEffect(() => {
    if (framed.current !== opening) moved.set(false);
    framed.current = opening;
    camera.set(moved.get() ? keptOnPlan(camera.get(), plan, view) : framing(opening, plan, view));
  }, [camera, moved, opening, plan, view]);

  const panAndPinch = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => {
            const { x, y, scale } = camera.get();
            moved.set(true);
            camera.set(keptOnPlan({ x: x + changeX, y: y + changeY, scale }, plan, view));
          }),
        Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
          moved.set(true);
          camera.set(zoomedAt(camera.get(), scaleChange, focalX, focalY, plan, view));
        }),
      ),
    [camera, moved, plan, view],
  );

  const controls = useMemo(() => {
    const glideTo = (next: Camera) => camera.set(withTiming(next, { duration: MOTION_MS }));
    const zoomed = (by: number, x: number, y: number) => {
      moved.set(true);
      return zoomedAt(camera.get(), by, x, y, plan, view);
    };
    return {
      zoom: (by: number, x = view.width / 2, y = view.height / 2) => glideTo(zoomed(by, x, y)),
      zoomAtOnce: (by: number, x: number, y: number) => camera.set(zoomed(by, x, y)),
      showAll: () => glideTo(zoomed(0, 0, 0)),
    };
  }, [camera, moved, plan, view]);

  return { camera, panAndPinch, ...controls };
}
