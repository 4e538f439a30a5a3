import type { Clock } from "../../grammar/clocks";
import type { PrintedRange } from "../../grammar/times";

/**
 * Returns a function that reads "8.50" as 8:30 if every decimal part in `sheetRanges` is a quarter
 * of an hour. The result is suspect unless some time, such as "8.75" or "8.5", has no other reading.
 */
export function createDecimalHourConverter(
  sheetRanges: PrintedRange[],
): (range: PrintedRange) => PrintedRange {
  const clocks = sheetRanges
    .flatMap(({ start, end }) => (end ? [start, end] : [start]))
    .filter(({ minute }) => minute > 0);
  const isQuarter = ({ fraction, isBareNumber }: Clock) =>
    isBareNumber && Number.isInteger(4 * (fraction ?? NaN));
  if (clocks.length < 2 || !clocks.every(isQuarter)) return (range) => range;

  const isCertain = clocks.some(({ fraction = 0, minute }) => minute === 60 * fraction);
  const convert = (clock: Clock): Clock =>
    clock.fraction ? { ...clock, minute: 60 * clock.fraction, isSuspect: !isCertain } : clock;
  return (range) => ({
    ...range,
    start: convert(range.start),
    end: range.end && convert(range.end),
  });
}
