import { hash } from "node:crypto";
import type { Prisma } from "../../generated/prisma/client";
import { ConflictError } from "../errors";
import type { MemberTransaction } from "./transaction";

class KeyReusedError extends ConflictError {
  constructor() {
    super("IDEMPOTENCY_KEY_REUSED", "This was already saved with other details");
  }
}

/**
 * Runs `operation` once per user and `key`, and returns the stored result to a retry. The record
 * commits together with the operation, so a lost response can never cause a second write.
 */
export async function runIdempotently<Result extends Prisma.InputJsonValue>(
  { db, team, actor, now }: MemberTransaction,
  { key, request }: { key: string | undefined; request: unknown },
  operation: () => Promise<Result>,
): Promise<Result> {
  if (!key) return operation();
  const { userId } = actor;
  const requestHash = hash("sha256", JSON.stringify([team.id, request]), "base64url");
  const record = await db.idempotencyKey.findUnique({ where: { userId_key: { userId, key } } });
  if (record?.requestHash === requestHash) return record.response as Result;
  if (record) throw new KeyReusedError();
  const response = await operation();
  const data = { userId, key, requestHash, response, createdAt: now };
  const { count } = await db.idempotencyKey.createMany({ data, skipDuplicates: true });
  // The team lock does not stop a concurrent write to another team from using the same key.
  if (count === 0) throw new KeyReusedError();
  return response;
}
