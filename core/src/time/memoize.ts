// The inputs come from users, so the cache of a long-running server must not grow without bound.
export const MAX_CACHE_SIZE = 10_000;

/** Caches a pure function's results by its arguments, which must not contain a line break. */
export function memoizeConversion<Inputs extends (string | number)[]>(
  convert: (...inputs: Inputs) => string,
): (...inputs: Inputs) => string {
  const cache = new Map<string, string>();
  return (...inputs) => {
    const key = inputs.join("\n");
    let output = cache.get(key);
    if (output === undefined) {
      output = convert(...inputs);
      if (cache.size === MAX_CACHE_SIZE) cache.clear();
      cache.set(key, output);
    }
    return output;
  };
}
