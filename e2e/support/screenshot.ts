import { join } from "node:path";
import type { Page } from "@playwright/test";

type Look = { colorScheme?: "light" | "dark"; width?: number; height?: number };

const SETTLE_MS = 300;

/** Saves NAME.png in the folder that SHOTS names, and does nothing without it. The language is `openApp`'s `locale`. */
export async function screenshot(page: Page, name: string, { colorScheme, ...size }: Look = {}) {
  if (!process.env.SHOTS) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, ...size });
  if (colorScheme) await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
  if (colorScheme) await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(viewport);
}
