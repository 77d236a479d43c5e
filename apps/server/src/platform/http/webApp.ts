import { extname } from "node:path";
import serveStatic from "@fastify/static";
import type { Feature } from "../feature";
import { refuse } from "../refusal";

const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The app's web build at /app/. A path that is not a file is one of the app's own pages. */
export const webApp: Feature = {
  async mount(app, { config }) {
    app.get("/", (_request, reply) => reply.redirect("/app/"));
    app.get("/app", (_request, reply) => reply.redirect("/app/"));
    await app.register(serveStatic, { root: config.webDir, serve: false, preCompressed: true, suppressWarning: true });
    app.get<{ Params: { "*": string } }>("/app/*", (request, reply) => {
      const path = request.params["*"];
      if (path.includes("\0")) refuse("not_found");
      const caching = HASHED_FILE.test(path) ? { maxAge: "1y", immutable: true } : {};
      return reply.sendFile(extname(path) ? path : "index.html", caching);
    });
  },
};
