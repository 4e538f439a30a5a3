import path from "node:path";
import { createReaderPool, type RosterReader } from "./lib/imports/reading/reader-pool";
import { createLogger, type Logger } from "./lib/logger";
import type { Mailer } from "./lib/mail/mailer";
import type { SmsSender } from "./lib/sms/sms-sender";

export interface Clock {
  now(): Date;
}

/** The dependencies that an entry point passes to the server. */
export interface Services {
  mailer: Mailer;
  /** Null when no gateway is configured, which disables sign-in by phone. */
  smsSender: SmsSender | null;
  clock: Clock;
  logger: Logger;
  rosterReader: RosterReader;
}

// The worker is a sibling of this module, both as TypeScript source and in the bundle.
const READER_WORKER_PATH = path.join(
  import.meta.dirname,
  `reader-worker${path.extname(import.meta.filename)}`,
);

export function createServices(senders: Pick<Services, "mailer" | "smsSender">): Services {
  return {
    ...senders,
    clock: { now: () => new Date() },
    logger: createLogger(),
    rosterReader: createReaderPool(READER_WORKER_PATH),
  };
}
