import type { ChangeSummary, ShiftSummary } from "../schemas/alerts";
import { HOUR_MS } from "../time/intervals";
import { isOwnChange, isTimeChange, listAssigneeIds, listStates } from "./changes";
import { isShortNotice } from "./merge";
import type { ChangeBatch } from "./recipients";

const NUDGE_INTERVAL_MS = HOUR_MS;

interface ConfirmationRequest {
  changeId: string;
  userId: string;
  expiresAt: Date;
}

/**
 * Lists who is asked to confirm each change. A new shift needs confirmation only at short notice,
 * so publishing next week's schedule asks for none.
 */
export function listConfirmationRequests(batch: ChangeBatch): ConfirmationRequest[] {
  const { changes, cause, actorId, now } = batch;
  // Neither changes the hours that a person is expected to work.
  if (cause === "nameLink" || cause === "timeZoneChange") return [];
  return changes.flatMap((change) => {
    const states = listStates(change);
    const expiresAt = new Date(Math.max(...states.map(({ end }) => Date.parse(end))));
    const isRequired = change.before
      ? expiresAt > now
      : states.some((state) => isShortNotice(state, now));
    if (!isRequired) return [];
    return listAssigneeIds(change)
      .filter((userId) => userId !== actorId)
      .map((userId) => ({ changeId: change.id, userId, expiresAt }));
  });
}

function hasEffect(change: ChangeSummary): boolean {
  const { before, after } = change;
  return (
    isTimeChange(change) ||
    before?.assigneeId !== after?.assigneeId ||
    before?.roleLabel !== after?.roleLabel
  );
}

/**
 * Collapses a user's unconfirmed changes to one shift, oldest first, into one change that ends at
 * `current` and has the newest one's id. Returns null if the shift no longer concerns the user.
 */
export function collapseChanges(
  changes: ChangeSummary[],
  current: ShiftSummary | null,
  userId: string,
): ChangeSummary | null {
  const hasNewNotes = changes.some((change) => change.hasNewNotes);
  const candidates = changes
    .map((change) => ({ ...change, after: current, hasNewNotes }))
    .filter((change) => isOwnChange(change, userId));
  const collapsed = candidates.find(hasEffect) ?? candidates[0];
  const newest = changes.at(-1);
  return collapsed && newest ? { ...collapsed, id: newest.id } : null;
}

/** The time until a person can be nudged again; 0 if they can be now. */
export function getNudgeCooldownMs(nudgedAt: string | null, now: Date): number {
  return nudgedAt ? Math.max(0, Date.parse(nudgedAt) + NUDGE_INTERVAL_MS - now.getTime()) : 0;
}
