import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from './FieldError';

test('announces a new error only on iOS, which has no live regions', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  const expected = Platform.OS === 'ios' ? ['Enter a name.'] : [];

  render(<FieldError />).rerender(<FieldError message="Enter a name." />);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(expected);
});
