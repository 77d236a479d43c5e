import { LINK_BASE } from "../../../constants/environment";

let loading: Promise<void> | undefined;

async function load() {
  // Skia's own loader remembers a failure for good, and on bad signal the download must be tried again.
  const { default: startCanvasKit } = await import("canvaskit-wasm/bin/full/canvaskit");
  const kit = await startCanvasKit({ locateFile: (file) => `${LINK_BASE}/${file}` });
  // Skia asks only for WebGL, and without it would leave the canvas blank.
  if (!document.createElement("canvas").getContext("webgl2"))
    kit.MakeWebGLCanvasSurface = (canvas) => kit.MakeSWCanvasSurface(canvas);
  Object.assign(globalThis, { CanvasKit: kit });
}

/** Nothing that imports Skia may run in a browser before this has resolved. */
export function loadSkia(): Promise<void> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}
