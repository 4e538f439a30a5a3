import { emitEvent } from "@rotapin/backend/lib/events/emit";
import { runTeamTransaction } from "@rotapin/backend/lib/teams/transaction";
import { CloseCode } from "@rotapin/core/schemas/frames";
import { beforeEach, describe, expect, test } from "vitest";
import { openSocket } from "../../support/socket-client";
import { setUpTestServer, startTestServer } from "../../support/test-server";
import { createChatTeam } from "../../support/chat";

const server = setUpTestServer();
let team, theo, priya, channel;

beforeEach(async () => {
  ({ team, theo, priya, channel } = await createChatTeam(server));
});

describe("authentication", () => {
  test("accepts the token as a subprotocol, and does not echo it", async () => {
    const protocols = ["rotapin", `bearer.${Buffer.from(theo.token).toString("base64url")}`];
    const socket = await openSocket(server, null, { protocols });
    expect(socket.webSocket.protocol).toBe("rotapin");
    expect((await socket.sendMessage(channel, "Hi")).authorName).toBe("Theo Brask");
  });

  test.each([
    ["missing", null],
    ["invalid", { token: "not.valid" }],
  ])("closes a socket whose token is %s", async (_, user) => {
    const socket = await openSocket(server, user);
    expect(await socket.closeCode).toBe(CloseCode.unauthorized);
  });

  test("closes a socket when its user signs out", async () => {
    const socket = await openSocket(server, theo);
    await theo.post("/auth/sign-out");
    expect(await socket.closeCode).toBe(CloseCode.unauthorized);
  });
});

describe("invalid input", () => {
  test.each([
    ["malformed JSON", "{"],
    ["null", "null"],
    ["an array", "[]"],
    ["an unknown type", '{"type":"shout"}'],
    ["a conversation id that is no UUID", '{"type":"send","conversationId":1,"body":"Hi"}'],
    ["binary data", Buffer.from([0xff, 0x00])],
  ])("answers %s with an error frame and stays open", async (_, data) => {
    const socket = await openSocket(server, theo);
    socket.webSocket.send(data);
    socket.sendFrame({ type: "ping" });
    await socket.waitForFrame({ type: "pong" });
    expect(socket.frames[0]).toMatchObject({ type: "error", code: "INVALID_INPUT" });
  });

  test("closes a socket with an invalid resume parameter", async () => {
    const socket = await openSocket(server, theo, { after: { [team.id]: -1 } });
    expect(await socket.closeCode).toBe(CloseCode.badRequest);
  });

  test("closes only the socket that sent an oversized frame", async () => {
    const [socket, otherSocket] = [await openSocket(server, theo), await openSocket(server, priya)];
    socket.webSocket.send("x".repeat(100_000));
    expect(await socket.closeCode).toBe(1009);
    expect((await otherSocket.sendMessage(channel, "Hi")).type).toBe("message");
  });

  test("closes only the socket that sent too many frames", async () => {
    const [socket, otherSocket] = [await openSocket(server, theo), await openSocket(server, priya)];
    for (let index = 0; index < 1000; index++) socket.sendFrame({ type: "ping" });
    expect(await socket.closeCode).toBe(CloseCode.rateLimited);
    expect((await otherSocket.sendMessage(channel, "Hi")).type).toBe("message");
  });

  test("closes a user's oldest socket when they open more than 50", async () => {
    const oldestSocket = await openSocket(server, theo);
    for (let index = 0; index < 50; index++) await openSocket(server, theo);
    expect(await oldestSocket.closeCode).toBe(CloseCode.rateLimited);
  });
});

test("drops a reader that stops reading, and keeps serving the others", async () => {
  const [slowSocket, fastSocket] = [
    await openSocket(server, theo),
    await openSocket(server, priya),
  ];
  slowSocket.webSocket.pause();
  // 20 MB in total, which is more than the kernel buffers for a loopback connection.
  const eventCount = 40;
  const event = { type: "member.renamed", userId: theo.id, displayName: "x".repeat(500_000) };
  for (let index = 0; index < eventCount; index++) {
    await runTeamTransaction(server.context, team.id, async (transaction) =>
      emitEvent(transaction, event),
    );
    await fastSocket.waitForFrame((_, frameIndex) => frameIndex === index);
  }
  slowSocket.webSocket.resume();

  expect(await slowSocket.closeCode).toBe(1006);
  expect(slowSocket.frames.length).toBeLessThan(eventCount);
});

test("stopping the server closes its sockets cleanly", async () => {
  const secondServer = await startTestServer({ database: server.database });
  const socket = await openSocket(secondServer, theo);
  await secondServer.stop();
  expect(await socket.closeCode).toBe(CloseCode.goingAway);
});
