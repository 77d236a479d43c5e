import type { Language } from "@nightlife/contract";

type LegalText = { title: string; sections: [heading: string, body: string][] };

export const legalTexts: Record<"terms" | "privacy", Record<Language, LegalText>> = {
  terms: {
    en: {
      title: "Terms",
      sections: [
        [
          "Who can use Nightlife",
          "You must be 18 or over and use your own phone number. A venue's door rules still apply.",
        ],
        [
          "Tables",
          "A deposit locks a table and counts toward its bill, which is never less than the table's minimum spend. If you cancel before the venue's cut-off, shown before you pay, the deposit is refunded. After that, or if nobody comes, the venue keeps it.",
        ],
        [
          "Outings and bills",
          "A share is paid in advance toward the bill. You see how the bill will be split before you join, and you owe your part once payment is requested. If an outing is cancelled, shares are refunded.",
        ],
        [
          "Tickets",
          "Tickets cannot be transferred. If an event is cancelled, every ticket, deposit and share for it is refunded.",
        ],
        [
          "Membership",
          "Membership is sold by the App Store or Google Play and renews until you cancel it there. The store handles its refunds. Deleting your account does not cancel it.",
        ],
        [
          "What you post",
          "Abusive, hateful, sexual or unlawful content is not tolerated. You can report content and block people. We may remove content and suspend accounts.",
        ],
        ["Questions", "Write to us in the app: Messages, then Contact support."],
      ],
    },
    zh: {
      title: "用户协议",
      sections: [
        ["使用资格", "你须年满 18 周岁，并使用本人的手机号。场地的入场规定仍然适用。"],
        [
          "桌台",
          "支付订金即锁定桌台，订金计入账单，账单不低于桌台的最低消费。在场地规定的截止时间（付款前会显示）之前取消，订金退还；逾期取消或无人到场，订金归场地所有。",
        ],
        [
          "组局与账单",
          "份额是账单的预付款。加入前你可以看到分账方式；发起收款后，你需支付自己的部分。组局取消时，份额退还。",
        ],
        ["门票", "门票不可转让。活动取消时，所有门票、订金和份额均会退还。"],
        [
          "会员",
          "会员通过 App Store 或 Google Play 购买，并自动续订，直至你在商店中取消。退款由商店处理。注销账号不会取消订阅。",
        ],
        ["你发布的内容", "禁止发布辱骂、仇恨、色情或违法内容。你可以举报内容、拉黑他人。我们可能删除内容并停用账号。"],
        ["联系我们", "请在应用的“消息”中联系客服。"],
      ],
    },
  },
  privacy: {
    en: {
      title: "Privacy policy",
      sections: [
        [
          "What we store",
          "Your phone number and profile; your outings, bookings, tickets, bills, orders, coupons and saved events; your messages, posts, photos, likes, reports and blocks; your store subscription's reference; and your phone's notification token, if you allow notifications. Your network address is kept briefly to limit sign-in codes. We never receive your card details, location or contacts.",
        ],
        [
          "Who sees it",
          "Other people see your public profile, posts and public outings. An outing's members and its venue manager see its bill and what you write to them. Other guests never see your phone number. Our operations staff see accounts, orders, reports and support chats.",
        ],
        [
          "Who else receives it",
          "Our providers receive what they need to send your sign-in code and notifications and to take your payments. Apple or Google receives your account's id with a membership purchase. If crash reports are on, Sentry receives the fault, the app's version and the phone's model, without phone numbers, tokens or messages.",
        ],
        [
          "Deleting your account",
          "You can delete it in Settings once your outings are settled. That removes your number, profile, posts and photos. Orders, payments and bills stay in the books without your name or number.",
        ],
        ["Questions", "Write to us in the app: Messages, then Contact support."],
      ],
    },
    zh: {
      title: "隐私政策",
      sections: [
        [
          "我们保存的信息",
          "你的手机号和个人资料；组局、订座、门票、账单、订单、优惠券和想去的活动；消息、动态、照片、点赞、举报和拉黑记录；应用商店的订阅编号；以及你允许通知后的设备通知令牌。你的网络地址会短暂保存，用于限制验证码的发送。我们不会获取你的银行卡信息、位置或通讯录。",
        ],
        [
          "谁能看到",
          "其他用户可以看到你的公开资料、动态和公开组局。组局成员和场地经理可以看到账单以及你发给他们的消息。其他客人不会看到你的手机号。运营人员可以查看账号、订单、举报和客服对话。",
        ],
        [
          "第三方",
          "我们的服务商会收到发送验证码、通知和处理付款所需的信息。购买会员时，Apple 或 Google 会收到你的账号编号。如启用崩溃报告，Sentry 会收到故障信息、应用版本和手机型号，不含手机号、令牌或消息内容。",
        ],
        [
          "注销账号",
          "组局全部结清后，你可以在“设置”中注销账号。你的手机号、资料、动态和照片将被删除；订单、付款和账单会在去除昵称和手机号后留存。",
        ],
        ["联系我们", "请在应用的“消息”中联系客服。"],
      ],
    },
  },
};
