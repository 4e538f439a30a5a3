import { serverConfigSchema } from "@rotapin/core/schemas/users";
import * as z from "zod";
import { createRouter, describeResponses } from "../lib/http/router";

export const statusRouter = createRouter();

statusRouter.openapi(
  {
    method: "get",
    path: "/health",
    summary: "Check that the database answers",
    security: [],
    responses: describeResponses(z.object({ status: z.literal("ok") })),
  },
  async (c) => {
    await c.var.serverContext.pool.query("SELECT 1");
    return c.json({ data: { status: "ok" as const } }, 200);
  },
);

statusRouter.openapi(
  {
    method: "get",
    path: "/config",
    summary: "Get the settings that the app needs before sign-in",
    security: [],
    responses: describeResponses(serverConfigSchema),
  },
  (c) => {
    const { settings, smsSender } = c.var.serverContext;
    const data = {
      isSmsEnabled: smsSender !== null,
      publicUrl: settings.PUBLIC_URL,
      termsUrl: settings.TERMS_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
    };
    return c.json({ data }, 200);
  },
);
