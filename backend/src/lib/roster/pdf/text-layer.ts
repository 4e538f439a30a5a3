import {
  containsPoint,
  getBounds,
  getCenter,
  getCorners,
  getFrame,
  rotatePoint,
  type Point,
  type PointTransform,
  type Size,
} from "../table/geometry";
import { checkTextCount } from "../table/layout";
import { getFraction, sumBy } from "../table/statistics";
import { createPixelTransform, readNumbers, type PdfHandle } from "./pdfium";

/** A visible character, in pixels of the rendered page. */
export interface Glyph {
  text: string;
  /** As wide as the advance of the glyph and as high as a digit. */
  corners: Point[];
  /** The reading direction, in radians clockwise. */
  angle: number;
  textHeight: number;
  /** True if white space precedes it in the text of the page. */
  followsSpace: boolean;
}

/** The height of a digit as a fraction of the font size. */
const DIGIT_HEIGHT = 0.74;
const TYPICAL_ENTRY_LENGTH = 15;
/** A page with a large image and fewer glyphs than this is a picture with a heading or a stamp. */
const MIN_GLYPH_COUNT_BESIDE_IMAGE = 250;
const LARGE_IMAGE_COVERAGE = 0.12;
const MAX_UNMAPPED_FRACTION = 0.1;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

function containsImage({ library, pointer }: PdfHandle): boolean {
  const type = library.FPDFPageObj_GetType(pointer);
  if (type !== FPDF_PAGEOBJ_FORM) return type === FPDF_PAGEOBJ_IMAGE;
  const children = Array.from({ length: library.FPDFFormObj_CountObjects(pointer) }, (_, index) =>
    library.FPDFFormObj_GetObject(pointer, index),
  );
  return children.some((child) => containsImage({ library, pointer: child }));
}

function hasLargeImage({ library, pointer }: PdfHandle): boolean {
  const objects = Array.from({ length: library.FPDFPage_CountObjects(pointer) }, (_, index) =>
    library.FPDFPage_GetObject(pointer, index),
  );
  const imageArea = sumBy(objects, (object) => {
    if (!containsImage({ library, pointer: object })) return 0;
    const [left = 0, bottom = 0, right = 0, top = 0] = readNumbers(library, "float", 4, (address) =>
      library.FPDFPageObj_GetBounds(object, address, address + 4, address + 8, address + 12),
    );
    return (right - left) * (top - bottom);
  });
  return (
    imageArea >=
    LARGE_IMAGE_COVERAGE *
      library.FPDF_GetPageWidthF(pointer) *
      library.FPDF_GetPageHeightF(pointer)
  );
}

function readCharacter({ library, pointer }: PdfHandle, index: number): string {
  // PDFium replaces a hyphen at the end of a line with a control character.
  if (library.FPDFText_IsHyphen(pointer, index) === 1) return "-";
  const codePoint = library.FPDFText_GetUnicode(pointer, index);
  const isMapped =
    library.FPDFText_HasUnicodeMapError(pointer, index) === 0 &&
    codePoint >= 0 &&
    codePoint <= 0x10ffff;
  return isMapped ? String.fromCodePoint(codePoint) : "\uFFFD";
}

function locateGlyph(
  { library, pointer }: PdfHandle,
  index: number,
  toPixels: PointTransform,
): Omit<Glyph, "text" | "followsSpace"> {
  const [x = 0, y = 0] = readNumbers(library, "double", 2, (address) =>
    library.FPDFText_GetCharOrigin(pointer, index, address, address + 8),
  );
  const [aheadX = 0, aheadY = 0, upX = 0, upY = 0] = readNumbers(library, "float", 6, (address) =>
    library.FPDFText_GetMatrix(pointer, index, address),
  );
  const [left = 0, top = 0, right = 0, bottom = 0] = readNumbers(library, "float", 4, (address) =>
    library.FPDFText_GetLooseCharBox(pointer, index, address),
  );
  const advance = Math.abs(Math.abs(aheadX) > Math.abs(aheadY) ? right - left : top - bottom);
  const height =
    DIGIT_HEIGHT * Math.abs(library.FPDFText_GetFontSize(pointer, index)) * Math.hypot(upX, upY);
  const toGlyphPixels: PointTransform = (point) => {
    const offset = rotatePoint(point, Math.atan2(aheadY, aheadX));
    return toPixels({ x: x + offset.x, y: y + offset.y });
  };
  // Pixel coordinates are rounded, so the direction and scale are measured over a long baseline.
  const origin = toPixels({ x, y });
  const ahead = toGlyphPixels({ x: 100 * height, y: 0 });
  return {
    corners: getCorners({ left: 0, top: height, right: advance, bottom: 0 }).map(toGlyphPixels),
    angle: Math.atan2(ahead.y - origin.y, ahead.x - origin.x),
    textHeight: Math.hypot(ahead.x - origin.x, ahead.y - origin.y) / 100,
  };
}

/** The glyphs of a page rendered at `size`, in text order, or null if the page needs OCR. */
export function readTextLayer(page: PdfHandle, size: Size): Glyph[] | null {
  const { library } = page;
  const textPage = { library, pointer: library.FPDFText_LoadPage(page.pointer) };
  const toPixels = createPixelTransform(page, size);
  const glyphs: Glyph[] = [];
  try {
    const characterCount = library.FPDFText_CountChars(textPage.pointer);
    checkTextCount(characterCount / TYPICAL_ENTRY_LENGTH);
    const characters = Array.from({ length: characterCount }, (_, index) =>
      readCharacter(textPage, index).trim(),
    );
    characters.forEach((text, index) => {
      if (text === "") return;
      // The invisible text of a scan comes from an OCR engine that states no confidence.
      const textObject = library.FPDFText_GetTextObject(textPage.pointer, index);
      if (library.FPDFTextObj_GetTextRenderMode(textObject) === FPDF_TEXTRENDERMODE_INVISIBLE)
        return;
      const glyph = {
        text,
        followsSpace: characters[index - 1] === "",
        ...locateGlyph(textPage, index, toPixels),
      };
      if (
        glyph.textHeight >= 1 &&
        containsPoint(getFrame(size), getCenter(getBounds(glyph.corners)))
      )
        glyphs.push(glyph);
    });
  } finally {
    library.FPDFText_ClosePage(textPage.pointer);
  }
  const isUnmapped = (glyph: Glyph) => /[\p{C}\uFFFD]/u.test(glyph.text);
  const needsOcr =
    glyphs.length === 0 ||
    getFraction(glyphs, isUnmapped) > MAX_UNMAPPED_FRACTION ||
    (glyphs.length < MIN_GLYPH_COUNT_BESIDE_IMAGE && hasLargeImage(page));
  return needsOcr
    ? null
    : glyphs.map((glyph) => (isUnmapped(glyph) ? { ...glyph, text: "\uFFFD" } : glyph));
}
