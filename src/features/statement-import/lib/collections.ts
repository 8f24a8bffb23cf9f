/** Groups `items` under each of their keys, in the order of `items`. */
export function groupByKeys<Item, Key>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly Key[],
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

export function countWhere<Item>(items: readonly Item[], predicate: (item: Item) => boolean) {
  return items.reduce((count, item) => count + Number(predicate(item)), 0);
}

/** Returns a function that gives the number of `items` with a key. */
export function countBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
  const counts = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return (key: Key) => counts.get(key) ?? 0;
}
