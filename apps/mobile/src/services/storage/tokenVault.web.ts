/** In a browser the refresh token is an HttpOnly cookie and the access token stays in memory, so nothing is stored. */
export const tokenVault = { useCookie: true, read: async () => ({}), write: async () => {} };
