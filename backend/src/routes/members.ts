import { idSchema } from "@rotapin/core/schemas/common";
import { memberSchema, updateMemberSchema } from "@rotapin/core/schemas/teams";
import * as z from "zod";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../lib/http/router";
import { leaveTeam, removeMember } from "../lib/teams/departure";
import { allowRejoin, listMembers, listRemovedMembers, setMemberRole } from "../lib/teams/members";

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });
const memberListResponses = describeResponses(z.array(memberSchema));

export const membersRouter = createRouter();

membersRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/members",
    summary: "List a team's active members",
    request: { params: idParamsSchema },
    responses: memberListResponses,
  },
  async (c) => c.json({ data: await listMembers(c.var.userContext, c.req.valid("param").id) }, 200),
);

membersRouter.openapi(
  {
    method: "patch",
    path: "/teams/{id}/members/{userId}",
    summary: "Promote or demote a member",
    request: { params: memberParamsSchema, body: describeJsonBody(updateMemberSchema) },
    responses: memberListResponses,
  },
  async (c) => {
    const { id: teamId, userId } = c.req.valid("param");
    const { role } = c.req.valid("json");
    return c.json({ data: await setMemberRole(c.var.userContext, { teamId, userId, role }) }, 200);
  },
);

membersRouter.openapi(
  {
    method: "delete",
    path: "/teams/{id}/members/{userId}",
    summary: "Remove a member and, unless keepJoinCode is true, replace the join code",
    request: {
      params: memberParamsSchema,
      query: z.object({ keepJoinCode: z.stringbool().optional() }),
    },
    responses: memberListResponses,
  },
  async (c) => {
    const { id: teamId, userId } = c.req.valid("param");
    const { keepJoinCode = false } = c.req.valid("query");
    const data = await removeMember(c.var.userContext, { teamId, userId, keepJoinCode });
    return c.json({ data }, 200);
  },
);

membersRouter.openapi(
  {
    method: "post",
    path: "/teams/{id}/leave",
    summary: "Leave a team",
    request: { params: idParamsSchema },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await leaveTeam(c.var.userContext, c.req.valid("param").id);
    return c.json({ data: null }, 200);
  },
);

membersRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/removed-members",
    summary: "List removed people who may not rejoin",
    request: { params: idParamsSchema },
    responses: memberListResponses,
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await listRemovedMembers(c.var.userContext, id) }, 200);
  },
);

membersRouter.openapi(
  {
    method: "delete",
    path: "/teams/{id}/removed-members/{userId}",
    summary: "Allow a removed person to rejoin",
    request: { params: memberParamsSchema },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    const { id, userId } = c.req.valid("param");
    await allowRejoin(c.var.userContext, id, userId);
    return c.json({ data: null }, 200);
  },
);
