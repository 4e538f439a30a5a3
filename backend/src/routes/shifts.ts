import {
  createShiftSchema,
  shiftChangeSchema,
  shiftRangeSchema,
  shiftSchema,
  shiftVersionSchema,
  updateShiftSchema,
} from "@rotapin/core/schemas/shifts";
import type { TypedResponse } from "hono";
import * as z from "zod";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idempotencyHeadersSchema,
  idParamsSchema,
} from "../lib/http/router";
import { createShift, deleteShift, updateShift } from "../lib/shifts/editing";
import { listShiftChanges } from "../lib/shifts/history";
import { getShift, getTeamShiftsJson, listOwnShifts, listRoleLabels } from "../lib/shifts/queries";

export const shiftsRouter = createRouter();

shiftsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/shifts",
    summary: "List a team's shifts that overlap a range",
    request: { params: idParamsSchema, query: shiftRangeSchema },
    responses: describeResponses(z.array(shiftSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    const shiftsJson = await getTeamShiftsJson(c.var.userContext, id, c.req.valid("query"));
    // PostgreSQL already serialized the list, so it is sent without parsing.
    const headers = { "Content-Type": "application/json" };
    return new Response(`{"data":${shiftsJson}}`, { headers }) as Response &
      TypedResponse<never, 200, "json">;
  },
);

shiftsRouter.openapi(
  {
    method: "get",
    path: "/me/shifts",
    summary: "List my shifts in all my teams that overlap a range",
    request: { query: shiftRangeSchema },
    responses: describeResponses(z.array(shiftSchema)),
  },
  async (c) => c.json({ data: await listOwnShifts(c.var.userContext, c.req.valid("query")) }, 200),
);

shiftsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/role-labels",
    summary: "List a team's recent role labels, most used first",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(z.string())),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listRoleLabels(c.var.userContext, id) }, 200);
  },
);

shiftsRouter.openapi(
  {
    method: "post",
    path: "/shifts",
    summary: "Create a shift",
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(createShiftSchema) },
    responses: describeResponses(shiftSchema),
  },
  async (c) => {
    const key = c.req.valid("header")["idempotency-key"];
    return c.json({ data: await createShift(c.var.userContext, c.req.valid("json"), key) }, 200);
  },
);

shiftsRouter.openapi(
  {
    method: "get",
    path: "/shifts/{id}",
    summary: "Get a shift, even a deleted one",
    request: { params: idParamsSchema },
    responses: describeResponses(shiftSchema),
  },
  async (c) => c.json({ data: await getShift(c.var.userContext, c.req.valid("param").id) }, 200),
);

shiftsRouter.openapi(
  {
    method: "patch",
    path: "/shifts/{id}",
    summary: "Edit a shift; 409 if version is stale",
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: describeJsonBody(updateShiftSchema),
    },
    responses: describeResponses(shiftSchema),
  },
  async (c) => {
    const input = { ...c.req.valid("json"), ...c.req.valid("param") };
    const key = c.req.valid("header")["idempotency-key"];
    return c.json({ data: await updateShift(c.var.userContext, input, key) }, 200);
  },
);

shiftsRouter.openapi(
  {
    method: "delete",
    path: "/shifts/{id}",
    summary: "Delete a shift; 409 if version is stale",
    request: {
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      query: z.object({ version: z.coerce.number("Must be a number").pipe(shiftVersionSchema) }),
    },
    responses: describeResponses(shiftSchema),
  },
  async (c) => {
    const input = { ...c.req.valid("query"), ...c.req.valid("param") };
    const key = c.req.valid("header")["idempotency-key"];
    return c.json({ data: await deleteShift(c.var.userContext, input, key) }, 200);
  },
);

shiftsRouter.openapi(
  {
    method: "get",
    path: "/shifts/{id}/changes",
    summary: "List a shift's history, newest first",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(shiftChangeSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listShiftChanges(c.var.userContext, id) }, 200);
  },
);
