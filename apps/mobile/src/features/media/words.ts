import { defineWords } from "../../services/i18n/defineWords";

export const mediaWords = defineWords({
  en: {
    title: "Photos",
    photoOf: "Photo {{number}} of {{total}}",
    previous: "Previous photo",
    next: "Next photo",
    tooMany: "Only the first {{total}} fitted.",
    unreadable: "That file can't be read as a photo. Pick another.",
    denied: {
      title: "Allow access to your photos",
      message: "Nightlife sees only the photos that you pick. Turn on photo access in Settings, then try again.",
      openSettings: "Open Settings",
    },
  },
  zh: {
    title: "照片",
    photoOf: "第 {{number}} 张，共 {{total}} 张",
    previous: "上一张",
    next: "下一张",
    tooMany: "只添加了前 {{total}} 张。",
    unreadable: "无法读取该照片，请换一张。",
    denied: {
      title: "请允许访问照片",
      message: "Nightlife 只会使用你选中的照片。请在设置中开启照片权限后重试。",
      openSettings: "前往设置",
    },
  },
});
