import { withDocument, withPage } from "@rotapin/backend/lib/roster/pdf/pdfium";

function readPageText({ library, pointer }) {
  const textPage = library.FPDFText_LoadPage(pointer);
  const codePoints = Array.from({ length: library.FPDFText_CountChars(textPage) }, (_, index) =>
    library.FPDFText_GetUnicode(textPage, index),
  );
  library.FPDFText_ClosePage(textPage);
  return String.fromCodePoint(...codePoints);
}

/** The text of all pages, with white space collapsed. */
export function readPdfText(bytes) {
  return withDocument(bytes, async (pdf) => {
    const pageTexts = Array.from(
      { length: pdf.library.FPDF_GetPageCount(pdf.pointer) },
      (_, pageIndex) => withPage(pdf, pageIndex, readPageText),
    );
    return pageTexts.join(" ").replace(/\s+/g, " ");
  });
}
