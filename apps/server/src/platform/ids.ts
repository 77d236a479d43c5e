import { randomBytes } from "node:crypto";
import { v7 } from "uuid";

/** Ids rise with time, so a list ordered by id is ordered by age. */
export const newId = (): string => v7();

/** 128 random bits, safe in a URL, a file name or a QR code. */
export const newSecretCode = (): string => randomBytes(16).toString("base64url");
