export const MAX_WORKBOOK_TABS = 60;
/** Non-empty cells in a CSV file or a workbook. Each line of a cell counts once. */
export const MAX_FILE_CELLS = 200_000;
/** Lines of text, and shifts, in any document except the app's own export, which is cheaper to read. */
export const MAX_INTERPRETED_ENTRIES = 80_000;
/** Above the 500 characters of a note, so that any exported note reads back. */
export const MAX_CELL_LINES = 512;
export const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
/** A longer line is prose: it is kept as a note but not searched for names, dates or times. */
export const MAX_PARSED_LINE_LENGTH = 300;
