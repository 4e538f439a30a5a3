import { jobDefinitions } from "@rotapin/backend/lib/jobs/runner";
import { createLogger } from "@rotapin/backend/lib/logger";
import { startServer } from "@rotapin/backend/server";
import { createServices } from "@rotapin/backend/services";
import { afterAll, afterEach, beforeAll } from "vitest";
import { createTestDatabase } from "./database";
import { AUTH_SECRET } from "./server-process";

/** A running clock that tests can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (instant) => void (offsetMs = new Date(instant).getTime() - Date.now()),
    advance: (durationMs) => void (offsetMs += durationMs),
    reset: () => void (offsetMs = 0),
  };
}

/**
 * Starts the server in this process, on a database of its own unless `database` is given. Mail and
 * SMS are collected in `outbox`, and log lines in `logLines`.
 */
export async function startTestServer({ services = {}, settings = {}, database } = {}) {
  const ownDatabase = database ? null : await createTestDatabase();
  const outbox = [];
  const logLines = [];
  const clock = createTestClock();
  const sender = { send: async (message) => void outbox.push(message) };
  const server = await startServer(
    {
      DATABASE_URL: (database ?? ownDatabase).url,
      PORT: 0,
      PUBLIC_URL: "https://rotapin.example",
      AUTH_SECRET,
      TRUSTED_PROXIES: ["loopback"],
      ...settings,
    },
    {
      ...createServices({ mailer: sender, smsSender: sender }),
      clock,
      logger: createLogger({ write: (line) => logLines.push(line) }),
      ...services,
    },
    { host: "127.0.0.1" },
  );
  return {
    url: `http://127.0.0.1:${server.port}`,
    context: server.context,
    db: server.context.db,
    database: database ?? ownDatabase,
    clock,
    outbox,
    logLines,
    runJob: (name) =>
      jobDefinitions
        .find((job) => job.name === name)
        .run(server.context, new AbortController().signal),
    async stop() {
      await server.stop();
      await ownDatabase?.drop();
    },
  };
}

/** Registers one server for the enclosing file or suite. Its fields are set before the first test. */
export function setUpTestServer(options?) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterEach(({ task }) => {
    server.clock.reset();
    const errorLines = server.logLines.filter((line) => line.includes('"level":50'));
    if (task.result?.state === "fail") console.error(errorLines.slice(-3).join(""));
  });
  afterAll(() => server.stop());
  return server;
}
