/** A sorted copy. Each key is worked out once, and equal items keep their order. */
export function sortBy<T, Key extends string | number>(
  items: readonly T[],
  keyOf: (item: T) => Key,
  direction: 'ascending' | 'descending' = 'ascending',
): T[] {
  const after = direction === 'ascending' ? 1 : -1;
  return items
    .map(item => ({ item, key: keyOf(item) }))
    .sort(({ key: a }, { key: b }) => {
      if (a === b) {
        return 0;
      }
      return a > b ? after : -after;
    })
    .map(({ item }) => item);
}
