import { MAX_IMAGE_PIXELS, MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { LockQueue } from "../database/lock-queue";
import { ApiError } from "../errors";

// A 12-megapixel photo keeps its full size, and so does a long, narrow screenshot.
const MAX_STORED_PIXELS = 16_000_000;
const MAX_JPEG_EDGE_PIXELS = 65_500;
// Full-resolution chroma keeps small coloured text legible.
const JPEG_OPTIONS = { quality: 92, chromaSubsampling: "4:4:4" };

// One photo at a time, so that simultaneous uploads leave the other cores to requests.
const encodingQueue = new LockQueue();

interface SanitizedPhoto {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: "image/jpeg" | "image/png";
  width: number;
  height: number;
}

export function assertUploadSize(bytes: Uint8Array): void {
  if (bytes.byteLength <= MAX_UPLOAD_BYTES) return;
  const message = `This file is larger than ${MAX_UPLOAD_BYTES / 1024 / 1024} MB`;
  throw new ApiError(413, "PAYLOAD_TOO_LARGE", message);
}

function rejectCorruptPhoto(): never {
  throw new ApiError(422, "CORRUPT_FILE", "This photo is damaged and can't be opened");
}

/**
 * Validates an uploaded JPEG or PNG by its content and re-encodes it upright, in the same format,
 * without metadata such as the location. `maxEdgePixels` optionally bounds its width and height.
 */
export async function sanitizePhoto(
  bytes: Uint8Array,
  maxEdgePixels = MAX_JPEG_EDGE_PIXELS,
): Promise<SanitizedPhoto> {
  assertUploadSize(bytes);
  const contentType = (await fileTypeFromBuffer(bytes).catch(rejectCorruptPhoto))?.mime;
  if (contentType !== "image/jpeg" && contentType !== "image/png") {
    throw new ApiError(415, "UNSUPPORTED_FILE", "Choose a JPEG or PNG photo");
  }

  // Phone cameras write JPEG files with harmless defects, which decoders report as warnings.
  const image = sharp(bytes, { autoOrient: true, failOn: "truncated", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectCorruptPhoto);
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `This photo has more than ${MAX_IMAGE_PIXELS / 1_000_000} megapixels`;
    throw new ApiError(413, "FILE_TOO_LARGE", message);
  }

  const scale = Math.sqrt(MAX_STORED_PIXELS / (width * height));
  const edgePixels = Math.min(maxEdgePixels, Math.floor(Math.max(width, height) * scale));
  image.resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true });
  const encoder = contentType === "image/png" ? image.png() : image.jpeg(JPEG_OPTIONS);
  const { data, info } = await encodingQueue.runExclusively("photo", () =>
    encoder.toBuffer({ resolveWithObject: true }).catch(rejectCorruptPhoto),
  );
  return { bytes: new Uint8Array(data), contentType, width: info.width, height: info.height };
}
