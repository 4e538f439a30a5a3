import type { RateLimit } from "../rate-limiter";

/** Counts new requests and offers: both alert other people and can be repeated without end. */
export const REQUEST_RATE_LIMIT: RateLimit = {
  name: "swapRequests",
  maxCount: 120,
  windowSeconds: 3600,
};
