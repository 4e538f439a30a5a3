import { PDFiumLibrary, type PDFiumDocument } from "@hyzyla/pdfium";
import { getDocumentProxy } from "unpdf";
import { RosterFileError } from "../errors";
import type { ColorImage } from "../image/raster";
import { readPage, type ExtractedPage } from "../image/read-page";
import type { ExtractedDocument, ExtractionHints } from "../sheet";
import { readTextLayer, type TextDocument } from "./text-layer";
import { readTextPage } from "./text-page";

const MAX_PAGE_COUNT = 12;
const MAX_PAGE_SIDE_CENTIMETERS = 200;
const POINTS_PER_CENTIMETER = 72 / 2.54;
/** About 230 dots per inch for A4 and US Letter. */
const RENDERED_PIXEL_COUNT = 5_000_000;
const MAX_RENDERED_SIDE = 6000;
const MAX_INSPECTED_IMAGE_PIXELS = 17_000_000;

function throwUnreadablePdf(cause: unknown): never {
  if (cause instanceof Error && cause.name === "PasswordException") {
    throw new RosterFileError(
      "UNSUPPORTED_FILE",
      "This PDF needs a password. Save a copy without one and send that.",
      { cause },
    );
  }
  throw new RosterFileError(
    "CORRUPT_FILE",
    "This PDF is damaged and can't be opened. Save or export it again.",
    { cause },
  );
}

async function checkLimits(document: TextDocument): Promise<void> {
  if (document.numPages > MAX_PAGE_COUNT) {
    throw new RosterFileError(
      "FILE_TOO_LARGE",
      `This PDF has ${document.numPages} pages. Send at most ${MAX_PAGE_COUNT} at a time.`,
    );
  }
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber).catch(throwUnreadablePdf);
    const { width, height } = page.getViewport({ scale: 1 });
    if (Math.max(width, height) > MAX_PAGE_SIDE_CENTIMETERS * POINTS_PER_CENTIMETER) {
      throw new RosterFileError(
        "FILE_TOO_LARGE",
        `Page ${pageNumber} of this PDF is over ${MAX_PAGE_SIDE_CENTIMETERS} cm long. Export it at a smaller paper size.`,
      );
    }
  }
}

async function renderPage(document: PDFiumDocument, pageIndex: number): Promise<ColorImage> {
  const page = document.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = Math.min(
    Math.sqrt(RENDERED_PIXEL_COUNT / (originalWidth * originalHeight)),
    MAX_RENDERED_SIDE / Math.max(originalWidth, originalHeight),
  );
  const { data, width, height } = await page.render({
    scale,
    render: "bitmap",
    renderFormFields: true,
  });
  return { pixels: data, width, height, channels: 4 };
}

async function readPages(
  bytes: Uint8Array,
  textDocument: TextDocument,
  hints: ExtractionHints,
): Promise<ExtractedPage[]> {
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(bytes).catch(throwUnreadablePdf);
    const pages: ExtractedPage[] = [];
    for (let pageIndex = 0; pageIndex < textDocument.numPages; pageIndex++) {
      const picture = await renderPage(document, pageIndex).catch(throwUnreadablePdf);
      const runs = await readTextLayer(textDocument, pageIndex, picture.width).catch(
        throwUnreadablePdf,
      );
      pages.push(
        await (runs ? readTextPage(picture, pageIndex, runs) : readPage(picture, pageIndex, hints)),
      );
    }
    document.destroy();
    return pages;
  } finally {
    library.destroy();
  }
}

/** Extracts one sheet per page: from the page's own text where it has any, otherwise by OCR. */
export async function extractPdfDocument(
  bytes: Uint8Array,
  hints: ExtractionHints,
): Promise<ExtractedDocument> {
  // PDF.js detaches the buffer that it is given, so it gets a copy.
  const textDocument = await getDocumentProxy(new Uint8Array(bytes), {
    verbosity: 0,
    maxImageSize: MAX_INSPECTED_IMAGE_PIXELS,
  }).catch(throwUnreadablePdf);
  try {
    await checkLimits(textDocument);
    const pages = await readPages(bytes, textDocument, hints);
    return {
      sheets: pages.map((page) => page.sheet),
      pageImages: pages.map((page) => page.pageImage),
    };
  } finally {
    await textDocument.loadingTask.destroy();
  }
}
