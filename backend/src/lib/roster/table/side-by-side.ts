import { getCenterX, getUnion } from "./geometry";
import type { Block } from "./grids";
import type { Rule } from "./layout";
import { isLabel } from "./rows";
import { groupByBand } from "./separators";
import { getFraction } from "./statistics";

const MIN_COLUMN_COUNT = 3;

/** Splits `block` at each empty column where the row rules break off and a column of names follows. */
export function splitSideBySide(block: Block, horizontalRules: Rule[]): Block[] {
  const { boxes, columns } = block;
  const bands = groupByBand(boxes, columns, getCenterX);
  const { top, bottom } = getUnion(boxes);
  const countRules = (x: number) =>
    horizontalRules.filter(
      ({ position, start, end }) => position > top && position < bottom && start < x && x < end,
    ).length;
  const gapIndex = bands.findIndex((band, index) => {
    if (index < MIN_COLUMN_COUNT || index >= bands.length - MIN_COLUMN_COUNT) return false;
    const [left = 0, right = 0, next = 0] = columns
      .slice(index - 1, index + 2)
      .map(({ position }) => position);
    const stub = bands[index + 1]!;
    return (
      band.length <= 0.1 * stub.length &&
      getFraction(stub, isLabel) > 0.7 &&
      countRules((left + right) / 2) < 0.25 * countRules((right + next) / 2)
    );
  });
  // Cards also have a gap between columns, but beside every one of them.
  const emptyCount = bands.slice(1, -1).filter((band) => band.length === 0).length;
  if (gapIndex < 0 || emptyCount > bands.length / 4) return [block];
  return [
    {
      ...block,
      boxes: bands.slice(0, gapIndex + 1).flat(),
      columns: columns.slice(0, gapIndex - 1),
    },
    ...splitSideBySide(
      { ...block, boxes: bands.slice(gapIndex + 1).flat(), columns: columns.slice(gapIndex) },
      horizontalRules,
    ),
  ];
}
