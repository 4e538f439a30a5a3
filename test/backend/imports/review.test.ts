import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createUser, listShifts } from "../../support/factories";
import { publishReviewed } from "../../support/imports";
import {
  buildRow,
  buildRowEdit,
  buildUnreadCell,
  createImportTeam,
  getCounts,
  getSheetDate,
  setUpImportServer,
} from "./support";

const server = setUpImportServer();
let cafe;
beforeEach(async () => void (cafe = await createImportTeam(server, ["Theo Brask"])));

const UNCERTAIN_ROW = buildRow("Theo Brask", 0, "06:00", "11:00", {
  confidence: 0.5,
  uncertainty: {
    reason: "ambiguousMeridiem",
    alternatives: [{ date: getSheetDate(0), start: "18:00", end: "23:00" }],
  },
});
const EVENING = { start: "18:00", end: "23:00" };

const requestPublish = (job) => cafe.admin.request("POST", `/imports/${job.id}/publish`);

test("publishes an import once, also when two requests race", async () => {
  const job = await cafe.importSheet([buildRow("Theo Brask", 0, "22:00", "06:00")]);

  const responses = await Promise.all([requestPublish(job), requestPublish(job)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await cafe.describeSchedule()).toEqual(["Theo Brask 0 22:00-06:00"]);
});

test("refuses to publish a failed import", async () => {
  expect((await requestPublish(await cafe.importSheet([]))).status).toBe(409);
});

test("publishes edited and added rows, and no deleted row", async () => {
  const job = await cafe.importSheet([UNCERTAIN_ROW, buildRow("Theo Brask", 1)]);

  await cafe.editReview(job, buildRowEdit(job.rows[0], EVENING));
  await cafe.editReview(job, { type: "setRowDeleted", rowId: job.rows[1].id, isDeleted: true });
  await cafe.editReview(
    job,
    buildRowEdit({ ...buildRow("", 2), id: randomUUID() }, { memberId: cafe.admin.id }),
  );
  await requestPublish(job);

  expect(await cafe.describeSchedule()).toEqual([
    "Maya Okoro 2 09:00-17:00",
    "Theo Brask 0 18:00-23:00",
  ]);
});

test("refuses to give a row to someone outside the team", async () => {
  const job = await cafe.importSheet([UNCERTAIN_ROW]);
  const edit = buildRowEdit(job.rows[0], { memberId: (await createUser(server)).id });

  expect((await cafe.admin.request("PATCH", `/imports/${job.id}`, edit)).status).toBe(404);
});

test("lists an unfinished review until it is discarded", async () => {
  const { id } = await cafe.importSheet([UNCERTAIN_ROW]);
  const listImports = () => cafe.admin.get(`/teams/${cafe.team.id}/imports`);
  expect(await listImports()).toMatchObject([
    { id, status: "ready", firstDate: getSheetDate(0), lastDate: getSheetDate(6) },
  ]);

  await cafe.admin.delete(`/imports/${id}`);

  expect(await listImports()).toEqual([]);
});

test("moves every row, alternative and unread cell with the week", async () => {
  const job = await cafe.importSheet({
    rows: [UNCERTAIN_ROW],
    unreadCells: [buildUnreadCell("Theo Brask", 3, "illegible")],
  });

  const { rows, review } = await cafe.editReview(job, {
    type: "moveDates",
    firstDate: getSheetDate(7),
  });

  expect(rows).toMatchObject([
    { date: getSheetDate(7), uncertainty: { alternatives: [{ date: getSheetDate(7) }] } },
  ]);
  expect(review.unreadCells).toMatchObject([{ date: getSheetDate(10) }]);
});

test("refuses to move the week past the supported years", async () => {
  const job = await cafe.importSheet([UNCERTAIN_ROW]);
  const edit = { type: "moveDates", firstDate: "2099-12-30" };

  expect((await cafe.admin.request("PATCH", `/imports/${job.id}`, edit)).status).toBe(400);
});

test("keeps only the admin's own row, without touching anyone else's shifts", async () => {
  await cafe.publishSheet([buildRow("Theo Brask", 0)]);
  const job = await cafe.importSheet([
    buildRow("Maya Okoro", 1),
    buildRow("Theo Brask", 1, "09:00", null),
  ]);

  await publishReviewed(
    cafe.admin,
    await cafe.editReview(job, { type: "keepOnlyMember", memberId: cafe.admin.id }),
  );

  expect(await cafe.describeSchedule()).toEqual([
    "Maya Okoro 1 09:00-17:00",
    "Theo Brask 0 09:00-17:00",
  ]);
});

test("names the rows without an end and publishes nothing", async () => {
  const job = await cafe.importSheet([
    buildRow("Maya Okoro", 0),
    buildRow("Theo Brask", 1, "17:00", null),
  ]);

  const { status, error } = await requestPublish(job);

  expect(status).toBe(422);
  expect(error).toMatchObject({
    message: expect.stringContaining("Theo Brask"),
    details: { rowIds: [job.rows[1].id] },
  });
  expect(await cafe.describeSchedule()).toEqual([]);
});

test("publishes equal times as 24 hours only once confirmed", async () => {
  const job = await cafe.importSheet({
    firstDate: "2027-06-07",
    rows: [buildRow("Theo Brask", 0, "08:00", "08:00", { date: "2027-06-07" })],
  });
  expect((await requestPublish(job)).status).toBe(422);

  await cafe.editReview(job, buildRowEdit(job.rows[0]));

  expect((await requestPublish(job)).status).toBe(200);
});

test("moves a time that a clock change skips forward, and flags it", async () => {
  const sheet = {
    firstDate: "2027-03-22",
    rows: [buildRow("Theo Brask", 0, "01:30", "09:00", { date: "2027-03-28" })],
  };

  const { rows } = await cafe.publishSheet(sheet);

  expect(rows).toMatchObject([
    { start: "02:30", confidence: 0.5, uncertainty: { reason: "clockChange" } },
  ]);
  expect(await listShifts(cafe.admin, cafe.team, "2027-03-22")).toMatchObject([
    { start: "2027-03-28T01:30:00.000Z" },
  ]);
  expect(getCounts(await cafe.importSheet(sheet))).toEqual({ unchanged: 1 });
});

test("turns an unread cell into a row", async () => {
  const job = await cafe.importSheet({
    rows: [UNCERTAIN_ROW],
    unreadCells: [buildUnreadCell("Theo Brask", 3, "illegible", "9~5")],
  });

  const { rows, review } = await cafe.editReview(
    job,
    buildRowEdit(job.review.unreadCells[0], EVENING),
  );

  expect(review.unreadCells).toEqual([]);
  expect(rows[1]).toMatchObject({ ...EVENING, rawText: "9~5", matchedUserId: cafe.members[0].id });
});

test("repeats corrections and deletions when the same sheet is read again", async () => {
  const sheet = [UNCERTAIN_ROW, buildRow("Theo Brask", 1)];
  const job = await cafe.importSheet(sheet);
  await cafe.editReview(job, buildRowEdit(job.rows[0], EVENING));
  await cafe.editReview(job, { type: "setRowDeleted", rowId: job.rows[1].id, isDeleted: true });
  await requestPublish(job);

  const secondJob = await cafe.importSheet(sheet);

  expect(secondJob.rows).toMatchObject([{ ...EVENING, uncertainty: null }]);
  expect(secondJob.review.deletedCells).toHaveLength(1);
  expect(getCounts(secondJob)).toEqual({ unchanged: 1 });
});

test("trusts a confident reading over an earlier correction of an uncertain one", async () => {
  const job = await cafe.importSheet([UNCERTAIN_ROW]);
  await cafe.editReview(job, buildRowEdit(job.rows[0], EVENING));
  await requestPublish(job);

  const secondJob = await cafe.importSheet([buildRow("Theo Brask", 0, "06:00", "11:00")]);

  expect(getCounts(secondJob)).toEqual({ changed: 1 });
});

test("repeats the correction that was published last, whatever the upload order", async () => {
  const earlierUpload = await cafe.importSheet([UNCERTAIN_ROW]);
  await cafe.publishSheet([UNCERTAIN_ROW]);
  await cafe.editReview(earlierUpload, buildRowEdit(earlierUpload.rows[0], EVENING));
  await requestPublish(earlierUpload);

  expect((await cafe.importSheet([UNCERTAIN_ROW])).rows).toMatchObject([EVENING]);
});
