import { unescape } from "node:querystring";
import { idSchema } from "@rotapin/core/schemas/common";
import { importJobSchema, importSummarySchema } from "@rotapin/core/schemas/imports";
import * as z from "zod";
import {
  createFileSchema,
  createRouter,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";
import { getImport, listImports } from "../../lib/imports/queries";
import { createImport, createImportFromMessage } from "../../lib/imports/upload";

const uploadFormSchema = z.object({
  teamId: idSchema,
  file: createFileSchema("Attach a photo or a file"),
});

export const importUploadsRouter = createRouter();

importUploadsRouter.openapi(
  {
    method: "post",
    path: "/imports",
    summary: "Upload a schedule as a JPEG, PNG, PDF, XLSX or CSV file",
    request: {
      body: { required: true, content: { "multipart/form-data": { schema: uploadFormSchema } } },
    },
    responses: describeResponses(idParamsSchema),
  },
  async (c) => {
    const { teamId, file } = c.req.valid("form");
    const bytes = new Uint8Array(await file.arrayBuffer());
    // React Native percent-encodes the file name of a form part.
    const upload = { teamId, bytes, fileName: unescape(file.name), mediaType: file.type };
    return c.json({ data: await createImport(c.var.userContext, upload) }, 200);
  },
);

importUploadsRouter.openapi(
  {
    method: "post",
    path: "/messages/{id}/import",
    summary: "Import the photo of a chat message",
    request: { params: idParamsSchema },
    responses: describeResponses(idParamsSchema),
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await createImportFromMessage(c.var.userContext, id) }, 200);
  },
);

importUploadsRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/imports",
    summary: "List a team's recent imports, newest first",
    request: { params: idParamsSchema },
    responses: describeResponses(z.array(importSummarySchema)),
  },
  async (c) => c.json({ data: await listImports(c.var.userContext, c.req.valid("param").id) }, 200),
);

importUploadsRouter.openapi(
  {
    method: "get",
    path: "/imports/{id}",
    summary: "Get an import's status, its rows and their effect on the schedule",
    request: { params: idParamsSchema },
    responses: describeResponses(importJobSchema),
  },
  async (c) => c.json({ data: await getImport(c.var.userContext, c.req.valid("param").id) }, 200),
);
