import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { DateTimePickerService, PickerProps } from '../src/services/dateTimePicker';

function FakePicker({ value, onChange }: PickerProps) {
  return <TextInput aria-label="Picker" value={value} onChangeText={onChange} />;
}

export const fakeDateTimePicker: DateTimePickerService = { hasOwnDialog: true, Picker: FakePicker };

/** Opens the picker of the button named `name` and picks a `yyyy-MM-dd` or `HH:mm` value. */
export async function pickDateOrTime(name: string | RegExp, value: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  fireEvent.changeText(screen.getByLabelText('Picker'), value);
}
