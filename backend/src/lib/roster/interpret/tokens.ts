import { splitWords } from "@rotapin/core/names/normalize";
import { isPrintStamp } from "../grammar/periods";
import { type Clock, DAY_MINUTES } from "../grammar/clocks";
import { markSuspect, type PrintedRange, scanTimes, type TimeToken } from "../grammar/times";
import { BREAK, MEAL, NON_ROSTER } from "../grammar/vocabulary";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { countWhere } from "./collections";
import type { Lexicon } from "./lexicon";
import { namesWeekday, readCode, readKnownText, readWords } from "./words";

/** A classified piece of one line. A "name" is only a candidate unless `isMember` is set. */
export type Token = { text: string } & (
  | { kind: "range"; range: PrintedRange; isCode: boolean; isInSentence: boolean }
  | { kind: "time"; clock: Clock }
  | { kind: "name"; isMember: boolean }
  | { kind: "dayOff" | "leave" | "unassigned" | "role" | "text" | "illegible" | "struckOut" }
);

const MAX_BREAK_MINUTES = 180;
const MAX_MEAL_MINUTES = 90;
const MAX_LABELED_BREAK_MINUTES = 60;
const ADJUSTED_CODE_PATTERN = /^(.+?) \(?(\p{Ll}{2,6}) (\d[\d:.]*(?: ?\p{L}{1,3})?)\)?$/u;
export const FULL_NAME_PATTERN = /^\p{Lu}\S+ \p{Lu}\S*$/u;
export const CHECK_MARK_PATTERN = /^[✓✔√☑✅●•■█]+$/u;

/** Spreadsheets and apps print a day without a shift as "00:00-00:00". */
const isEmptyRange = ({ start, end }: PrintedRange) =>
  [start, end].every((clock) => clock?.hour === 0 && clock.minute === 0);

/** The length of a range. Where am and pm are open, the shorter reading counts. */
function getShortestMinutes(start: Clock, end: Clock): number {
  const isUnambiguous =
    [start, end].every(({ notation }) => notation === "resolved") ||
    [start, end].some(({ notation, hour }) => notation !== "resolved" && hour > 12);
  const cycleMinutes = isUnambiguous ? DAY_MINUTES : 720;
  return (
    ((end.hour - start.hour + 24) * 60 + end.minute - start.minute) % cycleMinutes || cycleMinutes
  );
}

/** True for a short range that one of `adjacentLines` labels with a word such as "Meal". */
export function isLabeledBreak(token: Token, adjacentLines: string[]): boolean {
  return (
    token.kind === "range" &&
    token.range.end !== null &&
    getShortestMinutes(token.range.start, token.range.end) <= MAX_LABELED_BREAK_MINUTES &&
    adjacentLines.some((text) => BREAK.equals(splitWords(text)))
  );
}

function isBreak(token: TimeToken, neighbors: (TimeToken | undefined)[]): boolean {
  const words = neighbors.flatMap((neighbor) =>
    neighbor?.kind === "text" ? splitWords(neighbor.text) : [],
  );
  if (token.kind === "time") return BREAK.occursIn(words);
  if (token.kind === "text" || !token.range.end) return false;
  const minutes = getShortestMinutes(token.range.start, token.range.end);
  return (
    (minutes <= MAX_BREAK_MINUTES && BREAK.occursIn(words)) ||
    (minutes <= MAX_MEAL_MINUTES && MEAL.occursIn(words))
  );
}

/** Reads a code whose start or end the line replaces, as in "L from 15:30" and "F (bis 12)". */
function readAdjustedCode(text: string, lexicon: Lexicon): Token[] | undefined {
  const [, codeText = "", preposition = "", timeText = ""] = ADJUSTED_CODE_PATTERN.exec(text) ?? [];
  const side = preposition && lexicon.findField(preposition);
  if (side !== "start" && side !== "end") return undefined;
  const [code, ...others] = readWords(codeText, lexicon);
  const [time] = scanTimes(timeText);
  if (
    code?.kind !== "range" ||
    time?.kind !== "time" ||
    others.some(({ kind }) => kind === "range")
  )
    return undefined;
  return [{ ...code, range: markSuspect({ ...code.range, [side]: time.clock }) }, ...others];
}

/** Classifies one normalized line. Breaks produce no token. */
export function tokenizeLine(text: string, lexicon: Lexicon): Token[] {
  if (!text) return [{ kind: "illegible", text }];
  if (text.length > MAX_PARSED_LINE_LENGTH || /\S@\S+\./.test(text) || isPrintStamp(text))
    return [{ kind: "text", text }];
  const known = /\d-\d/.test(text) ? readCode(text, lexicon) : readKnownText(text, lexicon);
  if (known) return known;
  const adjustedCode = readAdjustedCode(text, lexicon);
  if (adjustedCode) return adjustedCode;
  if (!/[\p{L}\d]/u.test(text)) {
    return [
      { kind: CHECK_MARK_PATTERN.test(text) || text.includes("?") ? "text" : "dayOff", text },
    ];
  }

  const timeTokens = scanTimes(text, lexicon.timeWords);
  const prose = timeTokens.flatMap((token) => (token.kind === "text" ? token.text.split(" ") : []));
  const lowerCaseWordCount = countWhere(prose, (word) => /^\p{Ll}{2}/u.test(word));
  const words = splitWords(prose.join(" "));
  if (NON_ROSTER.occursIn(words)) return [{ kind: "text", text }];
  const isInSentence = lowerCaseWordCount >= (/[.!]$/.test(text) || namesWeekday(words) ? 1 : 3);
  return timeTokens.flatMap((token, index): Token | Token[] => {
    if (token.kind === "text")
      return BREAK.occursIn(splitWords(token.text)) ? [] : readWords(token.text, lexicon);
    if (isBreak(token, [timeTokens[index - 1], timeTokens[index + 1]])) return [];
    if (token.kind === "time") return isInSentence ? { kind: "text", text: token.text } : token;
    if (isEmptyRange(token.range)) return { kind: "dayOff", text: token.text };
    // "OFF 9-5" is either time off or a shift beside another day's text.
    const range = /^(?:off|n\/a)$/i.test(prose.join(" ")) ? markSuspect(token.range) : token.range;
    return { ...token, range, isCode: false, isInSentence };
  });
}
