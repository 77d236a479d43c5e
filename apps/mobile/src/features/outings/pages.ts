import { defineFeature } from "../../navigation/defineFeature";
import { OutingSync } from "./components/OutingSync";

export const outingsFeature = defineFeature({
  whileSignedIn: OutingSync,
  pages: {
    StartOuting: {
      title: "outings:start",
      load: async () => (await import("./screens/StartOutingPage")).StartOutingPage,
    },
    Outing: { title: "outings:title", load: async () => (await import("./screens/OutingPage")).OutingPage },
    EditOuting: {
      title: "outings:form.editTitle",
      load: async () => (await import("./screens/EditOutingPage")).EditOutingPage,
    },
    MyOutings: { title: "outings:mine", load: async () => (await import("./screens/MyOutingsPage")).MyOutingsPage },
    Invite: { title: "outings:invite.title", load: async () => (await import("./screens/InvitePage")).InvitePage },
    Invitation: {
      title: "outings:invite.opening",
      load: async () => (await import("./screens/InvitationPage")).InvitationPage,
    },
  },
});
