import fc from "fast-check";
import { expect, test } from "vitest";
import { wholeNumber } from "../core/fields";
import { limits } from "../core/limits";
import { formatYuan, parseYuan, plainYuan } from "./money";
import { nightOf } from "./night";

test.each([
  ["19.99", 1999],
  ["¥1,280", 128_000],
  ["３００．５０", 30_050],
  ["15,38", 1538],
  ["￥ 1，280.5", 128_050],
  ["1.280,50", 128_050],
  ["1 280 元", 128_000],
  ["19。9", 1990],
  [".5", 50],
])("%s is %i fen", (typed, fen) => expect(parseYuan(typed)).toEqual({ fen }));

test.each([
  ["1.234", "tooManyDecimals"],
  ["0,123", "tooManyDecimals"],
  ["-5", "notAnAmount"],
  ["1e3", "notAnAmount"],
  ["1,28,0", "notAnAmount"],
  ["¥", "notAnAmount"],
  ["10000000.01", "tooLarge"],
])("%s is refused as %s", (typed, problem) => expect(parseYuan(typed)).toEqual({ problem }));

test("an amount reads back as it was shown", () => {
  const property = fc.property(fc.nat(limits.amountFen), (fen) => {
    expect([parseYuan(formatYuan(fen)), parseYuan(plainYuan(fen))]).toEqual([{ fen }, { fen }]);
  });
  fc.assert(property, { seed: 3 });
});

test("a number field takes full-width digits", () => {
  expect([" １２ ", 12, "1.5", "31"].map((typed) => wholeNumber(2, 30).safeParse(typed).data)).toEqual([
    12,
    12,
    undefined,
    undefined,
  ]);
});

test("a night runs until 06:00 at the venue", () => {
  const moments = ["2027-01-10T00:30+08:00", "2027-01-10T05:59+08:00", "2027-01-10T06:00+08:00"];
  expect(moments.map((moment) => nightOf(new Date(moment), "Asia/Shanghai"))).toEqual([
    "2027-01-09",
    "2027-01-09",
    "2027-01-10",
  ]);
  expect(nightOf(new Date("2027-03-14T06:30-04:00"), "America/New_York")).toBe("2027-03-14");
});
