import { splitWords } from "@rotapin/core/names/normalize";
import { findWeekdays } from "../grammar/calendar-names";
import { isPrintStamp } from "../grammar/periods";
import type { Clock } from "../grammar/clocks";
import { markSuspect, type PrintedRange, scanTimes, type TimeToken } from "../grammar/times";
import {
  BREAK,
  COMMAND,
  DAY_OFF,
  isLeave,
  MEAL,
  NON_ROSTER,
  ROLE,
  ROSTER,
  UNASSIGNED,
} from "../grammar/vocabulary";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { countWhere } from "./collections";
import type { Lexicon } from "./lexicon";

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
const MAX_SEGMENTED_WORDS = 8;
const PIECE_SEPARATOR_PATTERN =
  /[/&+;|()[\]=·•@]|:(?!\d)|(?<!\d):| - | (?:and|und|y|et|en|och|og) /;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M}'’.,_ -]*[\p{L}\p{M}.](?:[ _-]?\d{1,4})?$/u;
const SURNAME_FIRST_PATTERN = /^[\p{Lu}'’ -]{2,}, ?\p{L}*\p{Ll}[^,]*$/u;
// One lower-case word beside a capitalized name, other than a particle such as "van".
const REMARK_PATTERN = /^(\p{Ll}{4,} )?(\p{Lu}\S*(?: \p{Lu}\S*)*)( \p{Ll}{3,})?$/u;
const SURNAME_ROLE_PATTERN =
  /^(?:cook|baker|porter|day|ward|head|long|fry|house|sales|sala|driver|stock)$/i;
export const FULL_NAME_PATTERN = /^\p{Lu}\S+ \p{Lu}\S*$/u;
export const CHECK_MARK_PATTERN = /^[✓✔√☑✅●•■█]+$/u;

const namesWeekday = (words: string[]) =>
  words.some((word) =>
    word.length > 4 ? findWeekdays(word) : /^(?:mon|tue|wed|fri|sat)$/.test(word),
  );
/** True for "holiday cover" and "leave early", which describe a shift. */
const mentionsLeave = (text: string) =>
  /cover|\bfor\b|leave (?:early|at|by)/i.test(text) && isLeave(splitWords(text));
/** Spreadsheets and apps print a day without a shift as "00:00-00:00". */
const isEmptyRange = ({ start, end }: PrintedRange) =>
  [start, end].every((clock) => clock?.hour === 0 && clock.minute === 0);
const trimPunctuation = (text: string) => text.replace(/^[\s,.;:|'"*-]+|[\s,;:|'"*-]+$/g, "");

function readCode(text: string, lexicon: Lexicon): Token[] | undefined {
  const ranges = lexicon.findCode(text);
  if (ranges?.length === 0) return [{ kind: "dayOff", text }];
  return ranges?.map((range) => ({
    kind: "range",
    range,
    isCode: true,
    isInSentence: false,
    text,
  }));
}

/** Classifies text that the lexicon or the vocabulary knows as a whole. */
function readKnownText(text: string, lexicon: Lexicon): Token[] | undefined {
  const code = readCode(text, lexicon);
  if (code) return code;
  const words = splitWords(text);
  if (lexicon.findMembers(text).isExact && !text.includes("/"))
    return [{ kind: "name", isMember: true, text }];
  if (DAY_OFF.equals(words)) return [{ kind: "dayOff", text }];
  if (isLeave([words.join("")])) return [{ kind: "leave", text }];
  return UNASSIGNED.equals(words) ? [{ kind: "unassigned", text }] : undefined;
}

/** Splits text that has only spaces between a name and a role, a code or another name. */
function segmentWords(text: string, lexicon: Lexicon): Token[] | undefined {
  const words = text.split(" ");
  if (words.length > MAX_SEGMENTED_WORDS || mentionsLeave(text)) return undefined;
  // Where a sheet prints first names, "Anna Ben" is two people.
  if (words.every(lexicon.isPrintedAlone) && !lexicon.isMember(text))
    return words.map((word) => classifyPiece(word, lexicon));
  const readPart = (part: string): Token[] | undefined =>
    readKnownText(part, lexicon) ??
    (/^\S\S/.test(part) && ROLE.covers(splitWords(part))
      ? [{ kind: "role", text: part }]
      : undefined);

  const [, leadingRemark, name, trailingRemark] = REMARK_PATTERN.exec(text) ?? [];
  const remarkWords = splitWords(leadingRemark ?? trailingRemark ?? "");
  if (
    name &&
    remarkWords.length > 0 &&
    (name.includes(" ") || ROLE.covers(remarkWords) || lexicon.isMember(name))
  ) {
    const readRemark = (remark = ""): Token[] =>
      remark ? (readPart(remark.trim()) ?? [{ kind: "text", text: remark.trim() }]) : [];
    const nameTokens = readPart(name) ?? [classifyPiece(name, lexicon)];
    if (nameTokens[0]?.kind === "name" && !isLeave(splitWords(text)))
      return [...readRemark(leadingRemark), ...nameTokens, ...readRemark(trailingRemark)];
  }

  for (let count = 1; count < words.length; count++) {
    const [head, tail] = [words.slice(0, count).join(" "), words.slice(count).join(" ")];
    // In "Anna L", the letter is an initial even if it is also a code.
    if (Math.min(head.length, tail.length) <= 2 && lexicon.isMember(text)) continue;
    const readFirstName = (part: string, other: string): Token[] | undefined => {
      const isSeparate =
        other.length > 1 &&
        !SURNAME_ROLE_PATTERN.test(other) &&
        /role|range/.test(readPart(other)?.[0]?.kind ?? "");
      return isSeparate && lexicon.isMember(part) && !lexicon.isMember(text)
        ? [classifyPiece(part, lexicon)]
        : undefined;
    };
    const headTokens = readPart(head) ?? readFirstName(head, tail);
    const tailTokens =
      readPart(tail) ?? readFirstName(tail, head) ?? (headTokens && segmentWords(tail, lexicon));
    if (headTokens && tailTokens) {
      const tokens = [...headTokens, ...tailTokens];
      if (tokens.some(({ kind }) => kind !== "role")) return tokens;
    } else if (
      tailTokens &&
      tailTokens[0]?.kind !== "name" &&
      (count >= 2 || tailTokens[0]?.kind === "dayOff") &&
      tail.length > 2
    ) {
      return [classifyPiece(head, lexicon), ...tailTokens];
    }
  }
  return undefined;
}

function classifyPiece(text: string, lexicon: Lexicon): Token {
  const words = splitWords(text);
  const isMember = lexicon.isMember(text);
  const isNumbered = /\p{L}{4}[ _-]?(?:\d+|\b\p{Lu})$/u.test(text);
  if (ROLE.covers(words)) return { kind: "role", text };
  if (isLeave(words))
    return { kind: words.length > 4 || mentionsLeave(text) ? "text" : "leave", text };
  // A short heading word such as "Fran" or "Van" is also a first name.
  const isHeading =
    (lexicon.findField(text) || ROSTER.occursIn(words)) &&
    !isNumbered &&
    !(isMember && text.length <= 4);
  const isProse =
    countWhere(text.split(" "), (word) => /^\p{Ll}{3}/u.test(word)) >=
    (/^\p{Lu}/u.test(text) && words.length < 4 ? 2 : 3);
  const isCommand = [1, 2].some((count) => COMMAND.equals(words.slice(0, count)));
  const isName =
    (isMember || !(namesWeekday(words) || isCommand)) &&
    NAME_PATTERN.test(text) &&
    words.length <= 5 &&
    !isHeading &&
    !isProse;
  return isName ? { kind: "name", isMember, text } : { kind: "text", text };
}

/** Splits at commas, except the one in "Surname, First". */
function splitList(text: string, lexicon: Lexicon): string[] {
  const parts = text.split(/,(?!\d)|(?<!\d),/);
  if (parts.length !== 2) return parts;
  const [first = [], second = []] = parts.map((part) => lexicon.findMembers(part).memberIds);
  const isOneName =
    SURNAME_FIRST_PATTERN.test(text) ||
    (lexicon.printsSurnameFirst && first.length * second.length === 0) ||
    first.some((id) => second.includes(id));
  return isOneName ? [text] : parts;
}

function readWords(text: string, lexicon: Lexicon): Token[] {
  const known = readKnownText(trimPunctuation(text), lexicon);
  if (known) return known;
  const tokens = text
    .split(PIECE_SEPARATOR_PATTERN)
    .flatMap((piece) => splitList(trimPunctuation(piece), lexicon))
    .map(trimPunctuation)
    .filter(Boolean)
    .flatMap(
      (piece) =>
        readKnownText(piece, lexicon) ??
        segmentWords(piece, lexicon) ??
        classifyPiece(piece, lexicon),
    );
  // "T/L" is one unknown code even if "L" is known.
  const isAbbreviation =
    /^\p{L}\/\p{L}$/u.test(text) && tokens.some(({ kind }) => kind !== "range");
  return isAbbreviation ? [{ kind: "text", text }] : tokens;
}

/** The length of a range. Where am and pm are open, the shorter reading counts. */
function getShortestMinutes(start: Clock, end: Clock): number {
  const isUnambiguous =
    [start, end].every(({ notation }) => notation === "resolved") ||
    [start, end].some(({ notation, hour }) => notation !== "resolved" && hour > 12);
  const cycleMinutes = isUnambiguous ? 1440 : 720;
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

/** Classifies one normalized line. Breaks produce no token. */
export function tokenizeLine(text: string, lexicon: Lexicon): Token[] {
  if (!text) return [{ kind: "illegible", text }];
  if (text.length > MAX_PARSED_LINE_LENGTH || /\S@\S+\./.test(text) || isPrintStamp(text))
    return [{ kind: "text", text }];
  const known = /\d-\d/.test(text) ? readCode(text, lexicon) : readKnownText(text, lexicon);
  if (known) return known;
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
