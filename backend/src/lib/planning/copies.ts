import { MAX_SHIFT_RANGE_DAYS, MAX_SHIFTS_PER_BATCH } from "@rotapin/core/limits";
import {
  listWeekCopyRequests,
  planShiftCopies,
  summarizeCopies,
  type CopyRequest,
} from "@rotapin/core/planning/copies";
import { countRangeDays } from "@rotapin/core/planning/date-ranges";
import type { CopySummary, CopyWeekInput, RepeatShiftInput } from "@rotapin/core/schemas/planning";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { canManageShift } from "@rotapin/core/shifts/rules";
import { getDaysInterval } from "@rotapin/core/time/zones";
import type { UserContext } from "../../context";
import { ForbiddenError, ValidationError } from "../errors";
import type { RateLimit } from "../rate-limiter";
import { buildShiftsOnDatesQuery } from "../shifts/dates-query";
import { getShiftTeamId } from "../shifts/editing";
import { VersionConflictError } from "../shifts/plan-write";
import { findShiftsByIds, findShiftsInRange, getShift } from "../shifts/queries";
import { writeShifts } from "../shifts/write";
import { listActiveMembers } from "../teams/members";
import {
  runAdminTransaction,
  runMemberTransaction,
  type MemberTransaction,
} from "../teams/transaction";

const COPY_RATE_LIMIT: RateLimit = { name: "shiftCopies", maxCount: 300, windowSeconds: 3600 };

function findWeekShifts({ db, team }: MemberTransaction, weekStart: string) {
  const { start, end } = getDaysInterval(weekStart, 7, team.timezone);
  return findShiftsInRange(db, team.id, { from: start, to: end });
}

/** Reads by day, so that a repeat over a year does not load the days in between. */
async function findPossibleDuplicates(
  { db, team }: MemberTransaction,
  requests: CopyRequest[],
): Promise<Shift[]> {
  const dates = requests.map(({ date }) => date);
  const assigneeIds = new Set(requests.flatMap(({ source }) => source.assigneeId ?? []));
  const rows = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM (${buildShiftsOnDatesQuery(team, dates)}) shift
    WHERE "assigneeId" IS NULL OR "assigneeId" = ANY(${[...assigneeIds]}::uuid[])`;
  return findShiftsByIds(
    db,
    rows.map(({ id }) => id),
  );
}

async function createCopies(
  transaction: MemberTransaction,
  requests: CopyRequest[],
): Promise<CopySummary> {
  const { db, team } = transaction;
  const members = await listActiveMembers(db, team.id);
  const copies = planShiftCopies(requests, {
    timeZone: team.timezone,
    existingShifts: await findPossibleDuplicates(transaction, requests),
    activeMemberIds: new Set(members.map(({ userId }) => userId)),
  });
  const newCopies = copies.filter(({ isDuplicate }) => !isDuplicate);
  await writeShifts(
    transaction,
    newCopies.map(({ state }) => ({ type: "create", state })),
    "copy",
  );
  return summarizeCopies(copies);
}

export async function copyWeek(
  context: UserContext,
  teamId: string,
  input: CopyWeekInput,
): Promise<CopySummary> {
  await context.rateLimiter.consume(COPY_RATE_LIMIT, context.userId);
  return runAdminTransaction(context, teamId, async (transaction) => {
    const excludedIds = new Set(input.excludedShiftIds);
    const sourceShifts = await findWeekShifts(transaction, input.sourceWeekStart);
    const includedShifts = sourceShifts.filter(({ id }) => !excludedIds.has(id));
    const requests = listWeekCopyRequests(includedShifts, input, transaction.team.timezone);
    if (requests.length > MAX_SHIFTS_PER_BATCH) {
      const limit = MAX_SHIFTS_PER_BATCH.toLocaleString("en-US");
      throw new ValidationError(`No more than ${limit} shifts can be copied at once`);
    }
    return createCopies(transaction, requests);
  });
}

export async function repeatShift(
  context: UserContext,
  shiftId: string,
  { version, dates }: RepeatShiftInput,
): Promise<CopySummary> {
  const startDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const endDate = dates.reduce((latest, date) => (date > latest ? date : latest));
  const dayCount = countRangeDays({ startDate, endDate });
  if (dayCount > MAX_SHIFT_RANGE_DAYS) {
    throw new ValidationError(`Choose days within ${MAX_SHIFT_RANGE_DAYS} days of each other`);
  }

  await context.rateLimiter.consume(COPY_RATE_LIMIT, context.userId);
  const teamId = await getShiftTeamId(context, shiftId);
  return runMemberTransaction(context, teamId, async (transaction) => {
    const source = await getShift({ db: transaction.db, userId: context.userId }, shiftId);
    if (!canManageShift(transaction.actor, source)) throw new ForbiddenError();
    if (source.version !== version || source.deletedAt) throw new VersionConflictError();
    const requests = [...new Set(dates)].map((date) => ({ source, date }));
    return createCopies(transaction, requests);
  });
}
