import { UnavailableError } from "../errors";

const MAX_WAIT_MS = 30_000;

/**
 * Operations that need the same row lock wait here, in order, before they take a connection.
 * Waiting in PostgreSQL instead would let one busy team occupy the whole pool.
 */
export class LockQueue {
  private readonly tailsByKey = new Map<string, Promise<unknown>>();

  async runExclusively<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const enqueuedAt = performance.now();
    const tail = Promise.allSettled([this.tailsByKey.get(key)]).then(() => {
      // The client has timed out by now, so skipping its operation clears a backlog.
      if (performance.now() - enqueuedAt > MAX_WAIT_MS) throw new UnavailableError();
      return operation();
    });
    this.tailsByKey.set(key, tail);
    try {
      return await tail;
    } finally {
      if (this.tailsByKey.get(key) === tail) this.tailsByKey.delete(key);
    }
  }
}
