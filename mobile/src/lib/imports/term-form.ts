import { localTimeSchema } from "@rotapin/core/schemas/common";
import { termTextSchema, type Term } from "@rotapin/core/schemas/import-memory";
import * as z from "zod";

const fieldsSchema = z.object({ text: termTextSchema, start: z.string(), end: z.string() });

/** Validates only the time fields that the chosen meaning shows. A word's time is in `end`. */
export const termFormSchema = z
  .discriminatedUnion("meaning", [
    fieldsSchema.extend({
      meaning: z.literal("shift"),
      start: localTimeSchema,
      end: localTimeSchema,
    }),
    fieldsSchema.extend({ meaning: z.literal("time"), end: localTimeSchema }),
    fieldsSchema.extend({ meaning: z.literal("dayOff") }),
  ])
  .transform(({ meaning, text, start, end }): Term => {
    if (meaning === "time") return { kind: "word", text, time: end };
    return { kind: "code", text, times: meaning === "shift" ? { start, end } : null };
  });
export type TermFormValues = z.input<typeof termFormSchema>;

export function getEmptyTermValues(kind: Term["kind"] = "code", text = ""): TermFormValues {
  return { meaning: kind === "word" ? "time" : "shift", text, start: "", end: "" };
}

export function toTermValues(term: Term): TermFormValues {
  const values = getEmptyTermValues(term.kind, term.text);
  if (term.kind === "word") return { ...values, end: term.time };
  return term.times ? { ...values, ...term.times } : { ...values, meaning: "dayOff" };
}
