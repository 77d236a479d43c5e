// The web app sends no crash reports: faults go to the browser's console.
export function startCrashReports() {}

export function reportCrash(error: unknown) {
  window.reportError(error);
}
