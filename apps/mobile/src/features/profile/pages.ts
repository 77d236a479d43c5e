import { defineFeature } from "../../navigation/defineFeature";

export const profileFeature = defineFeature({
  pages: {
    Me: { title: "common:tabs.me", load: async () => (await import("./screens/MePage")).MePage },
  },
});
