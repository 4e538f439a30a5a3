import * as z from "zod";
import { normalizeZoneName } from "../time/zone-aliases";
import { isValidTimeZone } from "../time/zones";

// Bounds keep dates inside what PostgreSQL and four-digit ISO strings both represent.
const SUPPORTED_YEAR_PATTERN = /^20\d\d-/;
const SUPPORTED_YEAR_MESSAGE = "Choose a date between 2000 and 2099";

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const isStorableText = (text: string) => !text.includes("\0") && !/[\uD800-\uDFFF]/u.test(text);

/** Trimmed free text that PostgreSQL can store. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString("en-US")} characters or fewer`)
    .refine(isStorableText, "This contains a character that can't be saved");
}

/** Free text in which the empty string is normalized to null. */
export function createNullableTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}

/** Lower-cased, so that an id compares equal to the form that PostgreSQL returns. */
export const idSchema = z.guid("Must be a UUID").toLowerCase();

/** An instant in a response: ISO 8601 in UTC with milliseconds, so string order is time order. */
export const instantSchema = z.iso.datetime();

/** An instant in a request: any ISO 8601 offset, normalized to the response format. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, error: "Must be an ISO 8601 instant, such as 2027-03-08T09:00:00Z" })
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE)
  .transform((text) => new Date(text).toISOString());

/** A calendar date, YYYY-MM-DD. */
export const localDateSchema = z.iso
  .date("Enter a date")
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

/** A 24-hour wall-clock time, HH:MM. */
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time");

/** Normalized, because date-fns-tz keeps a formatter for every spelling that it is given. */
export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, { error: "Choose a time zone such as Europe/London", abort: true })
  .overwrite(normalizeZoneName);

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});
