import { splitWords } from "@rotapin/core/names/normalize";
import type { Clock } from "../../grammar/clocks";
import { repairDigits } from "../../grammar/ocr-repair";
import { type PrintedRange, scanTimes, type TimeToken } from "../../grammar/times";
import { classifyField, ROLE } from "../../grammar/vocabulary";
import { memoize } from "../collections";
import type { Cell } from "../grid";

const MAX_TIME_CELL_LENGTH = 60;

/** True for a number that can be a code or a row number. */
export const isNumber = ({ text }: Cell) => /^\d\d?$/.test(text);

/** Pairs starts with ends. A later pair that does not follow the first is a break and a total. */
function pairClocks([start, end, ...others]: Clock[]): PrintedRange[] {
  if (!start || !end) return [];
  const [nextStart, nextEnd] = others;
  const isSplit =
    nextStart &&
    nextEnd &&
    start.hour < end.hour &&
    end.hour <= nextStart.hour &&
    nextStart.hour < nextEnd.hour;
  return [{ start, end, endWord: null }, ...(isSplit ? pairClocks(others) : [])];
}

/** Reads the cells of a legend that hold a range, a start or an end. */
export function createTimeCellReader() {
  const scanText = memoize((text: string): TimeToken[] =>
    text.length <= MAX_TIME_CELL_LENGTH && /\d/.test(text) ? scanTimes(repairDigits(text)) : [],
  );

  const hasTime = (cell: Cell) => {
    const [first, second] = scanText(cell.text);
    if (first?.kind === "time") return !second && !isNumber(cell);
    // "de 7 a 15" and "Early 7-15" are times, but "Berg 7-15" is a shift.
    if (first?.kind === "text")
      return (
        second?.kind === "range" &&
        (/^\P{Lu}/u.test(first.text) ||
          ROLE.covers(splitWords(first.text)) ||
          classifyField(first.text) !== null)
      );
    return first !== undefined;
  };

  const readRanges = (cells: Cell[]): PrintedRange[] => {
    const tokens = cells.flatMap(({ text }) => scanText(text));
    const ranges = tokens.flatMap((token) => (token.kind === "range" ? token.range : []));
    if (ranges.length > 0) return ranges;
    return pairClocks(tokens.flatMap((token) => (token.kind === "time" ? token.clock : [])));
  };

  return { hasTime, readRanges };
}
