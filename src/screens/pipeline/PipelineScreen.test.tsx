import { act, screen, userEvent, within } from '@testing-library/react-native';

import { PipelineScreen } from './PipelineScreen';
import { buildContact, buildDeal, wonStage } from '../../../test/crmFactories';
import { createCrmServer } from '../../../test/fakeServer/crmRoutes';
import { buildErrorResponse } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';

const deal = buildDeal();

async function renderBoard(server = createCrmServer({ deals: [deal] })) {
  const { phone, runtime } = await renderSignedIn(<PipelineScreen />, server);
  await screen.findByRole('button', { name: 'Move Clear aligners' });
  return { server, phone, runtime };
}

async function moveDealToWon() {
  await userEvent.press(screen.getByRole('button', { name: 'Move Clear aligners' }));
  await userEvent.press(await screen.findByRole('radio', { name: /Won/ }));
}

function findCard(stageName, name = /^Clear aligners/) {
  return within(screen.getByLabelText(`${stageName} stage`)).findByRole('button', { name });
}

test('shows an offline move in the columns and the open total', async () => {
  const { phone } = await renderBoard();
  await act(async () => phone.setAirplaneMode(true));

  await moveDealToWon();

  expect(await findCard('Won')).toBeOnTheScreen();
  expect(screen.getByText('$0 in 0 open deals')).toBeOnTheScreen();
});

test('returns a deal to its column when the server refuses the move', async () => {
  const { server, phone } = await renderBoard();
  await act(async () => phone.setAirplaneMode(true));
  await moveDealToWon();
  await findCard('Won');
  server.failNextRequest(/^PATCH/, buildErrorResponse(404, 'not_found'));

  await act(async () => phone.setAirplaneMode(false));

  expect(await findCard('New')).toBeOnTheScreen();
});

test('shows a colleague’s move', async () => {
  const { server } = await renderBoard();

  const data = { ...deal, version: 2, stage_id: wonStage.id };
  await act(async () => server.publishEvent({ type: 'deal.updated', data }));

  expect(await findCard('Won')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('New stage')).getByText('No deals')).toBeOnTheScreen();
});

test('shows the new name of a renamed contact', async () => {
  const { server } = await renderBoard();

  const data = buildContact({ id: deal.contact_id, version: 2, name: 'Marina Lopes' });
  await act(async () => server.publishEvent({ type: 'contact.updated', data }));

  expect(await findCard('New', /Marina Lopes/)).toBeOnTheScreen();
});

test('shows the new name of a contact that is renamed offline', async () => {
  const { phone, runtime } = await renderBoard();
  await act(async () => phone.setAirplaneMode(true));

  const payload = { contactId: deal.contact_id, body: { name: 'Marina Lopes' } };
  await act(() => runtime.sender.enqueueOperation({ type: 'updateContact', payload }));

  expect(await findCard('New', /Marina Lopes/)).toBeOnTheScreen();
});

test('loads the next page of a column', async () => {
  await renderBoard(
    createCrmServer({ deals: [deal, buildDeal({ title: 'Whitening' })], pageSize: 1 }),
  );

  expect(await findCard('New', /^Whitening/)).toBeOnTheScreen();
});
