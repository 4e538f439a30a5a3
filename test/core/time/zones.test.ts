import { timeZoneSchema } from "@rotapin/core/schemas/common";
import { getShiftIntervalError } from "@rotapin/core/shifts/rules";
import { resolveShiftInterval } from "@rotapin/core/shifts/wall-time";
import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { formatDate, formatTime, formatWallTime } from "@rotapin/core/time/format";
import { getDurationMs, HOUR_MS, isOverlapping } from "@rotapin/core/time/intervals";
import {
  getDaysInterval,
  resolveWallInterval,
  toInstant,
  toWallInterval,
} from "@rotapin/core/time/zones";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

describe.each(["UTC", "America/New_York", "Europe/Berlin", "America/Santiago", "Pacific/Auckland"])(
  "on a device in %s",
  (deviceZone) => {
    beforeAll(() => void vi.stubEnv("TZ", deviceZone));
    afterAll(() => void vi.unstubAllEnvs());

    test.each([
      ["2027-11-06", 9],
      ["2027-03-13", 7],
    ])("Chicago 22:00-06:00 from %s lasts %i hours", (date, expectedHours) => {
      const interval = resolveWallInterval(
        { date, start: "22:00", end: "06:00" },
        "America/Chicago",
      );
      expect(getDurationMs(interval)).toBe(expectedHours * HOUR_MS);
    });

    test("a London time that New York skips is shown unchanged", () => {
      const display = { timeZone: "Europe/London", uses24HourClock: true };
      expect(formatTime("2027-03-14T02:30:00.000Z", display)).toBe("02:30");
    });

    test("a repeated time resolves to its first occurrence", () => {
      expect(toInstant({ date: "2027-10-31", time: "02:30" }, "Europe/Berlin")).toBe(
        "2027-10-31T00:30:00.000Z",
      );
    });

    test("a skipped time moves forward and is reported", () => {
      const wallInterval = { date: "2027-03-14", start: "02:30", end: "10:00" };
      expect(resolveWallInterval(wallInterval, "America/New_York")).toMatchObject({
        start: "2027-03-14T07:30:00.000Z",
        skippedTime: "start",
      });
    });

    test("a day whose midnight is skipped starts at 01:00", () => {
      expect(getDaysInterval("2027-09-05", 1, "America/Santiago").start).toBe(
        "2027-09-05T04:00:00.000Z",
      );
    });

    test("a calendar date is formatted as itself", () => {
      expect(formatDate("2027-09-05")).toBe("Sun 5 Sep");
    });

    test("a week that starts on Saturday contains Monday 10 May from 8 May", () => {
      expect(getWeekStart("2027-05-10", 6)).toBe("2027-05-08");
    });
  },
);

test.each([
  [["22:00", "04:00"], ["02:00", "08:00"], false],
  [["08:00", "12:00"], ["12:00", "16:00"], false],
  [["09:00", "17:00"], ["16:00", "20:00"], true],
])("overlap of %j and %j on one date is %s", (first, second, expected) => {
  const resolveInterval = ([start, end]) =>
    resolveWallInterval({ date: "2027-03-08", start, end }, "UTC");
  expect(isOverlapping(resolveInterval(first), resolveInterval(second))).toBe(expected);
});

test.each([
  ["00:05", "12:05 AM"],
  ["12:00", "12:00 PM"],
  ["21:00", "9:00 PM"],
])("%s on a 12-hour clock is %s", (time, expected) => {
  expect(formatWallTime(time, false)).toBe(expected);
});

test.each(["", "Mars/Olympus", "BST", "+02:00", "2027-01-01T00:00Z"])(
  "%j is not a time zone",
  (name) => {
    expect(timeZoneSchema.safeParse(name).success).toBe(false);
  },
);

test.each([
  ["eUROPE/london", "Europe/London"],
  ["Asia/Kolkata", "Asia/Kolkata"],
  ["Europe/Oslo", "Europe/Oslo"],
])("the zone %s is stored as %s", (name, expected) => {
  expect(timeZoneSchema.parse(name)).toBe(expected);
});

describe("around clock changes", () => {
  const timeArbitrary = fc
    .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom("00", "15", "30"))
    .map(([hour, minute]) => `${String(hour).padStart(2, "0")}:${minute}`);
  const caseArbitrary = fc
    .tuple(
      fc.constantFrom(
        ["America/New_York", "2027-03-14"],
        ["America/New_York", "2027-11-07"],
        ["Europe/London", "2027-03-28"],
        ["Europe/Berlin", "2027-10-31"],
        ["America/Santiago", "2027-09-05"],
        ["Australia/Lord_Howe", "2027-10-03"],
      ),
      fc.integer({ min: -1, max: 1 }),
      timeArbitrary,
      timeArbitrary,
    )
    .map(([[timeZone, date], dayOffset, start, end]) => ({
      timeZone,
      wallInterval: { date: addDays(date, dayOffset), start, end },
    }));
  const options = { seed: 1, numRuns: 2000 };

  test("every written shift resolves to a valid interval", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ wallInterval, timeZone }) => {
        expect(getShiftIntervalError(resolveShiftInterval(wallInterval, timeZone))).toBeNull();
      }),
      options,
    );
  });

  test("a shift that is not flagged reads back as written", () => {
    fc.assert(
      fc.property(caseArbitrary, ({ wallInterval, timeZone }) => {
        const interval = resolveShiftInterval(wallInterval, timeZone);
        fc.pre(!interval.isAdjusted);
        expect(toWallInterval(interval, timeZone)).toEqual(wallInterval);
      }),
      options,
    );
  });
});
