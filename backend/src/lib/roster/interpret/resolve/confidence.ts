import { groupBy } from "@rotapin/core/collections";
import { LOW_CONFIDENCE_THRESHOLD } from "@rotapin/core/limits";
import type { Uncertainty } from "@rotapin/core/schemas/roster";
import { isTruncated } from "../../grammar/times";
import { countDistinct, getShare, maxBy, memoize } from "../collections";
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
/** For a time that its total confirms, or a code that is a whole word. */
const MIN_CONFIRMED_TIME_CONFIDENCE = 0.2;
const MIN_COMPLETE_TIME_CONFIDENCE = 0.98;
const MIN_WORD_CODE_LENGTH = 4;
const MIN_QUARTER_HOUR_SHARE = 0.9;
const MIN_POSITION_CONFIDENCE = 0.7;

const getTimesKey = ({ start, end }: ShiftTimes) => `${start}-${end}`;

/** Maps `value` from 0..1 to 0..1 so that `minTrusted` becomes the review threshold. */
function rescale(value: number, minTrusted: number): number {
  return value < minTrusted
    ? (0.98 * LOW_CONFIDENCE_THRESHOLD * value) / minTrusted
    : 1 - ((1 - LOW_CONFIDENCE_THRESHOLD) * (1 - value)) / (1 - minTrusted);
}

const getCode = ({ draft }: Shift) =>
  draft.range.fragments.find((fragment) => fragment.kind === "range" && fragment.isCode)?.text;
const isFromOcr = ({ draft }: Shift) =>
  draft.range.fragments.some(({ line }) => isRecognized(line));
const isMultipleOf = ({ start, end }: ShiftTimes, minutes: number) =>
  start % minutes === 0 && (end ?? 0) % minutes === 0;

/** Returns a function that rates how well a shift's times were recognized, given the other `shifts`. */
function createRecognitionRater(shifts: Shift[]) {
  const shiftsByTimes = groupBy(shifts, ({ times }) => getTimesKey(times));
  const countPrints = memoize((key: string) =>
    countDistinct(shiftsByTimes.get(key) ?? [], ({ draft }) => draft.range.fragments[0].line),
  );
  const stepMinutes =
    getShare(shifts, ({ times }) => isMultipleOf(times, 15)) >= MIN_QUARTER_HOUR_SHARE ? 15 : 5;

  return (shift: Shift, isTotaled: boolean): number => {
    if (!isFromOcr(shift)) return 1;
    const { times, draft } = shift;
    const confidence = Math.min(...draft.range.fragments.map((fragment) => fragment.confidence));
    if (isTotaled || (getCode(shift)?.length ?? 0) >= MIN_WORD_CODE_LENGTH)
      return rescale(confidence, MIN_CONFIRMED_TIME_CONFIDENCE);

    const printCount = countPrints(getTimesKey(times));
    const rating = rescale(
      confidence,
      printCount > 1 ? MIN_REPEATED_TIME_CONFIDENCE : MIN_UNIQUE_TIME_CONFIDENCE,
    );
    // OCR can miss the 1 beside a rule, so that "11:30-6" becomes "1:30-6".
    const { hour, minute, notation } = draft.range.start;
    const fullStart = ((hour % 12) + 10) * 60 + minute;
    const mayLackDigit =
      notation !== "padded" &&
      /^\d(?:\d\d)?\D/.test(draft.range.fragments[0].text) &&
      confidence < MIN_COMPLETE_TIME_CONFIDENCE &&
      countPrints(getTimesKey({ start: fullStart, end: times.end })) >= printCount;
    const isUnusual =
      !isMultipleOf(times, stepMinutes) || (notation === "plain" && times.start < 4 * 60);
    return mayLackDigit || (isUnusual && printCount <= 1) || isTruncated(draft.range)
      ? Math.min(rating, 0.6)
      : rating;
  };
}

/** Returns a function that rates a shift by its weakest part: the person, the date or the times. */
export function createAssessor(shifts: Shift[]): (shift: Shift) => Assessment {
  const totals = checkTotals(shifts);
  const rateRecognition = createRecognitionRater(shifts);
  const overlapsByPerson = groupBy(
    shifts.filter((shift) => shift.overlapsOtherShift),
    ({ person }) => person.match,
  );

  return (shift) => {
    const { draft, day, person, times } = shift;
    const isCode = getCode(shift) !== undefined;
    const isTotaled = totals.get(shift) === true;
    const minutes = getShiftMinutes(times);
    const hasUnusualDuration =
      times.end !== null && (minutes < MIN_USUAL_MINUTES || minutes > MAX_USUAL_MINUTES);
    const positionConfidence = Math.min(
      ...draft.sources.map(({ cell }) => cell.source.positionConfidence),
    );
    // A name whose shifts overlap on several days probably stands for two people.
    const isSharedName = (overlapsByPerson.get(person.match)?.length ?? 0) >= 4;

    const ratings: [Uncertainty["reason"], number][] = [
      [isCode ? "unclearCode" : "unclearTime", rateRecognition(shift, isTotaled)],
      ["unclearName", rescale(positionConfidence, MIN_POSITION_CONFIDENCE)],
    ];
    if (times.end === null) ratings.push(["missingEnd", 0.55]);
    if (times.alternatives.length > 0) ratings.push(["ambiguousMeridiem", 0.5]);
    if (draft.conflict) ratings.push([draft.conflict, 0.5]);
    if (draft.range.start.isSuspect || draft.range.end?.isSuspect || shift.overlapsOtherShift)
      ratings.push(["unclearTime", 0.6]);
    if (hasUnusualDuration && !isCode && !isTotaled) ratings.push(["unusualDuration", 0.6]);
    if (isSharedName || !draft.isPersonCertain || !person.isLegible)
      ratings.push(["unclearName", 0.6]);
    if (!day.isCertain) ratings.push(["unclearDate", 0.58]);
    // A typed code cannot be misread, so a total that differs includes other hours.
    if (totals.get(shift) === false && (isFromOcr(shift) || !isCode))
      ratings.push(["totalMismatch", 0.65]);

    const [reason, confidence] = maxBy(ratings, ([, rating]) => -rating) ?? [null, 1];
    const rounded = Math.round(confidence * 100) / 100;
    return { confidence: rounded, reason: rounded < LOW_CONFIDENCE_THRESHOLD ? reason : null };
  };
}
