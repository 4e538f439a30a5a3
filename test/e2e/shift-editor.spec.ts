import { createShift, createTeam, listShifts } from "../support/factories";
import { getButton, getShiftCards, getVisibleText, openApp, openSecondApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

const MONDAY = "2038-03-08";
const EDITOR_PATH = `/app/shift-editor?date=${MONDAY}`;

async function fillTimes(page, start, end) {
  await page.getByLabel("Start time").fill(start);
  await page.getByLabel("End time").fill(end);
}

test("a shift from 22:00 to 06:00 ends the next day and is listed on its start day", async ({
  page,
  server,
}) => {
  const { team, admin } = await createTeam(server, { memberNames: ["Luca Ferrand"] });
  await openApp(page, admin, `/app/schedule?date=${MONDAY}`);

  await getButton(page, "Add").click();
  await page.getByRole("button", { name: "Add shift" }).click();
  await fillTimes(page, "22:00", "06:00");
  await page.getByLabel("Assignee").selectOption({ label: "Luca Ferrand" });
  await page.getByLabel("Role").fill("Bakery");
  await expect(page.getByText("Ends the next day, Tue 9 Mar")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Save shift").click();
  await expect(page.getByText("You added this shift")).toBeVisible();
  await getButton(page, "Back").click();

  expect(await listShifts(admin, team, MONDAY)).toMatchObject([
    { start: "2038-03-08T22:00:00.000Z", end: "2038-03-09T06:00:00.000Z" },
  ]);
  await expect(getShiftCards(page)).toHaveText([/10:00\sPM – 6:00\sAM\+1Bakery ·\sLuca Ferrand/]);
  await expect(page.getByRole("heading", { name: "Mon 8 Mar" }).locator("..")).toContainText(
    "1 shift",
  );
});

test("the second of two admins gets a conflict and can apply their edit again", async ({
  page,
  server,
}) => {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  await admin.patch(`/teams/${team.id}/members/${members[0].id}`, { role: "admin" });
  const shift = await createShift(admin, team);
  await openApp(page, admin, `/app/shifts/${shift.id}`);
  const secondPage = await openSecondApp(page, members[0], `/app/shifts/${shift.id}`);
  await getButton(page, "Edit").click();
  await getButton(secondPage, "Edit").click();
  await fillTimes(page, "10:00", "18:00");
  await secondPage.getByLabel("Notes").fill("Bring the keys");

  await getButton(page, "Save shift").click();
  await expect(page.getByText("You moved it 1 hour later")).toBeVisible();
  await getButton(secondPage, "Save shift").click();

  await expect(getVisibleText(secondPage, "This shift was changed by someone else")).toBeVisible();
  await expect(secondPage.getByTestId("shift-times")).toHaveText("10:00 AM – 6:00 PM");
  await expectNoAccessibilityViolations(secondPage);

  await getButton(secondPage, "Apply again").click();
  await expect(secondPage.getByLabel("Notes")).toHaveValue("Bring the keys");
  await getButton(secondPage, "Save shift").click();
  await expect(secondPage.getByText("You changed the notes")).toBeVisible();
  await expect(secondPage.getByTestId("shift-times")).toHaveText("10:00 AM – 6:00 PM");
  await expect(secondPage.getByTestId("refused-edit")).toHaveCount(0);
});

test("an overlap is a warning and does not block saving", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await createShift(admin, team, { date: MONDAY, start: "16:00", end: "20:00" });
  await openApp(page, admin, EDITOR_PATH);

  await expect(getVisibleText(page, /4:00\sPM – 8:00\sPM/)).toBeVisible();
  await getButton(page, "Save shift").click();

  await expect.poll(() => listShifts(admin, team, MONDAY)).toHaveLength(2);
});

test("equal times are saved as 24 hours only after confirmation", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await openApp(page, admin, EDITOR_PATH);
  await fillTimes(page, "08:00", "08:00");

  await getButton(page, "Save shift").click();
  await getButton(page, "Change times").click();
  expect(await listShifts(admin, team, MONDAY)).toEqual([]);
  await getButton(page, "Save shift").click();
  await getButton(page, "Yes, 24 hours").click();

  await expect
    .poll(() => listShifts(admin, team, MONDAY))
    .toMatchObject([{ start: "2038-03-08T08:00:00.000Z", end: "2038-03-09T08:00:00.000Z" }]);
});

test("a time that the clock change skips is refused with the reason", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, "/app/shift-editor?date=2027-03-28");

  await fillTimes(page, "01:30", "09:00");
  await getButton(page, "Save shift").click();

  await expect(page.getByRole("alert")).toHaveText(
    "There is no 1:30 AM on Sun 28 Mar, because the clocks go forward",
  );
});

test("closing the editor asks before discarding typed text", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, EDITOR_PATH);
  await page.getByLabel("Notes").fill("Bring the keys");

  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();
  await expect(page.getByLabel("Notes")).toHaveValue("Bring the keys");
  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();

  await expect(page.getByRole("heading", { name: "No shifts yet" })).toBeVisible();
});

test("closing the browser tab asks before discarding typed text", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, EDITOR_PATH);
  // Chromium asks only on a page that has received a user gesture.
  await page.getByLabel("Notes").click();
  await page.getByLabel("Notes").fill("Bring the keys");
  const dialog = page.waitForEvent("dialog");

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe("beforeunload");
});

test("a shift is deleted after confirmation, and its link says so", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  const shift = await createShift(admin, team, { date: MONDAY });
  await openApp(page, admin, `/app/schedule?date=${MONDAY}`);
  await getShiftCards(page).click();

  await getButton(page, "Delete").click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Delete shift").click();

  await expect(page.getByRole("heading", { name: "No shifts yet" })).toBeVisible();
  await page.goto(`/app/shifts/${shift.id}`);
  await expect(page.getByText("This shift was deleted")).toBeVisible();
});

test("a member cannot edit or delete a teammate's shift", async ({ page, server }) => {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  const shift = await createShift(admin, team);

  await openApp(page, members[0], `/app/shifts/${shift.id}`);

  await expect(getButton(page, "Chat about this shift")).toBeVisible();
  await expect(getButton(page, "Edit").or(getButton(page, "Delete"))).toHaveCount(0);
});
