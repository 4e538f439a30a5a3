/** Returns undefined for malformed JSON, so that a schema rejects it like any invalid value. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
