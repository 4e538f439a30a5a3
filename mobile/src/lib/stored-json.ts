import { parseJson } from "@rotapin/core/text/json";
import type * as z from "zod";

/** Parses a stored JSON document. Returns null if `json` is absent, malformed or fails `schema`. */
export function parseStoredJson<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  return json === null ? null : (schema.safeParse(parseJson(json)).data ?? null);
}
