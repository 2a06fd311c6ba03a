import { screen, userEvent } from '@testing-library/react-native';

import { PasswordLinkScreen } from './PasswordLinkScreen';
import { buildUser } from '../../../test/factories';
import { createFakePhone } from '../../../test/fakePhone';
import { createAdminServer } from '../../../test/fakeServer/adminRoutes';
import { defineRoute } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';

const LINK_URL = 'https://ansero.test/password/token';

async function renderWithoutMail() {
  const server = createAdminServer();
  const shareText = jest.fn(() => Promise.resolve());
  const link = { url: LINK_URL, expires_at: '2027-01-20T10:00:00Z', is_mail_configured: false };
  server.addRoutes([defineRoute('post', '/users/{user_id}/password-links', () => link)]);
  const route = { params: { user: buildUser(), isNewUser: true } };
  await renderSignedIn(
    <PasswordLinkScreen route={route} />,
    server,
    createFakePhone(server, { shareText }),
  );
  return shareText;
}

test('shares the link from the phone', async () => {
  const shareText = await renderWithoutMail();

  await userEvent.press(await screen.findByRole('button', { name: /Share link/ }));

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(LINK_URL));
});

test('claims no e-mail when the server cannot send one', async () => {
  await renderWithoutMail();

  expect(await screen.findByText('This server can’t send e-mail')).toBeOnTheScreen();
  expect(screen.queryByText('E-mail on its way')).not.toBeOnTheScreen();
});
