import { postgresPrograms, startPostgres } from "./postgres";

/** Tests run on PostgreSQL where it is installed, and otherwise, or with TEST_ON=pglite, on PGlite. */
export default async function setup(project) {
  if (process.env.TEST_ON === "pglite" || !postgresPrograms()) return;
  const cluster = await startPostgres();
  project.provide("postgresUrl", cluster.url);
  return cluster.stop;
}
