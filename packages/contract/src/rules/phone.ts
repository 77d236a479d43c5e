import { parsePhoneNumberFromString } from "libphonenumber-js";

/** The E.164 form of a typed number, or null. A number with no country code is Chinese. */
export function normalisePhone(typed: string): string | null {
  // Numbers copied from a contacts app carry invisible direction marks.
  const cleaned = typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim()
    .replace(/^\(\+/, "+(");
  const number = parsePhoneNumberFromString(cleaned, { defaultCountry: "CN", extract: false });
  return number?.isValid() && !number.ext ? number.number : null;
}
