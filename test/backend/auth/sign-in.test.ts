import { randomInt } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createApiClient } from "../../support/api-client";
import { createUser, generateEmail, getSignInCode } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

const postAnonymously = (path, body) => createApiClient(server.url).request("POST", path, body);
const verifyCode = (contact, code) => postAnonymously("/auth/verify", { contact, code });
const generatePhoneNumber = () => `+4477009${randomInt(10_000, 100_000)}`;
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

async function requestCode(contact) {
  await postAnonymously("/auth/code", { contact });
  return getSignInCode(server, contact);
}

describe.each([
  { channel: "e-mail", generateContact: generateEmail },
  { channel: "SMS", generateContact: generatePhoneNumber },
])("sign-in by $channel", ({ generateContact }) => {
  test("creates an account without a display name", async () => {
    const contact = generateContact();
    const { data } = await verifyCode(contact, await requestCode(contact));
    expect(await createApiClient(server.url, data.token).get("/me")).toMatchObject({
      id: data.user.id,
      authSubject: contact,
      displayName: "",
    });
  });

  test("returns the same account on the next sign-in", async () => {
    const { id, contact } = await createUser(server, "Theo", generateContact());
    const { data } = await verifyCode(contact, await requestCode(contact));
    expect(data.user).toMatchObject({ id, displayName: "Theo" });
  });

  test("accepts a code only once, even concurrently", async () => {
    const contact = generateContact();
    const code = await requestCode(contact);
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(contact, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 400 },
  ])("returns $expectedStatus after $failureCount wrong codes", async (testCase) => {
    const contact = generateContact();
    const code = await requestCode(contact);
    for (let index = 0; index < testCase.failureCount; index++) {
      await verifyCode(contact, getWrongCode(code));
    }
    expect((await verifyCode(contact, code)).status).toBe(testCase.expectedStatus);
  });

  test("invalidates the earlier code on resend", async () => {
    const contact = generateContact();
    const firstCode = await requestCode(contact);
    const secondCode = await requestCode(contact);
    expect((await verifyCode(contact, secondCode)).status).toBe(200);
    expect((await verifyCode(contact, firstCode)).status).toBe(400);
  });

  test("rejects an expired code", async () => {
    const contact = generateContact();
    const code = await requestCode(contact);
    const data = { expiresAt: new Date(Date.now() - 1000) };
    await server.db.verification.updateMany({ data });
    await server.db.smsCode.updateMany({ data });
    expect((await verifyCode(contact, code)).error.code).toBe("INVALID_CODE");
  });

  test("does not store the code in plain text", async () => {
    const code = await requestCode(generateContact());
    const storedValues = [
      ...(await server.db.verification.findMany()).map(({ value }) => value),
      ...(await server.db.smsCode.findMany()).map(({ codeHash }) => codeHash),
    ];
    expect(storedValues).not.toEqual([]);
    expect(storedValues.join()).not.toContain(code);
  });

  test("limits resends", async () => {
    const contact = generateContact();
    for (let index = 0; index < 6; index++) await requestCode(contact);
    const { status, headers } = await postAnonymously("/auth/code", { contact });
    expect(status).toBe(429);
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
  });
});

test.each([
  { input: { contact: "  Sam@Example.COM " }, expected: "sam@example.com" },
  { input: { contact: "+1 (202) 555-0143" }, expected: "+12025550143" },
  { input: { contact: "07700 900123", region: "GB" }, expected: "+447700900123" },
  { input: { contact: "\u202A+44 7700 900124\u202C" }, expected: "+447700900124" },
])("normalizes a contact to $expected", async ({ input, expected }) => {
  await postAnonymously("/auth/code", input);
  expect(server.outbox.at(-1).to).toBe(expected);
});

test.each(["", "sam", "sam@", "a@example.com\r\nBcc: b@example.com", "07700 900123", "a\0@b.co"])(
  "rejects the contact %j",
  async (contact) => {
    expect((await postAnonymously("/auth/code", { contact })).status).toBe(400);
  },
);

test("responds identically for known and unknown contacts", async () => {
  const { contact } = await createUser(server);
  const known = await postAnonymously("/auth/code", { contact });
  const unknown = await postAnonymously("/auth/code", { contact: generateEmail() });
  expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
});
