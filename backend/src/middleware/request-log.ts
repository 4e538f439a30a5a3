import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { AppEnv } from "../lib/http/router";

const SLOW_REQUEST_MS = 1000;

/** Logs writes, failures and slow reads by route pattern, since a URL can contain a secret. */
export const logRequest: MiddlewareHandler<AppEnv> = async (c, next) => {
  const startTime = performance.now();
  await next();
  const durationMs = Math.round(performance.now() - startTime);
  const { method } = c.req;
  const { status } = c.res;
  if (method === "GET" && status < 400 && durationMs < SLOW_REQUEST_MS) return;
  c.var.serverContext.logger.info({ method, route: routePath(c), status, durationMs }, "Request");
};
