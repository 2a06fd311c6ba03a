import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Dialog } from './Dialog';

function DeleteDialog({ onDelete, isUnmountedOnClose }) {
  const [name, setName] = useState('Ana');
  if (name === null && isUnmountedOnClose) return null;

  return (
    <Dialog
      isOpen={name !== null}
      title={`Delete ${name}?`}
      message="It can’t be undone."
      confirmLabel="Delete"
      onClose={() => setName(null)}
      onConfirm={() => onDelete(name)}
    />
  );
}

test.each([false, true])(
  'confirms once with the values at the time of the press (unmounted on close: %s)',
  async (isUnmountedOnClose) => {
    const onDelete = jest.fn();
    render(<DeleteDialog onDelete={onDelete} isUnmountedOnClose={isUnmountedOnClose} />);

    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onDelete.mock.calls).toEqual([['Ana']]);
  },
);

test('closes without confirming when Cancel is pressed', async () => {
  const onDelete = jest.fn();
  render(<DeleteDialog onDelete={onDelete} />);

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.toJSON()).toBeNull();
  expect(onDelete).not.toHaveBeenCalled();
});
