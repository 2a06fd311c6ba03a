import { createCustomer } from './customer';
import { callSimulator } from './servers';
import { loadUser, type TestUser } from './users';
import { unwrapResponse } from '../../src/api/client';
import type { Schemas } from '../../src/api/types';

type Queue = Schemas['QueueRead'];
type Account = Pick<Schemas['ConnectionCreate'], 'external_id' | 'credentials'>;

export type EmptyCompany = Awaited<ReturnType<typeof createEmptyCompany>>;
export type Company = Awaited<ReturnType<typeof createCompany>>;

/** Without `timezone`, the company is in this machine's zone. */
export async function createEmptyCompany(timezone?: string) {
  const id = await callSimulator<string>('POST', '/e2e/companies');
  const admin = await createUser('Ana Reis', 'admin');
  if (timezone) await admin.api.PATCH('/company', { body: { timezone } });

  async function createUser(
    name: string,
    role: Schemas['Role'],
    queues: Queue[] = [],
  ): Promise<TestUser> {
    const body = { name, role, queue_ids: queues.map((queue) => queue.id) };
    const user = await callSimulator<Schemas['UserRead']>(
      'POST',
      `/e2e/companies/${id}/users`,
      body,
    );
    return loadUser(user.email);
  }

  async function createQueue(name: string): Promise<Queue> {
    return unwrapResponse(await admin.api.POST('/queues', { body: { name } }));
  }

  async function createConnection(channel: Schemas['Channel'], label: string, queue?: Queue) {
    const account = await callSimulator<Account>('POST', `/e2e/accounts/${channel}`);
    const body = { channel, label, default_queue_id: queue?.id, ...account };
    return unwrapResponse(await admin.api.POST('/connections', { body }));
  }

  return { id, admin, createUser, createQueue, createConnection };
}

export async function createCompany(timezone?: string) {
  const company = await createEmptyCompany(timezone);
  const queue = await company.createQueue('Reception');
  const [supervisor, agent, colleague, connection] = await Promise.all([
    company.createUser('Ben Cole', 'supervisor'),
    company.createUser('Bea Novak', 'agent', [queue]),
    company.createUser('Cleo Diaz', 'agent', [queue]),
    company.createConnection('whatsapp_official', 'Main line', queue),
  ]);

  return {
    ...company,
    supervisor,
    agent,
    colleague,
    queue,
    connection,
    createCustomer: (name: string, customerConnection = connection) =>
      createCustomer(name, customerConnection, company.admin),
  };
}
