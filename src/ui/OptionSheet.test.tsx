import { render, screen, userEvent } from '@testing-library/react-native';

import { OptionSheet } from './OptionSheet';

const options = [
  { value: 'sales', label: 'Sales' },
  { value: 'billing', label: 'Billing' },
];

function renderOptionSheet(props) {
  const handlers = { onSelect: jest.fn(), onValuesChange: jest.fn(), onClose: jest.fn() };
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

test.each([
  ['Billing', ['sales', 'billing']],
  ['Sales', []],
])('stays open after toggling %s in a multiple choice', async (name, expectedValues) => {
  const { onValuesChange, onClose } = renderOptionSheet({ values: ['sales'] });

  await userEvent.press(screen.getByRole('checkbox', { name }));

  expect(onValuesChange).toHaveBeenCalledWith(expectedValues);
  expect(onClose).not.toHaveBeenCalled();
});
