import { reportedMessageSchema, reportMessageSchema } from "@rotapin/core/schemas/chat";
import * as z from "zod";
import {
  deleteMessage,
  dismissReports,
  listReportedMessages,
  reportMessage,
} from "../../lib/chat/moderation";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";

export const moderationRouter = createRouter();

moderationRouter.openapi(
  {
    method: "delete",
    path: "/messages/{id}",
    summary: "Delete my own message or, as an admin, a team channel or reported message",
    request: { params: idParamsSchema },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await deleteMessage(c.var.userContext, c.req.valid("param").id);
    return c.json({ data: null }, 200);
  },
);

moderationRouter.openapi(
  {
    method: "post",
    path: "/messages/{id}/reports",
    summary: "Report a message to the team's admins",
    request: { params: idParamsSchema, body: describeJsonBody(reportMessageSchema) },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    const { reason = null } = c.req.valid("json");
    await reportMessage(c.var.userContext, c.req.valid("param").id, reason);
    return c.json({ data: null }, 200);
  },
);

moderationRouter.openapi(
  {
    method: "delete",
    path: "/messages/{id}/reports",
    summary: "Dismiss a message's reports and keep the message",
    request: { params: idParamsSchema },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await dismissReports(c.var.userContext, c.req.valid("param").id);
    return c.json({ data: null }, 200);
  },
);

moderationRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/message-reports",
    summary: "List a team's reported messages",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(reportedMessageSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listReportedMessages(c.var.userContext, id) }, 200);
  },
);
