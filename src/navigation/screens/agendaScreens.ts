import { AppointmentFormScreen } from '../../screens/agenda/AppointmentFormScreen';
import { modalOptions } from '../screenOptions';

export const agendaScreens = {
  AppointmentForm: { screen: AppointmentFormScreen, options: modalOptions },
};
