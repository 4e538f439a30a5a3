import { hasDrawnFrames } from "@rotapin/backend/lib/roster/image/drawn-frames";
import { describe, expect, it } from "vitest";
import {
  createBox,
  createCellBox,
  createGridRules,
  findCell,
  recoverLayout,
  ROW_HEIGHT,
} from "./support/layouts";
import { formatRows, HEADER, readCell, readPhotoTable, readTable } from "./support/tables";

describe("text that resembles a part of a shift", () => {
  it("gives no times from the digits of a UUID", () => {
    const table =
      "Name|Reference|Date|Start|End\nAnna|ab12cd34-e5f9-17ab-c0de-f1e2d3c4b5a6|2027-03-08|10:00|18:00";
    expect(formatRows(readTable(table))).toEqual(["Anna 03-08 10:00-18:00"]);
  });

  it("keeps the column headings after a row that lists a break", () => {
    const table = `
      Name|Date|Start|End|Break name|Break start|Break end
      Anna|2027-03-08|09:00|17:00|Paid break|11:00|11:15
      ||||Unpaid break|13:00|13:30
      Ben|2027-03-09|10:00|18:00|Paid break|12:00|12:15`;
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-08 09:00-17:00",
      "Ben 03-09 10:00-18:00",
    ]);
  });

  it("does not take Open/close for the heading of evening shifts", () => {
    expect(formatRows(readTable(`${HEADER}\nAnna|9-5\nOpen/close\nBen|7-3`))).toContain(
      "Ben 03-08 07:00-15:00",
    );
  });

  it("does not take Day notes for the heading of day shifts", () => {
    expect(formatRows(readTable(`${HEADER}\nDay notes\nAnna|6:00-9:00pm\nBen|9-5`))).toContain(
      "Anna 03-08 18:00-21:00",
    );
  });

  it("starts an overnight 12-8 at midnight", () => {
    expect(readCell("OVN 12-8").rows).toMatchObject([{ start: "00:00", end: "08:00" }]);
  });

  it("flags a start and an end that have Off in the role column", () => {
    const table = "Name|Mon 8|||Tue 9|||Wed 10\nAnna|09:00|17:00|OFF|09:00|17:00|Bar";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-08 09:00-17:00 unclearTime",
      "Anna 03-09 09:00-17:00",
    ]);
  });

  it.each(["Monday⏎Monday, March 8, 2027", "Monday Monday, March 8, 2027", "Monday, March 8,2027"])(
    "reads the heading %s as one day",
    (heading) => {
      const table = `${heading}\nAnna Berg|9:00 am|5:00 pm\nTuesday, March 9, 2027\nBen Cole|9:00 am|5:00 pm`;
      expect(readPhotoTable(table)).toMatchObject({
        dates: ["2027-03-08", "2027-03-09"],
        rows: [{ date: "2027-03-08" }, { date: "2027-03-09" }],
      });
    },
  );

  it("pairs the times under End with those under an illegible heading", () => {
    const table =
      "Name|Date|Cl i Ctrt|Shift End\nAnna|8 Mar 2027|9:00 am|5:00 pm\nBen|9 Mar 2027|1:00 pm|9:00 pm";
    expect(formatRows(readPhotoTable(table))).toEqual([
      "Anna 03-08 09:00-17:00",
      "Ben 03-09 13:00-21:00",
    ]);
  });

  it("does not take a button for a person", () => {
    const table = "Mon 8 Mar|09:00-17:00|View Details\nTue 9 Mar|10:00-18:00|Add Expense";
    expect(formatRows(readPhotoTable(table))).toEqual(["03-08 09:00-17:00", "03-09 10:00-18:00"]);
  });

  it("keeps a first day whose date shares its cell with other text", () => {
    const table =
      "Name|Stocktake⏎8 Mar 2027|9 Mar 2027|10 Mar 2027|11 Mar 2027\nAnna|9-5|9-5|9-5|9-5";
    expect(readTable(table).rows.map(({ date }) => date)).toContain("2027-03-08");
  });
});

describe("a photographed list whose times are level with the next name", () => {
  it("pairs names and times by order, for review", () => {
    const table = `
      Monday 8 March
      Anna Berg⏎Ben Cole|09:00-17:00
      Cara Diaz|10:00-18:00
      |11:00-19:00
      Tuesday 9 March
      Anna Berg|12:00-20:00`;
    expect(formatRows(readPhotoTable(table))).toEqual([
      "Anna Berg 03-08 09:00-17:00 unclearName",
      "Anna Berg 03-09 12:00-20:00",
      "Ben Cole 03-08 10:00-18:00 unclearName",
      "Cara Diaz 03-08 11:00-19:00 unclearName",
    ]);
  });
});

describe("hasDrawnFrames", () => {
  const createGuides = (count, pitch, slope) =>
    Array.from({ length: count }, (_, index) => ({
      from: { x: 0, y: index * pitch },
      to: { x: 10, y: index * pitch + 10 * slope },
      deviation: 0.04,
    }));

  it.each([
    ["a few level edges around slanted text", createGuides(4, 14, 0), true],
    ["edges that slant with the text", createGuides(4, 14, 0.05), false],
    ["a level rule under every line", createGuides(20, 2, 0), false],
  ])("classifies %s", (_, edges, expected) => {
    expect(hasDrawnFrames(edges, createGuides(20, 2, 0.05), (point) => point)).toBe(expected);
  });
});

describe("a banner across the first columns of a screenshot", () => {
  it("does not join the names with the first day", () => {
    const rowBoxes = ["Anna", "Ben", "Cara", "Dev", "Eli"].flatMap((name, index) => [
      createCellBox(name, index + 1, 0),
      ...[1, 2, 3, 4].flatMap((columnIndex) => [
        createCellBox("9:00-17:00", index + 0.75, columnIndex),
        createCellBox("Kitchen", index + 1.25, columnIndex),
      ]),
    ]);
    const bannerBoxes = [
      createBox("Two drafts are waiting", 20, ROW_HEIGHT / 2),
      ...[2, 3, 4].map((columnIndex) => createCellBox("Publish", 0, columnIndex)),
    ];
    const [table] = recoverLayout([...bannerBoxes, ...rowBoxes], {
      horizontal: createGridRules(6, 5).horizontal,
    }).tables;
    expect(findCell(table, "Anna")).toMatchObject({ lines: [{ text: "Anna" }] });
  });
});
