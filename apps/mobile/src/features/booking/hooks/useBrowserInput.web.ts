import { useEffect, useEffectEvent, type RefObject } from "react";

const PIXELS_TO_DOUBLE = { wheel: 300, trackpadPinch: 70 };

export function useBrowserInput(area: RefObject<HTMLElement | null>, zoom: (by: number, x: number, y: number) => void) {
  const onZoom = useEffectEvent(zoom);
  useEffect(() => {
    const element = area.current;
    if (!element) return;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const by = 2 ** (-event.deltaY / PIXELS_TO_DOUBLE[event.ctrlKey ? "trackpadPinch" : "wheel"]);
      onZoom(by, event.clientX - left, event.clientY - top);
    };
    // The click that follows a touch would land on the sheet that the touch opened, and close it or hold the table.
    const skipClick = (event: TouchEvent) => event.cancelable && event.preventDefault();

    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    element.addEventListener("wheel", onWheel, options);
    element.addEventListener("touchend", skipClick, options);
    return () => listening.abort();
  }, [area]);
}
