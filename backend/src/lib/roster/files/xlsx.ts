import { convertBinary } from "@borgar/xlsx-convert";
import { zipSync } from "fflate";
import { format, getFormatDateInfo, isDateFormat } from "numfmt";
import { RosterFileError } from "../errors";
import { MAX_WORKBOOK_TABS } from "../limits";
import type { ExtractedDocument } from "../sheet";
import { createCellCounter, createSheet, type SpreadsheetCell } from "./cells";
import { listStruckOutStyles } from "./strikethrough";
import { pruneWorksheets } from "./worksheet-xml";
import { unzipWithinLimit } from "./zip";

type Workbook = Awaited<ReturnType<typeof convertBinary>> & { struckOutStyles: boolean[] };
type Worksheet = Workbook["sheets"][number];

const EPOCH_1904_OFFSET_DAYS = 1462;
// A smaller serial number with a date format is a day or weekday number, not a date after 1982.
const MIN_DATE_SERIAL = 30_000;

function parseReference(reference: string) {
  const letters = reference.replace(/[^A-Z]/g, "");
  const column = [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
  return { rowIndex: Number(reference.replace(/\D/g, "")) - 1, columnIndex: column - 1 };
}

/** Formats a number as Excel displays it, except that dates get an unambiguous format. */
function formatNumber(value: number, pattern: string, epochOffsetDays: number): string {
  const serial = value + epochOffsetDays;
  // Excel stores a typed "9-5" as a date, and people then format it to look as they typed it.
  const isTimeRange = /^(?:m\\?-d|d\\?-m)(?:;@)?$/.test(pattern);
  if (serial >= MIN_DATE_SERIAL && !isTimeRange && isDateFormat(pattern)) {
    const { day, month, hours } = getFormatDateInfo(pattern);
    if (day) return format(hours ? "yyyy-mm-dd hh:mm" : "yyyy-mm-dd", serial);
    if (month) return format("mmmm yyyy", serial);
    if (!hours) return format("yyyy-mm-dd", serial);
  }
  return format(pattern, value, { throws: false, nbsp: false });
}

function createVisibilityTest(ranges: { start: number; end: number; size?: number }[] = []) {
  const hiddenRanges = ranges.filter(({ size }) => size === 0);
  const isHidden = new Uint8Array(hiddenRanges.length > 0 ? 2 ** 20 : 0);
  for (const { start, end } of hiddenRanges) isHidden.fill(1, start - 1, end);
  return (index: number) => !isHidden[index];
}

function readVisibleCells(worksheet: Worksheet, workbook: Workbook): SpreadsheetCell[] {
  const epochOffsetDays =
    workbook.calculationProperties?.epoch === 1904 ? EPOCH_1904_OFFSET_DAYS : 0;
  const isRowVisible = createVisibilityTest(worksheet.rows);
  const isColumnVisible = createVisibilityTest(worksheet.columns);
  const mergeEnds = new Map(
    worksheet.merges?.map((range) => [range.split(":")[0], range.split(":")[1]]),
  );

  return Object.entries(worksheet.cells).flatMap(([reference, cell]) => {
    const pattern = workbook.styles?.[cell.s ?? 0]?.numberFormat ?? "General";
    const text =
      typeof cell.v === "number"
        ? formatNumber(cell.v, pattern, epochOffsetDays)
        : `${cell.v ?? ""}`;
    if (!text.trim()) return [];
    const { rowIndex, columnIndex } = parseReference(reference);
    if (!isRowVisible(rowIndex) || !isColumnVisible(columnIndex)) return [];
    const end = parseReference(mergeEnds.get(reference) ?? reference);
    const rowSpan = end.rowIndex - rowIndex + 1;
    const columnSpan = end.columnIndex - columnIndex + 1;
    return {
      rowIndex,
      columnIndex,
      rowSpan,
      columnSpan,
      text,
      isStruckOut: workbook.struckOutStyles[cell.s ?? 0],
    };
  });
}

async function loadWorkbook(bytes: Uint8Array): Promise<Workbook> {
  try {
    const entries = pruneWorksheets(unzipWithinLimit(bytes));
    // The converter gets the checked entries, so that it never inflates the upload itself.
    const archive = Buffer.from(zipSync(entries, { level: 0 }));
    const workbook = await convertBinary(archive, "roster.xlsx", {
      cellFormulas: true,
      reportUnsupported: false,
    });
    return { ...workbook, struckOutStyles: listStruckOutStyles(entries["xl/styles.xml"]) };
  } catch (cause) {
    if (cause instanceof RosterFileError) throw cause;
    const message = "This Excel file is damaged. Open it, save it again and retry.";
    throw new RosterFileError("CORRUPT_FILE", message, { cause });
  }
}

export async function extractXlsxDocument(bytes: Uint8Array): Promise<ExtractedDocument> {
  const workbook = await loadWorkbook(bytes);
  const worksheets = workbook.sheets.filter(({ hidden }) => !hidden);
  if (worksheets.length > MAX_WORKBOOK_TABS) {
    const message = `This file has more than ${MAX_WORKBOOK_TABS} tabs. Keep only the weeks you need.`;
    throw new RosterFileError("FILE_TOO_LARGE", message);
  }
  const countCell = createCellCounter();
  const sheets = worksheets.map((worksheet) => {
    const cells = readVisibleCells(worksheet, workbook);
    for (const { text } of cells) countCell(text);
    return createSheet(worksheet.name, cells);
  });
  return { sheets, pageImages: [] };
}
