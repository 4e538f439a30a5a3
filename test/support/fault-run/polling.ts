import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
// Longer than the slowest recovery: an import that waits for its own time limit.
const POLL_TIMEOUT_MS = 90_000;

/** Repeats `attempt` until it does not throw, and resolves to its result. */
export async function retryUntilSuccess(attempt, signal?) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS, undefined, { signal });
    }
  }
}
