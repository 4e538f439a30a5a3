import { groupBy } from "../collections";
import type { CopySummary, CopyWeekInput } from "../schemas/planning";
import type { Shift, ShiftState } from "../schemas/shifts";
import { moveShiftInterval } from "../shifts/wall-time";
import { toWallInterval } from "../time/zones";
import { addDays, countDaysBetween } from "../time/calendar";

/** A shift to copy, and the date on which the copy starts. */
export interface CopyRequest {
  source: Shift;
  date: string;
}

export interface ShiftCopy extends CopyRequest {
  state: ShiftState;
  /** An identical shift exists, so this copy is not created. */
  isDuplicate: boolean;
  /** A clock change made the wall-clock times differ from the source's. */
  isAdjusted: boolean;
}

interface CopyTarget {
  timeZone: string;
  /** The shifts that already exist on the requested dates. */
  existingShifts: ShiftState[];
  activeMemberIds: Set<string>;
}

/** Pairs each shift that starts in the source week with the same weekday of the target week. */
export function listWeekCopyRequests(
  shifts: Shift[],
  weeks: Pick<CopyWeekInput, "sourceWeekStart" | "targetWeekStart">,
  timeZone: string,
): CopyRequest[] {
  return shifts.flatMap((source) => {
    const dayIndex = countDaysBetween(weeks.sourceWeekStart, toWallInterval(source, timeZone).date);
    const isInWeek = dayIndex >= 0 && dayIndex < 7;
    return isInWeek ? { source, date: addDays(weeks.targetWeekStart, dayIndex) } : [];
  });
}

/** A person works a given time once, whatever the role. Shifts without a person differ by role. */
function getIdentityKey({ assigneeId, printedName, roleLabel, start, end }: ShiftState): string {
  const person = assigneeId ?? printedName;
  return JSON.stringify([start, end, person, person === null ? roleLabel : null]);
}

/**
 * Plans copies that keep their wall-clock times. Each existing shift cancels out one identical
 * copy, so repeating a copy creates nothing while two identical open shifts remain two.
 */
export function planShiftCopies(requests: CopyRequest[], target: CopyTarget): ShiftCopy[] {
  const unmatchedShifts = groupBy(target.existingShifts, getIdentityKey);
  return requests.map(({ source, date }) => {
    const { assigneeId, roleLabel, notes, printedName } = source;
    const { isAdjusted, ...interval } = moveShiftInterval(source, target.timeZone, { date });
    const state = {
      ...interval,
      assigneeId: assigneeId && target.activeMemberIds.has(assigneeId) ? assigneeId : null,
      roleLabel,
      notes,
      printedName,
    };
    const identicalShift = unmatchedShifts.get(getIdentityKey(state))?.pop();
    return { source, date, state, isAdjusted, isDuplicate: identicalShift !== undefined };
  });
}

export function isAssigneeDropped({ source, state }: ShiftCopy): boolean {
  return source.assigneeId !== state.assigneeId;
}

export function summarizeCopies(copies: ShiftCopy[]): CopySummary {
  const created = copies.filter(({ isDuplicate }) => !isDuplicate);
  return {
    createdCount: created.length,
    skippedCount: copies.length - created.length,
    adjustedCount: created.filter(({ isAdjusted }) => isAdjusted).length,
    unassignedCount: created.filter(isAssigneeDropped).length,
  };
}
