import { defineFeature } from "../../navigation/defineFeature";

export const eventsFeature = defineFeature({
  pages: {
    Events: { title: "common:tabs.events", load: async () => (await import("./screens/EventsPage")).EventsPage },
    WantToGo: {
      title: "events:wantToGo.title",
      load: async () => (await import("./screens/WantToGoPage")).WantToGoPage,
    },
    Recommended: {
      title: "events:recommended.title",
      load: async () => (await import("./screens/RecommendedPage")).RecommendedPage,
    },
  },
});
