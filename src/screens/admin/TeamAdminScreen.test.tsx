import { act, screen, userEvent } from '@testing-library/react-native';

import { TeamAdminScreen } from './TeamAdminScreen';
import { buildUser } from '../../../test/factories';
import { createAdminServer } from '../../../test/fakeServer/adminRoutes';
import { renderSignedIn } from '../../../test/render';
import type { User } from '../../api/users';

const user = userEvent.setup();

function renderTeamAdmin(colleagues: User[] = []) {
  return renderSignedIn(
    <TeamAdminScreen route={{ params: undefined }} />,
    createAdminServer({ colleagues }),
  );
}

test('search ignores case, accents and word order', async () => {
  await renderTeamAdmin([buildUser({ name: 'João Lima' }), buildUser({ name: 'Cleo Diaz' })]);

  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.paste(screen.getByRole('searchbox'), ' LIMA joao');

  expect(await screen.findByText('João Lima')).toBeOnTheScreen();
  expect(screen.queryByText('Cleo Diaz')).not.toBeOnTheScreen();
});

test('enabling moves a user to the active list', async () => {
  await renderTeamAdmin([buildUser({ name: 'Finn Walsh', active: false })]);

  await user.press(await screen.findByRole('button', { name: 'Enable Finn Walsh' }));

  expect(await screen.findByText('Active · 2')).toBeOnTheScreen();
});

test('an empty tab offers to add the first item', async () => {
  await renderTeamAdmin();

  await user.press(screen.getByRole('tab', { name: 'Tags' }));

  expect(await screen.findByRole('button', { name: 'Add a tag' })).toBeOnTheScreen();
});

test('offline, adding is disabled with the reason', async () => {
  const { phone } = await renderTeamAdmin();
  await screen.findByText('Active · 1');

  act(() => phone.setAirplaneMode(true));

  expect(await screen.findByText('Changes in Team admin need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New user' })).toBeDisabled();
});
