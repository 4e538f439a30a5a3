import { createShift, createTeam, getTeamDate, listShifts } from "../support/factories";
import { getButton, getShiftCards, getVisibleText, openApp, signIn } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

const readCache = (page) => page.evaluate(() => localStorage.getItem("rotapin.cache") ?? "");

/** Opens the week of one shift and waits until the app and its data are stored on the device. */
async function openCachedSchedule(page, server) {
  const { team, admin, members } = await createTeam(server, { memberNames: ["Theo Brask"] });
  const [member] = members;
  const shift = await createShift(member, team, { roleLabel: "Kitchen" });
  await openApp(page, member, `/app/schedule?date=${getTeamDate(team, 1)}`);
  await expect(getShiftCards(page)).toHaveCount(1);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await expect
    .poll(async () => JSON.parse(await readCache(page)).clientState.queries)
    .toContainEqual(
      expect.objectContaining({
        queryKey: ["shifts", "list", expect.objectContaining({ teamId: team.id })],
        state: expect.objectContaining({ data: [shift] }),
      }),
    );
  return { team, admin, member, shift };
}

async function editOpenShift(page, label, value) {
  await getButton(page, "Edit").click();
  await page.getByLabel(label).fill(value);
  await getButton(page, "Save shift").click();
  await expect(getVisibleText(page, "Waiting to sync")).toBeVisible();
}

test("the app reopens offline with the schedule, the shift's details and Last updated", async ({
  page,
  context,
  server,
}) => {
  await openCachedSchedule(page, server);

  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getShiftCards(page).click();
  await expect(page.getByTestId("shift-times")).toHaveText("9:00 AM – 5:00 PM");
  await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
});

test("the cached schedule still opens 40 days later", async ({ page, context, server }) => {
  await openCachedSchedule(page, server);

  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 40 * 86_400_000);
  await page.reload();

  await expect(getShiftCards(page)).toContainText("Kitchen");
  await expect(page.getByText(/^Last updated \w{3} \d+ \w{3}/)).toBeVisible();
});

test("old data is labelled while a stalled request has not failed yet", async ({
  page,
  context,
  server,
}) => {
  await openCachedSchedule(page, server);

  await context.route(/\/shifts\?/, () => {});
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();

  await expect(page.getByText("Updating…").locator("..")).toContainText("Last updated");
});

test("importing is disabled offline", async ({ page, context, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin);
  await getButton(page, "Add").click();

  await context.setOffline(true);

  await expect(page.getByRole("button", { name: "Import photo You're offline" })).toBeDisabled();
});

test("offline edits survive a restart and sync in order", async ({ page, context, server }) => {
  const { team, member, shift } = await openCachedSchedule(page, server);
  await context.setOffline(true);
  await getShiftCards(page).click();
  await editOpenShift(page, "Role", "Bar");
  await editOpenShift(page, "Notes", "Bring the keys");
  await getButton(page, "Back").click();
  await getButton(page, "Add shift").click();
  await page.getByLabel("Date").fill(getTeamDate(team, 2));
  await getButton(page, "Save shift").click();
  await editOpenShift(page, "Role", "Floor");

  await page.reload();
  await expect(getVisibleText(page, "Waiting to sync")).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText("You changed the role")).toBeVisible();
  expect(await listShifts(member, team)).toMatchObject([
    { id: shift.id, roleLabel: "Bar", notes: "Bring the keys", version: 3 },
    { roleLabel: "Floor", version: 2 },
  ]);
});

test("an offline edit that conflicts is kept on the schedule", async ({
  page,
  context,
  server,
}) => {
  const { admin, shift } = await openCachedSchedule(page, server);
  await context.setOffline(true);
  await getShiftCards(page).click();
  await editOpenShift(page, "Role", "Bar");
  await getButton(page, "Back").click();

  await admin.patch(`/shifts/${shift.id}`, { version: shift.version, roleLabel: "Terrace" });
  await context.setOffline(false);

  await expect(page.getByTestId("refused-edit")).toContainText(
    "This shift was changed by someone else",
  );
  await expect(page.getByTestId("refused-edit")).toContainText("TerraceBar");
  await expect(getShiftCards(page)).toContainText("Terrace");
});

test("an edit queued before a 401 is sent when the same user signs in again", async ({
  page,
  context,
  server,
}) => {
  const { admin, member, shift } = await openCachedSchedule(page, server);
  await context.setOffline(true);
  await getShiftCards(page).click();
  await editOpenShift(page, "Role", "Bar");

  await member.post("/auth/sign-out");
  await context.setOffline(false);
  await signIn(page, server, member.contact);

  await expect.poll(() => admin.get(`/shifts/${shift.id}`)).toMatchObject({ roleLabel: "Bar" });
});

test("signing out warns about unsent edits and then deletes them", async ({
  page,
  context,
  server,
}) => {
  const { team } = await openCachedSchedule(page, server);
  await context.setOffline(true);
  await getShiftCards(page).click();
  await editOpenShift(page, "Role", "Terrace");
  await getButton(page, "Back").click();
  await page.getByRole("button", { name: team.name }).click();

  await getButton(page, "Account").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 unsent shift edit");
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Terrace|Kitchen/);
});

test("a removed member's device drops the team's data", async ({ page, server }) => {
  const { team, admin, member } = await openCachedSchedule(page, server);

  await admin.delete(`/teams/${team.id}/members/${member.id}`);
  await page.reload();

  await expect(page.getByText("Create or join a team to get started")).toBeVisible();
  await expect.poll(() => readCache(page)).not.toContain("Kitchen");
});
