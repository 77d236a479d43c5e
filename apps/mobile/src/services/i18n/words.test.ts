import { i18n } from "..";
import "../../testing";
import { dateFormats } from "./dateFormats";

test("a start after midnight reads as the night before, with its true date and time", () => {
  expect(dateFormats("en").start("2027-01-09T16:30:00Z", "Asia/Shanghai")).toBe("Sat night · Sun 10 Jan, 00:30");
  expect(dateFormats("zh").start("2027-01-09T16:30:00Z", "Asia/Shanghai")).toBe("周六深夜 · 1月10日 周日 00:30");
  expect(dateFormats("en").span("2027-01-09T14:00:00Z", "2027-01-09T20:00:00Z", "Asia/Shanghai")).toBe(
    "Sat 9 Jan, 22:00 – 04:00",
  );
});

test("plurals work without Intl.PluralRules, as on Hermes", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    i18n.services.pluralResolver.clearCache();
    i18n.addResources("en", "plurals", { seats_one: "{{count}} seat", seats_other: "{{count}} seats" });
    i18n.addResources("zh", "plurals", { seats_one: "{{count}} 个座位", seats_other: "{{count}} 个座位" });
    const said = ["en", "zh"].flatMap((lng) => [1, 2].map((count) => i18n.t("plurals:seats", { lng, count })));
    expect(said).toEqual(["1 seat", "2 seats", "1 个座位", "2 个座位"]);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
