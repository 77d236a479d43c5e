import { defineWords } from "../../services/i18n/defineWords";

export const profileWords = defineWords({
  en: {
    links: {
      EditProfile: "Edit profile",
      Floor: "Floor",
      Door: "Door",
      MyOutings: "My outings",
      MyBookings: "My bookings",
      MyRequests: "Requests to pay",
      MyTickets: "My tickets",
      Coupons: "Coupons",
      Orders: "Orders",
      WantToGo: "Want to go",
      Recommended: "Recommended",
      Membership: "Membership",
      Settings: "Settings",
    },
  },
  zh: {
    links: {
      EditProfile: "编辑资料",
      Floor: "现场卡座",
      Door: "入口验票",
      MyOutings: "我的组局",
      MyBookings: "我的订座",
      MyRequests: "待付款项",
      MyTickets: "我的门票",
      Coupons: "优惠券",
      Orders: "订单",
      WantToGo: "想去",
      Recommended: "为你推荐",
      Membership: "会员",
      Settings: "设置",
    },
  },
});
