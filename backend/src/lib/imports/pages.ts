import type { PageRegion } from "@rotapin/core/schemas/roster";
import sharp from "sharp";
import type { UserContext } from "../../context";
import { NotFoundError } from "../errors";
import { requireImportAdmin } from "./access";
import { findPage } from "./file-store";

const MAX_CROP_EDGE_PIXELS = 480;

export async function getImportPage(context: UserContext, jobId: string, pageIndex: number) {
  await requireImportAdmin(context, jobId);
  const page = await findPage(context.pool, jobId, pageIndex);
  if (!page) throw new NotFoundError("page");
  return page;
}

/** Converts fractions of `pixelCount` to an offset and a length of at least one pixel. */
function toPixelSpan(start: number, length: number, pixelCount: number) {
  const offset = Math.min(Math.max(Math.floor(start * pixelCount), 0), pixelCount - 1);
  const end = Math.min(Math.ceil((start + length) * pixelCount), pixelCount);
  return [offset, Math.max(end - offset, 1)] as const;
}

/** A small JPEG of `region`, so that a phone never decodes a whole page to show one cell. */
export async function cropImportPage(context: UserContext, jobId: string, region: PageRegion) {
  const page = await getImportPage(context, jobId, region.pageIndex);
  const [left, width] = toPixelSpan(region.left, region.width, page.width);
  const [top, height] = toPixelSpan(region.top, region.height, page.height);
  const jpeg = await sharp(page.jpeg)
    .extract({ left, top, width, height })
    .resize(MAX_CROP_EDGE_PIXELS, MAX_CROP_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return new Uint8Array(jpeg);
}
