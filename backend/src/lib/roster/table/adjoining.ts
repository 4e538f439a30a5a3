import { isMenu } from "./asides";
import {
  getCenterX,
  getCoverage,
  getUnion,
  getYRange,
  mergeIntervals,
  type Rectangle,
} from "./geometry";
import type { Block } from "./grids";
import { TEXT_HEIGHT, type Rule } from "./layout";
import { groupByBand, groupRules } from "./separators";
import { getFraction, maxBy } from "./statistics";
import { followsRows } from "./surroundings";
import { isLabel, isTime } from "./text-kinds";

// Tables whose rules touch or nearly touch are found as one grid and are told apart here.

const MIN_COLUMN_COUNT = 3;
const MIN_TABLE_HEIGHT = 3 * TEXT_HEIGHT;
const MAX_SHARED_OFFSET = 1.5 * TEXT_HEIGHT;
/** The product of the numbers of column rules that each part has to itself. */
const MIN_SPLIT_SCORE = 5;

/**
 * Splits `block` at each empty column where the row rules break off, if a column of names follows or
 * the side panel of an app precedes.
 */
export function splitSideBySide(block: Block, horizontalRules: Rule[]): Block[] {
  const { boxes, columns } = block;
  const bands = groupByBand(boxes, columns, getCenterX);
  const { top, bottom } = getUnion(boxes);
  const countRules = (x: number) =>
    horizontalRules.filter(
      ({ position, start, end }) => position > top && position < bottom && start < x && x < end,
    ).length;
  const gapIndex = bands.findIndex((band, index) => {
    if (index < 1 || index >= bands.length - MIN_COLUMN_COUNT) return false;
    const [left = 0, right = 0, next = 0] = columns
      .slice(index - 1, index + 2)
      .map(({ position }) => position);
    const stub = bands[index + 1]!;
    const isGap =
      band.length <= 0.15 * stub.length &&
      countRules((left + right) / 2) < 0.35 * countRules((right + next) / 2);
    const before = bands.slice(0, index).flat();
    const after = bands.slice(index + 1).flat();
    if (!isGap || before.length === 0) return false;
    const startsWithNames = getFraction(stub, isLabel) > 0.5 && getFraction(stub, isTime) < 0.15;
    return (
      (startsWithNames && index >= MIN_COLUMN_COUNT) ||
      isMenu(before, after) ||
      (getFraction(before, isTime) < 0.15 &&
        !followsRows(before, getUnion(after), boxes, horizontalRules))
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

/** Splits `area` where one set of column rules ends and another begins, as above a legend. */
export function splitStacked(area: Rectangle, verticalRules: Rule[]): Rectangle[] {
  const listPositions = (part: Rectangle) =>
    groupRules(verticalRules, getYRange(part), 0.4).map(({ position }) => position);
  const countOwn = (positions: number[], otherPart: Rectangle) =>
    positions.filter(
      (position) =>
        getCoverage(
          verticalRules.filter((rule) => Math.abs(rule.position - position) < MAX_SHARED_OFFSET),
          getYRange(otherPart),
        ) < 0.05,
    ).length;
  const cuts = mergeIntervals(
    verticalRules.map(({ end }) => ({ start: end, end })),
    TEXT_HEIGHT / 2,
  )
    .filter(({ end }) => end > area.top + MIN_TABLE_HEIGHT && end < area.bottom - MIN_TABLE_HEIGHT)
    .map(({ end }) => {
      const [upper, lower] = [
        { ...area, bottom: end },
        { ...area, top: end },
      ];
      return {
        parts: [upper, lower],
        score: countOwn(listPositions(upper), lower) * countOwn(listPositions(lower), upper),
      };
    });
  const best = maxBy(cuts, ({ score }) => score);
  return best && best.score >= MIN_SPLIT_SCORE
    ? best.parts.flatMap((part) => splitStacked(part, verticalRules))
    : [area];
}
