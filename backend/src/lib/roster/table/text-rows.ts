import { getCenterY, getHeight, getWidth, type Rectangle } from "./geometry";
import { TEXT_HEIGHT, type TextBox } from "./layout";
import { getMedian, sumBy } from "./statistics";

/** Boxes that are level with each other, left to right. */
export interface TextRow<Box = TextBox> {
  y: number;
  boxes: Box[];
}

/** Groups boxes around the most populated y values first, so stray text cannot chain two rows. */
export function groupTextRows<Box extends Rectangle>(boxes: Box[]): TextRow<Box>[] {
  const getDensity = (box: Box) =>
    sumBy(boxes, (other) =>
      Math.max(0, 1 - Math.abs(getCenterY(other) - getCenterY(box)) / (0.5 * TEXT_HEIGHT)),
    );
  const seeds = boxes
    .map((box) => ({ box, density: getDensity(box) }))
    .sort((a, b) => b.density - a.density || getWidth(b.box) - getWidth(a.box));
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
