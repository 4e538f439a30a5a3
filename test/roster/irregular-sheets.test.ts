import { MAX_INTERPRETED_ENTRIES } from "@rotapin/backend/lib/roster/limits";
import { describe, expect, it } from "vitest";
import {
  formatRows,
  HEADER,
  parseSheet,
  readCell,
  readPhotoTable,
  readSheets,
  readTable,
} from "./support/tables";

const ANNA_MONDAY = "Anna 03-08 09:00-17:00";
const ANNA_THREE_DAYS = ["08", "09", "10"].map((day) => `Anna 03-${day} 09:00-17:00 unclearDate`);

describe("the dates of a list", () => {
  it("are joined from Year, Month and Day columns", () => {
    const table = "Year|Month|Day|Name|Shift\n2027|5|3|Anna|9-5\n||11|Ben|9-5";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 05-03 09:00-17:00",
      "Ben 05-11 09:00-17:00",
    ]);
  });

  it("can resemble time ranges and have no heading", () => {
    const { dates } = readTable("24-3|Anna|9:00-17:00\n26-3|Ben|9:00-17:00\n29-3|Anna|9:00-17:00");
    expect(dates).toEqual(["2027-03-24", "2027-03-26", "2027-03-29"]);
  });

  it("cover every day between From and To, for review", () => {
    expect(formatRows(readTable("Name|From|To|Shift\nAnna|8/3/2027|10/3/2027|9-5"))).toEqual(
      ANNA_THREE_DAYS,
    );
  });

  it("cover every day of a range in one cell, for review", () => {
    expect(formatRows(readTable("Name|Dates|Shift\nAnna|8/3/2027 - 10/3/2027|9-5"))).toEqual(
      ANNA_THREE_DAYS,
    );
  });

  it("cover every day of a range that prints its month once", () => {
    expect(formatRows(readTable("Name|Dates|Shift\nAnna|8 - 10 March|9-5"))).toEqual(
      ANNA_THREE_DAYS,
    );
  });

  it("give one shift for a night that ends on the next date", () => {
    const table = "Name|Start date|End date|Shift\nAnna|8/3/2027|9/3/2027|22:00-06:00";
    expect(formatRows(readTable(table))).toEqual(["Anna 03-08 22:00-06:00"]);
  });
});

describe("the days of a grid", () => {
  it("are not taken from a row of open-ended shifts", () => {
    expect(formatRows(readTable(`${HEADER}\nAnna|2 - v|3 - v|4 - v\nBen|9-5`))).toEqual([
      "Anna 03-08 14:00-? missingEnd",
      "Anna 03-09 15:00-? missingEnd",
      "Anna 03-10 16:00-? missingEnd",
      "Ben 03-08 09:00-17:00",
    ]);
  });

  it("are not taken from a row of codes such as 12D", () => {
    expect(formatRows(readTable(`${HEADER}\nBen|8D|10N|12D\nAnna|9-5`))).toEqual([ANNA_MONDAY]);
  });

  it("are not taken from hours that lie a week from the date above", () => {
    const table = "|Mon||Tue||Wed\n|1 March||2 March||3 March\nAnna|9-17|8\nBen|||9-17|8";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-01 09:00-17:00",
      "Ben 03-02 09:00-17:00",
    ]);
  });

  it("follow the date of each week under a Monday date heading", () => {
    const table = "Monday date|Mon|Tue|Wed\n8 March 2027|Anna 9-5\n15 March 2027||Ben 9-5";
    expect(formatRows(readTable(table))).toEqual([ANNA_MONDAY, "Ben 03-16 09:00-17:00"]);
  });

  it("span the columns of their weekday when the date is right of the shift", () => {
    const sheet = parseSheet("Monday||Tuesday||Wednesday\n|8/3|9:00-17:00|9/3||10/3");
    for (const cell of sheet.tables[0].cells.slice(0, 3)) cell.columnSpan = 2;
    expect(formatRows(readSheets([sheet]))).toEqual(["03-09 09:00-17:00"]);
  });
});

describe("text that is not a shift", () => {
  it("includes the row numbers in a screenshot of a spreadsheet", () => {
    const table =
      "|A|B|C\n7|Date|Start|End\n8|Anna\n9|Mon 8 March|0900|1700\n10|Dev\n11|Tue 9 March|0900|1700";
    expect(formatRows(readPhotoTable(table))).toEqual([ANNA_MONDAY, "Dev 03-09 09:00-17:00"]);
  });

  it("includes the paid hours and the break under each shift", () => {
    const table = `${HEADER}\nAnna|9:00⏎17:00|9:00⏎15:00\n|7:30⏎0:30|6:00⏎0:00`;
    expect(formatRows(readTable(table))).toEqual([ANNA_MONDAY, "Anna 03-09 09:00-15:00"]);
  });

  it("includes the subtotals of a department", () => {
    expect(formatRows(readTable(`${HEADER}\nToddlers|14:15:00|12:45:00\nAnna|9-5`))).toEqual([
      ANNA_MONDAY,
    ]);
  });

  it("includes a break that is labeled on the next line", () => {
    expect(formatRows(readCell("9am-5pm⏎4:30pm-5pm⏎Meal"))).toEqual([ANNA_MONDAY]);
  });

  it("includes the tasks that divide a shift", () => {
    expect(formatRows(readCell("9am-5pm⏎9am-1pm Bar⏎1pm-5pm Kitchen"))).toEqual([ANNA_MONDAY]);
  });
});

describe("a sheet", () => {
  it("keeps a first name that is typed in lower case", () => {
    const { rows } = readTable("|Mon 8|Tue 9|Wed 10\n9-5|Anna|devi Rao");
    expect(rows.map(({ rawName }) => rawName)).toEqual(["Anna", "devi Rao"]);
  });

  it("is rejected if it has too many entries to interpret", () => {
    expect(() => readTable("a|".repeat(MAX_INTERPRETED_ENTRIES + 1))).toThrow("80,000 entries");
  });
});

describe("two times", () => {
  it("form a range despite the time zone after each", () => {
    expect(formatRows(readCell("9:00 AM GMT - 5:00 PM GMT"))).toEqual([ANNA_MONDAY]);
  });

  it("are separate starts if each has its own name", () => {
    expect(formatRows(readTable("Mon 8|Tue 9|Wed 10\n08:00 Anna⏎14:00 Ben"))).toEqual([
      "Anna 03-08 08:00-? missingEnd",
      "Ben 03-08 14:00-? missingEnd",
    ]);
  });

  it("are flagged if they are equal on a 24-hour sheet", () => {
    expect(formatRows(readCell("8:30-8:30|9:00-17:00"))).toContain(
      "Anna 03-08 08:30-08:30 unusualDuration",
    );
  });
});
