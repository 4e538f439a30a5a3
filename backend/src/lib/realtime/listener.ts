import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "pg";
import type { ServerContext } from "../../context";

const QUERY_TIMEOUT_MS = 15_000;
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const RECONNECT_DELAY_MS = 1000;

interface ListenerOptions {
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Called after every reconnection attempt, because PostgreSQL replays no notifications. */
  onNotificationsMissed(): void;
}

/** Holds a LISTEN connection outside the pool, and replaces it whenever it fails. */
export async function startListener(
  { settings, logger }: ServerContext,
  { handlersByChannel, onNotificationsMissed }: ListenerOptions,
): Promise<{ stop(): Promise<void> }> {
  let isStopped = false;

  /** Never rejects: after a failure, `ended` is already resolved. */
  async function connectListener() {
    const client = new Client({
      connectionString: settings.DATABASE_URL,
      application_name: "rotapin-listener",
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const ended = new Promise<void>((resolve) => client.once("end", resolve));
    const handleFailure = (error: unknown) => {
      logger.warn({ err: error }, "LISTEN connection failed");
      return client.end();
    };
    client.on("error", handleFailure);
    client.on("notification", ({ channel, payload = "" }) => handlersByChannel[channel]?.(payload));
    const statements = Object.keys(handlersByChannel).map((channel) => `LISTEN ${channel}`);
    await client
      .connect()
      .then(() => client.query(statements.join(";")))
      .catch(handleFailure);
    // A connection that only receives would never notice a silent network failure.
    const healthCheck = setTimeout(() => {
      client.query("SELECT 1").then(() => healthCheck.refresh(), handleFailure);
    }, HEALTH_CHECK_INTERVAL_MS);
    return { client, ended: ended.then(() => clearTimeout(healthCheck)) };
  }

  let connection = await connectListener();

  async function reconnectUntilStopped() {
    while (!isStopped) {
      await connection.ended;
      await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
      if (isStopped) return;
      connection = await connectListener();
      onNotificationsMissed();
    }
    await connection.client.end();
  }
  void reconnectUntilStopped();

  return {
    async stop() {
      isStopped = true;
      await connection.client.end();
    },
  };
}
