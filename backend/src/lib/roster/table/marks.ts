import { getLevelFraction } from "./asides";
import {
  containsPoint,
  getCenter,
  getCenterY,
  getHeight,
  getOverlap,
  getUnion,
  getWidth,
  getXRange,
  transposePoint,
  type Point,
} from "./geometry";
import { TEXT_HEIGHT, type Layout, type Rule, type Rules, type TextBox } from "./layout";
import { isLabel, mayBeSpeck } from "./text-kinds";
import { groupTextRows } from "./text-rows";

// Ink that is read as text but is not: specks, pieces of rules, icons and color markers.

const MAX_REMNANT_OFFSET = 0.35 * TEXT_HEIGHT;
const MAX_REMNANT_OVERSHOOT = 1.5 * TEXT_HEIGHT;
const MAX_DASH_WIDTH = 4 * TEXT_HEIGHT;
const MAX_ICON_CONFIDENCE = 0.65;
const MIN_ICON_COUNT = 3;

const isText = (box: TextBox) => /[\p{L}\d]/u.test(box.text) && !mayBeSpeck(box);

/** True for a kink in a rule that was drawn by hand, and for a dashed border. */
function isRuleRemnant(box: TextBox, { horizontal, vertical }: Rules): boolean {
  if (isText(box) && (box.text.length > 1 || box.confidence > 0.8)) return false;
  const liesOn = (rules: Rule[], { x, y }: Point) =>
    rules.some(
      ({ position, start, end }) =>
        Math.abs(position - x) < MAX_REMNANT_OFFSET &&
        y > start - MAX_REMNANT_OVERSHOOT &&
        y < end + MAX_REMNANT_OVERSHOOT,
    );
  const center = getCenter(box);
  if (getWidth(box) < 0.8 * TEXT_HEIGHT && liesOn(vertical, center)) return true;
  return (
    getHeight(box) < 0.8 * TEXT_HEIGHT &&
    (getWidth(box) > MAX_DASH_WIDTH || liesOn(horizontal, transposePoint(center)))
  );
}

/** Doubtful single characters that recur before words, or after them at the edge of a card. */
function findIcons({ boxes, rules }: Layout): TextBox[] {
  const findNextRule = (box: TextBox) =>
    Math.min(
      ...rules.vertical
        .filter(
          ({ position, start, end }) => position > box.right && start < box.bottom && end > box.top,
        )
        .map(({ position }) => position),
    );
  // A legible letter before a name is an initial.
  const isBullet = (box: TextBox, label: TextBox) =>
    (box.confidence < 0.3 || !/\p{L}/u.test(box.text)) &&
    label.left < Math.min(box.right + 1.5 * TEXT_HEIGHT, findNextRule(box));
  const isButton = (box: TextBox, label: TextBox) =>
    mayBeSpeck(box) &&
    box.left - label.right > TEXT_HEIGHT &&
    findNextRule(label) > box.right &&
    findNextRule(label) < box.right + 3 * TEXT_HEIGHT;
  const icons = groupTextRows(boxes).flatMap((row) =>
    row.boxes.filter((box, index) => {
      if (
        box.text.length > 1 ||
        box.confidence > MAX_ICON_CONFIDENCE ||
        getWidth(box) > 1.5 * getHeight(box)
      )
        return false;
      const [previous, next] = [row.boxes[index - 1], row.boxes[index + 1]];
      return (
        (next && isLabel(next) && isBullet(box, next)) ||
        (previous && isLabel(previous) && isButton(box, previous))
      );
    }),
  );
  return icons.length >= MIN_ICON_COUNT ? icons : [];
}

/** One letter on the same line as `name` is part of the name. */
function showsInitials(box: TextBox, name: TextBox): boolean {
  const isOnOwnLine = getCenterY(box) - getCenterY(name) > 0.3 * TEXT_HEIGHT;
  return (
    (box.text.length === 2 || isOnOwnLine) &&
    name.text.replace(/\P{Lu}/gu, "").startsWith(box.text.toUpperCase())
  );
}

/** The avatars in a column where some show the initials of the name beside them. */
function findAvatars(boxes: TextBox[]): TextBox[] {
  const labels = boxes.filter((box) => isLabel(box) && box.text.length > 3);
  const candidates = boxes.flatMap((box) => {
    if (box.text === "" || box.text.length > 2) return [];
    const names = labels.filter(
      (label) =>
        label.left >= box.right &&
        label.left < box.right + 3 * TEXT_HEIGHT &&
        Math.abs(getCenterY(label) - getCenterY(box)) < 1.3 * TEXT_HEIGHT,
    );
    return names.length > 0 ? { box, names } : [];
  });
  const initials = candidates.filter(({ box, names }) =>
    names.some((name) => showsInitials(box, name)),
  );
  return candidates
    .map(({ box }) => box)
    .filter((box) => {
      const countAligned = (others: typeof candidates) =>
        others.filter((other) => getOverlap(getXRange(other.box), getXRange(box)) > 0).length;
      // In a column of codes or weekdays, a few match a name by chance.
      return initials.length >= 2 && countAligned(initials) >= 0.3 * countAligned(candidates);
    });
}

/** Specks and scratches read as punctuation; a printed dash or a scrawl is level with other text. */
export function removeStrayMarks(layout: Layout): TextBox[] {
  const icons = new Set([...findIcons(layout), ...findAvatars(layout.boxes)]);
  const boxes = layout.boxes.filter((box) => !icons.has(box) && !isRuleRemnant(box, layout.rules));
  const rows = groupTextRows(boxes.filter(isText));
  const bounds = getUnion(boxes.filter(isText));
  const isScrawl = (box: TextBox) =>
    getWidth(box) > 2 * TEXT_HEIGHT && containsPoint(bounds, getCenter(box));
  return boxes.filter(
    (box) => isText(box) || isScrawl(box) || getLevelFraction([box], rows, 0.4 * TEXT_HEIGHT) > 0,
  );
}
