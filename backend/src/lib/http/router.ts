import type { HttpBindings } from "@hono/node-server";
import { OpenAPIHono } from "@hono/zod-openapi";
import { errorResponseSchema, idSchema } from "@rotapin/core/schemas/common";
import * as z from "zod";
import type { ServerContext, UserContext } from "../../context";
import { ValidationError } from "../errors";

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    serverContext: ServerContext;
    /** Set by the session guard; unavailable on public routes. */
    userContext: UserContext;
  };
}

export function createRouter() {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (result.success) return;
      const issues = result.error.issues
        .slice(0, 10)
        .map(({ path, message }) => ({ field: path.join("."), message }));
      const summary = issues.map(({ field, message }) =>
        field ? `${field}: ${message}` : message,
      );
      throw new ValidationError(summary.join("; "), issues);
    },
  });
}

export const idParamsSchema = z.object({ id: idSchema });

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { "application/json": { schema } } };
}

const errorResponse = {
  description: "Failure",
  content: { "application/json": { schema: errorResponseSchema } },
};

/** The `{data}` envelope on success and the `{error}` envelope on failure. */
export function describeResponses<Schema extends z.ZodType>(dataSchema: Schema) {
  const schema = z.object({ data: dataSchema });
  return {
    200: { description: "Success", content: { "application/json": { schema } } },
    "4XX": errorResponse,
  };
}

export const idempotencyHeadersSchema = z.object({ "idempotency-key": idSchema.optional() });

export const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

export function createFileSchema(missingFileMessage: string) {
  return z.instanceof(File, { error: missingFileMessage }).meta(BINARY_SCHEMA);
}
