import {
  createClock,
  getRangeMinutes,
  getStepMinutes,
  MAX_SLOT_MINUTES,
  toMinutes,
} from "../clock-arithmetic";
import { countDistinct, getShare, listPairs } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import { type Cell, replaceText } from "../grid";
import { type Block, UNCERTAIN_LABEL_CONFIDENCE } from "../layout/block";
import { assignRows } from "../layout/ownership";
import type { Entry, LocatedRange } from "./draft";
import { pairTimes, toLocatedRange } from "./ranges";

const MIN_SLOT_STEPS = 3;
const MAX_SLOT_STEP_MINUTES = 240;

const hasRange = (cell: Cell, classifier: Classifier) =>
  classifier.readCell(cell).some(({ kind }) => kind === "range");

/**
 * Reads a series of labels such as "9:00, 10:00" or "11-12, 12-1" as slots. Their order settles am
 * and pm, and a slot without an end lasts until the next one.
 */
function readSlots(column: Cell[], classifier: Classifier): [Cell, LocatedRange][] {
  const slots = column.flatMap((cell) => {
    const [fragment, ...others] = classifier.readCell(cell);
    if (fragment?.kind === "time" && others.length === 0) return pairTimes(fragment);
    return fragment?.kind === "range" && getRangeMinutes(fragment.range) <= MAX_SLOT_MINUTES
      ? toLocatedRange(fragment)
      : [];
  });
  const steps = listPairs(slots).map(([first, second]) =>
    getStepMinutes(first.start, second.start),
  );
  const [first] = slots;
  if (
    !first ||
    steps.length < MIN_SLOT_STEPS ||
    steps.some((step) => step === 0 || step > MAX_SLOT_STEP_MINUTES)
  )
    return [];
  // Row numbers also count upward, and "4-5" can open an evening.
  const minHour = first.end ? 7 : 5;
  if (
    (first.end ? first.start.notation === "plain" : first.start.isBareNumber) &&
    first.start.hour < minHour
  )
    return [];

  const model = { ...first.start, notation: "resolved" as const };
  let minutes = toMinutes(first.start);
  return slots.map((slot, index) => {
    minutes += steps[index - 1] ?? 0;
    const length = slot.end ? getRangeMinutes(slot) : (steps[index] ?? steps.at(-1) ?? 0);
    return [
      slot.fragments[0].cell,
      { ...slot, start: createClock(minutes, model), end: createClock(minutes + length, model) },
    ];
  });
}

/** Reads a column of slots or, if `acceptsStarts` is set, of bands among which some have only a start. */
export function readTimeLabels(
  column: Cell[],
  acceptsStarts: boolean,
  classifier: Classifier,
): [Cell, LocatedRange][] {
  const slots = readSlots(column, classifier);
  if (slots.length > 0 || !acceptsStarts) return slots;
  const timeLists = column
    .map((cell) => classifier.readCell(cell).filter(isTimed))
    .filter((times) => times.some(isDefiniteTime));
  if (timeLists.length < Math.max(2, column.length / 2)) return [];
  return timeLists.flatMap(([time, other]) =>
    time?.kind === "time" && !other ? [[time.cell, pairTimes(time)]] : [],
  );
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

/** Gives the people of a block without times the one range in its titles, as in "Saturday cover 8:00-12:30". */
export function applyTitleBand(
  entries: Entry[],
  block: Block,
  captionCells: Cell[],
  classifier: Classifier,
): Entry[] {
  const ranges = [...captionCells, ...block.titleCells]
    .flatMap(classifier.readCell)
    .filter((fragment) => fragment.kind === "range")
    .filter(
      ({ isCode, range, text, cell }) => !isCode && text !== cell.text && !range.end?.isBareNumber,
    );
  const [first] = ranges;
  const isOnlyRange =
    countDistinct(ranges, ({ range }) => `${toMinutes(range.start)}+${getRangeMinutes(range)}`) ===
    1;
  const hasTime = ({ cell, heading }: Entry) =>
    heading.bands.length > 0 || getShare(classifier.readCell(cell), isDefiniteTime) >= 0.5;
  if (!first || !isOnlyRange || entries.some(hasTime)) return entries;
  // The range can also be the opening hours, so it is marked as suspect.
  const bands = [{ ...toLocatedRange(first), start: { ...first.range.start, isSuspect: true } }];
  const memberRows = new Set(entries.filter(isMemberName).map(({ cell }) => cell.row));
  return entries.map((entry) =>
    memberRows.has(entry.cell.row) ? { ...entry, heading: { ...entry.heading, bands } } : entry,
  );
}
