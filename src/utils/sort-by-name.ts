const COMBINING_MARKS = /[\u0300-\u036f]/g;

function toSortKey(name: string): string {
  return name.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Compares precomputed keys, because in Hermes each Intl.Collator call enters the platform. */
export function sortByName<Item>(
  items: Item[],
  getName: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, key: toSortKey(getName(item)) }))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({ item }) => item);
}
