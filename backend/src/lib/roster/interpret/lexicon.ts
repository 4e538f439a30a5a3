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
  findCode: (text: string) => PrintedRange[] | undefined;
  findField: (heading: string) => Field | null;
  timeWords: TimeWords;
  /** True if "Berg, Anna" is one person and not two. */
  printsSurnameFirst: boolean;
}

const COMMA_LIST_PATTERN = /\p{Lu}[\p{L}'’-]+(?:, ?\p{Lu}[\p{L}-]+)+/gu;

export const getCodeKey = (code: string) => foldText(code).replace(/[\s.*()]/g, "");
const getLookalikeKey = (code: string) =>
  getCodeKey(
    code
      .replace(/^0(?=\d$)/, "O")
      .replace(/(?<=^\p{Lu})[Oo]$/u, "0")
      .replace(/(?<=^\p{Lu})[Il]$/u, "1"),
  );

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
  const codesByKey = new Map([...codes].map(([code, ranges]) => [getCodeKey(code), ranges]));
  const findMembers = memoize(createMemberFinder(context.members, context.nameAliases));

  return {
    findMembers,
    printsSurnameFirst: detectSurnameFirst(texts, findMembers),
    isMember: (name) => findMembers(name).memberIds.length > 0,
    findCode: (text) =>
      codes.get(text) ?? codesByKey.get(getCodeKey(text)) ?? codesByKey.get(getLookalikeKey(text)),
    findField: memoize((heading) => (findMembers(heading).isExact ? null : classifyField(heading))),
    timeWords: new Map(
      Object.entries(context.timeWords ?? {}).map(([word, time]) => [foldText(word), time]),
    ),
  };
}
