import { getRemainder, getShiftPartError } from "@rotapin/core/swaps/shift-parts";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import fc from "fast-check";
import { expect, test } from "vitest";

const getInstant = (minute) => new Date(Date.UTC(2027, 2, 9) + minute * MINUTE_MS).toISOString();
const buildInterval = (start, end) => ({ start: getInstant(start), end: getInstant(end) });
const shift = buildInterval(0, 480);

test.each([
  [0, 15, null],
  [465, 480, null],
  [0, 480, "Choose a time during the shift"],
  [60, 120, "Choose the first or the last part of the shift"],
  [0, 600, "Choose a time during the shift"],
  [-60, 480, "Choose a time during the shift"],
  [0, 0, "Choose a time during the shift"],
  [0, 470, "Each part must last at least 15 minutes"],
])("minutes %i to %i of an 8-hour shift give the error %s", (start, end, expectedError) => {
  expect(getShiftPartError(shift, buildInterval(start, end))).toBe(expectedError);
});

test("a valid part and its remainder make up the shift with no gap or overlap", () => {
  const minuteArbitrary = fc.oneof(fc.constantFrom(0, 480), fc.integer({ min: -60, max: 540 }));
  const property = fc.property(minuteArbitrary, minuteArbitrary, (start, end) => {
    const part = buildInterval(start, end);
    fc.pre(getShiftPartError(shift, part) === null);
    const [first, second] = [part, getRemainder(shift, part)].sort((a, b) =>
      a.start.localeCompare(b.start),
    );
    expect([first.start, first.end, second.end]).toEqual([shift.start, second.start, shift.end]);
  });
  fc.assert(property, { seed: 4 });
});
