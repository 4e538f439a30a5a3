import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "./logger";

const MAX_BATCH_SIZE = 500;
const RETRY_DELAY_MS = 500;
const BATCH_TIMEOUT_MS = 20_000;

/** A query on a connection that failed silently would otherwise stall the queue for minutes. */
function limitDuration(batch: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new Error("Batch timed out")), BATCH_TIMEOUT_MS);
    void batch.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** Processes distinct items one batch at a time, and retries a batch that fails or times out. */
export class BatchQueue<Item> {
  private readonly items = new Set<Item>();
  private draining: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly logger: Logger,
    private readonly processBatch: (batch: Item[]) => Promise<void>,
  ) {}

  add(item: Item): void {
    this.items.add(item);
    this.draining ??= this.drain();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.draining;
  }

  private async drain() {
    await setImmediate();
    while (this.items.size > 0 && !this.isStopped) {
      const batch = [...this.items].slice(0, MAX_BATCH_SIZE);
      for (const item of batch) this.items.delete(item);
      try {
        await limitDuration(this.processBatch(batch));
      } catch (error) {
        this.logger.warn({ err: error }, "Batch failed and will be retried");
        for (const item of batch) this.items.add(item);
        await sleep(RETRY_DELAY_MS);
      }
    }
    this.draining = null;
  }
}
