import fc from 'fast-check';

import { buildConversation } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createFakeServer } from '../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../test/fakeServer/defineRoute';
import { enqueueMessage, getBodies } from '../../test/runtimeHelpers';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { canDeleteItem } from '../stores/outboundQueue';

const SEND_REQUEST = /^POST .*\/messages$/;

const conversation = buildConversation();
const otherConversation = buildConversation();

async function startApp() {
  const server = createFakeServer({ conversations: [conversation, otherConversation] });
  const phone = createFakePhone(server);
  const { runtime } = await phone.launchSignedIn();
  const getItems = () => runtime.queue.store.getState().items;
  return { server, phone, runtime, getItems };
}

test('sends messages written offline in order once the network returns', async () => {
  const { server, phone, runtime } = await startApp();
  phone.setAirplaneMode(true);
  await enqueueMessage(runtime, conversation.id, 'First');
  await enqueueMessage(runtime, conversation.id, 'Second');

  phone.setAirplaneMode(false);
  await jest.advanceTimersByTimeAsync(100);

  expect(getBodies(server.data.messages)).toEqual(['First', 'Second']);
});

test('settles a send whose response was lost on the next launch, without a duplicate', async () => {
  const { server, phone, runtime } = await startApp();
  server.failNextRequest(SEND_REQUEST, 'lostResponse');
  await enqueueMessage(runtime, conversation.id, 'Hello');
  await jest.advanceTimersByTimeAsync(100);

  const relaunched = await phone.launchSignedIn();
  await jest.advanceTimersByTimeAsync(100);

  expect(relaunched.runtime.queue.store.getState().items).toEqual([]);
  expect(server.requests.filter(({ line }) => SEND_REQUEST.test(line))).toHaveLength(1);
});

test('does not allow deleting a message after its request timed out', async () => {
  const { server, runtime, getItems } = await startApp();
  server.failNextRequest(SEND_REQUEST, 'timeout');
  await enqueueMessage(runtime, conversation.id, 'Hello');

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 100);

  expect(getItems().map((item) => [item.state, canDeleteItem(item)])).toEqual([['queued', false]]);
});

test('sends to another conversation while one request is slow', async () => {
  const { server, runtime } = await startApp();
  server.failNextRequest(SEND_REQUEST, 'timeout');
  await enqueueMessage(runtime, conversation.id, 'Slow');

  await enqueueMessage(runtime, otherConversation.id, 'Quick');
  await jest.advanceTimersByTimeAsync(100);

  expect(getBodies(server.data.messages)).toEqual(['Quick']);
});

test('fails a message that exceeds the size limit of a proxy instead of retrying it', async () => {
  const { server, runtime, getItems } = await startApp();
  server.failNextRequest(SEND_REQUEST, new Response('<h1>413</h1>', { status: 413 }));

  await enqueueMessage(runtime, conversation.id, 'Hello');
  await jest.advanceTimersByTimeAsync(100);

  expect(getItems()).toMatchObject([
    { state: 'failed', failureReason: 'This is too large to send.' },
  ]);
});

test.each([
  ['does not report the removal of a deleted tag', { removed_ids: ['deleted-tag'] }, 0],
  ['reports the addition of a deleted tag', { added_ids: ['deleted-tag'] }, 1],
])('%s', async (_title, body, expectedRefusalCount) => {
  const { server, runtime, getItems } = await startApp();
  const reasons = [];
  runtime.sender.subscribeToRefusals((_item, reason) => reasons.push(reason));
  server.failNextRequest(/^PATCH .*\/tags$/, buildErrorResponse(404, 'not_found'));

  const payload = { conversationId: conversation.id, body };
  await runtime.sender.enqueueOperation({ type: 'updateTags', payload });
  await jest.advanceTimersByTimeAsync(100);

  expect(getItems()).toEqual([]);
  expect(reasons).toHaveLength(expectedRefusalCount);
});

test('reports no refusal when a sent message cannot be deleted from storage', async () => {
  const { server, phone, runtime } = await startApp();
  jest.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('disk I/O error'));
  const refusalReasons = [];
  runtime.sender.subscribeToRefusals((_item, reason) => refusalReasons.push(reason));

  await enqueueMessage(runtime, conversation.id, 'First');
  await enqueueMessage(runtime, conversation.id, 'Second');
  await jest.advanceTimersByTimeAsync(100);

  expect(getBodies(server.data.messages)).toEqual(['First', 'Second']);
  expect(refusalReasons).toEqual([]);
});

describe('after a refused message', () => {
  async function startWithRefusedMessage() {
    const app = await startApp();
    app.server.failNextRequest(SEND_REQUEST, buildErrorResponse(409, 'window_closed'));
    await enqueueMessage(app.runtime, conversation.id, 'Refused');
    await jest.advanceTimersByTimeAsync(100);
    return app;
  }

  test('keeps the message with the reason', async () => {
    const { getItems } = await startWithRefusedMessage();

    expect(getItems()).toMatchObject([
      { state: 'failed', failureReason: 'The 24-hour window has closed.' },
    ]);
  });

  test('sends later messages', async () => {
    const { server, runtime } = await startWithRefusedMessage();

    await enqueueMessage(runtime, conversation.id, 'Later');
    await jest.advanceTimersByTimeAsync(100);

    expect(getBodies(server.data.messages)).toEqual(['Later']);
  });

  test('holds a resolve back until the message is retried', async () => {
    const { server, runtime, getItems } = await startWithRefusedMessage();
    const payload = { conversationId: conversation.id, body: {} };
    await runtime.sender.enqueueOperation({ type: 'resolveConversation', payload });
    await jest.advanceTimersByTimeAsync(100);

    await runtime.sender.retryItem(getItems()[0]);
    await jest.advanceTimersByTimeAsync(100);

    expect(server.data.changeLog.map(({ type }) => type)).toEqual([
      'message.new',
      'conversation.updated',
    ]);
  });
});

test('stores each message once and in order under random faults and restarts', async () => {
  // The seed below does not cover the jitter of the retry delays.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const conversationIds = [conversation.id, otherConversation.id];
  const faults = ['offline', 'online', 'lostResponse', 'timeout', 'serverError', 'restart'];
  const step = fc.record({
    action: fc.oneof(fc.constantFrom(...conversationIds), fc.constantFrom(...faults)),
    delayMs: fc.constantFrom(undefined, 0, 700, 16_000),
  });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      const { server, phone, ...app } = await startApp();
      const expectedRequests = [];
      for (const [index, { action, delayMs }] of steps.entries()) {
        if (action === 'offline' || action === 'online')
          phone.setAirplaneMode(action === 'offline');
        else if (action === 'lostResponse' || action === 'timeout')
          server.failNextRequest(SEND_REQUEST, action);
        else if (action === 'serverError')
          server.failNextRequest(/./, buildErrorResponse(503, 'internal_error'));
        else if (action === 'restart') app.runtime = (await phone.launchSignedIn()).runtime;
        else {
          await enqueueMessage(app.runtime, action, String(index));
          expectedRequests.push({
            line: `POST /conversations/${action}/messages`,
            body: { body: String(index) },
          });
        }
        if (delayMs !== undefined) await jest.advanceTimersByTimeAsync(delayMs);
      }

      phone.setAirplaneMode(false);
      await jest.advanceTimersByTimeAsync(steps.length * 20_000);
      phone.setAirplaneMode(true);

      const groupByConversation = (requests) =>
        conversationIds.map((id) =>
          requests.filter(({ line }) => SEND_REQUEST.test(line) && line.includes(id)),
        );
      expect(groupByConversation(server.requests)).toMatchObject(
        groupByConversation(expectedRequests),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
