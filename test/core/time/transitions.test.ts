import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { toInstant, toWallTime } from "@rotapin/core/time/zones";
import fc from "fast-check";
import { Temporal } from "temporal-polyfill";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

const OPTIONS = { seed: 1, numRuns: 1000 };

/** The first two transitions from 2027 of every zone that has any. */
const transitions = Intl.supportedValuesOf("timeZone").flatMap((timeZone) => {
  const yearStart = Temporal.PlainDate.from("2027-01-01").toZonedDateTime(timeZone);
  const first = yearStart.getTimeZoneTransition("next");
  return [first, first?.getTimeZoneTransition("next")].filter(Boolean);
});

const transitionArbitrary = fc.constantFrom(...transitions);
const minutesArbitrary = fc
  .oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -160, max: 160 }))
  .map((quarterHourCount) => quarterHourCount * 15);

function splitDateTime(dateTime) {
  const [date, time] = dateTime.toString({ smallestUnit: "minute" }).split("T");
  return { date, time };
}

describe.each(["UTC", "America/New_York", "Australia/Sydney"])(
  "on a device in %s",
  (deviceZone) => {
    beforeAll(() => void vi.stubEnv("TZ", deviceZone));
    afterAll(() => void vi.unstubAllEnvs());

    test("toWallTime agrees with Temporal around transitions", () => {
      fc.assert(
        fc.property(transitionArbitrary, minutesArbitrary, (transition, minutes) => {
          const instant = new Date(transition.epochMilliseconds + minutes * MINUTE_MS);
          const expected = splitDateTime(transition.add({ minutes }).toPlainDateTime());
          expect(toWallTime(instant, transition.timeZoneId)).toEqual(expected);
        }),
        OPTIONS,
      );
    });

    test("toInstant agrees with Temporal around transitions", () => {
      fc.assert(
        fc.property(transitionArbitrary, minutesArbitrary, (transition, minutes) => {
          const dateTime = transition.toPlainDateTime().add({ minutes });
          const expectedMs = dateTime.toZonedDateTime(transition.timeZoneId).epochMilliseconds;
          expect(Date.parse(toInstant(splitDateTime(dateTime), transition.timeZoneId))).toBe(
            expectedMs,
          );
        }),
        OPTIONS,
      );
    });
  },
);
