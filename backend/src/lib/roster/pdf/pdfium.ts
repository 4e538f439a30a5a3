import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";
import { RosterFileError } from "../errors";
import type { ColorImage } from "../image/raster";
import type { PointTransform, Rectangle, Size } from "../table/geometry";

/** A PDFium object and the module instance whose memory holds it. */
export interface PdfHandle {
  library: WrappedPdfiumModule;
  pointer: number;
}

const FPDF_ERR_PASSWORD = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FLAT_NORMALDISPLAY = 0;
const WHITE = 0xffffffff;

let cachedLibrary: Promise<WrappedPdfiumModule> | undefined;

async function loadLibrary(): Promise<WrappedPdfiumModule> {
  const wasm = await readFile(
    createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"),
  );
  const library = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  library.PDFiumExt_Init();
  return library;
}

export function createCorruptPdfError(): RosterFileError {
  return new RosterFileError(
    "CORRUPT_FILE",
    "This PDF is damaged and can't be opened. Save or export it again.",
  );
}

/** Opens a document for the duration of `callback`. */
export async function withDocument<Result>(
  bytes: Uint8Array,
  callback: (document: PdfHandle) => Promise<Result>,
): Promise<Result> {
  const library = await (cachedLibrary ??= loadLibrary());
  const bytesPointer = library.pdfium.wasmExports.malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, bytesPointer);
  const pointer = library.FPDF_LoadMemDocument(bytesPointer, bytes.length, "");
  try {
    if (pointer !== 0) return await callback({ library, pointer });
    if (library.FPDF_GetLastError() !== FPDF_ERR_PASSWORD) throw createCorruptPdfError();
    throw new RosterFileError(
      "UNSUPPORTED_FILE",
      "This PDF needs a password. Save a copy without one and send that.",
    );
  } finally {
    library.FPDF_CloseDocument(pointer);
    library.pdfium.wasmExports.free(bytesPointer);
  }
}

/** Opens a page for the duration of `callback`. */
export function withPage<Result>(
  document: PdfHandle,
  pageIndex: number,
  callback: (page: PdfHandle) => Result,
): Result {
  const { library } = document;
  const pointer = library.FPDF_LoadPage(document.pointer, pageIndex);
  if (pointer === 0) throw createCorruptPdfError();
  try {
    return callback({ library, pointer });
  } finally {
    library.FPDF_ClosePage(pointer);
  }
}

/** Returns the `count` numbers that `write` stores at the address it is given. */
export function readNumbers(
  { pdfium }: WrappedPdfiumModule,
  type: "i32" | "float" | "double",
  count: number,
  write: (address: number) => void,
): number[] {
  const size = type === "double" ? 8 : 4;
  const address = pdfium.wasmExports.malloc(count * size);
  pdfium.HEAPU8.fill(0, address, address + count * size);
  write(address);
  const numbers = Array.from({ length: count }, (_, index) =>
    pdfium.getValue(address + index * size, type),
  );
  pdfium.wasmExports.free(address);
  return numbers;
}

/** In the coordinates of the page or form that contains the object; `top` is the smaller y. */
export function getObjectBounds({ library, pointer }: PdfHandle): Rectangle {
  const [left = 0, top = 0, right = 0, bottom = 0] = readNumbers(library, "float", 4, (address) =>
    library.FPDFPageObj_GetBounds(pointer, address, address + 4, address + 8, address + 12),
  );
  return { left, top, right, bottom };
}

/** Makes form fields and annotations part of the page's content, from its next load on. */
export function flattenPage({ library, pointer }: PdfHandle): void {
  library.FPDFPage_Flatten(pointer, FLAT_NORMALDISPLAY);
}

/** In points, after the page's own rotation. */
export function getPageSize({ library, pointer }: PdfHandle, pageIndex: number): Size {
  const [width = 0, height = 0] = readNumbers(library, "float", 2, (address) =>
    library.FPDF_GetPageSizeByIndexF(pointer, pageIndex, address),
  );
  return { width, height };
}

export function renderPage({ library, pointer }: PdfHandle, { width, height }: Size): ColorImage {
  const bitmap = library.FPDFBitmap_Create(width, height, 1);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  library.FPDF_RenderPageBitmap(
    bitmap,
    pointer,
    0,
    0,
    width,
    height,
    0,
    FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
  );
  const address = library.FPDFBitmap_GetBuffer(bitmap);
  const pixels = library.pdfium.HEAPU8.slice(address, address + 4 * width * height);
  library.FPDFBitmap_Destroy(bitmap);
  return { pixels, width, height, channels: 4 };
}

/** Maps page coordinates to the pixels of a rendering of `size`. */
export function createPixelTransform({ library, pointer }: PdfHandle, size: Size): PointTransform {
  return (point) => {
    const [x = 0, y = 0] = readNumbers(library, "i32", 2, (address) =>
      library.FPDF_PageToDevice(
        pointer,
        0,
        0,
        size.width,
        size.height,
        0,
        point.x,
        point.y,
        address,
        address + 4,
      ),
    );
    return { x, y };
  };
}
