import * as z from "zod";
import {
  BINARY_SCHEMA,
  createRouter,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";
import { cropImportPage, getImportPage } from "../../lib/imports/pages";

const JPEG_HEADERS = { "Content-Type": "image/jpeg" };

const params = idParamsSchema.extend({ pageIndex: z.coerce.number().int().min(0).max(1000) });
// A cell at the edge of a page can extend slightly past it.
const fractionSchema = z.coerce.number().min(-1).max(2);
const regionQuerySchema = z.object({
  left: fractionSchema,
  top: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
const responses = {
  ...describeResponses(z.null()),
  200: {
    description: "The image",
    content: { "image/jpeg": { schema: BINARY_SCHEMA } },
  },
};

export const importPagesRouter = createRouter();

importPagesRouter.openapi(
  {
    method: "get",
    path: "/imports/{id}/pages/{pageIndex}",
    summary: "Get the image of one page of an import",
    request: { params },
    responses,
  },
  async (c) => {
    const { id, pageIndex } = c.req.valid("param");
    const { jpeg } = await getImportPage(c.var.userContext, id, pageIndex);
    return c.body(jpeg, 200, JPEG_HEADERS);
  },
);

importPagesRouter.openapi(
  {
    method: "get",
    path: "/imports/{id}/pages/{pageIndex}/crop",
    summary: "Get a small image of a region of a page",
    request: { params, query: regionQuerySchema },
    responses,
  },
  async (c) => {
    const { id, pageIndex } = c.req.valid("param");
    const region = { pageIndex, ...c.req.valid("query") };
    return c.body(await cropImportPage(c.var.userContext, id, region), 200, JPEG_HEADERS);
  },
);
