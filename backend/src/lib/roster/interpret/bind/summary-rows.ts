import { toMinutes } from "../clock-arithmetic";
import { countDistinct, getShare, listGroups, listPairs } from "../collections";
import type { Block } from "../layout/block";
import type { Lexicon } from "../lexicon";
import type { ShiftDraft, UnreadDraft } from "./draft";

const MIN_WEEK_LENGTH = 6;

/** True if the two values of `lower` add up to the length of `upper`. */
function isBreakdown({ range: upper }: ShiftDraft, { range: lower }: ShiftDraft): boolean {
  return (
    upper.end !== null &&
    lower.end !== null &&
    lower.fragments.length === 2 &&
    toMinutes(lower.start) + toMinutes(lower.end) === toMinutes(upper.end) - toMinutes(upper.start)
  );
}

/** True for bare numbers, or a lone value such as "14:15", which can also be counts or a sum of hours. */
const isAmount = ({ range: { fragments } }: ShiftDraft) =>
  fragments.every(
    (fragment) =>
      fragment.kind === "time" &&
      (fragments.length === 1
        ? fragment.clock.notation !== "resolved"
        : /^\d\d?$/.test(fragment.text)),
  );

/**
 * Separates the rows of a grid that hold times but no shifts. The paid hours and the break under
 * each shift are removed. Probable subtotals and opening hours become unread cells.
 */
export function separateSummaryRows(drafts: ShiftDraft[], block: Block, lexicon: Lexicon) {
  const isMember = ({ person }: ShiftDraft) => lexicon.isMember(person?.text ?? "");
  const breakdowns = new Set(
    listGroups(drafts, ({ day }) => day)
      .flatMap(listPairs)
      .filter(([upper, lower]) => isBreakdown(upper, lower))
      .filter(([upper, lower]) => lower.person === upper.person || !isMember(lower))
      .map(([, lower]) => lower),
  );
  const rows = listGroups(drafts, ({ range }) => range.fragments[0].cell.row);
  const durationRows = rows.filter(
    (row) => row.length > 1 && row.every((draft) => breakdowns.has(draft)),
  );

  const printsEnds =
    getShare(rows, (row) => row.every(isAmount)) <= 0.5 &&
    getShare(drafts.filter(isMember), isAmount) < 0.05;
  const isUnnamed = ({ person }: ShiftDraft) => person?.confidence === 0;
  const printsNames = getShare(drafts, isUnnamed) < 0.35;
  const isSubtotal = (row: ShiftDraft[]) => printsEnds && row.length > 1 && row.every(isAmount);
  const isOpeningHours = (row: ShiftDraft[]) =>
    printsNames &&
    row.every(isUnnamed) &&
    countDistinct(row, ({ day }) => day) >= Math.max(MIN_WEEK_LENGTH, block.days.length);
  const doubtful = rows
    .filter((row) => !row.some(isMember) && (isSubtotal(row) || isOpeningHours(row)))
    .flat();

  const removed = new Set([...durationRows.flat(), ...doubtful]);
  return {
    shifts: drafts.filter((draft) => !removed.has(draft)),
    unread: doubtful.map(({ person, day, range }): UnreadDraft => {
      const { cell } = range.fragments[0];
      return { kind: "illegible", person, day, text: cell.text, cell };
    }),
  };
}
