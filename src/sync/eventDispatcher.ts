import { notifyManager, type QueryClient } from '@tanstack/react-query';

import type { CacheWriter } from './cacheWriter';
import type { ChangeEvent } from '../api/sync';
import { eventHandlers } from './handlers/eventHandlers';

export type EventDispatcher = ReturnType<typeof createEventDispatcher>;

/**
 * Applies events to the cache. A response can be older than an event that arrived while it was in
 * flight, so such events are applied again after the response.
 */
export function createEventDispatcher(
  queryClient: QueryClient,
  cache: CacheWriter,
  onApplied: (events: ChangeEvent[]) => void,
) {
  const eventsByRequest = new Map<object, ChangeEvent[]>();

  function runHandlers(events: ChangeEvent[]): void {
    notifyManager.batch(() => {
      for (const event of events) {
        for (const handleEvent of eventHandlers) handleEvent(cache, event);
      }
    });
  }

  function applyEvents(events: ChangeEvent[]): void {
    for (const recordedEvents of eventsByRequest.values()) recordedEvents.push(...events);
    runHandlers(events);
    onApplied(events);
  }

  function takeRecordedEvents(request: object): ChangeEvent[] {
    const events = eventsByRequest.get(request) ?? [];
    eventsByRequest.delete(request);
    return events;
  }

  async function applyResponse<Result>(
    request: Promise<Result>,
    getEvents: (result: Result) => ChangeEvent[],
  ): Promise<Result> {
    eventsByRequest.set(request, []);
    try {
      const result = await request;
      applyEvents([...getEvents(result), ...takeRecordedEvents(request)]);
      return result;
    } finally {
      eventsByRequest.delete(request);
    }
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'removed' && query.state.fetchStatus !== 'idle') {
      eventsByRequest.set(query, eventsByRequest.get(query) ?? []);
    } else if (eventsByRequest.has(query)) {
      runHandlers(takeRecordedEvents(query));
    }
  });

  return { applyEvents, applyResponse };
}
