import type { DatabaseClient } from "../database/client";

/** By user id. The key type lets callers look up a nullable id. */
export type DisplayNames = Map<string | null, string>;

/** Names are resolved on read, so a renamed or deleted account is shown as such. */
export async function findDisplayNames(
  db: DatabaseClient,
  userIds: string[],
): Promise<DisplayNames> {
  const users = await db.$queryRaw<{ id: string; name: string }[]>`
    SELECT id, name FROM "User" WHERE id = ANY(${[...new Set(userIds)]}::uuid[])`;
  return new Map(users.map(({ id, name }) => [id, name]));
}
