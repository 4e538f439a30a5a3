import { countWhere } from "../collections";
import type { Classifier } from "../fragments";
import { type Cell, distrustPosition, isRecognized, replaceText } from "../grid";
import type { Block, Day } from "./block";
import { type LabelReader, listDaySteps } from "./day-labels";
import type { DayColumns } from "./day-widths";

/** Splits a cell over several columns that holds a heading for each, as in "TuesdayWednesday". */
export function splitJoinedHeadings(cell: Cell, readLabels: LabelReader): Cell[] {
  const columnCount = cell.columnEnd - cell.column;
  if (columnCount === 1 || !cell.source.region) return [cell];
  const words = cell.text.split(/ |(?<=[\p{Ll}\d])(?=\p{Lu})/u);
  const wordCount = words.length / columnCount;
  if (!Number.isInteger(wordCount)) return [cell];
  const parts = Array.from({ length: columnCount }, (_, index) => {
    const column = cell.column + index;
    const text = words.slice(index * wordCount, (index + 1) * wordCount).join(" ");
    return replaceText({ ...cell, column, columnEnd: column + 1 }, text);
  });
  const steps = listDaySteps(readLabels(parts).filter(({ remainder }) => !remainder));
  return countWhere(steps, (step) => step === 1) === columnCount - 1 ? parts : [cell];
}

/** The content of `cell` for each of the `dayCount` days that it spans; null for a day that gets none. */
function divideCell(cell: Cell, dayCount: number, classifier: Classifier): (Cell | null)[] {
  const values = classifier.readCell(cell).filter(({ kind }) => /range|dayOff|leave/.test(kind));
  const isFromOcr = cell.lines.some(isRecognized);
  // The times of neighboring cells are joined where they touch.
  const isJoined =
    cell.lines.length === 1 && (values.length === dayCount || (isFromOcr && values.length > 1));
  return Array.from({ length: dayCount }, (_, offset) => {
    if (!isJoined) return isFromOcr ? distrustPosition(cell) : cell;
    const own = values.filter(
      (_value, index) => Math.floor(((index + 0.5) * dayCount) / values.length) === offset,
    );
    const part = replaceText(cell, own.map(({ text }) => text).join(" "));
    if (own.length === 0) return null;
    return values.length === dayCount ? part : distrustPosition(part);
  });
}

/** Divides each cell that spans several days among them. `segment` holds the columns of the days. */
export function spreadMergedCells(
  block: Block,
  segment: DayColumns[],
  classifier: Classifier,
): Block {
  const days = block.days.map(({ label }): Day => ({ label, cells: [] }));
  const getStart = (index: number) => segment[index]?.start ?? Infinity;
  block.days.forEach(({ cells }, index) => {
    for (const cell of cells) {
      let endIndex = index + 1;
      while (getStart(endIndex) < cell.columnEnd) endIndex += 1;
      // A cell that starts inside one day and covers the start of the next belongs to the next.
      const startsEarly =
        cell.column > getStart(index) &&
        endIndex - index >
          Math.max(
            1,
            countWhere(classifier.readCell(cell), ({ kind }) => kind === "range"),
          );
      const firstIndex = startsEarly ? index + 1 : index;
      const parts =
        endIndex - firstIndex > 1 ? divideCell(cell, endIndex - firstIndex, classifier) : [cell];
      parts.forEach((part, offset) => {
        const column = Math.max(cell.column, getStart(firstIndex + offset));
        if (part)
          days[firstIndex + offset]?.cells.push(
            column === part.column ? part : { ...part, column },
          );
      });
    }
  });
  return { ...block, days };
}
