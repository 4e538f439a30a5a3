import { describe, expect, it } from "vitest";
import {
  formatRows,
  FOUR_SHIFTS,
  HEADER,
  parseSheet,
  readSheets,
  readTable,
} from "./support/tables";

const ROSTER = `${HEADER}\nAnna Berg|9-5||2-10\nBen Cole|2-10|9-5`;
const OTHER_TIMES = "Anna Berg|07:00-20:00|07:00-20:00\nBen Cole||07:00-20:00|07:00-20:00";

const readTabs = (tabs) =>
  formatRows(readSheets(Object.entries(tabs).map(([name, table]) => parseSheet(table, { name }))));

describe("a workbook gives no shifts from", () => {
  it("a tab of availability", () => {
    expect(readTabs({ Availability: `${HEADER}\n${OTHER_TIMES}`, Sheet2: ROSTER })).toEqual(
      FOUR_SHIFTS,
    );
  });

  it("a table of availability under the roster", () => {
    expect(readTabs({ Sheet1: `${ROSTER}\nAvailability\n${HEADER}\n${OTHER_TIMES}` })).toEqual(
      FOUR_SHIFTS,
    );
  });

  it("an undated template of a dated tab", () => {
    expect(readTabs({ Sheet1: `Name|Mon|Tue|Wed\n${OTHER_TIMES}`, Sheet2: ROSTER })).toEqual(
      FOUR_SHIFTS,
    );
  });

  it("a tab of hours", () => {
    const hours = `${HEADER}\nAnna Berg|8:00||8:00\nBen Cole|8:00|8:00`;
    expect(readTabs({ Sheet1: ROSTER, Sheet2: hours })).toEqual(FOUR_SHIFTS);
  });

  it("a tab of hours by activity that lists more people", () => {
    const rows = ["Anna Berg", "Ben Cole", "Dev Rao", "Eli Fox"].map((name) => `${name}|0:00|6:00`);
    const hours = `8 March 2027\nName|Sales|Training\n${rows.join("\n")}`;
    expect(readTabs({ Sheet1: ROSTER, Sheet2: hours })).toEqual(FOUR_SHIFTS);
  });
});

describe("a workbook gives the shifts of", () => {
  it("its only roster, whatever the tab's name", () => {
    expect(readTabs({ Template: ROSTER })).toEqual(FOUR_SHIFTS);
  });

  it("a tab for each person", () => {
    const tabs = {
      "Anna Berg": "Date|Shift\n8/3/2027|9-5\n10/3/2027|2-10",
      "Ben Cole": "Date|Shift\n8/3/2027|2-10\n9/3/2027|9-5",
    };
    expect(readTabs(tabs)).toEqual(FOUR_SHIFTS);
  });

  it("a tab for each weekday", () => {
    const table = "Week of 8 March\nName|Shift\nAnna|9-5\nBen|2-10";
    const rows = readTabs({
      Monday: table,
      Tuesday: table,
      Wednesday: table,
      Thursday: table,
      Friday: table,
    });
    expect(rows.slice(0, 5)).toEqual(
      ["08", "09", "10", "11", "12"].map((day) => `Anna 03-${day} 09:00-17:00`),
    );
  });
});

describe("a table that names no member", () => {
  it("is a roster if it has days off, although it prints no ends", () => {
    const table = `${HEADER}\nDev|9am|OFF|2pm\nEli|OFF|9am|OFF`;
    expect(readTable(table).rows).toHaveLength(3);
  });

  it("is a roster if it lists several names and starts for a day", () => {
    const table = "Date|Name|Start\n8/3/2027|Dev|09:00\n8/3/2027|Eli|11:00\n8/3/2027|Fay|14:00";
    expect(readTable(table).rows).toHaveLength(3);
  });

  it("is no roster if it lists one event for each day", () => {
    expect(
      readTable("Date|Name|Start\n8/3/2027|Open Mic|19:00\n9/3/2027|Jazz Trio|20:00").rows,
    ).toEqual([]);
  });

  it("is no roster if it gives opening hours with holidays", () => {
    const rows = ["Harbour", "Old Town", "Airport"].map((name) => `${name}|9-5|Holiday|9-5`);
    expect(readTable(`Opening hours\n|Mon|Tue|Wed\n${rows.join("\n")}`).rows).toEqual([]);
  });

  it("is a roster under a website's menu button", () => {
    expect(
      readTable("MENU\nMon 8 Mar|9am-5pm\nTue 9 Mar|Not Scheduled\nWed 10 Mar|2pm-10pm").rows,
    ).toHaveLength(2);
  });

  it("takes ids for its people", () => {
    expect(formatRows(readTable("|Mon 8|Tue 9|Wed 10\nE101|9-5\nE102||2-10"))).toEqual([
      "E101 03-08 09:00-17:00",
      "E102 03-09 14:00-22:00",
    ]);
  });
});
