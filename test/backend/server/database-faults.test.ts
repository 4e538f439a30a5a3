import { readFile } from "node:fs/promises";
import { createDatabase } from "@rotapin/backend/lib/database/client";
import { isTransientDatabaseError } from "@rotapin/backend/lib/database/transient-errors";
import { Client } from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { runQuery } from "../../../dev/database";
import { createShift, createTeam } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

// More than the connection pool holds.
const WRITE_COUNT = 12;
const BLOCKED_BACKENDS = `pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

const server = setUpTestServer();

/** Runs `statement` in a transaction that stays open until the returned client ends. */
async function holdLock(statement) {
  const client = new Client(server.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; ${statement}`);
  return client;
}

const lockTeam = ({ id }) => holdLock(`SELECT FROM "Team" WHERE id = '${id}' FOR UPDATE`);

/** Polls until a backend waits for a lock, and evaluates `expression` for it. */
function waitForBlockedBackend(expression = "pid") {
  const query = `SELECT ${expression} FROM ${BLOCKED_BACKENDS}`;
  return expect.poll(() => runQuery(server.database.url, query)).not.toEqual([]);
}

const terminateBlockedBackend = () => waitForBlockedBackend("pg_terminate_backend(pid)");

test("a connection that is lost during a transaction is released from the pool", async () => {
  const { team, admin } = await createTeam(server);
  const lockHolder = await lockTeam(team);
  for (let index = 0; index < WRITE_COUNT; index++) {
    const response = admin.request("PATCH", `/teams/${team.id}`, { name: "Renamed" });
    await terminateBlockedBackend();
    expect((await response).status).toBe(503);
  }
  await lockHolder.end();

  expect(await createShift(admin, team)).toMatchObject({ version: 1 });
});

test("a query that gets no answer ends in a transient error", async () => {
  const { db, pool } = createDatabase(server.database.url, server.context.logger, 500);
  onTestFinished(() => pool.end());

  const transaction = db.$transaction((client) => client.$executeRaw`SELECT pg_sleep(600)`);

  await expect(transaction).rejects.toSatisfy(isTransientDatabaseError);
  expect(pool.totalCount).toBe(0);
});

test("a missing Unix socket is a transient error", async () => {
  const databaseUrl = `postgresql://localhost/rotapin?host=${import.meta.dirname}`;
  const { db, pool } = createDatabase(databaseUrl, server.context.logger);
  onTestFinished(() => pool.end());

  await expect(db.user.count()).rejects.toSatisfy(isTransientDatabaseError);
});

test("a missing file is not a transient error", async () => {
  await expect(readFile("missing-file")).rejects.not.toSatisfy(isTransientDatabaseError);
});

test("a deadlock is a transient error", async () => {
  const lockedKeys = [];
  async function lockInOrder(firstKey, secondKey) {
    await server.db.$transaction(async (client) => {
      await client.$executeRaw`SELECT pg_advisory_xact_lock(${firstKey}::int)`;
      lockedKeys.push(firstKey);
      await vi.waitUntil(() => lockedKeys.length === 2, { timeout: 30_000 });
      await client.$executeRaw`SELECT pg_advisory_xact_lock(${secondKey}::int)`;
    });
  }

  await expect(Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).rejects.toSatisfy(
    isTransientDatabaseError,
  );
});

test("writes that wait for one team's lock do not block another team", async () => {
  const [busy, other] = [await createTeam(server), await createTeam(server)];
  const lockHolder = await lockTeam(busy.team);
  const writes = Array.from({ length: 2 * WRITE_COUNT }, () => createShift(busy.admin, busy.team));
  await waitForBlockedBackend();

  expect(await createShift(other.admin, other.team)).toMatchObject({ version: 1 });

  await lockHolder.end();
  expect(await Promise.all(writes)).toHaveLength(2 * WRITE_COUNT);
});

test("jobs still run after the connection is lost while a job's result is recorded", async () => {
  const queryDatabase = (text) => runQuery(server.database.url, text);
  const addJob = () =>
    queryDatabase(`SELECT id FROM graphile_worker.add_job('pruneExpiredRecords')`);
  // The job blocks on this table, which leaves time to lock the job queue.
  const tableLockHolder = await holdLock(`LOCK "SmsCode"`);
  await addJob();
  await waitForBlockedBackend();
  const jobsLockHolder = await holdLock("LOCK graphile_worker.jobs IN SHARE MODE");
  await tableLockHolder.end();

  const terminateCompletion = `SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}
    AND query ILIKE '%delete from%graphile_worker%'`;
  await expect.poll(() => queryDatabase(terminateCompletion)).not.toEqual([]);
  await jobsLockHolder.end();

  const [{ id }] = await addJob();
  await expect
    .poll(() => queryDatabase(`SELECT FROM graphile_worker.jobs WHERE id = ${id}`))
    .toEqual([]);
});
