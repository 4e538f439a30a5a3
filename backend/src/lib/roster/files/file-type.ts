import { ensureString } from "ensure-string";
import { fileTypeFromBuffer } from "file-type";
import { RosterFileError } from "../errors";

export type RosterFileType = "jpeg" | "png" | "pdf" | "xlsx" | "csv";

const FILE_TYPES_BY_EXTENSION: Record<string, RosterFileType> = {
  jpg: "jpeg",
  png: "png",
  pdf: "pdf",
  xlsx: "xlsx",
  xlsm: "xlsx",
};
const MESSAGES_BY_EXTENSION: Record<string, string> = {
  cfb: "This is an older or password-protected Office file. Save it as XLSX without a password.",
  ods: "This is an OpenDocument spreadsheet. Save it as XLSX or CSV.",
  docx: "This is a Word document. Save it as a PDF.",
};
const SUPPORTED_TYPES_MESSAGE =
  "Choose a photo (JPEG or PNG), a PDF, an Excel file (XLSX) or a CSV file.";
const TEXT_SAMPLE_BYTES = 4096;
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r\f\u0080-\u009f])\p{Cc}/u;
const MARKUP_PATTERN = /^\s*(?:<[!?a-z]|\{)/i;

/** Why a file without a supported signature is not CSV; null if it may be. */
function findCsvObstacle(bytes: Uint8Array): string | null {
  const sample = ensureString(bytes.subarray(0, TEXT_SAMPLE_BYTES));
  if (CONTROL_CHARACTER_PATTERN.test(sample)) return "This file has characters that aren't text.";
  return MARKUP_PATTERN.test(sample) ? "This is a web page, XML or JSON." : null;
}

/** Identifies a file by its content. Throws `RosterFileError` if the reader does not support it. */
export async function detectRosterFileType(bytes: Uint8Array): Promise<RosterFileType> {
  if (bytes.length === 0) throw new RosterFileError("CORRUPT_FILE", "This file is empty.");
  const signature = await fileTypeFromBuffer(bytes).catch((cause: unknown) => {
    throw new RosterFileError("CORRUPT_FILE", "This file is damaged.", { cause });
  });
  const extension = signature?.ext ?? "";
  const fileType = FILE_TYPES_BY_EXTENSION[extension];
  if (fileType) return fileType;
  // Text has no signature, and its first letters can equal one, such as "BM" for a bitmap.
  const obstacle = findCsvObstacle(bytes);
  if (!obstacle) return "csv";
  const reason = extension ? `${extension.toUpperCase()} files can't be read.` : obstacle;
  throw new RosterFileError(
    "UNSUPPORTED_FILE",
    MESSAGES_BY_EXTENSION[extension] ?? `${reason} ${SUPPORTED_TYPES_MESSAGE}`,
  );
}
