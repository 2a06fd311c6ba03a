import { screen, userEvent } from '@testing-library/react-native';

import { TemplateFormScreen } from './TemplateFormScreen';
import { buildTemplate, buildVariable } from '../../../test/composeFactories';
import { buildConversation } from '../../../test/factories';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';

const conversation = buildConversation();

async function fillInvoiceForm(headerValue: string) {
  const template = buildTemplate({
    header_text: 'Invoice {{1}}',
    body: 'Hi {{1}}!',
    variables: [buildVariable('header', '1'), buildVariable('body', '1')],
  });
  const route = { params: { conversation, template } };
  await renderSignedIn(<TemplateFormScreen route={route} />, createFakeServer());
  await userEvent.paste(screen.getByLabelText('Variable 1 (heading)'), headerValue);
  await userEvent.paste(screen.getByLabelText('Variable 1'), ' Aisha  Khan ');
}

test('previews header and body variables that share a number', async () => {
  await fillInvoiceForm('2041');

  expect(screen.getByLabelText('Preview')).toHaveTextContent(/Invoice 2041\sHi Aisha Khan!/);
});

test('disables Send while a value is blank', async () => {
  await fillInvoiceForm(' ');

  expect(screen.getByRole('button', { name: 'Send template' })).toBeDisabled();
});

test('refuses a value that makes the heading too long', async () => {
  await fillInvoiceForm('9'.repeat(54));

  await userEvent.press(screen.getByRole('button', { name: 'Send template' }));

  expect(await screen.findByText('Too long to send. Remove 2 characters.')).toBeOnTheScreen();
});
