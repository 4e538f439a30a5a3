import {
  getCenterX,
  getCenterY,
  getGaps,
  getHeight,
  getLength,
  getOverlap,
  getUnion,
  getXRange,
  getYRange,
  type Rectangle,
} from "../table/geometry";
import type { Rule, TextBox } from "../table/layout";
import { getMedian, groupConsecutive } from "../table/statistics";

/** A glyph in layout coordinates. */
export interface PlacedGlyph extends Rectangle {
  text: string;
  followsSpace: boolean;
  isUpright: boolean;
}

/** In text heights: wider than a space, also in a monospaced font. */
const MAX_SPACE_WIDTH = 1;
// In text heights; a space is wider.
const MIN_LETTER_SPACING = 0.08;
const MAX_LETTER_SPACING = 0.25;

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

/** PDFium reports spaces inside letter-spaced words; those are no wider than the other gaps. */
function groupWords(glyphs: PlacedGlyph[]): PlacedGlyph[][] {
  const letterSpacing = getMedian(
    glyphs.slice(1).map(({ left }, index) => left - glyphs[index]!.right),
  );
  return groupConsecutive(glyphs, (previous, glyph) => {
    const isLetterSpaced =
      letterSpacing > MIN_LETTER_SPACING * getHeight(glyph) &&
      letterSpacing < MAX_LETTER_SPACING * getHeight(glyph);
    return (
      !glyph.followsSpace || (isLetterSpaced && glyph.left - previous.right < 1.5 * letterSpacing)
    );
  });
}

export function createPhraseBox(glyphs: PlacedGlyph[]): TextBox {
  const words = groupWords(glyphs);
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
