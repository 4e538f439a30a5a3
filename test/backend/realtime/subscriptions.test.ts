import { emitEvent } from "@rotapin/backend/lib/events/emit";
import { deactivateMembership } from "@rotapin/backend/lib/teams/departure";
import { runMemberTransaction, runTeamTransaction } from "@rotapin/backend/lib/teams/transaction";
import { CloseCode, serverFrameSchema } from "@rotapin/core/schemas/frames";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { beforeEach, describe, expect, test } from "vitest";
import { createShift, createUser } from "../../support/factories";
import { openSocket, sendMessage } from "../../support/socket-client";
import { setUpTestServer } from "../../support/test-server";
import { createChatTeam, getReceivedBodies } from "../../support/chat";

const server = setUpTestServer();
let team, admin, theo, priya, channel, direct;

beforeEach(async () => {
  ({ team, admin, theo, priya, channel, direct } = await createChatTeam(server));
});

const removeTheo = () => admin.delete(`/teams/${team.id}/members/${theo.id}`);
const getCursors = async () => ({
  [team.id]: (await admin.get(`/teams/${team.id}`)).eventSequence,
});

const emitEvents = (count) =>
  runTeamTransaction(server.context, team.id, async (transaction) => {
    for (let index = 0; index < count; index++) emitEvent(transaction, { type: "team.changed" });
  });

const terminateListener = () =>
  expect
    .poll(
      () => server.db.$executeRaw`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'rotapin-listener'`,
    )
    .toBe(1);

describe("live events", () => {
  test("carry a changed shift to teammates", async () => {
    const socket = await openSocket(server, theo);
    const shift = await createShift(admin, team);
    const frame = await socket.waitForFrame({ type: "shifts.changed" });
    expect(serverFrameSchema.parse(frame)).toMatchObject({ teamId: team.id, shifts: [shift] });
  });

  test("start at the moment of joining for a socket that is already open", async () => {
    const newMember = await createUser(server);
    const socket = await openSocket(server, newMember);
    await sendMessage(server, theo, channel, "Before");
    await terminateListener();
    await newMember.post("/teams/join", { code: team.joinCode });
    await sendMessage(server, theo, channel, "After");
    await socket.waitForFrame({ body: "After" });
    expect(getReceivedBodies(socket)).toEqual(["After"]);
  });
});

describe("resuming", () => {
  test("delivers three missed messages once each, in order", async () => {
    const { sequence } = await sendMessage(server, theo, channel, "Seen");
    for (const body of ["One", "Two", "Three"]) await sendMessage(server, priya, channel, body);
    const socket = await openSocket(server, theo, { after: { [team.id]: sequence } });
    await socket.sendMessage(channel, "Live");
    expect(getReceivedBodies(socket)).toEqual(["One", "Two", "Three", "Live"]);
  });

  test("omits other people's direct messages", async () => {
    const after = await getCursors();
    await sendMessage(server, theo, direct, "Private");
    const socket = await openSocket(server, admin, { after });
    await socket.sendMessage(channel, "Live");
    expect(getReceivedBodies(socket)).toEqual(["Live"]);
  });

  test("replays more than one page", async () => {
    const after = await getCursors();
    await emitEvents(250);
    const socket = await openSocket(server, theo, { after });
    await socket.waitForFrame({ sequence: after[team.id] + 250 });
    expect(socket.findFrames({ type: "team.changed" })).toHaveLength(250);
  });

  test("invalidates the team when too many events were missed", async () => {
    const after = await getCursors();
    await emitEvents(501);
    const socket = await openSocket(server, theo, { after });
    await socket.sendMessage(channel, "Live");
    expect(socket.frames.map(({ type }) => type)).toEqual([
      "subscribed",
      "team.invalidated",
      "message",
    ]);
  });

  test("invalidates the team when the missed events were pruned", async () => {
    const after = await getCursors();
    await emitEvents(2);
    server.clock.advance(8 * DAY_MS);
    await server.runJob("pruneExpiredRecords");
    const socket = await openSocket(server, theo, { after });
    const frame = await socket.waitForFrame({ type: "team.invalidated" });
    expect(frame.sequence).toBe(after[team.id] + 2);
  });

  test("invalidates the team when the client is ahead of a restored database", async () => {
    const socket = await openSocket(server, theo, { after: { [team.id]: 1_000_000 } });
    await socket.sendMessage(channel, "Live");
    expect(socket.findFrames({ type: "team.invalidated" })).toHaveLength(1);
  });
});

describe("a removed member's open socket", () => {
  test.each([
    ["with notifications", async () => {}],
    ["after the LISTEN connection was lost", terminateListener],
  ])("receives nothing from the team %s", async (_, prepare) => {
    const [socket, adminSocket] = [await openSocket(server, theo), await openSocket(server, admin)];
    await prepare();
    await removeTheo();
    await adminSocket.sendMessage(channel, "After the removal");
    await socket.waitForFrame({ type: "subscribed" });
    socket.sendFrame({ type: "ping" });
    await socket.waitForFrame({ type: "pong" });
    expect(socket.frames).toEqual([{ type: "subscribed", sequences: {} }, { type: "pong" }]);
  });

  test("cannot send a message that waited for the removal's lock", async () => {
    const socket = await openSocket(server, theo);
    const countWaitingQueries = () => server.db.$executeRaw`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    let reply;
    const userContext = { ...server.context, userId: theo.id };
    await runMemberTransaction(userContext, team.id, async (transaction) => {
      reply = socket.sendMessage(channel, "Too late");
      await expect.poll(countWaitingQueries).toBeGreaterThan(0);
      await deactivateMembership(transaction, transaction.actor);
    });
    expect((await reply).code).toBe("FORBIDDEN");
  });
});

describe("after the LISTEN connection was lost", () => {
  test("messages sent meanwhile arrive once each, in order", async () => {
    const [sender, listener] = [await openSocket(server, theo), await openSocket(server, priya)];
    await terminateListener();
    await Promise.all(["One", "Two"].map((body) => sender.sendMessage(channel, body)));
    await sender.sendMessage(channel, "Three");
    await listener.waitForFrame({ body: "Three" });
    expect(getReceivedBodies(listener)).toEqual(["One", "Two", "Three"]);
  });

  test("a session revoked meanwhile is closed", async () => {
    const socket = await openSocket(server, theo);
    await terminateListener();
    await theo.post("/auth/sign-out");
    expect(await socket.closeCode).toBe(CloseCode.unauthorized);
  });
});
