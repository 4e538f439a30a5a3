import type { Pool } from "pg";
import { Prisma } from "../../generated/prisma/client";
import { queryPrepared } from "../database/client";
import type { PageImage } from "../roster/types";

// Files go through the driver, outside transactions: Prisma blocks the event loop while it
// re-encodes megabytes, and a team's lock should not be held while they are transferred.

/** Makes the import available to the readers. */
export async function saveUpload(pool: Pool, jobId: string, bytes: Uint8Array): Promise<void> {
  const sql = Prisma.sql`
    UPDATE "ImportJob" SET upload = ${bytes} WHERE id = ${jobId}::uuid AND status = 'uploaded'`;
  await queryPrepared(pool, "saveImportUpload", sql);
}

export async function findUpload(pool: Pool, jobId: string): Promise<Uint8Array | null> {
  const sql = Prisma.sql`SELECT upload FROM "ImportJob" WHERE id = ${jobId}::uuid`;
  const [row] = await queryPrepared<{ upload: Uint8Array | null }>(pool, "findImportUpload", sql);
  return row?.upload ?? null;
}

/** Saves nothing if the import was discarded. */
export async function savePages(pool: Pool, jobId: string, pages: PageImage[]): Promise<void> {
  for (const [pageIndex, { jpeg, width, height }] of pages.entries()) {
    const sql = Prisma.sql`
      INSERT INTO "ImportPage" ("jobId", "pageIndex", jpeg, width, height)
      SELECT id, ${pageIndex}::int, ${jpeg}::bytea, ${width}::int, ${height}::int
      FROM "ImportJob" WHERE id = ${jobId}::uuid FOR KEY SHARE
      ON CONFLICT DO NOTHING`;
    await queryPrepared(pool, "saveImportPage", sql);
  }
}

type StoredPage = PageImage & { jpeg: Uint8Array<ArrayBuffer> };

export async function findPage(
  pool: Pool,
  jobId: string,
  pageIndex: number,
): Promise<StoredPage | undefined> {
  const sql = Prisma.sql`
    SELECT jpeg, width, height FROM "ImportPage"
    WHERE "jobId" = ${jobId}::uuid AND "pageIndex" = ${pageIndex}::int`;
  const [page] = await queryPrepared<StoredPage>(pool, "findImportPage", sql);
  return page;
}
