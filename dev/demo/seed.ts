import type { ServerContext, UserContext } from "@rotapin/backend/context";
import { buildPlaceholderEmail } from "@rotapin/backend/lib/auth/contacts";
import { createTeam, joinTeam } from "@rotapin/backend/lib/teams/enrollment";
import { setMemberRole } from "@rotapin/backend/lib/teams/members";
import { updateTeam } from "@rotapin/backend/lib/teams/settings";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { seedRecentActivity, seedTimeOff } from "./activity";
import { DEMO_PEOPLE, type DemoPersonKey } from "./people";
import { seedSchedule } from "./schedule";

async function createDemoUsers({ db }: ServerContext) {
  const userIds: Record<string, string> = {};
  for (const [key, { displayName, contact }] of Object.entries(DEMO_PEOPLE)) {
    const identity = contact.includes("@")
      ? { email: contact, emailVerified: true }
      : { email: buildPlaceholderEmail(), phoneNumber: contact };
    userIds[key] = (await db.user.create({ data: { name: displayName, ...identity } })).id;
  }
  return userIds as Record<DemoPersonKey, string>;
}

/** Builds the demo team around today's date, through the same functions that the API calls. */
export async function seedDemoTeam(context: ServerContext): Promise<void> {
  const userIds = await createDemoUsers(context);
  const actAs = (person: DemoPersonKey, ageMs = 0): UserContext => ({
    ...context,
    userId: userIds[person],
    sessionId: "",
    clock: { now: () => new Date(Date.now() - ageMs) },
  });

  const founder = actAs("maya", 30 * DAY_MS);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const team = await createTeam(founder, { name: "Larkfield Café", timezone });
  for (const userId of Object.values(userIds)) {
    await joinTeam({ ...founder, userId }, team.joinCode, "127.0.0.1");
  }
  await setMemberRole(founder, { teamId: team.id, userId: userIds.theo, role: "admin" });
  await updateTeam(founder, team.id, { requireApproval: true });

  const demo = { team, userIds, actAs };
  const shifts = await seedSchedule(demo);
  await seedTimeOff(demo);
  await seedRecentActivity(demo, shifts);
  // Otherwise the seeded alerts would be e-mailed, and bury the first sign-in code.
  await context.db.alertFallback.deleteMany();
}
