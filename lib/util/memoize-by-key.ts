/** Results are kept for as long as the returned function is. */
export function memoizeByKey<Args extends unknown[], Output>(
  getKey: (...args: Args) => string,
  compute: (...args: Args) => Output,
): (...args: Args) => Output {
  const cache = new Map<string, Output>();
  return (...args) => {
    const key = getKey(...args);
    const output = cache.get(key) ?? compute(...args);
    cache.set(key, output);
    return output;
  };
}
