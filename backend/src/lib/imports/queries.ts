import {
  outcomeCountsSchema,
  type ImportJob,
  type ImportSummary,
} from "@rotapin/core/schemas/imports";
import type { UserContext } from "../../context";
import { assertAdmin, requireMember } from "../teams/access";
import { getImportRecord, requireImportAdmin } from "./access";
import { draftSchema } from "./draft";
import { failOverdueImports } from "./reading/queue";
import { buildReview } from "./review/build-review";

const MAX_LISTED_IMPORTS = 20;

export async function getImport(context: UserContext, id: string): Promise<ImportJob> {
  const { db } = context;
  const teamId = await requireImportAdmin(context, id);
  // The time limit holds for a polling client even if no job runner is working.
  await failOverdueImports(context);
  const record = await getImportRecord(db, id);
  const team = await db.team.findUniqueOrThrow({ where: { id: teamId } });
  const draft = draftSchema.nullable().parse(record.draft);
  const plan = draft && (await buildReview({ db, team }, draft));

  return {
    id,
    teamId,
    uploaderId: record.uploaderId,
    status: record.status,
    error: record.error,
    fileName: record.fileName,
    firstDate: draft?.dates[0] ?? null,
    lastDate: draft?.dates.at(-1) ?? null,
    createdAt: record.createdAt.toISOString(),
    pages: await db.importPage.findMany({
      where: { jobId: id },
      select: { width: true, height: true },
      orderBy: { pageIndex: "asc" },
    }),
    rows: plan?.rows.map((row) => ({ ...row, jobId: id })) ?? [],
    review: plan && record.status === "ready" ? plan.review : null,
    publishedCounts: outcomeCountsSchema.nullable().parse(record.publishedCounts),
  };
}

/** The team's latest imports that did not fail, newest first. */
export async function listImports(context: UserContext, teamId: string): Promise<ImportSummary[]> {
  assertAdmin(await requireMember(context, teamId));
  const records = await context.db.$queryRaw<
    (Omit<ImportSummary, "createdAt"> & { createdAt: Date })[]
  >`
    SELECT id, "teamId", "uploaderId", status::text, error, "fileName", "createdAt",
      draft->'dates'->>0 AS "firstDate", draft->'dates'->>-1 AS "lastDate"
    FROM "ImportJob" WHERE "teamId" = ${teamId}::uuid AND status <> 'failed'
    ORDER BY "createdAt" DESC LIMIT ${MAX_LISTED_IMPORTS}`;
  return records.map((record) => ({ ...record, createdAt: record.createdAt.toISOString() }));
}
