import { screen, userEvent } from '@testing-library/react-native';

import { ProfessionalFormScreen } from './ProfessionalFormScreen';
import { createAdminServer } from '../../../test/fakeServer/adminRoutes';
import { listWrites } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

const professional = { id: 'professional-1', company_id: 'company-1', name: 'Dr. Yang' };

test.each([
  { params: undefined, label: 'Create professional', line: 'POST /professionals' },
  { params: { professional }, label: 'Save', line: 'PATCH /professionals/professional-1' },
])('$label sends $line', async ({ params, label, line }) => {
  const server = createAdminServer();
  await renderSignedIn(<ProfessionalFormScreen route={{ params }} />, server);
  await userEvent.paste(screen.getByLabelText('Name'), 'Dr. Okafor ');

  await userEvent.press(screen.getByRole('button', { name: label }));

  await screen.findByText(/^Professional (created|saved)$/);
  expect(listWrites(server)).toMatchObject([{ line, body: { name: 'Dr. Okafor' } }]);
});
