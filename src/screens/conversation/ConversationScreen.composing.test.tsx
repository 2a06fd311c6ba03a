import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import {
  buildOutbound,
  createConversationServer,
  getComposerInput,
  pressButton,
  renderConversation,
  runBubbleAction,
  sendText,
  typeText,
} from '../../../test/conversationScreen';
import { buildConversation, buildUser, USER_ID } from '../../../test/factories';
import type { FakeServer } from '../../../test/fakeServer/createFakeServer';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { fontFamily } from '../../theme/typography';

const closedWindow = { last_customer_message_at: subHours(new Date(), 25).toISOString() };

function expectSent(server: FakeServer, bodies: object[]) {
  return waitFor(() =>
    expect(listRequestBodies(server, /^POST .*\/messages$/)).toMatchObject(bodies),
  );
}

describe('replies', () => {
  test('sends the trimmed text', async () => {
    const server = createConversationServer();
    await renderConversation(server);

    await sendText('  Good morning \n');

    await expectSent(server, [{ body: 'Good morning', direction: 'out', is_claim: false }]);
  });

  test('empties the input after sending', async () => {
    await renderConversation(createConversationServer());

    await sendText('Good morning');

    expect(getComposerInput()).toHaveDisplayValue('');
  });

  test('quotes the chosen message in the next reply only', async () => {
    const server = createConversationServer();
    await renderConversation(server);

    await runBubbleAction(/Hello/, 'Reply');
    await sendText('First');
    await sendText('Second');

    await expectSent(server, [{ reply_to_id: server.data.messages[0]?.id }, { body: 'Second' }]);
    expect(server.data.messages.at(-1)?.reply_to_id).toBeNull();
  });

  test('keeps the text when it cannot be stored on the phone', async () => {
    const { phone } = await renderConversation(createConversationServer());
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await sendText('Keep me');

    await screen.findByText('Couldn’t send the message');
    expect(getComposerInput()).toHaveDisplayValue('Keep me');
  });

  test('stops text over the limit of the channel', async () => {
    await renderConversation(createConversationServer());

    await typeText('a'.repeat(4099));

    expect(await screen.findByText('Too long to send. Remove 3 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('allows typing but not sending after the window has closed', async () => {
    await renderConversation(createConversationServer({}, closedWindow));

    await typeText('Too late');

    expect(await screen.findByText('24-hour window closed')).toBeOnTheScreen();
    expect(getComposerInput()).toHaveDisplayValue('Too late');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test.each([
    ['waiting', 'Assign to me'],
    ['resolved', 'Reopen'],
  ] as const)('claims a %s conversation with "%s"', async (status, label) => {
    const server = createConversationServer({}, { status, assignee_id: null });
    await renderConversation(server);

    await pressButton(label);

    await waitFor(() => expect(server.data.conversations[0]?.assignee_id).toBe(USER_ID));
  });
});

describe('notes', () => {
  test('posts a note after the window has closed, without claiming', async () => {
    const server = createConversationServer({}, { ...closedWindow, status: 'waiting' });
    await renderConversation(server);

    await pressButton('Note');
    await sendText('Call her');

    await expectSent(server, [{ direction: 'note', is_claim: false }]);
  });

  test('stays in note mode after a note is posted', async () => {
    const server = createConversationServer();
    await renderConversation(server);

    await pressButton('Note');
    await sendText('One');
    await sendText('Two');

    await expectSent(server, [{ direction: 'note' }, { direction: 'note' }]);
  });

  test('answers a note with a note', async () => {
    const note = buildOutbound('Check this', { direction: 'note' });
    const server = createConversationServer({ messages: [note] });
    await renderConversation(server);

    await runBubbleAction(/Check this/, 'Reply');
    await sendText('Done');

    await expectSent(server, [{ direction: 'note', reply_to_id: note.id }]);
  });

  test('removes a quoted note on leaving note mode', async () => {
    const messages = [buildOutbound('Check this', { direction: 'note' })];
    await renderConversation(createConversationServer({ messages }));
    await runBubbleAction(/Check this/, 'Reply');

    await pressButton('Leave note mode');

    expect(screen.queryByRole('button', { name: 'Cancel reply' })).toBeNull();
  });

  test.each([
    ['Keep note', 'Internal note'],
    ['Make reply', 'Message'],
  ])('asks before leaving note mode with text, and follows "%s"', async (answer, inputLabel) => {
    await renderConversation(createConversationServer());
    await pressButton('Note');
    await typeText('She never pays on time');

    await pressButton('Leave note mode');
    await pressButton(answer);

    expect(await screen.findByLabelText(inputLabel)).toHaveDisplayValue('She never pays on time');
  });

  test('asks before leaving note mode during a recording', async () => {
    await renderConversation(createConversationServer());
    await pressButton('Note');
    await pressButton('Record voice message');
    await screen.findByRole('button', { name: 'Discard recording' });

    await pressButton('Leave note mode');

    expect(await screen.findByText('Turn this note into a reply?')).toBeOnTheScreen();
  });
});

describe('mentions', () => {
  const ben = buildUser({ name: 'Ben Cole' });
  const colleagues = [
    ben,
    buildUser({ name: 'Bea Novak', queue_ids: [] }),
    buildUser({ name: 'Beth Ward', active: false }),
  ];

  test('lists only active colleagues who can see the conversation', async () => {
    await renderConversation(createConversationServer({ colleagues }));
    await pressButton('Note');

    await typeText('@');

    const options = await screen.findAllByRole('button', { name: /^Mention/ });
    expect(options).toHaveLength(1);
    expect(options[0]).toHaveAccessibleName('Mention Ben Cole');
  });

  test('shows a completed mention in bold inside the input', async () => {
    await renderConversation(createConversationServer({ colleagues }));
    await pressButton('Note');

    await typeText('Over to @Ben, not @Bea');

    expect(getComposerInput()).toHaveTextContent('Over to @Ben, not @Bea');
    expect(screen.getByText('@Ben')).toHaveStyle({ fontFamily: fontFamily.semibold });
  });

  test('sends the id of the chosen colleague', async () => {
    const server = createConversationServer({ colleagues });
    await renderConversation(server);
    await pressButton('Note');
    await typeText('Over to @be');

    await pressButton('Mention Ben Cole');
    await pressButton('Add note');

    await expectSent(server, [{ body: 'Over to @Ben', mention_ids: [ben.id] }]);
  });
});

test('restores the text, reply target and note mode after a restart', async () => {
  const server = createConversationServer();
  const { phone } = await renderConversation(server);
  await runBubbleAction(/Hello/, 'Reply');
  await pressButton('Note');
  await typeText('Unfinished');
  await screen.unmountAsync();

  await renderConversation(server, { phone });

  expect(screen.getByLabelText('Internal note')).toHaveDisplayValue('Unfinished');
  expect(screen.getByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

test('shows an empty composer while another conversation has a note draft', async () => {
  const server = createConversationServer();
  const { phone, runtime } = await renderConversation(server);
  await screen.unmountAsync();
  runtime.drafts.updateDraft(buildConversation().id, { text: 'Unfinished', isNote: true });

  await renderConversation(server, { phone });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
