import startTestCluster from "../../apps/server/src/testing/globalSetup";

// Playwright passes values to its workers through the environment.
export default () => startTestCluster({ provide: (_name, url) => (process.env.TEST_POSTGRES_URL = url) });
