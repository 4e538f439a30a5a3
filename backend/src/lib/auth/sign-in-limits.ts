import type { RateLimit, RateLimiter } from "../rate-limiter";
import type { Contact } from "./contacts";

// Per-address limits leave room for a large team that signs in on one Wi-Fi network. A pair is a
// contact and an address: it gets only a share of the contact's limit, so that a stranger at one
// address cannot lock the contact's owner out.
const CODE_LIMITS = {
  address: { name: "codesPerAddress", maxCount: 600, windowSeconds: 600 },
  pair: { name: "codesPerPair", maxCount: 6, windowSeconds: 600 },
  contact: { name: "codesPerContact", maxCount: 24, windowSeconds: 600 },
};

// A resend resets a code's own attempt count, so failures are also limited across codes.
const FAILURE_LIMITS = {
  address: { name: "failuresPerAddress", maxCount: 600, windowSeconds: 600 },
  pair: { name: "failuresPerPair", maxCount: 20, windowSeconds: 86_400 },
  contact: { name: "failuresPerContact", maxCount: 300, windowSeconds: 86_400 },
};

const SMS_PER_ADDRESS: RateLimit = { name: "smsPerAddress", maxCount: 300, windowSeconds: 3600 };

interface SignInAttempt {
  contact: Contact;
  clientAddress: string;
}

/** The contact's counter is last, so that an attempt that another limit refuses does not use it. */
function listCounters(limits: typeof CODE_LIMITS, { contact, clientAddress }: SignInAttempt) {
  return [
    { limit: limits.address, key: clientAddress },
    { limit: limits.pair, key: `${contact.address} ${clientAddress}` },
    { limit: limits.contact, key: contact.address },
  ];
}

export async function limitCodeRequests(
  rateLimiter: RateLimiter,
  attempt: SignInAttempt,
): Promise<void> {
  for (const { limit, key } of listCounters(CODE_LIMITS, attempt)) {
    await rateLimiter.consume(limit, key);
  }
  if (attempt.contact.kind === "phone") {
    await rateLimiter.consume(SMS_PER_ADDRESS, attempt.clientAddress);
  }
}

/** Counts the attempt before `verifyCode` runs, so that concurrent guesses cannot pass the limit. */
export async function limitWrongCodes<Result>(
  rateLimiter: RateLimiter,
  attempt: SignInAttempt,
  verifyCode: () => Promise<Result>,
): Promise<Result> {
  const counters = listCounters(FAILURE_LIMITS, attempt);
  for (const { limit, key } of counters) await rateLimiter.consume(limit, key);
  const result = await verifyCode();
  for (const { limit, key } of counters) await rateLimiter.refund(limit, key);
  return result;
}
