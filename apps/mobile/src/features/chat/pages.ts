import { defineFeature } from "../../navigation/defineFeature";
import { ChatSync } from "./components/ChatSync";
import { useUnreadTotal } from "./hooks/useUnreadTotal";

export const chatFeature = defineFeature({
  pages: {
    Inbox: { title: "chat:inbox", load: async () => (await import("./screens/InboxPage")).InboxPage },
    Thread: { title: "chat:chat", load: async () => (await import("./screens/ThreadPage")).ThreadPage },
    Support: { title: "chat:support", load: async () => (await import("./screens/SupportPage")).SupportPage },
  },
  whileSignedIn: ChatSync,
  useTabBadge: useUnreadTotal,
});
