import { MAX_PRINTED_TEXT_LENGTH } from "@rotapin/core/schemas/import-memory";

/** Truncates text from a file, and removes what PostgreSQL rejects: NULs and unpaired surrogates. */
export function toStorableText(text: string, maxLength = MAX_PRINTED_TEXT_LENGTH): string {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\0\p{Surrogate}]/gu, "")
    .trim();
}
