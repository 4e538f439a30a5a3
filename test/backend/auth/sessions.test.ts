import { DAY_MS } from "@rotapin/core/time/intervals";
import { expect, test } from "vitest";
import { createApiClient } from "../../support/api-client";
import { createUser } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

async function getProfileStatus(token) {
  return (await createApiClient(server.url, token).request("GET", "/me")).status;
}

test("rejects a request without a token", async () => {
  expect(await getProfileStatus(undefined)).toBe(401);
});

test("rejects the stored session token without its signature", async () => {
  const user = await createUser(server);
  const session = await server.db.session.findFirst({ where: { userId: user.id } });
  expect(await getProfileStatus(session.token)).toBe(401);
});

test("expires a session 90 days after its last use", async () => {
  const { token } = await createUser(server);
  server.clock.advance(91 * DAY_MS);
  expect(await getProfileStatus(token)).toBe(401);
});

test("renews a session on use", async () => {
  const { token } = await createUser(server);
  server.clock.advance(89 * DAY_MS);
  await getProfileStatus(token);
  server.clock.advance(89 * DAY_MS);
  expect(await getProfileStatus(token)).toBe(200);
});

test("dates a new session by the server's clock", async () => {
  server.clock.advance(300 * DAY_MS);
  const { token } = await createUser(server);
  expect(await getProfileStatus(token)).toBe(200);
});

test("signing out ends only that session", async () => {
  const phone = await createUser(server);
  const laptop = await createUser(server, phone.displayName, phone.contact);
  await phone.post("/auth/sign-out");
  expect(await getProfileStatus(phone.token)).toBe(401);
  expect(await getProfileStatus(laptop.token)).toBe(200);
});
