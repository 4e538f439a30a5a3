import { splitWords } from "@rotapin/core/names/normalize";
import { findWeekdays } from "../grammar/calendar-names";
import { COMMAND, DAY_OFF, isLeave, ROLE, ROSTER, UNASSIGNED } from "../grammar/vocabulary";
import { countWhere } from "./collections";
import type { Lexicon } from "./lexicon";
import type { Token } from "./tokens";

const MAX_SEGMENTED_WORDS = 8;
const PIECE_SEPARATOR_PATTERN =
  /[/&+;|()[\]=·•@]|:(?!\d)|(?<!\d):| - | (?:and|und|y|et|en|och|og) /;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M}'’.,_ -]*[\p{L}\p{M}.](?:[ _-]?\d{1,4})?$/u;
const SURNAME_FIRST_PATTERN = /^[\p{Lu}'’ -]{2,}, ?\p{L}*\p{Ll}[^,]*$/u;
// One lower-case word beside a capitalized name, other than a particle such as "van".
const REMARK_PATTERN = /^(\p{Ll}{4,} )?(\p{Lu}\S*(?: \p{Lu}\S*)*)( \p{Ll}{3,})?$/u;
const PARTICLE_PATTERN = /^(?:d[aeo]s?|del|l[ao]s?|v[ao]n|de[nr]|bin)$/;
const SURNAME_ROLE_PATTERN =
  /^(?:cook|baker|porter|day|ward|head|long|fry|house|sales|sala|driver|stock)$/i;

export const namesWeekday = (words: string[]) =>
  words.some((word) =>
    word.length > 4 ? findWeekdays(word) : /^(?:mon|tue|wed|fri|sat)$/.test(word),
  );
/** True for "holiday cover" and "leave early", which describe a shift. */
const mentionsLeave = (text: string) =>
  /cover|\bfor\b|leave (?:early|at|by)/i.test(text) && isLeave(splitWords(text));
const trimPunctuation = (text: string) => text.replace(/^[\s,.;:|'"*-]+|[\s,;:|'"*-]+$/g, "");

export function readCode(text: string, lexicon: Lexicon): Token[] | undefined {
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
export function readKnownText(text: string, lexicon: Lexicon): Token[] | undefined {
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
  // A list number or a share of full time: "1. Anna Berg" and "Anna Berg 80%".
  const bareName = text.replace(/^\d+[.)] | \d+ ?%$/g, "");
  if (bareName !== text && lexicon.isMember(bareName)) return readWords(bareName, lexicon);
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
  // A code with a remark, as in "FD OP". A single letter can also be an initial.
  const [, code = "", remark = ""] = /^(\p{Lu}\S+) (\p{Lu}{2,3}|\p{Ll}{3,})$/u.exec(text) ?? [];
  const codeTokens = code && !lexicon.isMember(text) ? readCode(code, lexicon) : undefined;
  return codeTokens && [...codeTokens, { kind: "text", text: remark }];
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
    countWhere(words, (word) => !PARTICLE_PATTERN.test(word)) <= 5 &&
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

/** Classifies the text between the times of a line as names, codes, roles and absences. */
export function readWords(text: string, lexicon: Lexicon): Token[] {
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
