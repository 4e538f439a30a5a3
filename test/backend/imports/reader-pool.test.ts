import { availableParallelism, constants, getPriority } from "node:os";
import path from "node:path";
import { createReaderPool } from "@rotapin/backend/lib/imports/reading/reader-pool";
import { RosterFileError } from "@rotapin/backend/lib/roster/errors";
import { expect, test, vi } from "vitest";

const WORKER_PATH = path.join(
  import.meta.dirname,
  "../../fixtures/imports/scripted-reader-worker.js",
);

async function runCommand(pool, command, signal = new AbortController().signal) {
  const slot = pool.acquireSlot();
  try {
    return await slot.read({ bytes: Buffer.from(command) }, signal);
  } finally {
    slot.release();
  }
}

test("has two slots", () => {
  const pool = createReaderPool(WORKER_PATH);

  expect([1, 2, 3].map(() => pool.acquireSlot() !== null)).toEqual([true, true, false]);
});

test("reads in a low-priority process", async () => {
  const { pid } = await runCommand(createReaderPool(WORKER_PATH), "read");

  expect(getPriority(pid)).toBeGreaterThanOrEqual(constants.priority.PRIORITY_BELOW_NORMAL);
});

test("limits a reader to half of the cores", async () => {
  const { maxThreadCount } = await runCommand(createReaderPool(WORKER_PATH), "read");

  expect(maxThreadCount).toBe(Math.ceil(availableParallelism() / 2));
});

test("reuses its process, also after a rejected file", async () => {
  const pool = createReaderPool(WORKER_PATH);
  const firstResult = await runCommand(pool, "read");

  await expect(runCommand(pool, "reject")).rejects.toBeInstanceOf(RosterFileError);

  expect(await runCommand(pool, "read")).toEqual(firstResult);
});

test("replaces a crashed process", async () => {
  const pool = createReaderPool(WORKER_PATH);

  await expect(runCommand(pool, "crash")).rejects.toMatchObject({
    cause: { message: "Reader exited with 1" },
  });

  expect(await runCommand(pool, "read")).toHaveProperty("pid");
});

test("kills the process when the read is aborted", async () => {
  const pool = createReaderPool(WORKER_PATH);
  const { pid } = await runCommand(pool, "read");

  await expect(runCommand(pool, "hang", AbortSignal.timeout(50))).rejects.toThrow("aborted");

  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow("ESRCH"), { timeout: 20_000 });
});
