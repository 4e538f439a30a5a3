import { MAX_TEAM_MEMBERS, MAX_TEAMS_PER_USER } from "@rotapin/core/limits";
import type { CreateTeamInput, Team } from "@rotapin/core/schemas/teams";
import type { UserContext } from "../../context";
import type { DatabaseClient } from "../database/client";
import { ApiError, ConflictError } from "../errors";
import { emitEvent } from "../events/emit";
import { notifyUserTeamsChanged } from "../events/membership-signal";
import type { RateLimit } from "../rate-limiter";
import { runUserTransaction } from "../users/transaction";
import { generateJoinCode } from "./join-codes";
import { countActiveMembers } from "./members";
import { getTeam } from "./queries";
import { runWithTeamLock, type TeamTransaction } from "./transaction";

const RATE_LIMITS = {
  failuresPerUser: { name: "joinFailuresPerUser", maxCount: 10, windowSeconds: 600 },
  failuresPerAddress: { name: "joinFailuresPerAddress", maxCount: 300, windowSeconds: 3600 },
} satisfies Record<string, RateLimit>;

class UnknownJoinCodeError extends ApiError {
  constructor() {
    super(404, "UNKNOWN_JOIN_CODE", "No team with this code");
  }
}

async function assertBelowTeamLimit(db: DatabaseClient, userId: string) {
  if ((await db.membership.count({ where: { userId, status: "active" } })) >= MAX_TEAMS_PER_USER) {
    throw new ConflictError("TOO_MANY_TEAMS", `You can be in up to ${MAX_TEAMS_PER_USER} teams`);
  }
}

export function createTeam(context: UserContext, input: CreateTeamInput): Promise<Team> {
  const { userId, clock } = context;
  return runUserTransaction(context, async (db) => {
    await assertBelowTeamLimit(db, userId);
    const team = await db.team.create({
      data: {
        ...input,
        joinCode: await generateJoinCode(db),
        createdAt: clock.now(),
        memberships: { create: { userId, role: "admin", joinedAt: clock.now() } },
        conversations: { create: { kind: "team" } },
      },
    });
    await notifyUserTeamsChanged(db, userId);
    return getTeam({ db, userId }, team.id);
  });
}

async function activateMembership(transaction: TeamTransaction, userId: string) {
  const { db, team, now } = transaction;
  const key = { teamId: team.id, userId };
  const membership = await db.membership.findUnique({ where: { teamId_userId: key } });
  if (membership?.status === "active") return;
  if (membership?.isRejoinBlocked) {
    const message = "You were removed from this team. Ask an admin to let you back in.";
    throw new ApiError(403, "REJOIN_BLOCKED", message);
  }
  await assertBelowTeamLimit(db, userId);
  if ((await countActiveMembers(db, team.id)) >= MAX_TEAM_MEMBERS) {
    throw new ConflictError("TEAM_FULL", `A team can have up to ${MAX_TEAM_MEMBERS} members`);
  }
  const values = { role: "member", status: "active", joinedAt: now } as const;
  await db.membership.upsert({
    where: { teamId_userId: key },
    create: { ...key, ...values },
    update: values,
  });
  emitEvent(transaction, { type: "members.changed" });
  await notifyUserTeamsChanged(db, userId);
}

/** Joining a team that the user is already in succeeds and changes nothing. */
export async function joinTeam(
  context: UserContext,
  joinCode: string,
  clientAddress: string,
): Promise<Team> {
  const { userId, clock, rateLimiter } = context;
  await rateLimiter.consume(RATE_LIMITS.failuresPerUser, userId);
  await rateLimiter.consume(RATE_LIMITS.failuresPerAddress, clientAddress);
  const joinedTeam = await runUserTransaction(context, async (db) => {
    const team = await db.team.findUnique({ where: { joinCode } });
    if (!team) throw new UnknownJoinCodeError();
    await runWithTeamLock({ db, clock }, team.id, async (transaction) => {
      // The code may have been replaced while this transaction waited for the lock.
      if (transaction.team.joinCode !== joinCode) throw new UnknownJoinCodeError();
      await activateMembership(transaction, userId);
    });
    return getTeam({ db, userId }, team.id);
  });
  await rateLimiter.refund(RATE_LIMITS.failuresPerUser, userId);
  await rateLimiter.refund(RATE_LIMITS.failuresPerAddress, clientAddress);
  return joinedTeam;
}
