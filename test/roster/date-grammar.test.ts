import { getDateParts, parseLeadingDate } from "@rotapin/backend/lib/roster/grammar/dates";
import { parsePeriod } from "@rotapin/backend/lib/roster/grammar/periods";
import { normalizeText } from "@rotapin/backend/lib/roster/interpret/grid";
import { DAY_MS } from "@rotapin/core/time/intervals";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatRows, readPhotoTable, readTable } from "./support/tables";

const LOCALES = "en-GB en-US de es fr it pt nl pl sv da nb fi cs hu ro el hr tr uk ru lt".split(
  " ",
);

describe("parseLeadingDate", () => {
  it("reads back any date as Intl formats it in European languages", () => {
    const anyDate = fc.date({
      min: new Date("2020-01-01"),
      max: new Date("2030-12-31"),
      noInvalidDate: true,
    });
    const property = fc.property(
      anyDate,
      fc.constantFrom(...LOCALES),
      fc.constantFrom("full", "long", "medium", "short"),
      (date, locale, dateStyle) => {
        const text = date
          .toLocaleDateString(locale, { dateStyle, timeZone: "UTC" })
          .replace(/\s/g, " ");
        const expected = {
          year: date.getUTCFullYear(),
          month: date.getUTCMonth() + 1,
          day: date.getUTCDate(),
        };
        expect(parseLeadingDate(text)?.readings, text).toContainEqual(
          expect.objectContaining(expected),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1500 });
  });

  it.each(["9-5", "9:30", "12.30", "9am", "Anna", "31/31", "0900-1700"])("rejects %s", (text) => {
    expect(parseLeadingDate(text)).toBeNull();
  });

  it("leaves a time range after a weekday unread", () => {
    expect(parseLeadingDate("Mon 9-5")).toMatchObject({ readings: [], rest: "9-5" });
  });
});

describe("parsePeriod", () => {
  it("finds the first day of any week as Intl formats its range", () => {
    const property = fc.property(
      fc.integer({ min: 19_000, max: 22_000 }),
      fc.constantFrom("en-GB", "en-US", "de", "es", "fr", "it", "pt", "nl", "pl", "sv", "da", "fi"),
      fc.constantFrom("long", "medium"),
      (epochDay, locale, dateStyle) => {
        const text = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: "UTC" }).formatRange(
          epochDay * DAY_MS,
          (epochDay + 6) * DAY_MS,
        );
        const { year, month, day } = getDateParts(epochDay);
        expect(parsePeriod(normalizeText(text)), text).toMatchObject({
          kind: "start",
          readings: expect.arrayContaining([expect.objectContaining({ year, month, day })]),
        });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 600 });
  });
});

describe("the first date of a grid", () => {
  const readFirstRow = (title, header, context) =>
    readTable(`${title}\nName|${header}\nAnna Berg|9-5|9-5|9-5`, context).rows[0];

  it.each([
    ["Week of March 15, 2027", "Mon|Tue|Wed", "2027-03-15"],
    ["Week of Mxrh 15, 2oz7", "Mon|Tue|Wed", "2027-03-15"],
    ["w/c 15th Mar", "Mon|Tue|Wed", "2027-03-15"],
    ["Week ending|21/03/2027", "Mon|Tue|Wed", "2027-03-15"],
    ["15 Mar-21 Mar", "Mon|Tue|Wed", "2027-03-15"],
    ["March 15-21", "Mon|Tue|Wed", "2027-03-15"],
    ["Semana del 15 al 21 de marzo", "Lun|Mar|Mié", "2027-03-15"],
    ["Dienstplan KW 11", "Montag|Dienstag|Mittwoch", "2027-03-15"],
    ["15.03. - 21.03.2027|Stand: 02.03.2027", "Montag|Dienstag|Mittwoch", "2027-03-15"],
    ["Ward 4 - 15 March 2027", "Mon|Tue|Wed", "2027-03-15"],
    ["Week 15 - 21 March", "Mon|Tue|Wed", "2027-03-15"],
    ["Rota for next week|14:32", "Mon|Tue|Wed", "2027-03-08"],
    ["WE 21/03/2027", "Mon|Tue|Wed", "2027-03-15"],
    ["March 15th-21st", "Mon|Tue|Wed", "2027-03-15"],
    ["15.03-21.03.2027", "Mon|Tue|Wed", "2027-03-15"],
    ["Grafik od 15 do 21 marca", "Pn|Wt|Śr|Cz|Pt|Sb|Nd", "2027-03-15"],
    ["Schema v.11", "Mån|Tis|Ons", "2027-03-15"],
    ["11. KW", "Montag|Dienstag|Mittwoch", "2027-03-15"],
    ["KW 11/27", "Montag|Dienstag|Mittwoch", "2027-03-15"],
    ["Week of 15 March\nDate: 01/03/2027", "Mon|Tue|Wed", "2027-03-15"],
    ["Semana de 15/3", "2ª feira|3ª feira|4ª feira", "2027-03-15"],
    ["Rota for the month of May", "1|2|3|4|5|6|7", "2027-05-01"],
    ["M A Y 2 0 2 7", "1|2|3|4|5|6|7", "2027-05-01"],
    ["Month|5", "1|2|3|4|5|6|7", "2027-05-01"],
    ["Rota", "Mar-15|Mar-16|Mar-17", "2027-03-15"],
    ["Printed 01/03/2027", "Mon|Tue|Wed", "2027-03-08"],
    ["Rota", "Thu 1|Fri 2|Sat 3", "2027-04-01"],
    ["Rota", "04/01|04/02|04/03", "2027-04-01"],
    ["Rota", "01/04|02/04|03/04", "2027-04-01"],
    ["Rota", "Mar 9|Mar 10|Mar 11", "2027-03-09"],
    ["Turni", "Lun⏎15|Mar⏎16|Mer⏎17", "2027-03-15"],
    ["Turnos", "Mar 6|Mié 7|Jue 8", "2027-04-06"],
    ["Rooster", "ma 8-3|di 9-3|wo 10-3|do 11-3", "2027-03-08"],
    ["Schema", "27-03-08|27-03-09|27-03-10", "2027-03-08"],
    ["January 2024", "Mon 1|Tue 2|Wed 3", "2024-01-01"],
  ])("under %s and %s is %s", (title, header, date) => {
    expect(readFirstRow(title, header)).toMatchObject({ date, uncertainty: null });
  });

  it("is flagged when only weekdays are printed and the week is in progress", () => {
    expect(readFirstRow("Rota", "Mon|Tue|Wed", { today: "2027-03-09" }).uncertainty).toMatchObject({
      reason: "unclearDate",
      alternatives: [{ date: "2027-03-08" }, { date: "2027-03-22" }],
    });
  });

  it("is flagged when a lone date is the day before the week or its last day", () => {
    expect(
      readFirstRow("Rota 14/03/2027", "Mon|Tue|Wed|Thu|Fri|Sat|Sun").uncertainty,
    ).toMatchObject({
      reason: "unclearDate",
    });
  });

  it("is flagged when the weekdays fit another month than the title's", () => {
    const header = "Mon 1|Tue 2|Wed 3|Thu 4|Fri 5|Sat 6|Sun 7";
    expect(readFirstRow("May 2027", header).uncertainty).toMatchObject({ reason: "unclearDate" });
  });

  it("is flagged when its weekday contradicts it", () => {
    expect(readFirstRow("Rota", "Mon 09/03/2027|Tue 10/03/2027|Wed 11/03/2027")).toMatchObject({
      date: "2027-03-09",
      uncertainty: { reason: "unclearDate", alternatives: [{ date: "2027-03-08" }] },
    });
  });
});

describe("the dates of a sheet", () => {
  it("cross New Year without a printed year", () => {
    const table =
      "|Tue 29 Dec|Wed 30 Dec|Thu 31 Dec\nAnna|||9-5\n|Fri 1 Jan|Sat 2 Jan|Sun 3 Jan\nAnna|9-5";
    expect(readTable(table, { today: "2026-12-20" }).rows.map(({ date }) => date)).toEqual([
      "2026-12-31",
      "2027-01-01",
    ]);
  });

  it("advance by a week where a table without dates repeats its people", () => {
    const week = "|Mon|Tue|Wed\nAnna|9-5";
    expect(formatRows(readTable(`${week}\n${week}`))).toEqual([
      "Anna 03-08 09:00-17:00",
      "Anna 03-15 09:00-17:00",
    ]);
  });

  it("stay in one week where the next table has other people", () => {
    const table = "|Mon|Tue|Wed\nAnna|9-5\n|Mon|Tue|Wed\nBen|9-5";
    expect(formatRows(readTable(table))).toEqual([
      "Anna 03-08 09:00-17:00",
      "Ben 03-08 09:00-17:00",
    ]);
  });

  it.each(["Wed 18/3{0.4}", "W#d{0.2}", ""])(
    "restore the misread heading %j from its neighbors",
    (heading) => {
      const table = `|Mon 8/3|Tue 9/3|${heading}|Thu 11/3|Fri 12/3\nAnna|||9-5`;
      expect(formatRows(readPhotoTable(table))).toEqual(["Anna 03-10 09:00-17:00"]);
    },
  );

  it("come from the day of a title whose month is misread", () => {
    const table = "Week of Jan 15, 2027{0.3}\n|Mon|Tue|Wed\nAnna|9-5";
    expect(readPhotoTable(table).rows[0].date).toBe("2027-03-15");
  });

  it("flag the rows under a list heading that is illegible", () => {
    const table = "Monday 8 March\nAnna 9-5\nTvcsbav 9{0.3}\nBen 9-5\nWednesday 10 March\nCara 9-5";
    expect(formatRows(readPhotoTable(table))).toContain("Ben 03-09 09:00-17:00 unclearDate");
  });

  it.each([
    ["Europe/London", "2027-05-04"],
    ["America/Chicago", "2027-04-05"],
  ])("follow the order of %s when nothing else decides", (timezone, date) => {
    expect(readTable("Name|Date|Shift\nAnna|04/05/2027|9-5", { timezone }).rows[0].date).toBe(date);
  });

  it("flag a year that was left unchanged after New Year", () => {
    const table = "Name|Date|Shift\nAnna|2026-12-30|9-5\nAnna|2026-12-31|9-5\nAnna|2026-01-01|9-5";
    expect(readTable(table, { today: "2026-12-20" }).rows.at(-1).uncertainty).toMatchObject({
      reason: "unclearDate",
      alternatives: [{ date: "2027-01-01" }],
    });
  });

  it("ignore a month without a year that fits only nine months ahead", () => {
    const table = "Nov\nName|Mon 2|Tue 3|Wed 4\nAnna|9-5";
    expect(readTable(table, { today: "2026-01-30" }).rows[0].date).toBe("2026-02-02");
  });

  it.each([
    ["April", "2027-03-28", "2027-04-01", "2027-04-30"],
    ["February", "2027-01-28", "2027-02-01", "2027-02-28"],
  ])("end with %s although the template has 31 days", (title, today, firstDate, lastDate) => {
    const header = Array.from({ length: 31 }, (_, index) => index + 1).join("|");
    const { rows, dates } = readTable(`${title}\nName|${header}\nAnna|9-5`, { today });
    expect([rows[0].date, rows[0].uncertainty, dates.at(-1)]).toEqual([firstDate, null, lastDate]);
  });

  it("include days on which nobody works", () => {
    expect(readTable("|Mon 8|Tue 9|Wed 10\nAnna|9-5").dates).toEqual([
      "2027-03-08",
      "2027-03-09",
      "2027-03-10",
    ]);
  });
});
