import { readFile } from "node:fs/promises";
import { formatDate } from "@rotapin/core/time/format";
import { createShift, createTeam, getTeamDate, listShifts } from "../support/factories";
import { createTimeOff } from "../support/planning-factories";
import {
  chooseFromWeekMenu,
  getButton,
  getShiftCards,
  getVisibleText,
  openApp,
  openSecondApp,
} from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

// London's clocks go forward at 01:00 on Sunday 28 March 2038.
const MONDAY = "2038-03-15";

async function createCafe(server) {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  return { team, admin, theo: members[0] };
}

test("a week is copied after a preview", async ({ page, server }) => {
  const { team, admin, theo } = await createCafe(server);
  await createShift(theo, team, { date: MONDAY, start: "08:30" });
  await createShift(admin, team, { date: "2038-03-16" });
  await createShift(theo, team, { date: "2038-03-21", start: "01:30", end: "09:00" });
  await openApp(page, admin, `/app/schedule?date=${MONDAY}`);

  await chooseFromWeekMenu(page, "Copy this week");
  await expect(page.getByText("A clock change moves 1 shift")).toBeVisible();
  await page.getByRole("checkbox", { name: /You/ }).click();
  await expectNoAccessibilityViolations(page);
  expect(await theo.get("/alerts")).toEqual([]);
  await getButton(page, "Copy 2 shifts").click();

  await expect(getShiftCards(page)).toHaveText([/8:30\sAM – 5:00\sPM/, /2:30\sAM – 9:00\sAM/]);
});

test("a member repeats their shift on weekdays, less one day", async ({ page, server }) => {
  const { team, theo } = await createCafe(server);
  const shift = await createShift(theo, team, { date: MONDAY });
  await openApp(page, theo, `/app/shifts/${shift.id}`);

  await getButton(page, "Repeat on other days").click();
  await page.getByRole("checkbox", { name: "Every Monday" }).click();
  await page.getByRole("checkbox", { name: "Every Thursday" }).click();
  await page.getByLabel("For", { exact: true }).selectOption({ label: "2 weeks" });
  await page.getByRole("checkbox", { name: "Thursday 25 March" }).click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Add 2 shifts").click();

  await expect(getShiftCards(page)).toHaveCount(2);
  const dates = (await listShifts(theo, team, MONDAY)).map(({ start }) => start.slice(0, 10));
  expect(dates).toEqual([MONDAY, "2038-03-18", "2038-03-22"]);
});

test("time off is requested, approved and shown on the schedule", async ({ page, server }) => {
  const { team, admin, theo } = await createCafe(server);
  await createShift(theo, team, { date: MONDAY });
  const adminPage = await openSecondApp(page, admin, "/app/time-off");
  await openApp(page, theo, "/app/time-off");

  await getButton(page, "Request time off").click();
  await page.getByLabel("First day").fill(MONDAY);
  await page.getByLabel("Reason (optional)").fill("Dentist");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Send request").click();

  await expect(adminPage.getByTestId("time-off-card")).toHaveText(
    /Dentist.*Still on 1 shift.*Mon 15 Mar, 9:00\sAM/,
  );
  await expectNoAccessibilityViolations(adminPage);
  await getButton(adminPage, "Approve").click();

  await expect(page.getByTestId("time-off-card")).toContainText("Approved");
  await adminPage.goto(`/app/schedule?date=${MONDAY}`);
  await expect(adminPage.getByText("Time off: Theo Brask")).toBeVisible();
});

test("the editor warns without blocking the save", async ({ page, server }) => {
  const { team, admin, theo } = await createCafe(server);
  await admin.patch(`/teams/${team.id}`, { maxWeeklyHours: 6 });
  await createShift(theo, team, { date: "2038-03-14", start: "16:00", end: "23:00" });
  await createTimeOff(admin, team, { userId: theo.id, startDate: MONDAY });
  await openApp(page, admin, `/app/shift-editor?date=${MONDAY}&assigneeId=${theo.id}`);

  await page.getByLabel("Start time").fill("07:00");
  await page.getByLabel("End time").fill("15:00");
  await expect(page.getByText(/^Theo Brask (has|would)/)).toHaveText([
    /has time off during Mon 15 Mar/,
    /has only 8 h of rest before Mon 15 Mar, 7:00\sAM/,
    /would work 8 h in the week of 15 Mar/,
  ]);
  await getButton(page, "Save shift").click();

  await expect.poll(() => listShifts(admin, team, MONDAY)).toHaveLength(1);
});

test("weekly hours count the hour that a clock change removes", async ({ page, server }) => {
  const { team, admin, theo } = await createCafe(server);
  await createShift(theo, team, { date: "2038-03-27", start: "22:00", end: "06:00" });
  await openApp(page, admin, "/app/schedule?date=2038-03-27");

  await chooseFromWeekMenu(page, "Weekly hours");

  await expect(page.getByTestId("hours-row")).toHaveText([/Theo Brask7 h/, /Maya Okoro0 h/]);
  await expectNoAccessibilityViolations(page);
});

test("my month shows a clash between teams, each in its own zone", async ({ page, server }) => {
  const { team, admin } = await createTeam(server, { timezone: "Europe/London" });
  const berlinTeam = await admin.post("/teams", { name: "Helpdesk", timezone: "Europe/Berlin" });
  const date = getTeamDate(team);
  await createShift(admin, team, { date, start: "09:00", end: "17:00" });
  await createShift(admin, berlinTeam, { date, start: "17:30", end: "21:00" });
  await openApp(page, admin, "/app/month");

  await getButton(page, `${formatDate(date, "EEEE d MMMM")} · 2 shifts · clash`).click();

  await expect(page.getByTestId("month-shift")).toHaveText([
    /9:00\sAM – 5:00\sPMLarkfield CaféClash$/,
    /5:30\sPM – 9:00\sPMHelpdeskBerlin timeClash$/,
  ]);
  await expectNoAccessibilityViolations(page);
});

test("a calendar link works until it is revoked", async ({ page, server, request }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, "/app/calendar-feed");

  await getButton(page, "Create my link").click();
  const url = await page.getByTestId("calendar-feed-url").innerText();
  await expect(getVisibleText(page, "Calendars refresh slowly")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  expect((await request.get(url)).status()).toBe(200);

  await getButton(page, "Revoke link").click();
  await getButton(page.getByRole("dialog"), "Revoke").click();
  await expect(getButton(page, "Create my link")).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test("the week on screen is exported as a download", async ({ page, server }) => {
  const { team, theo } = await createCafe(server);
  await createShift(theo, team, { date: MONDAY });
  await openApp(page, theo, `/app/schedule?date=${MONDAY}`);
  await chooseFromWeekMenu(page, "Export schedule");
  await expectNoAccessibilityViolations(page);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export CSV").click(),
  ]);

  expect(download.suggestedFilename()).toBe("schedule-2038-03-15-to-2038-03-21.csv");
  expect(await readFile(await download.path(), "utf8")).toBe(
    "\uFEFFName,Date,Start,End,Role,Notes\r\nTheo Brask,2038-03-15,09:00,17:00,,\r\n",
  );
});
