/** A pattern and its replacement, as in `String.replace`. */
export type Rewrite = [RegExp, string];

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
