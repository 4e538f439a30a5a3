import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { MEMBERS, TEAM, USER } from "./records";

export const TEAM_CHANNEL = {
  id: "00000000-0000-4000-8000-0000000000c1",
  teamId: TEAM.id,
  kind: "team",
  peer: null,
  lastMessage: null,
  lastReadSequence: 0,
  unreadCount: 0,
};

/** By default, a teammate's message in the team channel. */
export function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: TEAM_CHANNEL.id,
    sequence: 1,
    authorId: MEMBERS[1].userId,
    authorName: MEMBERS[1].displayName,
    body: "Hello",
    shiftId: null,
    swapRequestId: null,
    photo: null,
    isDeleted: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/**
 * An in-process stand-in for the chat server: an event emitter that echoes messages. Like the
 * server, it numbers events, replays those after a client's cursor and stores a retry only once.
 */
export function createMemoryChat() {
  const emitter = new EventEmitter();
  const events = [];

  const chat = {
    /** "refuse" fails every connection attempt; "ignore" loses the frames that clients send. */
    fault: null,
    attemptCount: 0,
    countOpenSockets: () => emitter.listenerCount("event"),
    listMessages: () => events.filter(({ type }) => type === "message"),
    closeSockets: (code = 1006) => void emitter.emit("close", code),
    postMessage: (fields) => chat.emitEvent({ type: "message", ...buildMessage(fields) }),

    emitEvent(event) {
      events.push({ ...event, teamId: TEAM.id, sequence: events.length + 1 });
      emitter.emit("event", events.at(-1));
    },

    /** The HTTP routes of chat, for the in-memory API. */
    routes: {
      [`GET /teams/${TEAM.id}/conversations`]: () => [TEAM_CHANNEL],
      [`GET /conversations/${TEAM_CHANNEL.id}/messages`]: () => chat.listMessages(),
    },

    openSocket(url, _token, { onMessage, onClose }) {
      chat.attemptCount += 1;
      const sendFrame = (frame) => onMessage(JSON.stringify(frame));
      const cursors = JSON.parse(decodeURIComponent(url.split("?after=")[1]));
      let isClosed = false;
      void Promise.resolve().then(() => {
        if (isClosed || chat.fault === "refuse") return onClose(1006);
        emitter.on("event", sendFrame).on("close", onClose);
        const missedEvents = events.slice(cursors[TEAM.id] ?? events.length);
        sendFrame({ type: "subscribed", sequences: { [TEAM.id]: events.length } });
        missedEvents.forEach(sendFrame);
      });
      return {
        send: (text) => Promise.resolve().then(() => handleFrame(JSON.parse(text), sendFrame)),
        close() {
          isClosed = true;
          emitter.off("event", sendFrame).off("close", onClose);
        },
      };
    },
  };

  function handleFrame({ type, messageId, ...fields }, sendFrame) {
    if (chat.fault === "ignore") return;
    if (type === "ping") return sendFrame({ type: "pong" });
    if (events.some(({ id }) => id === messageId))
      return sendFrame({ type: "duplicate", messageId });
    chat.postMessage({ ...fields, id: messageId, authorId: USER.id, authorName: USER.displayName });
  }

  return chat;
}
