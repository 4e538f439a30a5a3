import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from "@rotapin/core/schemas/preferences";
import type { DatabaseClient } from "../database/client";

/** Reads the preferences of `userIds` in one query, and returns a lookup by user id. */
export async function loadPreferences(
  db: DatabaseClient,
  userIds: string[],
): Promise<(userId: string) => Preferences> {
  // Prisma's `in` filter costs several times as much as an array parameter.
  const records = await db.$queryRaw<{ userId: string }[]>`
    SELECT * FROM "Preference" WHERE "userId" = ANY(${[...new Set(userIds)]}::uuid[])`;
  const preferencesByUserId = new Map(
    records.map((record) => [record.userId, preferencesSchema.parse(record)]),
  );
  return (userId) => preferencesByUserId.get(userId) ?? DEFAULT_PREFERENCES;
}

export async function getUserPreferences(db: DatabaseClient, userId: string): Promise<Preferences> {
  const getPreferences = await loadPreferences(db, [userId]);
  return getPreferences(userId);
}
