import { Socket } from "node:net";
import { Pool, type QueryResultRow } from "pg";
import { PrismaClient, type Prisma } from "../../generated/prisma/client";
import type { Logger } from "../logger";
import { ReleasingPgAdapter } from "./adapter";

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 15_000;
const TRANSACTION_TIMEOUT_MS = 60_000;
const SOCKET_TIMEOUT_MS = 2 * TRANSACTION_TIMEOUT_MS;

export type Database = PrismaClient;

/** The client or an open transaction. */
export type DatabaseClient = Prisma.TransactionClient;

/**
 * After a failover that resets no connections, TCP would wait a quarter of an hour or more. pg's
 * `query_timeout` does not help: it leaves the connection in the pool with its transaction open.
 */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  socketTimeoutMs = SOCKET_TIMEOUT_MS,
): { db: Database; pool: Pool } {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(socketTimeoutMs),
    // Prisma's adapter assumes a UTC session; in any other zone every instant would be offset.
    // The idle timeout releases a team's lock if this host disappears mid-transaction.
    onConnect: (client) =>
      client.query(
        `SET TIME ZONE 'UTC'; SET idle_in_transaction_session_timeout = ${TRANSACTION_TIMEOUT_MS}`,
      ),
  });
  // Without listeners, a dropped connection raises an unhandled "error" event and ends the process.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection was lost"));
  });
  pool.on("error", (error) => logger.debug({ err: error }, "Idle connection left the pool"));

  const db = new PrismaClient({
    adapter: new ReleasingPgAdapter(pool),
    errorFormat: "minimal",
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });
  return { db, pool };
}

/** Runs `sql` as a prepared statement. Each `name` must always be used with the same SQL text. */
export async function queryPrepared<Row extends QueryResultRow>(
  pool: Pool,
  name: string,
  sql: Prisma.Sql,
): Promise<Row[]> {
  const result = await pool.query<Row>({ name, text: sql.text, values: sql.values });
  return result.rows;
}
