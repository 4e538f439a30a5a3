import { HOUR_MS, MINUTE_MS } from "@rotapin/core/time/intervals";
import { getDaysInterval, toWallTime } from "@rotapin/core/time/zones";
import fc from "fast-check";
import { groupShiftsByDay, isOvernight } from "@/lib/schedule/days";
import { createTimeAxis } from "@/lib/schedule/time-axis";
import { buildWeekRows } from "@/lib/schedule/week-rows";
import { buildShift } from "../support/records";

const CLOCK_CHANGE_WEEKS = [
  ["Europe/London", "2027-03-25"],
  ["America/Santiago", "2027-09-02"],
  ["Australia/Lord_Howe", "2027-04-01"],
];

test("each shift is grouped under the date on which it starts, across clock changes", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CLOCK_CHANGE_WEEKS),
      fc.nat(6 * 48),
      ([timeZone, weekStart], slotIndex) => {
        const startMs =
          Date.parse(getDaysInterval(weekStart, 1, timeZone).start) + slotIndex * 30 * MINUTE_MS;
        const start = new Date(startMs).toISOString();
        const shift = buildShift({ start, end: new Date(startMs + 8 * HOUR_MS).toISOString() });

        const days = groupShiftsByDay([shift], weekStart, timeZone);

        expect(days.filter((day) => day.shifts.length > 0)).toEqual([
          { date: toWallTime(start, timeZone).date, shifts: [shift] },
        ]);
      },
    ),
    { seed: 20270328, numRuns: 200 },
  );
});

test("a shift that ends at midnight is not overnight", () => {
  const shift = { start: "2027-03-09T16:00:00.000Z", end: "2027-03-10T00:00:00.000Z" };

  expect(isOvernight(shift, "Europe/London")).toBe(false);
});

test("the current week lists today first and its past shifts last", () => {
  const tuesdayShift = buildShift();
  const days = groupShiftsByDay([tuesdayShift], "2027-03-08", "Europe/London");

  const keys = buildWeekRows(days, "2027-03-13").map((row) => row.key);

  expect(keys).toEqual(["2027-03-13", "2027-03-14", "pastDivider", "2027-03-09", tuesdayShift.id]);
});

test("the day's axis clips both neighboring nights to its width", () => {
  const lastNight = { start: "2027-03-08T22:00:00.000Z", end: "2027-03-09T06:00:00.000Z" };
  const tonight = { start: "2027-03-09T22:00:00.000Z", end: "2027-03-10T06:00:00.000Z" };

  const axis = createTimeAxis([lastNight, tonight], getDaysInterval("2027-03-09", 1, "UTC"), 228);

  expect(axis.getSpan(lastNight)).toMatchObject({ left: 0, width: 20, isStartClipped: true });
  expect(axis.getSpan(tonight)).toMatchObject({ left: 180, width: 48, isEndClipped: true });
});
