import { createClock, getRangeMinutes, getStepMinutes, toMinutes } from "../clock-arithmetic";
import { countDistinct, getShare, listPairs } from "../collections";
import { type Classifier, type FragmentOf, isDefiniteTime, isTimed } from "../fragments";
import { type Cell, replaceText } from "../grid";
import { UNCERTAIN_LABEL_CONFIDENCE } from "../layout/block";
import { assignRows } from "../layout/ownership";
import type { LocatedRange } from "./draft";
import { pairTimes, toLocatedRange } from "./ranges";

const MIN_SLOT_STEPS = 3;
const MAX_SLOT_STEP_MINUTES = 240;

const hasRange = (cell: Cell, classifier: Classifier) =>
  classifier.readCell(cell).some(({ kind }) => kind === "range");

/** The length of each slot in a series such as "9:00, 10:00, 11:00"; empty if `times` are no series. */
function listSlotLengths(times: FragmentOf<"time">[]): number[] {
  const steps = listPairs(times).map(([first, second]) =>
    getStepMinutes(first.clock, second.clock),
  );
  const isSeries =
    steps.length >= MIN_SLOT_STEPS &&
    steps.every((step) => step > 0 && step <= MAX_SLOT_STEP_MINUTES);
  // Row numbers also count upward, but they start near 1.
  const isRowNumbers = times[0]?.clock.isBareNumber && times[0].clock.hour < 5;
  return isSeries && !isRowNumbers ? [...steps, ...steps.slice(-1)] : [];
}

/**
 * Reads the labels of a column that each hold one time: slots that last until the next label or,
 * if `acceptsStarts` is set, the starts of shifts that have no printed end.
 */
export function readTimeLabels(
  column: Cell[],
  acceptsStarts: boolean,
  classifier: Classifier,
): [Cell, LocatedRange][] {
  const times = column.flatMap((cell) => {
    const [time, ...others] = classifier.readCell(cell).filter(isTimed);
    return time?.kind === "time" && others.length === 0 ? time : [];
  });
  const plainTimes = times.filter(({ cell }) => classifier.readCell(cell).length === 1);
  const slotLengths = listSlotLengths(plainTimes);
  const [first] = plainTimes;
  if (!first || slotLengths.length === 0) {
    const timedCells = column.filter((cell) => classifier.readCell(cell).some(isDefiniteTime));
    return acceptsStarts && timedCells.length >= Math.max(2, column.length / 2)
      ? times.filter(isDefiniteTime).map((time) => [time.cell, pairTimes(time)])
      : [];
  }
  const model = { ...first.clock, notation: "resolved" as const };
  let minutes = toMinutes(first.clock);
  return plainTimes.map((time, index) => {
    const start = createClock(minutes, model);
    minutes += slotLengths[index] ?? 0;
    return [
      time.cell,
      { start, end: createClock(minutes, model), endWord: null, fragments: [time] },
    ];
  });
}

/** Joins each cell with the next one on the row below, where `join` returns their joint text. */
function joinRows(column: Cell[], join: (upper: Cell, lower: Cell) => string | null): Cell[] {
  const joined: Cell[] = [];
  for (const lower of column) {
    const upper = joined.at(-1);
    const text = upper?.rowEnd === lower.row && join(upper, lower);
    if (!text) joined.push(lower);
    else
      joined[joined.length - 1] = replaceText(
        { ...upper, rowEnd: lower.rowEnd, lines: [...upper.lines, ...lower.lines] },
        text,
      );
  }
  return joined;
}

/** Joins the parts of a band that are on successive rows: its name, its start and its end. */
function joinWrappedBands(column: Cell[], classifier: Classifier): Cell[] {
  const hasOnlyTimes = (cell: Cell) => getShare(classifier.readCell(cell), isTimed) === 1;
  const endsWithLoneTime = (cell: Cell) => {
    const [time, ...others] = classifier.readCell(cell).filter(isTimed);
    return (
      time?.kind === "time" &&
      time.clock.hasMinutes &&
      others.length === 0 &&
      cell.text.endsWith(time.text)
    );
  };
  const cells = joinRows(column, (upper, lower) =>
    [upper, lower].every(endsWithLoneTime) &&
    hasOnlyTimes(lower) &&
    (upper.text.endsWith("-") || !hasOnlyTimes(upper))
      ? `${upper.text.replace(/ ?-$/, "")}-${lower.text}`
      : null,
  );
  const isUnnamedBand = (cell: Cell) =>
    /\d/.test(cell.text) && hasRange(cell, classifier) && hasOnlyTimes(cell);
  const namedCells = joinRows(cells, (upper, lower) =>
    isUnnamedBand(lower) && !/\d/.test(upper.text) && !classifier.findField(upper.text)
      ? `${upper.text} ${lower.text}`
      : null,
  );
  // The text above a band is its name only if every band has one.
  return cells.length - namedCells.length > 1 && !namedCells.some(isUnnamedBand)
    ? namedCells
    : cells;
}

/** Gives each row its own copy of a band label that is centered beside several rows. */
export function spanBandLabels(column: Cell[], rows: number[], classifier: Classifier): Cell[] {
  const labels = joinWrappedBands(column, classifier);
  const isBand = (cell: Cell) => hasRange(cell, classifier);
  const [first] = labels;
  if (!first || !isBand(first) || getShare(labels, isBand) < 0.6 || labels.length < 2)
    return labels;
  const bodyRows = [...new Set(rows)].sort((upper, lower) => upper - lower);
  if ((bodyRows[0] ?? Infinity) >= first.row) return labels;
  return [...assignRows(labels, bodyRows)]
    .sort(([upper], [lower]) => upper - lower)
    .map(([row, { label, isCertain }]) => {
      const lines = label.lines.map((line) =>
        isCertain ? line : { ...line, confidence: UNCERTAIN_LABEL_CONFIDENCE },
      );
      return { ...label, row, rowEnd: row + 1, lines };
    });
}

/** The one range in the titles of a block that prints no time itself, as in "Saturday cover 8-12". */
export function findTitleBands(
  titleCells: Cell[],
  blockCells: Cell[],
  classifier: Classifier,
): LocatedRange[] {
  const ranges = titleCells
    .flatMap(classifier.readCell)
    .filter((fragment) => fragment.kind === "range")
    .filter(
      ({ isCode, range, text, cell }) => !isCode && text !== cell.text && !range.end?.isBareNumber,
    );
  const [first] = ranges;
  const isOnlyRange =
    countDistinct(ranges, ({ range }) => `${toMinutes(range.start)}+${getRangeMinutes(range)}`) ===
    1;
  const titleSources = new Set(titleCells.map(({ source }) => source));
  const hasOwnTime = (cell: Cell) =>
    !titleSources.has(cell.source) && getShare(classifier.readCell(cell), isDefiniteTime) >= 0.5;
  if (!first || !isOnlyRange || blockCells.some(hasOwnTime)) return [];
  // The range can also be the opening hours.
  return [{ ...toLocatedRange(first), start: { ...first.range.start, isSuspect: true } }];
}
