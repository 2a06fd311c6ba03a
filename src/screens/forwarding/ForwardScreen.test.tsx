import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ForwardScreen } from './ForwardScreen';
import { buildConversation, buildMessage, USER_ID } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';
import type { Message } from '../../api/messages';

async function renderPicker(fields: Partial<Message>, target = buildConversation()) {
  const message = buildMessage({ ...fields, conversation_id: 'source' });
  const server = createFakeServer({ conversations: [target] });
  const { phone, runtime } = await renderSignedIn(
    <ForwardScreen route={{ params: { message } }} />,
    server,
  );
  return { data: server.data, phone, runtime };
}

async function forwardToTarget() {
  await userEvent.press(await screen.findByRole('checkbox', { disabled: false }));
  await userEvent.press(screen.getByRole('button', { name: /^Forward/ }));
}

test('forwards a note as a note, even where the window has closed', async () => {
  const target = buildConversation({ last_customer_message_at: null });
  const { data } = await renderPicker({ direction: 'note' }, target);

  await forwardToTarget();

  await waitFor(() =>
    expect(data.messages).toMatchObject([{ conversation_id: target.id, direction: 'note' }]),
  );
});

test('forwards a location as its name and a map link', async () => {
  const location = { name: 'Clinic', address: null, latitude: 37.5, longitude: -122 };
  const details = { location, contact_cards: [], referral: null };
  const { data } = await renderPicker({ type: 'location', body: null, details });

  await forwardToTarget();

  await waitFor(() => expect(data.messages[0]?.body).toMatch(/^Clinic\nhttps:.*37\.5,-122$/));
});

test('sends a copy that was forwarded offline after reconnecting', async () => {
  const { data, phone } = await renderPicker({ body: 'Park behind the clinic' });
  await screen.findByRole('checkbox', { disabled: false });
  await act(async () => phone.setAirplaneMode(true));
  await forwardToTarget();

  await act(async () => phone.setAirplaneMode(false));

  await waitFor(() => expect(data.messages).toMatchObject([{ body: 'Park behind the clinic' }]));
});

test('forwards as a claim while a claim of the target is still queued', async () => {
  const target = buildConversation({ status: 'waiting', assignee_id: null });
  const { phone, runtime } = await renderPicker({}, target);
  await screen.findByRole('checkbox', { disabled: false });
  await act(async () => phone.setAirplaneMode(true));
  const payload = { conversationId: target.id, body: { assignee_id: USER_ID, is_claim: true } };
  await act(() => runtime.sender.enqueueOperation({ type: 'assignConversation', payload }));

  await forwardToTarget();

  await waitFor(() =>
    expect(runtime.queue.store.getState().items[1]).toMatchObject({
      type: 'sendMessage',
      payload: { body: { is_claim: true } },
    }),
  );
});

test('disables a conversation whose channel cannot take the text', async () => {
  await renderPicker({ body: 'a'.repeat(4097) });

  expect(await screen.findByRole('checkbox', { name: /Too long/ })).toBeDisabled();
});
