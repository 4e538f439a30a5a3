import type { MiddlewareHandler } from "hono";
import { getBearerToken, resolveSession } from "../lib/auth/sessions";
import { UnauthorizedError } from "../lib/errors";
import type { AppEnv } from "../lib/http/router";
import type { RateLimit } from "../lib/rate-limiter";

const WRITES_PER_USER: RateLimit = { name: "writes", maxCount: 20_000, windowSeconds: 3600 };

export const requireSession: MiddlewareHandler<AppEnv> = async (c, next) => {
  const { serverContext } = c.var;
  const token = getBearerToken(c.env.incoming);
  const session = token && (await resolveSession(serverContext, token));
  if (!session) throw new UnauthorizedError();
  if (c.req.method !== "GET") {
    await serverContext.rateLimiter.consume(WRITES_PER_USER, session.userId);
  }
  c.set("userContext", { ...serverContext, ...session });
  await next();
};
