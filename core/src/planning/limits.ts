export const MAX_REPEAT_DATES = 366;
export const MAX_TIME_OFF_DAYS = 366;
export const MAX_TIME_OFF_REASON_LENGTH = 200;
/** Pending or approved entries that have not ended, per member. */
export const MAX_UPCOMING_TIME_OFF = 200;
/** The cells of an export this large still fit the reader's limit for a CSV file. */
export const MAX_EXPORTED_SHIFTS = 30_000;
