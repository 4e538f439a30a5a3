import { sumBy } from "@rotapin/core/collections";
import {
  containsPoint,
  getBounds,
  getCenterX,
  getCoverage,
  getHeight,
  getLength,
  getUnion,
  getWidth,
  getXRange,
  mergeIntervals,
  padRectangle,
  type Point,
  type Rectangle,
} from "../table/geometry";
import { TEXT_HEIGHT, type Rule } from "../table/layout";
import { getFraction, getMedian, getQuantile } from "../table/statistics";
import { STRIP_HEIGHT, type EdgePoint } from "./edges";

/** The edges of one candidate vertical rule: both of its sides, in pieces. */
export interface EdgeGroup extends Rule {
  points: EdgePoint[];
  strength: number;
}

/** The length that a rule and its continuations must run clear of text. */
const MIN_CLEAR_LENGTH = 2.5 * TEXT_HEIGHT;
const MIN_PEER_CLEAR_LENGTH = 6 * TEXT_HEIGHT;
const MIN_PEER_COUNT = 4;
const MAX_COLLINEAR_OFFSET = 4;
const MAX_RINGING_OFFSET = 1.2 * TEXT_HEIGHT;
const MAX_RINGING_STRENGTH = 14;
const MAX_STEM_OVERSHOOT = 0.6 * TEXT_HEIGHT;
const MAX_SQUARE_SIZE = 3 * TEXT_HEIGHT;
const MAX_OVERSHOOT = 2.5 * TEXT_HEIGHT;

export function getFractionInside(points: Point[], rectangles: Rectangle[]): number {
  const bounds = getBounds(points);
  const nearby = rectangles.filter(
    ({ left, top, right, bottom }) =>
      left <= bounds.right && right >= bounds.left && top <= bounds.bottom && bottom >= bounds.top,
  );
  return getFraction(points, (point) =>
    nearby.some((rectangle) => containsPoint(rectangle, point)),
  );
}

/** JPEG compression echoes a strong line within its block, which is wide in a small picture. */
function isRinging(group: EdgeGroup, groups: EdgeGroup[]): boolean {
  const strongNeighbors = groups.filter(
    (other) =>
      Math.abs(other.position - group.position) < MAX_RINGING_OFFSET &&
      other.strength > 2.5 * group.strength,
  );
  return group.strength < MAX_RINGING_STRENGTH && getCoverage(strongNeighbors, group) > 0.7;
}

/**
 * The strength up to which a line is the print of squared paper, or 0 on other paper. Such lines run
 * through the text and, unlike the rules of a month grid, leave no wide column for the names.
 */
export function measureSquaredPaper(verticalRules: EdgeGroup[], textAreas: Rectangle[]): number {
  const text = getUnion(textAreas);
  const lines = verticalRules.filter(
    (rule) =>
      rule.position > text.left &&
      rule.position < text.right &&
      getLength(rule) > MIN_PEER_CLEAR_LENGTH,
  );
  const words = textAreas.filter((area) => getWidth(area) > MAX_SQUARE_SIZE);
  const isCrossed = ({ left, top, right, bottom }: Rectangle) =>
    lines.some(
      ({ position, start, end }) =>
        position > left + TEXT_HEIGHT / 2 &&
        position < right - TEXT_HEIGHT / 2 &&
        start < bottom + TEXT_HEIGHT &&
        end > top - TEXT_HEIGHT,
    );
  const squares = lines.map(({ position }) => ({
    start: position - MAX_SQUARE_SIZE / 2,
    end: position + MAX_SQUARE_SIZE / 2,
  }));
  const isSquared =
    getCoverage(squares, getXRange(text)) > 0.97 &&
    getFraction(words, isCrossed) > 0.85 &&
    words.length >= MIN_PEER_COUNT;
  return isSquared ? 1.8 * getMedian(lines.map(({ strength }) => strength)) : 0;
}

/** True for the stem of a letter, which may happen to line up with a rule elsewhere. */
function isStem({ position, start, end }: Rule, textAreas: Rectangle[]): boolean {
  return textAreas.some(
    (area) =>
      position > area.left &&
      position < area.right &&
      start > area.top - MAX_STEM_OVERSHOOT &&
      end < area.bottom + MAX_STEM_OVERSHOOT &&
      end - start < getHeight(area) + MAX_STEM_OVERSHOOT &&
      getWidth(area) > 2 * getHeight(area),
  );
}

/**
 * Drops the candidates that are not rules. Strokes of glyphs barely leave the text. Folds, shadow
 * boundaries and moiré stripes run through text and are weaker or longer than the real rules.
 */
export function selectRules(groups: EdgeGroup[], textAreas: Rectangle[]): EdgeGroup[] {
  const surroundings = textAreas.map((area) => padRectangle(area, 3));
  const clearLengths = new Map(
    groups.map((group) => [
      group,
      new Set(group.points.map(({ y }) => y)).size *
        STRIP_HEIGHT *
        (1 - getFractionInside(group.points, surroundings)),
    ]),
  );
  const candidates = groups
    .filter((group) => !isRinging(group, groups) && !isStem(group, textAreas))
    .map((group) => {
      const line = groups.filter(
        (other) => Math.abs(other.position - group.position) <= MAX_COLLINEAR_OFFSET,
      );
      return {
        group,
        extent: mergeIntervals(line, Infinity)[0]!,
        clearLength: sumBy(line, (member) => clearLengths.get(member)!),
      };
    })
    .filter(({ clearLength }) => clearLength >= MIN_CLEAR_LENGTH);

  const centers = textAreas.map(getCenterX);
  const [textStart, textEnd] = [getQuantile(centers, 0.05), getQuantile(centers, 0.95)];
  const peers = candidates.filter(
    ({ group, clearLength }) =>
      clearLength >= MIN_PEER_CLEAR_LENGTH &&
      group.position > textStart &&
      group.position < textEnd,
  );
  // The pieces of one fold are not each other's peers.
  const peerCount = mergeIntervals(
    peers.map(({ group: { position } }) => ({ start: position, end: position })),
    MAX_COLLINEAR_OFFSET,
  ).length;
  const typical = {
    strength: getMedian(peers.map(({ group }) => group.strength)),
    clearLength: getMedian(peers.map(({ clearLength }) => clearLength)),
    start: getQuantile(
      peers.map(({ extent }) => extent.start),
      0.35,
    ),
    end: getQuantile(
      peers.map(({ extent }) => extent.end),
      0.6,
    ),
  };
  const interiors = textAreas
    .filter((area) => Math.max(getWidth(area), getHeight(area)) > 2 * TEXT_HEIGHT)
    .map((area) => padRectangle(area, -Math.min(0.4 * TEXT_HEIGHT, 0.12 * getWidth(area)), 0));
  return candidates
    .filter(({ group, clearLength }) => {
      const textFraction = getFractionInside(group.points, interiors);
      const overshoots = [typical.start - group.start, group.end - typical.end];
      if (textFraction < 0.06)
        return (
          textFraction === 0 ||
          peerCount < MIN_PEER_COUNT ||
          Math.min(...overshoots) < MAX_OVERSHOOT
        );
      return (
        peerCount >= MIN_PEER_COUNT &&
        group.strength >= 0.4 * typical.strength &&
        clearLength >= 0.3 * typical.clearLength &&
        Math.max(...overshoots) < MAX_OVERSHOOT
      );
    })
    .map(({ group }) => group);
}
