import { defineFeature } from "../../navigation/defineFeature";
import { FloorSync } from "./components/FloorSync";

export const floorFeature = defineFeature({
  whileSignedIn: FloorSync,
  pages: {
    Floor: { title: "floor:title", staffOnly: true, load: async () => (await import("./screens/FloorPage")).FloorPage },
    FloorTable: {
      title: "floor:table.title",
      staffOnly: true,
      load: async () => (await import("./screens/FloorTablePage")).FloorTablePage,
    },
    ScanPass: {
      title: "floor:scan.title",
      staffOnly: true,
      load: async () => (await import("./screens/ScanPassPage")).ScanPassPage,
    },
  },
});
