export interface SocketHandlers {
  onMessage(text: string): void;
  /** Also reports a failed attempt to connect. */
  onClose(code?: number): void;
}

export interface ChatSocket {
  send(text: string): void;
  close(): void;
}

/** Opens the socket that carries chat and team events. */
export type SocketOpener = (url: string, token: string, handlers: SocketHandlers) => ChatSocket;

export function attachHandlers(webSocket: WebSocket, handlers: SocketHandlers): ChatSocket {
  webSocket.onmessage = ({ data }) => handlers.onMessage(String(data));
  webSocket.onclose = ({ code }) => handlers.onClose(code);
  return webSocket;
}
