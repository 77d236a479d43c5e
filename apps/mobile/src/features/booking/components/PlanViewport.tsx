import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { sizes, space } from "../../../constants/tokens";
import { useCamera } from "../hooks/useCamera";
import { useBrowserInput } from "../hooks/useBrowserInput";
import type { Size } from "../services/camera";
import { batchesOf, type Mark, type PlaceKind } from "../services/marks";
import { boundsOf, placeNear, type Plan } from "../services/plan";
import { AreaLabels } from "./AreaLabels";
import { MapLegend } from "./MapLegend";
import { MarkLabels } from "./MarkLabels";
import { PlanDrawing } from "./PlanDrawing";

/** Above this, only my own seats are named: a view for each would make panning stutter. */
const MOST_NAMED_SEATS = 400;

export type PlanProps = { plan: Plan; marks: Mark[]; kind: PlaceKind; onPick: (mark: Mark) => void };

export function PlanViewport({ plan, marks, kind, onPick, view }: PlanProps & { view: Size }) {
  const { t } = useTranslation("booking");
  const opening = useMemo(
    () => (kind === "seats" ? boundsOf([...plan.seats.values()]) : { ...plan, x: 0, y: 0 }),
    [plan, kind],
  );
  const { camera, panAndPinch, zoom, zoomAtOnce, showAll } = useCamera(plan, opening, view);
  const area = useRef<View>(null);
  useBrowserInput(area, zoomAtOnce);

  const tap = Gesture.Tap()
    .maxDistance(space.md)
    .runOnJS(true)
    .onEnd((touch, landed) => {
      const { x, y, scale } = camera.get();
      const mark = landed && placeNear(marks, (touch.x - x) / scale, (touch.y - y) / scale, space.lg / scale);
      if (!mark) return;
      // A tap holds a seat at once, so one too small to hit surely is brought closer instead.
      const size = mark.box.width * scale;
      if (mark.box.shape === "seat" && size < sizes.icon && scale < 1) zoom(sizes.touch / size, touch.x, touch.y);
      else onPick(mark);
    });
  const following = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const batches = batchesOf(marks);

  return (
    <>
      <GestureDetector gesture={Gesture.Race(panAndPinch, tap)}>
        <View ref={area} collapsable={false} role="img" aria-label={t("map.label")} style={[styles.area, view]}>
          <PlanDrawing plan={plan} batches={batches} camera={camera} />
          <Animated.View aria-hidden style={[styles.labels, { height: plan.height, width: plan.width }, following]}>
            <AreaLabels plan={plan} />
            {batches.map((batch, index) => (
              <MarkLabels key={index} marks={batch} nameSeats={plan.seats.size <= MOST_NAMED_SEATS} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <MapLegend kind={kind} zoom={zoom} showAll={showAll} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { overflow: "hidden", position: "absolute" },
  labels: { pointerEvents: "none", position: "absolute", transformOrigin: "top left" },
});
