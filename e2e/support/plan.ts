import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

/** Where a table or a seat is on screen, found by the label that floats over it. */
export async function boxOfPlace(page: Page, label: string) {
  const place = page.getByTestId(`place ${label}`).filter({ visible: true });
  await expect(page.locator("canvas")).toBeVisible({ timeout: 30_000 });
  await expect(place).toBeVisible();
  return place.boundingBox();
}

/** Taps the canvas, as a finger would. */
export async function tapPlace(page: Page, label: string) {
  const { x, y, width, height } = await boxOfPlace(page, label);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

const FILLS = { free: [220, 252, 231], held: [254, 243, 199], taken: [243, 244, 246], mine: [37, 99, 235] };
const TOLERANCE = 12;

/** The state whose light-scheme fill covers most of a place's pixels. */
async function drawnLook(page: Page, label: string) {
  const shot = await page.screenshot({ clip: await boxOfPlace(page, label) });
  const pixels = await sharp(shot).removeAlpha().raw().toBuffer();
  const shareOf = (fill) => {
    let matching = 0;
    for (let at = 0; at < pixels.length; at += 3)
      if (fill.every((channel, index) => Math.abs(pixels[at + index] - channel) < TOLERANCE)) matching++;
    return matching / (pixels.length / 3);
  };
  return Object.keys(FILLS).find((look) => shareOf(FILLS[look]) > 0.25);
}

export const expectDrawn = (page: Page, label: string, look: keyof typeof FILLS) =>
  expect.poll(() => drawnLook(page, label), { message: `${label} is drawn ${look}`, timeout: 15_000 }).toBe(look);
