import { defineWords } from "../../services/i18n/defineWords";

export const pushWords = defineWords({
  en: {
    channel: "Messages and bookings",
    sendTest: "Send a test notification",
    test: "This is a test. Tap it to open your orders.",
  },
  zh: { channel: "消息与预订", sendTest: "发送测试通知", test: "这是一条测试通知，点按可查看你的订单。" },
});
