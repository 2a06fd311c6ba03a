import { createFakeServer, type FakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import type { Connection } from '../../src/api/connections';
import type { Schemas } from '../../src/api/types';
import { buildConnection, buildUser, USER_ID } from '../factories';

export function createConnectionServer(
  connections: Connection[],
  role: Schemas['Role'] = 'admin',
): FakeServer {
  const server = createFakeServer({ connections, user: buildUser({ id: USER_ID, role }) });
  server.addRoutes([
    defineRoute('get', '/connections/setup', () => ({
      meta_callback_url: 'https://ansero.test/webhooks/meta',
      meta_verify_token: 'verify-token',
      meta_webhook_fields: { messenger: ['messages'] },
      widget_url: 'https://ansero.test/webchat/widget.js',
    })),
    defineRoute('post', '/connections', ({ body }) => buildConnection({ label: body.label })),
    defineRoute('post', '/connections/{connection_id}/reconnect', ({ id }) => {
      const data = buildConnection({ id, version: 2 });
      server.publishEvent({ type: 'connection.status', data });
      return data;
    }),
    defineRoute('delete', '/connections/{connection_id}', ({ id }) =>
      server.publishEvent({
        type: 'entity.removed',
        data: { entity_type: 'connection.status', id },
      }),
    ),
    defineRoute('get', '/connections/{connection_id}/qr-code', () => ({
      image_url: 'data:image/png;base64,AAAA',
    })),
    defineRoute('post', '/connections/{connection_id}/pairing-code', () => ({ code: 'K7QM-2XPD' })),
  ]);
  return server;
}
