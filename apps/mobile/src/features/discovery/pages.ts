import { defineFeature } from "../../navigation/defineFeature";

export const discoveryFeature = defineFeature({
  pages: {
    Event: { title: "events:title", load: async () => (await import("./screens/EventPage")).EventPage },
    BrowseOutings: {
      title: "discovery:title",
      load: async () => (await import("./screens/BrowseOutingsPage")).BrowseOutingsPage,
    },
  },
});
