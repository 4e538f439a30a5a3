import { HOUR_MS } from "@rotapin/core/time/intervals";
import { buildInterval, createShift, createTeam, getTeamDate } from "../support/factories";
import { getButton, getVisibleText, openApp, openSecondApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

const FALLBACK_DEADLINE_MS = 120_000;
const MOVED_TITLE = "Your shift starts 1 h later";

test.use({ permissions: ["notifications"] });

let team, admin, theo, priya, jonas;

test.beforeEach(async ({ server }) => {
  const memberNames = ["Theo Brask", "Priya Nandal", "Jonas Welde"];
  const created = await createTeam(server, { memberNames });
  ({ team, admin } = created);
  [theo, priya, jonas] = created.members;
});

/** Moves a shift to the given times tomorrow, as the admin. */
function moveShift({ id, version }, start = "10:00", end = "18:00") {
  const interval = buildInterval(team, getTeamDate(team, 1), start, end);
  return admin.patch(`/shifts/${id}`, { version, ...interval });
}

/** Returns a list that receives the title of each notification that the browser accepts. */
async function recordNotificationTitles(page) {
  const titles = [];
  await page.exposeFunction("recordTitle", (title) => titles.push(title));
  await page.evaluate(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      await window.recordTitle(title);
    };
  });
  return titles;
}

/** Playwright keeps every page visible, so the document's state is overridden. */
function hideTab(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
}

test("moving my shift alerts me, adds to its history and moves my reminder", async ({ page }) => {
  const shift = await createShift(theo, team);
  await openApp(page, theo, `/app/shifts/${shift.id}`);
  await expect(getVisibleText(page, "Reminder 8:00 AM")).toBeVisible();
  const titles = await recordNotificationTitles(page);

  const adminPage = await openSecondApp(page, admin, `/app/shifts/${shift.id}`);
  await getButton(adminPage, "Edit").click();
  await adminPage.getByLabel("Start time").fill("10:00");
  await adminPage.getByLabel("End time").fill("18:00");
  await getButton(adminPage, "Save shift").click();

  await expect(getButton(page, "Alerts, 1 new")).toBeVisible();
  await expect.poll(() => titles).toEqual([MOVED_TITLE]);
  await expect(page.getByTestId("history-entry").first()).toContainText(
    /Maya Okoro moved it.*9:00\sAM – 5:00\sPM.*10:00\sAM – 6:00\sPM/,
  );
  await expect(getVisibleText(page, "Reminder 9:00 AM")).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test("the reminder fires at the moved time and not at the old one", async ({ page }) => {
  const shift = await createShift(theo, team);
  await page.clock.install();
  await openApp(page, theo, `/app/shifts/${shift.id}`);
  await expect(getVisibleText(page, "Reminder 8:00 AM")).toBeVisible();
  const titles = await recordNotificationTitles(page);

  const movedReminder = page.waitForResponse(
    async (response) =>
      response.url().endsWith("/me/reminders") &&
      (await response.json()).data[0].shiftVersion === 2,
  );
  const movedShift = await moveShift(shift);
  await movedReminder;
  await expect.poll(() => titles).toEqual([MOVED_TITLE]);

  await page.clock.pauseAt(Date.parse(shift.start) - HOUR_MS + 1000);
  expect(titles).toEqual([MOVED_TITLE]);
  await page.clock.pauseAt(Date.parse(movedShift.start) - HOUR_MS + 1000);
  await expect.poll(() => titles).toEqual([MOVED_TITLE, "Your shift starts at 10:00 AM"]);
});

test("a closed app and a hidden tab get one e-mail each, and a visible tab none", async ({
  page,
  server,
}) => {
  const listSubjects = (user) =>
    server.outbox
      .filter(({ to, subject }) => to === user.contact && subject.startsWith(team.name))
      .map(({ subject }) => subject);
  const visibleShift = await createShift(theo, team, { start: "06:00", end: "08:00" });
  const hiddenShift = await createShift(priya, team, { start: "10:00", end: "12:00" });
  const closedShift = await createShift(jonas, team, { start: "14:00", end: "16:00" });
  await openApp(page, theo);
  const hiddenPage = await openSecondApp(page, priya);
  await expect(getButton(page, "Alerts")).toBeVisible();
  await expect(getButton(hiddenPage, "Alerts")).toBeVisible();
  const titles = await recordNotificationTitles(hiddenPage);
  await hideTab(hiddenPage);

  // The visible tab's e-mail would be due first, so the other two prove that its time has passed.
  await moveShift(visibleShift, "07:00", "09:00");
  await moveShift(hiddenShift, "11:00", "13:00");
  await moveShift(closedShift, "15:00", "17:00");

  await expect.poll(() => titles).toEqual([MOVED_TITLE]);
  const subject = `${team.name}: ${MOVED_TITLE}`;
  await expect
    .poll(() => [theo, priya, jonas].map(listSubjects), { timeout: FALLBACK_DEADLINE_MS })
    .toEqual([[], [subject], [subject]]);
});

test("the inbox says what changed, clears the bell and opens the shift", async ({ page }) => {
  const shift = await moveShift(await createShift(theo, team));
  await openApp(page, theo);
  await getButton(page, "Alerts, 1 new").click();
  const card = page.getByTestId("alert-card");
  await expect(card).toContainText(/10:00\sAM – 6:00\sPM.*Was.*9:00\sAM – 5:00\sPM/);
  await expectNoAccessibilityViolations(page);

  await card.getByText(MOVED_TITLE).click();
  await expect(page).toHaveURL(`/app/shifts/${shift.id}`);
  await expect(getButton(page, "Alerts")).toBeVisible();
});

test("an admin nudges a member and then sees them confirm", async ({ page }) => {
  const shift = await moveShift(await createShift(theo, team));
  await openApp(page, admin, "/app/alerts");
  await page.getByRole("button", { name: /Unconfirmed changes.*Waiting for 1 person/ }).click();
  const memberPage = await openSecondApp(page, theo, `/app/shifts/${shift.id}`);
  await expectNoAccessibilityViolations(page);

  await getButton(page, "Nudge Theo Brask").click();
  await expect(getVisibleText(page, "Nudged just now")).toBeVisible();
  await expect(getButton(page, "Nudge Theo Brask")).toBeDisabled();
  await expect(getButton(memberPage, "Alerts, 2 new")).toBeVisible();

  await getButton(memberPage, "Got it").click();
  await expect(memberPage.getByTestId("history-entry").first()).toContainText("You confirmed");
  await expect(page.getByRole("heading", { name: "Everyone is up to date" })).toBeVisible();
});

test("clicking a notification opens its shift", async ({ page, context }) => {
  const shift = await createShift(theo, team);
  await openApp(page, theo);
  const titles = await recordNotificationTitles(page);
  await moveShift(shift);
  await expect.poll(() => titles).toEqual([MOVED_TITLE]);

  const worker = context.serviceWorkers().find((item) => item.url().includes("/notifications/"));
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent("notificationclick", { notification }));
  });
  await expect(page).toHaveURL(`/app/shifts/${shift.id}`);
});

test("Settings saves the lead time and the switches", async ({ page }) => {
  await openApp(page, theo, "/app/settings");
  await page.getByRole("radio", { name: "30 min" }).click();
  await page.getByRole("switch", { name: "E-mail me missed changes" }).click();
  await page.getByRole("switch", { name: "Chat messages" }).click();
  await expect
    .poll(() => theo.get("/me/preferences"))
    .toEqual({
      reminderLeadMinutes: 30,
      notifyChanges: true,
      notifyFallback: false,
      notifyChat: false,
      uses24HourClock: false,
    });
});

test.describe("with notifications denied", () => {
  test.use({ permissions: [] });

  test("Settings says that reminders won't arrive", async ({ page }) => {
    await openApp(page, theo, "/app/settings");
    await expect(getVisibleText(page, "Reminders won't arrive")).toBeVisible();
    await expect(getVisibleText(page, "Notifications are blocked for this site")).toBeVisible();
    await expectNoAccessibilityViolations(page);
  });
});
