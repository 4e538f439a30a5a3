import { MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "../lib/errors";

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createBodyLimit(maxSize: number, message: string) {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(413, "PAYLOAD_TOO_LARGE", message);
    },
  });
}

export const limitJsonBody = createBodyLimit(
  MAX_JSON_BODY_BYTES,
  `This request is larger than ${MAX_JSON_BODY_BYTES / 1024} KB`,
);
const limitUploadBody = createBodyLimit(
  MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
  `This file is larger than ${MAX_UPLOAD_BYTES / 1024 / 1024} MB`,
);

export const limitJsonOrUploadBody: MiddlewareHandler = (c, next) => {
  const isUpload = c.req.header("Content-Type")?.startsWith("multipart/form-data");
  return isUpload ? limitUploadBody(c, next) : limitJsonBody(c, next);
};
