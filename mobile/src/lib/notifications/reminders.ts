import { describeReminder, planReminders } from "@rotapin/core/reminders/plan";
import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import type { Reminder } from "@rotapin/core/schemas/reminders";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { listEditedShifts, type QueuedEdit } from "@/lib/offline/queued-edit";
import { editQueue } from "@/lib/offline/shift-edits";
import { preferencesOptions } from "@/lib/queries/preferences";
import { queryClient } from "@/lib/queries/query-client";
import { refreshReminders } from "@/lib/queries/reminders";
import { selectNewestShifts } from "@/lib/queries/shift-cache";
import { getCachedTeams } from "@/lib/queries/teams";
import { useClockStore } from "@/lib/state/clock-store";
import type { Notifier } from "./notifier";
import { enqueueSessionTask } from "./task-queue";

function affectsReminder({ kind, changedFields, refusal }: QueuedEdit): boolean {
  if (refusal) return false;
  return (
    kind !== "update" || changedFields.includes("start") || changedFields.includes("assigneeId")
  );
}

/** `serverReminders`, with those of `shifts` computed on the device instead. */
function buildReminders(userId: string, serverReminders: Reminder[], shifts: Shift[]): Reminder[] {
  const preferences = queryClient.getQueryData(preferencesOptions.queryKey) ?? DEFAULT_PREFERENCES;
  const leadMinutes = preferences.reminderLeadMinutes;
  // Backdated, so that a reminder that is showing or overdue is kept until its shift starts.
  const now = new Date(Date.now() - (leadMinutes ?? 0) * MINUTE_MS);
  return planReminders(serverReminders, {
    shifts,
    userId,
    leadMinutes,
    teams: getCachedTeams(),
    now,
  });
}

/** Makes the device's reminders equal `reminders`, among the shifts that `isInScope` accepts. */
async function replaceReminders(
  notifier: Notifier,
  reminders: Reminder[],
  isInScope: (shiftId: string) => boolean = () => true,
) {
  const fireTimes = new Map(reminders.map(({ shiftId, fireAt }) => [shiftId, fireAt]));
  for (const { shiftId, fireAt } of await notifier.listReminders()) {
    if (isInScope(shiftId) && fireTimes.get(shiftId) !== fireAt) await notifier.cancel(shiftId);
  }
  if ((await notifier.getPermission()) !== "granted") return;
  const { uses24HourClock } = useClockStore.getState();
  // Unchanged reminders are scheduled again too. Android drops alarms on a force stop, and keeps
  // them inexact if they were set before the exact-alarm permission was granted.
  for (const reminder of reminders) {
    const { shiftId, teamId, fireAt } = reminder;
    await notifier.schedule(shiftId, new Date(fireAt), {
      ...describeReminder(reminder, uses24HourClock),
      teamId,
      target: { screen: "shift", shiftId },
    });
  }
}

function replaceShiftReminders(notifier: Notifier, userId: string, shifts: Shift[]): Promise<void> {
  const isInScope = (shiftId: string) => shifts.some(({ id }) => id === shiftId);
  return replaceReminders(notifier, buildReminders(userId, [], shifts), isInScope);
}

/** `serverReminders` must be a fresh response, because it replaces every reminder on the device. */
export function reconcileReminders(serverReminders: Reminder[]): Promise<void> {
  const shifts = listEditedShifts(editQueue.store.getState().edits.filter(affectsReminder));
  return enqueueSessionTask((notifier, userId) =>
    replaceReminders(notifier, buildReminders(userId, serverReminders, shifts)),
  );
}

/** Updates only the reminders of the edited shifts, without the network. */
export function applyEditsToReminders(edits: QueuedEdit[]): Promise<void> {
  const shifts = listEditedShifts(edits.filter(affectsReminder));
  return enqueueSessionTask((notifier, userId) => replaceShiftReminders(notifier, userId, shifts));
}

/** Moves or cancels the existing reminders of changed shifts, since the next fetch may fail. */
export function applyShiftsToReminders(shifts: Shift[]): Promise<void> {
  return enqueueSessionTask(async (notifier, userId) => {
    const scheduledIds = new Set((await notifier.listReminders()).map(({ shiftId }) => shiftId));
    const scheduledShifts = shifts.filter(({ id }) => scheduledIds.has(id));
    if (scheduledShifts.length === 0) return;
    void refreshReminders();
    await replaceShiftReminders(notifier, userId, selectNewestShifts(queryClient, scheduledShifts));
  });
}
