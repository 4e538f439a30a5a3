import { createMemberFinder, type MemberCandidates } from "@rotapin/core/names/match";
import { foldText } from "@rotapin/core/names/normalize";
import { createResolvedClock, type PrintedRange, type TimeWords } from "../grammar/times";
import { classifyField, type Field } from "../grammar/vocabulary";
import type { RosterContext } from "../types";
import { memoize } from "./collections";

/** The ranges of each shift code. A code without ranges is not a shift. */
export type Legend = Map<string, PrintedRange[]>;

/** The words that have a meaning for this team and this document. */
export interface Lexicon {
  findMembers: (name: string) => MemberCandidates;
  isMember: (name: string) => boolean;
  findCode: (text: string) => PrintedRange[] | undefined;
  findField: (heading: string) => Field | null;
  timeWords: TimeWords;
}

export const getCodeKey = (code: string) => foldText(code).replace(/[\s.*()]/g, "");
const getLookalikeKey = (code: string) =>
  getCodeKey(code.replace(/(?<=^\p{Lu})[Oo]$/u, "0").replace(/(?<=^\p{Lu})[Il]$/u, "1"));

export function createLexicon(context: RosterContext, printedLegend: Legend = new Map()): Lexicon {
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
    isMember: (name) => findMembers(name).memberIds.length > 0,
    findCode: (text) =>
      codes.get(text) ?? codesByKey.get(getCodeKey(text)) ?? codesByKey.get(getLookalikeKey(text)),
    findField: memoize((heading) => (findMembers(heading).isExact ? null : classifyField(heading))),
    timeWords: new Map(
      Object.entries(context.timeWords ?? {}).map(([word, time]) => [foldText(word), time]),
    ),
  };
}
