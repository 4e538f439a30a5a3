import { preferencesSchema, updatePreferencesSchema } from "@rotapin/core/schemas/preferences";
import { reminderSchema } from "@rotapin/core/schemas/reminders";
import * as z from "zod";
import { getUserPreferences } from "../../lib/alerts/preferences";
import { updatePreferences } from "../../lib/alerts/update-preferences";
import { createRouter, describeJsonBody, describeResponses } from "../../lib/http/router";
import { listReminders } from "../../lib/reminders/queries";

export const preferencesRouter = createRouter();

preferencesRouter.openapi(
  {
    method: "get",
    path: "/me/preferences",
    summary: "Get my notification preferences",
    responses: describeResponses(preferencesSchema),
  },
  async (c) => {
    const { db, userId } = c.var.userContext;
    return c.json({ data: await getUserPreferences(db, userId) }, 200);
  },
);

preferencesRouter.openapi(
  {
    method: "patch",
    path: "/me/preferences",
    summary: "Change my notification preferences",
    request: { body: describeJsonBody(updatePreferencesSchema) },
    responses: describeResponses(preferencesSchema),
  },
  async (c) =>
    c.json({ data: await updatePreferences(c.var.userContext, c.req.valid("json")) }, 200),
);

preferencesRouter.openapi(
  {
    method: "get",
    path: "/me/reminders",
    summary: "List my nearest reminders across all teams",
    responses: describeResponses(z.array(reminderSchema)),
  },
  async (c) => c.json({ data: await listReminders(c.var.userContext) }, 200),
);
