import { groupBy } from "@rotapin/core/collections";
import { LOW_CONFIDENCE_THRESHOLD } from "@rotapin/core/limits";
import type { Uncertainty } from "@rotapin/core/schemas/roster";
import { isTruncated } from "../../grammar/times";
import { maxBy } from "../collections";
import { isRecognized } from "../grid";
import type { ShiftTimes } from "./meridiem";
import { getShiftMinutes, type Shift } from "./shifts";
import { checkTotals } from "./totals";

export interface Assessment {
  confidence: number;
  /** Null if `confidence` reaches `LOW_CONFIDENCE_THRESHOLD`. */
  reason: Uncertainty["reason"] | null;
}

const MIN_USUAL_MINUTES = 60;
const MAX_USUAL_MINUTES = 14 * 60;
// The OCR confidence at which a time is trusted. It is lower if the sheet repeats that time.
const MIN_UNIQUE_TIME_CONFIDENCE = 0.8;
const MIN_REPEATED_TIME_CONFIDENCE = 0.5;
const MIN_TOTALED_TIME_CONFIDENCE = 0.2;
const MIN_POSITION_CONFIDENCE = 0.7;

const getTimesKey = ({ start, end }: ShiftTimes) => `${start}-${end}`;

/** Maps `value` from 0..1 to 0..1 so that `minTrusted` becomes the review threshold. */
function rescale(value: number, minTrusted: number): number {
  return value < minTrusted
    ? (0.98 * LOW_CONFIDENCE_THRESHOLD * value) / minTrusted
    : 1 - ((1 - LOW_CONFIDENCE_THRESHOLD) * (1 - value)) / (1 - minTrusted);
}

/** Returns a function that rates a shift by its weakest part: the person, the date or the times. */
export function createAssessor(shifts: Shift[]): (shift: Shift) => Assessment {
  const totals = checkTotals(shifts);
  const shiftsByTimes = groupBy(shifts, ({ times }) => getTimesKey(times));
  // A name whose shifts overlap on several days probably stands for two people.
  const overlapsByPerson = groupBy(
    shifts.filter((shift) => shift.overlapsOtherShift),
    ({ person }) => person.match,
  );
  const countRepeats = (times: ShiftTimes) => shiftsByTimes.get(getTimesKey(times))?.length ?? 0;

  return (shift) => {
    const { draft, day, person, times } = shift;
    const { fragments, start, end } = draft.range;
    const isCode = fragments.some((fragment) => fragment.kind === "range" && fragment.isCode);
    const isFromOcr = fragments.some(({ line }) => isRecognized(line));
    const isTotaled = totals.get(shift) === true;
    const isRepeated = countRepeats(times) > 1 && draft.sources[0] === fragments[0];
    const minutes = getShiftMinutes(times);
    const hasUnusualDuration =
      times.end !== null && (minutes < MIN_USUAL_MINUTES || minutes > MAX_USUAL_MINUTES);
    const hasUnusualMinutes =
      isFromOcr &&
      !isRepeated &&
      !isTotaled &&
      (times.start % 5 !== 0 || (times.end ?? 0) % 5 !== 0);
    const unconfirmedThreshold = isRepeated
      ? MIN_REPEATED_TIME_CONFIDENCE
      : MIN_UNIQUE_TIME_CONFIDENCE;
    const textConfidence = Math.min(...fragments.map(({ confidence }) => confidence));
    const positionConfidence = Math.min(
      ...draft.sources.map(({ cell }) => cell.source.positionConfidence),
    );

    const ratings: [Uncertainty["reason"], number][] = [
      [
        isCode ? "unclearCode" : "unclearTime",
        rescale(textConfidence, isTotaled ? MIN_TOTALED_TIME_CONFIDENCE : unconfirmedThreshold),
      ],
      ["unclearName", rescale(positionConfidence, MIN_POSITION_CONFIDENCE)],
    ];
    if (times.end === null) ratings.push(["missingEnd", 0.55]);
    if (times.alternatives.length > 0) ratings.push(["ambiguousMeridiem", 0.5]);
    const isUnmarkedNightStart = start.notation === "plain" && times.start < 4 * 60;
    if (isFromOcr && isUnmarkedNightStart && !isRepeated) ratings.push(["unclearTime", 0.6]);
    if (draft.conflict) ratings.push([draft.conflict, 0.5]);
    if (
      start.isSuspect ||
      end?.isSuspect ||
      (isFromOcr && isTruncated(draft.range)) ||
      hasUnusualMinutes ||
      shift.overlapsOtherShift
    )
      ratings.push(["unclearTime", 0.6]);
    if (hasUnusualDuration && !isCode && !isTotaled) ratings.push(["unusualDuration", 0.6]);
    const isSharedName = (overlapsByPerson.get(person.match)?.length ?? 0) >= 4;
    if (isSharedName || !draft.isPersonCertain || !person.isLegible)
      ratings.push(["unclearName", 0.6]);
    if (!day.isCertain) ratings.push(["unclearDate", 0.58]);
    if (totals.get(shift) === false) ratings.push(["totalMismatch", 0.65]);

    const [reason, confidence] = maxBy(ratings, ([, rating]) => -rating) ?? [null, 1];
    const rounded = Math.round(confidence * 100) / 100;
    return { confidence: rounded, reason: rounded < LOW_CONFIDENCE_THRESHOLD ? reason : null };
  };
}
