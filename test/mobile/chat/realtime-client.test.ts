import { CloseCode } from "@rotapin/core/schemas/frames";
import { RealtimeClient } from "@/lib/realtime/client";
import { createMemoryChat } from "../support/memory-chat";

let chat, client, callbacks;

beforeEach(async () => {
  jest.useFakeTimers();
  chat = createMemoryChat();
  callbacks = {
    onFrame: jest.fn(),
    onTeamsChange: jest.fn(),
    onStatusChange: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const openSocket = (path, handlers) => chat.openSocket(path, "token", handlers);
  client = new RealtimeClient({ openSocket, ...callbacks });
  client.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
  jest.spyOn(Math, "random").mockRestore();
});

const getReceivedBodies = () => callbacks.onFrame.mock.calls.map(([frame]) => frame.body);

async function measureReconnectDelays(attemptCount) {
  chat.fault = "refuse";
  chat.closeSockets();
  const delaysMs = [];
  while (delaysMs.length < attemptCount) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startTime);
  }
  return delaysMs;
}

test("three messages sent while the socket is down each arrive once, in order", async () => {
  chat.postMessage({ body: "Seen" });
  chat.closeSockets();
  for (const body of ["One", "Two", "Three"]) chat.postMessage({ body });
  await jest.advanceTimersByTimeAsync(500);
  expect(getReceivedBodies()).toEqual(["Seen", "One", "Two", "Three"]);
});

test("a reconnection to the same teams asks for no second reload", async () => {
  chat.closeSockets();
  await jest.advanceTimersByTimeAsync(500);
  expect(chat.attemptCount).toBe(2);
  expect(callbacks.onTeamsChange).toHaveBeenCalledTimes(1);
});

test("the reconnection delay doubles up to 15 seconds", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  expect(await measureReconnectDelays(7)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test("jitter shortens the delay by up to half", async () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  expect(await measureReconnectDelays(2)).toEqual([250, 500]);
});

test("the heartbeat keeps an idle connection", async () => {
  await jest.advanceTimersByTimeAsync(300_000);
  expect(chat.attemptCount).toBe(1);
});

test("the heartbeat replaces a connection that stopped answering", async () => {
  chat.fault = "ignore";
  await jest.advanceTimersByTimeAsync(36_000);
  expect([chat.attemptCount, chat.countOpenSockets()]).toEqual([2, 1]);
});

test("a revoked token is reported and not retried", async () => {
  chat.closeSockets(CloseCode.unauthorized);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(callbacks.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(chat.attemptCount).toBe(1);
});

test("an event type from a newer server is skipped", () => {
  chat.emitEvent({ type: "poll.created" });
  chat.postMessage({ body: "Next" });
  expect(getReceivedBodies()).toEqual(["Next"]);
});
