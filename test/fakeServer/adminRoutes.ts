import type { ServerData } from './coreRoutes';
import { createFakeServer, type FakeServer } from './createFakeServer';
import { defineRoute } from './defineRoute';
import type { User } from '../../src/api/users';
import { buildQueue, buildUser, USER_ID } from '../factories';

/** A server whose signed-in user is an administrator. */
export function createAdminServer(seed: Partial<ServerData> = {}): FakeServer {
  const server = createFakeServer({ user: buildUser({ id: USER_ID, role: 'admin' }), ...seed });
  const record = { id: 'new-record', company_id: server.data.user.company_id };
  server.addRoutes([
    defineRoute('post', '/users', ({ body: { password, ...fields } }) =>
      buildUser({ ...fields, has_password: Boolean(password) }),
    ),
    defineRoute('patch', '/users/{user_id}', ({ id, body }) => {
      const current = server.data.colleagues.find((colleague) => colleague.id === id);
      const user = buildUser({ ...current, ...(body as Partial<User>), version: 2 });
      server.publishEvent({ type: 'user.updated', data: user });
      return user;
    }),
    defineRoute('patch', '/queues/{queue_id}', ({ id, body }) =>
      buildQueue({ id, name: body.name }),
    ),
    defineRoute('delete', '/queues/{queue_id}', () => undefined),
    defineRoute('post', '/tags', ({ body }) => ({ ...record, ...body })),
    defineRoute('patch', '/tags/{tag_id}', ({ id, body }) => ({
      ...record,
      id,
      name: body.name ?? '',
      color: body.color ?? '',
    })),
    defineRoute('post', '/professionals', ({ body }) => ({ ...record, ...body })),
    defineRoute('patch', '/professionals/{professional_id}', ({ id, body }) => ({
      ...record,
      ...body,
      id,
    })),
  ]);
  return server;
}
