import { expect, test } from "vitest";
import { findProfanity } from "./profanity";
import { CHINESE, ENGLISH } from "./wordLists";

test.each([
  ["What the FUCK", "fuck"],
  ["ｆｕｃｋ this", "fuck"],
  ["so f u c k it", "fuck"],
  ["what a s h i t night", "shit"],
  ["s.h.i.t night", "shit"],
  ["sh1t", "sh1t"],
  ["sh\u200bit", "shit"],
  ["今晚shit透了", "shit"],
  ["你个傻逼", "傻逼"],
  ["傻　逼", "傻逼"],
  ["傻*Ｂ", "傻b"],
  ["他媽的", "他妈的"],
])("%s is refused for %s", (text, word) => expect(findProfanity(text)).toBe(word));

test("every listed word is found", () => {
  const words = [...ENGLISH.map((pattern) => pattern.replaceAll("|", "")), ...CHINESE];
  expect(words.filter((word) => !findProfanity(`so ${word} then`))).toEqual([]);
});

test.each([
  "Cocktails, Sex on the Beach and a Porn Star Martini",
  "The DJ's hit after hit, bass hit hard, this hits",
  "Class act from Scunthorpe, Fukuoka and Niger. Shiitake bites, flame retardant decor",
  "R & B at table A 1, ¥455 each, 5417 Bund Road",
  "女性免费入场，成人票，奶茶和干杯",
  "周日你妈妈也来吗？那天是他妈的生日",
  "烤鸡巴西风味，做完体操你再来",
  "别犯傻，逼真的灯光秀",
])("%s passes", (text) => expect(findProfanity(text)).toBeUndefined());
