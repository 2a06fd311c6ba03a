import type { ClientFrame, ServerFrame } from '../../src/api/sync';
import type { Socket, SocketListener } from '../../src/services/Services';

/** The server's end of the socket. A test scripts it with emitFrame. */
export function createFakeSocket(isReachable: () => boolean) {
  const receivedFrames: ClientFrame[] = [];
  let currentListener: SocketListener | undefined;
  let connectionCount = 0;

  function emitFrame(frame: ServerFrame): void {
    currentListener?.onMessage(JSON.stringify(frame));
  }

  function handleFrame(frame: ClientFrame): void {
    receivedFrames.push(frame);
    if (frame.type === 'auth') emitFrame({ type: 'ready' });
    if (frame.type === 'ping') emitFrame({ type: 'pong' });
  }

  function openSocket(_url: string, listener: SocketListener): Socket {
    currentListener = listener;
    connectionCount += 1;
    void Promise.resolve().then(() => (isReachable() ? listener.onOpen() : listener.onClose()));
    return {
      send: (text) => currentListener === listener && handleFrame(JSON.parse(text) as ClientFrame),
      close: () => currentListener === listener && dropSilently(),
    };
  }

  /** The connection dies without a close event, as it does when a phone sleeps. */
  function dropSilently(): void {
    currentListener = undefined;
  }

  function closeConnection(): void {
    currentListener?.onClose();
  }

  return {
    receivedFrames,
    openSocket,
    emitFrame,
    dropSilently,
    closeConnection,
    getConnectionCount: () => connectionCount,
  };
}
