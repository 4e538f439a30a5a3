import type { NamedShiftState, ShiftChange } from "@rotapin/core/schemas/shifts";
import { formatDate } from "@rotapin/core/time/format";
import { getDurationMs, MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { formatCount } from "@/lib/format";

const CAUSE_SUFFIXES: Partial<Record<ShiftChange["cause"], string>> = {
  import: " in an import",
  importUndo: " by undoing an import",
  copy: " as a copy",
};

/** "1 hour later" or "2 hours 30 minutes earlier" */
function describeOffset(offsetMs: number): string {
  const totalMinutes = Math.round(Math.abs(offsetMs) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && formatCount(hours, "hour"),
    minutes > 0 && formatCount(minutes, "minute"),
    offsetMs > 0 ? "later" : "earlier",
  ]
    .filter(Boolean)
    .join(" ");
}

function describeEdit(before: NamedShiftState, after: NamedShiftState, timeZone: string): string {
  const { date } = toWallTime(after.start, timeZone);
  if (date !== toWallTime(before.start, timeZone).date) return `moved it to ${formatDate(date)}`;

  const isStartChanged = before.start !== after.start;
  const isEndChanged = before.end !== after.end;
  if (isStartChanged && getDurationMs(before) === getDurationMs(after)) {
    return `moved it ${describeOffset(Date.parse(after.start) - Date.parse(before.start))}`;
  }
  if (isStartChanged) return isEndChanged ? "changed the times" : "changed the start time";
  if (isEndChanged) return "changed the end time";
  if (before.roleLabel !== after.roleLabel) return "changed the role";
  return before.notes === after.notes ? "edited this shift" : "changed the notes";
}

/** One history entry as a sentence, such as "Theo moved it 1 hour later". */
export function describeChange(change: ShiftChange, viewerId: string, timeZone: string): string {
  const { actorId, before, after, cause } = change;
  const getName = (userId: string | null, name: string | null, viewerPronoun: string) =>
    userId === viewerId ? viewerPronoun : (name ?? "Someone");
  const actor = getName(actorId, change.actorName, "You");
  const assignee = after && getName(after.assigneeId, after.assigneeName, "You");
  // The actor of a request is whoever completed it: the taker, or the admin who approved it.
  const confirmation = `${change.isApproval ? "approved" : "confirmed"} by ${getName(actorId, change.actorName, "you")}`;

  switch (cause) {
    case "swap":
      return `${assignee} got this shift in a swap, ${confirmation}`;
    case "cover":
      return change.kind === "edited"
        ? `Part of this shift was covered, ${confirmation}`
        : `${assignee} took this shift as cover, ${confirmation}`;
    case "openShift":
      return `${assignee} claimed this open shift, ${confirmation}`;
    case "memberDeparture":
      return `${before?.assigneeName ?? "Its assignee"} left the team`;
    case "timeZoneChange":
      return `${actor} changed the team's time zone`;
  }

  const suffix = CAUSE_SUFFIXES[cause] ?? "";
  if (!after) return `${actor} deleted this shift${suffix}`;
  if (!before) return `${actor} ${change.version > 1 ? "restored" : "added"} this shift${suffix}`;
  if (change.kind === "edited") return `${actor} ${describeEdit(before, after, timeZone)}${suffix}`;
  if (after.assigneeId === null) return `${actor} left this shift unassigned${suffix}`;
  if (after.assigneeId === actorId) return `${actor} took this shift${suffix}`;
  return `${actor} gave this shift to ${getName(after.assigneeId, after.assigneeName, "you")}${suffix}`;
}
