import { randomUUID } from 'node:crypto';

import { MAX_CACHE_SIZE_BYTES } from './downloadCache';
import { CLEANUP_DELAY_MS } from './mediaLibrary';
import { buildConversation } from '../../../test/factories';
import { createFakePhone } from '../../../test/fakePhone';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { createMediaRoutes } from '../../../test/fakeServer/mediaRoutes';
import { buildMedia, buildPickedFile } from '../../../test/mediaFactories';
import type { Media } from '../../api/media';
import type { Runtime } from '../runtime';

const conversation = buildConversation();

async function launchPhone(storedMedia: Media[] = []) {
  const server = createFakeServer({ conversations: [conversation] });
  server.addRoutes(createMediaRoutes(storedMedia));
  const phone = createFakePhone(server);
  return { server, phone, storedMedia, ...(await phone.launchSignedIn()) };
}

async function enqueueDocument({ mediaLibrary, sender }: Runtime, caption?: string) {
  const media = await mediaLibrary.importFile(buildPickedFile());
  const body = { client_id: randomUUID(), type: media.type, body: caption };
  await sender.enqueueOperation({
    type: 'sendMessage',
    payload: { conversationId: conversation.id, body, media },
  });
  return media;
}

async function cancelStalledUpload(caption?: string) {
  const { server, runtime } = await launchPhone();
  server.failNextRequest(/POST \/media/, 'timeout');
  const media = await enqueueDocument(runtime, caption);
  await jest.advanceTimersByTimeAsync(1000);
  await runtime.mediaLibrary.cancelUpload(media.id);
  await jest.advanceTimersByTimeAsync(2 * CLEANUP_DELAY_MS);
  return { server, queueItems: runtime.queue.store.getState().items };
}

test('drops a message without a caption when its upload is cancelled', async () => {
  const { server, queueItems } = await cancelStalledUpload();

  expect(queueItems).toEqual([]);
  expect(server.data.messages).toEqual([]);
});

test('keeps the caption as an unsent message when its upload is cancelled', async () => {
  const { queueItems } = await cancelStalledUpload('Your results');

  expect(queueItems).toMatchObject([
    { state: 'failed', payload: { body: { body: 'Your results' } } },
  ]);
});

test('does not upload again when the message is retried', async () => {
  const { server, runtime, storedMedia } = await launchPhone();
  server.failNextRequest(/POST .*messages/, new Response(null, { status: 503 }));

  await enqueueDocument(runtime);
  await jest.advanceTimersByTimeAsync(10_000);

  const sendRequest = server.requests.find(({ line }) => /POST .*messages/.test(line));
  expect(storedMedia).toHaveLength(1);
  expect(sendRequest?.body).toMatchObject({ media_id: storedMedia[0]?.id });
});

test('moves a sent attachment from durable storage to the cache', async () => {
  const { phone, runtime } = await launchPhone();

  await enqueueDocument(runtime);
  await jest.advanceTimersByTimeAsync(2 * CLEANUP_DELAY_MS);

  expect(phone.media.listFiles(['document'])).toHaveLength(0);
  expect(phone.media.listFiles(['cache'])).toHaveLength(1);
});

test('keeps the files of drafts and queued messages across a restart', async () => {
  const { phone, runtime } = await launchPhone();
  phone.setAirplaneMode(true);
  await enqueueDocument(runtime);
  const attachments = [await runtime.mediaLibrary.importFile(buildPickedFile())];
  runtime.drafts.updateDraft(conversation.id, { attachments });

  await phone.launchApp();
  await jest.advanceTimersByTimeAsync(2 * CLEANUP_DELAY_MS);

  expect(phone.media.listFiles(['document'])).toHaveLength(2);
});

test('erases every file on sign-out', async () => {
  const media = buildMedia();
  const { phone, runtime, auth } = await launchPhone([media]);
  await runtime.mediaLibrary.loadUri(media);
  await runtime.mediaLibrary.importFile(buildPickedFile());

  await auth.signOut();

  expect(phone.media.listFiles(['document'])).toEqual([]);
  expect(phone.media.listFiles(['cache'])).toEqual([]);
});

test('shares two documents of the same name as separate files', async () => {
  const documents = [buildMedia(), buildMedia()];
  const { phone, runtime } = await launchPhone(documents);

  for (const media of documents) await runtime.mediaLibrary.shareMedia(media);

  expect(phone.media.sharedUris).toEqual(
    documents.map(({ id }) => expect.stringContaining(`${id}/results.pdf`)),
  );
});

test('evicts the oldest download when the cache is full', async () => {
  const documents = [1, 2, 3].map(() => buildMedia({ size_bytes: MAX_CACHE_SIZE_BYTES / 2 }));
  const { phone, runtime } = await launchPhone(documents);

  for (const media of documents) await runtime.mediaLibrary.loadUri(media);

  expect(phone.media.listFiles(['cache']).map(([uri]) => uri)).toEqual(
    documents.slice(1).map(({ id }) => expect.stringContaining(id)),
  );
});
