import type { ChangeSummary, ShiftSummary } from "../schemas/alerts";
import type { ShiftState } from "../schemas/shifts";

function summarizeState({ assigneeId, start, end, roleLabel }: ShiftState): ShiftSummary {
  return { assigneeId, start, end, roleLabel };
}

export function summarizeChange(
  shiftId: string,
  { id, before, after }: { id: string; before: ShiftState | null; after: ShiftState | null },
): ChangeSummary {
  return {
    id,
    shiftId,
    before: before && summarizeState(before),
    after: after && summarizeState(after),
    hasNewNotes: before !== null && after !== null && before.notes !== after.notes,
  };
}

export function listStates({ before, after }: ChangeSummary): ShiftSummary[] {
  return [before, after].filter((state) => state !== null);
}

/** The old and the new assignee, each once. */
export function listAssigneeIds(change: ChangeSummary): string[] {
  return [...new Set(listStates(change).flatMap(({ assigneeId }) => assigneeId ?? []))];
}

export function isOwnChange({ before, after }: ChangeSummary, userId: string): boolean {
  return before?.assigneeId === userId || after?.assigneeId === userId;
}

export function isNewShiftFor({ before, after }: ChangeSummary, userId: string): boolean {
  return before?.assigneeId !== userId && after?.assigneeId === userId;
}

export function isTimeChange({ before, after }: ChangeSummary): boolean {
  if (!before || !after) return false;
  return before.start !== after.start || before.end !== after.end;
}

/** Orders by the earliest old or new time that is not over yet. Changes to past shifts are last. */
export function sortNearestFirst<Entry extends { change: ChangeSummary }>(
  entries: Entry[],
  now: Date,
): Entry[] {
  const getSortKey = (change: ChangeSummary) => {
    const upcomingStates = listStates(change).filter(({ end }) => new Date(end) > now);
    return Math.min(Number.MAX_VALUE, ...upcomingStates.map(({ start }) => Date.parse(start)));
  };
  return entries
    .map((entry) => ({ entry, sortKey: getSortKey(entry.change) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ entry }) => entry);
}
