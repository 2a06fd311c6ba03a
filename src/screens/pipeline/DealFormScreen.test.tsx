import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DealFormScreen } from './DealFormScreen';
import { buildDeal } from '../../../test/crmFactories';
import { createCrmServer, CRM_WRITE } from '../../../test/fakeServer/crmRoutes';
import { listRequestBodies } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

async function submitValue(value) {
  const deal = buildDeal();
  const server = createCrmServer({ deals: [deal] });
  await renderSignedIn(<DealFormScreen route={{ params: { deal } }} />, server);
  await userEvent.paste(await screen.findByLabelText('Value'), value);
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));
  return server;
}

test.each(['1,234.50', '1.234,50'])('sends only the value, read from %p', async (value) => {
  const server = await submitValue(value);

  await waitFor(() => expect(listRequestBodies(server, CRM_WRITE)).toEqual([{ value: '1234.50' }]));
});

test('refuses an ambiguous value', async () => {
  const server = await submitValue('1.234');

  expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  expect(listRequestBodies(server, CRM_WRITE)).toEqual([]);
});

test('requires a contact and a title', async () => {
  await renderSignedIn(<DealFormScreen route={{ params: {} }} />, createCrmServer());

  await userEvent.press(await screen.findByRole('button', { name: 'Create deal' }));

  expect(await screen.findByText('Choose a contact.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});
