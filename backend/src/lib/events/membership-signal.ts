import type { DatabaseClient } from "../database/client";

/** The NOTIFY channel whose payload is the id of a user whose set of teams changed. */
export const USER_TEAMS_CHANNEL = "user_teams";

/** Makes the user's open sockets reload their team subscriptions after commit. */
export async function notifyUserTeamsChanged(db: DatabaseClient, userId: string): Promise<void> {
  await db.$executeRaw`SELECT pg_notify(${USER_TEAMS_CHANNEL}, ${userId})`;
}
