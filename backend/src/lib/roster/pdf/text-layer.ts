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
import { getFraction } from "../table/statistics";
import { createClipTransform } from "./clipping";
import { hasTextAsGraphics } from "./graphics";
import { createPixelTransform, readNumbers, type PdfHandle } from "./pdfium";

/** A visible character, in pixels of the rendered page. */
export interface Glyph {
  text: string;
  /** As wide as the advance of the glyph and as high as a digit. */
  corners: Point[];
  /** The reading direction, in radians clockwise. */
  angle: number;
  textHeight: number;
  /** Red, green and blue, from 0 to 255. */
  color: number[];
  /** True if white space precedes it in the text of the page. */
  followsSpace: boolean;
}

/** The height of a digit as a fraction of the font size. */
const DIGIT_HEIGHT = 0.74;
const TYPICAL_ENTRY_LENGTH = 15;
const MAX_UNMAPPED_FRACTION = 0.1;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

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

function readOrigin({ library, pointer }: PdfHandle, index: number): Point {
  const [x = 0, y = 0] = readNumbers(library, "double", 2, (address) =>
    library.FPDFText_GetCharOrigin(pointer, index, address, address + 8),
  );
  return { x, y };
}

/** What the glyphs of one text object share. `origin` is that of its first glyph. */
function readTextStyle(textObject: PdfHandle, origin: Point) {
  const { library, pointer } = textObject;
  const color = readNumbers(library, "i32", 4, (address) =>
    library.FPDFPageObj_GetFillColor(pointer, address, address + 4, address + 8, address + 12),
  );
  return {
    // The invisible text of a scan comes from an OCR engine that states no confidence.
    isInvisible: library.FPDFTextObj_GetTextRenderMode(pointer) === FPDF_TEXTRENDERMODE_INVISIBLE,
    color: color.slice(0, 3),
    clip: createClipTransform(textObject, origin),
  };
}

function locateGlyph(
  textPage: PdfHandle,
  index: number,
  clip: PointTransform,
  toPixels: PointTransform,
): Pick<Glyph, "corners" | "angle" | "textHeight"> {
  const { library, pointer } = textPage;
  const { x, y } = readOrigin(textPage, index);
  const [aheadX = 0, aheadY = 0, upX = 0, upY = 0] = readNumbers(library, "float", 6, (address) =>
    library.FPDFText_GetMatrix(pointer, index, address),
  );
  const [left = 0, top = 0, right = 0, bottom = 0] = readNumbers(library, "float", 4, (address) =>
    library.FPDFText_GetLooseCharBox(pointer, index, address),
  );
  const advance = Math.abs(Math.abs(aheadX) > Math.abs(aheadY) ? right - left : top - bottom);
  const height =
    DIGIT_HEIGHT * Math.abs(library.FPDFText_GetFontSize(pointer, index)) * Math.hypot(upX, upY);
  const toPage: PointTransform = (point) => {
    const offset = rotatePoint(point, Math.atan2(aheadY, aheadX));
    return { x: x + offset.x, y: y + offset.y };
  };
  // Pixel coordinates are rounded, so the direction and scale are measured over a long baseline.
  const origin = toPixels({ x, y });
  const ahead = toPixels(toPage({ x: 100 * height, y: 0 }));
  return {
    corners: getCorners({ left: 0, top: height, right: advance, bottom: 0 }).map((corner) =>
      toPixels(clip(toPage(corner))),
    ),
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
  const styles = new Map<number, ReturnType<typeof readTextStyle>>();
  try {
    const characterCount = library.FPDFText_CountChars(textPage.pointer);
    checkTextCount(characterCount / TYPICAL_ENTRY_LENGTH);
    const characters = Array.from({ length: characterCount }, (_, index) =>
      readCharacter(textPage, index).trim(),
    );
    characters.forEach((text, index) => {
      if (text === "") return;
      const pointer = library.FPDFText_GetTextObject(textPage.pointer, index);
      const style =
        styles.get(pointer) ?? readTextStyle({ library, pointer }, readOrigin(textPage, index));
      styles.set(pointer, style);
      if (style.isInvisible) return;
      const glyph = {
        text,
        followsSpace: characters[index - 1] === "",
        color: style.color,
        ...locateGlyph(textPage, index, style.clip, toPixels),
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
    hasTextAsGraphics(page, glyphs.length);
  return needsOcr
    ? null
    : glyphs.map((glyph) => (isUnmapped(glyph) ? { ...glyph, text: "\uFFFD" } : glyph));
}
