import { personSchema } from "@rotapin/core/schemas/chat";
import * as z from "zod";
import { blockPerson, listBlockedPeople, unblockPerson } from "../../lib/chat/blocks";
import { createRouter, describeResponses, idParamsSchema } from "../../lib/http/router";

const blockListResponses = describeResponses(z.array(personSchema));

export const blocksRouter = createRouter();

blocksRouter.openapi(
  {
    method: "get",
    path: "/me/blocks",
    summary: "List the people whose direct messages I block",
    responses: blockListResponses,
  },
  async (c) => c.json({ data: await listBlockedPeople(c.var.userContext) }, 200),
);

blocksRouter.openapi(
  {
    method: "put",
    path: "/me/blocks/{id}",
    summary: "Block a teammate's direct messages",
    request: { params: idParamsSchema },
    responses: blockListResponses,
  },
  async (c) => c.json({ data: await blockPerson(c.var.userContext, c.req.valid("param").id) }, 200),
);

blocksRouter.openapi(
  {
    method: "delete",
    path: "/me/blocks/{id}",
    summary: "Unblock a person's direct messages",
    request: { params: idParamsSchema },
    responses: blockListResponses,
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await unblockPerson(c.var.userContext, id) }, 200);
  },
);
