import { updateEmbeddedContact } from './embeddedContact';
import { type Deal, type DealFilter, matchesDealFilter } from '../../api/deals';
import { mapPageItems, type Pages, removeFromPages, upsertInPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getRemovedId } from '../../api/sync';
import { isOlderVersion, replaceIfOlder } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

export function applyDealEvent(cache: CacheWriter, event: ChangeEvent): void {
  if (event.type === 'deal.updated') storeDeal(cache, event.data);

  if (event.type === 'contact.updated') {
    const update = (deal: Deal) => updateEmbeddedContact(deal, event.data);
    cache.updateQueries(queryKeys.deal, update);
    cache.updateQueries<Pages<Deal>>(queryKeys.dealLists, (pages) => mapPageItems(pages, update));
  }

  const removedId = getRemovedId(event, 'deal.updated');
  if (removedId) {
    cache.updateQueries<Pages<Deal>>(queryKeys.dealLists, (pages) =>
      removeFromPages(pages, removedId),
    );
    cache.removeQueries([...queryKeys.deal, removedId]);
    cache.refreshQueries(queryKeys.dealTotals);
  }
}

function storeDeal(cache: CacheWriter, deal: Deal): void {
  // A socket frame can arrive after the response to a later move.
  const previous = cache.findDeal(deal.id);
  if (previous && isOlderVersion(deal, previous)) return;

  cache.updateQueries<Deal>([...queryKeys.deal, deal.id], (current) =>
    replaceIfOlder(current, deal),
  );
  cache.updateQueries<Pages<Deal>>(queryKeys.dealLists, (pages, [, filter]) =>
    matchesDealFilter(deal, filter as DealFilter)
      ? upsertInPages(pages, deal)
      : removeFromPages(pages, deal.id),
  );
  cache.refreshQueries(queryKeys.dealTotals);
}
