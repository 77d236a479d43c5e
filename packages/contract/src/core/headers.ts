export const IDEMPOTENCY_HEADER = "idempotency-key";

/** On every answer: the product's clock as an ISO time, so that countdowns don't depend on the phone's. */
export const SERVER_TIME_HEADER = "x-server-time";
