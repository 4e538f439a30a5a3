import { updateUserSchema, userSchema } from "@rotapin/core/schemas/users";
import * as z from "zod";
import { revokeCurrentSession } from "../lib/auth/sessions";
import { createRouter, describeJsonBody, describeResponses } from "../lib/http/router";
import { deleteAccount } from "../lib/users/delete-account";
import { getUser, updateDisplayName } from "../lib/users/profile";

export const accountRouter = createRouter();

accountRouter.openapi(
  {
    method: "get",
    path: "/me",
    summary: "Get my account",
    responses: describeResponses(userSchema),
  },
  async (c) => {
    const { db, userId } = c.var.userContext;
    return c.json({ data: await getUser(db, userId) }, 200);
  },
);

accountRouter.openapi(
  {
    method: "patch",
    path: "/me",
    summary: "Change my display name",
    request: { body: describeJsonBody(updateUserSchema) },
    responses: describeResponses(userSchema),
  },
  async (c) => {
    const { displayName } = c.req.valid("json");
    return c.json({ data: await updateDisplayName(c.var.userContext, displayName) }, 200);
  },
);

accountRouter.openapi(
  {
    method: "delete",
    path: "/me",
    summary: "Delete my account",
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await deleteAccount(c.var.userContext);
    return c.json({ data: null }, 200);
  },
);

accountRouter.openapi(
  {
    method: "post",
    path: "/auth/sign-out",
    summary: "End this session",
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await revokeCurrentSession(c.var.userContext);
    return c.json({ data: null }, 200);
  },
);
