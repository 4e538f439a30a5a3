import { messageBodySchema, messageSchema } from "@rotapin/core/schemas/chat";
import { idSchema } from "@rotapin/core/schemas/common";
import * as z from "zod";
import { getMessagePhoto, getMessagePhotoPreview, sendPhotoMessage } from "../../lib/chat/photos";
import {
  BINARY_SCHEMA,
  createFileSchema,
  createRouter,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";

const photoFormSchema = z.object({
  file: createFileSchema("Choose a photo"),
  // Form encoding turns each line break into CRLF.
  body: z
    .string()
    .overwrite((text) => text.replaceAll("\r\n", "\n"))
    .pipe(messageBodySchema)
    .default(""),
  messageId: idSchema.optional(),
});

export const photosRouter = createRouter();

photosRouter.openapi(
  {
    method: "post",
    path: "/conversations/{id}/photos",
    summary: "Send a JPEG or PNG photo, with optional text",
    request: {
      params: idParamsSchema,
      body: { required: true, content: { "multipart/form-data": { schema: photoFormSchema } } },
    },
    responses: describeResponses(messageSchema),
  },
  async (c) => {
    const { file, ...fields } = c.req.valid("form");
    const bytes = new Uint8Array(await file.arrayBuffer());
    const input = { ...fields, bytes, conversationId: c.req.valid("param").id };
    return c.json({ data: await sendPhotoMessage(c.var.userContext, input) }, 200);
  },
);

photosRouter.openapi(
  {
    method: "get",
    path: "/messages/{id}/photo",
    summary: "Download a message's photo",
    request: {
      params: idParamsSchema,
      query: z.object({ size: z.enum(["full", "preview"]).default("full") }),
    },
    responses: {
      ...describeResponses(z.null()),
      200: { description: "The photo", content: { "image/*": { schema: BINARY_SCHEMA } } },
    },
  },
  async (c) => {
    const getPhoto =
      c.req.valid("query").size === "full" ? getMessagePhoto : getMessagePhotoPreview;
    const { bytes, contentType } = await getPhoto(c.var.userContext, c.req.valid("param").id);
    return c.body(bytes, 200, { "Content-Type": contentType });
  },
);
