import { defineFeature } from "../../navigation/defineFeature";

export const profileFeature = defineFeature({
  pages: {
    Me: { title: "common:tabs.me", load: async () => (await import("./screens/MePage")).MePage },
    EditProfile: {
      title: "profile:links.EditProfile",
      load: async () => (await import("./screens/EditProfilePage")).EditProfilePage,
    },
    Settings: {
      title: "profile:links.Settings",
      load: async () => (await import("./screens/SettingsPage")).SettingsPage,
    },
    Blocked: { title: "profile:blocked.title", load: async () => (await import("./screens/BlockedPage")).BlockedPage },
  },
});
