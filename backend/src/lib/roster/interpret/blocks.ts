import { parsePeriod } from "../grammar/periods";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { bindBlock } from "./bind";
import type { BoundBlock } from "./bind/draft";
import { maxBy, memoize, sumBy } from "./collections";
import type { Classifier } from "./fragments";
import type { Cell } from "./grid";
import type { Block } from "./layout/block";
import { findColumnBlocks } from "./layout/column-blocks";
import { appendContinuation, getCellsRegion } from "./layout/continuation";
import { createLabelReader } from "./layout/day-labels";
import { createSingleDayBlocks, findRowBlocks } from "./layout/row-blocks";
import type { TitledBlock } from "./resolve/dates";

/** One image, PDF page or tab, with normalized text. Each caption is a cell of its own. */
export interface Page {
  name: string | null;
  tables: Cell[][];
  captions: Cell[];
}

interface DatedTable {
  page: Page;
  cells: Cell[];
  /** The table's blocks with days across the page, and with days down the page. */
  layouts: Block[][];
}

const DISTANT_TITLE_WEIGHT = 0.3;
const MAX_TITLES = 40;

/** More shifts are better, and so are shifts that have a known person and both times. */
function scoreLayout(blocks: BoundBlock[], classifier: Classifier): number {
  return sumBy(blocks, ({ shifts, unread }) => {
    const datedShifts = shifts.filter(({ day }) => day.label);
    const getPersonWeight = (name?: string) =>
      name === undefined ? 0.5 : classifier.isMember(name) ? 2 : 1;
    return (
      sumBy(
        datedShifts,
        ({ person, range }) => getPersonWeight(person?.text) * (range.end ? 1 : 0.3),
      ) + Math.min(1, unread.length / 100)
    );
  });
}

/** Finds the tables that have dates. Any other table continues one of them, or is a caption. */
function findDatedTables(pages: Page[], classifier: Classifier): DatedTable[] {
  const readLabels = createLabelReader();
  const findLayouts = (cells: Cell[]) => [
    findColumnBlocks(cells, readLabels, classifier),
    findRowBlocks(cells, readLabels, classifier),
  ];
  const datedTables: DatedTable[] = [];
  const extendedTables = new Set<DatedTable>();
  for (const sourcePage of pages) {
    const page = { ...sourcePage, captions: [...sourcePage.captions] };
    for (const cells of page.tables) {
      const layouts = findLayouts(cells);
      const dayCount = Math.max(
        ...layouts.map((blocks) =>
          sumBy(blocks, ({ days }) => days.filter(({ label }) => label).length),
        ),
      );
      const previous = datedTables.at(-1);
      const extended =
        dayCount < 2 &&
        previous &&
        previous.layouts.flat().some(({ days }) => days.length > 1) &&
        appendContinuation(previous.cells, cells);
      if (extended) {
        previous.cells = extended;
        extendedTables.add(previous);
      } else {
        datedTables.push({ page, cells, layouts });
      }
      if (dayCount < 2 && page.tables.length > 1) page.captions.push(...cells.slice(0, MAX_TITLES));
    }
  }
  for (const table of extendedTables) table.layouts = findLayouts(table.cells);
  return datedTables;
}

/** Finds the blocks of every table and binds their times, in the layout that explains most. */
export function readBlocks(pages: Page[], classifier: Classifier): TitledBlock[] {
  const findPeriod = memoize((text: string) =>
    text.length > MAX_PARSED_LINE_LENGTH || classifier.findMembers(text).isExact
      ? null
      : parsePeriod(text),
  );
  const usedTitles = new Set<Cell | Page>();

  return findDatedTables(pages, classifier).flatMap(({ page, cells, layouts }) => {
    const listCaptionsAbove = (block: Block) => {
      const top =
        page.captions.length > 0
          ? (getCellsRegion(block.days.flatMap((day) => day.cells))?.top ?? 1)
          : 1;
      return page.captions
        .filter(({ source }) => (source.region?.top ?? 0) < top + 0.05)
        .slice(-MAX_TITLES);
    };
    const bindLayout = (blocks: Block[]) =>
      blocks.map((block) => bindBlock(block, listCaptionsAbove(block), classifier));
    let best = maxBy(layouts.map(bindLayout), (blocks) => scoreLayout(blocks, classifier)) ?? [];
    if (scoreLayout(best, classifier) === 0) {
      const titles = [...page.captions, ...cells.slice(0, 6)]
        .map(({ text }) => text)
        .concat(page.name ?? []);
      const period = titles
        .filter((text) => !/week|w\/c|woche|seman|semaine/i.test(text))
        .map(findPeriod)
        .find((found) => found?.kind === "start");
      if (period?.kind === "start" && best.every(({ block }) => block.days.length < 3)) {
        const singleDay = bindLayout(
          createSingleDayBlocks(
            cells,
            { weekdayMask: 0, readings: period.readings, confidence: 1 },
            classifier,
          ),
        );
        best = singleDay.filter(({ shifts }) => shifts.some(({ person }) => person));
      }
    }

    const hasContent = (bound: BoundBlock) =>
      bound.shifts.length + bound.unread.length + bound.people.length > 0;
    return best
      .filter(
        (bound, index) =>
          hasContent(bound) ||
          bound.block.continuesPrevious ||
          best[index + 1]?.block.continuesPrevious,
      )
      .map((bound) => {
        // A title describes the first block below it; later blocks follow from that one.
        const ownTitles = [
          page,
          ...listCaptionsAbove(bound.block),
          ...bound.block.titleCells,
        ].filter((title) => !usedTitles.has(title));
        if (bound.shifts.length > 0) for (const title of ownTitles) usedTitles.add(title);
        const listPeriods = (titles: (Cell | Page)[]) =>
          titles
            .flatMap(
              (title) => findPeriod("tables" in title ? (title.name ?? "") : title.text) ?? [],
            )
            .slice(-MAX_TITLES);
        const ownPeriods = listPeriods(ownTitles)
          .reverse()
          .map((period, index) => ({ period, weight: Math.max(0.7, 1 - 0.15 * index) }));
        const distantPeriods = listPeriods([
          page,
          ...page.captions.slice(0, MAX_TITLES),
          ...cells.slice(0, 6),
        ]).map((period) => ({ period, weight: DISTANT_TITLE_WEIGHT }));
        return { ...bound, periods: [...ownPeriods, ...distantPeriods] };
      });
  });
}
