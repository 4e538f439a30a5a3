import { repairDigits } from "@rotapin/backend/lib/roster/grammar/ocr-repair";
import { scanTimes } from "@rotapin/backend/lib/roster/grammar/times";
import { createMeridiemResolver } from "@rotapin/backend/lib/roster/interpret/resolve/meridiem";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const padNumber = (value) => String(value).padStart(2, "0");
const formatMinutes = (minutes) =>
  minutes === null ? "?" : `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;

function readRanges(text) {
  const ranges = scanTimes(text).flatMap((token) => token.range ?? []);
  const resolveTimes = createMeridiemResolver(ranges);
  return ranges
    .map((range) => resolveTimes(range))
    .map(({ start, end }) => `${formatMinutes(start)}-${formatMinutes(end)}`);
}

const CLOCK_FORMATS = [
  (hour, minute) => `${padNumber(hour)}:${padNumber(minute)}`,
  (hour, minute) => `${padNumber(hour)}.${padNumber(minute)}`,
  (hour, minute) => `${padNumber(hour)}${padNumber(minute)}`,
  (hour, minute) => `${hour}:${padNumber(minute)}:00`,
  (hour, minute) => `${hour}h${minute ? padNumber(minute) : ""}`,
  (hour, minute) => `${hour % 12 || 12}:${padNumber(minute)} ${hour < 12 ? "AM" : "PM"}`,
  (hour, minute) => `${hour % 12 || 12}.${padNumber(minute)} ${hour < 12 ? "a.m." : "p.m."}`,
  (hour, minute) => `${hour % 12 || 12}${minute ? padNumber(minute) : ""}${hour < 12 ? "a" : "p"}`,
];

const createTime = (minHour, maxHour) =>
  fc.integer({ min: minHour * 12, max: maxHour * 12 }).map((steps) => steps * 5);

describe("scanTimes", () => {
  it("reads back any shift that includes 13:00, in any notation", () => {
    const connector = fc.constantFrom("-", " - ", " to ", " bis ", " à ", "~");
    const property = fc.property(
      createTime(5, 11),
      createTime(13, 23),
      fc.constantFrom(...CLOCK_FORMATS),
      connector,
      (start, end, format, separator) => {
        const text = [start, end]
          .map((minutes) => format(Math.floor(minutes / 60), minutes % 60))
          .join(separator);
        expect(readRanges(text)).toEqual([`${formatMinutes(start)}-${formatMinutes(end)}`]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it("reads back both parts of any split shift", () => {
    const property = fc.property(
      fc.tuple(
        ...[
          [6, 10],
          [11, 14],
          [15, 18],
          [19, 23],
        ].map(([minHour, maxHour]) => createTime(minHour, maxHour)),
      ),
      fc.constantFrom(...CLOCK_FORMATS),
      fc.constantFrom(" ", "/", " / ", ", ", "; ", " & ", "+", " y "),
      (times, format, separator) => {
        const formatRanges = (formatTime) =>
          [times.slice(0, 2), times.slice(2)].map((range) => range.map(formatTime).join("-"));
        const text = formatRanges((minutes) => format(Math.floor(minutes / 60), minutes % 60)).join(
          separator,
        );
        expect(readRanges(text), text).toEqual(formatRanges(formatMinutes));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it("returns only valid clock times for any text", () => {
    const text = fc.string({ unit: fc.constantFrom(..."0123456789:.-/ aphm?"), maxLength: 16 });
    const property = fc.property(text, (line) => {
      const clocks = scanTimes(line)
        .flatMap(({ clock, range }) => [clock, range?.start, range?.end])
        .filter(Boolean);
      const isValid = ({ hour, minute, isSuspect }) =>
        hour <= (isSuspect ? 30 : 24) && minute <= 59;
      expect(clocks.filter((clock) => !isValid(clock))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it.each([
    ["9-5", ["09:00-17:00"]],
    ["930-6", ["09:30-18:00"]],
    ["2-4pm", ["14:00-16:00"]],
    ["11-7am", ["23:00-07:00"]],
    ["22:00-06:00", ["22:00-06:00"]],
    ["16-24", ["16:00-00:00"]],
    ["noon-midnight", ["12:00-00:00"]],
    ["9.5-17.5", ["09:30-17:30"]],
    ["de 9 a 17", ["09:00-17:00"]],
    ["7-3MB", ["07:00-15:00"]],
    ["06:45A-03:15P", ["06:45-15:15"]],
    ["845-17015", ["08:45-17:15"]],
    ["9-12,14-18", ["09:00-12:00", "14:00-18:00"]],
    ["09:00-13:0017:00-21:00", ["09:00-13:00", "17:00-21:00"]],
    ["Till 2 - 9:00-17:00", ["09:00-17:00"]],
    ["1 - 07:00-15:00", ["07:00-15:00"]],
    ["9h/17h", ["09:00-17:00"]],
    ["18H19H", ["18:00-19:00"]],
    ["10h/14h - 17h/21h", ["10:00-14:00", "17:00-21:00"]],
    ["10h-14h / 17h-21h", ["10:00-14:00", "17:00-21:00"]],
    ["10-14;17-21", ["10:00-14:00", "17:00-21:00"]],
    ["1130-7301130-730", ["11:30-19:30", "11:30-19:30"]],
    ["9 30-17 45", ["09:30-17:45"]],
    ["9-00 - 17-30", ["09:00-17:30"]],
    ["9½-17".normalize("NFKC"), ["09:30-17:00"]],
    ["12NN-8PM", ["12:00-20:00"]],
    ["4-mid", ["16:00-00:00"]],
    ["4pm-12pm", ["16:00-00:00"]],
    ["9-5N", ["09:00-17:00"]],
    ["7-11PMDEL", ["19:00-23:00"]],
    ["7-3AMDEL", ["19:00-03:00"]],
    ["7-3Amy", ["07:00-15:00"]],
    ["5/CL", ["17:00-?"]],
    ["5-close", ["17:00-?"]],
    ["8-??", ["08:00-?"]],
  ])("reads %s", (text, expected) => {
    expect(readRanges(text)).toEqual(expected);
  });

  it.each([
    "555-0130",
    "212-555-1230",
    "2027-03-08",
    "2026-2027",
    "$9-$15",
    "25-30",
    "06.12.-11.12.",
    "12/3-15/3",
    "3/12 - 3/15",
    "4 au 17 mars",
  ])("finds no range in %s", (text) => {
    expect(readRanges(text)).toEqual([]);
  });
});

describe("repairDigits", () => {
  it.each([
    ["l0:3O-I8:00", "10:30-18:00"],
    ["3:3 0 t0 10", "3:30 to 10"],
    ["26 0ctober", "26 October"],
    ["Mon 90ct", "Mon 9Oct"],
    ["SABAD0 12/10", "SABADO 12/10"],
    ["o9ho0-15ho0", "09h00-15h00"],
    ["M0N TVE", "MON TUE"],
    ["gam-5pm", "9am-5pm"],
    ["Olli 9-5", "Olli 9-5"],
  ])("turns %s into %s", (text, expected) => {
    expect(repairDigits(text)).toBe(expected);
  });
});
