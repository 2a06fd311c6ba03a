import { useNavigation } from '@react-navigation/native';

import type { Appointment } from '../../api/appointments';
import { useAppointmentActions } from '../../hooks/agenda/useAppointmentActions';
import { DeleteButton } from '../common/DeleteButton';

type Props = {
  appointment: Appointment;
  /** Discards unsaved input, about which the form would otherwise ask when it closes. */
  onConfirm: () => void;
};

export function DeleteAppointmentButton({ appointment, onConfirm }: Props) {
  const navigation = useNavigation();
  const { deleteAppointment } = useAppointmentActions();

  async function deleteAndClose(): Promise<void> {
    onConfirm();
    if (await deleteAppointment(appointment)) navigation.goBack();
  }

  return (
    <DeleteButton
      label="Delete appointment"
      title="Delete appointment?"
      message="It will be deleted for your whole team. To keep a record of it, cancel it instead."
      cancelLabel="Keep it"
      onConfirm={() => void deleteAndClose()}
    />
  );
}
