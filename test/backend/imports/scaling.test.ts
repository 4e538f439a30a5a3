import { Client } from "pg";
import { expect, test, vi } from "vitest";
import { publishReviewed } from "../../support/imports";
import { buildRow, createImportTeam, setUpImportServer } from "./support";

const server = setUpImportServer();

const getSql = ([query]) => query.text ?? query;

/** Counts the statements of the publishing transaction, which background jobs cannot affect. */
async function countPublishQueries(rowCount) {
  const { admin, importSheet } = await createImportTeam(server);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    buildRow(index % 10 === 0 ? "Theo Brask" : `Agency ${index % 10}`, Math.floor(index / 10)),
  );
  const job = await importSheet(rows);

  const querySpy = vi.spyOn(Client.prototype, "query");
  const { publishedCounts } = await publishReviewed(admin, job);
  const { calls, contexts } = querySpy.mock;
  const insertIndex = calls.findIndex((call) =>
    getSql(call).includes('INSERT INTO "ImportedShift"'),
  );
  const statements = calls
    .filter((_call, index) => contexts[index] === contexts[insertIndex])
    .map(getSql);
  querySpy.mockRestore();

  expect(publishedCounts.added).toBe(rowCount);
  const position = statements.indexOf(getSql(calls[insertIndex]));
  return statements.indexOf("COMMIT", position) - statements.lastIndexOf("BEGIN", position);
}

test("publishes 2,000 rows in as many queries as 200", async () => {
  const queryCount = await countPublishQueries(200);

  expect(queryCount).toBeGreaterThan(5);
  expect(await countPublishQueries(2000)).toBe(queryCount);
});
