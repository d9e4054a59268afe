/** Gives a row the values that it lacks. The row itself, if there are none to give. */
export function fillGaps<Row extends object, Key extends keyof Row>(
  row: Row,
  source: Partial<Pick<Row, Key>>,
  keys: readonly Key[],
): Row {
  return keys.reduce(
    (filled, key) =>
      !row[key] && source[key] ? { ...filled, [key]: source[key] } : filled,
    row,
  );
}

/** Changes to one collection. Rows keep their place, and untouched ones their identity. */
export function createChanges<Row>(rows: readonly Row[]) {
  const replaced = new Map<Row, Row>();
  return {
    update(row: Row, change: (latest: Row) => Row): void {
      const changed = change(replaced.get(row) ?? row);
      if (changed !== row) {
        replaced.set(row, changed);
      }
    },
    count: () => replaced.size,
    followedBy(added: Row[]): readonly Row[] {
      const kept =
        replaced.size === 0 ? rows : rows.map(row => replaced.get(row) ?? row);
      return added.length === 0 ? kept : kept.concat(added);
    },
  };
}
