import { groupBy } from "@rotapin/core/collections";
import { matchNames } from "@rotapin/core/names/match";
import { getNameKey } from "@rotapin/core/names/normalize";
import { distance } from "fastest-levenshtein";
import type { PersonMatch, RosterContext } from "../../types";
import type { PrintedName } from "../bind/draft";
import { getShare, maxBy, memoize } from "../collections";
import type { Lexicon } from "../lexicon";

export interface ResolvedPerson {
  match: PersonMatch;
  /** False if OCR may have misread the name. */
  isLegible: boolean;
}

const NOBODY: ResolvedPerson = {
  match: { rawName: "", memberId: null, isSuggestedMatch: false },
  isLegible: true,
};
// At this confidence, a near miss is a different name, as Ana is from Anna.
const CONFIDENT_SPELLING = 0.85;
const MIN_UNMATCHED_CONFIDENCE = 0.7;
const MIN_NEAR_MISS_CONFIDENCE = 0.95;
const MIN_MATCHED_CONFIDENCE = 0.3;
const MIN_LONG_NAME_LENGTH = 10;
const MAX_RAW_NAME_LENGTH = 100;

const FINAL_INITIAL_PATTERN = /(?: \p{L}|\p{Ll}\p{Lu})\.?$/u;

/**
 * Corrects the characters that OCR confuses. `endsWithInitial` tells that the sheet's names have
 * the form "Oscar I", in which OCR also loses the space.
 */
function repairName(text: string, endsWithInitial: boolean, lexicon: Lexicon): string {
  const repaired = text
    .replace(/^t(?=u)/, "Ł")
    .replace(/(?<=\p{L}{2}[aeiou])B(?=\p{Ll})/gu, text.includes(" ") ? "ß" : "B")
    .replace(/(?<=^| )l(?=\p{Ll}{2}|\.)|(?<=^\p{Lu}+)l(?=,|\p{Lu}{2})/gu, "I")
    .replace(/(?<=\p{Ll})1(?=\p{Ll})|(?<=^\p{Lu}\p{Ll}{0,2})I(?=\p{Ll})/gu, "l")
    .replace(/(?<=\p{Ll})0(?=\p{L})/gu, "o")
    .replace(/(?<!\d)0(?=\p{L})/gu, "O");
  const withInitial = repaired
    .replace(/(?<=\p{L}{2}) ?[l1]\.?$/u, " I")
    .replace(/(?<=\p{L}{2}) ?0\.?$/u, " O")
    .replace(/(?<=^\p{L}{3,})[cksuvwxzop]\.?$/u, (letter) => ` ${letter.toUpperCase()}`);
  // The OCR model has no ß or Ł, and it reads a small i as l.
  const withLetterI = [...repaired.matchAll(/(?<=\p{L})l/gu)].map(
    ({ index }) => `${repaired.slice(0, index)}i${repaired.slice(index + 1)}`,
  );
  const variants = [
    text,
    repaired,
    repaired.replace(/(?<=\p{Ll})B/gu, "ß"),
    repaired.replace(/(?<=^| )t/g, "Ł"),
  ];
  return endsWithInitial && withInitial !== repaired
    ? withInitial
    : ([...variants, ...withLetterI].find(lexicon.isMember) ?? repaired);
}

/** Matches the printed names of a document to members, treating OCR variants as one person. */
export function resolvePeople(names: PrintedName[], context: RosterContext, lexicon: Lexicon) {
  const getKey = memoize(getNameKey);
  const endsWithInitial = getShare(names, ({ text }) => FINAL_INITIAL_PATTERN.test(text)) > 0.6;
  const getRepairedText = memoize((text: string) =>
    lexicon.findMembers(text).isExact ? text : repairName(text, endsWithInitial, lexicon),
  );
  const getText = ({ text, confidence }: PrintedName) =>
    confidence === 1 ? text : getRepairedText(text);
  const spellings = [...groupBy(new Set(names), (name) => getKey(getText(name)))].map(
    ([key, group]) => {
      const best = maxBy(
        group,
        ({ text, confidence }) => confidence + Number(text.includes(" ")),
      ) as PrintedName;
      const confidence = group.reduce((highest, name) => Math.max(highest, name.confidence), 0);
      return {
        key,
        text: [...getText(best)].slice(0, MAX_RAW_NAME_LENGTH).join(""),
        confidence,
        count: group.length,
      };
    },
  );
  const printedMemberIds = new Set(
    spellings.flatMap(({ text }) => lexicon.findMembers(text).memberIds),
  );
  const unprintedMembers = context.members.filter(({ id }) => !printedMemberIds.has(id));

  const correctSpelling = ({ key, text, confidence, count }: (typeof spellings)[number]) => {
    if (
      confidence >= (count > 2 ? MIN_UNMATCHED_CONFIDENCE : CONFIDENT_SPELLING) ||
      confidence === 0 ||
      lexicon.isMember(text)
    )
      return text;
    const isNear = (otherKey: string) =>
      key.length >= 3 && distance(key, otherKey) <= (key.length >= MIN_LONG_NAME_LENGTH ? 2 : 1);
    const candidates = [
      ...spellings
        .filter(
          (other) =>
            other.key !== key &&
            (other.count > count || lexicon.isMember(other.text)) &&
            other.count > 1 &&
            isNear(other.key),
        )
        .map((other) => other.text),
      ...unprintedMembers
        .map(({ displayName }) => displayName)
        .filter((name) => isNear(getKey(name))),
    ];
    return candidates.length === 1 ? (candidates[0] ?? text) : text;
  };
  const corrected = spellings.map((spelling) => ({
    ...spelling,
    rawName: correctSpelling(spelling),
  }));
  const matches = matchNames(
    corrected.map(({ rawName }) => rawName),
    context.members,
    context.nameAliases,
  );
  const people = new Map(
    [...matches].map(([rawName, match]): [string, PersonMatch] => [rawName, { rawName, ...match }]),
  );
  const resolvedByKey = new Map(
    corrected.map(({ key, text, rawName, confidence }): [string, ResolvedPerson] => {
      const match = people.get(rawName) ?? NOBODY.match;
      const resemblesOtherName = () =>
        spellings.some((other) => other.key !== key && distance(other.key, key) === 1);
      const unmatchedThreshold =
        confidence < MIN_NEAR_MISS_CONFIDENCE && resemblesOtherName()
          ? MIN_NEAR_MISS_CONFIDENCE
          : MIN_UNMATCHED_CONFIDENCE;
      const minConfidence = match.memberId ? MIN_MATCHED_CONFIDENCE : unmatchedThreshold;
      const isLongMatch = match.memberId !== null && key.length >= MIN_LONG_NAME_LENGTH;
      return [
        key,
        { match, isLegible: rawName === text && (isLongMatch || confidence >= minConfidence) },
      ];
    }),
  );
  return {
    people: [...people.values()].filter(({ rawName }) => rawName),
    resolvePerson: (name: PrintedName | null) =>
      (name && resolvedByKey.get(getKey(getText(name)))) ?? NOBODY,
  };
}
