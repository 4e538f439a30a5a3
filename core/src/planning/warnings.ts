import { groupBy } from "../collections";
import type { TimeOff } from "../schemas/planning";
import type { Team } from "../schemas/teams";
import { getWeekStart } from "../time/calendar";
import { getDurationMs, HOUR_MS, isOverlapping, type Interval } from "../time/intervals";
import { toWallTime } from "../time/zones";
import { getDateRangeInterval } from "./date-ranges";
import { listConsecutivePairs, sortByStart } from "./overlaps";
import { isActiveTimeOff } from "./time-off";

export interface PlannedShift extends Interval {
  id?: string;
  assigneeId: string | null;
}

type WarningRules = Pick<Team, "timezone" | "weekStartsOn" | "minRestHours" | "maxWeeklyHours">;

type WarningDetail =
  | { kind: "overlap"; shift: PlannedShift; otherShift: PlannedShift }
  | { kind: "timeOff"; shift: PlannedShift; timeOff: TimeOff }
  | { kind: "shortRest"; nextShift: PlannedShift; restMs: number }
  | { kind: "longWeek"; weekStart: string; durationMs: number };

export type ScheduleWarning = WarningDetail & { assigneeId: string };

interface WarningInput {
  /** Shifts about to be saved. Each replaces the stored shift that has its id. */
  candidates: PlannedShift[];
  storedShifts: PlannedShift[];
  timeOff: TimeOff[];
  rules: WarningRules;
}

/** One person's shifts as they would be after saving. */
interface PersonSchedule {
  shifts: PlannedShift[];
  candidates: Set<PlannedShift>;
  timeOff: TimeOff[];
  rules: WarningRules;
  getStartDate: (shift: Interval) => string;
}

export function isLongWeek(durationMs: number, { maxWeeklyHours }: WarningRules): boolean {
  return maxWeeklyHours !== null && durationMs > maxWeeklyHours * HOUR_MS;
}

function listCandidatePairs({ shifts, candidates }: PersonSchedule) {
  return listConsecutivePairs(shifts).filter((pair) => pair.some((shift) => candidates.has(shift)));
}

function findOverlaps(schedule: PersonSchedule): WarningDetail[] {
  return listCandidatePairs(schedule)
    .filter(([previous, next]) => isOverlapping(previous, next))
    .map(([previous, next]) =>
      schedule.candidates.has(next)
        ? { kind: "overlap", shift: next, otherShift: previous }
        : { kind: "overlap", shift: previous, otherShift: next },
    );
}

function findTimeOffConflicts({ candidates, timeOff, rules }: PersonSchedule): WarningDetail[] {
  const periods = sortByStart(
    timeOff.map((entry) => ({ ...getDateRangeInterval(entry, rules.timezone), entry })),
  ).values();
  let period = periods.next().value;
  return sortByStart([...candidates]).flatMap((shift) => {
    while (period && period.end <= shift.start) period = periods.next().value;
    if (!period || !isOverlapping(period, shift)) return [];
    return { kind: "timeOff", shift, timeOff: period.entry };
  });
}

function findShortRests(schedule: PersonSchedule): WarningDetail[] {
  const { rules, getStartDate } = schedule;
  const minRestMs = (rules.minRestHours ?? 0) * HOUR_MS;
  return listCandidatePairs(schedule).flatMap(([previous, next]) => {
    const restMs = getDurationMs({ start: previous.end, end: next.start });
    if (restMs < 0 || restMs >= minRestMs) return [];
    const isSplitShift = getStartDate(previous) === getStartDate(next);
    return isSplitShift ? [] : { kind: "shortRest", nextShift: next, restMs };
  });
}

/** A shift counts in full toward the week in which it starts. */
function findLongWeeks({ shifts, candidates, rules, getStartDate }: PersonSchedule) {
  const weeks = groupBy(shifts, (shift) => getWeekStart(getStartDate(shift), rules.weekStartsOn));
  return [...weeks].flatMap(([weekStart, weekShifts]): WarningDetail[] => {
    const durationMs = weekShifts.reduce((totalMs, shift) => totalMs + getDurationMs(shift), 0);
    const hasCandidate = weekShifts.some((shift) => candidates.has(shift));
    if (!hasCandidate || !isLongWeek(durationMs, rules)) return [];
    return [{ kind: "longWeek", weekStart, durationMs }];
  });
}

/** The problems that involve a candidate, the most serious kind first. It runs in O(n log n). */
export function findScheduleWarnings(input: WarningInput): ScheduleWarning[] {
  const { candidates, storedShifts, timeOff, rules } = input;
  const replacedIds = new Set(candidates.flatMap(({ id }) => id ?? []));
  const keptShifts = storedShifts.filter(({ id }) => !id || !replacedIds.has(id));
  const keptShiftsByAssignee = groupBy(keptShifts, ({ assigneeId }) => assigneeId);
  const timeOffByUser = groupBy(timeOff.filter(isActiveTimeOff), ({ userId }) => userId);

  const schedules = new Map<string, PersonSchedule>();
  for (const [assigneeId, ownCandidates] of groupBy(candidates, (shift) => shift.assigneeId)) {
    if (assigneeId === null) continue;
    schedules.set(assigneeId, {
      shifts: [...(keptShiftsByAssignee.get(assigneeId) ?? []), ...ownCandidates],
      candidates: new Set(ownCandidates),
      timeOff: timeOffByUser.get(assigneeId) ?? [],
      rules,
      getStartDate: (shift) => toWallTime(shift.start, rules.timezone).date,
    });
  }
  return [findOverlaps, findTimeOffConflicts, findShortRests, findLongWeeks].flatMap(
    (findDetails) =>
      [...schedules].flatMap(([assigneeId, schedule]) =>
        findDetails(schedule).map((detail) => ({ ...detail, assigneeId })),
      ),
  );
}

/** The starts of the weeks whose stored shifts can affect warnings about `candidates`, ascending. */
export function listAffectedWeeks(candidates: PlannedShift[], rules: WarningRules): string[] {
  const minRestMs = (rules.minRestHours ?? 0) * HOUR_MS;
  const timestamps = candidates
    .filter(({ assigneeId }) => assigneeId !== null)
    .flatMap(({ start, end }) => [Date.parse(start) - minRestMs, Date.parse(end) + minRestMs]);
  const weekStarts = [...new Set(timestamps)].map((timestamp) =>
    getWeekStart(toWallTime(new Date(timestamp), rules.timezone).date, rules.weekStartsOn),
  );
  return [...new Set(weekStarts)].sort();
}
