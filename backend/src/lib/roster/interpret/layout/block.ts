import type { DateReading } from "../../grammar/dates";
import type { Cell } from "../grid";

/** What the sheet prints about one day. Both parts are empty if its heading could not be read. */
export interface DayLabel {
  /** The possible weekdays, bit 0 being Sunday; 0 if none is printed. */
  weekdayMask: number;
  readings: DateReading[];
  confidence: number;
  /** Set for a row that runs from this date to a later one: the number of days to give it. */
  dayCount?: number;
}

export interface Day {
  /** Null for cells that lie between days, such as a heading in a list. */
  label: DayLabel | null;
  cells: Cell[];
}

/**
 * A run of days with their cells. A table whose days run down the page is transposed, so in every
 * block the days run along the columns, and each row can have a label such as a name or a time.
 */
export interface Block {
  isTransposed: boolean;
  days: Day[];
  /** The cells before the first day. */
  labelCells: Cell[];
  /** The cells after the last day, such as totals. */
  trailingCells: Cell[];
  /** The headings of the label and trailing columns. */
  cornerCells: Cell[];
  /** The cells above the block on the page, nearest last. */
  titleCells: Cell[];
  /** True for a later week of a calendar, whose days follow those of the previous block. */
  continuesPrevious: boolean;
}

/** The confidence of a label that is legible but may not apply to its cells. */
export const UNCERTAIN_LABEL_CONFIDENCE = 0.3;
export const UNREAD_LABEL: DayLabel = { weekdayMask: 0, readings: [], confidence: 0 };

/** The row of `cell` on the page. */
export const getPageRow = (block: Block, cell: Cell) =>
  block.isTransposed ? cell.column : cell.row;
/** The column of `cell` on the page. */
export const getPageColumn = (block: Block, cell: Cell) =>
  block.isTransposed ? cell.row : cell.column;
