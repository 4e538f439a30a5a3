import { resolveSession } from "@rotapin/backend/lib/auth/sessions";
import { expect, test } from "vitest";
import { createUser } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();

test("each token of a batch resolves to its own session, or to none once revoked", async () => {
  const [maya, theo, priya] = await Promise.all(
    ["Maya Okoro", "Theo Brask", "Priya Nandal"].map((name) => createUser(server, name)),
  );
  await theo.post("/auth/sign-out");

  const sessions = await Promise.all(
    [maya, theo, priya, maya].map(({ token }) => resolveSession(server.context, token)),
  );

  expect(sessions.map((session) => session?.userId)).toEqual([
    maya.id,
    undefined,
    priya.id,
    maya.id,
  ]);
});
