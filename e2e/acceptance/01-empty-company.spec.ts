import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { submitSignIn } from '../support/inbox';
import { callSimulator } from '../support/servers';

const ADMIN_PASSWORD = 'harbor admin 27';
const AGENT_PASSWORD = 'harbor agent 27';

async function runCreateCompany(adminEmail: string): Promise<void> {
  const databaseUrl = await callSimulator<string>('GET', '/e2e/database-url');
  const options = [
    '--name=Harbor Bikes',
    '--admin-name=Olivia Hart',
    `--admin-email=${adminEmail}`,
  ];
  execFileSync(
    '.venv/bin/python',
    ['-m', 'ansero', 'create-company', ...options, '--password-stdin'],
    {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL: databaseUrl },
      input: ADMIN_PASSWORD,
    },
  );
}

test('the admin of an empty company creates a queue and an agent, who signs in', async ({
  app,
  otherApp,
  page,
}) => {
  const domain = `${randomUUID()}.example`;
  await runCreateCompany(`olivia@${domain}`);

  await app.launch();
  await submitSignIn(page, ` Olivia@${domain} `, ADMIN_PASSWORD);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await page.getByRole('button', { name: 'Create a queue' }).click();
  await page.getByLabel('Name').fill('Workshop');
  await page.getByRole('button', { name: 'Create queue' }).click();
  await expect(page.getByText('1 of 4 done')).toBeVisible();

  await page.getByRole('button', { name: 'Add your agents' }).click();
  await page.getByLabel('Name').fill('Iris Moreno');
  await page.getByLabel('E-mail').fill(`iris@${domain}`);
  await page.getByLabel('Password', { exact: true }).fill(AGENT_PASSWORD);
  await expect(page.getByRole('checkbox', { name: 'Workshop' })).toBeChecked();
  await page.getByRole('button', { name: 'Create user' }).click();
  await expect(page.getByText('2 of 4 done')).toBeVisible();

  await otherApp.launch();
  await submitSignIn(otherApp.page, `iris@${domain}`, AGENT_PASSWORD);
  await expect(otherApp.page.getByText('No conversations yet')).toBeVisible();
  await expect(otherApp.page.getByText('Set up Harbor Bikes')).toBeHidden();
});
