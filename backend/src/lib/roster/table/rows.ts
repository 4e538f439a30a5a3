import { classifyField } from "../grammar/vocabulary";
import {
  getCenterX,
  getCenterY,
  getCoverage,
  getHeight,
  getUnion,
  getWidth,
  getXRange,
} from "./geometry";
import { TEXT_HEIGHT, type Rule, type TextBox } from "./layout";
import {
  comparePositions,
  dropEmptyMargins,
  getBandIndex,
  groupByBand,
  groupRules,
  type Separator,
} from "./separators";
import { getFraction, getMedian, groupConsecutive } from "./statistics";
import { isDay, isDayNumber, isLabel, isSingleTime, isTime, isValue } from "./text-kinds";
import { groupTextRows, type TextRow } from "./text-rows";

const MIN_ROW_COVERAGE = 0.35;

const MAX_BORDER_DISTANCE = 8 * TEXT_HEIGHT;
/** Lines closer than this overlap vertically, as a centered name does with a two-line cell. */
const MAX_INTERLOCK_DISTANCE = 1.05 * TEXT_HEIGHT;
const MAX_INTERLOCKED_LINES = 7;
const MIN_SUBDIVIDED_CELLS = 3;
/** One day may take two lines: its weekday and its date. */
const MIN_DAY_SERIES_LENGTH = 3;
/** Names and dates stand in this many leading columns. */
const STUB_COLUMN_COUNT = 3;

const areInterlocked = (upper: TextRow, lower: TextRow) =>
  lower.y - upper.y < MAX_INTERLOCK_DISTANCE;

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

/** True if the text between two rules is a list of records, not one row of multi-line cells. */
function holdsSeveralRecords(
  boxes: TextBox[],
  columns: Separator[],
  tableBoxCount: number,
  typicalHeight: number,
): boolean {
  const cells = groupByBand(boxes, columns, getCenterX)
    .filter((cell) => cell.length > 0)
    .map(groupTextRows);
  if (cells.length === 0) return false;
  const isCalendarWeek =
    getFraction(cells, (lines) => isDayNumber(lines[0]!.boxes[0]!)) > 0.7 && cells.length <= 8;
  if (isCalendarWeek) return false;
  const stub = cells[0]!;
  if (boxes.length > 0.6 * tableBoxCount && stub.length >= 3) return true;

  const listsDays = (cell: TextRow[]) =>
    cell.filter((line) => isDay(line.boxes[0]!)).length >= MIN_DAY_SERIES_LENGTH;
  if (cells.slice(0, STUB_COLUMN_COUNT).some(listsDays)) return true;

  // A rule that is too faint to find leaves lines that are a whole row apart.
  const lines = groupTextRows(boxes);
  const isRowPitch = (line: TextRow, index: number) =>
    line.y - lines[index]!.y > 0.85 * typicalHeight;
  if (stub.length >= 2 && stub.length === lines.length && lines.slice(1).every(isRowPitch))
    return true;

  const minRecordCount = cells.length <= 4 && columns.length <= 6 ? 2 : 3;
  return cells.slice(0, 2).some((cell) => {
    const recordLines = cell.filter(({ boxes: [label] }) => {
      const line = lines.find((candidate) => candidate.boxes.includes(label!));
      const others = line!.boxes.filter((box) => box.left > label!.right);
      return isLabel(label!) && getFraction(others, isValue) >= 0.5;
    });
    const recordCount = groupConsecutive(recordLines, areInterlocked).length;
    return recordCount >= Math.max(minRecordCount, 0.6 * cell.length);
  });
}

/**
 * True for a short rule that divides the labels of the leading columns and whose extension passes
 * between the lines of `band`. Cell fills hide the rest of such a gridline.
 */
function dividesStub(
  { position, rules }: Separator,
  band: TextBox[],
  columns: Separator[],
): boolean {
  const isCrossed = (box: TextBox) => Math.abs(getCenterY(box) - position) < 0.3 * getHeight(box);
  if (getFraction(band, isCrossed) > 0.1) return false;
  return groupByBand(band, columns, getCenterX)
    .map((cell, index) => ({
      cell,
      start: columns[index - 1]?.position ?? getUnion(cell).left,
      end: columns[index]?.position ?? Infinity,
    }))
    .filter(({ cell }) => cell.length > 0)
    .slice(0, STUB_COLUMN_COUNT)
    .some(
      ({ cell, ...extent }) =>
        !cell.some(isTime) &&
        getCoverage(rules, extent) > 0.95 &&
        band.some((box) => getCenterY(box) < position) &&
        cell.some((box) => getCenterY(box) > position),
    );
}

function findRuledRows(
  boxes: TextBox[],
  columns: Separator[],
  horizontalRules: Rule[],
): Separator[] {
  const text = getUnion(boxes);
  const nearbyRules = horizontalRules.filter(
    (rule) =>
      rule.position > text.top - MAX_BORDER_DISTANCE &&
      rule.position < text.bottom + MAX_BORDER_DISTANCE &&
      rule.end > text.left &&
      rule.start < text.right,
  );
  const candidates = groupRules(nearbyRules, getXRange(text), 0);
  const long = candidates.filter(
    ({ rules }) => getCoverage(rules, getXRange(text)) >= MIN_ROW_COVERAGE,
  );
  const bands = groupByBand(boxes, long, getCenterY);
  return dropEmptyMargins(
    candidates.filter(
      (candidate) =>
        long.includes(candidate) ||
        dividesStub(candidate, bands[getBandIndex(long, candidate.position)]!, columns),
    ),
    boxes.map(getCenterY),
  );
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
  const typicalHeight = getMedian(
    ruled
      .slice(1)
      .flatMap(({ position }, index) =>
        bands[index + 1]!.length > 0 ? [position - ruled[index]!.position] : [],
      ),
  );
  const enclosedCount = endsWithDay(bands) ? bands.length : ruled.length;
  const inferred = bands.flatMap((band, index) => {
    const isEnclosed =
      isRuled || (index > 0 && index < enclosedCount && ruled.length >= 4 && columns.length > 0);
    const lines = groupTextRows(band);
    // A short line there is a word such as "Off", centered between the rows of its cell.
    if (isRuled && hasSubdividedCells(lines, columns))
      return separateGroups(lines.filter((line) => line.boxes.length > 2).map((line) => [line]));
    if (isEnclosed && !holdsSeveralRecords(band, columns, boxes.length, typicalHeight)) return [];
    return separateGroups(groupInterlockedLines(lines, columns));
  });
  return [...ruled, ...inferred].sort(comparePositions);
}
