import { TIME_OFF_ACTIONS, type TimeOffAction } from "@rotapin/core/planning/time-off";
import {
  createTimeOffSchema,
  timeOffFilterSchema,
  timeOffSchema,
} from "@rotapin/core/schemas/planning";
import * as z from "zod";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";
import { applyTimeOffAction, createTimeOff } from "../../lib/planning/time-off";
import { listTimeOff } from "../../lib/planning/time-off-queries";

const ACTION_SUMMARIES: Record<TimeOffAction, string> = {
  approve: "Approve pending time off, as an admin",
  reject: "Reject pending time off, as an admin",
  cancel: "Cancel pending or approved time off, as its owner or an admin",
};

export const timeOffRouter = createRouter();

timeOffRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/time-off",
    summary: "List a team's time off that overlaps a date range",
    request: { params: idParamsSchema, query: timeOffFilterSchema },
    responses: describeResponses(z.array(timeOffSchema)),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listTimeOff(c.var.userContext, id, c.req.valid("query")) }, 200);
  },
);

timeOffRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/time-off",
    summary: "Request time off or, as an admin, add approved time off for any member",
    request: { params: idParamsSchema, body: describeJsonBody(createTimeOffSchema) },
    responses: describeResponses(timeOffSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await createTimeOff(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

for (const action of TIME_OFF_ACTIONS) {
  timeOffRouter.openapi(
    {
      method: "post",
      path: `/time-off/{id}/${action}`,
      summary: ACTION_SUMMARIES[action],
      request: { params: idParamsSchema },
      responses: describeResponses(timeOffSchema),
    },
    async (c) => {
      const { id } = c.req.valid("param");
      return c.json({ data: await applyTimeOffAction(c.var.userContext, id, action) }, 200);
    },
  );
}
