import { onlineManager } from '@tanstack/react-query';

import type { EventDispatcher } from './eventDispatcher';
import type { Runtime } from './runtime';
import type { ChangeEvent } from '../api/sync';
import { createTimer } from '../lib/timer';
import { isOnline } from '../stores/syncStatus';

const EVENT_BATCH_DELAY_MS = 30;

/** Keeps the socket open and catches up whenever events may have been missed. */
export function startLiveUpdates(
  runtime: Runtime,
  dispatcher: EventDispatcher,
  recordPosition: (position: string) => Promise<void>,
): void {
  const { services, socket, syncStatus, signal } = runtime;
  const pendingEvents: ChangeEvent[] = [];
  const batchTimer = createTimer(() => {
    const position = pendingEvents.at(-1)?.position;
    if (position) void recordPosition(position);
    dispatcher.applyEvents(pendingEvents.splice(0));
    if (isOnline(syncStatus.getState())) {
      syncStatus.setState({ lastSyncedAt: new Date().toISOString() });
    }
  }, signal);

  function resumeUpdates(): void {
    if (!syncStatus.getState().hasNetwork) return;
    socket.openConnection();
    void runtime.catchUp();
  }

  function handleNetworkChange(hasNetwork: boolean): void {
    if (hasNetwork === syncStatus.getState().hasNetwork) return;
    syncStatus.setState({ hasNetwork, isServerReachable: false });
    if (hasNetwork) resumeUpdates();
    else socket.closeConnection();
  }

  const subscriptions = [
    socket.subscribeToFrames((frame) => {
      if (frame.type === 'conversation.activity') return;
      if (frame.type === 'ready') return void runtime.catchUp();
      if ('data' in frame) pendingEvents.push(frame);
      batchTimer.start(EVENT_BATCH_DELAY_MS);
    }),
    syncStatus.subscribe((status) => onlineManager.setOnline(isOnline(status))),
    services.subscribeToNetwork(handleNetworkChange),
    services.subscribeToAppState((isForeground) => {
      if (isForeground) resumeUpdates();
      else void runtime.cache.flushChanges();
    }),
  ];
  for (const unsubscribe of subscriptions) signal.addEventListener('abort', unsubscribe);

  onlineManager.setOnline(isOnline(syncStatus.getState()));
  resumeUpdates();
}
