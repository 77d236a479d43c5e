import { defineFeature } from "../../navigation/defineFeature";

export const feedFeature = defineFeature({
  pages: {
    Home: { title: "common:tabs.home", load: async () => (await import("./screens/HomePage")).HomePage },
    NewPost: { title: "feed:compose.title", load: async () => (await import("./screens/NewPostPage")).NewPostPage },
    Profile: { title: "feed:profile.title", load: async () => (await import("./screens/ProfilePage")).ProfilePage },
  },
});
