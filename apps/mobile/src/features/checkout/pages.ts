import { defineFeature } from "../../navigation/defineFeature";
import { PaymentResumer } from "./components/PaymentResumer";

export const checkoutFeature = defineFeature({
  pages: {
    Checkout: { title: "checkout:title", load: async () => (await import("./screens/CheckoutPage")).CheckoutPage },
    Result: { title: "checkout:result.title", load: async () => (await import("./screens/ResultPage")).ResultPage },
    Orders: { title: "checkout:orders.title", load: async () => (await import("./screens/OrdersPage")).OrdersPage },
    Coupons: { title: "checkout:coupons.title", load: async () => (await import("./screens/CouponsPage")).CouponsPage },
  },
  whileSignedIn: PaymentResumer,
});
