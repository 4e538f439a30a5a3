import { attachHandlers, type SocketOpener } from "@/lib/realtime/transport";

// The DOM's type declaration hides the third parameter of React Native's constructor.
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

export const openDeviceSocket: SocketOpener = (url, token, handlers) => {
  const headers = { Authorization: `Bearer ${token}` };
  return attachHandlers(new NativeWebSocket(url, undefined, { headers }), handlers);
};
