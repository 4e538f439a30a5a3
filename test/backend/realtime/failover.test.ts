import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { createChatTeam, listMessages } from "../../support/chat";
import { createRealtimeClient } from "../../support/realtime-client";
import { startDeployment, startServerProcess } from "../../support/server-process";
import { startSmtpServer } from "../../support/smtp-server";

const MESSAGES_PER_AUTHOR = 25;
const MESSAGES_BEFORE_KILL = 10;

/** Sends numbered messages and, like the app, repeats unacknowledged ones after reconnecting. */
function createParticipant(getServerUrl, user, conversation, onMessage = () => {}) {
  const bodies = Array.from({ length: MESSAGES_PER_AUTHOR }, (_, index) => `Message ${index}`);
  const unacknowledgedFrames = new Map();
  const participant = { user, bodies, received: [], connectionCount: 0 };
  const sendUnacknowledged = () => unacknowledgedFrames.forEach((frame) => client.sendFrame(frame));

  const client = createRealtimeClient(getServerUrl, user, {
    onFrame(frame) {
      if (frame.type !== "message") return;
      unacknowledgedFrames.delete(frame.id);
      onMessage(participant.received.push(frame));
    },
    onStatusChange(status) {
      if (status !== "connected") return;
      participant.connectionCount += 1;
      sendUnacknowledged();
    },
  });
  client.start();
  onTestFinished(() => client.stop());

  participant.sendAll = () => {
    for (const body of bodies) {
      const messageId = randomUUID();
      const frame = { type: "send", conversationId: conversation.id, body, messageId };
      unacknowledgedFrames.set(messageId, frame);
    }
    sendUnacknowledged();
  };
  return participant;
}

test("every message arrives once and in order when one of two processes is killed", async () => {
  const survivingServer = await startDeployment();
  onTestFinished(() => survivingServer.stop());
  const { database } = survivingServer;
  const smtp = await startSmtpServer();
  onTestFinished(() => smtp.stop());
  const killedServer = await startServerProcess({ database, smtp });
  onTestFinished(() => killedServer.stop());
  const { theo, priya, channel } = await createChatTeam(survivingServer);

  let theoServer = killedServer;
  const participants = [
    createParticipant(() => survivingServer.url, priya, channel),
    createParticipant(
      () => theoServer.url,
      theo,
      channel,
      (receivedCount) => {
        if (receivedCount !== MESSAGES_BEFORE_KILL) return;
        theoServer = survivingServer;
        void killedServer.stop("SIGKILL");
      },
    ),
  ];
  const getConnectionCounts = () => participants.map(({ connectionCount }) => connectionCount);
  await expect.poll(getConnectionCounts).toEqual([1, 1]);
  for (const participant of participants) participant.sendAll();
  await expect.poll(getConnectionCounts).toEqual([1, 2]);
  await expect.poll(() => listMessages(priya, channel)).toHaveLength(2 * MESSAGES_PER_AUTHOR);

  const history = await listMessages(priya, channel);
  const getIds = (messages) => messages.map(({ id }) => id);
  for (const { user, bodies, received } of participants) {
    await expect.poll(() => getIds(received)).toEqual(getIds(history));
    const ownMessages = history.filter(({ authorId }) => authorId === user.id);
    expect(ownMessages.map(({ body }) => body)).toEqual(bodies);
  }
}, 300_000);
