/** A browser has no app store. */
export const storeBilling = null;
