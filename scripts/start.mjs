// Installs and builds whatever is missing or stale, then becomes `nightlife demo`.
import "./build.mjs";

process.argv.splice(2, 0, "demo");
await import("../dist/nightlife.mjs");
