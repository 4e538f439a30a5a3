import { randomUUID } from "node:crypto";
import { createMessageSender } from "@rotapin/backend/lib/chat/message-sender";
import { runTeamTransaction } from "@rotapin/backend/lib/teams/transaction";
import { beforeEach, expect, test } from "vitest";
import { createChatTeam, getReceivedBodies, listMessages } from "../../support/chat";
import { openSocket } from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let first, second, sender;

beforeEach(async () => {
  [first, second] = [await createChatTeam(server), await createChatTeam(server)];
  sender = createMessageSender(server.context);
});

/** Calls made in the same tick share a batch. */
const sendText = (user, conversation, body, messageId?) =>
  sender(user.id, { conversationId: conversation.id, body, messageId });

test("a batch delivers each team's messages in order, around those that it refuses", async () => {
  const sockets = [await openSocket(server, first.priya), await openSocket(server, second.priya)];
  const results = await Promise.allSettled([
    sendText(first.theo, first.channel, "One"),
    sendText(second.theo, second.channel, "Only"),
    sendText(first.admin, first.direct, "Not a participant"),
    sendText(first.theo, second.channel, "Not a member"),
    sendText(first.theo, first.direct, "Two"),
  ]);
  await sockets[0].waitForFrame({ body: "Two" });
  await sockets[1].waitForFrame({ body: "Only" });

  expect(results.map(({ reason }) => reason?.status ?? 200)).toEqual([200, 200, 403, 403, 200]);
  expect(sockets.map(getReceivedBodies)).toEqual([["One", "Two"], ["Only"]]);
  expect(server.logLines.join("")).not.toContain("Message batch failed");
});

test("a message and its retry in one batch are stored once", async () => {
  const messageId = randomUUID();
  await Promise.all([1, 2].map(() => sendText(first.theo, first.channel, "Once", messageId)));
  expect(await listMessages(first.theo, first.channel)).toHaveLength(1);
});

test("a locked team delays only its own messages", async () => {
  let delayedResult;
  await runTeamTransaction(server.context, first.team.id, async () => {
    delayedResult = sendText(first.theo, first.channel, "Delayed");
    expect(await sendText(second.theo, second.channel, "Prompt")).toEqual({ isNew: true });
  });
  expect(await delayedResult).toEqual({ isNew: true });
});
