import type { Shift, ShiftState } from "@rotapin/core/schemas/shifts";
import type { SwapRequest } from "@rotapin/core/schemas/swaps";
import { getRemainder } from "@rotapin/core/swaps/shift-parts";
import type { ShiftWrite } from "../shifts/plan-write";
import { writeShifts } from "../shifts/write";
import type { MemberTransaction } from "../teams/transaction";
import { getTeamShift } from "./queries";

function buildUpdate({ id, version }: Shift, state: Partial<ShiftState>): ShiftWrite {
  return { type: "update", id, version, state };
}

async function planWrites(
  transaction: MemberTransaction,
  request: SwapRequest,
): Promise<ShiftWrite[]> {
  const { targetShiftId, part, partShiftId, takerId } = request;
  const shift = await getTeamShift(transaction, request.shiftId);
  if (targetShiftId) {
    const targetShift = await getTeamShift(transaction, targetShiftId);
    return [
      buildUpdate(shift, { assigneeId: request.targetUserId }),
      buildUpdate(targetShift, { assigneeId: request.requesterId }),
    ];
  }
  if (!part || !partShiftId) return [buildUpdate(shift, { assigneeId: takerId })];

  const { roleLabel, notes } = shift;
  return [
    buildUpdate(shift, getRemainder(shift, part)),
    { type: "create", id: partShiftId, state: { ...part, assigneeId: takerId, roleLabel, notes } },
  ];
}

/** `request` must already be stored as closed, or the write would cancel it. */
export async function reassignShifts(
  transaction: MemberTransaction,
  request: SwapRequest,
): Promise<void> {
  await writeShifts(transaction, await planWrites(transaction, request), request.type);
}
