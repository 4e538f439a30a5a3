import type { Shift } from "@rotapin/core/schemas/shifts";
import { shiftSnapshotSchema, type SwapRequest } from "@rotapin/core/schemas/swaps";
import { MAX_REQUEST_HISTORY_COUNT, REQUEST_HISTORY_DAYS } from "@rotapin/core/swaps/limits";
import { applyExpiry, listPartyIds } from "@rotapin/core/swaps/state-machine";
import { DAY_MS } from "@rotapin/core/time/intervals";
import type { UserContext } from "../../context";
import type { Prisma, SwapRequest as RequestRecord } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { NotFoundError } from "../errors";
import { findShiftsByIds } from "../shifts/queries";
import { requireMember } from "../teams/access";
import type { TeamTransaction } from "../teams/transaction";
import { findDisplayNames, type DisplayNames } from "../users/display-names";

/** Matches requests that are unfinished at `now`, whether or not the expiry job has run. */
export function buildUnfinishedFilter(teamId: string, now: Date): Prisma.SwapRequestWhereInput {
  return { teamId, closedAt: null, expiresAt: { gt: now } };
}

function serializeRequest(record: RequestRecord, names: DisplayNames): SwapRequest {
  const { shiftSnapshot, targetShiftSnapshot, partStart, partEnd, ...fields } = record;
  return {
    ...fields,
    shift: shiftSnapshotSchema.parse(shiftSnapshot),
    targetShift: targetShiftSnapshot ? shiftSnapshotSchema.parse(targetShiftSnapshot) : null,
    part: partStart && partEnd && { start: partStart.toISOString(), end: partEnd.toISOString() },
    requesterName: names.get(record.requesterId) ?? "",
    targetUserName: names.get(record.targetUserId) ?? null,
    takerName: names.get(record.takerId) ?? null,
    closedByName: names.get(record.closedById) ?? null,
    createdAt: record.createdAt.toISOString(),
    expiresAt: record.expiresAt.toISOString(),
    completedAt: record.completedAt?.toISOString() ?? null,
    closedAt: record.closedAt?.toISOString() ?? null,
  };
}

function findUserNames(db: DatabaseClient, records: RequestRecord[]) {
  const userIds = records.flatMap((record) => listPartyIds(record).concat(record.closedById ?? []));
  return findDisplayNames(db, userIds);
}

export async function toRequest(db: DatabaseClient, record: RequestRecord): Promise<SwapRequest> {
  return serializeRequest(record, await findUserNames(db, [record]));
}

async function toRequests(db: DatabaseClient, records: RequestRecord[]): Promise<SwapRequest[]> {
  if (records.length === 0) return [];
  const names = await findUserNames(db, records);
  return records.map((record) => serializeRequest(record, names));
}

/** Returns requests as stored, without `applyExpiry`. The caller authorizes. */
export async function findRequests(
  db: DatabaseClient,
  where: Prisma.SwapRequestWhereInput,
): Promise<SwapRequest[]> {
  return toRequests(db, await db.swapRequest.findMany({ where }));
}

/** Filters in memory: a team's unfinished requests are capped, but `shiftIds` is not. */
export async function findRequestsOnShifts(
  { db, team, now }: { db: DatabaseClient; team: { id: string }; now: Date },
  shiftIds: string[],
): Promise<SwapRequest[]> {
  if (shiftIds.length === 0) return [];
  const shiftIdSet = new Set<string | null>(shiftIds);
  const candidates = await db.swapRequest.findMany({
    where: buildUnfinishedFilter(team.id, now),
    select: { id: true, shiftId: true, targetShiftId: true },
  });
  const requestIds = candidates
    .filter(
      ({ shiftId, targetShiftId }) => shiftIdSet.has(shiftId) || shiftIdSet.has(targetShiftId),
    )
    .map(({ id }) => id);
  return requestIds.length > 0 ? findRequests(db, { id: { in: requestIds } }) : [];
}

export async function getRequestRecord(db: DatabaseClient, id: string): Promise<RequestRecord> {
  const record = await db.swapRequest.findUnique({ where: { id } });
  if (!record) throw new NotFoundError("request");
  return record;
}

export async function getRequest(context: UserContext, id: string): Promise<SwapRequest> {
  const { db, clock } = context;
  const record = await getRequestRecord(db, id);
  await requireMember(context, record.teamId);
  return applyExpiry(await toRequest(db, record), clock.now());
}

/**
 * Lists the team's unfinished requests, the user's own recently closed ones and, for an admin, the
 * team's recent approvals and rejections.
 */
export async function listRequests(context: UserContext, teamId: string): Promise<SwapRequest[]> {
  const { db, clock, userId } = context;
  const { role } = await requireMember(context, teamId);
  const now = clock.now();
  const since = new Date(now.getTime() - REQUEST_HISTORY_DAYS * DAY_MS);
  const findHistory = (filter: Prisma.SwapRequestWhereInput) =>
    db.swapRequest.findMany({
      where: { ...filter, teamId, closedAt: { gt: since } },
      orderBy: { closedAt: "desc" },
      take: MAX_REQUEST_HISTORY_COUNT,
    });

  // History is read last, so a request that closes between the reads is listed as closed.
  const records = [
    ...(await db.swapRequest.findMany({
      where: { teamId, closedAt: null },
      orderBy: [{ expiresAt: "asc" }, { createdAt: "asc" }],
    })),
    ...(await findHistory({
      OR: [{ requesterId: userId }, { targetUserId: userId }, { takerId: userId }],
    })),
    ...(role === "admin" ? await findHistory({ status: { in: ["approved", "rejected"] } }) : []),
  ];
  const uniqueRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  return (await toRequests(db, uniqueRecords)).map((request) => applyExpiry(request, now));
}

/** Returns a shift of the transaction's team, even a deleted one. */
export async function getTeamShift({ db, team }: TeamTransaction, shiftId: string): Promise<Shift> {
  const [shift] = await findShiftsByIds(db, [shiftId]);
  if (shift?.teamId !== team.id) throw new NotFoundError("shift");
  return shift;
}
