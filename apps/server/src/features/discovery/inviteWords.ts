import type { Wording } from "@nightlife/contract";

export const inviteWords = {
  invited: { en: "You're invited", zh: "邀请你参加" },
  seatsLeft: { en: "Seats left: {seats}", zh: "还剩 {seats} 位" },
  full: { en: "Full for now", zh: "暂时满员" },
  started: { en: "Already under way", zh: "已经开始" },
  share: { en: "{amount} share to join", zh: "加入需预付 {amount}" },
  free: { en: "Free to join", zh: "免费加入" },
  openApp: { en: "Open in the app", zh: "在 App 中打开" },
  openWeb: { en: "Continue in the browser", zh: "在浏览器中继续" },
  noInstall: {
    en: "The browser needs no download, only your phone number.",
    zh: "无需下载，用手机号即可在浏览器中加入。",
  },
  unknown: { en: "This invite no longer works", zh: "这个邀请已失效" },
  unknownHint: {
    en: "It may have been reset. Ask your friend for the new link.",
    zh: "链接可能已被重置，请向朋友索取新的链接。",
  },
  over: { en: "This outing is over", zh: "这个局已经结束" },
  overHint: {
    en: "It has ended or was called off, but there are more nights ahead.",
    zh: "它已结束或被取消，不过还有更多的局在等你。",
  },
  browse: { en: "See other outings", zh: "看看其他局" },
} satisfies Record<string, Wording>;
