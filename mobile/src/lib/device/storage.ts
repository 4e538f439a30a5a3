import type * as z from "zod";

/** Parses a stored JSON document. Returns null if `json` is absent, malformed or fails `schema`. */
export function parseStoredJson<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
