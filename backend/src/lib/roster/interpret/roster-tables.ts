import { splitWords } from "@rotapin/core/names/normalize";
import { PLANNING, ROSTER } from "../grammar/vocabulary";
import type { BoundBlock, LocatedRange } from "./bind/draft";
import { countDistinct, countWhere, getShare, maxBy } from "./collections";
import type { Cell } from "./grid";
import { hasDay } from "./layout/day-labels";
import type { Lexicon } from "./lexicon";
import type { TitledBlock } from "./resolve/dates";
import type { Page } from "./titles";

export interface BoundTable {
  page: Page;
  cells: Cell[];
  blocks: BoundBlock[];
  score: number;
}

const MIN_WEEK_LENGTH = 5;
const MAX_TITLE_WORDS = 4;

const listShifts = ({ blocks }: BoundTable) => blocks.flatMap(({ shifts }) => shifts);
const countWorkingDays = (table: BoundTable) => countDistinct(listShifts(table), ({ day }) => day);

export const listNames = (table: BoundTable) =>
  new Set(listShifts(table).flatMap(({ person }) => person?.text ?? []));

/** True for a grid of codes that have no known times yet. */
function hasUnknownCodes({ blocks }: BoundTable): boolean {
  const codes = blocks
    .flatMap(({ unread }) => unread)
    .filter(({ kind, text }) => kind === "unknownCode" && /\p{L}/u.test(text));
  return (
    countDistinct(codes, ({ day }) => day) >= MIN_WEEK_LENGTH &&
    countDistinct(codes, ({ text }) => text) <= codes.length / 3
  );
}

/** True for a title such as "Availability" or "Time off requests". */
function isPlanningTitle(title: string): boolean {
  const words = splitWords(title.slice(0, 60));
  return (
    words.length <= MAX_TITLE_WORDS && PLANNING.occursIn(words) && !ROSTER.equals(words.slice(-1))
  );
}

/** Removes the blocks whose tab or title marks them as input to planning, if other blocks have shifts. */
function removePlanningBlocks(tables: BoundTable[]): BoundTable[] {
  const hasPlanningTitle = ({ block: { titleCells } }: BoundBlock) =>
    titleCells.some(
      (cell, index) =>
        ![titleCells[index - 1], titleCells[index + 1]].some((other) => other?.row === cell.row) &&
        isPlanningTitle(cell.text),
    );
  const kept = tables
    .filter(({ page }) => !isPlanningTitle(page.name ?? ""))
    .map((table) => ({
      ...table,
      blocks: table.blocks.filter((block) => !hasPlanningTitle(block)),
    }))
    .filter(({ blocks }) => blocks.length > 0);
  return kept.some((table) => listNames(table).size > 1 || hasUnknownCodes(table)) ? kept : tables;
}

/** Selects the rosters among a document's tables. The others are opening hours, statistics or settings. */
export function selectRosterTables(allTables: BoundTable[], lexicon: Lexicon): BoundTable[] {
  const tables = removePlanningBlocks(allTables);
  const best = maxBy(tables, ({ score }) => score);
  if (!best) return [];
  const namesPeople = tables.some((table) => listNames(table).size > 1);
  const bestNames = listNames(best);
  const getShiftShare = (table: BoundTable, isMatch: (range: LocatedRange) => unknown) =>
    getShare(listShifts(table), ({ range }) => isMatch(range));
  const hasEnd = ({ end, endWord }: LocatedRange) => end ?? endWord;
  const isOnePiece = ({ fragments }: LocatedRange) => fragments[0].kind === "range";
  const [printsEnds, printsRanges] = [hasEnd, isOnePiece].map(
    (isMatch) => getShiftShare(best, isMatch) > 0.8,
  );
  const hasStartHeading = ({ cells }: BoundTable) =>
    cells.some(({ text }) => !/\d/.test(text) && lexicon.findField(text) === "start");
  const listsAmounts = (table: BoundTable) =>
    (printsEnds && getShiftShare(table, hasEnd) < 0.2) ||
    (printsRanges &&
      table.page.name !== null &&
      getShiftShare(table, isOnePiece) < 0.2 &&
      !hasStartHeading(table));
  const namesMember = ({ blocks }: BoundTable) =>
    blocks.some(({ people }) => people.some(({ text }) => lexicon.isMember(text)));
  const minDayCount = namesMember(best) ? Math.min(2, countWorkingDays(best)) : 1;

  return tables.filter((table) => {
    if (table.score === best.score) return true;
    // Single times for the people of a roster of ranges are their hours, or a step in a calculation.
    const names = listNames(table);
    const repeatsPeople =
      countWhere([...names], (name) => bestNames.has(name)) >
      Math.min(names.size, bestNames.size) / 2;
    if (repeatsPeople && listsAmounts(table)) return false;
    const hasMembers = namesMember(table);
    const hasShifts = listShifts(table).some(
      ({ person, day }) => (day.label ?? hasMembers) && (person ?? !namesPeople),
    );
    const isSubstantial =
      hasMembers ||
      (table.score >= Math.min(MIN_WEEK_LENGTH, best.score / 20) &&
        countWorkingDays(table) >= minDayCount);
    return hasUnknownCodes(table) || (hasShifts && isSubstantial);
  });
}

/** Removes the tabs that repeat the people of a dated tab under weekday names alone: its templates. */
export function removeTemplates(blocks: (TitledBlock & { page: Page })[]): TitledBlock[] {
  const isDated = ({ block, periods }: TitledBlock) =>
    periods.length > 0 || block.days.some(({ label }) => label && hasDay(label));
  const datedBlocks = blocks.filter(isDated);
  const datedPages = new Set(datedBlocks.map(({ page }) => page));
  const datedShifts = datedBlocks.flatMap(({ shifts }) => shifts);
  const datedNames = new Set(datedShifts.map(({ person }) => person?.text));
  return blocks.filter(
    ({ page, shifts }) =>
      page.name === null ||
      datedPages.has(page) ||
      shifts.length > 2 * datedShifts.length ||
      getShare(shifts, ({ person }) => datedNames.has(person?.text)) <= 0.5,
  );
}
