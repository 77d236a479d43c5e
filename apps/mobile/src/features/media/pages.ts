import { defineFeature } from "../../navigation/defineFeature";

export const mediaFeature = defineFeature({
  pages: {
    Photos: {
      title: "media:title",
      load: async () => (await import("./screens/PhotosPage")).PhotosPage,
      // A swipe turns the page here, so it can't also mean Back.
      options: { animation: "fade", gestureEnabled: false, headerShown: false },
    },
  },
});
