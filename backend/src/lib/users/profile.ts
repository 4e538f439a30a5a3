import type { User } from "@rotapin/core/schemas/users";
import type { UserContext } from "../../context";
import { getUserContact } from "../auth/contacts";
import type { DatabaseClient } from "../database/client";
import { emitEvent } from "../events/emit";
import { runInEachTeam, runUserTransaction } from "./transaction";

/** The only serializer that includes the contact. Its result must go only to that same user. */
export async function getUser(db: DatabaseClient, userId: string): Promise<User> {
  const user = await db.user.findUniqueOrThrow({ where: { id: userId } });
  return {
    id: user.id,
    authSubject: getUserContact(user).address,
    displayName: user.name,
    contactHidden: true,
    createdAt: user.createdAt.toISOString(),
  };
}

export function updateDisplayName(context: UserContext, displayName: string): Promise<User> {
  const { userId } = context;
  return runUserTransaction(context, async (db) => {
    await db.user.update({ where: { id: userId }, data: { name: displayName } });
    await runInEachTeam(context, db, async (transaction) => {
      emitEvent(transaction, { type: "member.renamed", userId, displayName });
    });
    return getUser(db, userId);
  });
}
