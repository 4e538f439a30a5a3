import type { RateLimit } from "../rate-limiter";

/** Measured from the upload, so it includes the time spent in the queue. */
export const IMPORT_TIMEOUT_MS = 60_000;
export const IMPORT_RETENTION_DAYS = 30;
export const MAX_NAME_ALIASES = 3000;
export const MAX_SHEET_TERMS = 500;
export const UPLOADS_PER_USER: RateLimit = { name: "imports", maxCount: 120, windowSeconds: 3600 };
