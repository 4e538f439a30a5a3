import { listWeekCopyRequests, planShiftCopies } from "@rotapin/core/planning/copies";
import { getShiftIntervalError } from "@rotapin/core/shifts/rules";
import { addDays } from "@rotapin/core/time/calendar";
import { getDurationMs, HOUR_MS, MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallInterval } from "@rotapin/core/time/zones";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildShift } from "./shifts";

function planCopies(sources, date, { timeZone = "Europe/London", existingShifts = [] } = {}) {
  return planShiftCopies(
    sources.map((source) => ({ source, date })),
    { timeZone, existingShifts, activeMemberIds: new Set(["theo"]) },
  );
}

describe("clock changes", () => {
  test.each([
    ["2027-11-06", 9],
    ["2027-03-13", 7],
  ])("a Chicago night copied to %s lasts %i hours and is not flagged", (date, hourCount) => {
    const timeZone = "America/Chicago";
    const source = buildShift("2027-03-06 22:00-06:00", { timeZone });
    const [copy] = planCopies([source], date, { timeZone });
    expect(getDurationMs(copy.state)).toBe(hourCount * HOUR_MS);
    expect(copy.isAdjusted).toBe(false);
  });

  test("a skipped start moves forward and is flagged", () => {
    const [copy] = planCopies([buildShift("2027-03-21 01:30-09:00")], "2027-03-28");
    expect(toWallInterval(copy.state, "Europe/London")).toMatchObject({
      start: "02:30",
      end: "09:00",
    });
    expect(copy.isAdjusted).toBe(true);
  });

  test("a repeated start is its first occurrence", () => {
    const timeZone = "Europe/Berlin";
    const source = buildShift("2027-10-24 02:30-09:00", { timeZone });
    const [copy] = planCopies([source], "2027-10-31", { timeZone });
    expect(copy.state.start).toBe("2027-10-31T00:30:00.000Z");
  });

  test("24 hours that read 09:00–10:00 do not become one hour", () => {
    const source = buildShift("2027-03-27 09:00-17:00", { end: "2027-03-28T09:00:00.000Z" });
    const [copy] = planCopies([source], "2027-04-03");
    expect(getDurationMs(copy.state)).toBe(24 * HOUR_MS);
    expect(copy.isAdjusted).toBe(true);
  });
});

describe("duplicates", () => {
  const listDuplicateFlags = (sources, existingFields) =>
    planCopies(
      sources.map((fields) => buildShift("2027-03-01 09:00-17:00", fields)),
      "2027-03-08",
      { existingShifts: [buildShift("2027-03-08 09:00-17:00", existingFields)] },
    ).map(({ isDuplicate }) => isDuplicate);

  test("one existing open shift cancels out only one of two identical copies", () => {
    const open = { assigneeId: null };
    expect(listDuplicateFlags([open, open], open)).toEqual([true, false]);
  });

  test("a person is not booked twice because the role or notes were edited", () => {
    expect(listDuplicateFlags([{}], { roleLabel: "Bar", notes: "Keys" })).toEqual([true]);
  });

  test("open shifts with different roles are distinct", () => {
    const sources = [{ assigneeId: null, roleLabel: "Bar" }];
    expect(listDuplicateFlags(sources, { assigneeId: null, roleLabel: "Floor" })).toEqual([false]);
  });

  test("shifts of different people who have not joined are distinct", () => {
    const sources = [{ assigneeId: null, printedName: "Ana" }];
    expect(listDuplicateFlags(sources, { assigneeId: null, printedName: "Bo" })).toEqual([false]);
  });
});

test("a week's shifts are those that start in it", () => {
  const shifts = ["2027-02-28 22:00-06:00", "2027-03-07 22:00-06:00", "2027-03-08 00:00-06:00"];
  const requests = listWeekCopyRequests(
    shifts.map((text) => buildShift(text)),
    { sourceWeekStart: "2027-03-01", targetWeekStart: "2027-03-15" },
    "Europe/London",
  );
  expect(requests.map(({ date }) => date)).toEqual(["2027-03-21"]);
});

describe("for any shift near a clock change", () => {
  const TRANSITIONS = [
    ["Europe/London", "2027-03-28"],
    ["Europe/London", "2027-10-31"],
    ["America/Santiago", "2027-09-05"],
    ["Australia/Lord_Howe", "2027-04-04"],
  ];
  const copyArbitrary = fc
    .record({
      transition: fc.constantFrom(...TRANSITIONS),
      startQuarter: fc.integer({ min: -800, max: 100 }),
      quarterCount: fc.integer({ min: 1, max: 96 }),
      dayOffset: fc.constantFrom(-1, 0, 7),
    })
    .map(({ transition: [timeZone, date], startQuarter, quarterCount, dayOffset }) => {
      const getInstant = (quarter) =>
        new Date(Date.parse(date) + quarter * 15 * MINUTE_MS).toISOString();
      const source = buildShift("2027-01-01 09:00-17:00", {
        start: getInstant(startQuarter),
        end: getInstant(startQuarter + quarterCount),
      });
      return { timeZone, ...planCopies([source], addDays(date, dayOffset), { timeZone })[0] };
    });
  const assertForCopies = (predicate) =>
    fc.assert(fc.property(copyArbitrary, predicate), { seed: 6, numRuns: 400 });

  test("the copy is a valid shift", () => {
    assertForCopies(({ state }) => void expect(getShiftIntervalError(state)).toBeNull());
  });

  test("the copy has the source's clock times unless it is flagged", () => {
    assertForCopies(({ source, date, state, isAdjusted, timeZone }) => {
      fc.pre(!isAdjusted);
      expect(toWallInterval(state, timeZone)).toEqual({
        ...toWallInterval(source, timeZone),
        date,
      });
    });
  });

  test("a second copy is a duplicate", () => {
    assertForCopies(({ source, date, state, timeZone }) => {
      const [secondCopy] = planCopies([source], date, { timeZone, existingShifts: [state] });
      expect(secondCopy.isDuplicate).toBe(true);
    });
  });
});
