import { buildAll } from "./builds.mjs";
import { install } from "./steps.mjs";

await install();
await buildAll();
