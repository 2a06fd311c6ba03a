import { useCallback, useState } from 'react';

import type { Appointment } from '../../api/appointments';

/** The selected appointment follows live changes, and is cleared when it leaves the list. */
export function useAppointmentSelection(appointments: readonly Appointment[]) {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedAppointment = appointments.find(({ id }) => id === selectedId);
  if (selectedId && !selectedAppointment) setSelectedId(undefined);

  return {
    selectedAppointment,
    selectAppointment: useCallback(({ id }: Appointment) => setSelectedId(id), []),
    clearSelection: () => setSelectedId(undefined),
  };
}
