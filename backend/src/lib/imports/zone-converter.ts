import { resolveShiftInterval } from "@rotapin/core/shifts/wall-time";
import type { Interval } from "@rotapin/core/time/intervals";
import { toWallInterval, type WallInterval } from "@rotapin/core/time/zones";

function memoize<Input, Output>(
  getKey: (input: Input) => string,
  compute: (input: Input) => Output,
) {
  const cache = new Map<string, Output>();
  return (input: Input): Output => {
    const key = getKey(input);
    const output = cache.get(key) ?? compute(input);
    cache.set(key, output);
    return output;
  };
}

/** Memoized conversions for one operation. They are slow, and a sheet repeats the same times. */
export function createZoneConverter(timeZone: string) {
  return {
    toWallInterval: memoize(
      ({ start, end }: Interval) => start + end,
      (interval) => toWallInterval(interval, timeZone),
    ),
    resolveInterval: memoize(
      ({ date, start, end }: WallInterval) => date + start + end,
      (wallInterval) => resolveShiftInterval(wallInterval, timeZone),
    ),
  };
}

export type ZoneConverter = ReturnType<typeof createZoneConverter>;
