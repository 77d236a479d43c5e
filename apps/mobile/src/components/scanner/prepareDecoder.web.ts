import { LINK_BASE } from "../../constants/environment";

/** The decoder that expo-camera uses in a browser would otherwise fetch its wasm from a CDN. */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: (file: string) => `${LINK_BASE}/${file}` } });
}
