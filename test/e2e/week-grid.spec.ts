import { createShift, createTeam, listShifts } from "../support/factories";
import { createTimeOff, insertWeekShifts } from "../support/planning-factories";
import { chooseFromWeekMenu, getButton, openApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";
import { readPdfText } from "./support/pdf-text";

const MONDAY = "2038-03-15";
const WEEK_PATH = `/app/schedule?date=${MONDAY}`;

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

async function createCafeWeek(server) {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  const [theo] = members;
  const shift = await createShift(theo, team, { date: MONDAY, roleLabel: "Bar" });
  await createShift(admin, team, { date: MONDAY, assignee: null });
  await createTimeOff(admin, team, { userId: theo.id, startDate: "2038-03-19" });
  return { team, admin, theo, shift };
}

/** Prints the week on screen to PDF, and returns its text. */
async function printWeek(page) {
  // Chromium refuses to make a PDF while its own print dialog is open.
  await page.evaluate(() => {
    window.print = () => void (window.isPrintRequested = true);
  });
  await chooseFromWeekMenu(page, "Print this week");
  await expect.poll(() => page.evaluate(() => window.isPrintRequested)).toBe(true);
  return readPdfText(await page.pdf({ preferCSSPageSize: true }));
}

test("shows hours, time off and an unassigned row", async ({ page, server }) => {
  const { admin } = await createCafeWeek(server);
  await openApp(page, admin, WEEK_PATH);

  await expect(page.getByTestId("week-grid")).toHaveText(
    /Unassigned8 h9\sAM – 5\sPM.*Maya Okoro0 h.*Theo Brask8 h9\sAM – 5\sPMBarTime off$/,
  );
  await expectNoAccessibilityViolations(page);
});

test("an empty cell adds a shift for its person and day", async ({ page, server }) => {
  const { team, admin, theo } = await createCafeWeek(server);
  await openApp(page, admin, WEEK_PATH);

  await getButton(page, "New shift for Theo Brask · Wed 17 Mar").click();
  await getButton(page, "Save shift").click();

  await expect
    .poll(() => listShifts(admin, team, "2038-03-16"))
    .toMatchObject([{ assigneeId: theo.id, start: expect.stringContaining("2038-03-17") }]);
});

test("an empty week is an editable grid for an admin", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, WEEK_PATH);
  await expect(getButton(page, "Import a schedule")).toBeVisible();

  await getButton(page, "New shift for Maya Okoro · Wed 17 Mar").click();

  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2038-03-17");
});

test("the Space key toggles a switch", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, WEEK_PATH);
  const filter = page.getByRole("switch", { name: "My shifts only" });

  await filter.press("Space");

  await expect(filter).toBeChecked();
});

test("a shift opens its details", async ({ page, server }) => {
  const { theo, shift } = await createCafeWeek(server);
  await openApp(page, theo, WEEK_PATH);

  await page.getByTestId("grid-shift").filter({ hasText: "Bar" }).click();

  await expect(page).toHaveURL(`/app/shifts/${shift.id}`);
});

test("a member can add only to their own row", async ({ page, server }) => {
  const { theo } = await createCafeWeek(server);
  await openApp(page, theo, WEEK_PATH);

  await expect(page.getByRole("button", { name: /^New shift for Theo/ })).toHaveCount(6);
  await expect(page.getByRole("button", { name: /^New .*shift/ })).toHaveCount(6);
});

test("My shifts only leaves one row", async ({ page, server }) => {
  const { theo } = await createCafeWeek(server);
  await openApp(page, theo, WEEK_PATH);

  await page.getByRole("switch", { name: "My shifts only" }).click();

  await expect(page.getByTestId("grid-shift")).toHaveCount(1);
  await expect(page.getByTestId("week-grid")).not.toContainText(/Maya|Unassigned/);
});

test("renders only the visible part of a 2,000-shift row", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await insertWeekShifts(server, team, { weekStart: MONDAY, shiftCount: 2000 });
  await openApp(page, admin, WEEK_PATH);

  await expect(page.getByTestId("grid-shift").first()).toBeVisible();
  expect(await page.getByTestId("grid-shift").count()).toBeLessThan(400);
});

test("prints all of a 30-person week", async ({ page, server }) => {
  const memberNames = Array.from({ length: 29 }, (_, index) => `Nurse ${index + 10}`);
  const { team, admin, members } = await createTeam(server, { memberNames });
  const assigneeIds = [admin, ...members].map(({ id }) => id);
  await insertWeekShifts(server, team, { weekStart: MONDAY, shiftCount: 420, assigneeIds });
  await openApp(page, admin, WEEK_PATH);

  const text = await printWeek(page);

  expect(text.match(/Nurse \d+/g)).toEqual(memberNames);
  expect(text.match(/9 AM – 5 PM/g)).toHaveLength(420);
});

test("prints users' text as text", async ({ page, server }) => {
  const { team, admin } = await createTeam(server, {
    name: "<b>A & E</b>",
    adminName: "<img src=x>",
  });
  await createShift(admin, team, { date: MONDAY, roleLabel: "</table>" });
  await openApp(page, admin, WEEK_PATH);

  expect(await printWeek(page)).toMatch(/^<b>A & E<\/b>.*<img src=x>.*<\/table>/);
});
