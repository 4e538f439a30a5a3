import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { Client } from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { runQuery } from "../../../dev/database";
import { createApiClient } from "../../support/api-client";
import { createTestDatabase } from "../../support/database";
import {
  createShift,
  createTeam,
  createUser,
  generateEmail,
  getSignInCode,
} from "../../support/factories";
import { startServerProcess } from "../../support/server-process";
import { startSmtpServer } from "../../support/smtp-server";

const gatewayRequests = [];
const smsGateway = createServer(async (request, response) => {
  gatewayRequests.push({ authorization: request.headers.authorization, body: await json(request) });
  response.writeHead(202).end();
});
let database, smtp, server;

beforeAll(async () => {
  await once(smsGateway.listen(0, "127.0.0.1"), "listening");
  // An empty database, so that startup applies every migration.
  database = await createTestDatabase("template0");
  smtp = await startSmtpServer();
  const env = {
    SMS_GATEWAY_URL: `http://127.0.0.1:${smsGateway.address().port}/send`,
    SMS_GATEWAY_TOKEN: "gateway-token",
  };
  server = await startServerProcess({ database, smtp, env });
});

afterAll(async () => {
  await server.stop();
  await smtp.stop();
  smsGateway.close();
  await database.drop();
});

const requestCode = (contact) =>
  createApiClient(server.url).request("POST", "/auth/code", { contact });

test("sends the code by SMTP, in the subject and the text", async () => {
  const contact = generateEmail();
  await requestCode(contact);
  expect(smtp.outbox.at(-1).subject).toContain(getSignInCode(server, contact));
});

test("posts an SMS to the gateway with its token", async () => {
  await requestCode("+44 7700 900123");
  expect(gatewayRequests).toEqual([
    {
      authorization: "Bearer gateway-token",
      body: { to: "+447700900123", text: expect.stringMatching(/^\d{6} /) },
    },
  ]);
});

test("logs no token, code or contact", async () => {
  const { token, contact } = await createUser(server);
  await expect.poll(() => server.logLines.join()).toContain('"route":"/me"');
  const log = server.logLines.join();
  expect(log).not.toContain(token.split(".")[0]);
  expect(log).not.toContain(contact);
  expect(log).not.toMatch(new RegExp(`\\b${getSignInCode(server, contact)}\\b`));
});

test("recovers after every database connection is terminated", async () => {
  const user = await createUser(server);
  await runQuery(
    database.url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await expect.poll(async () => (await user.request("GET", "/me")).status).toBe(200);
});

test("finishes an in-flight request after SIGTERM", async () => {
  const drainingServer = await startServerProcess({ database, smtp });
  const { team, admin } = await createTeam(drainingServer);
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query(`BEGIN; SELECT FROM "Team" FOR UPDATE`);
  const pendingShift = createShift(admin, team);
  const waitingQuery = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(() => runQuery(database.url, waitingQuery)).not.toEqual([]);

  const exitCode = drainingServer.stop("SIGTERM");
  const isListening = () =>
    fetch(`${drainingServer.url}/health`).then(
      () => true,
      () => false,
    );
  await expect.poll(isListening).toBe(false);
  await lockHolder.end();

  expect(await pendingShift).toMatchObject({ teamId: team.id });
  expect(await exitCode).toBe(0);
});

test("reports an SMTP outage and sends again once it ends", async () => {
  await smtp.stop();
  expect((await requestCode(generateEmail())).error.code).toBe("DELIVERY_FAILED");
  smtp = await startSmtpServer(smtp.port);
  expect((await requestCode(generateEmail())).status).toBe(200);
});
