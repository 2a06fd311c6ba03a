import { act, screen, userEvent } from '@testing-library/react-native';

import { ReportsScreen } from './ReportsScreen';
import { buildConversation } from '../../../test/factories';
import type { FakeServer } from '../../../test/fakeServer/createFakeServer';
import { createReportServer } from '../../../test/fakeServer/reportRoutes';
import { renderSignedIn } from '../../../test/render';
import { buildPeriodMetrics } from '../../../test/reportFactories';

async function renderReports(server: FakeServer) {
  const context = await renderSignedIn(<ReportsScreen />, server);
  await screen.findByText('Customer rating');
  return context;
}

test('shows dashes for averages without samples', async () => {
  await renderReports(createReportServer());

  expect(screen.getByLabelText('First response, —, No data')).toBeOnTheScreen();
  expect(screen.getByLabelText('Resolution, —, No data')).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer rating, —, No ratings')).toBeOnTheScreen();
});

test('shows an average with its sample size and its change', async () => {
  await renderReports(
    createReportServer({
      average_first_response_seconds: 252,
      first_response_count: 86,
      previous: buildPeriodMetrics({ average_first_response_seconds: 315 }),
    }),
  );

  expect(
    screen.getByLabelText('First response, 4m 12s, Average of 86, 20% faster'),
  ).toBeOnTheScreen();
});

test('describes the volume chart in text', async () => {
  const volume = [
    { local_date: '2026-01-12', local_hour: null, opened_count: 4 },
    { local_date: '2026-01-13', local_hour: null, opened_count: 1 },
  ];
  await renderReports(createReportServer({ opened_count: 5, volume }));

  const name = 'Opened per day. Monday 12 January: 4, Tuesday 13 January: 1';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('refreshes the live panel once for a burst of events', async () => {
  const server = createReportServer();
  await renderReports(server);
  const startIndex = server.requests.length;

  act(() => {
    for (let index = 0; index < 20; index += 1) {
      const data = buildConversation({ status: 'waiting', assignee_id: null });
      server.publishEvent({ type: 'conversation.updated', data });
    }
  });

  expect(await screen.findByRole('button', { name: 'Waiting, 20' })).toBeOnTheScreen();
  const lines = server.requests.slice(startIndex).map((request) => request.line);
  expect(lines.filter((line) => line.includes('/reports'))).toEqual(['GET /reports/live']);
});

test('keeps the last values offline, with their time', async () => {
  const { phone } = await renderReports(createReportServer({ average_rating: 4.6 }));

  act(() => phone.setAirplaneMode(true));

  expect(await screen.findByText('As of Tue 13 Jan, 10:36')).toBeOnTheScreen();
  expect(screen.getByText('4.6')).toBeOnTheScreen();
});

test('disables the live panel offline', async () => {
  const { phone } = await renderReports(createReportServer());

  await act(async () => phone.setAirplaneMode(true));

  expect(screen.getByRole('button', { name: /1 agent online/ })).toBeDisabled();
});

test('does not show the values of another period for one that is not cached', async () => {
  const { phone } = await renderReports(createReportServer({ average_rating: 4.6 }));
  act(() => phone.setAirplaneMode(true));

  await userEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(await screen.findByText('Loads when you’re back online')).toBeOnTheScreen();
  expect(screen.queryByText('4.6')).toBeNull();
});
