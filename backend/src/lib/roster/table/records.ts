import { getCenterX, getUnion } from "./geometry";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { STUB_COLUMN_COUNT } from "./ruled-rows";
import { groupByBand, type Separator } from "./separators";
import { getFraction, groupConsecutive } from "./statistics";
import { isDay, isDayNumber, isLabel, isProse, isValue } from "./text-kinds";
import { areInterlocked, groupTextRows, type TextRow } from "./text-rows";

/** One day may take two lines: its weekday and its date. */
const MIN_DAY_SERIES_LENGTH = 3;

/** The lines of each cell that has any. */
function listCellLines(boxes: TextBox[], columns: Separator[]): TextRow[][] {
  return groupByBand(boxes, columns, getCenterX)
    .filter((cell) => cell.length > 0)
    .map(groupTextRows);
}

export function isCalendarWeek(boxes: TextBox[], columns: Separator[]): boolean {
  const cells = listCellLines(boxes, columns);
  return (
    getFraction(cells, (lines) => lines[0]!.boxes.some(isDayNumber)) > 0.7 && cells.length <= 8
  );
}

const listsDays = (cell: TextRow[]) =>
  cell.filter((line) => isDay(line.boxes[0]!)).length >= MIN_DAY_SERIES_LENGTH;

/** In a spreadsheet, the two lines of a wrapped name are as far apart as two rows. */
function mayBeWrappedName(lines: TextRow[]): boolean {
  const isLoneWord = ({ boxes: [first, second] }: TextRow) =>
    !second && !first!.text.includes(" ") && !isDay(first!);
  return (
    lines.length === 2 && lines[1]!.y - lines[0]!.y < 2 * TEXT_HEIGHT && lines.some(isLoneWord)
  );
}

/** The number of labels in `cell` that have values to their right in `lines`. */
function countRecords(cell: TextRow[], lines: TextRow[]): number {
  const recordLines = cell.filter((cellLine) => {
    const label = cellLine.boxes.find(({ text }) => text.length > 1);
    if (!label || !isLabel(label)) return false;
    const { boxes } = lines.find((line) => line.boxes.includes(label))!;
    return getFraction(boxes.slice(boxes.indexOf(label) + 1), isValue) >= 0.5;
  });
  return groupConsecutive(recordLines, areInterlocked).length;
}

/** True if the text between two rules is a list of records, not one row of multi-line cells. */
export function holdsSeveralRecords(
  boxes: TextBox[],
  columns: Separator[],
  tableBoxCount: number,
  typicalHeight: number,
): boolean {
  const cells = listCellLines(boxes, columns);
  const [stub] = cells;
  if (!stub || isCalendarWeek(boxes, columns)) return false;
  if (boxes.length > 0.6 * tableBoxCount && stub.length >= 3) return true;
  if (cells.slice(0, STUB_COLUMN_COUNT).some(listsDays)) return true;

  // A rule that is too faint to find leaves lines that are a whole row apart.
  const lines = groupTextRows(boxes);
  const isRowPitch = (line: TextRow, index: number) =>
    line.y - lines[index]!.y > 0.85 * typicalHeight;
  const stubEnd = getUnion(stub.flatMap((line) => line.boxes)).right;
  const isParagraph = lines.length > 2 && boxes.some(isProse);
  const startsInStub = (line: TextRow) => line.boxes[0]!.left < stubEnd;
  if (
    lines.length >= 2 &&
    !isParagraph &&
    lines.every(startsInStub) &&
    lines.slice(1).every(isRowPitch)
  )
    return !mayBeWrappedName(lines);

  const minRecordCount = cells.length <= 4 && columns.length <= 6 ? 2 : 3;
  return cells
    .slice(0, 2)
    .some((cell) => countRecords(cell, lines) >= Math.max(minRecordCount, 0.6 * cell.length));
}
