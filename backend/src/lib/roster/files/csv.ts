import "./text-decoder-polyfill";
import { ensureString } from "ensure-string";
import { format } from "numfmt";
import Papa from "papaparse";
import { RosterFileError } from "../errors";
import { DAY_MINUTES } from "../grammar/clocks";
import type { ExtractedDocument } from "../sheet";
import { createCellCounter, createSheet, type SpreadsheetCell } from "./cells";

// The comma is last because it also occurs in names and decimals of files with other delimiters.
const DELIMITERS = ["\t", ";", "|", ","];

/** Excel saves an unformatted date and time as a serial number, such as "46454.375". */
function formatSerialDateTime(text: string): string {
  if (!/^[45]\d{4}[.,]\d*[1-9]$/.test(text)) return text;
  const minutes = Math.round(Number(text.replace(",", ".")) * DAY_MINUTES);
  return format("yyyy-mm-dd hh:mm", minutes / DAY_MINUTES);
}

export function extractCsvDocument(bytes: Uint8Array): ExtractedDocument {
  const content = ensureString(bytes).replace(/\r\n?/g, "\n");
  // Empty rows would distort the choice of delimiter, but they count in cell references.
  const { delimiter } = Papa.parse(content, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: "greedy",
    preview: 1,
  }).meta;

  const cells: SpreadsheetCell[] = [];
  const countCell = createCellCounter();
  let rowIndex = 0;
  Papa.parse<string[]>(content, {
    delimiter,
    step: ({ data, errors }) => {
      if (errors.some(({ code }) => code === "MissingQuotes")) {
        const message = `Row ${rowIndex + 1} has a quotation mark that is never closed.`;
        throw new RosterFileError("CORRUPT_FILE", message);
      }
      data.forEach((value, columnIndex) => {
        if (!value.trim()) return;
        countCell(value);
        // Data tools write the whole numbers of a column that has gaps as "900.0".
        const text = value.replace(/(?<=^\d{1,5})\.0$/, "");
        cells.push({
          rowIndex,
          columnIndex,
          rowSpan: 1,
          columnSpan: 1,
          text: formatSerialDateTime(text),
        });
      });
      rowIndex += 1;
    },
  });
  return { sheets: [createSheet(null, cells)], pageImages: [] };
}
