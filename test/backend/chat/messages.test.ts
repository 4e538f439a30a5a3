import { randomUUID } from "node:crypto";
import { conversationSchema, messageSchema } from "@rotapin/core/schemas/chat";
import { beforeEach, describe, expect, test } from "vitest";
import { addMember, createShift, createTeam, createUser } from "../../support/factories";
import {
  getTeamChannel,
  openDirectConversation,
  openSocket,
  sendMessage,
} from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";
import { createChatTeam, getReceivedBodies, listMessages } from "../../support/chat";

const server = setUpTestServer();
let team, admin, theo, priya, channel, direct;

beforeEach(async () => {
  ({ team, admin, theo, priya, channel, direct } = await createChatTeam(server));
});

async function sendNumberedMessages(user, count) {
  const socket = await openSocket(server, user);
  const bodies = Array.from({ length: count }, (_, index) => `Message ${index}`);
  for (const body of bodies) socket.sendFrame({ type: "send", conversationId: channel.id, body });
  await socket.waitForFrame({ body: bodies.at(-1) });
  return { socket, bodies };
}

describe("sending", () => {
  test("delivers a minimal send frame to the author and teammates as their only frame", async () => {
    const listener = await openSocket(server, priya);
    const sender = await openSocket(server, theo);
    sender.sendFrame({ type: "send", conversationId: channel.id, body: "Hello" });
    const frame = await listener.waitForFrame({ type: "message" });
    await sender.waitForFrame({ type: "message" });

    expect(frame).toMatchObject({
      conversationId: channel.id,
      authorName: "Theo Brask",
      body: "Hello",
      shiftId: null,
    });
    expect(sender.frames).toEqual([frame]);
  });

  test("stores the same message that it delivers", async () => {
    const shift = await createShift(admin, team);
    const frame = await sendMessage(server, theo, channel, "This one?", { shiftId: shift.id });
    expect(frame.shiftId).toBe(shift.id);
    expect(await listMessages(priya, channel)).toEqual([messageSchema.parse(frame)]);
  });

  test("handles one socket's frames in order", async () => {
    const { socket, bodies } = await sendNumberedMessages(theo, 40);
    expect(getReceivedBodies(socket)).toEqual(bodies);
  });

  test.each([
    ["markup and SQL", `<b>"Hi"</b> \\ '); DROP TABLE "Message"; --\n$1 😀`],
    ["2,000 multi-byte characters", "漢".repeat(2000)],
    ["text too large for a notification", '"'.repeat(2000)],
  ])("delivers %s unchanged", async (_, body) => {
    expect((await sendMessage(server, theo, channel, body)).body).toBe(body);
  });

  test.each([
    ["2,001 characters", "x".repeat(2001)],
    ["only whitespace", " \n "],
    ["a NUL character", "a\0b"],
  ])("rejects %s", async (_, body) => {
    expect((await sendMessage(server, theo, channel, body)).code).toBe("INVALID_INPUT");
  });

  test("stores a retried message once", async () => {
    const messageId = randomUUID();
    await sendMessage(server, theo, channel, "Once", { messageId });
    const reply = await sendMessage(server, theo, channel, "Once", { messageId });
    expect(reply).toEqual({ type: "duplicate", messageId });
    expect(await listMessages(theo, channel)).toHaveLength(1);
  });

  test("rejects the id of another person's message", async () => {
    const { id: messageId } = await sendMessage(server, theo, channel, "Mine");
    const reply = await sendMessage(server, priya, channel, "Other", { messageId });
    expect(reply.code).toBe("DUPLICATE_MESSAGE_ID");
  });

  test("rejects a shift of another team", async () => {
    const other = await createTeam(server);
    const { id: shiftId } = await createShift(other.admin, other.team);
    expect((await sendMessage(server, theo, channel, "Look", { shiftId })).code).toBe("NOT_FOUND");
  });

  test("rejects an outsider", async () => {
    const outsider = await createUser(server);
    expect((await sendMessage(server, outsider, channel, "Hi")).code).toBe("FORBIDDEN");
  });
});

describe("direct conversations", () => {
  test("are the same from both sides", async () => {
    const conversation = await openDirectConversation(priya, team, theo);
    expect(conversationSchema.parse(conversation)).toMatchObject({
      id: direct.id,
      peer: { userId: theo.id, displayName: "Theo Brask", isActive: true },
    });
  });

  test("reach only their two participants", async () => {
    const adminSocket = await openSocket(server, admin);
    const priyaSocket = await openSocket(server, priya);
    await sendMessage(server, theo, direct, "Private");
    await sendMessage(server, theo, channel, "Public");
    await adminSocket.waitForFrame({ body: "Public" });
    await priyaSocket.waitForFrame({ body: "Public" });

    expect(getReceivedBodies(adminSocket)).toEqual(["Public"]);
    expect(getReceivedBodies(priyaSocket)).toEqual(["Private", "Public"]);
  });

  test("are closed to an admin", async () => {
    expect(await admin.get(`/teams/${team.id}/conversations`)).toHaveLength(1);
    expect((await admin.request("GET", `/conversations/${direct.id}/messages`)).status).toBe(403);
    expect((await sendMessage(server, admin, direct, "Hi")).code).toBe("FORBIDDEN");
  });

  test("reject messages to someone who left", async () => {
    await priya.post(`/teams/${team.id}/leave`);
    expect((await sendMessage(server, theo, direct, "Hi")).code).toBe("PEER_LEFT");
  });
});

test("history pages backwards without gaps or repeats", async () => {
  const { bodies } = await sendNumberedMessages(theo, 70);
  const newestPage = await listMessages(priya, channel);
  const olderPage = await listMessages(priya, channel, `?before=${newestPage[0].sequence}`);
  expect(newestPage).toHaveLength(50);
  expect([...olderPage, ...newestPage].map(({ body }) => body)).toEqual(bodies);
});

describe("the unread count", () => {
  const getUnreadCount = async (user) => (await getTeamChannel(user, team)).unreadCount;
  const markRead = (user, sequence) => user.post(`/conversations/${channel.id}/read`, { sequence });

  test("omits the reader's own messages", async () => {
    await sendNumberedMessages(theo, 3);
    expect([await getUnreadCount(theo), await getUnreadCount(priya)]).toEqual([0, 3]);
  });

  test("omits messages from before the reader joined", async () => {
    await sendNumberedMessages(theo, 3);
    expect(await getUnreadCount(await addMember(server, team, "Sana Karim"))).toBe(0);
  });

  test("stops at 100", async () => {
    await sendNumberedMessages(theo, 105);
    expect(await getUnreadCount(priya)).toBe(100);
  });

  test("does not rise when an older read position arrives late", async () => {
    await sendNumberedMessages(theo, 3);
    const [first, second] = await listMessages(priya, channel);
    await markRead(priya, second.sequence);
    await markRead(priya, first.sequence);
    expect(await getUnreadCount(priya)).toBe(1);
  });

  test("includes messages sent after a read position that was too high", async () => {
    await markRead(priya, 1_000_000);
    await sendNumberedMessages(theo, 1);
    expect(await getUnreadCount(priya)).toBe(1);
  });
});
