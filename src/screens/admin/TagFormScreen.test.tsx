import { screen, userEvent } from '@testing-library/react-native';

import { TagFormScreen } from './TagFormScreen';
import { createAdminServer } from '../../../test/fakeServer/adminRoutes';
import { listWrites } from '../../../test/fakeServer/requests';
import { renderSignedIn } from '../../../test/render';

test('creates a tag with a trimmed name', async () => {
  const server = createAdminServer();
  await renderSignedIn(<TagFormScreen route={{ params: undefined }} />, server);
  await userEvent.paste(screen.getByLabelText('Name'), '  VIP ');

  await userEvent.press(screen.getByRole('button', { name: 'Create tag' }));

  await screen.findByText('Tag created');
  expect(listWrites(server)).toMatchObject([{ line: 'POST /tags', body: { name: 'VIP' } }]);
});

test('renaming a tag keeps its colour', async () => {
  const server = createAdminServer();
  const tag = { id: 'tag-1', company_id: 'company-1', name: 'VIP', color: '#123456' };
  await renderSignedIn(<TagFormScreen route={{ params: { tag } }} />, server);
  await userEvent.paste(screen.getByLabelText('Name'), 'Urgent');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Tag saved');
  expect(listWrites(server)).toMatchObject([
    { line: 'PATCH /tags/tag-1', body: { name: 'Urgent', color: tag.color } },
  ]);
});
