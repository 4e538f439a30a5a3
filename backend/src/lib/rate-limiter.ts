import { hash } from "node:crypto";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { RateLimitError } from "./errors";

/** At most `maxCount` uses per key in each fixed window, counted across all server processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Throws `RateLimitError` past the limit. Call it outside transactions: it uses the pool. */
  consume(limit: RateLimit, key: string): Promise<void>;
  /** Reverts one `consume`, for limits that count only failures. */
  refund(limit: RateLimit, key: string): Promise<void>;
}

// Keys include contacts and IP addresses, which are not stored in plain text.
const hashKey = (key: string) => hash("sha256", key, "base64url");

export function createRateLimiter(pool: Pool): RateLimiter {
  const limiters = new Map<string, RateLimiterPostgres>();

  function getLimiter({ name, maxCount, windowSeconds }: RateLimit) {
    const limiter =
      limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "RateLimitCounter",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    async consume(limit, key) {
      try {
        await getLimiter(limit).consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
      }
    },
    async refund(limit, key) {
      await getLimiter(limit).reward(hashKey(key));
    },
  };
}
