import { createChatTeam } from "../support/chat";
import { buildInterval, createShift, createTeam, getTeamDate } from "../support/factories";
import { openDirectConversation, openSocket, sendMessage } from "../support/socket-client";
import { getButton, getShiftCards, getVisibleText, openApp, openSecondApp } from "./support/app";
import { getComposer, getMessages, typeAndSend } from "./support/chat";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

test("acceptance 12: teammates chat without seeing each other's contact", async ({
  page,
  server,
}) => {
  const { theo, priya } = await createChatTeam(server);
  await openApp(page, theo, "/app/chat");
  const priyaPage = await openSecondApp(page, priya, "/app/chat");
  await expect(getVisibleText(page, "No messages yet")).toBeVisible();

  await typeAndSend(priyaPage, "Who has the keys?");
  await expect(getMessages(page)).toHaveText([/Priya Nandal.*Who has the keys\?/]);
  await typeAndSend(page, "I do");
  await expect(getMessages(priyaPage).last()).toHaveText(/Theo Brask.*I do/);
  await expectNoAccessibilityViolations(page);
  expect(await page.content()).not.toContain(priya.contact);
  expect(await priyaPage.content()).not.toContain(theo.contact);

  await getButton(page, "Open Priya Nandal's profile").click();
  await expect(page.getByRole("heading", { name: "Priya Nandal" })).toBeVisible();
  expect(await page.content()).not.toContain(priya.contact);
});

test("acceptance 11: chat reopens offline with its messages and cannot send", async ({
  page,
  context,
  server,
}) => {
  const { theo, priya, channel } = await createChatTeam(server);
  await sendMessage(server, priya, channel, "See you at nine");
  await openApp(page, theo, "/app/chat");
  await getComposer(page).fill("Half-written");
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => page.evaluate(() => localStorage["rotapin.cache"] ?? ""))
    .toContain("at nine");

  await context.setOffline(true);
  await page.reload();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getMessages(page)).toHaveText([/See you at nine/]);
  await expect(getComposer(page)).toBeDisabled();
  await expect(getButton(page, "Send")).toBeDisabled();

  await context.setOffline(false);
  await getButton(page, "Send").click();
  await expect(getMessages(page).last()).toHaveText(/Half-written/);
});

test("a shift card follows its shift through an edit and a deletion", async ({ page, server }) => {
  const { team, admin, theo } = await createChatTeam(server);
  const shift = await createShift(admin, team, { assignee: theo });
  await openApp(page, theo, `/app/shifts/${shift.id}`);
  await getButton(page, "Chat about this shift").click();
  await expect(page.getByTestId("draft-attachment")).toContainText("9:00 AM – 5:00 PM");
  await typeAndSend(page, "Can I start later?");
  const card = getMessages(page).getByTestId("shift-reference");
  await expect(card).toContainText("9:00 AM – 5:00 PM");

  const interval = buildInterval(team, getTeamDate(team, 1), "10:00", "18:00");
  await admin.patch(`/shifts/${shift.id}`, { version: 1, ...interval });
  await expect(card).toContainText("10:00 AM – 6:00 PM");
  await admin.delete(`/shifts/${shift.id}?version=2`);
  await expect(card).toContainText("This shift was deleted");
});

test("a cover request can be taken from its card in chat", async ({ page, server }) => {
  const { team, admin, theo, priya } = await createChatTeam(server);
  const shift = await createShift(admin, team, { assignee: priya });
  await openApp(page, theo, "/app/chat");
  await expect(getVisibleText(page, "No messages yet")).toBeVisible();
  await priya.post("/swaps", { type: "cover", shiftId: shift.id });

  const card = page.getByTestId("request-chat-card");
  await getButton(card, "Offer to take").click();
  await getButton(page, "Take shift").click();
  await expect(getButton(card, "Offer to take")).toBeHidden();
  expect((await theo.get(`/shifts/${shift.id}`)).assigneeId).toBe(theo.id);
});

test("a direct message counts as unread until it is opened", async ({ page, server }) => {
  const { theo, priya, direct } = await createChatTeam(server);
  await openApp(page, theo);
  const chatTab = page.getByRole("tab", { name: "Chat" });
  await sendMessage(server, priya, direct, "Got a minute?");
  await expect(chatTab).toContainText("1");

  await chatTab.click();
  await page.getByRole("tab", { name: "Direct" }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByTestId("direct-conversation").click();
  await expect(getMessages(page)).toHaveText([/Got a minute\?/]);
  await getButton(page, "Back").click();
  await expect(chatTab).toHaveText("Chat");
});

test("a direct chat that moves to the top of a long list is in view", async ({ page, server }) => {
  const memberNames = Array.from({ length: 8 }, (_, index) => `Nurse ${index}`);
  const { team, admin, members } = await createTeam(server, { memberNames });
  const sendToAdmin = async (member, body) =>
    sendMessage(server, member, await openDirectConversation(member, team, admin), body);
  for (const member of members) await sendToAdmin(member, "Hello");
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, admin, "/app/chat");
  await page.getByRole("tab", { name: "Direct" }).click();
  await expect(page.getByTestId("direct-conversation")).toHaveCount(8);

  await sendToAdmin(members[0], "Running late");

  await expect(page.getByText("Running late")).toBeInViewport();
});

test("a new direct message starts from the member list", async ({ page, server }) => {
  const { admin, theo } = await createChatTeam(server);
  const adminSocket = await openSocket(server, admin);
  await openApp(page, theo, "/app/chat");
  await getButton(page, "New message").click();
  await page.getByLabel("Find a teammate").fill("maya");
  await expectNoAccessibilityViolations(page);
  await page.getByRole("button", { name: "Maya Okoro" }).click();
  await typeAndSend(page, "Can we talk?");

  expect((await adminSocket.waitForFrame({ type: "message" })).body).toBe("Can we talk?");
});

test("a long chat opens at its end and pages back to its start", async ({ page, server }) => {
  const { theo, priya, channel } = await createChatTeam(server);
  const socket = await openSocket(server, priya);
  for (let index = 0; index < 120; index++) await socket.sendMessage(channel, `Note ${index}`);
  await openApp(page, theo, "/app/chat");
  await expect(getButton(page, "Note 119")).toBeInViewport();

  await expect(async () => {
    await page.getByTestId("message-list").evaluate((list) => (list.scrollTop -= 1500));
    await expect(getButton(page, "Note 0")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await getButton(page, "Go to the latest message").click();
  await expect(getButton(page, "Note 119")).toBeInViewport();
});

test("messages that arrive while another tab is open are in view on return", async ({
  page,
  server,
}) => {
  const { theo, priya, channel } = await createChatTeam(server);
  const socket = await openSocket(server, priya);
  for (let index = 0; index < 30; index++) await socket.sendMessage(channel, `Old ${index}`);
  await openApp(page, theo, "/app/chat");
  await expect(getButton(page, "Old 29")).toBeInViewport();

  await page.getByRole("tab", { name: "Schedule" }).click();
  for (let index = 0; index < 20; index++) await socket.sendMessage(channel, `New ${index}`);
  const chatTab = page.getByRole("tab", { name: "Chat" });
  await expect(chatTab).toContainText("20");
  await chatTab.click();
  await expect(getButton(page, "New 19")).toBeInViewport();
});

test("removal takes the team off an open app at once", async ({ page, server }) => {
  const { team, admin, theo } = await createChatTeam(server);
  await createShift(admin, team, { date: getTeamDate(team) });
  await openApp(page, theo);
  await expect(getShiftCards(page)).toHaveCount(1);

  await admin.delete(`/teams/${team.id}/members/${theo.id}`);
  await expect(getVisibleText(page, "Create or join a team to get started")).toBeVisible();
});
