import type { ContentfulStatusCode } from "hono/utils/http-status";

/** A rejected request. `code` is for programs; `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
    this.name = new.target.name;
  }
}

export class ValidationError extends ApiError {
  constructor(message: string, details?: unknown) {
    super(400, "INVALID_INPUT", message, details);
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, "UNAUTHORIZED", "Please sign in");
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: "FORBIDDEN" | "NOT_A_MEMBER" = "FORBIDDEN") {
    super(403, code, "Not allowed");
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, "NOT_FOUND", `This ${resourceName} doesn't exist`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: unknown) {
    super(409, code, message, details);
  }
}

function formatDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return "a minute";
  return minutes <= 60 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, "RATE_LIMITED", `Too many tries. Try again in ${formatDelay(retryAfterSeconds)}.`);
  }
}

export class UnavailableError extends ApiError {
  constructor() {
    super(503, "UNAVAILABLE", "Rotapin is busy right now. Try again in a moment.");
  }
}
