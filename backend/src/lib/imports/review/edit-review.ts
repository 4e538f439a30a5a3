import { MAX_SHIFTS_PER_BATCH } from "@rotapin/core/limits";
import type { ImportJob, ReviewEdit, RowValues } from "@rotapin/core/schemas/imports";
import { addDays, countDaysBetween } from "@rotapin/core/time/calendar";
import type { UserContext } from "../../../context";
import { NotFoundError, ValidationError } from "../../errors";
import { listActiveMembers } from "../../teams/members";
import type { MemberTransaction } from "../../teams/transaction";
import { assertNotPublished, getReviewDraft, runImportTransaction } from "../access";
import { draftSchema, type Draft } from "../draft";
import { saveNameAliases, saveTerm } from "../memory/store";
import { getImport } from "../queries";
import { applyEarlierCorrections } from "../reading/earlier-corrections";

function saveRow(draft: Draft, id: string, correction: RowValues) {
  const entry = draft.entries.find((entry) => entry.id === id);
  if (entry) Object.assign(entry, { correction, isDeleted: false });
  else draft.entries.push({ id, reading: null, correction, isDeleted: false });
  if (draft.entries.length > MAX_SHIFTS_PER_BATCH) {
    throw new ValidationError("This import has no room for another row");
  }
}

function setRowDeleted(draft: Draft, id: string, isDeleted: boolean) {
  const entry = draft.entries.find((entry) => entry.id === id);
  if (!entry) throw new NotFoundError("row");
  entry.isDeleted = isDeleted;
}

async function moveDates({ db, team }: MemberTransaction, draft: Draft, firstDate: string) {
  const dayCount = countDaysBetween(draft.dates[0] ?? firstDate, firstDate);
  if (dayCount === 0) return;
  draft.dates = draft.dates.map((date) => addDays(date, dayCount));
  for (const { reading, correction } of draft.entries) {
    for (const dated of [reading, correction, ...(reading?.uncertainty?.alternatives ?? [])]) {
      if (dated?.date) dated.date = addDays(dated.date, dayCount);
    }
  }
  const [issue] = draftSchema.safeParse(draft).error?.issues ?? [];
  if (issue) throw new ValidationError(issue.message);
  // Earlier corrections are matched by date, so other ones apply after the move.
  draft.entries = (await applyEarlierCorrections(db, team.id, draft)).entries;
}

function mapNames(
  transaction: MemberTransaction,
  draft: Draft,
  answers: Pick<RowValues, "rawName" | "memberId">[],
) {
  const unnamedAnswer = answers.find(({ rawName }) => rawName === "");
  if (unnamedAnswer) draft.unnamedOwner = { memberId: unnamedAnswer.memberId };
  return saveNameAliases(
    transaction,
    answers.flatMap(({ rawName, memberId }) => (rawName ? { printedName: rawName, memberId } : [])),
  );
}

async function assertMembers(
  { db, team }: MemberTransaction,
  references: { memberId: string | null }[],
) {
  const memberIds = new Set((await listActiveMembers(db, team.id)).map(({ userId }) => userId));
  if (references.some(({ memberId }) => memberId && !memberIds.has(memberId))) {
    throw new NotFoundError("member");
  }
}

/** Applies `edit` to `draft` in place. Answers about names and terms go to the team's memory. */
async function applyEdit(transaction: MemberTransaction, draft: Draft, edit: ReviewEdit) {
  switch (edit.type) {
    case "saveRow":
      await assertMembers(transaction, [edit.values]);
      return saveRow(draft, edit.rowId, edit.values);
    case "setRowDeleted":
      return setRowDeleted(draft, edit.rowId, edit.isDeleted);
    case "moveDates":
      return moveDates(transaction, draft, edit.firstDate);
    case "defineTerm":
      return saveTerm(transaction, edit.term);
    case "mapNames":
      await assertMembers(transaction, edit.answers);
      return mapNames(transaction, draft, edit.answers);
    case "keepOnlyMember":
      await assertMembers(transaction, [edit]);
      draft.onlyMemberId = edit.memberId;
      return;
    case "resolveShift": {
      const { shiftId, version, resolution } = edit;
      const where = { id: shiftId, teamId: transaction.team.id };
      if ((await transaction.db.shift.count({ where })) === 0) throw new NotFoundError("shift");
      draft.resolutions[shiftId] = { version, resolution };
    }
  }
}

export async function editReview(
  context: UserContext,
  id: string,
  edit: ReviewEdit,
): Promise<ImportJob> {
  await runImportTransaction(context, id, async (transaction, record) => {
    const draft = getReviewDraft(record);
    await applyEdit(transaction, draft, edit);
    await transaction.db.importJob.updateMany({ where: { id }, data: { draft } });
  });
  return getImport(context, id);
}

export function discardImport(context: UserContext, id: string): Promise<void> {
  return runImportTransaction(context, id, async ({ db }, record) => {
    assertNotPublished(record);
    await db.importJob.deleteMany({ where: { id } });
  });
}
