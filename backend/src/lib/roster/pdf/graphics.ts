import { sumBy } from "@rotapin/core/collections";
import { getHeight, getWidth } from "../table/geometry";
import { getObjectBounds, type PdfHandle } from "./pdfium";

/** A page with a large image and fewer glyphs than this is a picture with a heading or a stamp. */
const MIN_GLYPH_COUNT_BESIDE_IMAGE = 250;
const LARGE_IMAGE_COVERAGE = 0.12;
/** Rules and cell fills have fewer segments. */
const MIN_OUTLINE_SEGMENTS = 12;
const TYPICAL_GLYPH_SEGMENTS = 40;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

/** `object` itself or, if it is a form, every object in it. */
function listLeaves({ library, pointer }: PdfHandle): number[] {
  if (library.FPDFPageObj_GetType(pointer) !== FPDF_PAGEOBJ_FORM) return [pointer];
  return Array.from({ length: library.FPDFFormObj_CountObjects(pointer) }, (_, index) =>
    listLeaves({ library, pointer: library.FPDFFormObj_GetObject(pointer, index) }),
  ).flat();
}

/** True if most text of a page with `glyphCount` glyphs is in an image or drawn as outlines. */
export function hasTextAsGraphics({ library, pointer }: PdfHandle, glyphCount: number): boolean {
  const objects = Array.from({ length: library.FPDFPage_CountObjects(pointer) }, (_, index) => ({
    library,
    pointer: library.FPDFPage_GetObject(pointer, index),
  }));
  const outlineSegmentCount = sumBy(objects.flatMap(listLeaves), (leaf) => {
    const segmentCount = library.FPDFPath_CountSegments(leaf);
    return segmentCount >= MIN_OUTLINE_SEGMENTS ? segmentCount : 0;
  });
  const outlineCount = outlineSegmentCount / TYPICAL_GLYPH_SEGMENTS;
  if (outlineCount > Math.max(MIN_GLYPH_COUNT_BESIDE_IMAGE, 3 * glyphCount)) return true;
  if (glyphCount >= MIN_GLYPH_COUNT_BESIDE_IMAGE) return false;

  const images = objects.filter((object) =>
    listLeaves(object).some((leaf) => library.FPDFPageObj_GetType(leaf) === FPDF_PAGEOBJ_IMAGE),
  );
  const imageArea = sumBy(
    images.map(getObjectBounds),
    (bounds) => getWidth(bounds) * getHeight(bounds),
  );
  const pageArea = library.FPDF_GetPageWidthF(pointer) * library.FPDF_GetPageHeightF(pointer);
  return imageArea >= LARGE_IMAGE_COVERAGE * pageArea;
}
