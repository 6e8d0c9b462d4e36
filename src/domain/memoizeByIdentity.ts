/** Caches the result for each immutable `key` object, until that object is garbage-collected. */
export function memoizeByIdentity<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();

  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}
