import type { UserContext } from "../../context";
import { getMessagePhoto } from "../chat/photos";
import { ApiError } from "../errors";
import { assertUploadSize, sanitizePhoto } from "../images/sanitize-photo";
import { RosterFileError } from "../roster/errors";
import { detectRosterFileType } from "../roster/files/file-type";
import { requireAdmin } from "../teams/access";
import { runAdminTransaction } from "../teams/transaction";
import { emitImportsChanged } from "./access";
import { saveUpload } from "./file-store";
import { UPLOADS_PER_USER } from "./limits";
import { enqueueReading } from "./reading/queue";
import { toStorableText } from "./storable-text";

const BINARY_MEDIA_TYPE_PATTERN = /^image\/|pdf|spreadsheetml/;
const BINARY_FILE_NAME_PATTERN = /\.(?:jpe?g|png|heic|gif|webp|pdf|xlsx)$/i;

interface Upload {
  teamId: string;
  bytes: Uint8Array;
  fileName?: string;
  mediaType?: string;
}

async function validateUpload({ bytes, fileName = "", mediaType = "" }: Upload) {
  assertUploadSize(bytes);
  const fileType = await detectRosterFileType(bytes).catch((error: unknown) => {
    if (!(error instanceof RosterFileError)) throw error;
    throw new ApiError(error.code === "UNSUPPORTED_FILE" ? 415 : 422, error.code, error.message);
  });
  if (fileType === "jpeg" || fileType === "png") {
    return { bytes: (await sanitizePhoto(bytes)).bytes, fileName: null };
  }
  // Any text is a valid CSV file, so only its label reveals a damaged file of another type.
  const isLabelledBinary =
    BINARY_MEDIA_TYPE_PATTERN.test(mediaType) || BINARY_FILE_NAME_PATTERN.test(fileName);
  if (fileType === "csv" && isLabelledBinary) {
    const message = "This file isn't the photo or document that its name says it is";
    throw new ApiError(415, "UNSUPPORTED_FILE", message);
  }
  return {
    bytes,
    fileName: toStorableText(fileName) || `schedule.${fileType}`,
  };
}

/** Stores an upload and queues it for reading. */
export async function createImport(context: UserContext, upload: Upload): Promise<{ id: string }> {
  const { teamId } = upload;
  // Decoding an image is expensive, so it follows authorization and the rate limit.
  await requireAdmin(context, teamId);
  await context.rateLimiter.consume(UPLOADS_PER_USER, context.userId);
  const { bytes, fileName } = await validateUpload(upload);

  const { id, createdAt } = await runAdminTransaction(context, teamId, async (transaction) => {
    const { db, actor, now } = transaction;
    await emitImportsChanged(transaction);
    return db.importJob.create({
      data: { teamId, fileName, uploaderId: actor.userId, createdAt: now },
    });
  });
  await saveUpload(context.pool, id, bytes);
  await enqueueReading(context.db, createdAt);
  return { id };
}

export async function createImportFromMessage(context: UserContext, messageId: string) {
  const { teamId, bytes } = await getMessagePhoto(context, messageId);
  return createImport(context, { teamId, bytes });
}
