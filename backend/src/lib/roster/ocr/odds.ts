import type { TextLine } from "../sheet";

// The odds of a text are its prior against a text that holds nothing expected.

/** A first reading of a line of the sheet, which may be wrong. */
export type Sample = Pick<TextLine, "text" | "confidence">;

/** Low enough that a clearly written exception outweighs the sheet's usual value. */
const MAX_RECURRENCE_ODDS = 4;

export const getProduct = (factors: number[]) =>
  factors.reduce((product, factor) => product * factor, 1);

/** Returns the odds of a key by how often `samples` repeat it. One occurrence is no evidence. */
export function countRecurrences(
  samples: Sample[],
  listKeys: (text: string) => string[],
  maxOdds = MAX_RECURRENCE_ODDS,
): (key: string) => number {
  const counts = new Map<string, number>();
  for (const { text, confidence } of samples) {
    for (const key of listKeys(text)) counts.set(key, (counts.get(key) ?? 0) + confidence ** 2);
  }
  return (key) => Math.min(maxOdds, Math.max(1, counts.get(key) ?? 0));
}
