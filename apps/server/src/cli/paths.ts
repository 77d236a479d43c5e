import { join } from "node:path";

// Bundled, this module is dist/nightlife.mjs. From source it is four folders deep.
const dist = import.meta.filename.endsWith(".ts") ? join(import.meta.dirname, "../../../../dist") : import.meta.dirname;

export const webDir = join(dist, "web");
