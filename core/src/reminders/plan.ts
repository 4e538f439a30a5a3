import { MAX_SCHEDULED_REMINDERS, type Reminder } from "../schemas/reminders";
import type { Shift } from "../schemas/shifts";
import type { Team } from "../schemas/teams";
import { formatDateAndTimeRange, formatTime } from "../time/format";
import { getReminderFireTime } from "./fire-time";

/** What a device knows and the server does not yet. */
interface UnsentState {
  /** Shifts as they are after the user's unsent edits. `version` is the one that was edited. */
  shifts: Shift[];
  userId: string;
  leadMinutes: number | null;
  teams: Team[];
  now: Date;
}

function buildReminder(shift: Shift, { userId, leadMinutes, teams, now }: UnsentState) {
  const { id, version, start, end, roleLabel, teamId } = shift;
  const team = teams.find((candidate) => candidate.id === teamId);
  const fireAt = getReminderFireTime(start, leadMinutes, now);
  if (!team || !fireAt || shift.assigneeId !== userId || shift.deletedAt) return null;
  const teamFields = { teamId, teamName: team.name, timeZone: team.timezone };
  return { shiftId: id, shiftVersion: version, fireAt, start, end, roleLabel, ...teamFields };
}

/** Applies unsent edits to the server's reminders, and keeps the nearest that a device can hold. */
export function planReminders(serverReminders: Reminder[], unsent: UnsentState): Reminder[] {
  const reminders = new Map(serverReminders.map((reminder) => [reminder.shiftId, reminder]));
  for (const shift of unsent.shifts) {
    // The server will refuse an edit of an older version, so its own time is the one that counts.
    if ((reminders.get(shift.id)?.shiftVersion ?? 0) > shift.version) continue;
    const reminder = buildReminder(shift, unsent);
    if (reminder) reminders.set(shift.id, reminder);
    else reminders.delete(shift.id);
  }
  return [...reminders.values()]
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** States the start time instead of a countdown, because Android may deliver an alarm late. */
export function describeReminder(reminder: Reminder, uses24HourClock: boolean) {
  const display = { timeZone: reminder.timeZone, uses24HourClock };
  const details = [
    formatDateAndTimeRange(reminder, display),
    reminder.roleLabel,
    reminder.teamName,
  ];
  return {
    title: `Your shift starts at ${formatTime(reminder.start, display)}`,
    body: details.filter(Boolean).join(" · "),
  };
}
