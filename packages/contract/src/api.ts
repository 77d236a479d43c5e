import { accountRoutes } from "./features/accounts";
import { demoRoutes } from "./features/demo";

/** Every REST route. The server, the app's calls and OpenAPI all come from this. */
export const api = { ...accountRoutes, ...demoRoutes };
