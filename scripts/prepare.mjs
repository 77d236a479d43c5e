// npm runs this after an install, before packing, and when installing from a git URL.
import { buildAll } from "./builds.mjs";
import { markInstalled } from "./steps.mjs";

if (["ci", "install"].includes(process.env.npm_command)) await markInstalled();
if (!process.env.NIGHTLIFE_SKIP_BUILD) await buildAll();
