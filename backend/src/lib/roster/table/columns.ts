import {
  getCenterX,
  getGaps,
  getUnion,
  getWidth,
  getXRange,
  getYRange,
  mergeIntervals,
} from "./geometry";
import type { Block } from "./grids";
import { addClearGutters, addGutters, getCrossedSeparators, scoreBoundary } from "./gutters";
import { joinBoxes, TEXT_HEIGHT, type Rule, type TextBox } from "./layout";
import {
  comparePositions,
  dropEmptyMargins,
  getBandIndex,
  groupByBand,
  groupRules,
  type Separator,
} from "./separators";
import { getMedian, maxBy } from "./statistics";
import { mayBeSpeck } from "./text-kinds";
import { groupPhrases, groupTextRows, type TextRow } from "./text-rows";

// Corrects the column boundaries with which a table was found.

const MIN_FOLD_CROSSING_COUNT = 2;
const MIN_PARTIAL_RULE_SCORE = 2;

/** Drops the boundaries that run through text and never stand between two cells of a row. */
function dropFolds(rows: TextRow[], columns: Separator[]): Separator[] {
  const crossed = rows.flatMap(({ boxes }) =>
    boxes.flatMap((box) => getCrossedSeparators(box, columns)),
  );
  const filledColumns = rows.map(
    ({ boxes }) =>
      new Set(
        boxes
          .filter((box) => !mayBeSpeck(box))
          .map((box) => getBandIndex(columns, getCenterX(box))),
      ),
  );
  const countCrossings = (column: Separator) => crossed.filter((other) => other === column).length;
  const fold = maxBy(
    columns.filter(
      (_, index) => !filledColumns.some((row) => row.has(index) && row.has(index + 1)),
    ),
    countCrossings,
  );
  return fold && countCrossings(fold) >= MIN_FOLD_CROSSING_COUNT
    ? dropFolds(
        rows,
        columns.filter((column) => column !== fold),
      )
    : columns;
}

/** Cell fills hide a spreadsheet's gridlines, so a short rule is extended if the text agrees. */
function addPartialRules(rows: TextRow[], known: Separator[], rules: Rule[]): Separator[] {
  const levelRules = rules.filter(({ start, end }) => rows.some(({ y }) => start < y && y < end));
  const extent = getYRange(getUnion(rows.flatMap((row) => row.boxes)));
  const columns = [...known];
  for (const candidate of groupRules(levelRules, extent, 0)) {
    if (
      scoreBoundary(rows, candidate.position, columns) <
      Math.max(MIN_PARTIAL_RULE_SCORE, 0.15 * rows.length)
    )
      continue;
    columns.push(candidate);
    columns.sort(comparePositions);
  }
  return columns;
}

/** The boundaries of a ruled table that are drawn, in whole or in part. */
export function findRuledColumns({ boxes, columns }: Block, verticalRules: Rule[]): Separator[] {
  const rows = groupTextRows(boxes).filter((row) => row.boxes.length > 1);
  const drawn = dropEmptyMargins(dropFolds(rows, columns), boxes.map(getCenterX));
  return addPartialRules(rows, drawn, verticalRules);
}

function selectWideBands(bands: TextBox[][]): TextBox[][] {
  const typicalWidth = getMedian(bands.map(getUnion).map(getWidth));
  return bands.filter((band) => getWidth(getUnion(band)) > 1.7 * typicalWidth);
}

/** Adds the boundaries that have no rule to the `ruled` columns. `rows` holds the boxes of each row. */
export function addUnruledColumns(rows: TextBox[][], ruled: Separator[]): Separator[] {
  const boxes = rows.flat();
  const bands = groupByBand(boxes, ruled, getCenterX).filter((band) => band.length > 0);
  // Gaps inside multi-line cells, as between a name and a time in a calendar, are not columns.
  const lineGroups = rows.map(groupTextRows).filter((lines) => lines.length > 0);
  const singleLines = lineGroups
    .filter((lines) => lines.length === 1)
    .flat()
    .map((line) => ({
      ...line,
      boxes: groupByBand(line.boxes, ruled, getCenterX).flatMap(groupPhrases).map(joinBoxes),
    }));
  return addClearGutters(
    selectWideBands(bands).flat(),
    addGutters(singleLines, ruled, Math.max(3, 0.4 * lineGroups.length)),
  );
}

/** The wide gap that most of `rows` have within `band`, even if a banner above them crosses it. */
function findSharedGutter(rows: TextBox[][], band: Set<TextBox>): Separator | null {
  const cells = rows
    .map((row) => row.filter((box) => band.has(box)))
    .filter((cell) => cell.length > 0);
  const gaps = cells.flatMap((cell) =>
    getGaps(mergeIntervals(cell.map(getXRange), 2 * TEXT_HEIGHT)),
  );
  const countGaps = (x: number) => gaps.filter((gap) => gap.start < x && x < gap.end).length;
  const position = maxBy(
    gaps.map((gap) => gap.end - TEXT_HEIGHT),
    countGaps,
  );
  return position !== undefined && countGaps(position) >= Math.max(4, 0.5 * cells.length)
    ? { position, rules: [] }
    : null;
}

/** Divides each unusually wide column at the gap that its `rows` share, as between names and times. */
export function addSharedGutters(rows: TextBox[][], known: Separator[]): Separator[] {
  const bands = groupByBand(rows.flat(), known, getCenterX).filter((band) => band.length > 0);
  const gutters = selectWideBands(bands).flatMap(
    (band) => findSharedGutter(rows, new Set(band)) ?? [],
  );
  return [...known, ...gutters].sort(comparePositions);
}
