import type { Server } from "node:http";
import type { Duplex } from "node:stream";
import { CloseCode, SOCKET_PATH } from "@rotapin/core/schemas/frames";
import { WebSocketServer, type WebSocket } from "ws";
import type { ServerContext } from "../../context";
import { SESSION_REVOKED_CHANNEL } from "../auth/sessions";
import { createMessageSender } from "../chat/message-sender";
import { USER_TEAMS_CHANNEL } from "../events/membership-signal";
import { parseEventNotification, TEAM_EVENTS_CHANNEL } from "../events/notification";
import { handleClientFrame } from "./client-frames";
import { Connection } from "./connection";
import { createFrameLimiter } from "./frame-limiter";
import { resolveHandshake, type AcceptedHandshake } from "./handshake";
import { startHeartbeat } from "./heartbeat";
import { startListener } from "./listener";
import { ConnectionRegistry } from "./registry";

const MAX_FRAME_BYTES = 32 * 1024;
const CLOSE_TIMEOUT_MS = 2000;

/** Serves the WebSocket that carries chat and every team event. */
export async function startRealtime(
  context: ServerContext,
  httpServer: Server,
): Promise<{ stop(): Promise<void> }> {
  const registry = new ConnectionRegistry(context);
  const listener = await startListener(context, {
    handlersByChannel: {
      [TEAM_EVENTS_CHANNEL]: (payload) =>
        registry.feeds.handleNotification(parseEventNotification(payload)),
      [USER_TEAMS_CHANNEL]: (userId) => registry.refresh(registry.listByUser(userId)),
      [SESSION_REVOKED_CHANNEL]: (sessionId) => registry.closeSession(sessionId),
    },
    onNotificationsMissed: () => registry.refresh(registry.listAll()),
  });
  const heartbeat = startHeartbeat(registry);
  const admitFrame = createFrameLimiter(context.clock);
  const frameServices = { logger: context.logger, sendMessage: createMessageSender(context) };
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  let isStopping = false;

  // The socket is closed after any error. Without a listener, the error would end the process.
  const logSocketError = (error: Error) => context.logger.debug({ err: error }, "Socket failed");

  function enqueueFrame(connection: Connection, text: string) {
    if (isStopping || !connection.isOpen) return;
    if (!admitFrame(connection.session.userId)) {
      return connection.webSocket.close(CloseCode.rateLimited, "Too many frames");
    }
    connection.pendingFrames = connection.pendingFrames.then(() =>
      handleClientFrame(frameServices, connection, text),
    );
  }

  function acceptSocket(webSocket: WebSocket, stream: Duplex, handshake: AcceptedHandshake) {
    const connection = new Connection(handshake.session, webSocket, stream);
    webSocket.on("message", (data) => enqueueFrame(connection, data.toString()));
    webSocket.on("pong", () => (connection.isAwaitingPong = false));
    webSocket.on("close", () => registry.remove(connection));
    registry.add(connection, handshake.latestSequences, handshake.resumeSequences);
  }

  httpServer.on("upgrade", async (request, stream, head) => {
    stream.on("error", logSocketError);
    const handshake = await resolveHandshake(context, request);
    stream.off("error", logSocketError);
    server.handleUpgrade(request, stream, head, (webSocket) => {
      webSocket.on("error", logSocketError);
      // Clients cannot read the status of a refused upgrade, but they can read a close code.
      if ("closeCode" in handshake) webSocket.close(handshake.closeCode, handshake.reason);
      else acceptSocket(webSocket, stream, handshake);
    });
  });

  async function closeSockets() {
    const closed = new Promise((resolve) => server.close(resolve));
    await Promise.all(registry.listAll().map(({ pendingFrames }) => pendingFrames));
    for (const client of server.clients) client.close(CloseCode.goingAway, "Server is stopping");
    const terminateAll = () => server.clients.forEach((client) => client.terminate());
    const timeout = setTimeout(terminateAll, CLOSE_TIMEOUT_MS);
    await closed;
    clearTimeout(timeout);
  }

  return {
    async stop() {
      isStopping = true;
      heartbeat.stop();
      await closeSockets();
      await Promise.all([listener.stop(), registry.stop()]);
    },
  };
}
