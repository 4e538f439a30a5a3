import { sumBy } from "@rotapin/core/collections";
import { getNameKey } from "@rotapin/core/names/normalize";
import { shiftWeekdayMask } from "../../grammar/calendar-names";
import { type DateOrder, getDateParts } from "../../grammar/dates";
import type { BoundBlock } from "../bind/draft";
import { countDistinct, countWhere, getShare, listGroups, listPairs, maxBy } from "../collections";
import { type Day, type DayLabel, UNCERTAIN_LABEL_CONFIDENCE } from "../layout/block";
import { getDayStep, hasDay, hasMonth } from "../layout/day-labels";
import { isPastMonthEnd, type ResolvedDay } from "./date-certainty";
import { createStartPrior, type DateEvidence } from "./date-prior";
import { AMBIGUITY_MARGIN, type ResolvedSequence, resolveSequence } from "./date-sequence";

export interface TitledBlock extends BoundBlock {
  periods: DateEvidence["periods"];
}

type LabeledDay = Day & { label: DayLabel };

/** Blocks whose days follow one another, such as the weeks of a calendar. */
interface Run extends Pick<TitledBlock, "periods" | "shifts"> {
  days: LabeledDay[];
  isList: boolean;
}

const MONTH_FIRST_ZONE_PATTERN =
  /^(?:US\/|Canada\/|Pacific\/(?:Honolulu|Guam)|Asia\/Manila|America\/(?!Argentina|Asuncion|Bahia|Belem|Bogota|Buenos|Cancun|Caracas|Costa|El_Salvador|Fortaleza|Guatemala|Guayaquil|Havana|La_Paz|Lima|Managua|Manaus|Merida|Mexico|Monterrey|Montevideo|Recife|Santiago|Santo|Sao|Tegucigalpa|Tijuana))/;
const FOREIGN_ORDER_COST = 2.5;
// With weekday names alone, a later start can equally mean the week in progress.
const MAX_CERTAIN_LEAD_DAYS = 3;
// A title that is further from the upload date is probably misread, or left over in a template.
const MAX_CERTAIN_TITLE_DISTANCE_DAYS = 90;
// Below 1, because a missed name puts two people's Mondays under one.
const MIN_UNREPEATED_SHARE = 0.8;
const WEEKDAYS = [1, 0, 2, 3, 4, 5, 6];

/** The API accepts only the years 2000 to 2099. */
const isSupportedDate = (date: number) => Math.floor(getDateParts(date).year / 100) === 20;

function listRuns(blocks: TitledBlock[]): Run[] {
  const runs: Run[] = [];
  for (const { block, periods, shifts } of blocks) {
    const days = block.days.filter((day): day is LabeledDay => day.label !== null);
    const previous = runs.at(-1);
    if (previous && block.continuesPrevious) {
      previous.days.push(...days);
      previous.shifts.push(...shifts);
    } else if (days.length > 0) {
      runs.push({ days, periods, shifts: [...shifts], isList: block.isTransposed });
    }
  }
  return runs;
}

const listPersonDays = ({ shifts }: Run) =>
  shifts.map(({ person, day }) => `${getNameKey(person?.text ?? "")}:${day.label?.weekdayMask}`);

/** Each day's distance from the start of the run, and the weekday on which the run starts. */
function measureWeekdays(run: Run): { offsets: number[]; firstWeekday: number } {
  const labels = run.days.map(({ label }) => label);
  const offsets = [0];
  for (const [first, second] of listPairs(labels)) {
    const step = getDayStep(first, second);
    offsets.push((offsets.at(-1) ?? 0) + (Number.isFinite(step) ? step : 1));
  }
  const countAgreements = (weekday: number) =>
    sumBy([...labels.entries()], ([index, label]) =>
      Math.sign(shiftWeekdayMask(1 << weekday, (offsets[index] ?? 0) % 7) & label.weekdayMask),
    );
  const firstWeekday = maxBy(WEEKDAYS, countAgreements) ?? 1;

  // A list that is sorted by person returns to Monday without starting another week.
  const offsetsByDay = new Map<Day, number | undefined>(
    run.days.map((day, index) => [day, offsets[index]]),
  );
  const personDays = listPersonDays(run);
  const isOneWeek =
    getShare(
      listGroups(run.shifts.entries(), ([index]) => personDays[index]),
      (group) => countDistinct(group, ([, { day }]) => offsetsByDay.get(day)) === 1,
    ) >= MIN_UNREPEATED_SHARE;
  if (!run.isList || !isOneWeek || (offsets.at(-1) ?? 0) < 7) return { offsets, firstWeekday };
  // The week starts on the day that puts each person's shifts in order.
  const getWeekOffset = (offset: number, weekStart: number) =>
    (offset + firstWeekday + 7 - weekStart) % 7;
  const countInversions = (weekStart: number) =>
    countWhere(listPairs(run.shifts), (pair) => {
      const [first = 0, second = 0] = pair.map(({ day }) =>
        getWeekOffset(offsetsByDay.get(day) ?? 0, weekStart),
      );
      return pair[0].person?.text === pair[1].person?.text && second < first;
    });
  const weekStart =
    maxBy([1, 0, firstWeekday, 6, 5, 4, 3, 2], (weekday) => -countInversions(weekday)) ?? 1;
  return {
    offsets: offsets.map((offset) => getWeekOffset(offset, weekStart)),
    firstWeekday: weekStart,
  };
}

/** Dates a run that prints only weekdays, from its title or else the upload date. */
function resolveWeekdays(
  run: Run,
  evidence: DateEvidence,
  isPreviousCertain: boolean,
): ResolvedSequence {
  const { offsets, firstWeekday } = measureWeekdays(run);
  const prior = createStartPrior(evidence, (maxBy(offsets, (offset) => offset) ?? 0) + 1);
  const starts = [...prior.referenceDates, ...prior.periodStarts].flatMap((date) => {
    const nextStart = date + ((firstWeekday - getDateParts(date).weekday + 7) % 7);
    return [nextStart, nextStart - 7];
  });
  const start = maxBy(starts, (candidate) => -prior.getCost(candidate)) ?? evidence.today;
  const isSupported =
    prior.getSupport(start) >
    Math.max(prior.getSupport(start - 7), prior.getSupport(start + 7)) + AMBIGUITY_MARGIN;
  const hasUnusedTitle = run.periods.some(({ period }) => period.kind !== "week");
  const isImminent =
    !hasUnusedTitle && start >= evidence.today && start - evidence.today <= MAX_CERTAIN_LEAD_DAYS;
  const isCertain =
    evidence.expectedStarts.includes(start) && !prior.periodStarts.includes(start)
      ? isPreviousCertain
      : (isSupported && Math.abs(start - evidence.today) <= MAX_CERTAIN_TITLE_DISTANCE_DAYS) ||
        isImminent;
  const days = offsets.map((offset, index): ResolvedDay => {
    const date = start + offset;
    if (!isCertain) return { date, isCertain, alternatives: [date - 7, date + 7] };
    return run.days[index]?.label.confidence === UNCERTAIN_LABEL_CONFIDENCE
      ? { date, isCertain: false, alternatives: [date - 1, date + 1] }
      : { date, isCertain, alternatives: [] };
  });
  return { days, cost: prior.getCost(start) };
}

function resolveRuns(runs: Run[], today: number, order: DateOrder) {
  const dates = new Map<Day, ResolvedDay>();
  let cost = 0;
  let previous: { run: Run; first: ResolvedDay; last: ResolvedDay } | undefined;
  for (const run of runs) {
    const labels = run.days.map(({ label }) => label);
    // One bare number among weekday names is more likely a stray mark than a date.
    const isDated = labels.some(hasMonth) || getShare(labels, hasDay) > 0.2;
    const evidence: DateEvidence = { today, order, periods: run.periods, expectedStarts: [] };
    if (previous) {
      const { first, last } = previous;
      const nextStarts = [
        last.date + 1,
        first.date + Math.ceil((last.date - first.date + 1) / 7) * 7,
      ];
      // The same people again mean the next week; other people mean another department.
      const listKeys = (other: Run) =>
        run.isList
          ? listPersonDays(other)
          : other.shifts.map(({ person }) => getNameKey(person?.text ?? ""));
      const previousKeys = new Set(listKeys(previous.run));
      const repeatsPeople = getShare(listKeys(run), (key) => previousKeys.has(key)) > 0.3;
      evidence.expectedStarts = isDated
        ? [first.date, ...nextStarts]
        : repeatsPeople
          ? nextStarts
          : [first.date];
    }
    const sequence = isDated
      ? resolveSequence(labels, run.isList, evidence)
      : resolveWeekdays(run, evidence, previous?.first.isCertain ?? false);
    cost += sequence.cost;
    const workedDays = new Set(run.shifts.map(({ day }) => day));
    run.days.forEach((day, index) => {
      const resolved = sequence.days[index];
      if (!resolved || !isSupportedDate(resolved.date)) return;
      if (isPastMonthEnd(day.label, resolved.date) && !workedDays.has(day)) return;
      dates.set(day, { ...resolved, alternatives: resolved.alternatives.filter(isSupportedDate) });
    });
    const [first, last] = [sequence.days[0], sequence.days.at(-1)];
    if (first && last && run.shifts.length > 0) previous = { run, first, last };
  }
  return { dates, cost };
}

/** Dates every day of a document, under the order of day and month that explains it best. */
export function resolveDates(
  blocks: TitledBlock[],
  today: number,
  timezone: string,
): Map<Day, ResolvedDay> {
  const runs = listRuns(blocks);
  const isMonthFirst = MONTH_FIRST_ZONE_PATTERN.test(timezone);
  const local = resolveRuns(runs, today, isMonthFirst ? "monthFirst" : "dayFirst");
  const foreign = resolveRuns(runs, today, isMonthFirst ? "dayFirst" : "monthFirst");
  const margin = foreign.cost + FOREIGN_ORDER_COST - local.cost;
  const [best, rival] = margin >= 0 ? [local, foreign] : [foreign, local];
  if (Math.abs(margin) >= AMBIGUITY_MARGIN) return best.dates;
  for (const [day, resolved] of best.dates) {
    const rivalDate = rival.dates.get(day)?.date ?? resolved.date;
    if (rivalDate !== resolved.date)
      best.dates.set(day, {
        ...resolved,
        isCertain: false,
        alternatives: [rivalDate, ...resolved.alternatives],
      });
  }
  return best.dates;
}
