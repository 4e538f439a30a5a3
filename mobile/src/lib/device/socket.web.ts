import { SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX } from "@rotapin/core/schemas/frames";
import { attachHandlers, type SocketOpener } from "@/lib/realtime/transport";

function encodeBase64Url(text: string): string {
  return btoa(text).replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

/** A browser cannot set headers, and a token in the URL would end up in proxy logs. */
export const openDeviceSocket: SocketOpener = (url, token, handlers) => {
  const protocols = [SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX + encodeBase64Url(token)];
  return attachHandlers(new WebSocket(url, protocols), handlers);
};
