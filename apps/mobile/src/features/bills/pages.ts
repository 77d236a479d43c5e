import { defineFeature } from "../../navigation/defineFeature";
import { BillSync } from "./components/BillSync";

export const billsFeature = defineFeature({
  whileSignedIn: BillSync,
  pages: {
    Bill: { title: "bills:title", load: async () => (await import("./screens/BillPage")).BillPage },
    Split: { title: "bills:split.title", load: async () => (await import("./screens/SplitPage")).SplitPage },
    BillLog: { title: "bills:log.title", load: async () => (await import("./screens/BillLogPage")).BillLogPage },
    PayRequest: {
      title: "bills:request.title",
      load: async () => (await import("./screens/PayRequestPage")).PayRequestPage,
    },
    MyRequests: {
      title: "bills:mine.title",
      load: async () => (await import("./screens/MyRequestsPage")).MyRequestsPage,
    },
  },
});
