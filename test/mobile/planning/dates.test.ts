import { buildMonthEntries } from "@/lib/planning/month-entries";
import { getMonthRange, getMonthStart, listCalendarWeeks } from "@/lib/planning/months";
import { listRepeatDates } from "@/lib/planning/repeat-dates";
import { buildShift, TEAM } from "../support/records";

describe("months", () => {
  test("the month after 31 January is February", () => {
    expect(getMonthRange(getMonthStart("2028-01-31", 1))).toEqual({
      startDate: "2028-02-01",
      endDate: "2028-02-29",
    });
  });

  test("with weeks from Saturday, 2027-05-10 is in the row 8–14 May", () => {
    const week = listCalendarWeeks(getMonthRange("2027-05-10"), 6)[1];
    expect([week[0], week[6]]).toEqual(["2027-05-08", "2027-05-14"]);
  });

  test("a shift is dated in its team's zone and can clash with one of another month", () => {
    const aucklandTeam = { ...TEAM, id: "auckland", timezone: "Pacific/Auckland" };
    const interval = { start: "2027-03-31T18:00:00.000Z", end: "2027-03-31T22:00:00.000Z" };
    const shifts = [buildShift(interval), buildShift({ ...interval, teamId: aucklandTeam.id })];
    expect(buildMonthEntries(shifts, [TEAM, aucklandTeam], getMonthRange("2027-04-01"))).toEqual([
      { shift: shifts[1], team: aucklandTeam, date: "2027-04-01", hasClash: true },
    ]);
  });
});

describe("repeat dates", () => {
  const PATTERN = {
    sourceDate: "2027-03-08",
    today: "2027-03-01",
    weekdays: new Set([1, 3]),
    weekCount: 2,
    overrides: {},
  };

  test("follow the weekdays and omit the source's date", () => {
    expect(listRepeatDates(PATTERN)).toEqual(["2027-03-10", "2027-03-15", "2027-03-17"]);
  });

  test("start today for a past shift", () => {
    expect(listRepeatDates({ ...PATTERN, today: "2027-04-06", weekCount: 1 })).toEqual([
      "2027-04-07",
      "2027-04-12",
    ]);
  });

  test("single days override the weekdays", () => {
    const overrides = { "2027-03-15": false, "2027-03-09": true };
    expect(listRepeatDates({ ...PATTERN, overrides })).toEqual([
      "2027-03-09",
      "2027-03-10",
      "2027-03-17",
    ]);
  });
});
