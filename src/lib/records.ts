export type Entity = { id: string; version?: number };

export function isOlderVersion(candidate: Entity, current: Entity): boolean {
  return (candidate.version ?? 0) < (current.version ?? 0);
}

/** Returns `record` if it is a newer version of `current`, and otherwise `current`. */
export function replaceIfOlder<Item extends Entity>(current: Item, record: Item): Item {
  return current.id === record.id && isOlderVersion(current, record) ? record : current;
}

/** Returns the same array when it already holds a newer version of the record. */
export function upsertRecord<Item extends Entity>(items: Item[], record: Item): Item[] {
  const current = items.find((item) => item.id === record.id);
  if (!current) return [...items, record];
  if (isOlderVersion(record, current)) return items;
  return items.map((item) => (item === current ? record : item));
}

export function removeRecord<Item extends Entity>(items: Item[], id: string): Item[] {
  return items.some((item) => item.id === id) ? items.filter((item) => item.id !== id) : items;
}

/** Like map, but returns the same array when no item changes. */
export function mapChanged<Item>(
  items: Item[],
  update: (item: Item, index: number) => Item,
): Item[] {
  const updatedItems = items.map(update);
  return updatedItems.some((item, index) => item !== items[index]) ? updatedItems : items;
}
