import { buildConversation, buildMessage, buildUser } from '../../test/factories';
import { createFakePhone } from '../../test/fakePhone';
import { createFakeServer } from '../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../test/fakeServer/defineRoute';
import { enqueueMessage, getBodies, openThread } from '../../test/runtimeHelpers';

const conversation = buildConversation();

async function startApp() {
  const messages = [buildMessage({ conversation_id: conversation.id, body: 'Hello' })];
  const server = createFakeServer({ conversations: [conversation], messages });
  const phone = createFakePhone(server);
  return { server, phone, ...(await phone.launchSignedIn()) };
}

async function sendWithRefusal({ server, runtime }, status, code) {
  server.failNextRequest(/^POST/, buildErrorResponse(status, code));
  await enqueueMessage(runtime, conversation.id, 'Unsent');
  await jest.advanceTimersByTimeAsync(100);
}

test('signing out erases the cache, queue and drafts', async () => {
  const { phone, auth, runtime } = await startApp();
  await openThread(runtime, conversation.id);
  await runtime.cache.flushChanges();
  phone.setAirplaneMode(true);
  await enqueueMessage(runtime, conversation.id, 'Unsent');
  runtime.drafts.updateDraft(conversation.id, { text: 'Draft' });

  await auth.signOut();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('signs a disabled user out with the reason', async () => {
  const app = await startApp();

  await sendWithRefusal(app, 403, 'user_disabled');

  expect(app.auth.store.getState()).toMatchObject({
    runtime: undefined,
    sessionError: { code: 'user_disabled' },
  });
});

test('stays signed in after any other 403', async () => {
  const app = await startApp();

  await sendWithRefusal(app, 403, 'forbidden');

  expect(app.auth.store.getState().runtime).toBeDefined();
});

test('sends the queue of an expired session when the same user signs in again', async () => {
  const app = await startApp();
  await sendWithRefusal(app, 401, 'unauthenticated');

  await app.phone.launchSignedIn();
  await jest.advanceTimersByTimeAsync(100);

  expect(getBodies(app.server.data.messages)).toEqual(['Hello', 'Unsent']);
});

test('hides the queue of an expired session from another user', async () => {
  const app = await startApp();
  await sendWithRefusal(app, 401, 'unauthenticated');
  app.server.data.user = buildUser();

  await app.phone.launchSignedIn();
  await jest.advanceTimersByTimeAsync(100);

  expect(getBodies(app.server.data.messages)).toEqual(['Hello']);
});

test('revokes a session that was signed out offline once the network returns', async () => {
  const { server, phone, auth } = await startApp();
  phone.setAirplaneMode(true);
  await auth.signOut();
  await jest.advanceTimersByTimeAsync(100);

  phone.setAirplaneMode(false);
  await jest.advanceTimersByTimeAsync(100);

  expect(server.requests.filter(({ line }) => line === 'POST /auth/logout')).toHaveLength(1);
});
