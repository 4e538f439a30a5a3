import { describe, expect, it } from "vitest";
import { GRID_LAYOUTS } from "./support/grid-layouts";
import { LIST_LAYOUTS } from "./support/list-layouts";
import { formatRows, readPhotoTable, readTable } from "./support/tables";

const EXPECTED_ROWS = [
  "Anna Berg 03-08 09:00-17:00",
  "Anna Berg 03-10 14:00-22:00",
  "Ben Cole 03-08 14:00-22:00",
  "Ben Cole 03-09 09:00-17:00",
];

describe.each(Object.entries({ ...GRID_LAYOUTS, ...LIST_LAYOUTS }))("%s", (_, table) => {
  it("reads from a spreadsheet", () => {
    expect(formatRows(readTable(table))).toEqual(EXPECTED_ROWS);
  });

  it("reads from a photo", () => {
    expect(formatRows(readPhotoTable(table))).toEqual(EXPECTED_ROWS);
  });

  it("reads before anyone on it has joined the team", () => {
    expect(formatRows(readTable(table, { members: ["Dev Patel"] }))).toEqual(EXPECTED_ROWS);
  });
});
