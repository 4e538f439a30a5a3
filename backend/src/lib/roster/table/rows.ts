import { classifyField } from "../grammar/vocabulary";
import { isDayRow } from "./day-headings";
import {
  getCenterX,
  getCenterY,
  getGaps,
  getHeight,
  getLength,
  getMidpoint,
  getOverlap,
  getUnion,
  getWidth,
  getYRange,
  mergeIntervals,
} from "./geometry";
import { TEXT_HEIGHT, type Rule, type TextBox } from "./layout";
import { holdsSeveralRecords, isCalendarWeek } from "./records";
import { findRuledRows } from "./ruled-rows";
import { comparePositions, getBandIndex, groupByBand, type Separator } from "./separators";
import { getMedian, getQuantile, groupConsecutive, maxBy } from "./statistics";
import { isDayNumber, isLabel, isSingleTime, isTime, mayBeSpeck } from "./text-kinds";
import { areInterlocked, groupPhrases, groupTextRows, type TextRow } from "./text-rows";

const MAX_LINE_GAP = 1.05 * TEXT_HEIGHT;
const MAX_INTERLOCKED_LINES = 7;
const MIN_SUBDIVIDED_CELLS = 3;

/** Groups the lines that overlap vertically but occupy different columns. */
function groupInterlockedLines(lines: TextRow[], columns: Separator[]): TextRow[][] {
  const getColumnIndices = (line: TextRow) =>
    line.boxes.map((box) => getBandIndex(columns, getCenterX(box)));
  const groups = groupConsecutive(
    lines,
    (previous, line) =>
      areInterlocked(previous, line) &&
      !getColumnIndices(line).some((columnIndex) =>
        getColumnIndices(previous).includes(columnIndex),
      ),
  );
  return groups.flatMap((group) =>
    group.length > MAX_INTERLOCKED_LINES ? group.map((line) => [line]) : [group],
  );
}

/** True if each ruled cell is a small table of its own, with a column of starts and one of ends. */
function hasSubdividedCells(lines: TextRow[], columns: Separator[]): boolean {
  const countLines = (isPair: (pair: TextBox[]) => boolean) =>
    lines.filter((line) => {
      const pairs = groupByBand(line.boxes, columns, getCenterX).filter(
        (cell) => cell.length === 2,
      );
      return pairs.filter(isPair).length >= MIN_SUBDIVIDED_CELLS;
    }).length;
  return (
    countLines((pair) => pair.every(isSingleTime)) > 1 ||
    countLines((pair) => pair.map(({ text }) => classifyField(text)).join() === "start,end") > 0
  );
}

/** True if the text under the last rule of an agenda is one more day, and not a footer. */
function endsWithDay(bands: TextBox[][]): boolean {
  const bounds = getUnion(bands.flat());
  const isMarginDate = (box: TextBox) =>
    isDayNumber(box) && box.right < bounds.left + getWidth(bounds) / 3;
  const heights = bands.filter((band) => band.length > 0).map((band) => getHeight(getUnion(band)));
  return (
    bands.slice(-3).every((band) => band.filter(isMarginDate).length === 1) &&
    heights.at(-1)! <= 1.2 * Math.max(...heights.slice(1, -1))
  );
}

/**
 * Divides the text between two rules, which is normally one row. A title above the point where the
 * column rules begin is a row of its own, and day headings begin a row.
 */
function groupEnclosedLines(lines: TextRow[], columns: Separator[]): TextRow[][] {
  const countRules = ({ y }: TextRow) =>
    columns.filter(({ rules }) => rules.some(({ start, end }) => start < y && y < end)).length;
  const ruleCount = Math.max(...lines.map(countRules));
  const firstRuledIndex = lines.findIndex((line) => countRules(line) >= 0.5 * ruleCount);
  const isTitle = (line: TextRow) =>
    lines.indexOf(line) < firstRuledIndex && groupPhrases(line.boxes).length <= 2;
  const beginsHeadings = (previous: TextRow, line: TextRow) =>
    (previous.boxes.some(isTime) || line.y - previous.y > TEXT_HEIGHT + MAX_LINE_GAP) &&
    isDayRow(line);
  return groupConsecutive(
    lines,
    (previous, line) =>
      areInterlocked(previous, line) ||
      !(isTitle(previous) || isTitle(line) || beginsHeadings(previous, line)),
  );
}

/** The widest clear gap between each two names of `boxes` that stand further apart than lines do. */
function separateDistantNames(boxes: TextBox[], columns: Separator[]): Separator[] {
  const text = boxes.filter((box) => !mayBeSpeck(box) && getHeight(box) > 0.6 * TEXT_HEIGHT);
  const cells = groupByBand(text, columns, getCenterX).filter((cell) => cell.length > 0);
  const stub =
    cells.slice(0, 2).findLast((cell) => !cell.some(isTime) && cell.filter(isLabel).length >= 2) ??
    [];
  const clearGaps = getGaps(mergeIntervals(text.map(getYRange), 0.8 * TEXT_HEIGHT));
  return getGaps(mergeIntervals(stub.map(getYRange), MAX_LINE_GAP)).flatMap((nameGap) => {
    const gap = maxBy(
      clearGaps.filter((clearGap) => getOverlap(clearGap, nameGap) > 0),
      getLength,
    );
    return gap ? [{ position: getMidpoint(gap), rules: [] }] : [];
  });
}

function separateGroups(groups: TextRow[][]): Separator[] {
  return groups.slice(1).map((group, index) => {
    const upperY = Math.max(...groups[index]!.at(-1)!.boxes.map(getCenterY));
    const lowerY = Math.min(...group[0]!.boxes.map(getCenterY));
    return { position: (upperY + lowerY) / 2, rules: [] };
  });
}

/** The row boundaries of a table: its rules, and the gaps between lines where rules are missing. */
export function findRowSeparators(
  boxes: TextBox[],
  columns: Separator[],
  horizontalRules: Rule[],
  isRuled: boolean,
): Separator[] {
  const ruled = findRuledRows(boxes, columns, horizontalRules);
  const bands = groupByBand(boxes, ruled, getCenterY);
  const heights = ruled
    .slice(1)
    .flatMap(({ position }, index) =>
      bands[index + 1]!.length > 0 ? [position - ruled[index]!.position] : [],
    );
  const enclosedCount = endsWithDay(bands) ? bands.length : ruled.length;
  // A rule far above the first line is the edge of the paper and encloses no row.
  const { top } = getUnion(boxes);
  const firstRuleIndex = ruled.findIndex(({ position }) => position > top - 2.5 * TEXT_HEIGHT);
  const inferred = bands.flatMap((band, index) => {
    const isEnclosed =
      isRuled ||
      (index > firstRuleIndex && index < enclosedCount && ruled.length >= 4 && columns.length > 0);
    const lines = groupTextRows(band);
    // A short line there is a word such as "Off", centered between the rows of its cell.
    if (isRuled && hasSubdividedCells(lines, columns))
      return separateGroups(lines.filter((line) => line.boxes.length > 2).map((line) => [line]));
    if (!isEnclosed || holdsSeveralRecords(band, columns, boxes.length, getMedian(heights)))
      return separateGroups(groupInterlockedLines(lines, columns));
    const groups = groupEnclosedLines(lines, columns);
    const mayLackRules =
      groups.length === 1 &&
      getHeight(getUnion(band)) > 1.3 * getQuantile(heights, 0.25) &&
      !isCalendarWeek(band, columns);
    return mayLackRules ? separateDistantNames(band, columns) : separateGroups(groups);
  });
  return [...ruled, ...inferred].sort(comparePositions);
}
