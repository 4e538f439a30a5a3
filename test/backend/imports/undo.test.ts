import { beforeEach, expect, test } from "vitest";
import { listShifts } from "../../support/factories";
import { publishReviewed } from "../../support/imports";
import { buildRow, createImportTeam, getCounts, getSheetDate, setUpImportServer } from "./support";

const SHEET = [buildRow("Theo Brask", 0), buildRow("Theo Brask", 1)];
const CORRECTED_SHEET = [buildRow("Theo Brask", 0, "10:00"), buildRow("Theo Brask", 2)];

const server = setUpImportServer();
let cafe, firstJob;
beforeEach(async () => {
  cafe = await createImportTeam(server, ["Theo Brask"]);
  firstJob = await cafe.publishSheet(SHEET);
});

const undoImport = (job) => cafe.admin.post(`/imports/${job.id}/undo`);

test("reverts additions, changes and removals", async () => {
  const scheduleBefore = await cafe.describeSchedule();

  const result = await undoImport(await cafe.publishSheet(CORRECTED_SHEET));

  expect(result).toEqual({ revertedCount: 3, skippedShifts: [] });
  expect(await cafe.describeSchedule()).toEqual(scheduleBefore);
});

test("lists and keeps the shifts that changed since", async () => {
  const [shift] = await listShifts(cafe.admin, cafe.team);
  await cafe.admin.patch(`/shifts/${shift.id}`, { version: 1, notes: "Bring keys" });

  expect(await undoImport(firstJob)).toMatchObject({
    revertedCount: 1,
    skippedShifts: [{ id: shift.id }],
  });
  expect(await cafe.describeSchedule()).toEqual(["Theo Brask 0 09:00-17:00"]);
});

test("returns the import to review, with the comparison it had before", async () => {
  const job = await cafe.publishSheet(CORRECTED_SHEET);

  await undoImport(job);

  expect(getCounts(await cafe.admin.get(`/imports/${job.id}`))).toEqual({
    added: 1,
    changed: 1,
    removed: 1,
  });
});

test("undoes successive imports in turn", async () => {
  await undoImport(await cafe.publishSheet(CORRECTED_SHEET));
  await undoImport(firstJob);

  expect(await cafe.describeSchedule()).toEqual([]);
});

test("restores a former member's removed shift as unassigned", async () => {
  const job = await cafe.publishSheet(SHEET.slice(1));
  await cafe.admin.delete(`/teams/${cafe.team.id}/members/${cafe.members[0].id}`);

  await undoImport(job);

  expect(await cafe.describeSchedule()).toEqual(["() 0 09:00-17:00", "() 1 09:00-17:00"]);
});

test("refuses a second undo", async () => {
  await undoImport(firstJob);

  await expect(undoImport(firstJob)).rejects.toThrow("NOT_PUBLISHED");
});

test("refuses to delete shifts that a later sheet still lists", async () => {
  await cafe.publishSheet([...SHEET, buildRow("Theo Brask", 2)]);

  await expect(undoImport(firstJob)).rejects.toThrow("IMPORT_SUPERSEDED");

  expect(await cafe.describeSchedule()).toHaveLength(3);
});

test("refuses to restore a shift that a later sheet added again", async () => {
  const job = await cafe.publishSheet(SHEET.slice(1));
  await cafe.publishSheet(SHEET);

  await expect(undoImport(job)).rejects.toThrow("IMPORT_SUPERSEDED");
});

test("orders imports by publication, not by upload", async () => {
  const earlierUpload = await cafe.importSheet(CORRECTED_SHEET);
  const laterUpload = await cafe.publishSheet(CORRECTED_SHEET);
  await publishReviewed(cafe.admin, await cafe.admin.get(`/imports/${earlierUpload.id}`));

  await expect(undoImport(laterUpload)).rejects.toThrow("IMPORT_SUPERSEDED");
});

test.each([
  ["people", [buildRow("Maya Okoro", 0)]],
  ["dates", { firstDate: getSheetDate(7), rows: [buildRow("Theo Brask", 7)] }],
])("is not blocked by a later sheet of other %s", async (_difference, sheet) => {
  await cafe.publishSheet(sheet);

  expect(await undoImport(firstJob)).toEqual({ revertedCount: 2, skippedShifts: [] });
});

test("restores wall-clock times after the team's time zone has changed", async () => {
  const scheduleBefore = await cafe.describeSchedule();
  const job = await cafe.publishSheet(CORRECTED_SHEET);
  cafe.team.timezone = "America/New_York";
  await cafe.admin.patch(`/teams/${cafe.team.id}`, { timezone: cafe.team.timezone });
  await undoImport(job);

  expect(await cafe.describeSchedule()).toEqual(scheduleBefore);
});
