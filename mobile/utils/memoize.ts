const MAX_CACHE_SIZE = 500;

/** Caches the results of a pure one-argument function. The cache is cleared when it reaches MAX_CACHE_SIZE. */
export function memoize<Argument, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new Map<Argument, Result>();
  return (argument) => {
    const cachedResult = cache.get(argument);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(argument);
    cache.set(argument, result);
    return result;
  };
}
