import { screen } from '@testing-library/react-native';

import { TemplatesScreen } from './TemplatesScreen';
import { buildTemplate } from '../../../test/composeFactories';
import { buildConversation } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { defineRoute } from '../../../test/fakeServer/defineRoute';
import { renderSignedIn } from '../../../test/render';

const conversation = buildConversation();

test('offers only this connection’s approved templates', async () => {
  const server = createFakeServer();
  const items = [
    buildTemplate({ name: 'offer_approved' }),
    buildTemplate({ name: 'offer_pending', approval: 'pending' }),
    buildTemplate({ name: 'offer_carousel', is_supported: false }),
    buildTemplate({ name: 'offer_elsewhere', connection_id: 'other' }),
  ];
  server.addRoutes([defineRoute('get', '/templates', () => ({ items, next_cursor: null }))]);

  await renderSignedIn(<TemplatesScreen route={{ params: { conversation } }} />, server);

  expect(await screen.findByRole('button', { name: /Offer/ })).toHaveTextContent(/Offer approved/);
});
