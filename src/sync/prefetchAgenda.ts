import { daysInWeek } from 'date-fns/constants';

import type { Runtime } from './runtime';
import { getAppointmentsQuery, getWeekFilter } from '../api/appointments';
import { getCompanyQuery } from '../api/company';
import { getProfessionalsQuery } from '../api/professionals';
import { addLocalDays } from '../lib/localDates';
import { convertToLocal } from '../lib/timeZones';

/** Next week is included, so that today is still on the phone after an offline Sunday night. */
export async function prefetchAgenda({
  client,
  queryClient,
  session,
  signal,
}: Runtime): Promise<void> {
  if (signal.aborted) return;
  const { timezone } =
    queryClient.getQueryData(getCompanyQuery(client).queryKey) ?? session.company;
  const today = convertToLocal(Date.now(), timezone).date;
  await Promise.all([
    queryClient.prefetchQuery(getProfessionalsQuery(client)),
    ...[today, addLocalDays(today, daysInWeek)].map((date) =>
      queryClient.prefetchQuery(getAppointmentsQuery(client, getWeekFilter(date, timezone))),
    ),
  ]);
}
