import { languageOf, type Language } from "@nightlife/contract";
import type { FastifyRequest } from "fastify";
import { languageOfRequest } from "../../platform/http/endpoints";

/** The app names its language in `?lang=`, since it can differ from the browser's. */
export function pageLanguageOf(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  return typeof lang === "string" ? languageOf(lang) : languageOfRequest(request);
}
