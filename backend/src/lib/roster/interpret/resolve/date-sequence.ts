import { sumBy } from "@rotapin/core/collections";
import type { DateOrder } from "../../grammar/dates";
import { listPairs } from "../collections";
import type { DayLabel } from "../layout/block";
import { getDayStep, hasDay, hasMonth } from "../layout/day-labels";
import { assessDates, compareLabel, isPastMonthEnd, type ResolvedDay } from "./date-certainty";
import {
  contradictsMonthTitle,
  createStartPrior,
  type DateEvidence,
  expandReading,
  filterByOrder,
  MAX_UNPRINTED_YEAR_DISTANCE_DAYS,
} from "./date-prior";

export interface ResolvedSequence {
  days: ResolvedDay[];
  cost: number;
}

interface Path {
  date: number;
  cost: number;
  previous: Path | null;
}

const BEAM_WIDTH = 24;
const BEAM_COST_RANGE = 16;
const WEEKDAY_MISMATCH_COST = 2.5;
const ORDER_MISMATCH_COST = 6;
const PAST_MONTH_END_COST = 1.2;
/** A reading whose cost is within this margin of the best one is an open alternative. */
export const AMBIGUITY_MARGIN = 1;

function getLabelCost(label: DayLabel, date: number, order: DateOrder): number {
  if (isPastMonthEnd(label, date)) return PAST_MONTH_END_COST;
  const { mismatchCount, hasWrongWeekday } = compareLabel(label, date, order);
  // A recognition error is more likely than a typing error.
  const mismatchCost = mismatchCount === 0 ? 0 : (label.confidence < 1 ? 4 : 11) + mismatchCount;
  const hasWrongOrder =
    hasDay(label) && label.readings.every((reading) => (reading.order ?? order) !== order);
  return (
    mismatchCost +
    (hasWrongWeekday ? WEEKDAY_MISMATCH_COST : 0) +
    (hasWrongOrder ? ORDER_MISMATCH_COST : 0)
  );
}

function getStepCost(step: number, isList: boolean): number {
  if (step === 1) return 0;
  if (!isList) return step >= 0 && step <= 7 ? 3 : 7;
  if (step >= 0 && step <= 7) return step === 0 ? 0.1 : 0.4;
  return Math.abs(step) < 28 ? 1.5 : 4;
}

function prunePaths(paths: Path[]): Path[] {
  const sorted = paths.sort((first, second) => first.cost - second.cost);
  const maxCost = (sorted[0]?.cost ?? 0) + BEAM_COST_RANGE;
  const bestByDate = new Map<number, Path>();
  for (const path of sorted) {
    if (path.cost <= maxCost && bestByDate.size < BEAM_WIDTH && !bestByDate.has(path.date))
      bestByDate.set(path.date, path);
  }
  return [...bestByDate.values()];
}

function listDates(path: Path): number[] {
  const dates = [];
  for (let node: Path | null = path; node; node = node.previous) dates.push(node.date);
  return dates.reverse();
}

/**
 * Finds the most likely dates for a run of labels by beam search, weighing each label, the step
 * from the previous one and the first date's prior. This fills in missing months and years and
 * corrects a misread label from its neighbors. In a list, days can repeat or be skipped.
 */
export function resolveSequence(
  labels: DayLabel[],
  isList: boolean,
  evidence: DateEvidence,
): ResolvedSequence {
  const { order, today } = evidence;
  const steps = listPairs(labels).map(([first, second]) => getDayStep(first, second));
  const dayCount = isList
    ? Math.min(31, 1 + sumBy(steps, (step) => (step <= 7 ? step : 0)))
    : labels.length;
  const prior = createStartPrior(evidence, dayCount);
  const firstDatedIndex = labels.findIndex(hasDay);
  const starts = labels.slice(firstDatedIndex, firstDatedIndex + 3).flatMap((label, index) =>
    filterByOrder(label.readings, order)
      .flatMap((reading) =>
        label.confidence < 1 ? [reading, { ...reading, year: undefined }] : reading,
      )
      .flatMap((reading) =>
        prior.referenceDates.flatMap((near) => expandReading(reading, near, 12)),
      )
      .map((date) => date - firstDatedIndex - index),
  );

  let paths: Path[] = [];
  labels.forEach((label, index) => {
    const extend = (previous: Path | null, date: number): Path => {
      const baseCost = previous
        ? previous.cost + getStepCost(date - previous.date, isList)
        : prior.getCost(date);
      return { date, previous, cost: baseCost + getLabelCost(label, date, order) };
    };
    const readings = filterByOrder(label.readings, order);
    const isLiteral = isList && label.confidence === 1 && readings.length > 0;
    const nextSteps = isLiteral ? [] : hasDay(label) ? [0, 1] : [0, 1, 2, 3, 4, 5, 6];
    const listCandidates = ({ date }: Path) => [
      ...readings.flatMap((reading) => expandReading(reading, date)),
      ...nextSteps.map((step) => date + step),
    ];
    paths = prunePaths(
      index === 0
        ? [...new Set(starts)].map((date) => extend(null, date))
        : paths.flatMap((path) => listCandidates(path).map((date) => extend(path, date))),
    );
  });

  const cost = paths[0]?.cost ?? 0;
  const [dates = [], ...rivals] = paths
    .filter((path) => path.cost < cost + AMBIGUITY_MARGIN)
    .map(listDates);
  const start = dates[0] ?? today;
  const hasYear = labels.some(({ readings }) => readings[0]?.year);
  const isRemote =
    !hasYear &&
    prior.getSupport(start) === 0 &&
    Math.abs(start - today) > MAX_UNPRINTED_YEAR_DISTANCE_DAYS;
  const isUnsupported =
    isRemote || (!labels.some(hasMonth) && contradictsMonthTitle(dates, evidence));
  return { days: assessDates({ labels, dates, rivals, isList, isUnsupported }, evidence), cost };
}
