import { once } from "node:events";
import { createServer } from "node:net";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../../support/database";
import { createShift, createTeam } from "../../support/factories";
import { startServerProcess } from "../../support/server-process";
import { startSmtpServer } from "../../support/smtp-server";
import { moveShift } from "./support";

async function startProcess(database, smtp) {
  const server = await startServerProcess({ database, smtp });
  onTestFinished(() => server.stop());
  return server;
}

/** Real processes use the real clock, so the stored deadlines move instead. */
function expireDeadlines(client) {
  return client.query(`
    UPDATE "AlertFallback" SET "dueAt" = "dueAt" - interval '1 hour',
      "lockedUntil" = "lockedUntil" - interval '1 hour';
    SELECT graphile_worker.add_job('sendAlertFallbacks') FROM generate_series(1, 20)`);
}

test("after a process is killed while sending, two other processes send the e-mail once", async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  const initialSmtp = await startSmtpServer();
  const server = await startProcess(database, initialSmtp);
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });

  await initialSmtp.stop();
  const unresponsiveSmtp = createServer().listen(initialSmtp.port, "127.0.0.1");
  const connection = once(unresponsiveSmtp, "connection");
  await moveShift(admin, await createShift(members[0], team), 1);
  await expireDeadlines(client);
  const [socket] = await connection;
  await server.stop("SIGKILL");
  socket.destroy();
  await once(unresponsiveSmtp.close(), "close");

  const smtp = await startSmtpServer(initialSmtp.port);
  onTestFinished(() => smtp.stop());
  await Promise.all([startProcess(database, smtp), startProcess(database, smtp)]);
  await expireDeadlines(client);

  await expect.poll(async () => (await client.query(`TABLE "AlertFallback"`)).rows).toEqual([]);
  expect(smtp.outbox).toMatchObject([
    { to: members[0].contact, subject: "Larkfield Café: Your shift starts 1 h later" },
  ]);
});
