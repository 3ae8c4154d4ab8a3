/** Caches the results of `compute` by argument identity. The cache is never evicted. */
export function memoize<Argument, Result extends string | object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new Map<Argument, Result>();
  return (argument) => {
    const cachedResult = cache.get(argument);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(argument);
    cache.set(argument, result);
    return result;
  };
}
