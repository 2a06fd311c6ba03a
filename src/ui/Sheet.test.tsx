import { createNavigationContainerRef, createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from './Sheet';

function buildSheet(props) {
  return (
    <Sheet title="Filters" isOpen onClose={jest.fn()} {...props}>
      <Text>Status</Text>
    </Sheet>
  );
}

test('renders nothing while closed', () => {
  render(buildSheet({ isOpen: false }));

  expect(screen.toJSON()).toBeNull();
});

test('calls onClose when Close is pressed', async () => {
  const onClose = jest.fn();
  render(buildSheet({ onClose }));

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClose for the hardware back button', () => {
  const onClose = jest.fn();
  render(buildSheet({ onClose }));

  fireEvent(screen.getByText('Status'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClose when another screen opens above its own', () => {
  const onClose = jest.fn();
  const screens = { Inbox: () => buildSheet({ onClose }), Conversation: () => null };
  const Navigation = createStaticNavigation(createNativeStackNavigator({ screens }));
  const navigationRef = createNavigationContainerRef();
  render(<Navigation ref={navigationRef} />);

  act(() => navigationRef.navigate('Conversation'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClosed once for each time it closes', () => {
  const onClosed = jest.fn();
  render(buildSheet({ isOpen: false, onClosed }));

  for (const isOpen of [true, false, true, false])
    screen.rerender(buildSheet({ isOpen, onClosed }));

  expect(onClosed).toHaveBeenCalledTimes(2);
});

test('presents a sibling sheet only after the open one has closed', () => {
  const buildSiblings = (isFirstOpen) => (
    <>
      {buildSheet({ isOpen: isFirstOpen })}
      {buildSheet({ title: 'Tags' })}
    </>
  );
  render(buildSiblings(true));
  expect(screen.queryByText('Tags')).not.toBeOnTheScreen();

  screen.rerender(buildSiblings(false));

  expect(screen.getByText('Tags')).toBeOnTheScreen();
});

test('presents a nested sheet above its open parent', () => {
  render(buildSheet({ footer: buildSheet({ title: 'Tags' }) }));

  expect(screen.getByText('Tags')).toBeOnTheScreen();
});
