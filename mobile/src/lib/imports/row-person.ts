import { getNameKey } from "@rotapin/core/names/normalize";
import type { ImportName, ImportRow, RowValues } from "@rotapin/core/schemas/imports";
import type { Member } from "@rotapin/core/schemas/teams";
import { formatPersonName } from "./format";

type RowPerson = Pick<RowValues, "rawName" | "memberId">;
type MatchedPerson = Pick<ImportRow, "rawName" | "matchedUserId">;

/** The person fields that leave a row as it is, still following its name if it did before. */
export function getUnchangedPerson(
  { rawName, matchedUserId }: MatchedPerson,
  names: ImportName[],
): RowPerson {
  const name = names.find((other) => getNameKey(other.rawName) === getNameKey(rawName));
  return { rawName, memberId: name?.memberId === matchedUserId ? null : matchedUserId };
}

export function getPersonOptionValue({ rawName, matchedUserId }: MatchedPerson): string {
  return matchedUserId ?? `name:${getNameKey(rawName)}`;
}

/** Whom `row` can be given to: the members, the sheet's unmatched names, or no one. */
export function listPersonOptions(row: MatchedPerson, members: Member[], names: ImportName[]) {
  const people = [
    ...members.map(({ userId, displayName }) => ({ rawName: displayName, memberId: userId })),
    ...names.filter(({ rawName, memberId }) => rawName && !memberId),
    { rawName: "", memberId: null },
  ];
  return people.map(({ rawName, memberId }) => {
    const value = getPersonOptionValue({ rawName, matchedUserId: memberId });
    const person =
      value === getPersonOptionValue(row) ? getUnchangedPerson(row, names) : { rawName, memberId };
    return { value, label: formatPersonName(rawName), person };
  });
}
