import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

// Debian and Ubuntu accept the current user without a password only on the Unix socket.
const SOCKET_DIRECTORY = "/var/run/postgresql";

/** `DATABASE_URL` or, if it is not set, `databaseName` on the local server as the current user. */
export function getDatabaseUrl(databaseName: string): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const user = encodeURIComponent(userInfo().username);
  const query = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIRECTORY}` : "";
  return `postgresql://${user}@localhost/${databaseName}${query}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

const UNKNOWN_DATABASE_SQLSTATE = "3D000";

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, "SELECT 1");
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runQuery(
      replaceDatabaseName(databaseUrl, "postgres"),
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}
