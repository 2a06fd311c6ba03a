import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../test/factories';
import { createFakeServer, type FakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { buildRow, buildWaitingRow, findRow, renderInbox } from '../../../test/inboxScreen';
import { enqueueMessage, openThread } from '../../../test/runtimeHelpers';
import type { RequestedQuery } from '../../hooks/inbox/useInboxQuery';

async function renderOffline(server: FakeServer, query?: RequestedQuery) {
  const app = await renderInbox(server, query);
  await findRow('Marina');
  await screen.findByRole('tab', { name: /Mine \d/ });
  for (const { id } of server.data.conversations) await openThread(app.runtime, id);
  await act(async () => app.phone.setAirplaneMode(true));
  return app;
}

async function selectRowAction(contactName: string, name: string) {
  await userEvent.longPress(await findRow(contactName));
  await userEvent.press(screen.getByRole('button', { name }));
}

test('moves the row and the counts when a conversation is claimed offline', async () => {
  const server = createFakeServer({ conversations: [buildWaitingRow('Marina')] });
  await renderOffline(server, { tab: 'queue' });

  await selectRowAction('Marina', 'Assign to me');

  expect(await screen.findByRole('tab', { name: 'Queue 0' })).toBeOnTheScreen();
  expect(screen.getByText('Nobody is waiting')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('tab', { name: 'Mine 1' }));
  expect(await findRow('Marina')).toBeOnTheScreen();
});

test('keeps the new counts between a confirmed change and their refresh', async () => {
  const server = createFakeServer({ conversations: [buildRow('Marina'), buildRow('Tom')] });
  const { phone, runtime } = await renderOffline(server);
  await selectRowAction('Marina', 'Resolve');
  await screen.findByRole('tab', { name: 'Mine 1' });
  server.failNextRequest(/counts/, buildErrorResponse(409, 'conflict'));

  await act(async () => phone.setAirplaneMode(false));
  await waitFor(() => expect(runtime.queue.store.getState().items).toEqual([]));

  expect(screen.getByRole('tab', { name: 'Mine 1' })).toBeOnTheScreen();
});

test('searches cached messages offline and says so', async () => {
  const marina = buildRow('Marina');
  const body = 'Could you also book my brother João for Friday?';
  const messages = [buildMessage({ conversation_id: marina.id, body })];
  await renderOffline(createFakeServer({ conversations: [marina, buildRow('Tom')], messages }));

  await userEvent.paste(screen.getByRole('searchbox'), 'joao');

  expect(await screen.findByText('…my brother João for Friday?')).toBeOnTheScreen();
  expect(screen.getByText('João')).toBeOnTheScreen();
  expect(screen.getByText('Showing only what’s saved on this phone')).toBeOnTheScreen();
  expect(screen.queryByText('Tom')).toBeNull();
});

test('keeps the rows and shows no toast on pull to refresh offline', async () => {
  await renderOffline(createFakeServer({ conversations: [buildRow('Marina')] }));

  await act(async () => fireEvent(screen.getByLabelText('Conversations'), 'refresh'));

  expect(screen.getByText('Marina')).toBeOnTheScreen();
  expect(screen.getAllByText('Offline')).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a queued message in its row', async () => {
  const marina = buildRow('Marina');
  const { runtime } = await renderOffline(createFakeServer({ conversations: [marina] }));

  await act(() => enqueueMessage(runtime, marina.id, 'On its way'));

  expect(screen.getByText('On its way')).toBeOnTheScreen();
  expect(screen.getByLabelText('Queued')).toBeOnTheScreen();
});
