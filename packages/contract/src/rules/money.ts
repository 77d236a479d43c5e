import { limits } from "../core/limits";

type ParsedYuan = { fen: number } | { problem: "notAnAmount" | "tooManyDecimals" | "tooLarge" };

const CURRENCY = /^(?:CN¥|¥|RMB|CNY)\s*|\s*(?:元|块|¥|RMB|CNY|yuan)$/gi;

// In order of preference, so that "1,280" is thousands and "15,38" has a decimal comma.
const SPELLINGS = [
  /^([1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d+)$/,
  /^(\d*)(?:[.,](\d*))?$/,
];

/** Reads yuan as people type them. "1.234" could mean two things, so it is refused. */
export function parseYuan(typed: string): ParsedYuan {
  if (typed.length > 64) return { problem: "notAnAmount" };
  const bare = typed.normalize("NFKC").replaceAll("。", ".").trim().replace(CURRENCY, "");
  const match = /\d/.test(bare) ? SPELLINGS.map((spelling) => spelling.exec(bare)).find(Boolean) : undefined;
  if (!match) return { problem: "notAnAmount" };

  const [, whole = "", fraction = ""] = match;
  if (fraction.length > 2) return { problem: "tooManyDecimals" };
  const fen = Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
  return fen > limits.amountFen ? { problem: "tooLarge" } : { fen };
}

/** "1280" or "19.90": for an input's starting value or a spreadsheet cell. */
export function plainYuan(fen: number): string {
  return (fen / 100).toFixed(fen % 100 === 0 ? 0 : 2);
}

/** "¥1,280", "¥19.90" or "−¥5". */
export function formatYuan(fen: number): string {
  return `${fen < 0 ? "−" : ""}¥${plainYuan(Math.abs(fen)).replace(/\B(?=(\d{3})+(?!\d))/g, ",")}`;
}

export function sumFen(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}
