import { createTransfers } from './transfers';
import { REQUEST_TIMEOUT_MS } from '../../api/client';
import type { Transfer } from '../../services/MediaServices';

function startEndlessTransfer(signal = new AbortController().signal) {
  const transfers = createTransfers({ serverUrl: 'https://ansero.test', token: 'token', signal });
  return new Promise<Transfer>((resolve) => {
    void transfers.runTransfer('id', '/media', (transfer) => new Promise(() => resolve(transfer)));
  });
}

test('lets a slow transfer run for as long as it progresses', async () => {
  const transfer = await startEndlessTransfer();

  for (const progress of [0.1, 0.2, 0.3]) {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    transfer.onProgress(progress);
  }

  expect(transfer.signal.aborted).toBe(false);
});

test('aborts a transfer that stops progressing', async () => {
  const transfer = await startEndlessTransfer();

  transfer.onProgress(0.5);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(transfer.signal.aborted).toBe(true);
});

test('aborts a transfer when the session ends', async () => {
  const session = new AbortController();
  const transfer = await startEndlessTransfer(session.signal);

  session.abort();

  expect(transfer.signal.aborted).toBe(true);
});
