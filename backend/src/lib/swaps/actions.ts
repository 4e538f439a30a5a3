import { randomUUID } from "node:crypto";
import type { RequestAction, SwapRequest } from "@rotapin/core/schemas/swaps";
import {
  applyAction,
  applyExpiry,
  getActionDenial,
  getRequestPhase,
  type RequestPhase,
} from "@rotapin/core/swaps/state-machine";
import type { UserContext } from "../../context";
import { ConflictError, ForbiddenError } from "../errors";
import { emitEvent } from "../events/emit";
import { runMemberTransaction, type MemberTransaction } from "../teams/transaction";
import { queueActionNotices } from "./notices";
import { getRequestRecord, toRequest } from "./queries";
import { REQUEST_RATE_LIMIT } from "./rate-limit";
import { reassignShifts } from "./reassignment";

interface ActionInput {
  id: string;
  action: RequestAction;
  /** The taker that the caller saw. The action is refused if another offer has replaced theirs. */
  takerId?: string;
}

const WRONG_STATE_MESSAGES: Record<RequestPhase, string> = {
  open: "Nobody has agreed to this request yet",
  awaitingApproval: "Someone has already agreed to this request",
  completed: "This request has already gone through",
  rejected: "This request was turned down",
  cancelled: "This request was cancelled",
  expired: "This request expired when the shift started",
};

function assertActionAllowed(
  { actor, now }: MemberTransaction,
  request: SwapRequest,
  { action, takerId }: ActionInput,
) {
  const denial = getActionDenial(request, action, actor, now);
  if (denial === "wrongActor") throw new ForbiddenError();
  if (denial === "wrongState") {
    const phase = getRequestPhase(applyExpiry(request, now));
    throw new ConflictError("REQUEST_STATE_CONFLICT", WRONG_STATE_MESSAGES[phase]);
  }
  if (takerId && takerId !== request.takerId) {
    throw new ConflictError("REQUEST_STATE_CONFLICT", "That offer was withdrawn");
  }
}

export async function performRequestAction(
  context: UserContext,
  input: ActionInput,
): Promise<SwapRequest> {
  const { id, action } = input;
  const { userId, rateLimiter } = context;
  if (action === "offer") await rateLimiter.consume(REQUEST_RATE_LIMIT, userId);
  const { teamId } = await getRequestRecord(context.db, id);

  return runMemberTransaction(context, teamId, async (transaction) => {
    const { db, team, now } = transaction;
    const previousRequest = await toRequest(db, await getRequestRecord(db, id));
    assertActionAllowed(transaction, previousRequest, input);

    const { status, takerId, closedAt, closedById, completedAt } = applyAction(
      previousRequest,
      action,
      { userId, now, requireApproval: team.requireApproval },
    );
    const partShiftId = completedAt && previousRequest.part ? randomUUID() : null;
    const record = await db.swapRequest.update({
      where: { id },
      data: { status, takerId, closedAt, closedById, completedAt, partShiftId },
    });
    const request = await toRequest(db, record);
    await queueActionNotices(transaction, request, action);
    if (request.completedAt) await reassignShifts(transaction, request);
    emitEvent(transaction, { type: "swaps.changed" });
    return request;
  });
}
