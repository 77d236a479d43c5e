import * as Sentry from "@sentry/react-native";

// The engine words these itself. Any other error's message can quote what someone typed or received.
const ENGINE_ERRORS = ["TypeError", "RangeError", "ReferenceError"];
const QUOTED_OR_CODE = /"[^"]*"|'[^']*'|\S{20,}|\+?\d[\d -]{3,}\d/g;

/** Keeps where a fault happened and on what, and drops everything that could be about a person. */
function scrub({ breadcrumbs, extra, logentry, message, request, transaction, user, ...event }: Sentry.ErrorEvent) {
  const values = event.exception?.values?.map(({ value, ...fault }) => ({
    ...fault,
    value: ENGINE_ERRORS.includes(fault.type ?? "") ? value?.replace(QUOTED_OR_CODE, "[hidden]") : "[hidden]",
  }));
  const { app, os, device: { name, ...device } = {} } = event.contexts ?? {};
  return { ...event, exception: { values }, contexts: { app, os, device } };
}

/** With no DSN, nothing leaves the phone. */
export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN) {
  // Breadcrumbs hold addresses with invite codes, and native crashes are sent without passing through `scrub`.
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrub });
}

export function reportCrash(error: unknown) {
  Sentry.captureException(error);
}
