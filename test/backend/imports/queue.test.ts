import { once } from "node:events";
import { IMPORT_TIMEOUT_MS } from "@rotapin/backend/lib/imports/limits";
import { RosterFileError } from "@rotapin/backend/lib/roster/errors";
import { MAX_SHIFTS_PER_BATCH } from "@rotapin/core/limits";
import { beforeAll, expect, test } from "vitest";
import { waitForImport } from "../../support/imports";
import { buildRow, createImportTeam, setUpImportServer } from "./support";

const server = setUpImportServer();
let cafe;
beforeAll(async () => void (cafe = await createImportTeam(server)));

const SHEET = { rows: [buildRow("Theo Brask", 0)] };

function crashReader() {
  throw new Error("Reader exited with SIGSEGV");
}

/** A reader response that blocks until `unblock` is called. */
function createBlockedResponse() {
  let unblock;
  const sheet = new Promise((resolve) => (unblock = () => resolve(SHEET)));
  return { respond: () => sheet, unblock };
}

/** The record that a server leaves behind if it is killed `ageMs` after the upload. */
function createAbandonedImport(ageMs) {
  const now = server.clock.now();
  return server.db.importJob.create({
    data: {
      teamId: cafe.team.id,
      uploaderId: cafe.admin.id,
      status: "processing",
      attemptCount: 1,
      upload: Uint8Array.of(1),
      leaseExpiresAt: now,
      createdAt: new Date(now.getTime() - ageMs),
    },
  });
}

test("fails a photo without shifts", async () => {
  expect(await cafe.importSheet([])).toMatchObject({
    status: "failed",
    error: "No shifts were found in it.",
    rows: [],
  });
});

test("reports why the reader rejected a file", async () => {
  const job = await cafe.importSheet(() => {
    throw new RosterFileError("CORRUPT_FILE", "This PDF needs a password.");
  });

  expect(job).toMatchObject({ status: "failed", error: "This PDF needs a password." });
});

test("fails a sheet with too many shifts", async () => {
  const rows = Array(MAX_SHIFTS_PER_BATCH + 1).fill(buildRow("Theo Brask", 0));

  expect((await cafe.importSheet(rows)).error).toContain("more than 5,000 shifts");
});

test("stores text that contains NULs and unpaired surrogates", async () => {
  const job = await cafe.importSheet([
    buildRow("Sam\0 K\ud800", 0, "09:00", "17:00", { roleLabel: "x".repeat(99) }),
  ]);

  expect(job.rows).toMatchObject([{ rawName: "Sam K", roleLabel: "x".repeat(40) }]);
});

test("retries after one reader crash", async () => {
  server.context.rosterReader.responses.push(crashReader);

  expect((await cafe.importSheet(SHEET)).status).toBe("ready");
});

test("fails after two reader crashes", async () => {
  server.context.rosterReader.responses.push(crashReader);

  expect((await cafe.importSheet(crashReader)).error).toContain("on our side");
});

test("resumes an import whose server was killed", async () => {
  server.context.rosterReader.responses.push(SHEET);
  const { id } = await createAbandonedImport(15_000);

  await server.runJob("readImports");

  expect((await waitForImport(cafe.admin, id)).status).toBe("ready");
});

test("stops the reader 60 seconds after the upload", async () => {
  server.context.rosterReader.responses.push(async (_request, signal) => {
    if (!signal.aborted) await once(signal, "abort");
    throw signal.reason;
  });
  const { id } = await createAbandonedImport(IMPORT_TIMEOUT_MS - 2000);

  await server.runJob("readImports");
  server.context.rosterReader.responses.length = 0;

  expect((await waitForImport(cafe.admin, id)).error).toContain("more than a minute");
});

test("reports a timeout while the reader is still busy", async () => {
  const { respond, unblock } = createBlockedResponse();
  const { id } = await cafe.uploadSheet(respond);
  await expect.poll(() => server.context.rosterReader.responses).toEqual([]);

  server.clock.advance(IMPORT_TIMEOUT_MS);
  const job = await cafe.admin.get(`/imports/${id}`);
  unblock();

  expect(job.status).toBe("failed");
});

test("works through a backlog in two worker slots", async () => {
  const { respond, unblock } = createBlockedResponse();
  const uploads = [];
  for (let count = 0; count < 10; count++) uploads.push(await cafe.uploadSheet(respond));
  const listDueJobs = () =>
    server.db
      .$queryRaw`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'readImports' AND run_at <= now()`;

  await expect.poll(listDueJobs).toHaveLength(2);
  unblock();

  for (const { id } of uploads) expect((await waitForImport(cafe.admin, id)).status).toBe("ready");
});
