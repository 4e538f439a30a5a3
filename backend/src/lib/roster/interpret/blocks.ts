import { bindBlock } from "./bind";
import type { BoundBlock } from "./bind/draft";
import { countDistinct, countWhere, getShare, listGroups, maxBy, sumBy } from "./collections";
import type { Classifier } from "./fragments";
import type { Cell } from "./grid";
import { type Block, UNREAD_LABEL } from "./layout/block";
import { findColumnBlocks } from "./layout/column-blocks";
import { appendContinuation } from "./layout/continuation";
import { createLabelReader } from "./layout/day-labels";
import { tabulateProse } from "./layout/prose";
import { createSingleDayBlocks, findRowBlocks } from "./layout/row-blocks";
import type { TitledBlock } from "./resolve/dates";
import { createTitleReader, listCaptionsAbove, type Page } from "./titles";

interface BoundTable {
  page: Page;
  cells: Cell[];
  blocks: BoundBlock[];
  score: number;
}

const MIN_WEEK_LENGTH = 5;
const MAX_PROSE_CELLS = 1000;
// Each attempt to join two tables reads both again; this bounds the total work.
const MAX_REJOINED_CELLS = 40_000;

const listNames = ({ blocks }: BoundTable) =>
  blocks.flatMap(({ shifts }) => shifts.flatMap(({ person }) => person?.text ?? []));

/** More shifts are better, and so are shifts that have a known person and both times. */
function scoreBlocks(blocks: BoundBlock[], classifier: Classifier): number {
  const getPersonWeight = (name?: string) =>
    name === undefined ? 0.5 : classifier.isMember(name) ? 2 : 1;
  // A layout that puts a whole week on one day gains nothing from it.
  const shifts = listGroups(
    blocks.flatMap((block) => block.shifts).filter(({ day }) => day.label),
    ({ day }) => day,
  )
    .flatMap((dayShifts) => listGroups(dayShifts, ({ person }) => person?.text))
    .flatMap((group) => group.slice(0, 1));
  const unreadCount = sumBy(
    blocks,
    ({ unread }) => unread.filter(({ kind }) => kind === "unknownCode").length,
  );
  return (
    sumBy(shifts, ({ person, range }) => getPersonWeight(person?.text) * (range.end ? 1 : 0.3)) +
    unreadCount / 50
  );
}

/** A grid that names the same people again is another week, even if its dates were not found. */
function repeatsPeople({ blocks }: BoundTable, cells: Cell[]): boolean {
  const last = blocks.at(-1);
  const labels = new Set(
    last?.block.isTransposed ? [] : last?.block.labelCells.map(({ text }) => text),
  );
  const texts = new Set(cells.map(({ text }) => text));
  return getShare(last?.people ?? [], ({ text }) => labels.has(text) && texts.has(text)) > 0.5;
}

/** True if reading the lines as prose finds clearly more days than `table` has shifts. */
function prefersProse(prose: BoundTable, table: BoundTable): boolean {
  const listDays = ({ blocks }: BoundTable) =>
    blocks.flatMap(({ shifts }) => shifts.flatMap(({ day }) => (day.label ? day : [])));
  const shiftCount = sumBy(listDays(table), ({ label }) => label?.dayCount ?? 1);
  return prose.score > 1.5 * table.score && new Set(listDays(prose)).size > 1.5 * shiftCount;
}

/** Reads each table in the layout that explains most, alone or as a continuation of the last one. */
function readTables(pages: Page[], classifier: Classifier): BoundTable[] {
  const readLabels = createLabelReader();
  const { findDayTitle } = createTitleReader(classifier);
  const readTable = (page: Page, cells: Cell[]): BoundTable => {
    const bindLayout = (layout: Block[]) => {
      const blocks = layout.map((block) =>
        bindBlock(
          block,
          [...listCaptionsAbove(page, block), ...(layout[0]?.titleCells ?? [])],
          classifier,
        ),
      );
      return { page, cells, blocks, score: scoreBlocks(blocks, classifier) };
    };
    const columnBlocks = findColumnBlocks(cells, readLabels, classifier);
    const rowBlocks = findRowBlocks(cells, readLabels, classifier);
    // Stacked weeks also put dates in a column, but only one for each week.
    const maxStackedDates = sumBy(columnBlocks, ({ days }) => Math.min(3, days.length - 2));
    const isGrid =
      maxStackedDates > 0 &&
      rowBlocks.every(({ days }) => countWhere(days, ({ label }) => label) <= maxStackedDates);
    const columnLayout = bindLayout(columnBlocks);
    if (isGrid && columnLayout.score > 0) return columnLayout;
    const best = maxBy([columnLayout, bindLayout(rowBlocks)], ({ score }) => score) ?? columnLayout;
    if (!isGrid && cells.length <= MAX_PROSE_CELLS) {
      const prose = bindLayout(
        findRowBlocks(tabulateProse(cells, classifier), readLabels, classifier),
      );
      if (prefersProse(prose, best)) return prose;
    }
    const hasDays =
      best.score > 0 || [...columnBlocks, ...rowBlocks].some(({ days }) => days.length > 2);
    if (hasDays) return best;

    const label = findDayTitle(page, cells);
    const singleDay = bindLayout(createSingleDayBlocks(cells, label ?? UNREAD_LABEL, classifier));
    const names = new Set(listNames(singleDay));
    if (label) return names.size > 1 ? singleDay : best;
    // Without any date, the shifts of members are reported as unread.
    for (const day of singleDay.blocks.flatMap(({ block }) => block.days)) day.label = null;
    return [...names].some(classifier.isMember) ? { ...singleDay, score: 0 } : best;
  };

  const tables: BoundTable[] = [];
  let rejoinedCellCount = 0;
  for (const sourcePage of pages) {
    const page = { ...sourcePage, captions: [...sourcePage.captions] };
    for (const cells of page.tables) {
      const table = readTable(page, cells);
      const previous = tables.at(-1);
      const joinedCells =
        previous &&
        !repeatsPeople(previous, cells) &&
        rejoinedCellCount < MAX_REJOINED_CELLS &&
        appendContinuation(previous.cells, cells);
      const joined = joinedCells && readTable(previous.page, joinedCells);
      rejoinedCellCount += joined ? joined.cells.length : 0;
      // Under a table of several days, a date from the title is no evidence for a separate table.
      const ownScore = sumBy(table.blocks, ({ block }) => block.days.length) > 1 ? table.score : 0;
      if (joined && joined.score > previous.score + ownScore + 0.01)
        tables[tables.length - 1] = joined;
      else if (table.blocks.length > 0) tables.push(table);
      if (table.score === 0 && page.tables.length > 1) page.captions.push(...cells.slice(0, 20));
    }
  }
  return tables;
}

/** Finds the blocks of every table, binds their times, and attaches the titles that date them. */
export function readBlocks(pages: Page[], classifier: Classifier): TitledBlock[] {
  const tables = readTables(pages, classifier);
  const namesPeople = tables.some((table) => new Set(listNames(table)).size > 1);
  const bestScore = maxBy(tables, ({ score }) => score)?.score ?? 0;
  // Beside a roster, other tables are opening hours, statistics or settings.
  const isRosterTable = ({ blocks, score }: BoundTable) => {
    const hasMembers = blocks.some(({ people }) =>
      people.some(({ text }) => classifier.isMember(text)),
    );
    const hasShifts = blocks.some(({ shifts }) =>
      shifts.some(({ person, day }) => (day.label ?? hasMembers) && (person ?? !namesPeople)),
    );
    const codes = blocks
      .flatMap(({ unread }) => unread)
      .filter(({ kind, text }) => kind === "unknownCode" && /\p{L}/u.test(text));
    const hasCodes =
      countDistinct(codes, ({ day }) => day) >= MIN_WEEK_LENGTH &&
      countDistinct(codes, ({ text }) => text) <= codes.length / 3;
    return (
      score === bestScore ||
      hasCodes ||
      (hasShifts && (hasMembers || score >= Math.min(MIN_WEEK_LENGTH, bestScore / 20)))
    );
  };
  const { listPeriods } = createTitleReader(classifier);
  const hasContent = ({ shifts, unread, people }: BoundBlock) =>
    shifts.length + unread.length + people.length > 0;

  return tables
    .filter(isRosterTable)
    .flatMap(({ page, cells, blocks }) =>
      blocks
        .filter(
          (bound, index) =>
            hasContent(bound) ||
            bound.block.continuesPrevious ||
            blocks[index + 1]?.block.continuesPrevious,
        )
        .map((bound) => ({ ...bound, periods: listPeriods(page, cells, bound) })),
    );
}
