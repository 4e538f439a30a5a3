import { detectRosterFileType } from "./files/file-type";
import { interpretDocument } from "./interpret";
import { readOwnExport } from "./interpret/own-export";
import type { ExtractedDocument, ExtractionHints } from "./sheet";
import type { RosterContext, RosterResult } from "./types";

// The extractors are imported on demand, so that a job loads only the one that its file needs.
async function extractDocument(
  bytes: Uint8Array,
  hints: ExtractionHints,
): Promise<ExtractedDocument> {
  switch (await detectRosterFileType(bytes)) {
    case "jpeg":
    case "png":
      return (await import("./image")).extractImageDocument(bytes, hints);
    case "pdf":
      return (await import("./pdf")).extractPdfDocument(bytes, hints);
    case "xlsx":
      return (await import("./files/xlsx")).extractXlsxDocument(bytes);
    case "csv":
      return (await import("./files/csv")).extractCsvDocument(bytes);
  }
}

/**
 * Reads the shifts in a photo, PDF, XLSX or CSV file. A file that is not a roster has no rows.
 * Throws `RosterFileError` if the file is unsupported, damaged or over a limit.
 */
export async function readRoster(bytes: Uint8Array, context: RosterContext): Promise<RosterResult> {
  const document = await extractDocument(bytes, {
    names: [
      ...context.members.map(({ displayName }) => displayName),
      ...Object.keys(context.nameAliases ?? {}),
    ],
    codes: Object.keys(context.legend ?? {}),
  });
  return readOwnExport(document, context) ?? interpretDocument(document, context);
}
