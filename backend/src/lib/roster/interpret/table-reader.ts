import { sumBy } from "@rotapin/core/collections";
import { bindBlock } from "./bind";
import type { BoundBlock, ShiftDraft } from "./bind/draft";
import { countWhere, listGroups } from "./collections";
import type { Classifier } from "./fragments";
import { type Cell, createTextCell } from "./grid";
import { type Block, type Day, UNREAD_LABEL } from "./layout/block";
import { findColumnBlocks } from "./layout/column-blocks";
import { hasMonth, type LabelReader } from "./layout/day-labels";
import { tabulateProse } from "./layout/prose";
import { createSingleDayBlocks, findRowBlocks } from "./layout/row-blocks";
import { joinRowCells } from "./layout/split-columns";
import { type BoundTable, listNames } from "./roster-tables";
import { createTitleReader, listCaptionsAbove, type Page } from "./titles";

const MAX_PROSE_CELLS = 1000;
const MIN_EVIDENCE_CONFIDENCE = 0.35;

const listTabCells = ({ name }: Page) => (name ? [createTextCell(name)] : []);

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
export function createTableReader(readLabels: LabelReader, classifier: Classifier) {
  const { findDayTitle } = createTitleReader(classifier);

  function bindLayout(page: Page, cells: Cell[], layout: Block[]): BoundTable {
    const blocks = layout.map((block) => {
      const captions = [
        ...listTabCells(page),
        ...listCaptionsAbove(page, block),
        ...(layout[0]?.titleCells ?? []),
      ];
      return bindBlock(block, captions, classifier);
    });
    return { page, cells, blocks, score: scoreBlocks(blocks, classifier) };
  }

  /** Reads the rows as lines of text; null unless that explains clearly more than `table`. */
  function readAsText(table: BoundTable): BoundTable | null {
    const { page, cells } = table;
    if (cells.length > MAX_PROSE_CELLS) return null;
    const bindList = (listCells: Cell[]) =>
      bindLayout(page, cells, findRowBlocks(listCells, readLabels, classifier));
    const prose = bindList(tabulateProse(cells, classifier));
    if (prefersProse(prose, table)) return prose;
    const lines = cells.some(({ source }) => source.region) && bindList(joinRowCells(cells));
    return lines && lines.score > 1.3 * table.score + 1 ? lines : null;
  }

  /** Reads a table without days as the day that its title names; null if it is no roster. */
  function readAsSingleDay({ page, cells }: BoundTable): BoundTable | null {
    const titleLabels = readLabels([
      ...listTabCells(page),
      ...page.captions.slice(0, 3),
      ...cells.slice(0, 1),
    ]);
    const label =
      findDayTitle(page, cells) ??
      titleLabels.find(
        ({ isDistinctive, remainder, cell }) =>
          isDistinctive && !remainder && !classifier.isMember(cell.text),
      );
    const table = bindLayout(
      page,
      cells,
      createSingleDayBlocks(cells, label ?? UNREAD_LABEL, classifier),
    );
    const names = [...listNames(table)];
    if (label) return names.length > 1 ? table : null;
    // Without any date, the shifts of members are reported as unread.
    for (const day of table.blocks.flatMap(({ block }) => block.days)) day.label = null;
    return names.some(classifier.isMember) ? { ...table, score: 0 } : null;
  }

  return (page: Page, cells: Cell[]): BoundTable => {
    const columnBlocks = findColumnBlocks(cells, readLabels, classifier);
    const rowBlocks = findRowBlocks(cells, readLabels, classifier);
    const isGrid = isDayGrid(columnBlocks, rowBlocks);
    const columnLayout = bindLayout(page, cells, columnBlocks);
    if (isGrid && columnLayout.score > 0) return columnLayout;
    const rowLayout = bindLayout(page, cells, rowBlocks);
    const best = rowLayout.score > columnLayout.score ? rowLayout : columnLayout;
    if (isGrid) return best;
    const hasDays =
      best.score > 0 || [...columnBlocks, ...rowBlocks].some(({ days }) => days.length > 2);
    return readAsText(best) ?? (hasDays ? null : readAsSingleDay(best)) ?? best;
  };
}
