import { beforeEach, describe, expect, test } from "vitest";
import { buildInterval, createShift, listShifts } from "../../support/factories";
import { publishReviewed } from "../../support/imports";
import {
  buildRow,
  buildRowEdit,
  createImportTeam,
  getCounts,
  getSheetDate,
  setUpImportServer,
} from "./support";

const server = setUpImportServer();
let cafe, admin;
beforeEach(async () => {
  cafe = await createImportTeam(server, ["Theo Brask"]);
  admin = cafe.admin;
});

describe("a sheet whose dates were moved", () => {
  const MISREAD_SHEET = [buildRow("Theo Brask", 0, "03:00")];
  const moveWeek = (job) => cafe.editReview(job, { type: "moveDates", firstDate: getSheetDate(7) });

  async function importWithStart(start) {
    const job = await cafe.importSheet(MISREAD_SHEET);
    return cafe.editReview(job, buildRowEdit(job.rows[0], { start }));
  }

  beforeEach(async () => {
    await publishReviewed(admin, await moveWeek(await importWithStart("08:00")));
  });

  test("repeats the published correction when it is moved again", async () => {
    const job = await moveWeek(await cafe.importSheet(MISREAD_SHEET));

    expect(getCounts(job)).toEqual({ unchanged: 1 });
  });

  test("keeps a newer correction when it is moved again", async () => {
    const job = await moveWeek(await importWithStart("09:00"));

    expect(job.rows).toMatchObject([{ date: getSheetDate(7), start: "09:00" }]);
  });
});

describe("a copied shift after a time zone change", () => {
  let copyPath;
  beforeEach(async () => {
    const options = { assignee: cafe.members[0], date: getSheetDate(-1) };
    const { id, version } = await createShift(admin, cafe.team, options);
    await admin.post(`/shifts/${id}/repeat`, { version, dates: [getSheetDate(0)] });
    copyPath = `/shifts/${(await listShifts(admin, cafe.team)).at(-1).id}`;
  });

  const setTimeZone = (timezone) => admin.patch(`/teams/${cafe.team.id}`, { timezone });
  const importCorrection = () => cafe.importSheet([buildRow("Theo Brask", 0, "11:00", "19:00")]);

  test("takes the sheet's times", async () => {
    await setTimeZone("Europe/Berlin");
    await setTimeZone("America/New_York");

    expect(getCounts(await importCorrection())).toEqual({ changed: 1 });
  });

  test("takes the sheet's times if only its notes were edited", async () => {
    await admin.patch(copyPath, { version: 1, notes: "Bring keys" });
    await setTimeZone("Europe/Berlin");

    expect(getCounts(await importCorrection())).toEqual({ changed: 1 });
  });

  test("keeps times that were edited in the app", async () => {
    const interval = buildInterval(cafe.team, getSheetDate(0), "10:00", "18:00");
    await admin.patch(copyPath, { version: 1, ...interval });
    await setTimeZone("Europe/Berlin");

    expect(getCounts(await importCorrection())).toEqual({ kept: 1 });
  });
});
