import { createPersonKeyGetter } from "@rotapin/core/imports/people";
import type { Sheet } from "@rotapin/core/imports/types";
import { ConflictError } from "../../errors";
import type { TeamTransaction } from "../../teams/transaction";
import type { ImportRecord } from "../access";
import { draftSchema } from "../draft";
import { loadTeamMemory } from "../memory/queries";
import { resolveDraft } from "../review/resolve-draft";

type SheetScope = Pick<Sheet, "people" | "dates">;

function hasOverlappingScope(first: SheetScope, second: SheetScope): boolean {
  const matchedPeople = [...first.people, ...second.people].filter(({ memberId }) => memberId);
  const getPersonKey = createPersonKeyGetter(matchedPeople);
  const personKeys = new Set(first.people.map(getPersonKey));
  const dates = new Set(first.dates);
  return (
    second.dates.some((date) => dates.has(date)) &&
    second.people.some((person) => personKeys.has(getPersonKey(person)))
  );
}

/**
 * Throws if an import published after `record` shares a date and a person with it. Undoing `record`
 * would then delete or duplicate shifts that the later sheet lists.
 */
export async function assertNotSuperseded(
  { db, team }: TeamTransaction,
  record: ImportRecord,
): Promise<void> {
  if (!record.publishedAt) return;
  const laterRecords = await db.importJob.findMany({
    where: { teamId: team.id, publishedAt: { gt: record.publishedAt } },
    select: { draft: true },
  });
  if (laterRecords.length === 0) return;
  const memory = await loadTeamMemory(db, team.id);

  function getScope(storedDraft: unknown): SheetScope {
    const draft = draftSchema.parse(storedDraft);
    const { names, rows } = resolveDraft(draft, memory, team.timezone);
    // A corrected row can have a member or a date that is not printed on the sheet.
    return {
      people: [
        ...names.map(({ rawName, memberId }) => ({ name: rawName, memberId })),
        ...rows.map(({ name, matchedUserId }) => ({ name, memberId: matchedUserId })),
      ],
      dates: [...draft.dates, ...rows.map(({ date }) => date)],
    };
  }

  const scope = getScope(record.draft);
  if (laterRecords.some(({ draft }) => hasOverlappingScope(scope, getScope(draft)))) {
    throw new ConflictError("IMPORT_SUPERSEDED", "Undo the newer import of these dates first");
  }
}
