// Renders the icons from mark.svg: `node apps/mobile/assets/render.mjs`.
import { Buffer } from "node:buffer";
import { join } from "node:path";
import sharp from "sharp";

const ACCENT = "#2563EB";
const ICONS = [
  { name: "icon", size: 1024, scale: 0.9, ground: ACCENT, corner: 0 },
  { name: "adaptive-icon", size: 1024, scale: 0.7, ground: "none", corner: 0 },
  { name: "notification-icon", size: 96, scale: 1, ground: "none", corner: 0 },
  { name: "splash", size: 448, scale: 0.9, ground: ACCENT, corner: 100 },
  { name: "favicon", size: 64, scale: 1, ground: ACCENT, corner: 14 },
];

for (const { name, size, scale, ground, corner } of ICONS) {
  const mark = await sharp(join(import.meta.dirname, "mark.svg"))
    .resize(Math.round(size * scale))
    .toBuffer();
  const tile = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${corner}" fill="${ground}"/></svg>`;
  await sharp(Buffer.from(tile))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(join(import.meta.dirname, `${name}.png`));
}
