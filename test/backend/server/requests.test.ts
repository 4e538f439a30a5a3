import { DAY_MS } from "@rotapin/core/time/intervals";
import { describe, expect, test } from "vitest";
import { createApiClient } from "../../support/api-client";
import {
  addMember,
  createShift,
  createTeam,
  createUser,
  generateEmail,
} from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

describe("with default settings", () => {
  const server = setUpTestServer();

  function postText(body, contentType = "application/json") {
    return fetch(`${server.url}/auth/code`, {
      method: "POST",
      headers: { "Content-Type": contentType },
      body,
    });
  }

  test.each([
    ["malformed JSON", '{"contact":', "application/json"],
    ["an empty body", "", "application/json"],
    ["null", "null", "application/json"],
    ["another content type", "contact=a@example.com", "text/plain"],
  ])("rejects %s with a client error", async (_description, body, contentType) => {
    const response = await postText(body, contentType);
    expect([400, 415]).toContain(response.status);
    expect((await response.json()).error.message).not.toBe("");
  });

  test("rejects an oversized body and closes the connection", async () => {
    const response = await postText(JSON.stringify({ contact: "x".repeat(300_000) }));
    expect([response.status, response.headers.get("Connection")]).toEqual([413, "close"]);
  });

  test("allows no upload-sized body without a session", async () => {
    expect((await postText("x".repeat(300_000), "multipart/form-data")).status).toBe(413);
  });

  test("returns the error envelope for an unknown path", async () => {
    const { status, error } = await createApiClient(server.url).request("GET", "/unknown");
    expect([status, error.code]).toEqual([404, "NOT_FOUND"]);
  });

  test.each(["/health", "/me"])("sets security headers on %s", async (path) => {
    const { headers } = await fetch(server.url + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-security-policy": expect.stringContaining("default-src 'self'"),
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
  });

  test("lets 60 people sign in and join from one address at once", async () => {
    const { team, admin } = await createTeam(server);
    await Promise.all(
      Array.from({ length: 60 }, (_, index) => addMember(server, team, `Member ${index}`)),
    );
    expect(await admin.get(`/teams/${team.id}/members`)).toHaveLength(61);
  });
});

describe.each([
  { trustedProxy: "loopback", expectedStatus: 200 },
  { trustedProxy: "192.0.2.1", expectedStatus: 429 },
])("when TRUSTED_PROXIES is $trustedProxy", ({ trustedProxy, expectedStatus }) => {
  const server = setUpTestServer({ settings: { TRUSTED_PROXIES: [trustedProxy] } });

  async function requestCodeFrom(forwardedFor) {
    const client = createApiClient(server.url);
    const headers = { "X-Forwarded-For": forwardedFor };
    return (await client.request("POST", "/auth/code", { contact: generateEmail() }, headers))
      .status;
  }

  async function exhaustLimit(forwardedFor) {
    await requestCodeFrom(forwardedFor);
    await server.db.rateLimitCounter.updateMany({ data: { points: 1_000_000 } });
  }

  test(`another forwarded address gets ${expectedStatus} after one reaches its limit`, async () => {
    await exhaustLimit("203.0.113.1");
    expect(await requestCodeFrom("203.0.113.2")).toBe(expectedStatus);
  });

  test("an address that the client prepends does not reset its limit", async () => {
    await exhaustLimit("203.0.113.3");
    expect(await requestCodeFrom("198.51.100.9, 203.0.113.3")).toBe(429);
  });
});

describe("pruning", () => {
  const server = setUpTestServer();

  test("removes expired records and keeps current ones", async () => {
    const { team, admin } = await createTeam(server);
    await createShift(admin, team, { id: crypto.randomUUID() });
    await admin.post("/auth/code", { contact: generateEmail() });
    await admin.post("/auth/code", { contact: "+447700900123" });
    server.clock.advance(91 * DAY_MS);
    await createUser(server);
    await server.runJob("pruneExpiredRecords");
    const { db } = server;
    const tables = [
      db.session,
      db.verification,
      db.smsCode,
      db.teamEvent,
      db.idempotencyKey,
      db.shift,
    ];
    expect(await Promise.all(tables.map((table) => table.count()))).toEqual([1, 0, 0, 0, 0, 1]);
  });
});

describe("without an SMS gateway", () => {
  const server = setUpTestServer({ services: { smsSender: null } });

  test("offers e-mail only", async () => {
    const client = createApiClient(server.url);
    expect((await client.get("/config")).isSmsEnabled).toBe(false);
    expect((await client.request("POST", "/auth/code", { contact: "+447700900123" })).status).toBe(
      400,
    );
  });
});

describe("when the mail server rejects a recipient", () => {
  const mailer = {
    send: ({ to, subject }) => Promise.reject(new Error(`550 <${to}> rejected: ${subject}`)),
  };
  const server = setUpTestServer({ services: { mailer } });

  test("the log has neither the address nor the code", async () => {
    await createApiClient(server.url).request("POST", "/auth/code", { contact: generateEmail() });
    const { err } = server.logLines.map((line) => JSON.parse(line)).find((entry) => entry.err);
    expect(err.message).toBe("550 [redacted] rejected: [redacted] is your Rotapin code");
  });
});
