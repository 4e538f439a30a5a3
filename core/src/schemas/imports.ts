import * as z from "zod";
import { MAX_SHIFTS_PER_BATCH } from "../limits";
import { printedNameSchema, termSchema } from "./import-memory";
import { idSchema, instantSchema, localDateSchema, localTimeSchema } from "./common";
import { pageRegionSchema, uncertaintySchema } from "./roster";
import { roleLabelSchema, shiftSchema, shiftVersionSchema } from "./shifts";

/** Where a row or cell is on the sheet, and what is printed there. */
export const sheetSourceSchema = z.object({
  rawText: z.string(),
  region: pageRegionSchema.nullable(),
  cellReference: z.string().nullable(),
});
export type SheetSource = z.infer<typeof sheetSourceSchema>;

const rowUncertaintySchema = uncertaintySchema.extend({
  reason: z.enum([...uncertaintySchema.shape.reason.options, "clockChange", "fullDay"]),
});
export type RowUncertainty = z.infer<typeof rowUncertaintySchema>;

const importRowSchema = sheetSourceSchema.extend({
  id: idSchema,
  jobId: idSchema,
  rawName: z.string(),
  matchedUserId: idSchema.nullable(),
  /** The matched member's display name, or else `rawName`. */
  name: z.string(),
  date: localDateSchema,
  start: localTimeSchema,
  end: localTimeSchema.nullable(),
  roleLabel: z.string().nullable(),
  /** Published with a new shift; the notes of an existing shift are never replaced. */
  notes: z.string().nullable(),
  /** 1 once an admin has corrected or confirmed the row. */
  confidence: z.number(),
  /** Set exactly when `confidence` is below `LOW_CONFIDENCE_THRESHOLD`. */
  uncertainty: rowUncertaintySchema.nullable(),
  isConfirmed: z.boolean(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const unreadKindSchema = z.enum(["unknownCode", "illegible", "struckOut"]);

/** A cell that produces no shift, because it is unread or because an admin deleted its row. */
const importCellSchema = sheetSourceSchema.extend({
  ...importRowSchema.pick({ id: true, rawName: true, matchedUserId: true, name: true }).shape,
  date: localDateSchema.nullable(),
  unreadKind: unreadKindSchema.nullable(),
});
export type ImportCell = z.infer<typeof importCellSchema>;

const importNameSchema = z.object({
  rawName: z.string(),
  memberId: idSchema.nullable(),
  /** `unknown` and `suggested` are open questions; `unassigned` is an answer. */
  status: z.enum(["matched", "suggested", "unknown", "unassigned"]),
  rowCount: z.int(),
});
export type ImportName = z.infer<typeof importNameSchema>;

const unknownTermSchema = z.object({
  kind: z.enum(["code", "word"]),
  text: z.string(),
  cellCount: z.int(),
  example: sheetSourceSchema,
});
export type UnknownTerm = z.infer<typeof unknownTermSchema>;

/** A shift in wall-clock time. `name` is empty for an open shift. */
const wallShiftSchema = z.object({
  memberId: idSchema.nullable(),
  name: z.string(),
  date: z.iso.date(),
  start: localTimeSchema,
  end: localTimeSchema,
  roleLabel: z.string().nullable(),
});
export type WallShift = z.infer<typeof wallShiftSchema>;

/** An admin's choice between the sheet and the app for one stored shift. */
export const resolutionSchema = z.enum(["sheet", "app", "both"]);
export type Resolution = z.infer<typeof resolutionSchema>;

const outcomeSchema = z.enum(["added", "changed", "removed", "unchanged", "kept"]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const outcomeCountsSchema = z.record(outcomeSchema, z.int());
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;

/** What publishing does with one row, one stored shift, or a pair of them. */
const comparisonSchema = z.object({
  outcome: outcomeSchema,
  rowId: idSchema.nullable(),
  shift: wallShiftSchema
    .extend({ id: idSchema, version: z.int(), isDeleted: z.boolean() })
    .nullable(),
  /** The shift after publishing; null if it is removed or stays deleted. */
  result: wallShiftSchema.nullable(),
  /** True if `result` differs from the sheet because the app's version takes precedence. */
  keepsAppEdit: z.boolean(),
  /** True if the row was paired despite other times or another person, so it may be separate. */
  canKeepBoth: z.boolean(),
  resolution: resolutionSchema.nullable(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

const reviewSchema = z.object({
  names: z.array(importNameSchema),
  unknownTerms: z.array(unknownTermSchema),
  unreadCells: z.array(importCellSchema),
  deletedCells: z.array(importCellSchema),
  /** When set, the rows of everyone else are left out. */
  onlyMemberId: idSchema.nullable(),
  comparisons: z.array(comparisonSchema),
  counts: outcomeCountsSchema,
  /** Identifies the writes that this review shows. Publishing with it confirms the removals. */
  fingerprint: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

export const importSummarySchema = z.object({
  id: idSchema,
  teamId: idSchema,
  uploaderId: idSchema,
  status: z.enum(["uploaded", "processing", "ready", "failed", "published"]),
  error: z.string().nullable(),
  /** Null for a photo. */
  fileName: z.string().nullable(),
  /** The first and last date on the sheet; null until it is read. */
  firstDate: localDateSchema.nullable(),
  lastDate: localDateSchema.nullable(),
  createdAt: instantSchema,
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importJobSchema = importSummarySchema.extend({
  pages: z.array(z.object({ width: z.int(), height: z.int() })),
  rows: z.array(importRowSchema),
  /** Set while the status is `ready`. */
  review: reviewSchema.nullable(),
  /** Set while the status is `published`. */
  publishedCounts: outcomeCountsSchema.nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const rowValuesSchema = z.object({
  rawName: printedNameSchema,
  /** Null gives the row to whoever `rawName` is mapped to. */
  memberId: idSchema.nullable(),
  date: localDateSchema,
  start: localTimeSchema,
  end: localTimeSchema,
  roleLabel: roleLabelSchema,
});
export type RowValues = z.infer<typeof rowValuesSchema>;

/** Every edit is idempotent. `saveRow` with a new `rowId` adds a row. */
export const reviewEditSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("saveRow"), rowId: idSchema, values: rowValuesSchema }),
  z.object({ type: z.literal("setRowDeleted"), rowId: idSchema, isDeleted: z.boolean() }),
  z.object({
    type: z.literal("mapNames"),
    answers: z
      .array(rowValuesSchema.pick({ rawName: true, memberId: true }))
      .max(MAX_SHIFTS_PER_BATCH),
  }),
  z.object({ type: z.literal("defineTerm"), term: termSchema }),
  z.object({ type: z.literal("keepOnlyMember"), memberId: idSchema.nullable() }),
  z.object({ type: z.literal("moveDates"), firstDate: localDateSchema }),
  z.object({
    type: z.literal("resolveShift"),
    shiftId: idSchema,
    version: shiftVersionSchema,
    resolution: resolutionSchema.nullable(),
  }),
]);
export type ReviewEdit = z.infer<typeof reviewEditSchema>;

export const publishImportSchema = z.object({ fingerprint: z.string().max(100).optional() });

export const undoResultSchema = z.object({
  revertedCount: z.int(),
  /** Shifts that changed after the publish, and were left as they are. */
  skippedShifts: z.array(shiftSchema),
});
export type UndoResult = z.infer<typeof undoResultSchema>;
