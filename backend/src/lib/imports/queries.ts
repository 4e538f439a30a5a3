import {
  outcomeCountsSchema,
  type ImportJob,
  type ImportSummary,
} from "@rotapin/core/schemas/imports";
import type { UserContext } from "../../context";
import type { DatabaseClient } from "../database/client";
import { requireAdmin } from "../teams/access";
import { getImportRecord, type ImportRecord } from "./access";
import { draftSchema, type Draft } from "./draft";
import { IMPORT_TIMEOUT_MS } from "./limits";
import { loadTeamMemory } from "./memory/queries";
import { failOverdueImports, UNREAD_STATUSES } from "./reading/queue";
import { buildReview } from "./review/build-review";
import { resolveDraft } from "./review/resolve-draft";

const MAX_LISTED_IMPORTS = 20;

/** Only an import under review is compared with the schedule. */
async function loadRows(db: DatabaseClient, { teamId, status }: ImportRecord, draft: Draft | null) {
  if (!draft) return { rows: [], review: null };
  const team = await db.team.findUniqueOrThrow({ where: { id: teamId } });
  if (status === "ready") return buildReview({ db, team }, draft);
  const memory = await loadTeamMemory(db, teamId);
  const { rows } = resolveDraft(draft, memory, team.timezone);
  return { rows, review: null };
}

/** The time limit holds for a polling client even if no job runner is working. */
async function applyTimeout(context: UserContext, record: ImportRecord): Promise<ImportRecord> {
  const ageMs = context.clock.now().getTime() - record.createdAt.getTime();
  if (!UNREAD_STATUSES.includes(record.status) || ageMs < IMPORT_TIMEOUT_MS) return record;
  await failOverdueImports(context);
  return getImportRecord(context.db, record.id);
}

function listPageSizes(db: DatabaseClient, jobId: string) {
  return db.importPage.findMany({
    where: { jobId },
    select: { width: true, height: true },
    orderBy: { pageIndex: "asc" },
  });
}

export async function getImport(context: UserContext, id: string): Promise<ImportJob> {
  const { db } = context;
  const storedRecord = await getImportRecord(db, id);
  await requireAdmin(context, storedRecord.teamId);
  const record = await applyTimeout(context, storedRecord);
  const draft = draftSchema.nullable().parse(record.draft);
  const { rows, review } = await loadRows(db, record, draft);

  return {
    id,
    teamId: record.teamId,
    uploaderId: record.uploaderId,
    status: record.status,
    error: record.error,
    fileName: record.fileName,
    firstDate: draft?.dates[0] ?? null,
    lastDate: draft?.dates.at(-1) ?? null,
    createdAt: record.createdAt.toISOString(),
    pages: draft ? await listPageSizes(db, id) : [],
    rows: rows.map((row) => ({ ...row, jobId: id })),
    review,
    publishedCounts: outcomeCountsSchema.nullable().parse(record.publishedCounts),
  };
}

/** The team's latest imports that did not fail, newest first. */
export async function listImports(context: UserContext, teamId: string): Promise<ImportSummary[]> {
  await requireAdmin(context, teamId);
  await failOverdueImports(context);
  const records = await context.db.$queryRaw<
    (Omit<ImportSummary, "createdAt"> & { createdAt: Date })[]
  >`
    SELECT id, "teamId", "uploaderId", status::text, error, "fileName", "createdAt",
      draft->'dates'->>0 AS "firstDate", draft->'dates'->>-1 AS "lastDate"
    FROM "ImportJob" WHERE "teamId" = ${teamId}::uuid AND status <> 'failed'
    ORDER BY "createdAt" DESC LIMIT ${MAX_LISTED_IMPORTS}`;
  return records.map((record) => ({ ...record, createdAt: record.createdAt.toISOString() }));
}
