import type { InfiniteData } from '@tanstack/react-query';

import {
  type Entity,
  isOlderVersion,
  mapChanged,
  removeRecord,
  upsertRecord,
} from '../lib/records';

export type Page<Item> = { items: Item[]; next_cursor: string | null };
export type Pages<Item> = InfiniteData<Page<Item>>;

export const cursorPagination = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>) => page.next_cursor,
};

/** Live updates add records to the first page, so callers sort the result. */
export function flattenPages<Item extends Entity>(data: Pages<Item>): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of data.pages.flatMap((page) => page.items)) {
    const duplicate = itemsById.get(item.id);
    if (!duplicate || isOlderVersion(duplicate, item)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

// The functions below return the same object when nothing changes.

export function updatePages<PageType>(
  data: InfiniteData<PageType>,
  updatePage: (page: PageType, pageIndex: number) => PageType,
): InfiniteData<PageType> {
  const pages = mapChanged(data.pages, updatePage);
  return pages === data.pages ? data : { ...data, pages };
}

export function mapPageItems<Item>(data: Pages<Item>, update: (item: Item) => Item): Pages<Item> {
  return updateItems(data, (items) => mapChanged(items, update));
}

export function upsertInPages<Item extends Entity>(data: Pages<Item>, record: Item): Pages<Item> {
  const index = data.pages.findIndex((page) => page.items.some((item) => item.id === record.id));
  return updateItems(data, (items, pageIndex) =>
    pageIndex === Math.max(index, 0) ? upsertRecord(items, record) : items,
  );
}

export function removeFromPages<Item extends Entity>(data: Pages<Item>, id: string): Pages<Item> {
  return updateItems(data, (items) => removeRecord(items, id));
}

function updateItems<Item>(
  data: Pages<Item>,
  update: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> {
  return updatePages(data, (page, pageIndex) => {
    const items = update(page.items, pageIndex);
    return items === page.items ? page : { ...page, items };
  });
}
