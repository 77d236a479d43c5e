import { defineFeature } from "../../navigation/defineFeature";
import { PurchaseWatcher } from "./components/PurchaseWatcher";

export const membershipFeature = defineFeature({
  pages: {
    Membership: {
      title: "membership:title",
      load: async () => (await import("./screens/MembershipPage")).MembershipPage,
    },
  },
  whileSignedIn: PurchaseWatcher,
});
