export const MAX_REQUEST_NOTE_LENGTH = 200;
export const MAX_UNFINISHED_REQUESTS_PER_TEAM = 500;
export const MAX_REQUEST_HISTORY_COUNT = 50;
export const REQUEST_HISTORY_DAYS = 90;
/** Applies to both the covered part of a shift and the remainder. */
export const MIN_SHIFT_PART_MINUTES = 15;
