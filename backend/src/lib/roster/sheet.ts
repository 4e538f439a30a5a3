import type { PageRegion } from "@rotapin/core/schemas/roster";
import type { PageImage } from "./types";

// The boundary between the stages that extract tables from a file and the stage that interprets
// those tables as shifts.

export interface TextLine {
  text: string;
  /** The probability of the least likely character; 1 for text that was not read by OCR. */
  confidence: number;
  /** Other likely readings of the whole line, most likely first. */
  alternatives: { text: string; confidence: number }[];
  isStruckOut: boolean;
  region: PageRegion | null;
}

export interface TableCell {
  rowIndex: number;
  columnIndex: number;
  rowSpan: number;
  columnSpan: number;
  /** In reading order. Ink that could not be read is a line with empty text and confidence 0. */
  lines: TextLine[];
  /** From 0 to 1: the certainty that the text belongs to this row and column. */
  positionConfidence: number;
  region: PageRegion | null;
  cellReference: string | null;
}

export interface Table {
  rowCount: number;
  columnCount: number;
  /** True if rows were inferred from text alignment, so one logical row may span several rows. */
  hasInferredRows: boolean;
  /** Empty cells may be omitted. */
  cells: TableCell[];
}

/** One image, PDF page or spreadsheet tab. */
export interface Sheet {
  /** The tab name, for spreadsheets. */
  name: string | null;
  /** In reading order. Text without ruled lines also forms a table, possibly of one column. */
  tables: Table[];
  /** Text outside every table, in reading order: titles, legends and notes. */
  captions: TextLine[];
}

export interface ExtractedDocument {
  sheets: Sheet[];
  pageImages: PageImage[];
}

/** Text that the sheet is likely to contain. OCR prefers it among readings of similar probability. */
export interface ExtractionHints {
  names: string[];
  codes: string[];
}
