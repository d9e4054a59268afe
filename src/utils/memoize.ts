/**
 * Remembers a result for as long as its argument lives. Rows and collections are never changed
 * in place, so a remembered result cannot go stale.
 */
export function memoize<
  Input extends object,
  Result extends NonNullable<unknown>,
>(compute: (input: Input) => Result): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return input => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
