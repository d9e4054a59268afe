interface Row {
  readonly id: string;
}

/** Replaces the row that has the same id, or adds it at the end. */
export function putRow<T extends Row>(
  rows: readonly T[],
  row: T,
): readonly T[] {
  const { id } = row;
  const index = rows.findIndex(other => other.id === id);
  if (rows[index] === row) {
    return rows;
  }
  const next = rows.slice();
  next[index < 0 ? rows.length : index] = row;
  return next;
}

export const dropRow = <T extends Row>(
  rows: readonly T[],
  id: string,
): readonly T[] => rows.filter(row => row.id !== id);

/** Groups in order of first appearance. Items whose key is undefined are left out. */
export function groupInto<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key | undefined,
): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  items.forEach(item => {
    const key = keyOf(item);
    if (key === undefined) {
      return;
    }
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

/** For a few long lists, many times faster than `flat`. */
export const flatten = <T>(lists: (readonly T[])[]) =>
  ([] as T[]).concat(...lists);
