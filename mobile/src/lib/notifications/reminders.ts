import { describeReminder, planReminders, type UnsentState } from "@rotapin/core/reminders/plan";
import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import type { Reminder } from "@rotapin/core/schemas/reminders";
import type { Shift } from "@rotapin/core/schemas/shifts";
import type { Team } from "@rotapin/core/schemas/teams";
import type { QueuedEdit } from "@/lib/offline/queued-edit";
import { editQueue } from "@/lib/offline/shift-edits";
import { TEAMS_KEY } from "@/lib/queries/keys";
import { preferencesOptions } from "@/lib/queries/preferences";
import { queryClient } from "@/lib/queries/query-client";
import { useClockStore } from "@/lib/state/clock-store";
import type { Notifier } from "./notifier";
import { enqueueSessionTask } from "./task-queue";

/** The shifts whose reminder `edits` move, add or remove, each as it is after its last edit. */
function listEditedShifts(edits: QueuedEdit[]): Shift[] {
  const relevantEdits = edits.filter(
    ({ kind, changedFields, refusal }) =>
      refusal === null &&
      (kind !== "update" ||
        changedFields.includes("start") ||
        changedFields.includes("assigneeId")),
  );
  return [...new Map(relevantEdits.map(({ shift }) => [shift.id, shift])).values()];
}

function getUnsentState(userId: string, edits: QueuedEdit[]): UnsentState {
  const preferences = queryClient.getQueryData(preferencesOptions.queryKey) ?? DEFAULT_PREFERENCES;
  return {
    shifts: listEditedShifts(edits),
    userId,
    leadMinutes: preferences.reminderLeadMinutes,
    teams: queryClient.getQueryData<Team[]>(TEAMS_KEY) ?? [],
    now: new Date(),
  };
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

/** `serverReminders` must be a fresh response, because it replaces every reminder on the device. */
export function reconcileReminders(serverReminders: Reminder[]): Promise<void> {
  const { edits } = editQueue.store.getState();
  return enqueueSessionTask((notifier, userId) =>
    replaceReminders(notifier, planReminders(serverReminders, getUnsentState(userId, edits))),
  );
}

/** Updates only the reminders of the edited shifts, without the network. */
export function applyEditsToReminders(edits: QueuedEdit[]): Promise<void> {
  return enqueueSessionTask((notifier, userId) => {
    const unsent = getUnsentState(userId, edits);
    const isEdited = (shiftId: string) => unsent.shifts.some(({ id }) => id === shiftId);
    return replaceReminders(notifier, planReminders([], unsent), isEdited);
  });
}
