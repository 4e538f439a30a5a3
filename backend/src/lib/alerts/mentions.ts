import { groupBy } from "@rotapin/core/collections";
import type { Notice } from "@rotapin/core/schemas/alerts";

// Notices are free text. Recording which names they contain, at the time of writing, lets account
// deletion erase a name even if its owner has changed it since.

/** Display names by user id. */
export type Mentions = Record<string, string>;

/** Matches whole names, longest first, so that "Sam" does not match in "Sam Kerr" or "Samira". */
function buildNamePattern(names: string[]): RegExp {
  const alternatives = names
    .toSorted((first, second) => second.length - first.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${alternatives.join("|")})(?![\\p{L}\\p{N}])`, "gu");
}

export function createMentionFinder(
  people: { userId: string; displayName: string }[],
): (notices: Notice[]) => Mentions {
  const peopleByName = groupBy(people, ({ displayName }) => displayName);
  peopleByName.delete("");
  const pattern = buildNamePattern([...peopleByName.keys()]);
  return (notices) => {
    const mentionedPeople = notices
      .flatMap(({ title, detail = "" }) => `${title}\n${detail}`.match(pattern) ?? [])
      .flatMap((name) => peopleByName.get(name) ?? []);
    return Object.fromEntries(
      mentionedPeople.map(({ userId, displayName }) => [userId, displayName]),
    );
  };
}

export function replaceMention(
  notice: Notice,
  mentions: Mentions,
  { userId, replacement }: { userId: string; replacement: string },
): Notice {
  const pattern = buildNamePattern(Object.values(mentions));
  const replaceName = (text: string) =>
    text.replace(pattern, (name) => (name === mentions[userId] ? replacement : name));
  return {
    ...notice,
    title: replaceName(notice.title),
    detail: notice.detail && replaceName(notice.detail),
  };
}
