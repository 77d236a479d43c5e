import { useEffect, useEffectEvent, type RefObject } from "react";

const PIXELS_TO_DOUBLE = { wheel: 300, trackpadPinch: 70 };

export function useWheelZoom(area: RefObject<HTMLElement | null>, zoom: (by: number, x: number, y: number) => void) {
  const onZoom = useEffectEvent(zoom);
  useEffect(() => {
    const element = area.current;
    if (!element) return;
    const listener = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const by = 2 ** (-event.deltaY / PIXELS_TO_DOUBLE[event.ctrlKey ? "trackpadPinch" : "wheel"]);
      onZoom(by, event.clientX - left, event.clientY - top);
    };
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, [area]);
}
