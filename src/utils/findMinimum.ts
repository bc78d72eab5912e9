/** Returns the first item of the lowest cost below `maxCost`. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
  maxCost = Infinity,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = maxCost;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
