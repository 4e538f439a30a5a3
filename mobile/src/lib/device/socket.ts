import { attachHandlers, type SocketOpener } from "@/lib/realtime/transport";

// The DOM's type declaration hides the third parameter of React Native's constructor.
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

export const openDeviceSocket: SocketOpener = (url, token, handlers) => {
  const headers = { Authorization: `Bearer ${token}` };
  const webSocket = new NativeWebSocket(url, undefined, { headers });
  const socket = attachHandlers(webSocket, handlers);
  return {
    send: (text) => socket.send(text),
    close() {
      // Android ignores `close` during the handshake, and the connection would then stay open.
      webSocket.onopen = () => socket.close();
      socket.close();
    },
  };
};
