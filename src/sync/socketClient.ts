import type { ClientFrame, ServerFrame } from '../api/sync';
import { getRetryDelayMs } from '../lib/backoff';
import { createTimer } from '../lib/timer';
import type { Services, Socket, Unsubscribe } from '../services/Services';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

type Options = {
  services: Services;
  serverUrl: string;
  token: string;
  signal: AbortSignal;
  onDisconnect: () => void;
};

export type SocketClient = ReturnType<typeof createSocketClient>;

export function createSocketClient({ services, serverUrl, token, signal, onDisconnect }: Options) {
  const listeners = new Set<(frame: ServerFrame) => void>();
  const reconnectTimer = createTimer(openConnection, signal);
  const responseTimer = createTimer(handleDisconnect, signal);
  const heartbeatTimer = createTimer(sendPing, signal);
  let socket: Socket | undefined;
  let isReady = false;
  let failureCount = 0;

  /** Replaces any current connection, which can be dead without having closed. */
  function openConnection(): void {
    closeConnection();
    if (signal.aborted) return;
    const newSocket: Socket = services.openSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, {
      onOpen: () => socket === newSocket && writeFrame({ type: 'auth', token }),
      onMessage: (text) => socket === newSocket && handleFrame(JSON.parse(text) as ServerFrame),
      onClose: () => socket === newSocket && handleDisconnect(),
    });
    socket = newSocket;
    responseTimer.start(RESPONSE_TIMEOUT_MS);
  }

  function closeConnection(): void {
    const oldSocket = socket;
    socket = undefined;
    isReady = false;
    oldSocket?.close();
    for (const timer of [reconnectTimer, responseTimer, heartbeatTimer]) timer.cancel();
  }

  function handleDisconnect(): void {
    closeConnection();
    failureCount += 1;
    reconnectTimer.start(getRetryDelayMs(failureCount));
    onDisconnect();
  }

  function handleFrame(frame: ServerFrame): void {
    isReady = true;
    failureCount = 0;
    responseTimer.cancel();
    heartbeatTimer.start(HEARTBEAT_INTERVAL_MS);
    for (const listener of listeners) listener(frame);
  }

  function sendPing(): void {
    responseTimer.start(RESPONSE_TIMEOUT_MS);
    writeFrame({ type: 'ping' });
  }

  function writeFrame(frame: ClientFrame): void {
    socket?.send(JSON.stringify(frame));
  }

  /** The frame is discarded while there is no connection. */
  function sendFrame(frame: ClientFrame): void {
    if (isReady) writeFrame(frame);
  }

  function subscribeToFrames(listener: (frame: ServerFrame) => void): Unsubscribe {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  signal.addEventListener('abort', closeConnection);
  return { openConnection, closeConnection, sendFrame, subscribeToFrames };
}
