import { defineWords } from "../../services/i18n/defineWords";

export const moderationWords = defineWords({
  en: {
    more: "Report or block",
    report: {
      post: "Report this post",
      outing: "Report this outing",
      message: "Report this message",
      person: "Report this person",
    },
    why: "What is wrong? They won't be told who reported it.",
    reasons: {
      spam: "Spam or a scam",
      harassment: "Harassment or hate",
      sexual: "Sexual content",
      danger: "Violence, drugs or a minor at risk",
      other: "Something else",
    },
    note: "Details (optional)",
    send: "Send report",
    sent: "Thanks. We'll look into it.",
    block: "Block this person",
    blockTitle: "Block this person?",
    blockEffect:
      "You won't see their posts, outings or messages, and they can't join your outings. You can undo this in Settings.",
    blockConfirm: "Block",
    blocked: "Blocked",
  },
  zh: {
    more: "举报或拉黑",
    report: { post: "举报这条动态", outing: "举报这个局", message: "举报这条消息", person: "举报此人" },
    why: "有什么问题？对方不会知道是谁举报的。",
    reasons: {
      spam: "垃圾广告或诈骗",
      harassment: "骚扰或仇恨言论",
      sexual: "色情内容",
      danger: "暴力、毒品或危害未成年人",
      other: "其他",
    },
    note: "补充说明（选填）",
    send: "提交举报",
    sent: "感谢反馈，我们会尽快处理。",
    block: "拉黑此人",
    blockTitle: "拉黑此人？",
    blockEffect: "你将看不到对方的动态、组局和消息，对方也无法加入你的局。可在设置中取消拉黑。",
    blockConfirm: "拉黑",
    blocked: "已拉黑",
  },
});
