export const CALL_TIMEOUT_MS = 15_000;
export const PROBE_INTERVAL_MS = 3_000;
export const CACHE_LIFE_MS = 7 * 86_400_000;
export const SEARCH_DELAY_MS = 300;
export const TOAST_MS = 4_000;
