import { createScopeTest } from "@rotapin/core/imports/reconcile";
import type { WallShift } from "@rotapin/core/schemas/imports";
import { Prisma } from "../../../generated/prisma/client";
import type { TeamTransaction } from "../../teams/transaction";
import type { Publication } from "./publication";

const RECORD_COLUMNS = Prisma.sql`
  "shiftId", "isListed", "memberId", name, date, start, "end", "roleLabel"`;

type SheetRecord = WallShift & { shiftId: string; isListed: boolean };

/** Rows that an admin added are not on the sheet, so their shifts count as entered manually. */
function listListedRecords({ draft, plan, comparisons }: Publication): SheetRecord[] {
  const readEntryIds = new Set(draft.entries.filter(({ reading }) => reading).map(({ id }) => id));
  const shiftIdsByRowId = new Map(comparisons.map(({ rowId, shiftId }) => [rowId, shiftId]));
  return plan.sheet.rows.flatMap(({ id, printedName, ...values }) => {
    const shiftId = shiftIdsByRowId.get(id);
    if (!shiftId || !readEntryIds.has(id)) return [];
    return { ...values, name: printedName || values.name, shiftId, isListed: true };
  });
}

/** Shifts that the sheet dropped and that are now deleted, or that an admin chose to keep. */
function listUnlistedRecords({ plan, comparisons }: Publication): SheetRecord[] {
  const isInScope = createScopeTest(plan.sheet);
  const comparisonsByShiftId = new Map(
    comparisons.map((comparison) => [comparison.shiftId, comparison]),
  );
  return plan.storedShifts.flatMap(({ id, baseline, isDeleted }) => {
    if (!baseline) return [];
    const comparison = comparisonsByShiftId.get(id);
    const isDropped = comparison
      ? !comparison.rowId && (comparison.outcome === "removed" || comparison.resolution !== null)
      : isDeleted && isInScope(baseline);
    return isDropped ? { ...baseline, shiftId: id, isListed: false } : [];
  });
}

/** Records what the published sheet said about each shift, as the baseline of the next import. */
export async function saveBaselines(
  { db, team }: TeamTransaction,
  publication: Publication,
): Promise<void> {
  const records = [...listListedRecords(publication), ...listUnlistedRecords(publication)];
  const shiftIds = records.map(({ shiftId }) => shiftId);
  // A record that repeats the shift's latest one is skipped, so re-importing stores nothing.
  await db.$executeRaw`
    INSERT INTO "ImportedShift" ("jobId", "teamId", ${RECORD_COLUMNS})
    SELECT ${publication.jobId}::uuid, ${team.id}::uuid, * FROM (
      SELECT ${RECORD_COLUMNS}
      FROM jsonb_populate_recordset(NULL::"ImportedShift", ${JSON.stringify(records)}::jsonb)
      EXCEPT (
        SELECT DISTINCT ON ("shiftId") ${RECORD_COLUMNS} FROM "ImportedShift"
        WHERE "shiftId" = ANY(${shiftIds}::uuid[]) ORDER BY "shiftId", id DESC
      )
    ) record`;
}
