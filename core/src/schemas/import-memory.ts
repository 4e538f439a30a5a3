import * as z from "zod";
import { createTextSchema, idSchema, localTimeSchema } from "./common";

export const MAX_PRINTED_TEXT_LENGTH = 100;

export const printedNameSchema = createTextSchema(MAX_PRINTED_TEXT_LENGTH);
export const termTextSchema = createTextSchema(MAX_PRINTED_TEXT_LENGTH).min(
  1,
  "Enter it as it is on the sheet",
);

/** A code stands for a whole shift, or for none if `times` is null. A word stands for one time. */
export const termSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("code"),
    text: termTextSchema,
    times: z.object({ start: localTimeSchema, end: localTimeSchema }).nullable(),
  }),
  z.object({ kind: z.literal("word"), text: termTextSchema, time: localTimeSchema }),
]);
export type Term = z.infer<typeof termSchema>;

/** A null `memberId` records the answer "leave unassigned". */
export const nameAliasSchema = z.object({
  printedName: printedNameSchema.min(1, "Enter a name"),
  memberId: idSchema.nullable(),
});
export type NameAlias = z.infer<typeof nameAliasSchema>;

/** A printed name that has upcoming shifts without an assignee. */
const unlinkedNameSchema = z.object({
  printedName: z.string(),
  shiftCount: z.int(),
  suggestedMemberId: idSchema.nullable(),
});
export type UnlinkedName = z.infer<typeof unlinkedNameSchema>;

export const importMemorySchema = z.object({
  aliases: z.array(nameAliasSchema.extend({ id: idSchema })),
  terms: z.array(z.object({ id: idSchema, term: termSchema })),
  unlinkedNames: z.array(unlinkedNameSchema),
});
export type ImportMemory = z.infer<typeof importMemorySchema>;
