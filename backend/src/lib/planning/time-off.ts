import { MAX_UPCOMING_TIME_OFF } from "@rotapin/core/planning/limits";
import {
  ACTIVE_TIME_OFF_STATUSES,
  canManageTimeOff,
  getNextTimeOffStatus,
  type TimeOffAction,
} from "@rotapin/core/planning/time-off";
import type { CreateTimeOffInput, TimeOff, TimeOffFilter } from "@rotapin/core/schemas/planning";
import { toWallTime } from "@rotapin/core/time/zones";
import type { UserContext } from "../../context";
import type { DatabaseClient } from "../database/client";
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from "../errors";
import { emitEvent } from "../events/emit";
import type { RateLimit } from "../rate-limiter";
import { assertAdmin } from "../teams/access";
import { getActiveMember } from "../teams/members";
import { runMemberTransaction, type MemberTransaction } from "../teams/transaction";
import { queueTimeOffNotice } from "./time-off-notices";
import { buildOverlapFilter, serializeTimeOff, TIME_OFF_INCLUDE } from "./time-off-queries";

const TIME_OFF_RATE_LIMIT: RateLimit = { name: "timeOff", maxCount: 120, windowSeconds: 3600 };

async function validateDates(
  { db, team, actor, now }: MemberTransaction,
  userId: string,
  input: CreateTimeOffInput,
) {
  const countActiveEntries = (filter: TimeOffFilter) =>
    db.timeOff.count({
      where: {
        teamId: team.id,
        userId,
        status: { in: ACTIVE_TIME_OFF_STATUSES },
        ...buildOverlapFilter(filter),
      },
    });

  const today = toWallTime(now, team.timezone).date;
  // An admin may record an absence after the fact.
  if (input.endDate < today && actor.role !== "admin") {
    throw new ValidationError("These days have already passed");
  }
  if ((await countActiveEntries(input)) > 0) {
    throw new ConflictError(
      "TIME_OFF_OVERLAP",
      "Time off is already requested or approved for some of these days",
    );
  }
  if ((await countActiveEntries({ startDate: today })) >= MAX_UPCOMING_TIME_OFF) {
    throw new ConflictError(
      "TIME_OFF_LIMIT",
      `One person can have up to ${MAX_UPCOMING_TIME_OFF} periods of time off ahead`,
    );
  }
}

async function publishChange(transaction: MemberTransaction, timeOff: TimeOff): Promise<TimeOff> {
  await queueTimeOffNotice(transaction, timeOff);
  emitEvent(transaction, { type: "timeOff.changed" });
  return timeOff;
}

/** A member's entry waits for approval. An admin's is approved at once. */
export async function createTimeOff(
  context: UserContext,
  teamId: string,
  input: CreateTimeOffInput,
): Promise<TimeOff> {
  await context.rateLimiter.consume(TIME_OFF_RATE_LIMIT, context.userId);
  return runMemberTransaction(context, teamId, async (transaction) => {
    const { db, actor, now } = transaction;
    const { userId = actor.userId } = input;
    if (!canManageTimeOff(actor, { userId })) throw new ForbiddenError();
    await getActiveMember(transaction, userId);
    await validateDates(transaction, userId, input);

    const record = await db.timeOff.create({
      data: {
        teamId,
        userId,
        startDate: new Date(input.startDate),
        endDate: new Date(input.endDate),
        status: actor.role === "admin" ? "approved" : "pending",
        reason: input.reason,
        createdAt: now,
      },
      include: TIME_OFF_INCLUDE,
    });
    return publishChange(transaction, serializeTimeOff(record, actor));
  });
}

async function getTimeOffRecord(db: DatabaseClient, id: string) {
  const record = await db.timeOff.findUnique({ where: { id } });
  if (!record) throw new NotFoundError("time off");
  return record;
}

export async function applyTimeOffAction(
  context: UserContext,
  id: string,
  action: TimeOffAction,
): Promise<TimeOff> {
  const { teamId } = await getTimeOffRecord(context.db, id);
  return runMemberTransaction(context, teamId, async (transaction) => {
    const { db, actor } = transaction;
    // Read again under the team lock, since another admin may have acted first.
    const current = await getTimeOffRecord(db, id);
    if (!canManageTimeOff(actor, current)) throw new ForbiddenError();
    if (action !== "cancel") assertAdmin(actor);
    const status = getNextTimeOffStatus(current.status, action);
    if (!status) {
      throw new ConflictError("TIME_OFF_DECIDED", `This time off was already ${current.status}`);
    }

    const record = await db.timeOff.update({
      where: { id },
      data: { status },
      include: TIME_OFF_INCLUDE,
    });
    return publishChange(transaction, serializeTimeOff(record, actor));
  });
}
