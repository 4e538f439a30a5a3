import { getNameKey, splitWords } from "./normalize";

export interface NamedMember {
  id: string;
  displayName: string;
}

export interface NameMatch {
  memberId: string | null;
  /** True for a match by initial or first name, which an admin confirms once. */
  isSuggestedMatch: boolean;
}

export interface MemberCandidates {
  memberIds: string[];
  isExact: boolean;
}

const MAX_NAME_WORDS = 8;
// Below this length, a name without its accented letters is often another name: Renée and Rene.
const MIN_DAMAGED_KEY_LENGTH = 6;

const hasInitial = (words: string[]) => words.some((word) => /^\p{L}$/u.test(word));
const getOrderedKey = (name: string) =>
  splitWords(name.split(",").reverse().join(" ")).join(" ") || name.trim();
const getUnorderedKey = (words: string[]) => [...words].sort().join(" ");
const listRotations = (words: string[]) =>
  words.map((_, index) => [...words.slice(index), ...words.slice(0, index)].join(""));

/** True if the shorter name has a word of the longer one, and its other words match as initials. */
function areNamesCompatible(first: string[], second: string[]): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  const unusedWords = [...longer];
  const consumeWord = (isMatch: (word: string) => boolean) => {
    const index = unusedWords.findIndex(isMatch);
    if (index >= 0) unusedWords.splice(index, 1);
    return index >= 0;
  };
  return shorter
    .filter((word) => !consumeWord((other) => other === word))
    .every((word) => consumeWord((other) => hasInitial([word, other]) && word[0] === other[0]));
}

function indexMembers<Member>(members: Member[], listKeys: (member: Member) => string[]) {
  const index = new Map<string, Member[]>();
  for (const member of members) {
    for (const key of new Set(listKeys(member))) {
      const entries = index.get(key) ?? [];
      entries.push(member);
      index.set(key, entries);
    }
  }
  return (key: string) => index.get(key) ?? [];
}

/**
 * Returns a lookup of the members that one printed name can refer to.
 * `aliases` maps printed names to member ids; an alias counts as an exact match.
 */
export function createMemberFinder(
  members: NamedMember[],
  aliases: Record<string, string> = {},
): (printedName: string) => MemberCandidates {
  const entries = members.map((member) => ({ ...member, words: splitWords(member.displayName) }));
  const aliasIds = new Map(Object.entries(aliases).map(([name, id]) => [getNameKey(name), id]));
  const findById = indexMembers(entries, ({ id }) => [id]);
  const findByOrderedKey = indexMembers(entries, (entry) => [getOrderedKey(entry.displayName)]);
  const findByUnorderedKey = indexMembers(entries, ({ words }) => [getUnorderedKey(words)]);
  const findByRotation = indexMembers(entries, ({ words }) => listRotations(words));
  const findByWord = indexMembers(entries, ({ words }) => words.filter((word) => /\D./.test(word)));
  const findWithoutAccentedLetters = indexMembers(entries, ({ displayName }) =>
    /[^ -~]/.test(displayName)
      ? listRotations(splitWords(displayName.normalize("NFC").replace(/[^ -~]/g, "")))
      : [],
  );

  return (printedName) => {
    const words = splitWords(printedName);
    const key = getNameKey(printedName);
    const unspacedMatches = findByRotation(key);
    const exactMatches = [
      findById(aliasIds.get(key) ?? ""),
      findByOrderedKey(getOrderedKey(printedName)),
      words.length > 0 ? findByUnorderedKey(getUnorderedKey(words)) : [],
      // Spacing is significant next to an initial: "Daniela" is not "Daniel A".
      unspacedMatches.filter((entry) => hasInitial(entry.words) === hasInitial(words)),
    ].find((matches) => matches.length > 0);
    if (exactMatches) return { memberIds: exactMatches.map(({ id }) => id), isExact: true };
    if (words.length > MAX_NAME_WORDS) return { memberIds: [], isExact: false };

    const partialMatches = [
      ...words.flatMap(findByWord).filter((entry) => areNamesCompatible(words, entry.words)),
      ...(printedName === printedName.toUpperCase() ? unspacedMatches : []),
      ...(key.length >= MIN_DAMAGED_KEY_LENGTH ? findWithoutAccentedLetters(key) : []),
    ];
    return { memberIds: [...new Set(partialMatches.map(({ id }) => id))], isExact: false };
  };
}

/**
 * Matches all the names of one sheet to members, keyed by printed name. A unique exact match wins.
 * Otherwise a name that fits two members is unmatched, and so are two names that fit one member.
 */
export function matchNames(
  printedNames: string[],
  members: NamedMember[],
  aliases: Record<string, string> = {},
): Map<string, NameMatch> {
  const findMembers = createMemberFinder(members, aliases);
  const claims = [...new Set(printedNames)].map((name) => {
    const { memberIds, isExact } = findMembers(name);
    const memberId = memberIds.length === 1 ? (memberIds[0] ?? null) : null;
    return { name, key: getNameKey(name), memberId, isExact };
  });
  const findClaims = indexMembers(claims, ({ memberId }) => (memberId ? [memberId] : []));

  return new Map(
    claims.map(({ name, key, memberId, isExact }): [string, NameMatch] => {
      if (memberId === null || isExact) return [name, { memberId, isSuggestedMatch: false }];
      const isContested = findClaims(memberId).some((claim) => claim.key !== key);
      return [name, { memberId: isContested ? null : memberId, isSuggestedMatch: !isContested }];
    }),
  );
}
