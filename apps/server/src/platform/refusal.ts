import {
  phrase,
  refusals,
  type ErrorBody,
  type Language,
  type RefusalCode,
  type WordingValues,
} from "@nightlife/contract";

/** An answer of "no" that the asker can act on. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly values: WordingValues = {},
    readonly field?: string,
  ) {
    super(phrase(refusals[code], "en", values));
  }

  get status(): number {
    return refusals[this.code].status;
  }

  describe(language: Language): ErrorBody["error"] {
    return { code: this.code, message: phrase(refusals[this.code], language, this.values), field: this.field };
  }
}

export function refuse(code: RefusalCode, values?: WordingValues, field?: string): never {
  throw new Refusal(code, values, field);
}

/** Runs a check and gives its refusal, if it has one, as a value. */
export async function refusalOf(check: () => unknown): Promise<Refusal | null> {
  try {
    await check();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
