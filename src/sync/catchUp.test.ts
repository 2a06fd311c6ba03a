import { QueryObserver } from '@tanstack/react-query';

import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './socketClient';
import { buildConversation, buildMessage } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createFakeServer } from '../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../test/fakeServer/defineRoute';
import {
  enqueueMessage,
  getBodies,
  getCachedMessages,
  openThread,
} from '../../test/runtimeHelpers';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { getConversationListQuery, getInboxCountsQuery } from '../api/conversations';
import { flattenPages } from '../api/pages';
import { isOnline } from '../stores/syncStatus';

const conversation = buildConversation();
const transferredConversation = buildConversation();

async function startApp() {
  const server = createFakeServer({ conversations: [conversation, transferredConversation] });
  const phone = createFakePhone(server);
  const { runtime } = await phone.launchSignedIn();
  await openThread(runtime, conversation.id);
  await jest.advanceTimersByTimeAsync(100);

  function publishMessage(body) {
    const message = buildMessage({ conversation_id: conversation.id, body });
    server.publishEvent({ type: 'message.new', data: message });
    return message;
  }
  const getCachedBodies = () => getBodies(getCachedMessages(runtime, conversation.id));
  return { server, phone, runtime, publishMessage, getCachedBodies };
}

function getLastSyncQuery(server) {
  return server.requests.findLast(({ line }) => line === 'GET /sync').query;
}

test('fills a gap behind a live message after the first catch-up times out', async () => {
  const { server, runtime, publishMessage, getCachedBodies } = await startApp();
  publishMessage('1');
  server.socket.dropSilently();
  publishMessage('2');
  server.failNextRequest(/GET \/sync/, 'timeout');
  runtime.socket.openConnection();
  await jest.advanceTimersByTimeAsync(100);
  publishMessage('3');

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2000);

  expect(getCachedBodies()).toEqual(['1', '2', '3']);
});

test('catches up on returning to the foreground with a dead socket', async () => {
  const { server, phone, publishMessage, getCachedBodies } = await startApp();
  phone.setForeground(false);
  server.socket.dropSilently();
  publishMessage('Missed');

  phone.setForeground(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(getCachedBodies()).toEqual(['Missed']);
});

test('reconnects when a heartbeat is not answered', async () => {
  const { server } = await startApp();
  server.socket.dropSilently();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

  expect(server.socket.getConnectionCount()).toBe(2);
});

test('counts an unreachable server as offline', async () => {
  const { server, runtime } = await startApp();

  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(100);

  expect(isOnline(runtime.syncStatus.getState())).toBe(false);
});

test('leaves the cache equal to a fresh fetch after edits, reactions, deletions and a transfer', async () => {
  const { server, phone, runtime, publishMessage } = await startApp();
  const [edited, reacted, deleted] = ['a', 'b', 'c'].map(publishMessage);
  await jest.advanceTimersByTimeAsync(5000);
  phone.setAirplaneMode(true);
  for (const message of [
    { ...edited, body: 'Edited' },
    { ...reacted, reactions: [{ emoji: '👍', user_id: null }] },
    { ...deleted, body: null, deleted_at: new Date().toISOString() },
  ]) {
    server.publishEvent({ type: 'message.updated', data: { ...message, version: 2 } });
  }
  server.publishEvent({
    type: 'entity.removed',
    data: { entity_type: 'conversation.updated', id: transferredConversation.id },
  });

  phone.setAirplaneMode(false);
  await jest.advanceTimersByTimeAsync(100);

  const freshApp = await createFakePhone(server).launchSignedIn();
  await jest.advanceTimersByTimeAsync(5000);
  const readCache = (source) => [
    flattenPages(
      source.queryClient.getQueryData(
        getConversationListQuery(source.client, { tab: 'mine' }).queryKey,
      ),
    ),
    getCachedMessages(source, conversation.id),
    getCachedMessages(source, transferredConversation.id),
  ];
  expect(readCache(runtime)).toEqual(readCache(freshApp.runtime));
});

test('keeps an event that arrives while an older response is in flight', async () => {
  const server = createFakeServer({ conversations: [conversation] });
  const phone = createFakePhone(server, {
    fetch: async (url, init) => {
      const response = await server.fetch(url, init);
      if (url.includes('/messages')) await new Promise((resolve) => setTimeout(resolve, 500));
      return response;
    },
  });
  const { runtime } = await phone.launchSignedIn();
  void openThread(runtime, conversation.id);
  await jest.advanceTimersByTimeAsync(100);

  const message = buildMessage({ conversation_id: conversation.id });
  server.publishEvent({ type: 'message.new', data: message });
  await jest.advanceTimersByTimeAsync(500);

  expect(getCachedMessages(runtime, conversation.id)).toEqual([message]);
});

test('keeps a row in its list when an older version of it arrives late', async () => {
  const { server, runtime } = await startApp();
  await jest.advanceTimersByTimeAsync(5000);
  const olderVersion = { ...conversation, version: 0, status: 'resolved' } as const;

  server.socket.emitFrame({ type: 'conversation.updated', data: olderVersion });
  await jest.advanceTimersByTimeAsync(100);

  const { queryKey } = getConversationListQuery(runtime.client, { tab: 'mine' });
  expect(flattenPages(runtime.queryClient.getQueryData(queryKey))).toContainEqual(conversation);
});

test('makes one request for a burst of 200 events', async () => {
  const { server, runtime } = await startApp();
  new QueryObserver(runtime.queryClient, getInboxCountsQuery(runtime.client)).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(5000);
  server.requests.length = 0;

  for (let version = 2; version < 202; version += 1) {
    server.publishEvent({ type: 'conversation.updated', data: { ...conversation, version } });
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.requests.map(({ line }) => line)).toEqual(['GET /conversations/counts']);
});

test('sends the position of the latest socket event after a restart', async () => {
  const { server, phone, publishMessage } = await startApp();
  publishMessage('Hello');
  await jest.advanceTimersByTimeAsync(100);

  const { runtime } = await phone.launchSignedIn();
  await runtime.catchUp();

  expect(getLastSyncQuery(server).get('position')).toBe('1');
});

describe('an expired cursor', () => {
  test('discards the position', async () => {
    const { server, runtime, publishMessage } = await startApp();
    publishMessage('Hello');
    await jest.advanceTimersByTimeAsync(100);
    server.failNextRequest(/GET \/sync/, buildErrorResponse(410, 'cursor_expired'));

    await runtime.catchUp();

    expect(getLastSyncQuery(server).has('position')).toBe(false);
  });

  test('discards cached threads', async () => {
    const { server, runtime } = await startApp();
    server.failNextRequest(/GET \/sync/, buildErrorResponse(410, 'cursor_expired'));

    await runtime.catchUp();

    expect(getCachedMessages(runtime, conversation.id)).toBeUndefined();
  });

  test('is followed by a new prefetch of the own threads', async () => {
    const { server, runtime, publishMessage, getCachedBodies } = await startApp();
    publishMessage('Hello');
    await jest.advanceTimersByTimeAsync(5000);
    server.failNextRequest(/GET \/sync/, buildErrorResponse(410, 'cursor_expired'));

    await runtime.catchUp();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getCachedBodies()).toEqual(['Hello']);
  });

  test('keeps the queue', async () => {
    const { server, phone, runtime } = await startApp();
    phone.setAirplaneMode(true);
    await enqueueMessage(runtime, conversation.id, 'Queued');
    server.failNextRequest(/GET \/sync/, buildErrorResponse(410, 'cursor_expired'));

    phone.setAirplaneMode(false);
    await jest.advanceTimersByTimeAsync(100);

    expect(getBodies(server.data.messages)).toEqual(['Queued']);
  });
});
