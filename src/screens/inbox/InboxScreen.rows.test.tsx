import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { type ComponentProps, Profiler as MockProfiler } from 'react';

import { COMPANY_ID } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { buildRow, findRow, renderInbox } from '../../../test/inboxScreen';
import { enqueueMessage } from '../../../test/runtimeHelpers';
import type * as RowPreviewModule from '../../components/inbox/RowPreview';

const mockRenderedNames = new Set<string>();

// RowPreview renders whenever its row does, and also for its own subscriptions.
jest.mock('../../components/inbox/RowPreview', () => {
  const actual = jest.requireActual<typeof RowPreviewModule>('../../components/inbox/RowPreview');
  return {
    RowPreview: (props: ComponentProps<typeof actual.RowPreview>) => (
      <MockProfiler
        id={props.conversation.contact.name}
        onRender={(id) => mockRenderedNames.add(id)}
      >
        <actual.RowPreview {...props} />
      </MockProfiler>
    ),
  };
});

test('renders only the row that an event changes', async () => {
  const tom = buildRow('Tom', { last_message_at: new Date(0).toISOString() });
  const server = createFakeServer({ conversations: [buildRow('Marina'), buildRow('Emma'), tom] });
  await renderInbox(server);
  await findRow('Tom');
  await screen.findAllByText('Reception');
  await screen.findByRole('button', { name: 'New conversation' });
  mockRenderedNames.clear();

  const data = { ...tom, version: 2, unread: 3, last_message_at: new Date().toISOString() };
  await act(async () => server.publishEvent({ type: 'conversation.updated', data }));
  await screen.findByLabelText('3 unread');

  expect([...mockRenderedNames]).toEqual(['Tom']);
});

test('shows two tags and counts the rest', async () => {
  const tags = ['VIP', 'Urgent', 'Implants'].map((name) => {
    return { id: randomUUID(), company_id: COMPANY_ID, name, color: '#2563eb' };
  });
  const conversations = [buildRow('Marina', { tag_ids: tags.map(({ id }) => id) })];
  await renderInbox(createFakeServer({ conversations, tags }));
  await screen.findByText('VIP');

  expect(await findRow('Marina')).toHaveTextContent(/ReceptionVIPUrgent\+1$/);
});

test('warns of a closed reply window', async () => {
  const lastCustomerMessageAt = new Date(Date.now() - 25 * 3_600_000).toISOString();
  const conversations = [buildRow('Marina', { last_customer_message_at: lastCustomerMessageAt })];
  await renderInbox(createFakeServer({ conversations }));
  await findRow('Marina');

  expect(await screen.findByText('Window closed')).toBeOnTheScreen();
});

test('shows a draft instead of the last message', async () => {
  const marina = buildRow('Marina');
  const { runtime } = await renderInbox(createFakeServer({ conversations: [marina] }));
  await findRow('Marina');

  await act(async () => runtime.drafts.updateDraft(marina.id, { text: 'The quote\ncovers' }));

  expect(await screen.findByText('Draft: The quote covers')).toBeOnTheScreen();
});

test('shows a refused message in its row and in a notice', async () => {
  const marina = buildRow('Marina');
  const server = createFakeServer({ conversations: [marina] });
  const { runtime } = await renderInbox(server);
  await findRow('Marina');
  server.failNextRequest(/POST .*messages/, buildErrorResponse(400, 'window_closed'));

  await act(() => enqueueMessage(runtime, marina.id, 'See you'));

  expect(await screen.findByText('Not sent: See you')).toBeOnTheScreen();
  expect(screen.getByText('1 message couldn’t be sent')).toBeOnTheScreen();
});
