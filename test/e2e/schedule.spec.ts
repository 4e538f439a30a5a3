import { buildInterval, createShift, createTeam } from "../support/factories";
import { getButton, getShiftCards, getVisibleText, openApp, openSecondApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

const TUESDAY = "2038-03-09";
const WEEK_PATH = `/app/schedule?date=${TUESDAY}`;

test("My shifts only leaves 3 of 10 cards", async ({ page, server }) => {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  for (let index = 0; index < 10; index++) {
    const assignee = index < 3 ? members[0] : admin;
    await createShift(admin, team, { assignee, date: `2038-03-1${index % 4}` });
  }
  await page.setViewportSize({ width: 390, height: 1500 });
  await openApp(page, members[0], WEEK_PATH);
  await expect(getShiftCards(page)).toHaveCount(10);
  await expectNoAccessibilityViolations(page);

  await page.getByRole("switch", { name: "My shifts only" }).click();

  await expect(getShiftCards(page)).toHaveText([/You/, /You/, /You/]);
  await expect(page.getByText("24 h this week")).toBeVisible();
});

test("shift details list overlapping co-workers only", async ({ page, server }) => {
  const { team, admin, members } = await createTeam(server, {
    memberNames: ["Theo Brask", "Sana Khan"],
  });
  await createShift(admin, team, { start: "09:00", end: "17:00" });
  await createShift(members[0], team, { start: "16:00", end: "20:00" });
  await createShift(members[1], team, { start: "17:00", end: "22:00" });
  await openApp(page, admin);

  await page.getByTestId("next-shift").click();

  await expect(page.getByTestId("coworkers").getByRole("button")).toHaveText([
    /Theo Brask4:00\sPM – 5:00\sPM/,
  ]);
  await expectNoAccessibilityViolations(page);
});

test("times follow the device's 12-hour or 24-hour clock", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await createShift(admin, team, { date: TUESDAY, start: "21:00", end: "23:00" });

  await openApp(page, admin, WEEK_PATH);
  const britishPage = await openSecondApp(page, admin, WEEK_PATH, { locale: "en-GB" });

  await expect(getShiftCards(page)).toContainText("9:00 PM – 11:00 PM");
  await expect(getShiftCards(britishPage)).toContainText("21:00 – 23:00");
});

test("a device in another zone shows and names the team's time", async ({ page, server }) => {
  const { team, admin } = await createTeam(server, { timezone: "America/New_York" });
  await createShift(admin, team, { date: TUESDAY, start: "21:00", end: "23:00" });

  await openApp(page, admin, WEEK_PATH);

  await expect(getShiftCards(page)).toContainText("9:00 PM – 11:00 PM");
  await expect(page.getByText("Shown in New York time")).toBeVisible();
});

test("the day view shows who overlaps, including last night's shift", async ({ page, server }) => {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Luca Ferrand"] });
  await createShift(admin, team, { date: TUESDAY, start: "05:00", end: "13:00" });
  await createShift(members[0], team, { date: "2038-03-08", start: "22:00", end: "06:00" });
  await openApp(page, admin, WEEK_PATH);

  await getButton(page, "Tuesday 9 March, you work").click();

  await expect(getButton(page, "Luca Ferrand · Until 6 AM")).toBeVisible();
  await expect(page.getByText("Together 5:00 AM – 6:00 AM")).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test("a day's heading opens that day", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await createShift(admin, team, { date: TUESDAY });
  await openApp(page, admin, WEEK_PATH);

  await getButton(page, "Tue 9 Mar 2038 1 shift").click();

  await expect(page).toHaveURL(`/app/schedule/${TUESDAY}`);
});

test("the arrows move between weeks", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await createShift(admin, team, { date: "2038-03-16", roleLabel: "Stocktake" });
  await openApp(page, admin, WEEK_PATH);

  await getButton(page, "Next week").click();

  await expect(page.getByText("15 – 21 March 2038")).toBeVisible();
  await expect(getShiftCards(page)).toContainText("Stocktake");
});

test("a moved shift is marked as changed and its history shows both times", async ({
  page,
  server,
}) => {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  const { id, version } = await createShift(members[0], team, { date: TUESDAY });
  await admin.patch(`/shifts/${id}`, {
    version,
    ...buildInterval(team, TUESDAY, "10:00", "18:00"),
  });
  await openApp(page, members[0], WEEK_PATH);

  await getShiftCards(page).filter({ hasText: "Changed" }).click();

  const entry = page.getByTestId("history-entry").first();
  await expect(entry).toContainText("Maya Okoro moved it 1 hour later");
  await expect(entry).toContainText("9:00 AM – 5:00 PM10:00 AM – 6:00 PM");
});

test("a shift of another of my teams opens in that team's zone", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  const otherTeam = await admin.post("/teams", { name: "Tokyo Bar", timezone: "Asia/Tokyo" });
  const shift = await createShift(admin, otherTeam, { date: TUESDAY });

  await openApp(page, admin, `/app/shifts/${shift.id}`, team);

  await expect(page.getByTestId("shift-times")).toHaveText("9:00 AM – 5:00 PM");
  await expect(getVisibleText(page, "Tokyo Bar")).toBeVisible();
});
