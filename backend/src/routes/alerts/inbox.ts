import { alertIdsSchema, alertSchema } from "@rotapin/core/schemas/alerts";
import * as z from "zod";
import { listAlerts, markAlertsRead, markAlertsSeen } from "../../lib/alerts/inbox";
import { createRouter, describeJsonBody, describeResponses } from "../../lib/http/router";

export const inboxRouter = createRouter();

inboxRouter.openapi(
  {
    method: "get",
    path: "/alerts",
    summary: "List my alerts across all teams, newest first",
    responses: describeResponses(z.array(alertSchema)),
  },
  async (c) => c.json({ data: await listAlerts(c.var.userContext) }, 200),
);

inboxRouter.openapi(
  {
    method: "post",
    path: "/alerts/seen",
    summary: "Report that a foreground app showed these alerts, which cancels their e-mail or SMS",
    request: { body: describeJsonBody(alertIdsSchema) },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await markAlertsSeen(c.var.userContext, c.req.valid("json").alertIds);
    return c.json({ data: null }, 200);
  },
);

inboxRouter.openapi(
  {
    method: "post",
    path: "/alerts/read",
    summary: "Mark alerts as read",
    request: { body: describeJsonBody(alertIdsSchema) },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await markAlertsRead(c.var.userContext, c.req.valid("json").alertIds);
    return c.json({ data: null }, 200);
  },
);
