import { formatDateRange, getDateRangeInterval } from "@rotapin/core/planning/date-ranges";
import type { TimeOff } from "@rotapin/core/schemas/planning";
import { toWallTime } from "@rotapin/core/time/zones";
import { queueNotice } from "../alerts/queue";
import { listAdminIds } from "../teams/members";
import type { MemberTransaction } from "../teams/transaction";

/** Approval reassigns no shift, so the notice says which are left to be worked or covered. */
async function describeRemainingShifts({ db, team, now }: MemberTransaction, timeOff: TimeOff) {
  const period = getDateRangeInterval(timeOff, team.timezone);
  const shiftCount = await db.shift.count({
    where: {
      teamId: team.id,
      assigneeId: timeOff.userId,
      deletedAt: null,
      start: { gt: now, lt: period.end },
      end: { gt: period.start },
    },
  });
  if (shiftCount === 0) return null;
  return `You still have ${shiftCount === 1 ? "1 shift" : `${shiftCount} shifts`} in that time.`;
}

/** Notifies the person concerned of an admin's action, or the admins of that person's own. */
export async function queueTimeOffNotice(
  transaction: MemberTransaction,
  timeOff: TimeOff,
): Promise<void> {
  const { db, team, actor, now } = transaction;
  const dates = formatDateRange(timeOff, toWallTime(now, team.timezone).date);
  const target = { screen: "timeOff" } as const;

  if (timeOff.userId !== actor.userId) {
    const isApproved = timeOff.status === "approved";
    const shiftNote = isApproved ? await describeRemainingShifts(transaction, timeOff) : null;
    queueNotice(transaction, [timeOff.userId], {
      title: `${actor.displayName} ${timeOff.status} your time off`,
      detail: shiftNote ? `${dates}. ${shiftNote}` : dates,
      // The decision determines whether the person is expected at work.
      isAboutOwnShift: true,
      target,
    });
  } else if (timeOff.status === "pending" || timeOff.status === "cancelled") {
    const action = timeOff.status === "pending" ? "asked for" : "cancelled their";
    queueNotice(transaction, await listAdminIds(db, team.id), {
      title: `${actor.displayName} ${action} time off`,
      detail: dates,
      target,
    });
  }
}
