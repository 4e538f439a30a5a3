import { createChatTeam } from "../support/chat";
import { sendMessage } from "../support/socket-client";
import { getButton, getVisibleText, openApp, openSecondApp } from "./support/app";
import { getComposer, getMessages } from "./support/chat";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

test("a member deletes their own message", async ({ page, server }) => {
  const { theo, channel } = await createChatTeam(server);
  await sendMessage(server, theo, channel, "Wrong chat");
  await openApp(page, theo, "/app/chat");
  await getButton(page, "Wrong chat").click();
  await getButton(page, "Delete message").click();
  await getButton(page, "Delete").click();
  await expect(getMessages(page)).toHaveText([/Message deleted/]);
});

test("an admin is alerted to a reported direct message and removes it", async ({
  page,
  server,
}) => {
  const { admin, theo, priya, direct } = await createChatTeam(server);
  await sendMessage(server, priya, direct, "Something unkind");
  const adminPage = await openSecondApp(page, admin, "/app/chat/reports");
  await openApp(page, theo, `/app/chat/direct/${priya.id}`);

  await getButton(page, "Something unkind").click();
  await getButton(page, "Report to admins").click();
  await page.getByLabel("What's wrong?").fill("It keeps happening");
  await getButton(page, "Send report").click();
  await expect(adminPage.getByTestId("reported-message")).toContainText("It keeps happening");
  await expectNoAccessibilityViolations(adminPage);
  expect(JSON.stringify(await admin.get("/alerts"))).toContain("A message was reported");

  await getButton(adminPage, "Remove").click();
  await expect(getVisibleText(adminPage, "Nothing to review")).toBeVisible();
  await expect(getMessages(page)).toHaveText([/Message deleted/]);
});

test("a member blocks and unblocks a person's direct messages", async ({ page, server }) => {
  const { theo, priya, direct } = await createChatTeam(server);
  await openApp(page, theo, `/app/chat/direct/${priya.id}`);
  await getButton(page, "Chat options").click();
  await getButton(page, "Block direct messages").click();
  await getButton(page, "Block").click();
  await expect(getVisibleText(page, "You blocked direct messages")).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  await expectNoAccessibilityViolations(page);
  expect((await sendMessage(server, priya, direct, "Hello?")).code).toBe("BLOCKED");

  await page.goto("/app/chat/blocked");
  await expect(getButton(page, "Unblock Priya Nandal")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Unblock Priya Nandal").click();
  await expect(getVisibleText(page, "No one is blocked")).toBeVisible();
});
