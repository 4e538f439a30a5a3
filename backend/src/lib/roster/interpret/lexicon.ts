import { createMemberFinder, type MemberCandidates } from "@rotapin/core/names/match";
import { foldText } from "@rotapin/core/names/normalize";
import { createResolvedClock } from "../grammar/clocks";
import type { PrintedRange, TimeWords } from "../grammar/times";
import { classifyField, type Field } from "../grammar/vocabulary";
import type { RosterContext } from "../types";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { countDistinct, getShare, memoize } from "./collections";

/** The ranges of each shift code. A code without ranges is not a shift. */
export type Legend = Map<string, PrintedRange[]>;

/** The words that have a meaning for this team and this document. */
export interface Lexicon {
  findMembers: (name: string) => MemberCandidates;
  isMember: (name: string) => boolean;
  /** True if `word` names a member and some cell lists it on its own. */
  isPrintedAlone: (word: string) => boolean;
  findCode: (text: string) => PrintedRange[] | undefined;
  findField: (heading: string) => Field | null;
  timeWords: TimeWords;
  /** True if "Berg, Anna" is one person and not two. */
  printsSurnameFirst: boolean;
}

const COMMA_LIST_PATTERN = /\p{Lu}[\p{L}'’-]+(?:, ?\p{Lu}[\p{L}-]+)+/gu;

const MIN_MISREAD_CODE_LENGTH = 6;

export const getCodeKey = (code: string) => foldText(code).replace(/[\s.*()]/g, "");

/** Equal for codes that people and OCR confuse: "O1" and "01", "Popołudnie" and "Popotudnie". */
export function getLookalikeKey(code: string): string {
  if (code.length >= MIN_MISREAD_CODE_LENGTH) return getCodeKey(code).replace(/[it]/g, "l");
  return getCodeKey(
    /^[\p{Lu}\d].$/u.test(code) ? code.replace(/O/gi, "0").replace(/[Il]$/, "1") : code,
  );
}

/** In a list of people, the same name occurs on both sides of a comma or with several partners. */
function detectSurnameFirst(texts: string[], findMembers: Lexicon["findMembers"]): boolean {
  const matches = texts.flatMap(
    (text) => text.slice(0, MAX_PARSED_LINE_LENGTH).match(COMMA_LIST_PATTERN) ?? [],
  );
  const lists = [...new Set(matches)].map((match) => match.split(/, ?/));
  const laterWords = new Set(lists.flatMap((words) => words.slice(1)));
  const isOnePerson = ([surname = "", ...others]: string[]) =>
    others.length === 1 && !laterWords.has(surname) && !findMembers(surname).isExact;
  return (
    lists.length >= 2 &&
    getShare(lists, isOnePerson) > 0.8 &&
    countDistinct(lists, ([surname]) => surname) >= 0.7 * lists.length
  );
}

export function createLexicon(
  context: RosterContext,
  printedLegend: Legend = new Map(),
  texts: string[] = [],
): Lexicon {
  const rememberedCodes = Object.entries(context.legend ?? {}).map(
    ([code, times]): [string, PrintedRange[]] => [
      code,
      times
        ? [
            {
              start: createResolvedClock(times.start),
              end: createResolvedClock(times.end),
              endWord: null,
            },
          ]
        : [],
    ],
  );
  // The printed legend is newer than what the team remembers, so it takes precedence.
  const printedKeys = new Set([...printedLegend.keys()].map(getCodeKey));
  const codes = new Map([
    ...rememberedCodes.filter(([code]) => !printedKeys.has(getCodeKey(code))),
    ...printedLegend,
  ]);
  const indexCodes = (getKey: (code: string) => string) =>
    new Map([...codes].map(([code, ranges]) => [getKey(code), ranges]));
  const codesByKey = indexCodes(getCodeKey);
  const codesByLookalikeKey = indexCodes(getLookalikeKey);
  const findCandidates = createMemberFinder(context.members, context.nameAliases);
  const findMembers = memoize((name: string) =>
    findCandidates(name.slice(0, MAX_PARSED_LINE_LENGTH)),
  );
  const isMember = (name: string) => findMembers(name).memberIds.length > 0;
  const listItems = new Set(
    [...new Set(texts)].flatMap((text) =>
      text.slice(0, MAX_PARSED_LINE_LENGTH).split(/ ?[;/&+] ?/),
    ),
  );

  return {
    findMembers,
    printsSurnameFirst: detectSurnameFirst(texts, findMembers),
    isMember,
    isPrintedAlone: (word) => listItems.has(word) && isMember(word),
    findCode: (text) =>
      codes.get(text) ??
      codesByKey.get(getCodeKey(text)) ??
      codesByLookalikeKey.get(getLookalikeKey(text)),
    findField: memoize((heading) =>
      heading.length > MAX_PARSED_LINE_LENGTH || findMembers(heading).isExact
        ? null
        : classifyField(heading),
    ),
    timeWords: new Map(
      Object.entries(context.timeWords ?? {}).map(([word, time]) => [foldText(word), time]),
    ),
  };
}
