import { describe, expect, it } from "vitest";
import { formatRows, parseSheet, readSheets, readTable } from "./support/tables";

const createGrid = (early, late) => `
  Name|Mon 8|Tue 9|Wed 10|Thu 11
  Anna|${early}|${late}
  Ben||${early}|${early}`;
const EXPECTED_ROWS = [
  "Anna 03-08 07:00-15:00",
  "Anna 03-09 14:00-22:00",
  "Ben 03-09 07:00-15:00",
  "Ben 03-10 07:00-15:00",
];

describe("a legend", () => {
  it.each([
    "E: 07:00-15:00 L: 14:00-22:00",
    "Shift E: 7-15, Shift L: 14-22",
    "E 07:00-15:00 Early L 14:00-22:00 Late",
    "07:00-15:00 (E) 14:00-22:00 (L)",
    "E: Early shift on the main ward 7-15\nL: Late shift on the main ward 14-22",
    "Early 7-15, Late 14-22",
  ])("is read from the caption %j", (text) => {
    const sheet = parseSheet(createGrid("E", "L"));
    sheet.captions = parseSheet(text).tables[0].cells.flatMap(({ lines }) => lines);
    expect(formatRows(readSheets([sheet]))).toEqual(EXPECTED_ROWS);
  });

  it.each([
    "E|0700|1500\nL|1400|2200",
    "E⏎07:00-15:00|L⏎14:00-22:00",
    "E|7|15\nL|14|22",
    "E||Early||7am-3pm\nL||Late||2pm-10pm",
    "07:00-15:00|E\n14:00-22:00|L",
    "E|07:00|15:00|L|14:00|22:00",
    "Code|E|L\nStart|07:00|14:00\nEnd|15:00|22:00",
    "Code|Hours|Start|End\nE|08:00|07:00|15:00\nL|08:00|14:00|22:00",
    "Code|Start|Break start|Break end|End\nE|07:00|11:00|11:30|15:00\nL|14:00|18:00|18:30|22:00",
  ])("is read from the cells %j", (legend) => {
    expect(formatRows(readTable(`${createGrid("E", "L")}\n${legend}`))).toEqual(EXPECTED_ROWS);
  });

  it("can have numbers as codes", () => {
    const table = `${createGrid("1", "2")}\n|\n|1|07:00|15:00\n|2|14:00|22:00`;
    expect(formatRows(readTable(table))).toEqual(EXPECTED_ROWS);
  });

  it("gives no shift from the times of a code that nobody works", () => {
    const table = `${createGrid("E", "L")}\nE|07:00-15:00\nL|14:00-22:00\nN|22:00-06:00`;
    expect(formatRows(readTable(table))).toEqual(EXPECTED_ROWS);
  });

  it.each([
    ["O1", "01"],
    ["01", "O1"],
  ])("with the code %s explains the cell %s", (legendCode, gridCode) => {
    const table = `${createGrid(gridCode, "C1")}\n${legendCode}|7:00-15:00\nC1|14:00-22:00`;
    expect(formatRows(readTable(table))).toEqual(EXPECTED_ROWS);
  });

  it.each(["E = 7-15, Q = Day off", "E|7-15\nQ|Annual leave"])(
    "%j defines Q as time off",
    (legend) => {
      const { rows, unreadCells } = readTable(`${createGrid("E", "Q")}\n${legend}`);
      expect({ rowCount: rows.length, unreadCells }).toEqual({ rowCount: 3, unreadCells: [] });
    },
  );

  it("is not read from a list of day numbers and times", () => {
    const rows = Array.from({ length: 14 }, (_, index) => `${index + 1}|09:00|17:00|8`);
    expect(readTable(`March 2027\nDay|Start|End|Hours\n${rows.join("\n")}`).rows).toHaveLength(14);
  });

  it("is not read from a row of end times that starts with a code", () => {
    const table =
      "Name|Mon 8|Tue 9|Wed 10\nAnna|T|09:00|10:00\n|T|17:00|18:00\nBen|08:00|T\n|16:00";
    expect(
      readTable(table)
        .rows.map(({ end }) => end)
        .sort(),
    ).toEqual(["16:00", "17:00", "18:00"]);
  });

  it("is not read from people with short names who are not members yet", () => {
    const table = `
      Monday 8 March 2027
      Name|Position|In|Out
      Cara Diaz|Server|9:30 AM|5:30 PM
      Eli Novak|Server|7:00 AM|3:00 PM`;
    expect(readTable(table, { members: [] }).rows).toHaveLength(2);
  });

  it("is not read from bands whose initials are also weekdays", () => {
    const table = `
      ||Mañana|Tarde
      ||07:00-15:00|14:00-22:00
      L|8/3/2027|Anna|Ben
      M|9/3/2027|Ben|Anna
      M|10/3/2027|Anna|Ben`;
    expect(readTable(table).rows).toHaveLength(6);
  });
});
