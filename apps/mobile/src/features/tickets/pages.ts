import { defineFeature } from "../../navigation/defineFeature";
import { TicketKeeper } from "./components/TicketKeeper";

export const ticketsFeature = defineFeature({
  whileSignedIn: TicketKeeper,
  pages: {
    BuyTickets: {
      title: "events:buyTickets",
      load: async () => (await import("./screens/BuyTicketsPage")).BuyTicketsPage,
    },
    MyTickets: {
      title: "tickets:mine.title",
      load: async () => (await import("./screens/MyTicketsPage")).MyTicketsPage,
    },
    Door: {
      title: "tickets:door.title",
      staffOnly: true,
      load: async () => (await import("./screens/DoorPage")).DoorPage,
    },
  },
});
