export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    getOrCreate(groups, getKey(item), () => []).push(item);
  }
  return groups;
}

/** Partitions `items` into the connected components of the symmetric relation `isLinked`. */
export function groupLinkedItems<Item>(
  items: readonly Item[],
  isLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  const ungroupedItems = new Set(items);
  const groups = [];
  for (const firstItem of ungroupedItems) {
    ungroupedItems.delete(firstItem);
    const group = [firstItem];
    // The loop also visits the members that it appends.
    for (const member of group) {
      for (const item of ungroupedItems) {
        if (isLinked(member, item)) {
          ungroupedItems.delete(item);
          group.push(item);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}

export function getConsecutivePairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}
