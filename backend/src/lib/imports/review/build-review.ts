import { hash } from "node:crypto";
import { countOutcomes, isWrite, reconcileSheet } from "@rotapin/core/imports/reconcile";
import type { ReconcileOptions, Sheet, StoredShift } from "@rotapin/core/imports/types";
import type { Review } from "@rotapin/core/schemas/imports";
import type { Draft } from "../draft";
import { loadTeamMemory } from "../memory/queries";
import { resolveDraft, type ResolvedDraft } from "./resolve-draft";
import { loadStoredShifts, type ReviewScope } from "./stored-shifts";

/** A review together with the inputs that publishing it needs. */
export interface ReviewPlan {
  review: Review;
  rows: ResolvedDraft["rows"];
  sheet: Sheet;
  storedShifts: StoredShift[];
}

function toSheet({ rows, names, unreadCells }: ResolvedDraft, dates: string[]): Sheet {
  const incompleteCells = [
    ...unreadCells.filter(({ unreadKind }) => unreadKind !== "struckOut"),
    ...rows.filter(({ end }) => end === null),
  ];
  return {
    rows: rows.flatMap(({ id, rawName, matchedUserId, name, date, start, end, roleLabel }) =>
      end === null
        ? []
        : { id, printedName: rawName, memberId: matchedUserId, name, date, start, end, roleLabel },
    ),
    people: names.map(({ rawName, memberId }) => ({ name: rawName, memberId })),
    dates,
    unreadCells: incompleteCells.map((cell) => ({
      name: cell.rawName,
      memberId: cell.matchedUserId,
      date: cell.date,
    })),
  };
}

/** Works out what publishing `draft` would do to the schedule as it stands now. */
export async function buildReview(
  { db, team }: Pick<ReviewScope, "db" | "team">,
  draft: Draft,
  options?: ReconcileOptions,
): Promise<ReviewPlan> {
  const memory = await loadTeamMemory(db, team.id);
  const resolvedDraft = resolveDraft(draft, memory, team.timezone);
  const { rows, ...questions } = resolvedDraft;

  const sheet = toSheet(resolvedDraft, draft.dates);
  const dates = [...new Set([...draft.dates, ...rows.map(({ date }) => date)])].sort();
  const scope = { db, team, members: memory.members };
  const storedShifts = await loadStoredShifts(scope, dates, draft.resolutions);
  const comparisons = reconcileSheet(sheet, storedShifts, options);

  const review = {
    ...questions,
    onlyMemberId: draft.onlyMemberId,
    comparisons,
    counts: countOutcomes(comparisons),
    fingerprint: hash("sha256", JSON.stringify(comparisons.filter(isWrite)), "base64url"),
  };
  return { review, rows, sheet, storedShifts };
}
