import { getCenterY, getHeight, getWidth, type Rectangle } from "./geometry";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { getMedian, groupConsecutive } from "./statistics";
import { isRange } from "./text-kinds";

/** The space between two words is narrower than this, also in a monospaced font. */
const MAX_SPACE_WIDTH = 1.15 * TEXT_HEIGHT;

/** Lines closer than this overlap vertically, as a centered name does with a two-line cell. */
const MAX_INTERLOCK_DISTANCE = 1.05 * TEXT_HEIGHT;

/** Boxes that are level with each other, left to right. */
export interface TextRow<Box = TextBox> {
  y: number;
  boxes: Box[];
}

export const areInterlocked = (upper: TextRow, lower: TextRow) =>
  lower.y - upper.y < MAX_INTERLOCK_DISTANCE;

/** Groups boxes around the most populated y values first, so stray text cannot chain two rows. */
export function groupTextRows<Box extends Rectangle>(boxes: Box[]): TextRow<Box>[] {
  const sorted = boxes.toSorted((a, b) => getCenterY(a) - getCenterY(b));
  const seeds = sorted.map((box) => ({ box, y: getCenterY(box), density: 0 }));
  seeds.forEach((seed, index) => {
    for (let otherIndex = index + 1; otherIndex < seeds.length; otherIndex++) {
      const other = seeds[otherIndex]!;
      const weight = 1 - (other.y - seed.y) / (0.5 * TEXT_HEIGHT);
      if (weight <= 0) break;
      seed.density += weight;
      other.density += weight;
    }
  });
  seeds.sort((a, b) => b.density - a.density || getWidth(b.box) - getWidth(a.box));
  const unassigned = new Set(boxes);
  const rows: TextRow<Box>[] = [];
  for (const { box: seed } of seeds) {
    if (!unassigned.has(seed)) continue;
    const members = [...unassigned].filter(
      (box) =>
        Math.abs(getCenterY(box) - getCenterY(seed)) <=
        0.55 * Math.max(TEXT_HEIGHT, Math.min(getHeight(box), getHeight(seed))),
    );
    for (const member of members) unassigned.delete(member);
    rows.push({
      y: getMedian(members.map(getCenterY)),
      boxes: members.sort((a, b) => a.left - b.left),
    });
  }
  return rows.sort((a, b) => a.y - b.y);
}

/** The runs of the level `boxes` that only a space may separate. */
export function groupPhrases(boxes: TextBox[]): TextBox[][] {
  return groupConsecutive(
    boxes,
    (previous, box) =>
      previous.isStruckOut === box.isStruckOut &&
      ![previous, box].every(isRange) &&
      box.left - previous.right < Math.max(MAX_SPACE_WIDTH, 0.8 * getHeight(box)),
  );
}
