import {
  copySummarySchema,
  copyWeekSchema,
  exportFilterSchema,
  repeatShiftSchema,
  scheduleExportSchema,
} from "@rotapin/core/schemas/planning";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";
import { copyWeek, repeatShift } from "../../lib/planning/copies";
import { exportSchedule } from "../../lib/planning/csv-export";

export const scheduleRouter = createRouter();

scheduleRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/copy-week",
    summary: "Copy a week's shifts to another week, skipping those already there",
    request: { params: idParamsSchema, body: describeJsonBody(copyWeekSchema) },
    responses: describeResponses(copySummarySchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await copyWeek(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

scheduleRouter.openapi(
  {
    method: "post",
    path: "/shifts/{id}/repeat",
    summary: "Copy a shift to other dates, skipping those that have it; 409 if version is stale",
    request: { params: idParamsSchema, body: describeJsonBody(repeatShiftSchema) },
    responses: describeResponses(copySummarySchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await repeatShift(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

scheduleRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/export",
    summary: "Export the shifts that start in a date range as CSV text",
    request: { params: idParamsSchema, query: exportFilterSchema },
    responses: describeResponses(scheduleExportSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await exportSchedule(c.var.userContext, id, c.req.valid("query")) }, 200);
  },
);
