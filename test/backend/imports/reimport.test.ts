import { beforeEach, expect, test } from "vitest";
import { buildInterval, createShift, listShifts } from "../../support/factories";
import { publishReviewed } from "../../support/imports";
import { requestCover } from "../../support/swap-factories";
import {
  buildResolutionEdit,
  buildRow,
  buildUnreadCell,
  createImportTeam,
  getCounts,
  getSheetDate,
  setUpImportServer,
} from "./support";

const SHEET = [buildRow("Theo Brask", 0), buildRow("Theo Brask", 1), buildRow("Sana Khan", 2)];
const SHEET_WITHOUT_FIRST_ROW = SHEET.slice(1);
const CORRECTED_SHEET = [buildRow("Theo Brask", 0, "10:00", "18:00"), ...SHEET_WITHOUT_FIRST_ROW];
const REASSIGNED_SHEET = [buildRow("Sana Khan", 0), ...SHEET_WITHOUT_FIRST_ROW];

const server = setUpImportServer();
let cafe, admin, theo, sana, firstShift;
beforeEach(async () => {
  cafe = await createImportTeam(server);
  admin = cafe.admin;
  [theo, sana] = cafe.members;
  await cafe.publishSheet(SHEET);
  [firstShift] = await listShifts(admin, cafe.team);
});

const getFirstShift = () => admin.get(`/shifts/${firstShift.id}`);
const getFirstDayInterval = (start, end) => buildInterval(cafe.team, getSheetDate(0), start, end);

async function coverFirstShift(part?) {
  const request = await requestCover(theo, firstShift, { part });
  await sana.post(`/swaps/${request.id}/offer`);
}

async function expectNoChange(sheet) {
  const getState = () =>
    Promise.all([listShifts(admin, cafe.team), theo.get("/alerts"), sana.get("/alerts")]);
  const stateBefore = await getState();
  await cafe.publishSheet(sheet);
  expect(await getState()).toEqual(stateBefore);
}

test("the same sheet changes nothing and alerts no one", async () => {
  await expectNoChange(SHEET);
});

test("the same sheet keeps a cover", async () => {
  await coverFirstShift();

  await expectNoChange(SHEET);
});

test("the same sheet keeps both parts of a partial cover", async () => {
  await coverFirstShift(getFirstDayInterval("13:00", "17:00"));

  await expectNoChange(SHEET);
});

test("the same sheet keeps a deletion", async () => {
  await admin.delete(`/shifts/${firstShift.id}?version=1`);

  await expectNoChange(SHEET);
});

test("the same sheet keeps the shifts of a member who changed their name", async () => {
  await theo.patch("/me", { displayName: "Teddy" });

  await expectNoChange(SHEET);
});

test("the same sheet does not double the shifts of a member who left", async () => {
  await admin.delete(`/teams/${cafe.team.id}/members/${theo.id}`);

  await expectNoChange(SHEET);
});

test("a row that equals a manual shift does not double it", async () => {
  await createShift(admin, cafe.team, { assignee: sana, date: getSheetDate(4), roleLabel: "Bar" });

  await expectNoChange([...SHEET, buildRow("Sana Khan", 4)]);
});

test("an unread cell is no evidence of a removal", async () => {
  await expectNoChange({
    rows: SHEET_WITHOUT_FIRST_ROW,
    unreadCells: [buildUnreadCell("Theo Brask", 0, "illegible")],
  });
});

test("a sheet leaves other people's shifts alone", async () => {
  await expectNoChange([buildRow("Sana Khan", 2)]);
});

test("a corrected time keeps the shift's identity and history", async () => {
  const { publishedCounts } = await cafe.publishSheet(CORRECTED_SHEET);

  expect(publishedCounts).toEqual({ added: 0, changed: 1, removed: 0, unchanged: 2, kept: 0 });
  expect(await admin.get(`/shifts/${firstShift.id}/changes`)).toMatchObject([
    { kind: "edited", cause: "import", after: getFirstDayInterval("10:00", "18:00") },
    { kind: "created" },
  ]);
});

test("a corrected time applies to whoever covers the shift", async () => {
  await coverFirstShift();

  await cafe.publishSheet(CORRECTED_SHEET);

  expect(await getFirstShift()).toMatchObject({
    assigneeId: sana.id,
    ...getFirstDayInterval("10:00", "18:00"),
  });
});

test("an admin can override a cover", async () => {
  await coverFirstShift();
  const job = await cafe.importSheet(SHEET);

  await publishReviewed(
    admin,
    await cafe.editReview(job, buildResolutionEdit(job.review.comparisons[0], "sheet")),
  );

  expect((await getFirstShift()).assigneeId).toBe(theo.id);
});

test("an admin can restore a deleted shift", async () => {
  await admin.delete(`/shifts/${firstShift.id}?version=1`);
  const job = await cafe.importSheet(SHEET);

  await publishReviewed(
    admin,
    await cafe.editReview(job, buildResolutionEdit(job.review.comparisons[0], "sheet")),
  );

  expect((await getFirstShift()).deletedAt).toBeNull();
});

test("an override expires when the shift changes again", async () => {
  const job = await cafe.importSheet(CORRECTED_SHEET);
  await cafe.editReview(job, buildResolutionEdit(job.review.comparisons[0], "sheet"));
  await coverFirstShift();

  await admin.post(`/imports/${job.id}/publish`);

  expect((await getFirstShift()).assigneeId).toBe(sana.id);
});

test("a confirmed review removes the shifts of a person whose row is now empty", async () => {
  await cafe.publishSheet({ rows: [buildRow("Sana Khan", 2)], names: ["Theo Brask"] });

  expect(await cafe.describeSchedule()).toEqual(["Sana Khan 2 09:00-17:00"]);
});

test("a publish without a fingerprint removes nothing", async () => {
  const job = await cafe.importSheet(SHEET_WITHOUT_FIRST_ROW);

  await admin.post(`/imports/${job.id}/publish`);

  expect(getCounts(job)).toEqual({ unchanged: 2, removed: 1 });
  expect((await getFirstShift()).deletedAt).toBeNull();
});

test("a publish is refused if it would remove a shift that the review did not show", async () => {
  const job = await cafe.importSheet(SHEET_WITHOUT_FIRST_ROW);
  await cafe.publishSheet([...SHEET, buildRow("Sana Khan", 5)]);

  await expect(publishReviewed(admin, job)).rejects.toThrow("REVIEW_OUTDATED");

  expect(await cafe.describeSchedule()).toHaveLength(4);
});

test("a removed shift is added again when a later sheet lists it", async () => {
  await cafe.publishSheet(SHEET_WITHOUT_FIRST_ROW);

  expect(getCounts(await cafe.importSheet(SHEET))).toEqual({ added: 1, unchanged: 2 });
});

test("a declined removal is not proposed again", async () => {
  const job = await cafe.importSheet(SHEET_WITHOUT_FIRST_ROW);
  await publishReviewed(
    admin,
    await cafe.editReview(job, buildResolutionEdit(job.review.comparisons.at(-1), "app")),
  );

  expect(getCounts(await cafe.importSheet(SHEET_WITHOUT_FIRST_ROW))).toEqual({
    kept: 1,
    unchanged: 2,
  });
});

test("an admin can remove a covered part whose taker is not on the sheet", async () => {
  await coverFirstShift(getFirstDayInterval("13:00", "17:00"));
  const job = await cafe.importSheet(SHEET.slice(0, 2));
  const [remainder, , part] = job.review.comparisons;
  expect(part).toMatchObject({ outcome: "kept", shift: { memberId: sana.id, start: "13:00" } });

  await cafe.editReview(job, buildResolutionEdit(remainder, "sheet"));
  await publishReviewed(admin, await cafe.editReview(job, buildResolutionEdit(part, "sheet")));

  expect(await cafe.describeSchedule()).toEqual([
    "Sana Khan 2 09:00-17:00",
    "Theo Brask 0 09:00-17:00",
    "Theo Brask 1 09:00-17:00",
  ]);
});

test("a review shows a covered part that starts after the sheet's last date", async () => {
  const sheet = [buildRow("Theo Brask", 6, "22:00", "06:00")];
  await cafe.publishSheet(sheet);
  const part = buildInterval(cafe.team, getSheetDate(7), "03:00", "06:00");
  const request = await requestCover(theo, (await listShifts(admin, cafe.team)).at(-1), { part });
  await sana.post(`/swaps/${request.id}/offer`);

  expect(getCounts(await cafe.importSheet(sheet))).toEqual({ kept: 2 });
});

test("a corrected person keeps the shift's identity and notes", async () => {
  await admin.patch(`/shifts/${firstShift.id}`, { version: 1, notes: "Bring keys" });

  const { publishedCounts } = await cafe.publishSheet(REASSIGNED_SHEET);

  expect(publishedCounts).toMatchObject({ added: 0, changed: 1, removed: 0 });
  expect(await getFirstShift()).toMatchObject({ assigneeId: sana.id, notes: "Bring keys" });
});

test("a publish without a fingerprint adds a shift instead of reassigning one", async () => {
  const job = await cafe.importSheet(REASSIGNED_SHEET);

  const { publishedCounts } = await admin.post(`/imports/${job.id}/publish`);

  expect(publishedCounts).toMatchObject({ added: 1, changed: 0, removed: 0 });
  expect(await getFirstShift()).toMatchObject({ assigneeId: theo.id, deletedAt: null });
});
