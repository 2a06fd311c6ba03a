import { useState } from 'react';

import type { LocalDate, LocalTime } from '../../lib/localDates';
import { useCompanyClock } from '../session/useCompanyClock';

export type AgendaFocus = { date: LocalDate; time?: LocalTime };

/** What the Agenda shows. It follows today, past midnight too, until a date is chosen or requested. */
export function useAgendaFocus(requestedFocus: AgendaFocus | undefined) {
  const { localNow } = useCompanyClock();
  const [chosenFocus, setFocus] = useState(requestedFocus);
  const [lastRequestedFocus, setLastRequestedFocus] = useState(requestedFocus);
  if (requestedFocus && requestedFocus !== lastRequestedFocus) {
    setLastRequestedFocus(requestedFocus);
    setFocus(requestedFocus);
  }

  const focus: AgendaFocus = chosenFocus ?? { date: localNow.date };
  const selectDate = (date: LocalDate) => setFocus(date === localNow.date ? undefined : { date });
  return { focus, localNow, setFocus, selectDate };
}
