import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** The machine's own Chromium, if it has one. The headless shell is the quickest. */
export const installedChromium =
  process.env.CHROMIUM_PATH ??
  ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]
    .flatMap((name) => (process.env.PATH ?? "").split(delimiter).map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
