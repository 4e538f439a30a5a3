import { idSchema, localDateSchema, localTimeSchema } from "@rotapin/core/schemas/common";
import {
  resolutionSchema,
  rowValuesSchema,
  sheetSourceSchema,
  unreadKindSchema,
} from "@rotapin/core/schemas/imports";
import { uncertaintySchema } from "@rotapin/core/schemas/roster";
import * as z from "zod";

/** What the reader found in one cell. An unread cell has no `start`. */
const readingSchema = sheetSourceSchema.extend({
  rawName: z.string(),
  date: localDateSchema.nullable(),
  start: localTimeSchema.nullable(),
  end: localTimeSchema.nullable(),
  endWord: z.string().nullable(),
  unreadKind: unreadKindSchema.nullable(),
  roleLabel: z.string().nullable(),
  notes: z.string().nullable(),
  confidence: z.number(),
  uncertainty: uncertaintySchema.nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

const draftEntrySchema = z.object({
  id: idSchema,
  /** Null for a row that an admin added. */
  reading: readingSchema.nullable(),
  correction: rowValuesSchema.nullable(),
  isDeleted: z.boolean(),
});
export type DraftEntry = z.infer<typeof draftEntrySchema>;

/**
 * The stored state of a review. Names and terms are resolved on every read instead of being stored
 * here, so a review reflects the team's current members and remembered answers.
 */
export const draftSchema = z.object({
  formatVersion: z.literal(1),
  entries: z.array(draftEntrySchema),
  /** The reader's name matches. */
  people: z.array(
    z.object({ rawName: z.string(), memberId: idSchema.nullable(), isSuggestedMatch: z.boolean() }),
  ),
  /** Ascending. */
  dates: z.array(localDateSchema),
  /** The answer for a sheet that prints no name, which does not carry over to other sheets. */
  unnamedOwner: z.object({ memberId: idSchema.nullable() }).nullable(),
  onlyMemberId: idSchema.nullable(),
  /** By shift id. A resolution expires when the shift is no longer at `version`. */
  resolutions: z.record(
    idSchema,
    z.object({ version: z.int(), resolution: resolutionSchema.nullable() }),
  ),
});
export type Draft = z.infer<typeof draftSchema>;
