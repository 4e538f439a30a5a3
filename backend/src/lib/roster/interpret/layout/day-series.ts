import { classifyField } from "../../grammar/vocabulary";
import { countWhere, getShare, listPairs } from "../collections";
import { getDayStep, hasDay, type LabeledCell, listDaySteps } from "./day-labels";

const MIN_INDISTINCT_STEPS = 4;
const THREE_EQUAL_LETTERS_PATTERN = /(\|\p{L})\1\1\|/u;

/** Removes what only resembles a day at either end of the row, such as a row number or a total. */
export function trimLabels(candidates: LabeledCell[]): LabeledCell[] {
  const isDistinctiveRow = getShare(candidates, (label) => label.isDistinctive) >= 0.5;
  const labels = candidates.filter((label, index) => {
    const [previous, next] = [candidates[index - 1], candidates[index + 1]];
    // Before "Mon", the heading "Monday date" is over the date of each week.
    const repeatsWeekday = next && !hasDay(label) && getDayStep(label, next) === 0;
    if (repeatsWeekday && classifyField(label.cell.text) === "date") return false;
    // A date without a weekday, before days that have one, is a title.
    if (!previous && next?.weekdayMask && !label.weekdayMask && getDayStep(label, next) !== 1)
      return false;
    const isLinked =
      (previous && getDayStep(previous, label) === 1) || (next && getDayStep(label, next) === 1);
    return label.isDistinctive || !isDistinctiveRow || (isLinked && previous && next);
  });
  const links = listPairs(labels).map(([first, second]) => {
    const step = getDayStep(first, second);
    if (!isDistinctiveRow) return step === 1 || step === 2;
    return hasDay(first) && hasDay(second) ? true : step <= 3;
  });
  return labels.slice(Math.max(0, links.indexOf(true)), links.lastIndexOf(true) + 2);
}

/** True for codes such as "12N" and "F1", each of which is also a day and a weekday's initial. */
function areShiftCodes(labels: LabeledCell[]): boolean {
  const advancesDaily = ([first, second]: [LabeledCell, LabeledCell]) =>
    getDayStep(first, second) === 1 && getDayStep({ ...first, readings: [] }, second) === 1;
  return (
    labels.every(({ cell }) => /^(?:\d+ ?\p{L}|\p{L}\d+)$/u.test(cell.text)) &&
    getShare(listPairs(labels), advancesDaily) <= 0.5
  );
}

/** True if `labels`, which remain of `candidateCount` in their row, advance as days do. */
export function isDaySeries(labels: LabeledCell[], candidateCount: number): boolean {
  if (areShiftCodes(labels)) return false;
  const steps = listDaySteps(labels);
  if (getShare(labels, (label) => label.isDistinctive) >= 0.5) {
    if (steps.length === 1)
      return (
        labels.every((label) => !label.remainder) &&
        (labels.every((label) => hasDay(label) || label.cell.text.length > 5) || steps[0] === 1)
      );
    return getShare(steps, (step) => step <= (labels.some(hasDay) ? 14 : 2)) >= 0.5;
  }
  // One letter can name successive days, so a row of shift codes can resemble a series.
  const texts = labels.map(({ cell }) => cell.text.toLowerCase());
  if (
    new Set(texts).size < MIN_INDISTINCT_STEPS ||
    THREE_EQUAL_LETTERS_PATTERN.test(`|${texts.join("|")}|`)
  )
    return false;
  const unitStepCount = countWhere(steps, (step) => step === 1);
  return (
    unitStepCount >= MIN_INDISTINCT_STEPS &&
    unitStepCount >= 0.7 * steps.length &&
    unitStepCount >= 0.45 * candidateCount
  );
}
