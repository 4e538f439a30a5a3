import type { Connection } from "./connection";
import type { ConnectionRegistry } from "./registry";

const TICK_MS = 1000;
const TICKS_PER_ROUND = 30;

/** Session ids are random, so their first digits spread connections evenly over a round. */
function getTickIndex({ session }: Connection): number {
  return parseInt(session.sessionId.slice(0, 4), 16) % TICKS_PER_ROUND;
}

/**
 * Pings every connection once a round, a share of them on each tick. It also refreshes them, which
 * closes expired sessions and bounds the effect of a lost notification.
 */
export function startHeartbeat(registry: ConnectionRegistry): { stop(): void } {
  let tickIndex = 0;
  let roundConnections: Connection[][] = [];
  const timer = setInterval(() => {
    if (tickIndex === 0) {
      roundConnections = [];
      for (const connection of registry.listAll()) {
        (roundConnections[getTickIndex(connection)] ??= []).push(connection);
      }
    }
    const dueConnections = roundConnections[tickIndex]?.filter(({ isOpen }) => isOpen) ?? [];
    for (const connection of dueConnections) connection.checkLiveness();
    registry.refresh(dueConnections);
    tickIndex = (tickIndex + 1) % TICKS_PER_ROUND;
  }, TICK_MS);
  return { stop: () => clearInterval(timer) };
}
