import type { Page } from "@playwright/test";
import axe from "axe-core";

/** What a translation that is missing leaves on the screen: its key, or a gap that was not filled. */
const UNTRANSLATED =
  /^(\w+:)?[a-z]+([A-Z][a-z]+)+$|^(\w+:)?[a-z]\w+(\.[a-z]\w*)+$|^[a-z]+:[a-z]\w+$|\{\{|\bundefined\b|\bNaN\b/;

/** Lists what is wrong on the screen: serious faults of access, untranslated keys and sideways overflow. */
export async function audit(page: Page): Promise<string[]> {
  // The page's policy forbids a script tag.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);

  return page.evaluate(async (untranslated) => {
    const { violations } = await window.axe.run({ resultTypes: ["violations"] });
    const faults = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, "").slice(0, 200)}`);

    const scrollsSideways = (element) =>
      !!element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

    for (const element of document.querySelectorAll("#root *")) {
      if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) continue;
      const text = element.childElementCount === 0 ? element.textContent : "";
      for (const words of [text, element.ariaLabel ?? ""])
        if (untranslated.test(words)) faults.push(`untranslated: ${words}`);
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > innerWidth + 1;
      if (text && isOutside && element.matches("[dir]") && !scrollsSideways(element)) faults.push(`overflow: ${text}`);
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.push("overflow: the page scrolls sideways");
    return faults;
  }, UNTRANSLATED);
}
