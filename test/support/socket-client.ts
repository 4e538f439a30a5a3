import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";

const FRAME_TIMEOUT_MS = 30_000;

/** A pattern is a predicate, or an object of field values that a frame must have. */
function toPredicate(pattern) {
  if (typeof pattern === "function") return pattern;
  return (frame) => Object.entries(pattern).every(([key, value]) => frame[key] === value);
}

/**
 * Opens `/chat` as `user` and collects every frame in `frames`. `after` maps team ids to the
 * sequences to resume from.
 */
export async function openSocket(server, user, { after, protocols, autoPong = true } = {}) {
  const query = after ? `?after=${encodeURIComponent(JSON.stringify(after))}` : "";
  const headers = user ? { Authorization: `Bearer ${user.token}` } : {};
  const webSocket = new WebSocket(`${server.url}/chat${query}`, protocols, { headers, autoPong });
  const frames = [];
  webSocket.on("message", (data) => frames.push(JSON.parse(data)));
  // A close event follows every error.
  webSocket.on("error", () => {});
  const closeCode = new Promise((resolve) => webSocket.on("close", resolve));
  await once(webSocket, "open");

  const sendFrame = (frame) => webSocket.send(JSON.stringify(frame));
  const findFrames = (pattern) => frames.filter(toPredicate(pattern));

  /** Resolves to the first matching frame, received before or after the call. */
  async function waitForFrame(pattern) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    while (findFrames(pattern).length === 0) {
      await once(webSocket, "message", { signal }).catch(() => {
        throw new Error(`No frame matched. Last frames: ${JSON.stringify(frames.slice(-5))}`);
      });
    }
    return findFrames(pattern)[0];
  }

  return {
    webSocket,
    frames,
    /** Resolves to the close code. */
    closeCode,
    sendFrame,
    findFrames,
    waitForFrame,
    /** Resolves to the reply: the message's own frame, or a "duplicate" or "error" frame. */
    sendMessage(conversation, body, fields = {}) {
      const { messageId = randomUUID() } = fields;
      const startIndex = frames.length;
      sendFrame({ type: "send", conversationId: conversation.id, body, messageId, ...fields });
      return waitForFrame(
        (frame, index) => index >= startIndex && (frame.messageId ?? frame.id) === messageId,
      );
    },
    close() {
      webSocket.close();
      return closeCode;
    },
  };
}

export async function getTeamChannel(user, team) {
  const conversations = await user.get(`/teams/${team.id}/conversations`);
  return conversations.find(({ kind }) => kind === "team");
}

export function openDirectConversation(user, team, peer) {
  return user.post(`/teams/${team.id}/conversations`, { userId: peer.id });
}

/** Sends one message on a socket of its own, and resolves to the reply frame. */
export async function sendMessage(server, user, conversation, body, fields?) {
  const socket = await openSocket(server, user);
  const reply = await socket.sendMessage(conversation, body, fields);
  await socket.close();
  return reply;
}
