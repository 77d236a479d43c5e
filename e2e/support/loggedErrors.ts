import type { Page } from "@playwright/test";

/** Collects what the browser logs as an error. A page that is itself a refusal may have a refusal's status. */
export function loggedErrors(page: Page): string[] {
  const errors: string[] = [];
  const documents = new Set<string>();
  page.on("request", (request) => request.isNavigationRequest() && documents.add(request.url()));
  page.on("pageerror", ({ message }) => errors.push(message));
  page.on("console", (message) => {
    const { url } = message.location();
    const isOwnStatus = documents.has(url) && /status of 4\d\d/.test(message.text());
    if (message.type() === "error" && !isOwnStatus) errors.push(`${message.text()} (${url})`);
  });
  return errors;
}
