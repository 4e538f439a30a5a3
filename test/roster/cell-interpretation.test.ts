import { describe, expect, it } from "vitest";
import { formatRows, HEADER, parseSheet, readCell, readSheets, readTable } from "./support/tables";

describe("a cell", () => {
  it("can hold a split shift", () => {
    expect(formatRows(readCell("10-2 / 6-10"))).toEqual([
      "Anna 03-08 10:00-14:00",
      "Anna 03-08 18:00-22:00",
    ]);
  });

  it.each(["18:00-26:00", "18⏎26"])("with %s ends on the next day", (text) => {
    expect(formatRows(readCell(text))).toEqual(["Anna 03-08 18:00-02:00 unclearTime"]);
  });

  it("with a range of days above 24 is no shift", () => {
    expect(readCell("22-28").rows).toEqual([]);
  });

  it("can hold whole hours with a unit on two lines", () => {
    expect(formatRows(readCell("7h⏎14h"))).toEqual(["Anna 03-08 07:00-14:00"]);
  });

  it.each(["9-5 holiday cover", "9-5 leave early", "9-5 Personal Care"])(
    "with %s is a shift",
    (text) => {
      expect(formatRows(readCell(text))).toEqual(["Anna 03-08 09:00-17:00"]);
    },
  );

  it("gives its role and its place on the sheet", () => {
    expect(readCell("9-5⏎Shift Lead").rows).toMatchObject([
      { roleLabel: "Shift Lead", rawText: "9-5", cellReference: "B2" },
    ]);
  });

  it("is flagged with the other reading when am or pm stays open", () => {
    expect(readCell("6-12").rows).toMatchObject([
      {
        start: "06:00",
        uncertainty: {
          reason: "ambiguousMeridiem",
          alternatives: [{ start: "18:00", end: "00:00" }],
        },
      },
    ]);
  });

  it("takes am or pm from the team's past shifts", () => {
    const pastShifts = [{ memberId: null, start: "18:00", end: "00:00" }];
    expect(formatRows(readCell("6-12", { pastShifts }))).toEqual(["Anna 03-08 18:00-00:00"]);
  });

  it("takes am or pm from its row's label", () => {
    expect(formatRows(readTable("||Mon 8|Tue 9|Wed 10\nAnna|NIGHT|7-11"))).toEqual([
      "Anna 03-08 19:00-23:00",
    ]);
  });

  it("takes a third shift for a night", () => {
    expect(readCell("10-6⏎Third shift").rows).toMatchObject([{ start: "22:00", end: "06:00" }]);
  });

  it("has no end when it ends with an unknown word", () => {
    expect(readCell("5-close").rows).toMatchObject([
      { start: "17:00", end: null, endWord: "close", uncertainty: { reason: "missingEnd" } },
    ]);
  });

  it("ends at the remembered time of a word", () => {
    expect(formatRows(readCell("5-Close", { timeWords: { close: "23:30" } }))).toEqual([
      "Anna 03-08 17:00-23:30",
    ]);
  });

  it.each([
    ["845-17015", "unclearTime"],
    ["9:00-17:30{0.3}", "unclearTime"],
    ["1500-2{0.99}", "unclearTime"],
    ["9 or 10-5", "unclearTime"],
    ["9-5 TBC", "unclearTime"],
    ["OFF 9-5", "unclearTime"],
    ["4pm-12pm", "unclearTime"],
    ["7-3AMDEL", "unclearTime"],
    ["9-5 (Ben)", "unclearName"],
    ["06:00-23:00", "unusualDuration"],
    ["~9-5⏎10-6", "struckOut"],
  ])("with %s is flagged as %s", (text, reason) => {
    expect(readCell(text).rows).toMatchObject([{ uncertainty: { reason } }]);
  });

  it.each([
    ["N", "unknownCode"],
    ["T/L", "unknownCode"],
    ["97#-%{0.3}", "illegible"],
    ["{0}", "illegible"],
    ["~9-5", "struckOut"],
  ])("with %s is reported as %s", (text, kind) => {
    const legend = { L: { start: "14:00", end: "22:00" } };
    expect(readCell(text, { legend })).toMatchObject({
      rows: [],
      unreadCells: [{ kind, rawName: "Anna", date: "2027-03-08" }],
    });
  });

  it.each(["OFF", "-", "A/L", "Holiday 9-5", "Personal⏎9am-5pm", "00:00-00:00", "Urlaub", "U"])(
    "with %s is neither a shift nor a question",
    (text) => {
      expect(readCell(text, { legend: { U: null } })).toMatchObject({
        rows: [],
        unreadCells: [],
        people: [{ rawName: "Anna" }],
      });
    },
  );

  it("uses the printed legend in preference to the remembered one", () => {
    const result = readCell("N\nN = Night 11-7", {
      legend: { N: { start: "21:00", end: "07:00" } },
    });
    expect(formatRows(result)).toEqual(["Anna 03-08 23:00-07:00"]);
  });

  it.each([
    ["LD ICU", "07:00-19:00"],
    ["LD from 9:30", "09:30-19:00 unclearTime"],
    ["LD (bis 15)", "07:00-15:00 unclearTime"],
  ])("with the annotated code %s is %s", (text, expected) => {
    const legend = { LD: { start: "07:00", end: "19:00" } };
    expect(formatRows(readCell(text, { legend }))).toEqual([`Anna 03-08 ${expected}`]);
  });

  it.each([
    ["8.50-16.25|9.00-17.75", "08:30-16:15"],
    ["8.50-16.50|9.00-17.00", "08:30-16:30 unclearTime"],
    ["8.50-16.25|9.00-17.30", "08:50-16:25"],
  ])("takes decimal hours from the whole row %s", (text, expected) => {
    expect(formatRows(readCell(text))).toContain(`Anna 03-08 ${expected}`);
  });

  it("is flagged when it equals a repeated shift without its first digit", () => {
    const rows = formatRows(readCell("11:30-6{0.9}|11:30-6{0.9}|1:30-6{0.9}"));
    expect(rows).toContain("Anna 03-10 13:30-18:00 unclearTime");
  });

  it("gives one shift from a duty that is followed by its parts", () => {
    const rows = formatRows(readCell("07:00-16:30⏎07:00-11:30⏎12:00-16:30"));
    expect(rows).toEqual(["Anna 03-08 07:00-16:30"]);
  });

  it("does not replace a break with another OCR reading", () => {
    const sheet = parseSheet(`${HEADER}\nAnna|Pause 12:00-12:30{0.9}`);
    sheet.tables[0].cells.at(-1).lines[0].alternatives = [
      { text: "Paus 12:00-12:30", confidence: 0.1 },
    ];
    expect(readSheets([sheet]).rows).toEqual([]);
  });

  it("uses another OCR reading when the first one is not a time", () => {
    const sheet = parseSheet(`${HEADER}\nAnna|9:80-17:00{0.5}`);
    sheet.tables[0].cells.at(-1).lines[0].alternatives = [{ text: "9:30-17:00", confidence: 0.4 }];
    expect(formatRows(readSheets([sheet]))).toEqual(["Anna 03-08 09:30-17:00 unclearTime"]);
  });
});
