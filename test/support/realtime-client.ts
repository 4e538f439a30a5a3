import { WebSocket } from "ws";
import { RealtimeClient } from "../../mobile/src/lib/realtime/client";
import { attachHandlers } from "../../mobile/src/lib/realtime/transport";

/** Creates the app's own realtime client on real sockets. `getServerUrl` runs on each attempt. */
export function createRealtimeClient(getServerUrl, user, callbacks) {
  const headers = { Authorization: `Bearer ${user.token}` };
  return new RealtimeClient({
    openSocket(path, handlers) {
      const webSocket = new WebSocket(getServerUrl() + path, { headers });
      // A close event follows every error.
      webSocket.on("error", () => {});
      return attachHandlers(webSocket, handlers);
    },
    onFrame() {},
    onTeamsChange() {},
    onStatusChange() {},
    onUnauthorized() {},
    ...callbacks,
  });
}
