import { CallError, i18n } from "../../../services";

/** A store's own messages are for developers, and in English. */
export const describeBillingFailure = (error: unknown) =>
  error instanceof CallError ? error.message : i18n.t("membership:storeFailed");
