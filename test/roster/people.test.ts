import { describe, expect, it } from "vitest";
import { readPhotoTable, readTable } from "./support/tables";

const MEMBERS = ["Anna Berg", "Ben Cole", "Cara Diaz", "Isla Mackenzie"];

/** The rows for Thursday of a sheet that lists `text` there and `names` on the other days. */
function readThursday(read, text, names = "Anna Berg⏎Ben Cole⏎Cara Diaz") {
  const table = `Shift|Mon 8|Tue 9|Wed 10|Thu 11|Fri 12\n09:00-17:00|${names}|${names}|${names}|${text}|${names}`;
  return read(table, { members: MEMBERS }).rows.filter(({ date }) => date === "2027-03-11");
}

describe("a recognized name", () => {
  it.each(["Isia Mackenzie", "I Isla Mackenzie"])("%s is repaired to the member's", (text) => {
    expect(readThursday(readPhotoTable, text)).toMatchObject([
      { rawName: "Isla Mackenzie", isSuggestedMatch: false, uncertainty: null },
    ]);
  });

  it("that is long and one letter from a member's is matched for review", () => {
    expect(readThursday(readPhotoTable, "Isla Mackerzie")).toMatchObject([
      { memberId: "Isla Mackenzie", uncertainty: { reason: "unclearName" } },
    ]);
  });

  it("that fits only a member who is also printed in full is flagged", () => {
    expect(readThursday(readPhotoTable, "Anna B")).toMatchObject([
      { memberId: null, uncertainty: { reason: "unclearName" } },
    ]);
  });
});

describe("a member's name", () => {
  it.each(["1. Anna Berg", "Anna Berg 80%"])("is read from %s", (text) => {
    expect(readThursday(readTable, text)).toMatchObject([{ memberId: "Anna Berg" }]);
  });
});

describe("a name that matches no member", () => {
  it("is trusted when it has the form of the other names", () => {
    expect(readThursday(readTable, "Dev Patel")).toMatchObject([{ uncertainty: null }]);
  });

  it("is flagged when it is one word among full names", () => {
    expect(readThursday(readTable, "Inventur")).toMatchObject([
      { uncertainty: { reason: "unclearName" } },
    ]);
  });

  it("is split when it consists of two first names that the sheet also lists alone", () => {
    expect(readThursday(readTable, "Anna Ben", "Anna⏎Ben")).toMatchObject([
      { rawName: "Anna" },
      { rawName: "Ben" },
    ]);
  });
});

describe("a numbered post among people's names", () => {
  it("is flagged", () => {
    expect(readThursday(readTable, "Springer 2")).toMatchObject([
      { rawName: "Springer 2", uncertainty: { reason: "unclearName" } },
    ]);
  });
});
