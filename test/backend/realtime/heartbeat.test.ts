import { once } from "node:events";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { createUser } from "../../support/factories";
import { openSocket } from "../../support/socket-client";
import { startTestServer } from "../../support/test-server";

afterEach(() => vi.useRealTimers());

test("the heartbeat drops a socket that answers no pings and keeps one that does", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const user = await createUser(server);
  const silentSocket = await openSocket(server, user, { autoPong: false });
  const liveSocket = await openSocket(server, user);

  for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
    vi.advanceTimersByTime(30_000);
    await once(liveSocket.webSocket, "ping");
    // The reply to this frame shows that the server has also read the pong before it.
    liveSocket.sendFrame({ type: "ping" });
    await liveSocket.waitForFrame((_, index) => index === roundIndex);
  }

  expect(await silentSocket.closeCode).toBe(1006);
  expect(liveSocket.frames).toHaveLength(3);
});
