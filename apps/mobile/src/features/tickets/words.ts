import { defineWords } from "../../services/i18n/defineWords";

export const ticketsWords = defineWords({
  en: {
    buy: {
      tier: "Ticket type",
      quantity: "Quantity",
      range: "Choose from 1 to {{max}}.",
      checkout: "Check out · {{amount}}",
      pickSeats: "Choose seats",
      terms: "Tickets can't be transferred. They are refunded if the event is cancelled.",
      none: "This event sells no tickets.",
    },
    mine: {
      title: "My tickets",
      emptyTitle: "No tickets yet",
      emptyMessage: "Tickets that you buy are kept here, and work without signal.",
      qr: "QR code for {{title}}",
      usedAt: "Admitted {{time}}",
    },
    seat: "{{tier}} · Seat {{seat}}",
    state: { valid: "Valid", refunded: "Refunded", ended: "Not used" },
    door: {
      title: "Door",
      code: "Ticket code",
      check: "Check ticket",
      ready: "Point the camera at a ticket, or type the code under its QR.",
      notChecked: "Not checked",
      outcome: {
        admitted: "Admitted",
        alreadyUsed: "Already used",
        refunded: "Refunded",
        otherNight: "Not for tonight",
        unknown: "Unknown ticket",
      },
      why: {
        alreadyUsed: "It was admitted {{time}}.",
        refunded: "This ticket no longer lets anyone in.",
        otherNight: "It is for {{time}}.",
        unknown: "No ticket of your venue has this code.",
      },
    },
  },
  zh: {
    buy: {
      tier: "票种",
      quantity: "数量",
      range: "请选择 1 到 {{max}} 张。",
      checkout: "去结算 · {{amount}}",
      pickSeats: "去选座",
      terms: "门票不可转让；活动取消时将自动退款。",
      none: "该活动不售门票。",
    },
    mine: {
      title: "我的门票",
      emptyTitle: "还没有门票",
      emptyMessage: "购买的门票会保存在这里，没有信号也能出示。",
      qr: "“{{title}}”的二维码",
      usedAt: "已于 {{time}} 入场",
    },
    seat: "{{tier}} · {{seat}} 座",
    state: { valid: "可使用", refunded: "已退票", ended: "未使用" },
    door: {
      title: "检票",
      code: "票码",
      check: "验票",
      ready: "将摄像头对准门票，或输入二维码下方的票码。",
      notChecked: "未能验票",
      outcome: {
        admitted: "已放行",
        alreadyUsed: "已使用过",
        refunded: "已退票",
        otherNight: "不是今晚的票",
        unknown: "无效票码",
      },
      why: {
        alreadyUsed: "该票已于 {{time}} 入场。",
        refunded: "该票已不能入场。",
        otherNight: "该票的活动时间是 {{time}}。",
        unknown: "本场地没有这个票码的门票。",
      },
    },
  },
});
