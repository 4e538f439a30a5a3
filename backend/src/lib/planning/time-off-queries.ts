import { canManageTimeOff } from "@rotapin/core/planning/time-off";
import type { TimeOff, TimeOffFilter } from "@rotapin/core/schemas/planning";
import type { UserContext } from "../../context";
import type { Prisma } from "../../generated/prisma/client";
import { requireMember, type Actor } from "../teams/access";

export const TIME_OFF_INCLUDE = { user: { select: { name: true } } } as const;

type TimeOffRecord = Prisma.TimeOffGetPayload<{ include: typeof TIME_OFF_INCLUDE }>;

/** The only serializer of time off. It omits the reason unless `viewer` may read it. */
export function serializeTimeOff(record: TimeOffRecord, viewer: Actor): TimeOff {
  return {
    id: record.id,
    teamId: record.teamId,
    userId: record.userId,
    userName: record.user.name,
    startDate: record.startDate.toISOString().slice(0, 10),
    endDate: record.endDate.toISOString().slice(0, 10),
    status: record.status,
    reason: canManageTimeOff(viewer, record) ? record.reason : null,
    createdAt: record.createdAt.toISOString(),
  };
}

export function buildOverlapFilter({
  startDate,
  endDate,
}: TimeOffFilter): Prisma.TimeOffWhereInput {
  return {
    endDate: { gte: new Date(startDate) },
    ...(endDate && { startDate: { lte: new Date(endDate) } }),
  };
}

/** Admins see every entry. Members see their own, and their teammates' once approved. */
export async function listTimeOff(
  context: UserContext,
  teamId: string,
  filter: TimeOffFilter,
): Promise<TimeOff[]> {
  const viewer = await requireMember(context, teamId);
  const records = await context.db.timeOff.findMany({
    where: {
      teamId,
      ...buildOverlapFilter(filter),
      ...(viewer.role !== "admin" && { OR: [{ status: "approved" }, { userId: viewer.userId }] }),
    },
    include: TIME_OFF_INCLUDE,
    orderBy: [{ startDate: "asc" }, { createdAt: "asc" }],
  });
  return records.map((record) => serializeTimeOff(record, viewer));
}
