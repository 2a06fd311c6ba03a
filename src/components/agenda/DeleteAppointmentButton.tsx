import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { Appointment } from '../../api/appointments';
import { useAppointmentActions } from '../../hooks/agenda/useAppointmentActions';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

type Props = {
  appointment: Appointment;
  /** Discards unsaved input, about which the form would otherwise ask when it closes. */
  onConfirm: () => void;
};

export function DeleteAppointmentButton({ appointment, onConfirm }: Props) {
  const navigation = useNavigation();
  const { deleteAppointment } = useAppointmentActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteAndClose(): Promise<void> {
    onConfirm();
    if (await deleteAppointment(appointment)) navigation.goBack();
  }

  return (
    <>
      <Button
        label="Delete appointment"
        icon={Trash2}
        variant="tint"
        hue="red"
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        icon={Trash2}
        title="Delete appointment?"
        message="It will be deleted for your whole team. To keep a record of it, cancel it instead."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => void deleteAndClose()}
      />
    </>
  );
}
