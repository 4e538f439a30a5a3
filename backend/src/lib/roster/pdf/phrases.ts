import {
  getCenterX,
  getCenterY,
  getGaps,
  getLength,
  getOverlap,
  getUnion,
  getXRange,
  getYRange,
  type Rectangle,
} from "../table/geometry";
import type { Rule, TextBox } from "../table/layout";
import { groupConsecutive } from "../table/statistics";

/** A glyph in layout coordinates. */
export interface PlacedGlyph extends Rectangle {
  text: string;
  followsSpace: boolean;
  isUpright: boolean;
}

/** In text heights: wider than a space, also in a monospaced font. */
const MAX_SPACE_WIDTH = 1;

/** Groups glyphs, which are in text order, into the runs that continue along one line. */
export function groupPhrases(glyphs: PlacedGlyph[], verticalRules: Rule[]): PlacedGlyph[][] {
  return groupConsecutive(glyphs, (previous, glyph) => {
    const [getAlong, getAcross] = glyph.isUpright ? [getXRange, getYRange] : [getYRange, getXRange];
    const height = getLength(getAcross(glyph));
    const y = getCenterY(glyph);
    return (
      getOverlap(getAcross(previous), getAcross(glyph)) > 0.4 * height &&
      getOverlap(getAlong(previous), getAlong(glyph)) > -MAX_SPACE_WIDTH * height &&
      !verticalRules.some(
        ({ position, start, end }) =>
          position > getCenterX(previous) && position < getCenterX(glyph) && start < y && end > y,
      )
    );
  });
}

export function createPhraseBox(glyphs: PlacedGlyph[]): TextBox {
  const words = groupConsecutive(glyphs, (_, glyph) => !glyph.followsSpace);
  return {
    ...getUnion(glyphs),
    text: words
      .map((word) => word.map((glyph) => glyph.text).join(""))
      .join(" ")
      .normalize("NFKC"),
    confidence: 1,
    alternatives: [],
    isStruckOut: false,
    wordGaps: getGaps(words.map(getUnion).map(getXRange)).filter((gap) => getLength(gap) > 0),
    slice({ start, end }) {
      const members = glyphs.filter(
        (glyph) => getCenterX(glyph) >= start && getCenterX(glyph) < end,
      );
      return members.length > 0 ? createPhraseBox(members) : null;
    },
  };
}
