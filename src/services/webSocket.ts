import type { Socket, SocketListener } from './Services';

export function openWebSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = (event: MessageEvent<string>) => listener.onMessage(event.data);
  socket.onclose = () => listener.onClose();
  return socket;
}
