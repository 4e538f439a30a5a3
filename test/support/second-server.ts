import { afterAll, beforeAll } from "vitest";
import { createApiClient } from "./api-client";
import { startTestServer } from "./test-server";

/**
 * Registers another server on `server`'s database, and returns a function that gives a user's
 * client for it. One server queues a team's writes itself, so only two servers race in PostgreSQL.
 */
export function setUpSecondServer(server) {
  let secondServer;
  beforeAll(async () => void (secondServer = await startTestServer({ database: server.database })));
  afterAll(() => secondServer.stop());
  return (user) => ({ ...user, ...createApiClient(secondServer.url, user.token) });
}
