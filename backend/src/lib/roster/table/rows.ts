import { getCenterX, getCenterY, getUnion, getXRange } from "./geometry";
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
import { isDayNumber, isLabel, isValue } from "./text-kinds";
import { groupTextRows, type TextRow } from "./text-rows";

const MIN_ROW_COVERAGE = 0.35;

const MAX_BORDER_DISTANCE = 8 * TEXT_HEIGHT;
/** Lines closer than this overlap vertically, as a centered name does with a two-line cell. */
const MAX_INTERLOCK_DISTANCE = 1.05 * TEXT_HEIGHT;
const MAX_INTERLOCKED_LINES = 7;

/** Groups the lines that overlap vertically but occupy different columns. */
function groupInterlockedLines(lines: TextRow[], columns: Separator[]): TextRow[][] {
  const getColumnIndices = (line: TextRow) =>
    line.boxes.map((box) => getBandIndex(columns, getCenterX(box)));
  const groups = groupConsecutive(
    lines,
    (previous, line) =>
      line.y - previous.y < MAX_INTERLOCK_DISTANCE &&
      !getColumnIndices(line).some((columnIndex) =>
        getColumnIndices(previous).includes(columnIndex),
      ),
  );
  return groups.flatMap((group) =>
    group.length > MAX_INTERLOCKED_LINES ? group.map((line) => [line]) : [group],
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
    return recordLines.length >= Math.max(minRecordCount, 0.6 * cell.length);
  });
}

/** The row boundaries of a table: its rules, and the gaps between lines where rules are missing. */
export function findRowSeparators(
  boxes: TextBox[],
  columns: Separator[],
  horizontalRules: Rule[],
  isRuled: boolean,
): Separator[] {
  const text = getUnion(boxes);
  const nearbyRules = horizontalRules.filter(
    (rule) =>
      rule.position > text.top - MAX_BORDER_DISTANCE &&
      rule.position < text.bottom + MAX_BORDER_DISTANCE &&
      rule.end > text.left &&
      rule.start < text.right,
  );
  const ruled = dropEmptyMargins(
    groupRules(nearbyRules, getXRange(text), MIN_ROW_COVERAGE),
    boxes.map(getCenterY),
  );
  const bands = groupByBand(boxes, ruled, getCenterY);
  const typicalHeight = getMedian(
    ruled
      .slice(1)
      .flatMap(({ position }, index) =>
        bands[index + 1]!.length > 0 ? [position - ruled[index]!.position] : [],
      ),
  );
  const inferred = bands.flatMap((band, index) => {
    const isEnclosed =
      isRuled || (index > 0 && index < ruled.length && ruled.length >= 4 && columns.length > 0);
    if (isEnclosed && !holdsSeveralRecords(band, columns, boxes.length, typicalHeight)) return [];
    const groups = groupInterlockedLines(groupTextRows(band), columns);
    return groups.slice(1).map((group, groupIndex) => {
      const upperY = Math.max(...groups[groupIndex]!.at(-1)!.boxes.map(getCenterY));
      const lowerY = Math.min(...group[0]!.boxes.map(getCenterY));
      return { position: (upperY + lowerY) / 2, rules: [] };
    });
  });
  return [...ruled, ...inferred].sort(comparePositions);
}
