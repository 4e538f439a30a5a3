import type { ChangeSummary, ShiftSummary } from "../schemas/alerts";
import { formatDateAndTimeRange, formatDuration, type TimeDisplay } from "../time/format";
import { toWallTime } from "../time/zones";
import { isNewShiftFor, isTimeChange } from "./changes";

/** One statement of an alert. */
export interface AlertItem {
  heading: string | null;
  /** The date and time that apply. */
  current: string | null;
  /** The date and time that no longer apply. */
  previous: string | null;
  details: string[];
  /** What has happened to the shift since, which supersedes the rest of the item. */
  update: string | null;
  shiftId: string | null;
}

interface ChangeReader {
  userId: string;
  /** How the reader's own shift is referred to, such as "Your shift". */
  ownSubject: string;
  names: Record<string, string>;
  display: TimeDisplay;
}

function getName(userId: string, { names }: ChangeReader): string {
  return names[userId] ?? "A teammate";
}

function getSubject({ assigneeId }: ShiftSummary, reader: ChangeReader): string {
  if (assigneeId === reader.userId) return reader.ownSubject;
  return assigneeId ? `${getName(assigneeId, reader)}'s shift` : "An unassigned shift";
}

/** The difference on the wall clock, which is what people compare across a clock change. */
function describeOffset(previous: string, current: string, timeZone: string): string {
  const toWallClockMs = (instant: string) => {
    const { date, time } = toWallTime(instant, timeZone);
    return Date.parse(`${date}T${time}Z`);
  };
  const offsetMs = toWallClockMs(current) - toWallClockMs(previous);
  return `${formatDuration(Math.abs(offsetMs))} ${offsetMs > 0 ? "later" : "earlier"}`;
}

function describeMove(before: ShiftSummary, after: ShiftSummary, { timeZone }: TimeDisplay) {
  if (toWallTime(before.start, timeZone).date !== toWallTime(after.start, timeZone).date) {
    return "moved to another day";
  }
  return before.start === after.start
    ? `ends ${describeOffset(before.end, after.end, timeZone)}`
    : `starts ${describeOffset(before.start, after.start, timeZone)}`;
}

function describeLoss(after: ShiftSummary | null, reader: ChangeReader): string {
  if (!after) return "was cancelled";
  return after.assigneeId ? `went to ${getName(after.assigneeId, reader)}` : "is now unassigned";
}

function listEditDetails({ before, after, hasNewNotes }: ChangeSummary): string[] {
  const details = [];
  if (before?.roleLabel !== after?.roleLabel) {
    details.push(`Role: ${after?.roleLabel ?? "none"} (was ${before?.roleLabel ?? "none"})`);
  }
  if (hasNewNotes) details.push("The notes changed");
  return details;
}

export function buildAlertItem(fields: Partial<AlertItem>): AlertItem {
  const blankItem = { heading: null, current: null, previous: null, update: null, shiftId: null };
  return { ...blankItem, details: [], ...fields };
}

export function describeChangeSummary(change: ChangeSummary, reader: ChangeReader): AlertItem {
  const { shiftId, before, after } = change;
  const { userId, display } = reader;
  const current = after && formatDateAndTimeRange(after, display);
  if (!before || isNewShiftFor(change, userId)) {
    const details = after?.roleLabel ? [`Role: ${after.roleLabel}`] : [];
    return buildAlertItem({ shiftId, heading: "New shift", current, details });
  }

  const previous = formatDateAndTimeRange(before, display);
  const isReassigned = before.assigneeId !== after?.assigneeId;
  // A co-worker is told of the new time even if the shift also changed hands.
  if (!after || (isReassigned && (before.assigneeId === userId || !isTimeChange(change)))) {
    const heading = `${getSubject(before, reader)} ${describeLoss(after, reader)}`;
    return buildAlertItem({ shiftId, heading, previous });
  }

  const subject = getSubject(after, reader);
  const edit = { shiftId, current, details: listEditDetails(change) };
  if (current === previous) return buildAlertItem({ ...edit, heading: `${subject} was updated` });
  const heading = `${subject} ${describeMove(before, after, display)}`;
  return buildAlertItem({ ...edit, heading, previous });
}
