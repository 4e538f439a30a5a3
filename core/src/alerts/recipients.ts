import type { ChangeSummary } from "../schemas/alerts";
import type { ShiftChange } from "../schemas/shifts";
import type { Interval } from "../time/intervals";
import { isOwnChange, isTimeChange, listAssigneeIds, listStates } from "./changes";
import { MAX_TEAM_CHANGES, type AlertEntry } from "./merge";

// One more than an alert lists, which tells the merge that the list is truncated.
const TEAM_CHANGE_LIMIT = MAX_TEAM_CHANGES + 1;

export interface AssignedInterval extends Interval {
  assigneeId: string;
}

export interface ChangeBatch {
  changes: ChangeSummary[];
  cause: ShiftChange["cause"];
  actorId: string;
  now: Date;
}

/** When the team's zone changes, all shifts move together and nobody's co-workers change. */
export function listCoworkerRelevantChanges({ changes, cause }: ChangeBatch): ChangeSummary[] {
  return cause === "timeZoneChange" ? [] : changes.filter(isTimeChange);
}

/**
 * Finds, by user id, the changes to other people's shifts whose old or new time overlaps one of the
 * user's `shifts`. It sweeps both lists in start order and drops a user at `TEAM_CHANGE_LIMIT`
 * matches, so the cost does not grow with the number of overlapping pairs.
 */
function matchCoworkers(changes: ChangeSummary[], shifts: AssignedInterval[]) {
  const matches = new Map<string, Set<ChangeSummary>>();
  const isAtLimit = (userId: string) => matches.get(userId)?.size === TEAM_CHANGE_LIMIT;
  function addMatch(userId: string, change: ChangeSummary) {
    if (isOwnChange(change, userId)) return;
    matches.set(userId, (matches.get(userId) ?? new Set<ChangeSummary>()).add(change));
  }

  const changedIntervals = changes.flatMap((change) =>
    listStates(change).map(({ start, end }) => ({ start, end, change })),
  );
  const openIntervals = new Set<(typeof changedIntervals)[number]>();
  const shiftEndsByUserId = new Map<string, string>();

  function visitChangedInterval(interval: (typeof changedIntervals)[number]) {
    openIntervals.add(interval);
    for (const [userId, shiftEnd] of shiftEndsByUserId) {
      if (shiftEnd <= interval.start || isAtLimit(userId)) shiftEndsByUserId.delete(userId);
      else addMatch(userId, interval.change);
    }
  }

  function visitShift({ assigneeId, start, end }: AssignedInterval) {
    const previousEnd = shiftEndsByUserId.get(assigneeId) ?? start;
    if (end > previousEnd) shiftEndsByUserId.set(assigneeId, end);
    // A user who is already on shift has been compared with every open interval.
    if (previousEnd > start) return;
    for (const interval of openIntervals) {
      if (isAtLimit(assigneeId)) break;
      if (interval.end <= start) openIntervals.delete(interval);
      else addMatch(assigneeId, interval.change);
    }
  }

  const timeline = [...changedIntervals, ...shifts]
    .map((interval) => ({ interval, startMs: Date.parse(interval.start) }))
    .sort((first, second) => first.startMs - second.startMs);
  for (const { interval } of timeline) {
    if ("change" in interval) visitChangedInterval(interval);
    else visitShift(interval);
  }
  return matches;
}

/** The shifts, not yet over, that the actor vacated by deleting them or by leaving the team. */
function listGaps({ changes, cause, actorId, now }: ChangeBatch) {
  return changes.filter(({ before, after }) => {
    const isVacated = cause === "memberDeparture" || (cause === "manual" && after === null);
    return isVacated && before?.assigneeId === actorId && new Date(before.end) > now;
  });
}

/**
 * Lists who is affected by each change: the old and the new assignee, co-workers on a time change,
 * and admins on a gap. `shifts` are the team's shifts after the batch. `mergeAlertEntries` then
 * decides who of them is alerted.
 */
export function listChangeEntries(
  batch: ChangeBatch,
  { shifts, adminIds }: { shifts: AssignedInterval[]; adminIds: string[] },
): AlertEntry[] {
  const { changes, cause } = batch;
  const coworkerMatches = matchCoworkers(listCoworkerRelevantChanges(batch), shifts);
  const gaps = listGaps(batch).slice(0, TEAM_CHANGE_LIMIT);
  return [
    ...changes.flatMap((change) =>
      listAssigneeIds(change).map((userId) => ({ userId, cause, change })),
    ),
    ...[...coworkerMatches].flatMap(([userId, matches]) =>
      [...matches].map((change) => ({ userId, cause, change })),
    ),
    ...adminIds.flatMap((userId) => gaps.map((change) => ({ userId, cause, change }))),
  ];
}
