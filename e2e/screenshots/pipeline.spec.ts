import { getDealCard, openPipeline, startCardDrag } from '../support/crm';
import { expect, test } from '../support/scenes';

test('board and deal', async ({ app, page, demo, capture }) => {
  await openPipeline(app, demo.admin);
  await page.getByRole('tab', { name: 'Proposal' }).click();
  await expect(getDealCard(page, 'Proposal')).toBeInViewport({ ratio: 1 });
  await capture('pipeline');

  await startCardDrag(page, 'Proposal', 'Two implants');
  await page.mouse.move(345, 400, { steps: 10 });
  await capture('pipeline-drag');
  await page.mouse.move(150, 400, { steps: 5 });
  await page.mouse.up();

  await getDealCard(page, 'Proposal').click();
  await expect(page.getByText('Created in')).toBeVisible();
  await capture('deal', { small: true });
  await page.getByRole('button', { name: 'Move to' }).click();
  await expect(page.getByRole('radio', { name: 'Lost' })).toBeInViewport({ ratio: 1 });
  await capture('deal-move');
});

test('owner filter', async ({ app, page, demo, capture }) => {
  await openPipeline(app, demo.admin);
  await page.getByRole('button', { name: 'Filter by owner' }).click();
  await page.getByRole('radio', { name: 'Ben Cole' }).click({ trial: true });
  await capture('pipeline-owners');
});

test('deal form', async ({ app, page, demo, capture }) => {
  await openPipeline(app, demo.admin);
  await page.getByRole('button', { name: 'New deal' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('1.234');
  await page.getByRole('button', { name: 'Create deal' }).click();
  await capture('deal-form-errors', { small: true });
  await page.getByRole('button', { name: 'Contact, Choose a contact' }).click();
  await page.getByRole('searchbox').fill('ma');
  await expect(page.getByRole('button', { name: 'Maximiliane' })).toBeInViewport();
  await capture('contact-picker');

  await page.getByRole('button', { name: 'Maximiliane' }).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await app.goOffline();
  const title = 'Full-mouth reconstruction with six implants and sedation';
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Value' }).fill('1.234.567,50');
  await capture('deal-form');
  await page.getByRole('button', { name: 'Create deal' }).click();
  await expect(getDealCard(page, 'New', title)).toBeVisible();
  await capture('pipeline-offline', { small: true });
  await getDealCard(page, 'New', title).click();
  await page.getByRole('button', { name: 'Mark won' }).click();
  await expect(page.getByText(/^Won on/)).toBeVisible();
  await capture('deal-won-offline', { small: true });

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Wants to start in March.');
  await capture('deal-edit');
});

test('board without deals', async ({ app, page, company, capture }) => {
  await openPipeline(app, company.agent);
  await expect(page.getByText('No deals')).toHaveCount(3);
  await capture('pipeline-empty');

  await page.route('**/deals?*', () => undefined);
  await openPipeline(app, company.colleague);
  await capture('pipeline-loading');

  await page.route('**/deals?*', (route) => route.fulfill({ status: 500 }));
  await openPipeline(app, company.supervisor);
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(3);
  await capture('pipeline-error');
});
