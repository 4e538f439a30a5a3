import { matchNames } from "@rotapin/core/names/match";
import { getNameKey } from "@rotapin/core/names/normalize";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const toMembers = (names) => names.map((displayName) => ({ id: displayName, displayName }));
const matchName = (name, members, aliases) =>
  matchNames([name], toMembers(members), aliases).get(name);
const listMemberIds = (names, members) =>
  [...matchNames(names, toMembers(members)).values()].map(({ memberId }) => memberId);

describe("matchNames", () => {
  it.each([
    ["sam kowalski", "Sam Kowalski"],
    ["KOWALSKI, Sam", "Sam Kowalski"],
    ["SAMKOWALSKI", "Sam Kowalski"],
    ["KOWALSKISam", "Sam Kowalski"],
    ["Lukasz Grossmann", "Łukasz Großmann"],
    ["BETHAN ODWYER", "Bethan O’Dwyer"],
    ["SamK", "Sam K."],
    ["ΕΛΕΝΗ", "Ελένη"],
  ])("matches %s to %s exactly", (name, member) => {
    expect(matchName(name, [member, "Dev Patel"])).toEqual({
      memberId: member,
      isSuggestedMatch: false,
    });
  });

  it.each([
    ["Sam", "Sam Kowalski"],
    ["Sam K", "Sam Kowalski"],
    ["S. Kowalski", "Sam Kowalski"],
    ["Dr Sam Kowalski", "Sam K"],
    ["B. MCELVEY", "Bethan McElvey"],
    ["Jrgen Bhmke", "Jürgen Böhmke"],
  ])("suggests %s as %s", (name, member) => {
    expect(matchName(name, [member, "Dev Patel"])).toEqual({
      memberId: member,
      isSuggestedMatch: true,
    });
  });

  it.each([
    ["Ana Berg", "Anna Berg"],
    ["Eric Cole", "Erin Cole"],
    ["Daniela", "Daniel A"],
    ["Sam Z", "Sam Kowalski"],
    ["Sam Zielak", "Sam Kowalski"],
    ["S. K.", "Sam Kowalski"],
    ["Rene", "Renée"],
    ["Nurse 1", "Nurse 12"],
    ["★", "☂"],
  ])("does not match %s to %s", (name, member) => {
    expect(matchName(name, [member]).memberId).toBeNull();
  });

  it("does not match a name that fits two members", () => {
    expect(listMemberIds(["Sam"], ["Sam Kowalski", "Sam Zielak"])).toEqual([null]);
  });

  it("does not match two names to one member", () => {
    expect(listMemberIds(["Sam K", "Sam Z"], ["Sam"])).toEqual([null, null]);
  });

  it("prefers an exact match to a partial one", () => {
    expect(listMemberIds(["Sam", "Sam K"], ["Sam"])).toEqual(["Sam", null]);
  });

  it("applies an alias in any spelling", () => {
    expect(matchName("BIG  JOE", ["Joseph"], { "Big Joe": "Joseph" })).toEqual({
      memberId: "Joseph",
      isSuggestedMatch: false,
    });
  });

  it("ignores the alias of someone who has left", () => {
    expect(matchName("Joe", ["Dev"], { Joe: "Joseph" }).memberId).toBeNull();
  });

  it("never suggests one member for two different names", () => {
    const name = fc
      .array(fc.constantFrom("Sam", "Ana", "Anna", "Berg", "Cole", "B", "C."), {
        minLength: 1,
        maxLength: 3,
      })
      .map((words) => words.join(" "));
    const property = fc.property(fc.array(name), fc.uniqueArray(name), (names, members) => {
      const matches = [...matchNames(names, toMembers(members))];
      for (const [printedName, { memberId }] of matches.filter(
        ([, match]) => match.isSuggestedMatch,
      )) {
        const keys = matches
          .filter(([, match]) => match.memberId === memberId)
          .map(([other]) => getNameKey(other));
        expect(new Set(keys)).toEqual(new Set([getNameKey(printedName)]));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
