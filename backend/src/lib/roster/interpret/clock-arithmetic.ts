import { type Clock, DAY_MINUTES } from "../grammar/clocks";
import type { PrintedRange } from "../grammar/times";

/** The longest step of a timeline. */
export const MAX_SLOT_MINUTES = 60;

export const toMinutes = ({ hour, minute }: Clock) => hour * 60 + minute;

/** The time `minutes` after midnight, in the notation of `model`. */
export function createClock(minutes: number, model: Clock): Clock {
  return {
    ...model,
    hour: Math.floor(minutes / 60) % 24,
    minute: minutes % 60,
    hasMinutes: true,
    fraction: undefined,
  };
}

/** The minutes from `start` to `end` on a 12-hour dial, so that a missing am or pm has no effect. */
export const getStepMinutes = (start: Clock, end: Clock) =>
  (toMinutes(end) - toMinutes(start) + DAY_MINUTES) % 720;

/** The length of a range on a 12-hour dial; Infinity if it has no end. */
export const getRangeMinutes = ({ start, end }: Pick<PrintedRange, "start" | "end">) =>
  end ? getStepMinutes(start, end) || 720 : Infinity;
