import type { ErrorBody, RefusalCode } from "@nightlife/contract";
import { i18n } from "../i18n/language";

type LocalCode = "unreachable" | "timeout" | "unexpected";

/** Every failed call or socket request. `message` is ready to show. */
export class CallError extends Error {
  constructor(
    readonly code: RefusalCode | LocalCode,
    message: string,
    readonly status?: number,
    readonly field?: string,
  ) {
    super(message);
  }

  static local(code: LocalCode, status?: number) {
    return new CallError(code, i18n.t(`common:failure.${code}`), status);
  }

  static fromBody({ error }: ErrorBody, status?: number) {
    // A 400 starts with the field's name in the API, which means nothing to people.
    const prefix = `${error.field}: `;
    const message = error.message.startsWith(prefix) ? error.message.slice(prefix.length) : error.message;
    return new CallError(error.code as RefusalCode, message, status, error.field);
  }

  static from(error: unknown) {
    return error instanceof CallError ? error : CallError.local("unexpected");
  }

  /** The server said no. Otherwise the request may or may not have been carried out, and is worth repeating. */
  get isRefusal() {
    return !["unreachable", "timeout", "unexpected", "internal", "unavailable", "rate_limited"].includes(this.code);
  }
}
