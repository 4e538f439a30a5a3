import type { UserContext } from "../../context";
import type { ImportJob } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { ConflictError, NotFoundError } from "../errors";
import { emitEvent } from "../events/emit";
import { requireAdmin } from "../teams/access";
import { listAdminIds } from "../teams/members";
import {
  runAdminTransaction,
  type MemberTransaction,
  type TeamTransaction,
} from "../teams/transaction";
import { draftSchema, type Draft } from "./draft";

export type ImportRecord = Omit<ImportJob, "upload">;

export async function getImportRecord(db: DatabaseClient, id: string): Promise<ImportRecord> {
  const record = await db.importJob.findUnique({ where: { id }, omit: { upload: true } });
  if (!record) throw new NotFoundError("import");
  return record;
}

/** Throws unless the user is an admin of the import's team. Returns the team's id. */
export async function requireImportAdmin(context: UserContext, id: string): Promise<string> {
  const record = await context.db.importJob.findUnique({ where: { id }, select: { teamId: true } });
  if (!record) throw new NotFoundError("import");
  await requireAdmin(context, record.teamId);
  return record.teamId;
}

/** Runs `operation` as an admin of the import's team, on the import as read under the team's lock. */
export async function runImportTransaction<Result>(
  context: UserContext,
  id: string,
  operation: (transaction: MemberTransaction, record: ImportRecord) => Promise<Result>,
): Promise<Result> {
  const teamId = await requireImportAdmin(context, id);
  return runAdminTransaction(context, teamId, async (transaction) => {
    const result = await operation(transaction, await getImportRecord(transaction.db, id));
    await emitImportsChanged(transaction);
    return result;
  });
}

export async function emitImportsChanged(transaction: TeamTransaction): Promise<void> {
  const adminIds = await listAdminIds(transaction.db, transaction.team.id);
  emitEvent(transaction, { type: "imports.changed" }, adminIds);
}

export function assertNotPublished({ status }: ImportRecord): void {
  if (status !== "published") return;
  throw new ConflictError("ALREADY_PUBLISHED", "This import is already published");
}

/** Returns the draft of an import that is under review, and throws in any other status. */
export function getReviewDraft(record: ImportRecord): Draft {
  assertNotPublished(record);
  if (record.status !== "ready") {
    throw new ConflictError("IMPORT_NOT_READY", "This import has no rows to review");
  }
  return draftSchema.parse(record.draft);
}
