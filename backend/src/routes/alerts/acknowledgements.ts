import {
  acknowledgeChangesSchema,
  acknowledgementSchema,
  nudgeSchema,
  unconfirmedMemberSchema,
} from "@rotapin/core/schemas/acknowledgements";
import * as z from "zod";
import { acknowledgeChanges, listShiftAcknowledgements } from "../../lib/alerts/acknowledgements";
import { listUnconfirmedMembers, nudgeMembers } from "../../lib/alerts/unconfirmed";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";

export const acknowledgementsRouter = createRouter();

acknowledgementsRouter.openapi(
  {
    method: "get",
    path: "/shifts/{id}/acknowledgements",
    summary: "List who has confirmed, or has yet to confirm, each change to a shift",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(acknowledgementSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listShiftAcknowledgements(c.var.userContext, id) }, 200);
  },
);

acknowledgementsRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/acknowledgements",
    summary: "Confirm changes to my shifts, and earlier changes to the same shifts",
    request: { params: idParamsSchema, body: describeJsonBody(acknowledgeChangesSchema) },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    await acknowledgeChanges(c.var.userContext, id, c.req.valid("json").changeIds);
    return c.json({ data: null }, 200);
  },
);

acknowledgementsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/unconfirmed-changes",
    summary: "List the members who have changes to confirm (admins)",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(unconfirmedMemberSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listUnconfirmedMembers(c.var.userContext, id) }, 200);
  },
);

acknowledgementsRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/nudges",
    summary: "Ask members again to confirm their changes, at most once an hour each (admins)",
    request: { params: idParamsSchema, body: describeJsonBody(nudgeSchema) },
    responses: describeResponses(nudgeSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    const userIds = await nudgeMembers(c.var.userContext, id, c.req.valid("json").userIds);
    return c.json({ data: { userIds } }, 200);
  },
);
