import type { CreateShiftInput, Shift, UpdateShiftInput } from "@rotapin/core/schemas/shifts";
import { canManageShift } from "@rotapin/core/shifts/rules";
import type { UserContext } from "../../context";
import { ForbiddenError, NotFoundError } from "../errors";
import { runIdempotently } from "../teams/idempotency";
import { runMemberTransaction, type MemberTransaction } from "../teams/transaction";
import type { ShiftWrite } from "./plan-write";
import { writeShifts } from "./write";

/** A member must be the assignee both before and after the write. */
async function authorizeWrite({ db, actor }: MemberTransaction, write: ShiftWrite) {
  if (write.type !== "create") {
    const shift = await db.shift.findUniqueOrThrow({
      where: { id: write.id },
      select: { assigneeId: true },
    });
    if (!canManageShift(actor, shift)) throw new ForbiddenError();
  }
  const assigneeId = write.type === "delete" ? undefined : write.state?.assigneeId;
  if (assigneeId !== undefined && !canManageShift(actor, { assigneeId })) {
    throw new ForbiddenError();
  }
}

function applyManualWrite(
  context: UserContext,
  teamId: string,
  write: ShiftWrite,
  idempotencyKey: string | undefined,
): Promise<Shift> {
  return runMemberTransaction(context, teamId, (transaction) =>
    runIdempotently(transaction, { key: idempotencyKey, request: write }, async () => {
      await authorizeWrite(transaction, write);
      const [shift] = (await writeShifts(transaction, [write], "manual")).shifts;
      if (!shift) throw new Error("writeShifts returned no shift for a batch of one write");
      return shift;
    }),
  );
}

export async function getShiftTeamId({ db }: UserContext, shiftId: string): Promise<string> {
  const shift = await db.shift.findUnique({ where: { id: shiftId }, select: { teamId: true } });
  if (!shift) throw new NotFoundError("shift");
  return shift.teamId;
}

/** A client-supplied `id` also serves as the idempotency key, so repeating the call is safe. */
export function createShift(
  context: UserContext,
  { id, teamId, entryTimeZone, ...state }: CreateShiftInput,
  idempotencyKey = id,
): Promise<Shift> {
  const write: ShiftWrite = { type: "create", id, state, entryTimeZone };
  return applyManualWrite(context, teamId, write, idempotencyKey);
}

export async function updateShift(
  context: UserContext,
  { id, version, ...state }: UpdateShiftInput & { id: string },
  idempotencyKey?: string,
): Promise<Shift> {
  const teamId = await getShiftTeamId(context, id);
  return applyManualWrite(context, teamId, { type: "update", id, version, state }, idempotencyKey);
}

export async function deleteShift(
  context: UserContext,
  { id, version }: { id: string; version: number },
  idempotencyKey?: string,
): Promise<Shift> {
  const teamId = await getShiftTeamId(context, id);
  return applyManualWrite(context, teamId, { type: "delete", id, version }, idempotencyKey);
}
