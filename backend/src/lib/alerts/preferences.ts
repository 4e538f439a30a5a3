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
  const records = await db.preference.findMany({
    where: { userId: { in: [...new Set(userIds)] } },
  });
  const preferencesByUserId = new Map(
    records.map((record) => [record.userId, preferencesSchema.parse(record)]),
  );
  return (userId) => preferencesByUserId.get(userId) ?? DEFAULT_PREFERENCES;
}

export async function getUserPreferences(db: DatabaseClient, userId: string): Promise<Preferences> {
  const getPreferences = await loadPreferences(db, [userId]);
  return getPreferences(userId);
}
