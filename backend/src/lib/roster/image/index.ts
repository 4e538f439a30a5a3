import { MAX_IMAGE_PIXELS } from "@rotapin/core/limits";
import sharp from "sharp";
import { RosterFileError } from "../errors";
import type { ExtractedDocument, ExtractionHints } from "../sheet";
import type { ColorImage } from "./raster";
import { readPage } from "./read-page";

/** Larger pictures are reduced to this, which keeps a 12-megapixel photo at full resolution. */
const MAX_DECODED_PIXELS = 13_000_000;
/** Admits a scrolling screenshot of many screens. */
const MAX_ASPECT_RATIO = 30;

function throwCorruptImage(cause: unknown): never {
  throw new RosterFileError(
    "CORRUPT_FILE",
    "This picture is damaged and can't be opened. Take or save it again.",
    { cause },
  );
}

async function decodePicture(bytes: Uint8Array): Promise<ColorImage> {
  if (bytes.length === 0) throwCorruptImage(undefined);
  // Cameras and messengers write JPEG files that decode correctly but raise warnings.
  const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwCorruptImage)).autoOrient;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new RosterFileError(
      "FILE_TOO_LARGE",
      `This picture has more than ${MAX_IMAGE_PIXELS / 1e6} megapixels. Send a smaller one.`,
    );
  }
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) {
    throw new RosterFileError(
      "UNSUPPORTED_FILE",
      "This picture is too long and narrow to read. Send it in parts.",
    );
  }
  const scale = Math.sqrt(MAX_DECODED_PIXELS / (width * height));
  if (scale < 1) image.resize(Math.round(width * scale));
  const { data, info } = await image
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptImage);
  return { pixels: data, width: info.width, height: info.height, channels: 3 };
}

/** Extracts the tables and text of a photo or screenshot. */
export async function extractImageDocument(
  bytes: Uint8Array,
  hints: ExtractionHints,
): Promise<ExtractedDocument> {
  // Awaiting the picture here would retain its pixels until the whole sheet is read.
  const { sheet, pageImage } = await decodePicture(bytes).then((picture) =>
    readPage(picture, 0, hints),
  );
  return { sheets: [sheet], pageImages: [pageImage] };
}
