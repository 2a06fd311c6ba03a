import {
  buildExpiredDraft,
  getScheduleButton,
  listScheduledMessages,
  openTemplate,
} from './support/compose';
import { fillFields, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildPhoto, listReceivedMimeTypes, pickFiles } from './support/media';
import { openConversation } from './support/thread';

test.beforeEach(async ({ page, app, company, customer }) => {
  await customer.startConversation('Hello', company.agent, buildExpiredDraft());
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
});

test('a template filled in offline is sent on reconnecting', async ({ page, app, customer }) => {
  await app.waitForPrefetch();
  await app.goOffline();
  await openTemplate(page, 'Invoice ready');
  await fillFields(page, { 'First name': 'Marina', 'End of the “View invoice” link': '2041' });
  await expect(getButton(page, 'Send template')).toBeDisabled();
  await fillFields(page, { 'Invoice number (heading)': '2041' });
  await getButton(page, 'Send template').click();
  await expect(page.getByText('Template · Invoice ready')).toBeVisible();

  await app.goOnline();

  await customer.waitForMessage('Invoice 2041\nHi Marina, your invoice is ready.');
});

test('an image header needs its photo', async ({ page, customer }) => {
  await openTemplate(page, 'Scan result');
  await expect(getButton(page, 'Send template')).toBeDisabled();

  await pickFiles(page, () => getButton(page, 'Choose photo').click(), [buildPhoto()]);
  await getButton(page, 'Send template').click();

  await expect.poll(() => listReceivedMimeTypes(customer)).toEqual(['image/jpeg']);
});

test('a template can be scheduled', async ({ page, company }) => {
  await openTemplate(page, 'Check up due');
  await fillFields(page, { 'Variable 1': 'Marina' });
  await getButton(page, 'Send later').click();
  await getScheduleButton(page).click();

  await getButton(page, 'Schedule template').click();

  await expect
    .poll(() => listScheduledMessages(company.agent))
    .toMatchObject([{ template_name: 'check_up_due' }]);
});
