import {
  createDeal,
  fetchDeal,
  getColumn,
  getDealCard,
  openPipeline,
  startCardDrag,
} from './support/crm';
import { expect, test } from './support/fixtures';

test('holding a card at the edge scrolls to a column that was out of view', async ({
  app,
  page,
  company,
}) => {
  await createDeal(company.agent);
  await openPipeline(app, company.agent);
  await startCardDrag(page, 'New', 'Clear aligners');

  await page.mouse.move(380, 240, { steps: 5 });
  await expect(getColumn(page, 'Lost')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getDealCard(page, 'Lost')).toBeVisible();
});

test('releasing a card in its own column neither moves nor opens it', async ({
  app,
  page,
  company,
}) => {
  await createDeal(company.agent);
  await openPipeline(app, company.agent);
  await startCardDrag(page, 'New', 'Clear aligners');

  await page.mouse.up();

  await expect(page.getByText('Clear aligners', { exact: true })).toHaveCount(1);
  await expect(getDealCard(page, 'New')).toBeVisible();
});

test('a colleague’s move arrives live', async ({ app, page, otherApp, company }) => {
  await createDeal(company.agent);
  await openPipeline(app, company.agent);
  await expect(page.getByText('$4,800 in 1 open deal')).toBeVisible();
  await openPipeline(otherApp, company.colleague);

  await getDealCard(otherApp.page, 'New').click();
  await otherApp.page.getByRole('button', { name: 'Mark won' }).click();

  await expect(getDealCard(page, 'Won')).toBeVisible();
  await expect(page.getByText('$0 in 0 open deals')).toBeVisible();
});

test('a queued move whose response is lost is sent again and logged once', async ({
  app,
  page,
  company,
}) => {
  const deal = await createDeal(company.agent);
  await openPipeline(app, company.agent);
  await page.getByRole('button', { name: 'Move Clear aligners' }).click();
  await app.waitForPrefetch();
  await app.goOffline();
  await page.getByRole('radio', { name: 'Won' }).click();
  await expect(getDealCard(page, 'Won')).toBeVisible();
  await page.route(`**/deals/${deal.id}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const replay = page.waitForResponse((response) => response.request().method() === 'PATCH');

  await app.goOnline();

  expect((await replay).headers()['idempotent-replayed']).toBe('true');
  const { history } = await fetchDeal(company.agent, deal.id);
  expect(history.map((event) => event.to_stage.name)).toEqual(['Won', 'New']);
});

test('a deal and its new contact, both created offline, reach the server', async ({
  app,
  page,
  company,
}) => {
  await openPipeline(app, company.agent);
  await expect(page.getByText('No deals')).toHaveCount(3);
  await app.waitForPrefetch();
  await app.goOffline();

  await page.getByRole('button', { name: 'New deal' }).click();
  await page.getByRole('button', { name: 'Contact, Choose a contact' }).click();
  await page.getByRole('searchbox').fill('Tom Becker');
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Two implants');
  await page.getByRole('textbox', { name: 'Value' }).fill('1.234,50');
  await page.getByRole('button', { name: 'Create deal' }).click();
  await expect(getDealCard(page, 'New', 'Two implants')).toHaveAccessibleName(/\$1,234\.50/);
  await app.goOnline();

  await expect
    .poll(async () => (await company.agent.api.GET('/deals')).data?.items)
    .toMatchObject([{ title: 'Two implants', value: '1234.50', contact: { name: 'Tom Becker' } }]);
});

test('the owner filter hides the deals of others', async ({ app, page, company }) => {
  await createDeal(company.agent);
  await createDeal(company.colleague, 'Whitening');
  await openPipeline(app, company.agent);

  await page.getByRole('button', { name: 'Filter by owner' }).click();
  await page.getByRole('radio', { name: 'Cleo Diaz' }).click();

  await expect(page.getByText('$4,800 in 1 open deal')).toBeVisible();
  await expect(getDealCard(page, 'New', 'Whitening')).toBeVisible();
  await expect(getDealCard(page, 'New')).toBeHidden();
});

test('deleting a deal from an edited form returns to the board', async ({ app, page, company }) => {
  await createDeal(company.agent);
  await openPipeline(app, company.agent);
  await getDealCard(page, 'New').click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Duplicate');

  await page.getByRole('button', { name: 'Delete deal' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getColumn(page, 'New').getByText('No deals')).toBeVisible();
  await expect.poll(async () => (await company.agent.api.GET('/deals')).data?.items).toEqual([]);
});

test('a deal created from a conversation shows above its thread', async ({
  app,
  page,
  company,
  customer,
}) => {
  await customer.startConversation('How much are aligners?', company.agent);
  await app.signIn(company.agent);
  await page.getByRole('button', { name: 'Marina Costa' }).click();

  await page.getByRole('button', { name: 'Conversation actions' }).click();
  await page.getByText('Create deal').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Clear aligners');
  await page.getByRole('textbox', { name: 'Value' }).fill('4,800');
  await page.getByRole('button', { name: 'Create deal' }).click();

  await expect(
    page.getByRole('button', { name: 'Open deal, Clear aligners, $4,800' }),
  ).toBeVisible();
});
