import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { runMigrations } from "graphile-worker";
import { createWorkerLogger } from "../jobs/worker-logger";
import type { Logger } from "../logger";

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Applies Prisma's and the job queue's migrations. Both lock, so processes may start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [resolveModule("prisma/build/index.js"), "migrate", "deploy", "--schema", "prisma"],
    {
      cwd: path.dirname(resolveModule("@rotapin/backend/package.json")),
      env: { ...process.env, DATABASE_URL: databaseUrl, CHECKPOINT_DISABLE: "1" },
    },
  ).catch((error: { stderr: string }) => {
    throw new Error(`Migrating the database at DATABASE_URL failed. ${error.stderr.trim()}`);
  });
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
}
