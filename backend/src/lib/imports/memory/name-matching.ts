import { matchNames, type NameMatch } from "@rotapin/core/names/match";
import { getNameKey } from "@rotapin/core/names/normalize";
import type { ImportName } from "@rotapin/core/schemas/imports";
import { groupBy } from "@rotapin/core/collections";
import type { TeamMemory } from "./queries";

type ResolvedName = Omit<ImportName, "rowCount">;

export function getMemberAliases(aliases: TeamMemory["aliases"]): Record<string, string> {
  return Object.fromEntries(
    aliases.flatMap(({ printedName, userId }) => (userId ? [[printedName, userId]] : [])),
  );
}

/**
 * Matches the printed names of one sheet to the team's current members, keyed by name key. The
 * reader's own match, which also covers misread letters, applies where the text gives none.
 */
export function resolveNames(
  people: ({ rawName: string } & Partial<NameMatch>)[],
  { members, aliases }: TeamMemory,
): Map<string, ResolvedName> {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const membersByNameKey = groupBy(members, ({ displayName }) => getNameKey(displayName));
  const aliasesByKey = new Map(aliases.map((alias) => [alias.key, alias]));
  const rawNames = people.map(({ rawName }) => rawName).filter(Boolean);
  const matches = matchNames(rawNames, members, getMemberAliases(aliases));
  const matchedIds = new Set([...matches.values()].map(({ memberId }) => memberId));

  function resolveName({ rawName, ...readerMatch }: (typeof people)[number]): ResolvedName {
    const textMatch = matches.get(rawName);
    const isReaderMatchUsable = readerMatch.memberId && !matchedIds.has(readerMatch.memberId);
    const match = !textMatch?.memberId && isReaderMatchUsable ? readerMatch : textMatch;
    const member = membersById.get(match?.memberId ?? "");
    const alias = aliasesByKey.get(getNameKey(rawName));
    const isNewMember = ({ joinedAt }: { joinedAt: string }) =>
      alias !== undefined && joinedAt > alias.answeredAt.toISOString();
    // A remembered name fits two members once someone with exactly that name joins.
    const isContested = alias?.userId && membersByNameKey.get(alias.key)?.some(isNewMember);

    if (alias?.userId === null && !(member && isNewMember(member))) {
      return { rawName, memberId: null, status: "unassigned" };
    }
    if (!member || isContested) return { rawName, memberId: null, status: "unknown" };
    return {
      rawName,
      memberId: member.id,
      status: match?.isSuggestedMatch ? "suggested" : "matched",
    };
  }

  return new Map(people.map((person) => [getNameKey(person.rawName), resolveName(person)]));
}
