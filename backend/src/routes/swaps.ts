import { idSchema } from "@rotapin/core/schemas/common";
import {
  createRequestSchema,
  REQUEST_ACTIONS,
  swapRequestSchema,
  type RequestAction,
} from "@rotapin/core/schemas/swaps";
import * as z from "zod";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../lib/http/router";
import { performRequestAction } from "../lib/swaps/actions";
import { createRequest } from "../lib/swaps/creation";
import { getRequest, listRequests } from "../lib/swaps/queries";

const ACTION_SUMMARIES: Record<RequestAction, string> = {
  offer: "Offer to take a cover request or an open shift",
  withdraw: "Withdraw my offer before it is approved",
  accept: "Accept a swap that is addressed to me",
  decline: "Decline a swap that is addressed to me",
  approve: "Approve a request and reassign its shifts (admin)",
  reject: "Reject an unfinished request (admin)",
  cancel: "Cancel my unfinished request",
};

export const swapsRouter = createRouter();

swapsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/swaps",
    summary: "List a team's unfinished requests and my recent request history",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(swapRequestSchema)),
  },
  async (c) =>
    c.json({ data: await listRequests(c.var.userContext, c.req.valid("param").id) }, 200),
);

swapsRouter.openapi(
  {
    method: "post",
    path: "/swaps",
    summary: "Request a swap or a cover, or offer an unassigned shift as open",
    request: { body: describeJsonBody(createRequestSchema) },
    responses: describeResponses(swapRequestSchema),
  },
  async (c) => c.json({ data: await createRequest(c.var.userContext, c.req.valid("json")) }, 200),
);

swapsRouter.openapi(
  {
    method: "get",
    path: "/swaps/{id}",
    summary: "Get a request",
    request: { params: idParamsSchema },
    responses: describeResponses(swapRequestSchema),
  },
  async (c) => c.json({ data: await getRequest(c.var.userContext, c.req.valid("param").id) }, 200),
);

for (const action of REQUEST_ACTIONS) {
  swapsRouter.openapi(
    {
      method: "post",
      path: `/swaps/{id}/${action}`,
      summary: ACTION_SUMMARIES[action],
      description: "With `takerId`, fails with 409 unless that person's offer is the current one.",
      request: { params: idParamsSchema, query: z.object({ takerId: idSchema.optional() }) },
      responses: describeResponses(swapRequestSchema),
    },
    async (c) => {
      const input = { ...c.req.valid("param"), ...c.req.valid("query"), action };
      return c.json({ data: await performRequestAction(c.var.userContext, input) }, 200);
    },
  );
}
