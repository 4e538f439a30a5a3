import { expect, test } from "vitest";
import { publishReviewed } from "../../support/imports";
import { countShiftWriteQueries } from "../../support/query-count";
import { buildRow, createImportTeam, setUpImportServer } from "./support";

const server = setUpImportServer();

async function countPublishQueries(rowCount) {
  const { admin, importSheet } = await createImportTeam(server);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    buildRow(index % 10 === 0 ? "Theo Brask" : `Agency ${index % 10}`, Math.floor(index / 10)),
  );
  const job = await importSheet(rows);

  return countShiftWriteQueries(async () => {
    expect((await publishReviewed(admin, job)).publishedCounts.added).toBe(rowCount);
  });
}

test("publishes 2,000 rows in as many queries as 200", async () => {
  const queryCount = await countPublishQueries(200);

  expect(queryCount).toBeGreaterThan(5);
  expect(await countPublishQueries(2000)).toBe(queryCount);
});
