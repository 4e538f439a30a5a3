import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { formatDate } from "@rotapin/core/time/format";
import { DAY_MS, getDurationMs, HOUR_MS } from "@rotapin/core/time/intervals";
import { getDaysInterval, toWallInterval } from "@rotapin/core/time/zones";
import { createTeam, createUser, getTeamDate } from "../support/factories";
import {
  chooseFromWeekMenu,
  getButton,
  getShiftCards,
  getVisibleText,
  openApp,
  openSecondApp,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { pickFile, READING_TIMEOUT, renderWeekPhoto } from "./support/imports";

const WEEK_MS = 7 * DAY_MS;

const FIRST_SHEET = {
  "Maya Okoro": ["", "08:30-16:30", "", "08:30-16:30", "", "", ""],
  "Theo Brask": ["", "", "09:00-17:00", "", "09:00-17:00", "", ""],
  "Sam K": ["12:00-20:00", "", "", "", "", "10:00-18:00", ""],
};
const CORRECTED_SHEET = {
  ...FIRST_SHEET,
  "Maya Okoro": ["", "08:30-16:30", "", "08:30-16:30", "07:00-15:00", "", ""],
  "Theo Brask": ["", "", "11:00-19:00", "", "", "", ""],
};
const EXPECTED_WEEK = [
  "Mon 12:00-20:00 Maya Okoro",
  "Tue 08:30-16:30 Maya Okoro",
  "Wed 11:00-19:00 Theo Brask",
  "Thu 08:30-16:30 Maya Okoro",
  "Fri 07:00-15:00 Maya Okoro",
  "Sat 10:00-18:00 Sam Kowalski",
];

/** The Monday of the first future week whose Sunday has a clock change. */
function findClockChangeWeek(team) {
  let weekStart = getWeekStart(getTeamDate(team, 14), team.weekStartsOn);
  while (getDurationMs(getDaysInterval(weekStart, 7, team.timezone)) === WEEK_MS) {
    weekStart = addDays(weekStart, 7);
  }
  return weekStart;
}

function listWeekShifts(user, team, weekStart) {
  const { start, end } = getDaysInterval(weekStart, 7, team.timezone);
  return user.get(`/teams/${team.id}/shifts?from=${start}&to=${end}`);
}

function formatShifts(shifts, team) {
  return shifts.map((shift) => {
    const { date, start, end } = toWallInterval(shift, team.timezone);
    return `${formatDate(date, "EEE")} ${start}-${end} ${shift.assigneeName}`;
  });
}

async function importPhoto(page, weekStart, sheet) {
  const photo = await renderWeekPhoto(page, weekStart, sheet);
  await getButton(page, "Add").click();
  await page.getByRole("button", { name: "Import photo" }).click();
  await pickFile(page, "Take a photo", photo);
  await expect(page.getByRole("heading", { name: "Review import" })).toBeVisible(READING_TIMEOUT);
}

test("a week is imported, linked, covered, corrected and copied across a clock change", async ({
  page,
  server,
}) => {
  test.slow();
  const { team, admin } = await createTeam(server, {
    timezone: "Europe/London",
    weekStartsOn: 1,
    memberNames: ["Theo Brask"],
  });
  const sam = await createUser(server, "Sam Kowalski");
  const weekStart = findClockChangeWeek(team);
  await openApp(page, admin);
  const samPage = await openSecondApp(page, sam);
  const mondayCard = getShiftCards(page).filter({ hasText: "12:00 PM – 8:00 PM" });

  const [mondayShift] = await test.step("The admin publishes a photo", async () => {
    await importPhoto(page, weekStart, FIRST_SHEET);
    await getButton(page, "Leave unassigned").click();
    await getButton(page, "Publish 6 shifts").click();

    await expect(mondayCard).toContainText("Sam K");
    return listWeekShifts(admin, team, weekStart);
  });

  await test.step("Sam joins and is linked to the printed name", async () => {
    await getButton(samPage, "Join with code").click();
    await samPage.getByLabel("Join code").fill(team.joinCode);
    await getButton(samPage, "Join team").click();
    await getButton(page, "Link shifts").click();

    await expect(mondayCard).toContainText("Sam Kowalski");
  });

  await test.step("The admin covers Sam's Monday", async () => {
    await samPage.goto(`/app/shifts/${mondayShift.id}`);
    await getButton(samPage, "Request cover").click();
    await getButton(samPage, "Ask the team").click();
    await page.getByRole("tab", { name: "Swaps" }).click();
    await getButton(page, "Offer to take").click();
    await getButton(page, "Take shift").click();
    await page.getByRole("tab", { name: "Schedule" }).click();

    await expect(mondayCard).toContainText("You");
  });

  await test.step("A corrected sheet keeps the cover and duplicates no shift", async () => {
    await importPhoto(page, weekStart, CORRECTED_SHEET);
    await expect(
      page.getByText("1 added · 1 changed · 1 removed · 1 kept · 3 unchanged"),
    ).toBeVisible();
    await expect(page.getByTestId("kept-row")).toContainText("The sheet says Sam Kowalski");
    await getButton(page, "Publish 3 changes").click();
    await getButton(page, "Remove and publish").click();

    await expect(getVisibleText(page, "Published 3 changes")).toBeVisible();
    const shifts = await listWeekShifts(admin, team, weekStart);
    expect(formatShifts(shifts, team)).toEqual(EXPECTED_WEEK);
    expect(shifts[0].id).toBe(mondayShift.id);
  });

  await test.step("A copy keeps wall-clock times across the clock change", async () => {
    await chooseFromWeekMenu(page, "Copy this week");
    await getButton(page, "Copy 6 shifts").click();

    const nextWeekStart = addDays(weekStart, 7);
    await expect(page).toHaveURL(`/app/schedule?date=${nextWeekStart}`);
    await expect(mondayCard).toContainText("You");
    const copies = await listWeekShifts(admin, team, nextWeekStart);
    expect(formatShifts(copies, team)).toEqual(EXPECTED_WEEK);
    const elapsedMs = getDurationMs({ start: mondayShift.start, end: copies[0].start });
    expect(Math.abs(elapsedMs - WEEK_MS)).toBe(HOUR_MS);
  });
});
