import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { DateTimeFields } from './DateTimeFields';
import { buildCompany } from '../../../test/factories';
import { createFakePhone } from '../../../test/fakePhone';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { renderSignedIn } from '../../../test/render';
import { createDateTimePickerService } from '../../services/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="nativePicker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

function StatefulFields() {
  const [value, setValue] = useState({ date: '2027-01-15', time: '14:30' });
  return <DateTimeFields value={value} onChange={setValue} />;
}

async function renderFields() {
  const server = createFakeServer({ company: buildCompany({ timezone: 'Pacific/Pago_Pago' }) });
  const phone = createFakePhone(server, { dateTimePicker: createDateTimePickerService() });
  await renderSignedIn(<StatefulFields />, server, phone);
}

async function pickNatively(fieldName, date) {
  await userEvent.press(screen.getByRole('button', { name: fieldName }));
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  fireEvent(await screen.findByTestId('nativePicker'), 'valueChange', {}, date);
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('takes the date that the system picker showed, whatever the company’s zone', async () => {
  await renderFields();

  await pickNatively(/^Date/, new Date(2027, 0, 20, 0, 5));

  expect(screen.getByRole('button', { name: 'Date, Wed 20 Jan 2027' })).toBeOnTheScreen();
});

test('takes the time that the system picker showed and keeps the date', async () => {
  await renderFields();

  await pickNatively(/^Time/, new Date(2023, 1, 1, 9, 5));

  expect(screen.getByRole('button', { name: 'Time, 09:05' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date, Fri 15 Jan 2027' })).toBeOnTheScreen();
});

test('names the company’s zone when the phone is in another', async () => {
  await renderFields();

  expect(screen.getByText('Shown in Pago Pago time')).toBeOnTheScreen();
});
