import {
  shiftChangeSchema,
  shiftStateSchema,
  type Shift,
  type ShiftChange,
  type ShiftState,
} from "@rotapin/core/schemas/shifts";
import type { UserContext } from "../../context";
import { findDisplayNames } from "../users/display-names";
import { getShift } from "./queries";

const storedStateSchema = shiftStateSchema.nullable();

/** An approval and the changes that it makes share their transaction's time. */
async function listApprovalTimes({ db }: UserContext, { id, teamId }: Shift) {
  const requests = await db.swapRequest.findMany({
    where: {
      teamId,
      status: "approved",
      OR: [{ shiftId: id }, { targetShiftId: id }, { partShiftId: id }],
    },
    select: { completedAt: true },
  });
  return requests.map(({ completedAt }) => completedAt?.getTime());
}

/** Newest first. */
export async function listShiftChanges(
  context: UserContext,
  shiftId: string,
): Promise<ShiftChange[]> {
  const { db } = context;
  const shift = await getShift(context, shiftId);
  const records = await db.shiftChange.findMany({
    where: { shiftId },
    orderBy: { version: "desc" },
  });
  const changes = records.map((record) => ({
    ...record,
    before: storedStateSchema.parse(record.before),
    after: storedStateSchema.parse(record.after),
  }));

  // Each `before` is the `after` of an earlier change, so this covers every assignee.
  const userIds = changes.flatMap(({ actorId, after }) => [actorId, after?.assigneeId ?? actorId]);
  const names = await findDisplayNames(db, userIds);
  const addAssigneeName = (state: ShiftState | null) =>
    state && { ...state, assigneeName: names.get(state.assigneeId) ?? null };

  const approvalTimes = await listApprovalTimes(context, shift);
  return changes.map((change) => ({
    ...change,
    isApproval: approvalTimes.includes(change.at.getTime()),
    actorName: names.get(change.actorId) ?? "",
    cause: shiftChangeSchema.shape.cause.parse(change.cause),
    before: addAssigneeName(change.before),
    after: addAssigneeName(change.after),
    at: change.at.toISOString(),
  }));
}
