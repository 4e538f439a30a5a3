import { type Unzipped, unzipSync } from "fflate";
import { RosterFileError } from "../errors";
import { MAX_UNPACKED_BYTES } from "../limits";

/**
 * Returns the entries of an archive, or throws if they exceed `MAX_UNPACKED_BYTES`. Each entry
 * is inflated into a buffer of its declared size, so an understated size cannot evade the limit.
 */
export function unzipWithinLimit(archive: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(archive, {
    filter: ({ size, originalSize }) => {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes <= MAX_UNPACKED_BYTES) return true;
      throw new RosterFileError(
        "FILE_TOO_LARGE",
        `This file unpacks to more than ${MAX_UNPACKED_BYTES / 2 ** 20} MB. Keep only the tabs you need.`,
      );
    },
  });
}
