import { act, render, screen } from '@testing-library/react-native';

import { OverlayToast } from './OverlayToast';
import { showToast } from './toast';
import { ToastHost } from './ToastHost';

test.each([
  ['success', 2600],
  ['error', 5000],
])('shows a %s toast for %i ms', (tone, durationMs) => {
  render(<ToastHost />);
  act(() => showToast({ tone, title: 'Deal moved' }));

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByRole('alert')).toHaveTextContent('Deal moved');

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows the copy for overlays for as long as the toast', () => {
  const countCards = () => screen.queryAllByText('Saved', { includeHiddenElements: true }).length;
  render(
    <>
      <ToastHost />
      <OverlayToast />
    </>,
  );

  act(() => showToast({ tone: 'success', title: 'Saved' }));
  expect(countCards()).toBe(2);

  act(() => jest.advanceTimersByTime(2600));
  expect(countCards()).toBe(1);
});
