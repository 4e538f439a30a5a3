import { describe, expect, it } from "vitest";
import { formatRows, FOUR_SHIFTS, HEADER, readPositionedTable } from "./support/tables";

const BODY = "Anna Berg|9-5||2-10\nBen Cole|2-10|9-5";
const readRows = (table) => formatRows(readPositionedTable(table));

describe("a picture is read in full despite", () => {
  it.each(
    Object.entries({
      "a missing rule between two people": `${HEADER}\nAnna Berg⏎Ben Cole|9-5⏎2-10|_⏎9-5|2-10⏎_`,
      "missing rules between days":
        "Date|Anna Berg|Ben Cole\n8 Mar⏎9 Mar⏎10 Mar|9-5⏎_⏎2-10|2-10⏎9-5⏎_",
      "a missing rule under the days":
        "Name⏎Anna Berg|Mon 8⏎9-5|Tue 9|Wed 10⏎2-10\nBen Cole|2-10|9-5",
      "headings that touch": `Name|Mon 8|Tue 9Wed 10|<\n${BODY}`,
      "times that touch": `${HEADER}\nAnna Berg|9-5 OFF|<|2-10\nBen Cole|2-10 9-5|<`,
      "a missing rule between people who have details": `${HEADER}\nAnna Berg⏎16 hrs⏎Ben Cole⏎16 hrs|9-5⏎2-10|_⏎9-5|2-10⏎_`,
      "misread weekdays before legible dates": `Name|M0N 8/3|TVE 9/3{0.6}|WFD 10/3{0.6}\n${BODY}`,
      "names that slant onto a second row":
        "|Anna Berg||Cara Diaz\n||Ben Cole|Dev Patel\n8 Mar|9-5|2-10\n9 Mar||9-5\n10 Mar|2-10",
      "a date one column right of its weekday":
        "|Mon|Tue||Wed|Thu|Fri\n|8||9|10|11|12\nAnna Berg|9-5|||2-10\nBen Cole|2-10|9-5",
      "a speck above a date": `Name|Mon 8|j⏎Tue 9|Wed 10\n${BODY}`,
      "names that lie in two columns":
        "Name||Mon 8|Tue 9|Wed 10\nAnna Berg||9-5||2-10\n|Ben Cole|2-10|9-5",
      "a heading beside its column":
        "Name||Mon 8|Tue 9|Wed 10\nAnna Berg|9-5|||2-10\nBen Cole|2-10||9-5\nCara Diaz|OFF",
      "days that slant onto a second row":
        "Name|Sat 6|Sun 7|Mon 8\n||||Tue 9|Wed 10|Thu 11\nAnna Berg|||9-5||2-10\nBen Cole|||2-10|9-5",
      "lines that are cut at their word gaps": `
        Monday 8 March
        Anna|Berg 9|- 5
        Ben|Cole 2|- 10
        Tuesday 9 March
        Ben|Cole 9|- 5
        Wednesday 10 March
        Anna|Berg 2|- 10`,
    }),
  )("%s", (_, table) => {
    expect(readRows(table)).toEqual(FOUR_SHIFTS);
  });

  it("a dash after a name", () => {
    expect(readPositionedTable(`${HEADER}\nAnna-|9-5\nBen||2-10`).rows).toMatchObject([
      { memberId: "Anna Berg" },
      { memberId: "Ben Cole" },
    ]);
  });

  it("zeros for the letter O and an id before a name", () => {
    expect(readRows(`${HEADER}\n9436-MARC0 R0SSI|9-5\nAnna Berg|OFF`)).toEqual([
      "MARCO ROSSI 03-08 09:00-17:00",
    ]);
  });

  it("a row of codes that resemble weekdays", () => {
    const table = "March 2027\n|8|9|10|11|12|13|14|15|16\nAnna|M|M|M|M|J|V|S|D|L\nBen|9-5";
    expect(readRows(table)).toEqual(["Ben 03-08 09:00-17:00"]);
  });
});

describe("a day with an illegible date takes it from its neighbors", () => {
  const listDates = (table) =>
    readPositionedTable(table).rows.map(({ date }) => Number(date.slice(8)));

  it("at the start of a grid", () => {
    expect(listDates("Name|Wqr|Krr|Wed 10|Thu 11|Fri 12\nAnna|9-5|9-5|9-5|9-5|9-5")).toEqual([
      8, 9, 10, 11, 12,
    ]);
  });

  it("at the start of a list", () => {
    expect(listDates("|Anna|Ben\nWqr|9-5\nTue 9 Mar|9-5\nWed 10 Mar|9-5")).toEqual([8, 9, 10]);
  });

  it("where a list has lost the date", () => {
    const rows = [8, 9, 10, 11, 12, 13].map((day) => `${day === 11 ? "" : `${day} Mar`}|9-5`);
    expect(listDates(`|Anna|Ben\n${rows.join("\n")}`)).toEqual([8, 9, 10, 11, 12, 13]);
  });

  it("in a calendar", () => {
    const table = "March 2027\nMon|Tue|Wed|Thu|Fri|Sat|Sun\n8⏎9-5|#⏎9-5|10⏎9-5|11|12|13|14";
    expect(listDates(table)).toEqual([8, 9, 10]);
  });
});

describe("a doubtful binding is flagged", () => {
  it("for a time that spans two days", () => {
    expect(readRows(`${HEADER}\nAnna|9-5|<`)).toEqual([
      "Anna 03-08 09:00-17:00 unclearName",
      "Anna 03-09 09:00-17:00 unclearName",
    ]);
  });

  it("for a column that has the headings of two days", () => {
    expect(readRows("Name|Mon 8|Tue 9⏎Wed 10|Thu 11|Fri 12\nAnna||9-5")).toEqual([
      "Anna 03-09 09:00-17:00 unclearDate",
    ]);
  });

  it("for the rows of a list above its first legible name", () => {
    const table = "Mon 8 Mar|9-5\nBen\nTue 9 Mar|2-10\nCara\nWed 10 Mar|2-10";
    expect(readRows(table)).toEqual([
      "03-08 09:00-17:00 unclearName",
      "Ben 03-09 14:00-22:00",
      "Cara 03-10 14:00-22:00",
    ]);
  });

  it("for a leftover time and name among complete cards", () => {
    const table = "Mon 8|Tue 9|Wed 10\n8-8\nAnna⏎9-5|Anna⏎9-5|Anna⏎9-5\nHarbour";
    expect(readRows(table)).toContainEqual(expect.stringMatching(/03-08 08:00-20:00 \w+/));
  });

  it("for a row that an empty row parts from the last person", () => {
    expect(readRows(`${HEADER}\nAnna|9-5\n\n||9-5`)).toContain(
      "Anna 03-09 09:00-17:00 unclearName",
    );
  });

  it("for a timeline with a time in one slot", () => {
    const table = "Mon 8 Mar|9:00|10:00|11:00|12:00|13:00\nAnna|8:15|1|1|1";
    expect(readRows(table)).toEqual(["Anna 03-08 10:00-13:00 unclearTime"]);
  });

  it("for a row of times just above a name that has none", () => {
    const table = `${HEADER}\nAnna|OFF\n|9-5|9-5|9-5\nBen\nCara|OFF\nDev|OFF`;
    expect(readRows(table)[0]).toBe("Ben 03-08 09:00-17:00 unclearName");
  });
});

describe("a shift that cannot be bound is reported", () => {
  it("and not given to the person above a name that is struck out", () => {
    expect(readPositionedTable("Monday 8 March\nAnna|9-5\n~Ben|17:00-21:00")).toMatchObject({
      rows: [{ start: "09:00" }],
      unreadCells: [{ kind: "struckOut" }],
    });
  });

  it.each([
    ["without a name", `${HEADER}\n|9-5\nAnna|OFF\nBen|2-10\nCara|OFF`, "9-5"],
    [
      "above the first legible date",
      "Anna|9-5\nTuesday 9 March\nBen|2-10\nWednesday 10 March\nBen|2-10",
      "9-5",
    ],
    [
      "with a misread name in a time band",
      "|Mon 8|Tue 9|Wed 10\n9-5|Anna|Ben|Car4 Dia%",
      "Car4 Dia%",
    ],
  ])("%s", (_, table, rawText) => {
    expect(readPositionedTable(table).unreadCells).toMatchObject([{ kind: "illegible", rawText }]);
  });
});
