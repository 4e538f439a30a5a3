import {
  importJobSchema,
  publishImportSchema,
  reviewEditSchema,
  undoResultSchema,
} from "@rotapin/core/schemas/imports";
import * as z from "zod";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";
import { publishImport } from "../../lib/imports/publishing/publish";
import { undoImport } from "../../lib/imports/publishing/undo";
import { discardImport, editReview } from "../../lib/imports/review/edit-review";

export const importReviewRouter = createRouter();

importReviewRouter.openapi(
  {
    method: "patch",
    path: "/imports/{id}",
    summary: "Apply one edit to an import under review",
    request: { params: idParamsSchema, body: describeJsonBody(reviewEditSchema) },
    responses: describeResponses(importJobSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await editReview(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

importReviewRouter.openapi(
  {
    method: "delete",
    path: "/imports/{id}",
    summary: "Discard an import that is not published",
    request: { params: idParamsSchema },
    responses: describeResponses(z.null()),
  },
  async (c) => {
    await discardImport(c.var.userContext, c.req.valid("param").id);
    return c.json({ data: null }, 200);
  },
);

importReviewRouter.openapi(
  {
    method: "post",
    path: "/imports/{id}/publish",
    summary: "Publish an import; shifts are removed only with the review's fingerprint",
    request: { params: idParamsSchema, query: publishImportSchema },
    responses: describeResponses(importJobSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    const { fingerprint } = c.req.valid("query");
    return c.json({ data: await publishImport(c.var.userContext, id, fingerprint) }, 200);
  },
);

importReviewRouter.openapi(
  {
    method: "post",
    path: "/imports/{id}/undo",
    summary: "Undo a publish and return the import to review",
    request: { params: idParamsSchema },
    responses: describeResponses(undoResultSchema),
  },
  async (c) => c.json({ data: await undoImport(c.var.userContext, c.req.valid("param").id) }, 200),
);
