import { buildInterval, createTeam, getTeamDate, listShifts } from "../support/factories";
import { getButton, getVisibleText, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { buildWeekXlsx, pickFile, READING_TIMEOUT, renderWeeksPdf } from "./support/imports";

const WEEK = {
  "Maya Okoro": ["08:00-16:00", "08:00-16:00", "", "", "", "", ""],
  "Theo Brask": ["", "", "09:00-17:00", "09:00-17:00", "", "", ""],
};

let team, admin, firstDates;
test.beforeEach(async ({ page, server }) => {
  ({ team, admin } = await createTeam(server, { memberNames: ["Theo Brask"] }));
  firstDates = [getTeamDate(team, 7), getTeamDate(team, 14)];
  await openApp(page, admin, "/app/import");
});

test("an Excel workbook is published", async ({ page }) => {
  await pickFile(page, "Choose a file", await buildWeekXlsx(firstDates[0], WEEK));
  await getButton(page, "Publish 4 shifts").click(READING_TIMEOUT);

  await expect(getVisibleText(page, "Published 4 shifts")).toBeVisible();
  expect((await listShifts(admin, team))[0]).toMatchObject({
    assigneeId: admin.id,
    ...buildInterval(team, firstDates[0], "08:00", "16:00"),
  });
});

test("both pages of a PDF are viewed and published", async ({ page }) => {
  await pickFile(page, "Choose a file", await renderWeeksPdf(page, firstDates, WEEK));
  await getButton(page, "View the file").click(READING_TIMEOUT);
  await expect(page.getByRole("dialog")).toContainText("1 / 2");
  const secondPageResponse = page.waitForResponse(/\/pages\/1$/);
  await getButton(page, "Next page").click();
  expect((await secondPageResponse).ok()).toBe(true);
  await expect(page.getByRole("dialog")).toContainText("2 / 2");
  await getButton(page, "Close photo").click();

  await getButton(page, "Publish 8 shifts").click();

  await expect(getVisibleText(page, "Published 8 shifts")).toBeVisible();
  expect(await listShifts(admin, team, firstDates[1])).toHaveLength(4);
});

test("a file that is not a schedule is refused with the reason", async ({ page }) => {
  await pickFile(page, "Choose a file", {
    name: "week.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.alloc(64),
  });

  await expect(page.getByRole("alert")).toContainText("Choose a photo (JPEG or PNG)");
});
