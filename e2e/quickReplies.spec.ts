import { fillFields, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseTile } from './support/media';
import { getComposerInput, openConversation } from './support/thread';

test('a saved reply is typed with a slash and fills in both names', async ({
  page,
  app,
  company,
  customer,
}) => {
  await customer.startConversation('Hello', company.agent);
  await app.signIn(company.agent);
  await openConversation(page, customer.name);
  await chooseTile(page, 'Quick reply');
  await getButton(page, 'Add the first one').click();
  await fillFields(page, { Shortcut: 'Greeting', Reply: 'Hi {{contact}}, this is ' });
  await getButton(page, 'Agent’s name').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Shortcut' })).toBeHidden();

  await getComposerInput(page).fill('/gre');
  await page.getByRole('button', { name: '/greeting' }).click();
  await getButton(page, 'Send').click();

  await expect.poll(customer.listReceivedTexts).toEqual(['Hi Marina, this is Bea']);
});
