import type { Pool } from "pg";
import type { ServerSettings } from "./env";
import { createAuth, type Auth } from "./lib/auth/better-auth";
import { createSessionLoader, type SessionLoader } from "./lib/auth/session-loader";
import { createDatabase, type Database } from "./lib/database/client";
import { LockQueue } from "./lib/database/lock-queue";
import { createRateLimiter, type RateLimiter } from "./lib/rate-limiter";
import type { Services } from "./services";

export interface ServerContext extends Services {
  settings: ServerSettings;
  db: Database;
  /** The pool behind `db`, for prepared statements on hot paths. */
  pool: Pool;
  lockQueue: LockQueue;
  auth: Auth;
  loadSession: SessionLoader;
  rateLimiter: RateLimiter;
}

/** The context of a request from a signed-in user. */
export interface UserContext extends ServerContext {
  userId: string;
  sessionId: string;
}

export function createServerContext(settings: ServerSettings, services: Services): ServerContext {
  const { db, pool } = createDatabase(settings.DATABASE_URL, services.logger);
  const auth = createAuth({ db, settings, clock: services.clock });
  const rateLimiter = createRateLimiter(pool);
  return {
    ...services,
    settings,
    db,
    pool,
    lockQueue: new LockQueue(),
    auth,
    loadSession: createSessionLoader(pool),
    rateLimiter,
  };
}
