import { defineFeature } from "../../navigation/defineFeature";
import { PassKeeper } from "./components/PassKeeper";

export const bookingFeature = defineFeature({
  pages: {
    VenueMap: {
      title: "booking:map.title",
      load: async () => (await import("./screens/VenueMapPage")).VenueMapPage,
      // Panning to the right must not swipe the page away.
      options: { fullScreenGestureEnabled: false },
    },
    MyBookings: {
      title: "booking:mine.title",
      load: async () => (await import("./screens/MyBookingsPage")).MyBookingsPage,
    },
    Pass: { title: "booking:pass.title", load: async () => (await import("./screens/PassPage")).PassPage },
  },
  whileSignedIn: PassKeeper,
});
