import { act, screen, userEvent } from '@testing-library/react-native';

import { buildUser, QUEUE_ID, USER_ID } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse, defineRoute } from '../../../test/fakeServer/defineRoute';
import { buildRow, buildWaitingRow, findRow, renderInbox } from '../../../test/inboxScreen';

test('shows no search or tabs in a company without conversations', async () => {
  await renderInbox(createFakeServer());

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test.each([
  ['agent', 2],
  ['supervisor', 3],
] as const)('shows role %s %d tabs', async (role, tabCount) => {
  const user = buildUser({ id: USER_ID, role });
  await renderInbox(createFakeServer({ user, conversations: [buildRow('Marina')] }));
  await findRow('Marina');

  expect(screen.getAllByRole('tab')).toHaveLength(tabCount);
});

test('shows 999+ for a tab count that has reached its maximum', async () => {
  const server = createFakeServer({ conversations: [buildRow('Marina')] });
  const counts = { mine: 999, queue: 1000, all: 1000, unread: 0, has_conversations: true };
  server.addRoutes([defineRoute('get', '/conversations/counts', () => counts)]);
  await renderInbox(server);
  await findRow('Marina');

  expect(await screen.findByRole('tab', { name: 'Queue 999+' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Mine 999' })).toBeOnTheScreen();
});

test('lists the queue by longest wait', async () => {
  const conversations = [buildWaitingRow('Omar', 3), buildWaitingRow('Priya', 18)];
  await renderInbox(createFakeServer({ conversations }));

  await userEvent.press(await screen.findByRole('button', { name: 'Open the queue' }));

  const [firstRow] = await screen.findAllByRole('button', { name: /Waiting/ });
  expect(firstRow).toHaveTextContent(/Priya.*Waiting 18m/);
});

test('adds a conversation that arrives on the socket', async () => {
  const server = createFakeServer({ conversations: [buildRow('Marina')] });
  await renderInbox(server);
  await findRow('Marina');

  await act(async () =>
    server.publishEvent({ type: 'conversation.updated', data: buildRow('Tom') }),
  );

  expect(await findRow('Tom')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Mine 2' })).toBeOnTheScreen();
});

test('applies the filters chosen in the sheet', async () => {
  const conversations = [buildRow('Marina'), buildRow('Tom', { channel: 'instagram' })];
  const server = createFakeServer({ conversations });
  await renderInbox(server);

  await userEvent.press(await screen.findByRole('button', { name: 'Filters' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'WhatsApp' }));
  await userEvent.press(screen.getByRole('button', { name: 'Apply 1 filter' }));

  expect(await findRow('Marina')).toBeOnTheScreen();
  expect(screen.queryByText('Tom')).toBeNull();
  const channels = server.requests.flatMap(({ query }) => query.getAll('channel'));
  expect(channels).toEqual(['whatsapp_direct', 'whatsapp_official']);
});

test('shows a filter from another screen as a removable chip', async () => {
  const conversations = [buildRow('Marina', { queue_id: null })];
  await renderInbox(createFakeServer({ conversations }), { queue_id: [QUEUE_ID] });
  await screen.findByText('No matches');

  await userEvent.press(await screen.findByRole('button', { name: 'Remove Reception' }));

  expect(await findRow('Marina')).toBeOnTheScreen();
});

test('shows the list after retrying a failed request', async () => {
  const server = createFakeServer({ conversations: [buildRow('Marina')] });
  server.failNextRequest(/GET \/conversations$/, buildErrorResponse(409, 'conflict'));
  await renderInbox(server);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await findRow('Marina')).toBeOnTheScreen();
});

test('keeps the loaded rows when the next page fails, and loads it on retry', async () => {
  const [marina, tom] = [buildRow('Marina'), buildRow('Tom')];
  const server = createFakeServer({ conversations: [marina, tom] });
  const failures = [buildErrorResponse(409, 'conflict')];
  server.addRoutes([
    defineRoute('get', '/conversations', ({ query }) =>
      query.has('cursor')
        ? (failures.pop() ?? { items: [tom], next_cursor: null })
        : { items: [marina], next_cursor: 'second' },
    ),
  ]);
  await renderInbox(server);
  const retryButton = await screen.findByRole('button', { name: 'Couldn’t load more. Try again' });
  expect(screen.getByText('Marina')).toBeOnTheScreen();

  await userEvent.press(retryButton);

  expect(await findRow('Tom')).toBeOnTheScreen();
});
