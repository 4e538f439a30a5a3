import { describe, expect, it } from "vitest";
import { GRID_LAYOUTS } from "./support/grid-layouts";
import { LIST_LAYOUTS } from "./support/list-layouts";
import { formatRows, FOUR_SHIFTS, readPhotoTable, readTable } from "./support/tables";

describe.each(Object.entries({ ...GRID_LAYOUTS, ...LIST_LAYOUTS }))("%s", (_, table) => {
  it("reads from a spreadsheet", () => {
    expect(formatRows(readTable(table))).toEqual(FOUR_SHIFTS);
  });

  it("reads from a photo", () => {
    expect(formatRows(readPhotoTable(table))).toEqual(FOUR_SHIFTS);
  });

  it("reads before anyone on it has joined the team", () => {
    expect(formatRows(readTable(table, { members: ["Dev Patel"] }))).toEqual(FOUR_SHIFTS);
  });
});
