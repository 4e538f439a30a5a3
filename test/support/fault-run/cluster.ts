import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import { runQuery } from "../../../dev/database";
import { createTestDatabase } from "../database";
import { startServerProcess } from "../server-process";
import { startSmtpServer } from "../smtp-server";

const PROCESS_COUNT = 2;
const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Server processes on one database of their own, and the faults that a run injects into them. */
export class Cluster {
  /** The processes that accept requests, as a load balancer would list them. */
  servers = [];
  /** Includes the processes that have exited. */
  startedServers = [];

  async start() {
    // Without a template the database starts empty, and the servers migrate it.
    this.database = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE ?? "template0");
    this.smtp = await startSmtpServer();
    for (let index = 0; index < PROCESS_COUNT; index++) await this.addProcess();
  }

  async addProcess() {
    this.latestStartup = startServerProcess({ database: this.database, smtp: this.smtp });
    const server = await this.latestStartup;
    this.servers.push(server);
    this.startedServers.push(server);
  }

  runQuery(text) {
    return runQuery(this.database.url, text);
  }

  /** Kills the oldest process and starts its replacement. */
  async killProcess() {
    const exitCode = await this.servers.shift().stop("SIGKILL");
    assert.equal(exitCode, null, `A server process had already exited with code ${exitCode}`);
    await this.addProcess();
  }

  /** Terminates every connection to this cluster's database. */
  async cutConnections() {
    await this.runQuery(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
  }

  /** A process that has crashed, or has leaked a pooled connection, does not exit with code 0. */
  async assertCleanShutdown() {
    for (const server of this.servers.splice(0)) {
      const timeout = delay(SHUTDOWN_TIMEOUT_MS, "a timeout", { ref: false });
      const result = await Promise.race([server.stop("SIGTERM"), timeout]);
      assert.equal(result, 0, `SIGTERM ended in ${result} instead of exit code 0`);
    }
  }

  /** The errors behind responses with status 500. Each is logged just before its request. */
  listInternalErrors() {
    return this.startedServers.flatMap(({ logLines }) =>
      logLines.filter((_line, index) => logLines[index + 1]?.includes('"status":500')),
    );
  }

  async stop() {
    // A run can fail while a replacement process is still starting.
    await Promise.allSettled([this.latestStartup]);
    await Promise.all(this.startedServers.map((server) => server.stop("SIGKILL")));
    await this.smtp?.stop();
    await this.database?.drop();
  }
}
