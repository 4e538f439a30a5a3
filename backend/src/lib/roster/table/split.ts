import { getCenterX, getHeight, getLength, getMidpoint, type Interval } from "./geometry";
import { getCrossedSeparators } from "./gutters";
import { joinBoxes, TEXT_HEIGHT, type TextBox } from "./layout";
import { groupByBand, type Separator } from "./separators";
import { getFraction, maxBy } from "./statistics";
import { getPattern, isDay, isLabel, isProse, isRange, isTime, isValue } from "./text-kinds";
import { groupPhrases, groupTextRows } from "./text-rows";

/** A gap of this width is more than a space between two words. */
const MIN_CELL_GAP = 0.7 * TEXT_HEIGHT;
const MIN_CODE_GAP = 0.35 * TEXT_HEIGHT;
/** Longer than a shift such as "9 am to 5 pm". */
const MIN_CODE_RUN_LENGTH = 6;
/** As in "Mon 8 Tue 9 Wed 10", whose words are as short as codes. */
const DATE_RUN = /(?:\p{L}{3} \d\d? ){2}\p{L}{3}/u;
const MIN_SERIES_LENGTH = 5;
const MIN_ALIGNED_COUNT = 4;
const ALIGNMENT_TOLERANCE = 0.35 * TEXT_HEIGHT;

function areAligned(first: TextBox, second: TextBox): boolean {
  const offsets = [
    first.left - second.left,
    first.right - second.right,
    getCenterX(first) - getCenterX(second),
  ];
  return offsets.some((offset) => Math.abs(offset) < ALIGNMENT_TOLERANCE);
}

function sliceAtGaps(box: TextBox, gaps: Interval[]): TextBox[] {
  const cuts = [-Infinity, ...gaps.map(getMidpoint), Infinity];
  return cuts.slice(1).flatMap((end, index) => box.slice({ start: cuts[index]!, end }) ?? []);
}

/** The space in `box` at which `separator` cuts it; empty if there is none nearby. */
function findCut({ wordGaps }: TextBox, { position, rules }: Separator): Interval {
  const findGap = (maxDistance: number) =>
    maxBy(
      wordGaps.filter(
        ({ start, end }) => position > start - maxDistance && position < end + maxDistance,
      ),
      getLength,
    );
  // Unlike a rule, a gutter is only roughly in its place.
  const distantGap = rules.length === 0 ? findGap(1.2 * TEXT_HEIGHT) : undefined;
  return findGap(TEXT_HEIGHT / 2) ?? distantGap ?? { start: position, end: position };
}

const isFragment = ({ text }: TextBox) => /^[.:]\S|^- ?\d|\d ?[-:]$/.test(text);
const startsEntry = (box: TextBox) => /^[\p{Lu}\d]/u.test(box.text) || isDay(box);

/** `isInBody` is true if nearly all other boxes of the row keep to their columns. */
function splitBox(
  box: TextBox,
  crossed: Separator[],
  confinedBoxes: TextBox[],
  isInBody: boolean,
): TextBox[] {
  const gaps = crossed.map((separator) => findCut(box, separator));
  const parts = sliceAtGaps(box, gaps);
  const fitsColumn = (part: TextBox) => confinedBoxes.some((other) => areAligned(part, other));
  // A long row of headings is split even if a few of them are misread.
  const isHeadingRow =
    parts.length >= MIN_SERIES_LENGTH &&
    getFraction(parts, (part) => startsEntry(part) && fitsColumn(part) && !isFragment(part)) >=
      0.8 &&
    new Set(parts.map(getPattern)).size <= parts.length / 2;
  const isRecurring = ({ text }: TextBox) =>
    text.length > 1 && confinedBoxes.filter((other) => other.text === text).length >= 2;
  if (
    isHeadingRow ||
    (parts.length > 1 && parts.every((part) => isLabel(part) && isRecurring(part)))
  )
    return parts;
  if (parts.length < 2 || parts.some(isFragment) || !parts.every(fitsColumn)) return [box];

  const hasGaps = gaps.every((gap) => getLength(gap) > 0);
  const hasWideGaps = gaps.every(
    (gap) => getLength(gap) >= Math.max(MIN_CELL_GAP, 0.6 * getHeight(box)),
  );
  const areValues = parts.every(isValue) && (hasGaps || /a9|9a/.test(getPattern(box)));
  const bordersOnTimes = parts
    .slice(1)
    .every(
      (part, index) =>
        isTime(part) || ((hasGaps || /^\p{L}{3,}$/u.test(part.text)) && isTime(parts[index]!)),
    );
  const startsColumn = ({ left }: TextBox) =>
    confinedBoxes.filter((other) => Math.abs(other.left - left) < ALIGNMENT_TOLERANCE).length >=
    MIN_ALIGNED_COUNT;
  const continuesColumns =
    isInBody && hasGaps && parts.every((part) => startsColumn(part) && startsEntry(part));
  const isSeries = new Set(parts.map(getPattern)).size === 1 && (areValues || parts.every(isDay));
  const endsWithDays = hasGaps && parts.slice(-2).every((part) => isDay(part) && isLabel(part));
  const areCells = hasWideGaps || bordersOnTimes || continuesColumns || isSeries || endsWithDays;
  return areCells ? parts : [box];
}

/** Splits the boxes that join the text of adjacent cells; a heading over several columns stays whole. */
export function splitAcrossColumns(boxes: TextBox[], separators: Separator[]): TextBox[] {
  const confinedBoxes = boxes.filter((box) => getCrossedSeparators(box, separators).length === 0);
  const confined = new Set(confinedBoxes);
  return groupTextRows(boxes).flatMap((row) => {
    const isInBody = getFraction(row.boxes, (box) => confined.has(box)) >= 0.7;
    return row.boxes.flatMap((box) =>
      confined.has(box) || isProse(box)
        ? [box]
        : splitBox(box, getCrossedSeparators(box, separators), confinedBoxes, isInBody),
    );
  });
}

/** Joins the words of a title or heading over several columns, which the detector may have split. */
export function joinSpanningWords(boxes: TextBox[], separators: Separator[]): TextBox[] {
  const fitsColumn = (box: TextBox) =>
    boxes.filter((other) => areAligned(box, other) || other.text === box.text).length >=
    MIN_ALIGNED_COUNT;
  return groupTextRows(boxes).flatMap((row) => {
    const drawn = separators.filter(({ rules }) =>
      rules.some(({ start, end }) => start < row.y && row.y < end),
    );
    const phrases = groupByBand(row.boxes, drawn, getCenterX).flatMap(groupPhrases);
    return phrases.flatMap((words) => {
      if (words.length === 1) return words;
      const phrase = joinBoxes(words);
      const isHeading = phrases.length === 1 || (words.length === 2 && words.every(isLabel));
      const isSpanning =
        isHeading &&
        getCrossedSeparators(phrase, separators).length > 0 &&
        getFraction(words, fitsColumn) < 0.7;
      return isSpanning ? [phrase] : words;
    });
  });
}

/** Splits the lines that join the time ranges or the day headings of several cells. */
export function splitCellRuns(boxes: TextBox[]): TextBox[] {
  return boxes.flatMap((box) => {
    const widestGap = Math.max(...box.wordGaps.map(getLength));
    if (widestGap < MIN_CELL_GAP) return [box];
    const parts = sliceAtGaps(
      box,
      box.wordGaps.filter((gap) => getLength(gap) >= 0.7 * widestGap),
    );
    const valueCount = parts.filter((part) => isRange(part) || isDay(part)).length;
    const areCells = parts.every((part) => isRange(part) || isDay(part) || isLabel(part));
    return areCells && valueCount >= 2 && new Set(parts.filter(isDay).map(getPattern)).size <= 1
      ? parts
      : [box];
  });
}

/** In a month grid without column rules, the detector joins the codes of many days into one line. */
export function splitCodeRuns(boxes: TextBox[]): TextBox[] {
  const countTrailingCodes = ({ text }: TextBox) =>
    /(?:(?:^| )[\p{L}\d]{1,3})+$/u.exec(text)?.[0].trim().split(" ").length ?? 0;
  if (
    !boxes.some(
      (box) =>
        countTrailingCodes(box) >= MIN_CODE_RUN_LENGTH && !isTime(box) && !DATE_RUN.test(box.text),
    )
  )
    return boxes;
  return boxes.flatMap((box) => {
    if (/\d[:.]\d|\d ?[ap]m/i.test(box.text) || DATE_RUN.test(box.text)) return [box];
    const parts = sliceAtGaps(
      box,
      box.wordGaps.filter((gap) => getLength(gap) >= MIN_CODE_GAP),
    );
    return parts.length > 1 && parts.slice(1).every(({ text }) => text.length <= 3) ? parts : [box];
  });
}
