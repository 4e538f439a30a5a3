import { bindBlock } from "./bind";
import type { BoundBlock, ShiftDraft } from "./bind/draft";
import { countDistinct, countWhere, getShare, listGroups, maxBy, sumBy } from "./collections";
import type { Classifier } from "./fragments";
import { type Cell, createTextCell } from "./grid";
import { type Block, type Day, type DayLabel, UNREAD_LABEL } from "./layout/block";
import { findColumnBlocks } from "./layout/column-blocks";
import { appendContinuation } from "./layout/continuation";
import {
  createLabelReader,
  getDayStep,
  hasDay,
  hasMonth,
  type LabelReader,
} from "./layout/day-labels";
import { splitMergedRows } from "./layout/merged-rows";
import { tabulateProse } from "./layout/prose";
import { createSingleDayBlocks, findRowBlocks } from "./layout/row-blocks";
import { joinRowCells, joinSplitColumns } from "./layout/split-columns";
import type { TitledBlock } from "./resolve/dates";
import { type BoundTable, listNames, removeTemplates, selectRosterTables } from "./roster-tables";
import { createTitleReader, listCaptionsAbove, type Page } from "./titles";

const MAX_PROSE_CELLS = 1000;
// Each attempt to join two tables reads both again; this bounds the total work.
const MAX_REJOINED_CELLS = 40_000;
const MIN_EVIDENCE_CONFIDENCE = 0.35;

const countDays = ({ blocks }: BoundTable) =>
  countDistinct(
    blocks.flatMap(({ block }) => block.days),
    ({ label }) => label,
  );

/** More shifts are better, and so are shifts that have a known person and both times. */
function scoreBlocks(blocks: BoundBlock[], classifier: Classifier): number {
  const getPersonWeight = (name?: string) =>
    name === undefined ? 0.5 : classifier.isMember(name) ? 2 : 1;
  const keepFirstPerPerson = (drafts: ShiftDraft[], getKey: (draft: ShiftDraft) => unknown) =>
    listGroups(drafts, getKey)
      .flatMap((group) => listGroups(group, ({ person }) => person?.text))
      .flatMap((group) => group.slice(0, 1));
  const legible = blocks
    .flatMap((block) => block.shifts)
    .filter(
      ({ day, range }) => day.label && range.fragments[0].confidence >= MIN_EVIDENCE_CONFIDENCE,
    );
  // A layout gains nothing from putting a whole week on one day, or one cell on a whole week.
  const shifts = keepFirstPerPerson(
    keepFirstPerPerson(legible, ({ day }) => day),
    ({ sources: [source] }) => ((source?.cell.source.columnSpan ?? 1) > 1 ? source?.line : source),
  );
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

/** True if the days run only across the page. Stacked weeks also put dates in a column, but few. */
function isDayGrid(columnBlocks: Block[], rowBlocks: Block[]): boolean {
  const isNamed = ({ label }: Day) => label && (label.weekdayMask || hasMonth(label));
  // Under named days, a column of bare numbers holds hours or codes.
  const hasNamedDays = columnBlocks.some(({ days }) => countWhere(days, isNamed) >= 5);
  const maxDateCount = sumBy(columnBlocks, ({ days }) => Math.min(3, days.length - 2));
  return (
    maxDateCount > 0 &&
    rowBlocks.every(
      ({ days }) =>
        countWhere(days, (day) => (hasNamedDays ? isNamed(day) : day.label)) <= maxDateCount,
    )
  );
}

/** Returns a function that reads a table in the layout that explains most. */
function createTableReader(readLabels: LabelReader, classifier: Classifier) {
  const { findDayTitle } = createTitleReader(classifier);
  return (page: Page, cells: Cell[]): BoundTable => {
    const tabCells = page.name ? [createTextCell(page.name)] : [];
    const bindLayout = (layout: Block[]) => {
      const blocks = layout.map((block) =>
        bindBlock(
          block,
          [...tabCells, ...listCaptionsAbove(page, block), ...(layout[0]?.titleCells ?? [])],
          classifier,
        ),
      );
      return { page, cells, blocks, score: scoreBlocks(blocks, classifier) };
    };
    const columnBlocks = findColumnBlocks(cells, readLabels, classifier);
    const rowBlocks = findRowBlocks(cells, readLabels, classifier);
    const isGrid = isDayGrid(columnBlocks, rowBlocks);
    const columnLayout = bindLayout(columnBlocks);
    if (isGrid && columnLayout.score > 0) return columnLayout;
    const best = maxBy([columnLayout, bindLayout(rowBlocks)], ({ score }) => score) ?? columnLayout;
    if (!isGrid && cells.length <= MAX_PROSE_CELLS) {
      const prose = bindLayout(
        findRowBlocks(tabulateProse(cells, classifier), readLabels, classifier),
      );
      if (prefersProse(prose, best)) return prose;
    }
    if (!isGrid && cells.length <= MAX_PROSE_CELLS && cells.some(({ source }) => source.region)) {
      const lines = bindLayout(findRowBlocks(joinRowCells(cells), readLabels, classifier));
      if (lines.score > 1.3 * best.score + 1) return lines;
    }
    const hasDays =
      best.score > 0 || [...columnBlocks, ...rowBlocks].some(({ days }) => days.length > 2);
    if (hasDays) return best;

    const titleLabel = readLabels([
      ...tabCells,
      ...page.captions.slice(0, 3),
      ...cells.slice(0, 1),
    ]).find(
      (label) => label.isDistinctive && !label.remainder && !classifier.isMember(label.cell.text),
    );
    const label = findDayTitle(page, cells) ?? titleLabel;
    const singleDay = bindLayout(createSingleDayBlocks(cells, label ?? UNREAD_LABEL, classifier));
    const names = listNames(singleDay);
    if (label) return names.size > 1 ? singleDay : best;
    // Without any date, the shifts of members are reported as unread.
    for (const day of singleDay.blocks.flatMap(({ block }) => block.days)) day.label = null;
    return [...names].some(classifier.isMember) ? { ...singleDay, score: 0 } : best;
  };
}

/** Reads each table alone or as a continuation of the last one, whichever explains more. */
function readTables(pages: Page[], classifier: Classifier): BoundTable[] {
  const readLabels = createLabelReader();
  const readTable = createTableReader(readLabels, classifier);
  const tables: BoundTable[] = [];
  let rejoinedCellCount = 0;
  for (const sourcePage of pages) {
    const page = { ...sourcePage, captions: [...sourcePage.captions] };
    for (const tableCells of page.tables) {
      const cells = splitMergedRows(
        joinSplitColumns(tableCells, classifier),
        readLabels,
        classifier,
      );
      const table = readTable(page, cells);
      const previous = tables.at(-1);
      const joinedCells =
        previous &&
        !repeatsPeople(previous, cells) &&
        rejoinedCellCount < MAX_REJOINED_CELLS &&
        appendContinuation(previous.cells, cells, classifier);
      const joined = joinedCells && readTable(previous.page, joinedCells);
      rejoinedCellCount += joined ? joined.cells.length : 0;
      // Under a table of several days, a date from the title is no evidence for a separate table.
      const ownScore =
        previous && countDays(previous) > 1 && countDays(table) <= 1 ? 0 : table.score;
      if (joined && joined.score > previous.score + ownScore + 0.01)
        tables[tables.length - 1] = joined;
      else if (table.blocks.length > 0) tables.push(table);
      if (table.score < 1 && page.tables.length > 1) page.captions.push(...cells.slice(0, 20));
    }
  }
  return tables;
}

/** Marks the blocks that continue one week under weekday names alone, such as a tab for each day. */
function linkWeekdayBlocks(blocks: TitledBlock[]): TitledBlock[] {
  let week: DayLabel[] = [];
  return blocks.map((titled) => {
    const labels = titled.block.days.flatMap(({ label }) => label ?? []);
    const [last, next] = [week.at(-1), labels[0]];
    const weekdayMask = week.reduce((mask, label) => mask | label.weekdayMask, 0);
    const continuesWeek =
      last &&
      next &&
      getDayStep(last, next) === 1 &&
      labels.every((label) => !hasDay(label) && (label.weekdayMask & weekdayMask) === 0);
    week = continuesWeek ? [...week, ...labels] : labels;
    return continuesWeek
      ? { ...titled, block: { ...titled.block, continuesPrevious: true } }
      : titled;
  });
}

/** Finds the blocks of every table, binds their times, and attaches the titles that date them. */
export function readBlocks(pages: Page[], classifier: Classifier): TitledBlock[] {
  const tables = selectRosterTables(readTables(pages, classifier), classifier);
  const { listPeriods } = createTitleReader(classifier);
  const hasContent = ({ shifts, unread, people }: BoundBlock) =>
    shifts.length + unread.length + people.length > 0;

  const titledBlocks = tables.flatMap(({ page, cells, blocks }) =>
    blocks
      .filter(
        (bound, index) =>
          hasContent(bound) ||
          bound.block.continuesPrevious ||
          blocks[index + 1]?.block.continuesPrevious,
      )
      .map((bound) => ({ ...bound, page, periods: listPeriods(page, cells, bound) })),
  );
  return linkWeekdayBlocks(removeTemplates(titledBlocks));
}
