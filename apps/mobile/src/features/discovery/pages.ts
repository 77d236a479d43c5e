import { defineFeature } from "../../navigation/defineFeature";

export const discoveryFeature = defineFeature({
  pages: {
    BrowseOutings: {
      title: "discovery:title",
      load: async () => (await import("./screens/BrowseOutingsPage")).BrowseOutingsPage,
    },
  },
});
