/** Returns a copy of `items` that contains `item` exactly once, or not at all. */
export function setMembership<Item>(items: readonly Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter(other => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

/** Returns a sorted copy. The sort is stable. */
export function sortBy<Item>(items: readonly Item[], getRank: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}
