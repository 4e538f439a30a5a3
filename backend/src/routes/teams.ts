import { timeZoneSchema } from "@rotapin/core/schemas/common";
import {
  createTeamSchema,
  joinTeamSchema,
  teamSchema,
  timeZonePreviewSchema,
  updateTeamSchema,
} from "@rotapin/core/schemas/teams";
import * as z from "zod";
import { getClientAddress } from "../lib/http/client-address";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../lib/http/router";
import { deleteTeam } from "../lib/teams/deletion";
import { createTeam, joinTeam } from "../lib/teams/enrollment";
import { getTeam, listTeams } from "../lib/teams/queries";
import { previewTimeZoneChange, regenerateJoinCode, updateTeam } from "../lib/teams/settings";

export const teamsRouter = createRouter();

teamsRouter.openapi(
  {
    method: "get",
    path: "/teams",
    summary: "List my teams",
    responses: describeResponses(z.array(teamSchema)),
  },
  async (c) => c.json({ data: await listTeams(c.var.userContext) }, 200),
);

teamsRouter.openapi(
  {
    method: "post",
    path: "/teams",
    summary: "Create a team and become its admin",
    request: { body: describeJsonBody(createTeamSchema) },
    responses: describeResponses(teamSchema),
  },
  async (c) => c.json({ data: await createTeam(c.var.userContext, c.req.valid("json")) }, 200),
);

teamsRouter.openapi(
  {
    method: "post",
    path: "/teams/join",
    summary: "Join a team with its code",
    request: { body: describeJsonBody(joinTeamSchema) },
    responses: describeResponses(teamSchema),
  },
  async (c) => {
    const { code } = c.req.valid("json");
    return c.json({ data: await joinTeam(c.var.userContext, code, getClientAddress(c)) }, 200);
  },
);

teamsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}",
    summary: "Get a team",
    request: { params: idParamsSchema },
    responses: describeResponses(teamSchema),
  },
  async (c) => c.json({ data: await getTeam(c.var.userContext, c.req.valid("param").id) }, 200),
);

teamsRouter.openapi(
  {
    method: "patch",
    path: "/teams/{id}",
    summary: "Change a team's settings",
    request: { params: idParamsSchema, body: describeJsonBody(updateTeamSchema) },
    responses: describeResponses(teamSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await updateTeam(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

teamsRouter.openapi(
  {
    method: "delete",
    path: "/teams/{id}",
    summary: "Delete a team that has no other member",
    request: { params: idParamsSchema },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await deleteTeam(c.var.userContext, c.req.valid("param").id);
    return c.json({ data: null }, 200);
  },
);

teamsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/timezone-preview",
    summary: "Preview the effect of changing the team's time zone",
    request: { params: idParamsSchema, query: z.object({ timezone: timeZoneSchema }) },
    responses: describeResponses(timeZonePreviewSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    const { timezone } = c.req.valid("query");
    return c.json({ data: await previewTimeZoneChange(c.var.userContext, id, timezone) }, 200);
  },
);

teamsRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/join-code",
    summary: "Replace the join code",
    request: { params: idParamsSchema },
    responses: describeResponses(teamSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await regenerateJoinCode(c.var.userContext, id) }, 200);
  },
);
