import { getNameKey } from "../names/normalize";
import type { Person } from "./types";

export type GetPersonKey = (person: Person) => string;

/** Keys are equal for a member and for any printed name that `sheetPeople` maps to that member. */
export function createPersonKeyGetter(sheetPeople: Person[]): GetPersonKey {
  const memberIds = new Map(sheetPeople.map(({ name, memberId }) => [getNameKey(name), memberId]));
  // A sheet without names belongs to one person, but the team's open shifts do not.
  memberIds.delete("");
  return ({ memberId, name }) => {
    if (memberId) return memberId;
    const nameKey = getNameKey(name);
    return memberIds.get(nameKey) ?? `name:${nameKey}`;
  };
}

export function hasSameName(first: Person, second: Person): boolean {
  return getNameKey(first.name) === getNameKey(second.name);
}

export function isSamePerson(first: Person, second: Person): boolean {
  if (first.memberId !== second.memberId) return false;
  return first.memberId !== null || hasSameName(first, second);
}
