import type { Shift } from "@rotapin/core/schemas/shifts";
import {
  shiftSnapshotSchema,
  type CreateRequestInput,
  type SwapRequest,
} from "@rotapin/core/schemas/swaps";
import { MAX_UNFINISHED_REQUESTS_PER_TEAM } from "@rotapin/core/swaps/limits";
import { getShiftPartError } from "@rotapin/core/swaps/shift-parts";
import { getCreationDenial, isShiftUpcoming } from "@rotapin/core/swaps/state-machine";
import type { UserContext } from "../../context";
import { postRequestCard } from "../chat/request-card";
import { ConflictError, ForbiddenError, ValidationError } from "../errors";
import { emitEvent } from "../events/emit";
import { getShiftTeamId } from "../shifts/editing";
import { VersionConflictError } from "../shifts/plan-write";
import { runMemberTransaction, type MemberTransaction } from "../teams/transaction";
import { queuePartyNotices } from "./notices";
import { buildUnfinishedFilter, getTeamShift, toRequest } from "./queries";
import { REQUEST_RATE_LIMIT } from "./rate-limit";

class ShiftUnavailableError extends ConflictError {
  constructor(shift: Shift, now: Date) {
    const reason = isShiftUpcoming(shift, now) ? "is already assigned" : "has already started";
    super("SHIFT_UNAVAILABLE", `This shift ${shift.deletedAt ? "was deleted" : reason}`);
  }
}

function assertVersion(shift: Shift, expectedVersion = shift.version) {
  if (shift.version !== expectedVersion) throw new VersionConflictError();
}

async function assertNoUnfinishedRequest({ db, team, now }: MemberTransaction, shift: Shift) {
  const requestCount = await db.swapRequest.count({
    where: {
      ...buildUnfinishedFilter(team.id, now),
      OR: [{ shiftId: shift.id }, { targetShiftId: shift.id }],
    },
  });
  if (requestCount > 0) {
    throw new ConflictError("REQUEST_EXISTS", "This shift is already part of a request");
  }
}

async function assertBelowRequestLimit({ db, team, now }: MemberTransaction) {
  const requestCount = await db.swapRequest.count({ where: buildUnfinishedFilter(team.id, now) });
  if (requestCount >= MAX_UNFINISHED_REQUESTS_PER_TEAM) {
    const message = `A team can have up to ${MAX_UNFINISHED_REQUESTS_PER_TEAM} requests open at once`;
    throw new ConflictError("TOO_MANY_REQUESTS", message);
  }
}

async function buildSwapFields(
  transaction: MemberTransaction,
  shift: Shift,
  input: CreateRequestInput & { type: "swap" },
) {
  const { actor, now } = transaction;
  const targetShift = await getTeamShift(transaction, input.targetShiftId);
  assertVersion(targetShift, input.targetShiftVersion);
  if (targetShift.assigneeId === null || targetShift.assigneeId === actor.userId) {
    throw new ValidationError("Choose a teammate's shift to swap with");
  }
  if (!isShiftUpcoming(targetShift, now)) throw new ShiftUnavailableError(targetShift, now);
  await assertNoUnfinishedRequest(transaction, targetShift);
  return {
    targetShiftId: targetShift.id,
    targetShiftSnapshot: shiftSnapshotSchema.parse(targetShift),
    targetUserId: targetShift.assigneeId,
    expiresAt: targetShift.start < shift.start ? targetShift.start : shift.start,
  };
}

function buildCoverFields(shift: Shift, input: Exclude<CreateRequestInput, { type: "swap" }>) {
  const part = input.type === "cover" ? input.part : null;
  const partError = part && getShiftPartError(shift, part);
  if (partError) throw new ValidationError(partError);
  return { partStart: part?.start, partEnd: part?.end, note: input.note, expiresAt: shift.start };
}

/** A swap is sent to its target user. Anyone may take the other types, so they go to team chat. */
async function announceRequest(transaction: MemberTransaction, request: SwapRequest) {
  emitEvent(transaction, { type: "swaps.changed" });
  if (request.type === "swap") {
    queuePartyNotices(transaction, request, {
      title: `${request.requesterName} wants to swap shifts with you`,
      detail: "This shift stays yours unless you accept.",
    });
    return;
  }
  const { id, shiftId, note } = request;
  await postRequestCard(transaction, { swapRequestId: id, shiftId, body: note ?? "" });
}

export async function createRequest(
  context: UserContext,
  input: CreateRequestInput,
): Promise<SwapRequest> {
  await context.rateLimiter.consume(REQUEST_RATE_LIMIT, context.userId);
  const teamId = await getShiftTeamId(context, input.shiftId);
  return runMemberTransaction(context, teamId, async (transaction) => {
    const { db, actor, now } = transaction;
    const shift = await getTeamShift(transaction, input.shiftId);
    const denial = getCreationDenial(shift, input.type, actor, now);
    if (denial === "wrongActor") throw new ForbiddenError();
    if (denial === "wrongState") throw new ShiftUnavailableError(shift, now);
    assertVersion(shift, input.shiftVersion);
    await assertNoUnfinishedRequest(transaction, shift);
    await assertBelowRequestLimit(transaction);

    const fields =
      input.type === "swap"
        ? await buildSwapFields(transaction, shift, input)
        : buildCoverFields(shift, input);
    const record = await db.swapRequest.create({
      data: {
        ...fields,
        teamId,
        type: input.type,
        shiftId: shift.id,
        shiftSnapshot: shiftSnapshotSchema.parse(shift),
        requesterId: actor.userId,
        createdAt: now,
      },
    });
    const request = await toRequest(db, record);
    await announceRequest(transaction, request);
    return request;
  });
}
