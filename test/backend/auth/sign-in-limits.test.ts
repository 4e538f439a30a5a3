import { beforeEach, expect, test } from "vitest";
import { createApiClient } from "../../support/api-client";
import { generateEmail, getSignInCode } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const OWNER_ADDRESS = "203.0.113.1";
const OTHER_ADDRESS = "203.0.113.2";

const server = setUpTestServer();
let contact;

beforeEach(() => void (contact = generateEmail()));

function postFrom(address, path, fields?) {
  const headers = { "X-Forwarded-For": address };
  return createApiClient(server.url).request("POST", path, { contact, ...fields }, headers);
}

/** No code has been sent yet, so every code is wrong. */
async function sendWrongCodes(address, count) {
  for (let index = 0; index < count; index++) {
    await postFrom(address, "/auth/verify", { code: "000000" });
  }
}

async function getSignInStatus(address) {
  const { status } = await postFrom(address, "/auth/code");
  if (status !== 200) return status;
  return (await postFrom(address, "/auth/verify", { code: getSignInCode(server, contact) })).status;
}

test("a new code does not reset an address's 20 wrong codes", async () => {
  await sendWrongCodes(OTHER_ADDRESS, 20);

  expect(await getSignInStatus(OTHER_ADDRESS)).toBe(429);
});

test("the refusal states a long delay in hours", async () => {
  await sendWrongCodes(OTHER_ADDRESS, 20);

  const { error } = await postFrom(OTHER_ADDRESS, "/auth/verify", { code: "000000" });
  expect(error.message).toBe("Too many tries. Try again in 24 hours.");
});

test("wrong codes from another address do not lock the owner out", async () => {
  await sendWrongCodes(OTHER_ADDRESS, 301);

  expect(await getSignInStatus(OWNER_ADDRESS)).toBe(200);
});

test("code requests from another address do not lock the owner out", async () => {
  for (let index = 0; index < 30; index++) await postFrom(OTHER_ADDRESS, "/auth/code");

  expect(await getSignInStatus(OWNER_ADDRESS)).toBe(200);
});

test("all addresses together get 300 wrong codes", async () => {
  for (let index = 0; index < 15; index++) await sendWrongCodes(`198.51.100.${index}`, 20);

  expect(await getSignInStatus(OTHER_ADDRESS)).toBe(429);
});

test("all addresses together get 24 codes", async () => {
  for (let index = 0; index < 25; index++) await postFrom(`198.51.100.${index}`, "/auth/code");

  expect(server.outbox.filter(({ to }) => to === contact)).toHaveLength(24);
});
