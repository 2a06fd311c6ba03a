import { createStore } from 'zustand';

import { REQUEST_TIMEOUT_MS } from '../../api/client';
import { NetworkError } from '../../api/errors';
import { createTimer } from '../../lib/timer';
import type { Transfer } from '../../services/MediaServices';

// After the last byte of an upload, the server may transcode a video before it answers.
const PROCESSING_TIMEOUT_MS = 120_000;

type Options = { serverUrl: string; token: string; signal: AbortSignal };

export type Transfers = ReturnType<typeof createTransfers>;

/** Uploads and downloads in progress, by media id. */
export function createTransfers({ serverUrl, token, signal }: Options) {
  const progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  const controllers = new Map<string, AbortController>();

  /** A slow transfer may take any time. It times out only when no byte moves. */
  async function runTransfer<Result>(
    mediaId: string,
    path: string,
    startTransfer: (transfer: Transfer) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = createTimer(() => controller.abort(), controller.signal);
    let isFinished = false;

    function onProgress(progress: number): void {
      if (isFinished) return;
      progressStore.setState({ [mediaId]: progress });
      timer.restart(progress < 1 ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS);
    }

    controllers.set(mediaId, controller);
    onProgress(0);
    try {
      const headers = { Authorization: `Bearer ${token}` };
      const url = serverUrl + path;
      const result = await startTransfer({ url, headers, signal: controller.signal, onProgress });
      // A cancellation can arrive while the response is on its way from the native side.
      if (controller.signal.aborted) throw new Error('transfer was aborted');
      return result;
    } catch (cause) {
      throw new NetworkError(`transfer of media ${mediaId} failed`, { cause });
    } finally {
      isFinished = true;
      timer.cancel();
      controllers.delete(mediaId);
      progressStore.setState({ [mediaId]: undefined });
    }
  }

  signal.addEventListener('abort', () => controllers.forEach((controller) => controller.abort()));

  return {
    progressStore,
    runTransfer,
    cancelTransfer: (mediaId: string) => controllers.get(mediaId)?.abort(),
  };
}
