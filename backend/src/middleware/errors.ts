import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import { isTransientDatabaseError } from "../lib/database/transient-errors";
import { ApiError, NotFoundError, RateLimitError, UnavailableError } from "../lib/errors";
import type { AppEnv } from "../lib/http/router";

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw this for malformed JSON and multipart bodies.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, "MALFORMED_REQUEST", error.message);
  }
  if (isTransientDatabaseError(error)) return new UnavailableError();
  return new ApiError(500, "INTERNAL_ERROR", "Something went wrong on our side. Try again.");
}

export function handleError(error: Error, c: Context<AppEnv>) {
  const { status, code, message, details } = toApiError(error);
  if (status >= 500) {
    c.var.serverContext.logger.error({ err: error, route: routePath(c) }, "Request failed");
  }
  if (error instanceof RateLimitError) c.header("Retry-After", String(error.retryAfterSeconds));
  // The unread remainder of the body makes the connection unusable.
  if (status === 413) c.header("Connection", "close");
  return c.json({ error: { code, message, details } }, status);
}

export function handleNotFound(c: Context<AppEnv>) {
  return handleError(new NotFoundError("address"), c);
}
