import { uncertaintySchema } from "@rotapin/core/schemas/roster";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { GRID_LAYOUTS } from "./support/grid-layouts";
import { LIST_LAYOUTS } from "./support/list-layouts";
import {
  formatRows,
  HEADER,
  parseSheet,
  readCell,
  readPhotoTable,
  readSheets,
  readTable,
} from "./support/tables";

describe("a sheet", () => {
  it("flags the person whose hours differ from the printed total", () => {
    const table = `${HEADER}|Total\nAnna|9-5|||7.5\nBen|9-4|||6.5\nCara|8-5|||8.5\nDev|9-3|||7.5`;
    expect(formatRows(readTable(table)).filter((row) => row.includes("totalMismatch"))).toEqual([
      "Dev 03-08 09:00-15:00 totalMismatch",
    ]);
  });

  it("gives an unlabeled row to the person above it", () => {
    expect(formatRows(readCell("9-12\n|14-18"))).toEqual([
      "Anna 03-08 09:00-12:00",
      "Anna 03-08 14:00-18:00",
    ]);
  });

  it("leaves a row of open shifts unassigned", () => {
    expect(formatRows(readCell("9-5\nOpen shifts|2-10"))).toEqual([
      "03-08 14:00-22:00",
      "Anna 03-08 09:00-17:00",
    ]);
  });

  it("reports the shifts of a name that is struck out", () => {
    expect(readCell("OFF\n~Ben|9-5")).toMatchObject({
      rows: [],
      unreadCells: [{ kind: "struckOut", rawName: "Ben" }],
    });
  });

  it("reports the shifts of a grid whose dates are cut off", () => {
    expect(readPhotoTable("Anna|9-5|OFF\nBen|OFF|2-10").unreadCells).toMatchObject([
      { rawName: "Anna", date: null },
      { rawName: "Ben", date: null },
    ]);
  });

  it("asks for the times of a band that has only a name", () => {
    expect(readTable("|Mon 8|Tue 9|Wed 10\nEarly|Anna\nLate||Ben").unreadCells).toMatchObject([
      { kind: "unknownCode", rawText: "Early", rawName: "Anna" },
      { kind: "unknownCode", rawText: "Late", rawName: "Ben" },
    ]);
  });

  it("separates the names that share a cell", () => {
    const { rows } = readTable("|Mon 8|Tue 9|Wed 10\n9-5|Anna, Ben & Dev|Cara / Eli");
    expect(rows.map(({ rawName }) => rawName)).toEqual(["Anna", "Ben", "Dev", "Cara", "Eli"]);
  });

  it("joins the hourly slots of one person", () => {
    const table = "|Mon 8|Tue 9|Wed 10\n11:00|Anna\n12:00|Anna\n1:00|Anna, Ben\n2:00|Ben";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-08 11:00-14:00",
      "Ben 03-08 13:00-15:00",
    ]);
  });

  it("reads one day from its title", () => {
    const table =
      "Daily lineup for Monday 8 March 2027\nName|Start|End\nAnna|9:00|17:00\nBen|14:00|22:00";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-08 09:00-17:00",
      "Ben 03-08 14:00-22:00",
    ]);
  });

  it("reads marks along a timeline of hours", () => {
    const table = "Monday 8 March 2027\nStaff|8|9|10|11|12|13\nAnna||x|x|x\nBen||||x|x|x";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-08 09:00-12:00",
      "Ben 03-08 11:00-14:00",
    ]);
  });

  it("does not give an event above the first row to the first person", () => {
    expect(formatRows(readTable(`${HEADER}\n||7-9pm\nAnna|9-5\nBen|OFF`))).toEqual([
      "Anna 03-08 09:00-17:00",
    ]);
  });

  it("reads one row for each week", () => {
    const table = "Week|Mon|Tue|Wed\n08/03/2027|9-5\n15/03/2027|off|9-5";
    expect(formatRows(readTable(table))).toEqual(["03-08 09:00-17:00", "03-16 09:00-17:00"]);
  });

  it("continues a grid on a page that has no header", () => {
    const pages = [`${HEADER}\nAnna|9-5`, "Ben|||2-10"].map((text, pageIndex) => {
      const sheet = parseSheet(text);
      for (const cell of sheet.tables[0].cells)
        cell.region = {
          pageIndex,
          left: cell.columnIndex / 4,
          top: cell.rowIndex / 10,
          width: 0.25,
          height: 0.1,
        };
      return sheet;
    });
    expect(formatRows(readSheets(pages))).toEqual([
      "Anna 03-08 09:00-17:00",
      "Ben 03-10 14:00-22:00",
    ]);
  });

  it("learns no legend from the cells of its grid", () => {
    const table = "Name|Mon 8|Tue 9|Wed 10|Thu 11\nAnna||T|9-5\nBen|T|||T";
    expect(formatRows(readTable(table))).toEqual(["Anna 03-10 09:00-17:00"]);
  });

  it("does not take a person's row for a legend entry", () => {
    const table = `${HEADER}\nAnna|T|9-5\nBen|||T`;
    expect(formatRows(readTable(table))).toEqual(["Anna 03-09 09:00-17:00"]);
  });

  it("does not take a period in its title for a legend entry", () => {
    const sheet = parseSheet(`${HEADER}\nAnna|3⏎10`);
    sheet.captions = parseSheet("3/8-3/14").tables[0].cells[0].lines;
    expect(formatRows(readSheets([sheet]))).toEqual(["Anna 03-08 15:00-22:00"]);
  });

  it("does not switch to the 24-hour clock for one misread hour", () => {
    const rows = formatRows(readPhotoTable(`${HEADER}\nAnna|2:45-10:15|3:00-9:15|15-9:30`));
    expect(rows).toContain("Anna 03-08 14:45-22:15");
  });

  it("does not read a code and the balance beside it as a range", () => {
    const legend = { R1: { start: "06:00", end: "14:00" } };
    const { rows } = readTable(`${HEADER}|+/-\nAnna||R1|R1|-19.20\nBen|R1`, { legend });
    expect(rows.map(({ start }) => start)).toEqual(["06:00", "06:00", "06:00"]);
  });

  it("expands a range of weekdays", () => {
    expect(readTable("Anna: Mon-Wed 9-5, Sat 10-2").rows.map(({ date }) => date.slice(8))).toEqual([
      "08",
      "09",
      "10",
      "13",
    ]);
  });

  it("for one person takes the name from its title", () => {
    const table =
      "Schedule for Anna Berg\nMon 8 Mar|9:00 AM - 5:00 PM|Harbour Street\nTue 9 Mar|Not scheduled";
    expect(formatRows(readTable(table))).toEqual(["Anna Berg 03-08 09:00-17:00"]);
  });

  it("for one person can have no name", () => {
    const table = "date|start|end\n2027-03-08|07:00|16:00\n2027-03-09|08:00|16:00";
    expect(formatRows(readTable(table))).toEqual(["03-08 07:00-16:00", "03-09 08:00-16:00"]);
  });

  it("keeps the times in a notes column as a note", () => {
    const table = "Name|Date|Shift|Notes\nAnna|8/3/2027|9-5|Dentist 6-7pm";
    expect(readTable(table).rows).toMatchObject([{ start: "09:00", notes: "Dentist 6-7pm" }]);
  });

  it("applies a remembered name", () => {
    const { rows } = readTable(`${HEADER}\nChef|9-5`, { nameAliases: { chef: "Ben Cole" } });
    expect(rows).toMatchObject([{ rawName: "Chef", memberId: "Ben Cole", uncertainty: null }]);
  });

  it.each([
    [
      "opening hours",
      "The Tin Heron\nOpening hours\nMonday|9:30-20:00\nTuesday|8:00-20:00\nWednesday|8:00-20:00",
    ],
    [
      "untitled opening hours",
      "Bäckerei Huber\nMo-Fr|7:00-18:00\nSamstag|7:00-13:00\nSonntag|geschlossen",
    ],
    ["a menu", "Lunch, Mon-Fri 12-3\nSunday roast|13.00\nWings (6-8 pieces)|16.00"],
    [
      "a class timetable",
      "|Monday|Tuesday|Wednesday\n9:00-10:00|Yoga|Spin|Pilates\n10:00-11:00|Zumba|Yoga|Spin",
    ],
  ])("with %s has no rows", (_, table) => {
    expect(readPhotoTable(table)).toMatchObject({ rows: [], unreadCells: [] });
  });

  it("of shuffled cells yields only valid rows", () => {
    const texts = Object.values({ ...GRID_LAYOUTS, ...LIST_LAYOUTS });
    const cell = fc.constantFrom(...new Set(texts.flatMap((text) => text.split(/[|\n]/))));
    const property = fc.property(
      fc.constantFrom(...texts),
      fc.array(fc.tuple(fc.nat(), cell)),
      fc.constantFrom(readTable, readPhotoTable),
      (text, edits, read) => {
        const parts = text.split(/([|\n])/);
        for (const [index, replacement] of edits)
          parts[(2 * index) % (parts.length + 1)] = replacement;
        for (const row of read(parts.join("")).rows) {
          uncertaintySchema.parse({
            reason: "unclearTime",
            alternatives: [row, ...(row.uncertainty?.alternatives ?? [])],
          });
          expect(row.uncertainty === null).toBe(row.confidence >= 0.7);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 400 });
  });
});

describe("a list that is grouped by time band", () => {
  it("gives each row the band above it", () => {
    const table = [
      "Opening 06:00-14:00",
      "Mon 8 Mar|Anna",
      "Tue 9 Mar|Ben",
      "Closing 14:00-22:00",
      "Mon 8 Mar|Ben",
      "Tue 9 Mar|Anna",
    ];
    expect(formatRows(readTable(table.join("\n")))).toEqual([
      "Anna 03-08 06:00-14:00",
      "Anna 03-09 14:00-22:00",
      "Ben 03-08 14:00-22:00",
      "Ben 03-09 06:00-14:00",
    ]);
  });
});

describe("a date that is years from the upload", () => {
  it("is flagged", () => {
    expect(readTable("Name|Date|Shift\nAnna|2021-03-08|09:00-17:00").rows).toMatchObject([
      { date: "2021-03-08", uncertainty: { reason: "unclearDate" } },
    ]);
  });
});
