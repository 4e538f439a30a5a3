import type { Alert, AlertContent, Notice, ShiftSummary } from "../schemas/alerts";
import { formatDateAndTimeRange } from "../time/format";
import { buildAlertItem, describeChangeSummary, type AlertItem } from "./change-wording";
import { getLeadingNotice, getNoticeShiftId } from "./target";

type AlertSource = Pick<Alert, "userId" | "teamTimeZone" | "content" | "names" | "updatedShifts">;

/** An alert in words. The inbox lays out `items` and `footer`; `body` is the same as plain text. */
interface AlertText {
  title: string;
  items: AlertItem[];
  footer: string | null;
  body: string;
}

/** States how the shift now differs from `item`, whose shift had `statedShift`'s assignee. */
function describeUpdate(
  { userId, teamTimeZone, updatedShifts }: AlertSource,
  item: AlertItem,
  statedShift: Pick<ShiftSummary, "assigneeId"> | null,
  uses24HourClock: boolean,
): string | null {
  const shift = item.shiftId ? updatedShifts[item.shiftId] : undefined;
  if (shift === undefined) return null;
  if (shift === null) return item.current && "Since then, this shift was cancelled";
  const time = formatDateAndTimeRange(shift, { timeZone: teamTimeZone, uses24HourClock });
  const wasOwn = statedShift?.assigneeId === userId;
  const isOwn = shift.assigneeId === userId;
  if (wasOwn && !isOwn) return "Since then, you were taken off this shift";
  if (isOwn && !wasOwn) return `Since then, this shift became yours: ${time}`;
  return item.current && item.current !== time ? `Since then, it changed to ${time}` : null;
}

function listItems(alert: AlertSource, uses24HourClock: boolean): AlertItem[] {
  const { userId, names, content } = alert;
  const display = { timeZone: content.timeZone, uses24HourClock };
  const reader = { userId, names, display, ownSubject: "Your shift" };

  function describeNotice(notice: Notice): AlertItem {
    const shiftId = getNoticeShiftId(notice);
    const item = buildAlertItem({
      shiftId,
      heading: notice.title,
      current: notice.interval ? formatDateAndTimeRange(notice.interval, display) : null,
      details: notice.detail ? [notice.detail] : [],
    });
    // A notice states no assignee, so only its time can be superseded.
    const statedShift = (shiftId && alert.updatedShifts[shiftId]) || null;
    return { ...item, update: describeUpdate(alert, item, statedShift, uses24HourClock) };
  }

  const changeItems = [...content.ownChanges, ...content.teamChanges].map((change) => {
    const { shiftId, after } = change;
    const item =
      content.cause === "timeZoneChange"
        ? buildAlertItem({ shiftId, current: after && formatDateAndTimeRange(after, display) })
        : describeChangeSummary(change, reader);
    return { ...item, update: describeUpdate(alert, item, after, uses24HourClock) };
  });
  const noticeItems = content.notices.map(describeNotice);
  if (content.cause === "timeZoneChange" && content.ownChangeCount > 0) {
    const details = ["Your shifts keep the same clock times, in the new time zone"];
    return [buildAlertItem({ details }), ...changeItems, ...noticeItems];
  }
  return getLeadingNotice(content)
    ? [...noticeItems, ...changeItems]
    : [...changeItems, ...noticeItems];
}

/** Returns null if the first item's heading serves as the title. */
function getSummaryTitle(content: AlertContent): string | null {
  const { cause, timeZone, ownChangeCount, newShiftCount, teamChanges } = content;
  if (getLeadingNotice(content)) return null;
  if (cause === "timeZoneChange") {
    return `Your team's time zone is now ${timeZone.replaceAll("_", " ")}`;
  }
  if (cause === "nudge") {
    return ownChangeCount === 1
      ? "Please confirm a change to your shift"
      : `Please confirm changes to ${ownChangeCount} of your shifts`;
  }
  if (ownChangeCount === 0) return teamChanges.length > 1 ? "Co-workers' shifts changed" : null;
  if (newShiftCount === ownChangeCount) {
    return newShiftCount === 1 ? "You have a new shift" : `You have ${newShiftCount} new shifts`;
  }
  return ownChangeCount > 1 ? `${ownChangeCount} of your shifts changed` : null;
}

function describeOmissions({ ownChanges, ownChangeCount, isTruncated }: AlertContent) {
  const omittedCount = ownChangeCount - ownChanges.length;
  if (omittedCount > 0) return `And ${omittedCount} more of your shifts`;
  return isTruncated ? "And more changes" : null;
}

function formatItem({ heading, current, previous, details, update }: AlertItem): string {
  const time = previous ? `${current ? `Now ${current}. ` : ""}Was ${previous}` : current;
  return [heading, time, ...details, update]
    .filter((sentence) => sentence !== null)
    .map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(" ");
}

/** The one wording of an alert, for the inbox, notifications, e-mail and SMS. */
export function describeAlert(alert: AlertSource, uses24HourClock: boolean): AlertText {
  const { content } = alert;
  const allItems = listItems(alert, uses24HourClock);
  const summary = getSummaryTitle(content);
  const title = summary ?? allItems[0]?.heading ?? "";
  const hasOnlyNewShifts =
    content.cause !== "nudge" && content.newShiftCount === content.ownChangeCount;
  const isStatedByTitle = (index: number) =>
    summary ? hasOnlyNewShifts && index < content.ownChanges.length : index === 0;
  const items = allItems.map((item, index) =>
    isStatedByTitle(index) ? { ...item, heading: null } : item,
  );
  const footer = describeOmissions(content);
  const lines = [...items.map(formatItem), footer && `${footer}.`];
  return { title, items, footer, body: lines.filter(Boolean).join("\n") };
}
