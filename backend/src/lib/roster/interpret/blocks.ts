import type { BoundBlock } from "./bind/draft";
import { countDistinct, getShare } from "./collections";
import type { Classifier } from "./fragments";
import type { Cell } from "./grid";
import type { DayLabel } from "./layout/block";
import { appendContinuation } from "./layout/continuation";
import { createLabelReader, getDayStep, hasDay } from "./layout/day-labels";
import { splitMergedRows } from "./layout/merged-rows";
import { joinSplitColumns } from "./layout/split-columns";
import type { TitledBlock } from "./resolve/dates";
import { type BoundTable, removeTemplates, selectRosterTables } from "./roster-tables";
import { createTableReader } from "./table-reader";
import { createTitleReader, type Page } from "./titles";

// Each attempt to join two tables reads both again; this bounds the total work.
const MAX_REJOINED_CELLS = 40_000;

const countDays = ({ blocks }: BoundTable) =>
  countDistinct(
    blocks.flatMap(({ block }) => block.days),
    ({ label }) => label,
  );

/** A grid that names the same people again is another week, even if its dates were not found. */
function repeatsPeople({ blocks }: BoundTable, cells: Cell[]): boolean {
  const last = blocks.at(-1);
  const labels = new Set(
    last?.block.isTransposed ? [] : last?.block.labelCells.map(({ text }) => text),
  );
  const texts = new Set(cells.map(({ text }) => text));
  return getShare(last?.people ?? [], ({ text }) => labels.has(text) && texts.has(text)) > 0.5;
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
