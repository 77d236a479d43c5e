import { startPostgres, testsUsePostgres } from "./postgres";

export default async function setup(project) {
  if (!testsUsePostgres()) return;
  const cluster = await startPostgres();
  project.provide("postgresUrl", cluster.url);
  return cluster.stop;
}
