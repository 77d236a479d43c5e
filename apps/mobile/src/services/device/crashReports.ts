import * as Sentry from "@sentry/react-native";

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** With no DSN, nothing leaves the phone. */
export function startCrashReports() {
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false });
}

export function reportCrash(error: unknown) {
  Sentry.captureException(error);
}
