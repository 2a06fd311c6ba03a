import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';

import { StartWarning } from './StartWarning';
import type { Appointment } from '../../api/appointments';
import { useOverlaps } from '../../hooks/agenda/useOverlaps';
import { useCompanyClock } from '../../hooks/session/useCompanyClock';
import { formatDayAndTime } from '../../lib/agenda/periods';
import { createStartSchema } from '../../lib/agenda/startSchema';
import { addLocalDays } from '../../lib/localDates';
import { convertToInstant, convertToLocal } from '../../lib/timeZones';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { DateTimeFields } from '../dateTime/DateTimeFields';

type Props = { appointment: Appointment; onSubmit: (start: string) => void };

export function RescheduleForm({ appointment, onSubmit }: Props) {
  const { timeZone, localNow } = useCompanyClock();
  const currentStart = convertToLocal(appointment.start, timeZone);
  const [localStart, setLocalStart] = useState(currentStart);
  const start = convertToInstant(localStart, timeZone).toISOString();
  const movedAppointment: Appointment = { ...appointment, start, status: 'rescheduled' };
  const overlaps = useOverlaps(movedAppointment);
  const error = createStartSchema(timeZone).safeParse(localStart).error?.issues[0]?.message;
  const isMoved = localStart.date !== currentStart.date || localStart.time !== currentStart.time;
  const canSubmit = isMoved && !error;
  const submitLabel =
    overlaps.length > 0 ? 'Save anyway' : `Move to ${formatDayAndTime(start, timeZone)}`;
  const presets = [
    { label: 'Tomorrow', date: addLocalDays(localNow.date, 1) },
    { label: 'A week later', date: addLocalDays(currentStart.date, daysInWeek) },
  ];

  return (
    <>
      <ChipGroup>
        {presets
          .filter(({ date }) => date !== currentStart.date && date > localNow.date)
          .map(({ label, date }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={date === localStart.date}
              onPress={() => setLocalStart({ ...localStart, date })}
            />
          ))}
      </ChipGroup>
      <DateTimeFields value={localStart} error={error} onChange={setLocalStart} />
      {canSubmit && <StartWarning period={movedAppointment} overlaps={overlaps} />}
      <Button
        label={canSubmit ? submitLabel : 'Pick a new date or time'}
        isDisabled={!canSubmit}
        onPress={() => onSubmit(start)}
      />
    </>
  );
}
