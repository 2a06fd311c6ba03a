import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import type { ChangeEvent } from '../../api/sync';
import type { Schemas } from '../../api/types';
import { type Entity, removeRecord, upsertRecord } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

/** The small collections that are cached whole, as one array each. */
const collectionKeys: Partial<Record<Schemas['EventType'], QueryKey>> = {
  'connection.status': queryKeys.connections,
  presence: queryKeys.users,
  'professional.updated': queryKeys.professionals,
  'queue.updated': queryKeys.queues,
  'quick_reply.updated': queryKeys.quickReplies,
  'stage.updated': queryKeys.stages,
  'sticker.updated': queryKeys.stickers,
  'tag.updated': queryKeys.tags,
  'template.updated': queryKeys.templates,
  'user.updated': queryKeys.users,
};

export function applyCollectionEvent(cache: CacheWriter, event: ChangeEvent): void {
  if (event.type === 'company.updated') {
    cache.updateQueries(queryKeys.company, () => event.data);
  } else if (event.type === 'entity.removed') {
    const key = collectionKeys[event.data.entity_type];
    if (key) cache.updateQueries<Entity[]>(key, (items) => removeRecord(items, event.data.id));
  } else {
    const key = collectionKeys[event.type];
    if (key)
      cache.updateQueries<Entity[]>(key, (items) => upsertRecord(items, event.data as Entity));
  }
}
