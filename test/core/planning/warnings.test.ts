import { findOverlappingItems } from "@rotapin/core/planning/overlaps";
import { findScheduleWarnings, listAffectedWeeks } from "@rotapin/core/planning/warnings";
import { HOUR_MS, isOverlapping } from "@rotapin/core/time/intervals";
import { getDaysInterval } from "@rotapin/core/time/zones";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildShift } from "./shifts";

const RULES = { timezone: "Europe/London", weekStartsOn: 1, minRestHours: 11, maxWeeklyHours: 48 };

function findWarnings(candidate, stored = [], { timeOff = [], ...ruleOverrides } = {}) {
  const rules = { ...RULES, ...ruleOverrides };
  const toShift = (text) => buildShift(text, { timeZone: rules.timezone });
  return findScheduleWarnings({
    candidates: [toShift(candidate)],
    storedShifts: stored.map(toShift),
    timeOff,
    rules,
  });
}

describe("overlap", () => {
  test("names the other shift", () => {
    expect(findWarnings("2027-03-08 09:00-17:00", ["2027-03-08 16:00-20:00"])).toMatchObject([
      { kind: "overlap", assigneeId: "theo", otherShift: { start: "2027-03-08T16:00:00.000Z" } },
    ]);
  });

  test("08:00–12:00 and 12:00–16:00 give no warning", () => {
    expect(findWarnings("2027-03-08 08:00-12:00", ["2027-03-08 12:00-16:00"])).toEqual([]);
  });

  test("Monday 22:00–04:00 and Monday 02:00–08:00 give no warning", () => {
    expect(findWarnings("2027-03-08 22:00-04:00", ["2027-03-08 02:00-08:00"])).toEqual([]);
  });

  test("swapping two shifts that overlap each other gives no warning", () => {
    const first = buildShift("2027-03-08 09:00-17:00");
    const second = buildShift("2027-03-08 12:00-20:00", { assigneeId: "priya" });
    const candidates = [
      { ...first, assigneeId: "priya" },
      { ...second, assigneeId: "theo" },
    ];
    const storedShifts = [first, second];
    expect(findScheduleWarnings({ candidates, storedShifts, timeOff: [], rules: RULES })).toEqual(
      [],
    );
  });
});

describe("short rest", () => {
  const CLOSING = "2027-03-08 15:00-23:00";

  test.each([
    ["2027-03-09 07:00-15:00", CLOSING],
    [CLOSING, "2027-03-09 07:00-15:00"],
  ])("is found for %s beside %s", (candidate, stored) => {
    expect(findWarnings(candidate, [stored])).toMatchObject([
      { kind: "shortRest", restMs: 8 * HOUR_MS },
    ]);
  });

  test("is found for a day shift straight after a night", () => {
    expect(findWarnings("2027-03-09 06:00-14:00", ["2027-03-08 22:00-06:00"])).toMatchObject([
      { kind: "shortRest", restMs: 0 },
    ]);
  });

  test("exactly the minimum is enough", () => {
    expect(findWarnings("2027-03-09 10:00-15:00", [CLOSING])).toEqual([]);
  });

  test("a split shift is not short rest", () => {
    expect(findWarnings("2027-03-08 09:00-13:00", ["2027-03-08 18:00-01:00"])).toEqual([]);
  });

  test("can be turned off", () => {
    expect(findWarnings("2027-03-09 07:00-15:00", [CLOSING], { minRestHours: null })).toEqual([]);
  });
});

describe("long week", () => {
  const FOUR_LONG_DAYS = ["08", "09", "10", "11"].map((day) => `2027-03-${day} 08:00-20:00`);

  test("reports the week's total", () => {
    expect(findWarnings("2027-03-14 22:00-06:00", FOUR_LONG_DAYS)).toMatchObject([
      { kind: "longWeek", weekStart: "2027-03-08", durationMs: 56 * HOUR_MS },
    ]);
  });

  test("exactly the maximum is allowed", () => {
    expect(findWarnings(FOUR_LONG_DAYS[0], FOUR_LONG_DAYS.slice(1))).toEqual([]);
  });

  test("follows the team's first weekday", () => {
    expect(findWarnings("2027-03-13 09:00-17:00", FOUR_LONG_DAYS, { weekStartsOn: 6 })).toEqual([]);
  });

  test("counts the hour that a clock change adds", () => {
    const rules = { timezone: "America/Chicago", maxWeeklyHours: 8 };
    expect(findWarnings("2027-11-06 22:00-06:00", [], rules)).toMatchObject([
      { kind: "longWeek", durationMs: 9 * HOUR_MS },
    ]);
  });

  test("can be turned off", () => {
    const rules = { maxWeeklyHours: null };
    expect(findWarnings("2027-03-13 09:00-17:00", FOUR_LONG_DAYS, rules)).toEqual([]);
  });
});

describe("time off", () => {
  const ENTRY = {
    userId: "theo",
    startDate: "2027-06-08",
    endDate: "2027-06-09",
    status: "approved",
  };

  test.each([
    ["2027-06-07 16:00-00:00", 0],
    ["2027-06-07 22:00-00:30", 1],
    ["2027-06-09 23:30-06:00", 1],
    ["2027-06-10 00:00-08:00", 0],
  ])("%s gives %i warnings about 8–9 June", (candidate, warningCount) => {
    expect(findWarnings(candidate, [], { timeOff: [ENTRY] })).toHaveLength(warningCount);
  });

  test.each([
    [{ status: "pending" }, 1],
    [{ status: "rejected" }, 0],
    [{ status: "cancelled" }, 0],
    [{ userId: "priya" }, 0],
  ])("an entry with %o gives %i warnings", (fields, warningCount) => {
    const timeOff = [{ ...ENTRY, ...fields }];
    expect(findWarnings("2027-06-08 09:00-17:00", [], { timeOff })).toHaveLength(warningCount);
  });
});

describe("for any schedule", () => {
  const getInstant = (hour) => new Date(Date.parse("2027-03-20") + hour * HOUR_MS).toISOString();
  const shiftArbitrary = fc.record({
    assigneeId: fc.constantFrom("theo", "theo", "priya", null),
    startHour: fc.nat(260),
    hourCount: fc.integer({ min: 1, max: 24 }),
  });
  const inputArbitrary = fc
    .tuple(
      fc.array(shiftArbitrary, { maxLength: 24, size: "max" }),
      fc.nat(5),
      fc.constantFrom(null, 11, 24),
    )
    .map(([entries, candidateCount, minRestHours]) => {
      const shifts = entries.map(({ assigneeId, startHour, hourCount }, index) => ({
        id: `shift-${index}`,
        assigneeId,
        start: getInstant(startHour),
        end: getInstant(startHour + hourCount),
      }));
      return {
        shifts,
        candidates: shifts.slice(0, candidateCount),
        storedShifts: shifts.slice(candidateCount),
        timeOff: [],
        rules: { ...RULES, minRestHours },
      };
    });
  const assertForSchedules = (predicate) =>
    fc.assert(fc.property(inputArbitrary, predicate), { seed: 6, numRuns: 200 });
  const hasOverlap = (shift, shifts) =>
    shifts.some((other) => other !== shift && isOverlapping(shift, other));

  test("overlap warnings name exactly the candidates that a pairwise search finds", () => {
    assertForSchedules((input) => {
      const namedShifts = findScheduleWarnings(input)
        .filter(({ kind }) => kind === "overlap")
        .flatMap(({ shift, otherShift }) => [shift, otherShift]);
      const expected = input.candidates.filter((candidate) => {
        const ownShifts = input.shifts.filter((shift) => shift.assigneeId === candidate.assigneeId);
        return candidate.assigneeId !== null && hasOverlap(candidate, ownShifts);
      });
      expect(input.candidates.filter((shift) => namedShifts.includes(shift))).toEqual(expected);
    });
  });

  test("findOverlappingItems agrees with a pairwise search", () => {
    assertForSchedules(({ shifts }) => {
      const expected = shifts.filter((shift) => hasOverlap(shift, shifts));
      expect(findOverlappingItems(shifts)).toEqual(new Set(expected));
    });
  });

  test("stored shifts outside the affected weeks change no warning", () => {
    assertForSchedules((input) => {
      const weeks = listAffectedWeeks(input.candidates, input.rules).map((weekStart) =>
        getDaysInterval(weekStart, 7, RULES.timezone),
      );
      const storedShifts = input.storedShifts.filter((shift) => hasOverlap(shift, weeks));
      expect(findScheduleWarnings({ ...input, storedShifts })).toEqual(findScheduleWarnings(input));
    });
  });
});

test("the number of warnings is linear in the number of candidates", () => {
  const shift = buildShift("2027-03-08 09:00-17:00", { id: undefined });
  const candidates = Array.from({ length: 5000 }, () => ({ ...shift }));
  const warnings = findScheduleWarnings({
    candidates,
    storedShifts: [],
    timeOff: [],
    rules: RULES,
  });
  expect(warnings.filter(({ kind }) => kind === "overlap")).toHaveLength(4999);
});
