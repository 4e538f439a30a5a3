import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import { OPERATIONS } from "./operations";
import { retryUntilSuccess } from "./polling";

const MAX_THINK_TIME_MS = 200;

const WEIGHTED_NAMES = Object.entries(OPERATIONS).flatMap(([name, { weight }]) =>
  Array(weight).fill(name),
);

/** Clients that each perform random operations, one at a time. */
export class Workload {
  /** By operation name. */
  acknowledgedWrites = Object.fromEntries(Object.keys(OPERATIONS).map((name) => [name, []]));
  writeCount = 0;

  /** `workers` pairs each client with the source of its choices: `{ client, random }`. */
  constructor(workers, signal) {
    Object.assign(this, { workers, signal });
  }

  /** Runs every client while `action` runs, and then lets each finish its current operation. */
  async runDuring(action) {
    this.isRunning = true;
    await Promise.all([
      action().finally(() => (this.isRunning = false)),
      ...this.workers.map((worker) => this.runWorker(worker)),
    ]);
  }

  async runWorker({ client, random }) {
    while (this.isRunning) {
      await delay(random.nextInteger(0, MAX_THINK_TIME_MS), undefined, { signal: this.signal });
      if (!Object.keys(client.reads).every((readName) => client.getCached(readName))) continue;
      const name = random.pickItem(WEIGHTED_NAMES);
      const write = await OPERATIONS[name].run(client, random);
      if (!write) continue;
      this.acknowledgedWrites[name].push(write);
      this.writeCount += 1;
    }
  }

  /** Pacing by writes instead of time gives a slow machine the same coverage as a fast one. */
  waitForWrites(count) {
    const targetCount = this.writeCount + count;
    return retryUntilSuccess(
      () =>
        assert(
          this.writeCount >= targetCount,
          `Writes stalled at ${this.writeCount} of ${targetCount}`,
        ),
      this.signal,
    );
  }

  async waitForEveryOperation() {
    for (const [name, writes] of Object.entries(this.acknowledgedWrites)) {
      await retryUntilSuccess(() => assert(writes.length > 0, `No ${name} succeeded`), this.signal);
    }
  }
}
