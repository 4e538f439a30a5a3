import { conversationSchema, messageSchema, sequenceSchema } from "@rotapin/core/schemas/chat";
import { idSchema } from "@rotapin/core/schemas/common";
import * as z from "zod";
import {
  listConversations,
  markConversationRead,
  openDirectConversation,
} from "../../lib/chat/conversations";
import { listMessages } from "../../lib/chat/history";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";

export const conversationsRouter = createRouter();

conversationsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/conversations",
    summary: "List the team channel and my direct conversations, with unread counts",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(conversationSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listConversations(c.var.userContext, id) }, 200);
  },
);

conversationsRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/conversations",
    summary: "Open my direct conversation with a member",
    request: { params: idParamsSchema, body: describeJsonBody(z.object({ userId: idSchema })) },
    responses: describeResponses(conversationSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    const { userId } = c.req.valid("json");
    return c.json({ data: await openDirectConversation(c.var.userContext, id, userId) }, 200);
  },
);

conversationsRouter.openapi(
  {
    method: "get",
    path: "/conversations/{id}/messages",
    summary: "List the newest page of messages, or the page before a sequence, oldest first",
    request: {
      params: idParamsSchema,
      query: z.object({ before: z.coerce.number().pipe(sequenceSchema).optional() }),
    },
    responses: describeResponses(z.array(messageSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    const { before } = c.req.valid("query");
    return c.json({ data: await listMessages(c.var.userContext, id, before) }, 200);
  },
);

conversationsRouter.openapi(
  {
    method: "post",
    path: "/conversations/{id}/read",
    summary: "Mark messages as read up to a sequence",
    request: {
      params: idParamsSchema,
      body: describeJsonBody(z.object({ sequence: sequenceSchema })),
    },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    await markConversationRead(c.var.userContext, id, c.req.valid("json").sequence);
    return c.json({ data: null }, 200);
  },
);
