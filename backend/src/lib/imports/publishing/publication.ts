import { hasSameTimes } from "@rotapin/core/imports/merge";
import { isSamePerson } from "@rotapin/core/imports/people";
import { isWrite } from "@rotapin/core/imports/reconcile";
import type { Comparison, WallShift } from "@rotapin/core/schemas/imports";
import { resolveShiftInterval } from "@rotapin/core/shifts/wall-time";
import type { ShiftWrite } from "../../shifts/plan-write";
import type { Draft } from "../draft";
import type { ReviewPlan } from "../review/build-review";

export interface Publication {
  jobId: string;
  draft: Draft;
  plan: ReviewPlan;
  /** The comparisons that take effect, each with the id of its existing or new shift. */
  comparisons: (Comparison & { shiftId: string })[];
}

function toAssignment({ memberId, name }: WallShift) {
  return { assigneeId: memberId, printedName: memberId ? null : name || null };
}

export function listShiftWrites(
  { jobId, plan, comparisons }: Publication,
  timeZone: string,
): ShiftWrite[] {
  const notesByRowId = new Map<string | null, string | null>(
    plan.rows.map(({ id, notes }) => [id, notes]),
  );

  return comparisons.filter(isWrite).map(({ shiftId: id, rowId, shift, result }) => {
    const version = shift?.version ?? 0;
    if (!result) return { type: "delete", id, version };
    const { start, end } = resolveShiftInterval(result, timeZone);
    const { roleLabel } = result;
    const state = { ...toAssignment(result), start, end, roleLabel };
    if (!shift) {
      return {
        type: "create",
        id,
        state: { ...state, notes: notesByRowId.get(rowId) },
        importJobId: jobId,
      };
    }
    if (shift.isDeleted) return { type: "restore", id, version, state };
    // Wall-clock values lose detail, such as which repeated hour is meant, so equal ones are omitted.
    const changedState = {
      ...(!isSamePerson(shift, result) && toAssignment(result)),
      ...(!hasSameTimes(shift, result) && { start, end }),
      roleLabel,
    };
    return { type: "update", id, version, state: changedState };
  });
}
