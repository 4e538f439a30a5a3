import { buildInterval, createShift, getTeamDate, listShifts } from "../support/factories";
import {
  createSwapFixture,
  requestCover,
  requestSwap,
  sendAction,
} from "../support/swap-factories";
import { getButton, getShiftCards, getVisibleText, openApp, openSecondApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

const getRequestCards = (page) => page.getByTestId("request-card").filter({ visible: true });
const getDialog = (page, name) => page.getByRole("dialog", { name });

test("acceptance check 8: cover with approval", async ({ page, server }) => {
  const fixture = await createSwapFixture(server, { requireApproval: true });
  const { admin, jonas, sana, jonasShift, getAssigneeId } = fixture;
  await openApp(page, jonas, `/app/shifts/${jonasShift.id}`);
  const sanaPage = await openSecondApp(page, sana, "/app/swaps");
  const adminPage = await openSecondApp(page, admin, "/app/swaps?tab=approval");

  await getButton(page, "Request cover").click();
  await getButton(page, "Ask the team").click();
  await expect(getVisibleText(page, "You asked for cover")).toBeVisible();

  await expect(getRequestCards(sanaPage)).toContainText("Jonas needs cover");
  await getButton(sanaPage, "Offer to take").click();
  await expect(getRequestCards(adminPage)).toContainText("Sana offered to cover");
  expect(await getAssigneeId(jonasShift)).toBe(jonas.id);
  await expectNoAccessibilityViolations(adminPage);

  await getButton(adminPage, "Approve").click();
  await expect(getRequestCards(adminPage)).toContainText("Approved by you");
  expect(await getAssigneeId(jonasShift)).toBe(sana.id);
  for (const partyPage of [page, sanaPage]) {
    await partyPage.getByRole("button", { name: /^Alerts/ }).click();
    await expect(
      getVisibleText(partyPage, "Maya Okoro approved the cover request").first(),
    ).toBeVisible();
  }
});

test("a swap is picked from the Swaps tab and accepted", async ({ page, server }) => {
  const { jonas, priya, jonasShift, priyaShift, getAssigneeId } = await createSwapFixture(server, {
    weekStartsOn: new Date().getUTCDay(),
  });
  await openApp(page, jonas, "/app/swaps");
  await getButton(page, "New request").click();
  await expect(getShiftCards(page)).toHaveCount(1);
  await expectNoAccessibilityViolations(page);
  await getShiftCards(page).click();
  await page.getByRole("button", { name: "Request swap" }).click();
  await expect(getShiftCards(page)).toContainText("Priya Nandal");
  await expectNoAccessibilityViolations(page);
  await getShiftCards(page).click();
  await expect(getDialog(page, "Swap with Priya Nandal")).toContainText(/You give · Bar.*You get/);
  await getButton(page, "Send request").click();
  await expect(getRequestCards(page)).toContainText("Nothing changes until Priya accepts");

  const priyaPage = await openSecondApp(page, priya, "/app/swaps");
  await expect(priyaPage.getByRole("tab", { name: "Swaps" })).toContainText("1");
  await expect(getRequestCards(priyaPage)).toContainText(/You give.*You get · Bar/);
  await getButton(priyaPage, "Accept").click();
  await getButton(priyaPage, "Swap shifts").click();

  await expect(getRequestCards(page)).toContainText("You swapped with Priya");
  expect(await getAssigneeId(jonasShift)).toBe(priya.id);
  expect(await getAssigneeId(priyaShift)).toBe(jonas.id);
});

test("the last part of an overnight shift is taken from team chat", async ({ page, server }) => {
  const { team, jonas, sana } = await createSwapFixture(server, { timezone: "Asia/Tokyo" });
  const date = getTeamDate(team, 5);
  const shift = await createShift(jonas, team, { date, start: "18:00", end: "04:00" });
  await openApp(page, jonas, `/app/shifts/${shift.id}`);
  await getButton(page, "Request cover").click();
  await page.getByRole("radio", { name: "Last part" }).click();
  await page.getByLabel("Cover from").fill("05:00");
  await expect(page.getByText("Choose a time during the shift")).toBeVisible();
  await page.getByLabel("Cover from").fill("00:30");
  await page.getByLabel("Note").fill("Early exam");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Ask the team").click();

  const sanaPage = await openSecondApp(page, sana, "/app/chat");
  const chatCard = sanaPage.getByTestId("request-chat-card");
  await expect(chatCard).toContainText("12:30 AM – 4:00 AM");
  await expect(getVisibleText(sanaPage, "Early exam")).toBeVisible();
  await getButton(chatCard, "Offer to take").click();
  await getButton(sanaPage, "Take shift").click();

  await expect(chatCard).toContainText("You took part of the shift");
  expect(await listShifts(jonas, team, date)).toMatchObject([
    { assigneeId: jonas.id, ...buildInterval(team, date, "18:00", "00:30") },
    { assigneeId: sana.id, ...buildInterval(team, getTeamDate(team, 6), "00:30", "04:00") },
  ]);
});

test("an admin offers an open shift, and a member claims it from the schedule", async ({
  page,
  server,
}) => {
  const { team, admin, sana, getAssigneeId } = await createSwapFixture(server);
  const date = getTeamDate(team, 14);
  const shift = await createShift(admin, team, { date, assignee: null });
  await openApp(page, admin, `/app/shifts/${shift.id}`);
  await getButton(page, "Offer as open shift").click();
  await getButton(page, "Post open shift").click();

  const sanaPage = await openSecondApp(page, sana, `/app/schedule?date=${date}`);
  await getShiftCards(sanaPage).filter({ hasText: "Open shift" }).click();
  await sanaPage.getByRole("button", { name: /^Open shift/ }).click();
  await getButton(sanaPage, "Offer to take").click();
  await getButton(sanaPage, "Take shift").click();
  await expect(getButton(sanaPage, "Request cover")).toBeVisible();
  expect(await getAssigneeId(shift)).toBe(sana.id);
});

test("approval warns of a clash for either person without blocking", async ({ page, server }) => {
  const fixture = await createSwapFixture(server, { requireApproval: true });
  const { team, admin, jonas, priya, jonasShift, priyaShift } = fixture;
  await createShift(priya, team, { start: "16:00", end: "20:00" });
  await createShift(jonas, team, { date: getTeamDate(team, 2), start: "07:00", end: "10:00" });
  await sendAction(priya, await requestSwap(jonas, jonasShift, priyaShift), "accept");

  await openApp(page, admin, "/app/swaps?tab=approval");
  await expect(getRequestCards(page)).toContainText("4:00 PM – 8:00 PM");
  await expect(getRequestCards(page)).toContainText("7:00 AM – 10:00 AM");
  await expect(getButton(page, "Approve")).toBeEnabled();
});

test("a completed cover shows the new time when its shift is moved", async ({ page, server }) => {
  const { team, admin, jonas, sana, jonasShift } = await createSwapFixture(server);
  const date = getTeamDate(team, 1);
  const part = buildInterval(team, date, "13:00", "17:00");
  const { data } = await sendAction(sana, await requestCover(jonas, jonasShift, { part }), "offer");
  await openApp(page, sana, "/app/swaps?tab=mine");
  await expect(getRequestCards(page)).toContainText("You took part of the shift");

  const interval = buildInterval(team, date, "12:00", "16:00");
  await admin.patch(`/shifts/${data.partShiftId}`, { version: 1, ...interval });
  await expect(getRequestCards(page)).toContainText(/Since then.*12:00\sPM\s–\s4:00\sPM/);
});

test("an offer can be withdrawn before approval", async ({ page, server }) => {
  const { jonas, sana, jonasShift } = await createSwapFixture(server, { requireApproval: true });
  await sendAction(sana, await requestCover(jonas, jonasShift), "offer");
  await openApp(page, sana, "/app/swaps");
  await getButton(page, "Withdraw offer").click();
  await expect(getRequestCards(page)).toContainText("Jonas needs cover");
});

test("an admin can reject a request that nobody has offered to take", async ({ page, server }) => {
  const { admin, jonas, jonasShift, getRequest } = await createSwapFixture(server);
  const request = await requestCover(jonas, jonasShift);
  await openApp(page, admin, "/app/swaps");
  await getButton(page, "More actions").click();
  await page.getByRole("button", { name: "Reject request" }).click();
  await getButton(getDialog(page, "Reject this request?"), "Reject").click();
  await expect(page.getByText("No open requests")).toBeVisible();
  expect((await getRequest(request)).status).toBe("rejected");
});

test("actions are disabled offline", async ({ page, server }) => {
  const { jonas, sana, jonasShift } = await createSwapFixture(server);
  await requestCover(jonas, jonasShift);
  await openApp(page, sana, "/app/swaps");
  await expect(getButton(page, "Offer to take")).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, "Offer to take")).toBeDisabled();
});
