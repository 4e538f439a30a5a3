import { getCenterX, getHeight, getLength, getMidpoint } from "./geometry";
import { getCrossedSeparators } from "./gutters";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import type { Separator } from "./separators";
import { maxBy } from "./statistics";
import { isTime } from "./text-kinds";

/** A gap of this width is more than a space between two words. */
const MIN_CELL_GAP = 0.7 * TEXT_HEIGHT;
const ALIGNMENT_TOLERANCE = 0.35 * TEXT_HEIGHT;

function areAligned(first: TextBox, second: TextBox): boolean {
  const offsets = [
    first.left - second.left,
    first.right - second.right,
    getCenterX(first) - getCenterX(second),
  ];
  return offsets.some((offset) => Math.abs(offset) < ALIGNMENT_TOLERANCE);
}

/** Equal for texts such as "Mon 3" and "Tue 14". */
const getPattern = ({ text }: TextBox) =>
  text
    .replace(/\p{L}+/gu, "a")
    .replace(/\d+/g, "9")
    .replace(/\s/g, "");

function splitBox(box: TextBox, crossed: Separator[], confinedBoxes: TextBox[]): TextBox[] {
  const gaps = crossed.map(({ position }) => {
    const nearbyGaps = box.wordGaps.filter(
      (gap) => Math.abs(getMidpoint(gap) - position) < (getLength(gap) + TEXT_HEIGHT) / 2,
    );
    return maxBy(nearbyGaps, getLength) ?? { start: position, end: position };
  });
  const cuts = [-Infinity, ...gaps.map(getMidpoint), Infinity];
  const parts = cuts
    .slice(1)
    .flatMap((end, index) => box.slice({ start: cuts[index]!, end }) ?? []);
  const fitsColumn = (part: TextBox) => confinedBoxes.some((other) => areAligned(part, other));
  const isFragment = ({ text }: TextBox) => /^[.:]|^- ?\d|\d ?[-:]$/.test(text);
  if (parts.length < 2 || parts.some(isFragment) || !parts.every(fitsColumn)) return [box];

  const hasGaps = gaps.every((gap) => getLength(gap) > 0);
  const hasWideGaps = gaps.every(
    (gap) => getLength(gap) >= Math.max(MIN_CELL_GAP, 0.6 * getHeight(box)),
  );
  const repeatsPattern =
    new Set(parts.map(getPattern)).size === 1 &&
    parts.every(({ text }) => /\d/.test(text) || text.length <= 3);
  const bordersOnTimes = parts
    .slice(1)
    .every((part, index) => isTime(part) || (hasGaps && isTime(parts[index]!)));
  return hasWideGaps ||
    bordersOnTimes ||
    (repeatsPattern && (hasGaps || /a9|9a/.test(getPattern(box))))
    ? parts
    : [box];
}

/** Splits the boxes that join the text of adjacent cells; a heading over several columns stays whole. */
export function splitAcrossColumns(boxes: TextBox[], separators: Separator[]): TextBox[] {
  const confinedBoxes = boxes.filter((box) => getCrossedSeparators(box, separators).length === 0);
  return boxes.flatMap((box) => {
    const crossed = getCrossedSeparators(box, separators);
    return crossed.length > 0 ? splitBox(box, crossed, confinedBoxes) : [box];
  });
}
