import { defineWords } from "../../services/i18n/defineWords";

export const discoveryWords = defineWords({
  en: {
    title: "Outings",
    section: "Public outings",
    noneForEvent: "Nobody has opened their table yet. Start an outing and be the first.",
    noneForPerson: "No public outings right now.",
    more: "Show more",
    search: "Search outings or hosts",
    filters: { date: "Night", minSeats: "Seats", maxShareFen: "Cost" },

    atLeast: "{{seats}} or more seats",
    upTo: "Up to {{amount}}",
    free: "Free to join",
    empty: "No outings yet — start one",
    emptyHint: "Tables that people open to everyone appear here.",
    noMatch: "No outings match",
    noMatchHint: "Try another night or fewer filters, or start your own.",
    clear: "Clear filters",
  },
  zh: {
    title: "找局",
    section: "公开的局",
    noneForEvent: "还没有人公开拼桌，来发起第一个局吧。",
    noneForPerson: "暂时没有公开的局。",
    more: "查看更多",
    search: "搜索组局、发起人或场地",
    filters: { date: "日期", minSeats: "空位", maxShareFen: "份额" },

    atLeast: "至少 {{seats}} 个空位",
    upTo: "不超过 {{amount}}",
    free: "免费加入",
    empty: "还没有组局，来发起一个吧",
    emptyHint: "大家公开的拼桌会显示在这里。",
    noMatch: "没有符合条件的局",
    noMatchHint: "换个日期、减少筛选条件，或者自己发起一个。",
    clear: "清除筛选",
  },
});
