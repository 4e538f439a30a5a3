import { sanitizePhoto } from "@rotapin/backend/lib/images/sanitize-photo";
import { MAX_UPLOAD_BYTES } from "@rotapin/core/limits";
import sharp from "sharp";
import { expect, test } from "vitest";

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

test("applies the EXIF orientation and drops the metadata", async () => {
  const original = await createImage(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();

  const photo = await sanitizePhoto(original);

  expect(photo).toMatchObject({ contentType: "image/jpeg", width: 40, height: 60 });
  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect((await sharp(photo.bytes).metadata()).exif).toBeUndefined();
});

test("keeps a long screenshot as a PNG at full size", async () => {
  const photo = await sanitizePhoto(await createImage(300, 6000).png().toBuffer());

  expect(photo).toMatchObject({ contentType: "image/png", width: 300, height: 6000 });
});

test("scales a photo down to maxEdgePixels", async () => {
  const photo = await sanitizePhoto(await createImage(400, 200).jpeg().toBuffer(), 100);

  expect(photo).toMatchObject({ width: 100, height: 50 });
});

test.each([
  ["text", async () => Buffer.from("not a photo"), 415],
  ["an empty file", async () => Buffer.alloc(0), 415],
  ["a WebP image", () => createImage(10, 10).webp().toBuffer(), 415],
  [
    "a truncated PNG",
    async () => (await createImage(500, 500).png().toBuffer()).subarray(0, 200),
    422,
  ],
  ["too many bytes", async () => Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413],
  ["too many pixels", () => createImage(8100, 8000).png({ compressionLevel: 1 }).toBuffer(), 413],
])("rejects %s", async (_description, createBytes, status) => {
  await expect(sanitizePhoto(await createBytes())).rejects.toMatchObject({ status });
});
