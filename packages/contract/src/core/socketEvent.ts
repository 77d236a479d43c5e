import type { z } from "zod";

/** Something a client emits. It is acknowledged with `answer`, or with an `ErrorBody`. */
export type ClientEventShape = { payload: z.ZodType; answer: z.ZodType };
