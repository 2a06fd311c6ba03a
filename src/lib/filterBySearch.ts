import { normalizeSearchText } from './searchText';

/** Keeps the items whose text has every word of `search`, in any order. */
export function filterBySearch<Item>(
  items: readonly Item[],
  search: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeSearchText(search).split(' ');
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
