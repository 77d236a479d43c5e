import Constants from "expo-constants";

const DEVELOPMENT_PORT = 4000;

// In development the server is taken to run on the machine that runs Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

/** The server's address, with no trailing slash. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${DEVELOPMENT_PORT}`).replace(
  /\/+$/,
  "",
);

/** What precedes a page's path in a link. */
export const LINK_BASE: string = "";
