import { randomUUID } from "node:crypto";
import { listBlockingRows } from "@rotapin/core/imports/blocking-rows";
import { countOutcomes } from "@rotapin/core/imports/reconcile";
import type { ImportJob } from "@rotapin/core/schemas/imports";
import { formatDate } from "@rotapin/core/time/format";
import type { UserContext } from "../../../context";
import { ApiError, ConflictError } from "../../errors";
import { writeShifts } from "../../shifts/write";
import { getReviewDraft, runImportTransaction } from "../access";
import { saveNameAliases } from "../memory/store";
import { getImport } from "../queries";
import { buildReview, type ReviewPlan } from "../review/build-review";
import { saveBaselines } from "./baselines";
import { listShiftWrites } from "./publication";

const MAX_ROWS_IN_MESSAGE = 10;

function assertRowsComplete({ rows, review }: ReviewPlan) {
  const blockingRows = listBlockingRows(rows, review.comparisons);
  if (blockingRows.length === 0) return;
  const labels = blockingRows
    .slice(0, MAX_ROWS_IN_MESSAGE)
    .map(({ rawName, date }) => `${rawName || "the shift"} on ${formatDate(date)}`);
  const omittedCount = blockingRows.length - labels.length;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : "";
  throw new ApiError(422, "ROWS_WITHOUT_END", `Set an end time for ${labels.join(", ")}${suffix}`, {
    rowIds: blockingRows.map(({ id }) => id),
  });
}

/**
 * Writes the review's shifts. Removals and reassignments happen only with the `fingerprint` of the
 * review that showed them; if the review has changed since, nothing is published.
 */
export async function publishImport(
  context: UserContext,
  jobId: string,
  fingerprint?: string,
): Promise<ImportJob> {
  await runImportTransaction(context, jobId, async (transaction, record) => {
    const draft = getReviewDraft(record);
    const isConfirmed = fingerprint !== undefined;
    const plan = await buildReview(transaction, draft, { canReassign: isConfirmed });
    const { review } = plan;
    if (isConfirmed && fingerprint !== review.fingerprint) {
      const message =
        "The schedule changed while you were reviewing. Check it, then publish again.";
      throw new ConflictError("REVIEW_OUTDATED", message);
    }
    assertRowsComplete(plan);

    const comparisons = review.comparisons
      .filter(({ outcome }) => isConfirmed || outcome !== "removed")
      .map((comparison) => ({ ...comparison, shiftId: comparison.shift?.id ?? randomUUID() }));
    const publication = { jobId, draft, plan, comparisons };
    const writes = listShiftWrites(publication, transaction.team.timezone);
    const { changes } = await writeShifts(transaction, writes, "import");

    await saveBaselines(transaction, publication);
    await saveNameAliases(
      transaction,
      review.names
        .filter(
          ({ rawName, status, rowCount }) => rawName && status === "suggested" && rowCount > 0,
        )
        .map(({ rawName, memberId }) => ({ printedName: rawName, memberId })),
    );
    await transaction.db.importJob.updateMany({
      where: { id: jobId },
      data: {
        status: "published",
        publishedAt: transaction.now,
        publishedZone: transaction.team.timezone,
        publishedCounts: countOutcomes(comparisons),
        shiftChangeIds: changes.map(({ id }) => id),
      },
    });
  });
  return getImport(context, jobId);
}
