import type { Alert, AlertCause, AlertContent, Notice } from "../schemas/alerts";
import { toWallTime } from "../time/zones";

// With these causes a notice, such as "Swap approved", explains the changes that come with it.
const CAUSES_EXPLAINED_BY_NOTICE: AlertCause[] = ["swap", "cover", "openShift", "memberDeparture"];

/** The notice that gives the alert its title, unless the shift changes do. */
export function getLeadingNotice({ cause, notices }: AlertContent): Notice | undefined {
  return cause === null || CAUSES_EXPLAINED_BY_NOTICE.includes(cause) ? notices[0] : undefined;
}

export function getNoticeShiftId({ shiftId, target }: Notice): string | null {
  return shiftId ?? (target.screen === "shift" ? target.shiftId : null);
}

/** One change opens its shift, and several open the schedule at the nearest. */
export function locateAlert(content: AlertContent): Pick<Alert, "target" | "shiftId"> {
  const { ownChanges, teamChanges, timeZone } = content;
  const [nearestChange, ...otherChanges] = ownChanges.length > 0 ? ownChanges : teamChanges;
  const shiftId = nearestChange && otherChanges.length === 0 ? nearestChange.shiftId : null;
  const notice = getLeadingNotice(content);
  if (notice) return { target: notice.target, shiftId: shiftId ?? getNoticeShiftId(notice) };
  if (shiftId) return { target: { screen: "shift", shiftId }, shiftId };
  const nearestShift = nearestChange?.after ?? nearestChange?.before;
  const date = nearestShift ? toWallTime(nearestShift.start, timeZone).date : undefined;
  return { target: { screen: "schedule", date }, shiftId };
}
