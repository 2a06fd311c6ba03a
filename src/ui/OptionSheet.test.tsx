import { render, screen, userEvent } from '@testing-library/react-native';

import { OptionSheet } from './OptionSheet';

const options = [
  { value: 'sales', label: 'Sales' },
  { value: 'billing', label: 'Billing' },
];

function renderOptionSheet(props) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  render(<OptionSheet isOpen title="Queue" options={options} {...handlers} {...props} />);
  return handlers;
}

test('marks the current value', () => {
  renderOptionSheet({ value: 'billing' });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Billing');
});

test('closes after a single choice', async () => {
  const { onSelect, onClose } = renderOptionSheet({ value: 'sales' });

  await userEvent.press(screen.getByRole('radio', { name: 'Billing' }));

  expect(onSelect).toHaveBeenCalledWith('billing');
  expect(onClose).toHaveBeenCalled();
});

test('stays open after a press in a multiple choice', async () => {
  const { onSelect, onClose } = renderOptionSheet({ values: ['sales'] });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Billing' }));

  expect(onSelect).toHaveBeenCalledWith('billing');
  expect(onClose).not.toHaveBeenCalled();
});
