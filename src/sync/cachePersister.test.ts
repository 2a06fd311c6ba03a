import { buildConversation, buildMessage } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createFakeServer } from '../../test/fakeServer/createFakeServer';
import { enqueueMessage, getCachedMessages, openThread } from '../../test/runtimeHelpers';

const conversations = [buildConversation(), buildConversation()];
const [olderId, newerId] = conversations.map(({ id }) => id);
const messages = conversations.map(({ id }) => buildMessage({ conversation_id: id }));

/** Opens two threads and then goes offline. */
async function startApp() {
  const phone = createFakePhone(createFakeServer({ conversations, messages }));
  const app = await phone.launchSignedIn();
  for (const { id } of conversations) {
    await openThread(app.runtime, id);
    await jest.advanceTimersByTimeAsync(300);
  }
  phone.setAirplaneMode(true);
  return { phone, ...app };
}

function getCachedThreadIds(runtime) {
  return [olderId, newerId].filter((id) => getCachedMessages(runtime, id));
}

test('restores opened threads on a cold start offline', async () => {
  const { phone } = await startApp();

  const { runtime } = await phone.launchSignedIn();

  expect(getCachedMessages(runtime, olderId)).toEqual([messages[0]]);
});

test('loses only the corrupt entry', async () => {
  const { phone } = await startApp();
  const corruptKey = [...phone.storage.values.keys()].find((key) => key.includes(olderId));
  phone.storage.values.set(corruptKey, '{"formatVersion":1,"val');

  const { runtime } = await phone.launchSignedIn();

  expect(getCachedThreadIds(runtime)).toEqual([newerId]);
});

test('evicts the least recently used entry beyond the size limit', async () => {
  const { runtime, preferences } = await startApp();

  preferences.setState({ cacheLimitMb: (runtime.cache.store.getState().sizeBytes - 1) / 2 ** 20 });
  await runtime.cache.flushChanges();

  expect(getCachedThreadIds(runtime)).toEqual([newerId]);
});

describe('after a restart with full storage and two queued messages', () => {
  async function restartWithFullStorage() {
    const { phone, runtime } = await startApp();
    await enqueueMessage(runtime, newerId, 'First');
    await enqueueMessage(runtime, newerId, 'Second');
    phone.storage.markAsFull();
    return { phone, ...(await phone.launchSignedIn()) };
  }

  test('stores a third message', async () => {
    const { phone, runtime } = await restartWithFullStorage();

    await enqueueMessage(runtime, newerId, 'Third');

    const { items } = (await phone.launchSignedIn()).runtime.queue.store.getState();
    expect(items.map(({ payload }) => payload.body.body)).toEqual(['First', 'Second', 'Third']);
  });

  test('keeps the most recent history while making room', async () => {
    const { runtime } = await restartWithFullStorage();

    await enqueueMessage(runtime, newerId, 'Third');

    expect(getCachedThreadIds(runtime)).toEqual([newerId]);
  });
});
