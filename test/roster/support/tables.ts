import { createSheet } from "@rotapin/backend/lib/roster/files/cells";
import { interpretDocument } from "@rotapin/backend/lib/roster/interpret/index";

/** A London team that uploads on Friday 5 March 2027. Each member's id is their name. */
export function createContext({
  members = ["Anna Berg", "Ben Cole", "Cara Diaz"],
  ...overrides
} = {}) {
  return {
    today: "2027-03-05",
    timezone: "Europe/London",
    members: members.map((displayName) => ({ id: displayName, displayName })),
    ...overrides,
  };
}

/** Extends each cell over the cells marked "<" to its right and "^" below it, which it empties. */
function mergeMarkedCells(cells) {
  for (const cell of cells.filter(({ text }) => text === "<" || text === "^")) {
    const [sharedIndex, span] =
      cell.text === "<" ? ["rowIndex", "columnSpan"] : ["columnIndex", "rowSpan"];
    cell.text = "";
    cells
      .slice(0, cells.indexOf(cell))
      .findLast((other) => other.text && other[sharedIndex] === cell[sharedIndex])[span] += 1;
  }
}

/**
 * Builds a sheet from text in which "|" separates cells and "⏎" separates the lines of a cell.
 * A line that starts with "~" is struck out, and a suffix such as "{0.4}" sets its OCR confidence.
 * A cell of "<" or "^" is merged into the one on its left or above it.
 */
export function parseSheet(text, { confidence = 1, name = null } = {}) {
  const cells = text
    .trim()
    .split("\n")
    .flatMap((row, rowIndex) =>
      row.split("|").map((cell, columnIndex) => ({
        rowIndex,
        columnIndex,
        rowSpan: 1,
        columnSpan: 1,
        text: cell.trim().replaceAll("⏎", "\n"),
      })),
    );
  mergeMarkedCells(cells);
  const sheet = createSheet(
    name,
    cells.filter((cell) => cell.text),
  );
  for (const line of sheet.tables[0].cells.flatMap(({ lines }) => lines)) {
    const [, strikeMark, lineText, lineConfidence] = /^(~?)(.*?)(?:\{([\d.]+)\})?$/.exec(line.text);
    Object.assign(line, {
      text: lineText,
      isStruckOut: strikeMark === "~",
      confidence: Number(lineConfidence ?? confidence),
    });
  }
  return sheet;
}

export function readSheets(sheets, context) {
  return interpretDocument({ sheets, pageImages: [] }, createContext(context));
}

/** Interprets `text` as a spreadsheet. */
export const readTable = (text, context) => readSheets([parseSheet(text)], context);

/** Interprets `text` as the OCR output of a photo. */
export const readPhotoTable = (text, context) =>
  readSheets([parseSheet(text, { confidence: 0.98 })], context);

/** Like `readPhotoTable`, with a region for each cell and line. A line of "_" is left blank. */
export function readPositionedTable(text, context) {
  const sheet = parseSheet(text, { confidence: 0.98 });
  const [{ cells, rowCount, columnCount }] = sheet.tables;
  for (const cell of cells) {
    const [top, height] = [cell.rowIndex / rowCount, cell.rowSpan / rowCount];
    cell.region = {
      pageIndex: 0,
      left: cell.columnIndex / columnCount,
      width: cell.columnSpan / columnCount,
      top,
      height,
    };
    const lineHeight = height / cell.lines.length;
    cell.lines = cell.lines
      .map((line, index) => ({
        ...line,
        region: { ...cell.region, top: top + index * lineHeight, height: lineHeight },
      }))
      .filter((line) => line.text !== "_");
  }
  return readSheets([sheet], context);
}

/** Formats each row as "Anna 03-08 09:00-17:00", followed by its reason if it is flagged; sorted. */
export function formatRows({ rows }) {
  return rows
    .map(({ rawName, date, start, end, uncertainty }) =>
      `${rawName} ${date.slice(5)} ${start}-${end ?? "?"} ${uncertainty?.reason ?? ""}`.trim(),
    )
    .sort();
}

/** The shifts that the tables of the layout tests hold, as `formatRows` gives them. */
export const FOUR_SHIFTS = [
  "Anna Berg 03-08 09:00-17:00",
  "Anna Berg 03-10 14:00-22:00",
  "Ben Cole 03-08 14:00-22:00",
  "Ben Cole 03-09 09:00-17:00",
];

export const HEADER = "Name|Mon 8|Tue 9|Wed 10";

/** Interprets a grid in which `text` is Anna's cell for Monday 8 March. */
export const readCell = (text, context) => readTable(`${HEADER}\nAnna|${text}`, context);
