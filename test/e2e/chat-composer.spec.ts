import sharp from "sharp";
import { createChatTeam, listMessages } from "../support/chat";
import { getButton, getVisibleText, openApp, openSecondApp } from "./support/app";
import { getComposer, getMessages, typeAndSend } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { pickFile } from "./support/imports";

async function attachPhoto(page) {
  const create = { width: 800, height: 600, channels: 3, background: "teal" };
  const buffer = await sharp({ create }).png().toBuffer();
  await getButton(page, "Attach a shift or a photo").click();
  await pickFile(page, "Choose from library", { name: "week.png", mimeType: "image/png", buffer });
  await expect(page.getByTestId("draft-attachment")).toBeVisible();
}

test("text over 2,000 characters is kept but cannot be sent", async ({ page, server }) => {
  const { theo } = await createChatTeam(server);
  await openApp(page, theo, "/app/chat");
  await getComposer(page).fill("x".repeat(2003));
  await expect(getVisibleText(page, "3 characters too many")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
});

test("a refused message survives a reload and can be retried", async ({ page, server }) => {
  const { theo, priya, direct } = await createChatTeam(server);
  await priya.put(`/me/blocks/${theo.id}`);
  await openApp(page, theo, `/app/chat/direct/${priya.id}`);
  await typeAndSend(page, "Sorry about earlier");
  await expect(page.getByTestId("unsent-message")).toContainText("Not sent");

  await priya.delete(`/me/blocks/${theo.id}`);
  await page.reload();
  await getButton(page, "Try again").click();
  await expect(getMessages(page)).toHaveText([/Sorry about earlier/]);
  expect(await listMessages(priya, direct)).toHaveLength(1);
});

test("a member posts a photo, and only an admin is offered its import", async ({
  page,
  server,
}) => {
  const { admin, theo } = await createChatTeam(server);

  const adminPage = await openSecondApp(page, admin, "/app/chat");
  await openApp(page, theo, "/app/chat");

  await attachPhoto(page);
  await typeAndSend(page, "Next week");

  const photo = adminPage.getByRole("img", { name: "Photo from Theo Brask" });
  await expect(photo).toHaveJSProperty("naturalWidth", 720);
  await expect(getButton(adminPage, "Import this schedule")).toBeVisible();
  await expect(getMessages(page)).toHaveText([/Next week$/]);
});

test.describe("in a desktop browser", () => {
  test.use({ isMobile: false, hasTouch: false, viewport: { width: 1200, height: 800 } });

  test("Enter sends and Shift+Enter adds a line", async ({ page, server }) => {
    const { theo, channel } = await createChatTeam(server);
    await openApp(page, theo, "/app/chat");
    for (const key of ["a", "Shift+Enter", "b", "Enter"]) await getComposer(page).press(key);
    await expect.poll(() => listMessages(theo, channel)).toMatchObject([{ body: "a\nb" }]);
  });
});
