export const MAX_WORKBOOK_TABS = 60;
/** Non-empty cells in a CSV file, or in all the visible tabs of a workbook. */
export const MAX_FILE_CELLS = 200_000;
export const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
/** A longer line is prose: it is kept as a note but not searched for names, dates or times. */
export const MAX_PARSED_LINE_LENGTH = 300;
