import { requestCodeSchema, sessionSchema, verifyCodeSchema } from "@rotapin/core/schemas/users";
import * as z from "zod";
import { sendSignInCode, verifySignInCode } from "../lib/auth/sign-in";
import { getClientAddress } from "../lib/http/client-address";
import { createRouter, describeJsonBody, describeResponses } from "../lib/http/router";

export const signInRouter = createRouter();

signInRouter.openapi(
  {
    method: "post",
    path: "/auth/code",
    summary: "Send a one-time code by e-mail or SMS",
    security: [],
    request: { body: describeJsonBody(requestCodeSchema) },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await sendSignInCode(c.var.serverContext, c.req.valid("json"), getClientAddress(c));
    return c.json({ data: null }, 200);
  },
);

signInRouter.openapi(
  {
    method: "post",
    path: "/auth/verify",
    summary: "Exchange a one-time code for a session token",
    security: [],
    request: { body: describeJsonBody(verifyCodeSchema) },
    responses: describeResponses(sessionSchema),
  },
  async (c) => {
    const input = c.req.valid("json");
    const data = await verifySignInCode(c.var.serverContext, input, getClientAddress(c));
    return c.json({ data }, 200);
  },
);
