import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildInbound,
  buildOutbound,
  confirmDeletion,
  createConversationServer,
  findBubble,
  listBubbleActions,
  pressButton,
  renderConversation,
  runBubbleAction,
  sendText,
} from '../../../test/conversationScreen';
import { buildErrorResponse, defineRoute } from '../../../test/fakeServer/defineRoute';
import { listRequestBodies } from '../../../test/fakeServer/requests';

const SEND_REQUEST = /^POST .*\/messages$/;

async function renderOffline(server = createConversationServer()) {
  const { phone } = await renderConversation(server);
  await act(async () => phone.setAirplaneMode(true));
  return { server, goOnline: () => act(async () => phone.setAirplaneMode(false)) };
}

describe('a queued message', () => {
  test('is sent when the connection returns', async () => {
    const { goOnline } = await renderOffline();
    await sendText('On my way');
    expect(await findBubble(/On my way, Queued$/)).toBeOnTheScreen();

    await goOnline();

    expect(await findBubble(/On my way.*Sent$/)).toBeOnTheScreen();
  });

  test('is sent with its edited text only', async () => {
    const { server, goOnline } = await renderOffline();
    await sendText('At 14:00');
    await runBubbleAction(/At 14:00/, 'Edit');
    await sendText('At 14:30');

    await goOnline();

    await findBubble(/At 14:30.*Sent$/);
    expect(listRequestBodies(server, SEND_REQUEST)).toMatchObject([{ body: 'At 14:30' }]);
  });

  test('gains the local edit warning when it is sent during its edit', async () => {
    const { goOnline } = await renderOffline();
    await sendText('At 14:00');
    await runBubbleAction(/At 14:00/, 'Edit');

    await goOnline();

    expect(await screen.findByText(/won’t see this change/)).toBeOnTheScreen();
  });

  test('is not sent after it has been deleted', async () => {
    const { server, goOnline } = await renderOffline();
    await sendText('Wrong');
    await sendText('Right');
    await runBubbleAction(/Wrong/, 'Delete');
    await confirmDeletion();

    await goOnline();

    await findBubble(/Right.*Sent$/);
    expect(listRequestBodies(server, SEND_REQUEST)).toMatchObject([{ body: 'Right' }]);
  });

  test('is a claim for as long as the conversation is not known to be open', async () => {
    const waiting = { status: 'waiting', assignee_id: null } as const;
    const { server, goOnline } = await renderOffline(createConversationServer({}, waiting));
    await sendText('One');
    await sendText('Two');

    await goOnline();

    await findBubble(/Two.*Sent$/);
    expect(listRequestBodies(server, SEND_REQUEST)).toMatchObject([
      { is_claim: true },
      { is_claim: true },
    ]);
  });
});

test('a queued resolve is cancelled by Reopen', async () => {
  const { server, goOnline } = await renderOffline();
  await pressButton('Resolve');
  await pressButton('Reopen');

  await goOnline();

  await waitFor(() => expect(listRequestBodies(server, /\/assign$/)).toHaveLength(1));
  expect(listRequestBodies(server, /\/resolve$/)).toEqual([]);
});

test('an unanswered message offers Retry but not Delete', async () => {
  const server = createConversationServer();
  await renderConversation(server);
  server.addRoutes([
    defineRoute(
      'post',
      '/conversations/{conversation_id}/messages',
      () => new Response(null, { status: 503 }),
    ),
  ]);

  await sendText('Anyone?');

  expect(await listBubbleActions(/Anyone\?, Still trying/)).not.toContain('Delete');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a message that the server refused shows the reason and can be retried', async () => {
  const server = createConversationServer();
  await renderConversation(server);
  server.failNextRequest(SEND_REQUEST, buildErrorResponse(409, 'window_closed'));
  await sendText('Refused');
  await screen.findByText('Not sent: The 24-hour window has closed.');

  await pressButton('Retry');

  expect(await findBubble(/Refused.*, Sent$/)).toBeOnTheScreen();
});

test('a refused edit shows the reason below the unchanged message', async () => {
  const server = createConversationServer({ messages: [buildOutbound('Before')] });
  await renderConversation(server);
  server.failNextRequest(/^PATCH/, buildErrorResponse(403, 'message_not_editable'));

  await runBubbleAction(/Before/, 'Edit');
  await sendText('After');

  expect(await screen.findByText(/^Edit not saved: This message/)).toBeOnTheScreen();
  expect(await findBubble(/Before/)).toBeOnTheScreen();
});

describe('a message that the channel refused', () => {
  const failedMessage = buildOutbound('Price list', {
    status: 'failed',
    failure_reason: 'WhatsApp is busy',
  });
  const createServer = () =>
    createConversationServer({ messages: [failedMessage, buildInbound('Hello')] });

  test('can be retried', async () => {
    await renderConversation(createServer());
    expect(screen.getByText('Not sent: WhatsApp is busy')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await findBubble(/Price list.*, Sent$/)).toBeOnTheScreen();
  });

  test('can be deleted offline', async () => {
    const { server, goOnline } = await renderOffline(createServer());
    server.addRoutes([defineRoute('delete', '/messages/{message_id}', () => undefined)]);

    await pressButton('Delete');
    await confirmDeletion();
    await waitFor(() => expect(screen.queryByText('Price list')).not.toBeOnTheScreen());
    await goOnline();

    await waitFor(() => expect(listRequestBodies(server, /^DELETE/)).toHaveLength(1));
  });
});
