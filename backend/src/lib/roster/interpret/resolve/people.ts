import { groupBy, sumBy } from "@rotapin/core/collections";
import { matchNames } from "@rotapin/core/names/match";
import { getNameKey, splitWords } from "@rotapin/core/names/normalize";
import { distance } from "fastest-levenshtein";
import type { PersonMatch, RosterContext } from "../../types";
import type { PrintedName } from "../bind/draft";
import { getShare, maxBy, memoize } from "../collections";
import type { Lexicon } from "../lexicon";
import { FINAL_INITIAL_PATTERN, repairName } from "./name-repair";

export interface ResolvedPerson {
  match: PersonMatch;
  /** False if OCR may have misread the name, or if it may not be a name. */
  isLegible: boolean;
}

const NOBODY: ResolvedPerson = {
  match: { rawName: "", memberId: null, isSuggestedMatch: false },
  isLegible: true,
};
// At this confidence, a near miss is a different name, as Ana is from Anna.
const CONFIDENT_SPELLING = 0.85;
// OCR rarely repeats an error more often.
const MAX_MISREAD_COUNT = 3;
const MIN_UNMATCHED_CONFIDENCE = 0.7;
const MIN_NEAR_MISS_CONFIDENCE = 0.95;
const MIN_MATCHED_CONFIDENCE = 0.3;
const MIN_LONG_NAME_LENGTH = 10;
const MAX_RAW_NAME_LENGTH = 100;
const MIN_FORM_SHARE = 0.1;
const MIN_TYPICAL_NAME_COUNT = 3;

/** One way in which the document spells a name, apart from case, accents and spacing. */
interface Spelling {
  key: string;
  text: string;
  /** The highest among its occurrences. */
  confidence: number;
  count: number;
}

function isNearMiss(key: string, otherKey: string): boolean {
  const maxDistance = key.length >= MIN_LONG_NAME_LENGTH ? 2 : 1;
  return key !== otherKey && key.length >= 3 && distance(key, otherKey) <= maxDistance;
}

/** Returns a function that replaces a doubtful spelling with the only known name that is near it. */
function createSpellingCorrector(
  spellings: Spelling[],
  { members }: RosterContext,
  lexicon: Lexicon,
) {
  const printedIds = new Set(spellings.flatMap(({ text }) => lexicon.findMembers(text).memberIds));
  const unprintedMembers = members
    .filter(({ id }) => !printedIds.has(id))
    .map(({ displayName }) => ({ key: getNameKey(displayName), text: displayName }));

  return ({ key, text, confidence, count }: Spelling): string => {
    if (confidence === 0 || confidence === 1 || lexicon.isMember(text)) return text;
    const isDoubtful = count <= MAX_MISREAD_COUNT && confidence < CONFIDENT_SPELLING;
    const isBetterKnown = (other: Spelling) =>
      other.count > 1 && (other.count > count || lexicon.isMember(other.text));
    // Two people rarely have long names that differ in one letter, but numbered posts do.
    const isLong = key.length >= MIN_LONG_NAME_LENGTH && !/\d/.test(key);
    const candidates = isDoubtful
      ? [...spellings.filter(isBetterKnown), ...unprintedMembers].filter((other) =>
          isNearMiss(key, other.key),
        )
      : unprintedMembers.filter((other) => isLong && distance(key, other.key) === 1);
    return candidates.length === 1 ? (candidates[0]?.text ?? text) : text;
  };
}

/** The number of words, up to three, and the case of the first letter. */
const getNameForm = (text: string) =>
  `${Math.min(3, splitWords(text.replace(/-\p{L}+/gu, "")).length)}:${/^\p{Ll}/u.test(text)}`;

/** Returns a test of whether a name that matches no member is nevertheless a legible name. */
function createUnmatchedNameTest(spellings: Spelling[], lexicon: Lexicon) {
  const memberSpellings = spellings.filter(({ text }) => lexicon.isMember(text));
  const spellingsByForm = groupBy(spellings, ({ text }) => getNameForm(text));
  const occurrenceCount = sumBy(spellings, ({ count }) => count);
  const isCommonForm = memoize(
    (form: string) =>
      sumBy(spellingsByForm.get(form) ?? [], ({ count }) => count) >=
      MIN_FORM_SHARE * occurrenceCount,
  );

  const hasNumberedMembers = memberSpellings.some(({ text }) => /\d/.test(text));

  return ({ key, text, confidence, count }: Spelling): boolean => {
    // Among full names, a single word is half a name or a note, and "Extra 1" is an unfilled post.
    const isTypical = isCommonForm(getNameForm(text)) && (hasNumberedMembers || !/\d/.test(text));
    if (memberSpellings.length >= MIN_TYPICAL_NAME_COUNT && !isTypical) return false;
    if (confidence === 1) return true;
    // Another spelling has claimed the only member that this one fits.
    const isContested = lexicon.findMembers(text).memberIds.length === 1;
    const isMisspelling = (other: Spelling) =>
      distance(other.key, key) === 1 &&
      (confidence < MIN_NEAR_MISS_CONFIDENCE || other.count > 2 * count);
    return confidence >= MIN_UNMATCHED_CONFIDENCE && !isContested && !spellings.some(isMisspelling);
  };
}

/** Matches the printed names of a document to members, treating OCR variants as one person. */
export function resolvePeople(names: PrintedName[], context: RosterContext, lexicon: Lexicon) {
  const endsWithInitial = getShare(names, ({ text }) => FINAL_INITIAL_PATTERN.test(text)) > 0.6;
  const repairText = memoize((text: string) => repairName(text, endsWithInitial, lexicon));
  const getText = ({ text, confidence }: PrintedName) =>
    confidence === 1 ? text : repairText(text);
  const getTextKey = memoize(getNameKey);
  const getKey = (name: PrintedName) => getTextKey(getText(name));
  const spellings = [...groupBy(new Set(names), getKey)].map(([key, group]): Spelling => {
    const best = maxBy(group, ({ text, confidence }) => confidence + Number(text.includes(" ")));
    return {
      key,
      text: [...(best ? getText(best) : "")].slice(0, MAX_RAW_NAME_LENGTH).join(""),
      confidence: group.reduce((highest, name) => Math.max(highest, name.confidence), 0),
      count: group.length,
    };
  });

  const correctSpelling = memoize(createSpellingCorrector(spellings, context, lexicon));
  const matches = matchNames(spellings.map(correctSpelling), context.members, context.nameAliases);
  const people = new Map(
    [...matches].map(([rawName, match]): [string, PersonMatch] => [rawName, { rawName, ...match }]),
  );
  const isLegibleUnmatched = createUnmatchedNameTest(spellings, lexicon);
  const resolveSpelling = (spelling: Spelling): ResolvedPerson => {
    const match = people.get(correctSpelling(spelling)) ?? NOBODY.match;
    const isLegible = match.memberId
      ? spelling.key.length >= MIN_LONG_NAME_LENGTH || spelling.confidence >= MIN_MATCHED_CONFIDENCE
      : isLegibleUnmatched(spelling);
    return { match, isLegible: isLegible && match.rawName === spelling.text };
  };
  const peopleByKey = new Map(
    spellings.map((spelling) => [spelling.key, resolveSpelling(spelling)]),
  );
  return {
    people: [...people.values()].filter(({ rawName }) => rawName),
    resolvePerson: (name: PrintedName | null) => (name && peopleByKey.get(getKey(name))) ?? NOBODY,
  };
}
