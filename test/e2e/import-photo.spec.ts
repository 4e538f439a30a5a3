import { readFileSync } from "node:fs";
import { createBlankImage } from "../support/canned-roster-reader";
import { createTeam, getTeamDate, listShifts } from "../support/factories";
import { getTeamChannel } from "../support/socket-client";
import { getButton, getVisibleText, openApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";
import { pickFile, READING_TIMEOUT, renderWeekPhoto } from "./support/imports";

const SAMPLE_PHOTO_PATH = "dev/samples/week-schedule.jpg";
const SAMPLE = JSON.parse(readFileSync("dev/samples/week-schedule.json", "utf8"));

function createSampleTeam(server) {
  const [adminName, ...memberNames] = SAMPLE.members;
  return createTeam(server, { adminName, memberNames });
}

/** Null while the image is not laid out. */
async function getPhotoScale(page) {
  const box = await page.getByRole("dialog").getByRole("img").boundingBox();
  return box && box.width / page.viewportSize().width;
}

test("a clear photo is reviewed and published as a matching number of shifts", async ({
  page,
  server,
}) => {
  const { team, admin } = await createSampleTeam(server);
  await openApp(page, admin);
  await getButton(page, "Import a schedule").click();
  await expectNoAccessibilityViolations(page);

  await pickFile(page, "Choose from library", SAMPLE_PHOTO_PATH);

  const uncertainRow = page.getByTestId("uncertain-row");
  await expect(uncertainRow).toContainText(/Sam K.*[0-6]\d%.*am or pm\?/, READING_TIMEOUT);
  await expect(uncertainRow.getByRole("img", { name: "6-11" })).toBeVisible();
  await expect(page.getByTestId("added-row").first()).toContainText(/([7-9]\d|100)%/);
  await expectNoAccessibilityViolations(page);

  await getButton(page, "View the photo").click();
  await getButton(page, "Zoom in").click();
  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(2);
  await getButton(page, "Close photo").click();

  await getButton(page, "Leave unassigned").click();
  await expect(page.getByText("Who is “Sam K”?")).toBeHidden();
  await getButton(uncertainRow, "PM").click();
  await expect(uncertainRow).toBeHidden();
  await getButton(page, `Publish ${SAMPLE.shifts.length} shifts`).click();

  await expect(getVisibleText(page, `Published ${SAMPLE.shifts.length} shifts`)).toBeVisible();
  expect(await listShifts(admin, team)).toHaveLength(SAMPLE.shifts.length);
});

test("a blank photo offers Retake and Add manually", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, "/app/import");
  // The server takes no WebP, so this also covers the conversion to JPEG.
  const buffer = await createBlankImage().webp().toBuffer();

  await pickFile(page, "Take a photo", { name: "blank.webp", mimeType: "image/webp", buffer });

  await expect(page.getByText("Couldn't read this photo")).toBeVisible(READING_TIMEOUT);
  await expect(page.getByText("No shifts were found")).toBeVisible();
  await expect(getButton(page, "Retake")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Add manually").click();
  await expect(page.getByLabel("Start time")).toBeVisible();
});

test("a clean 40-shift photo is published in five taps or fewer", async ({ page, server }) => {
  const { team, admin } = await createSampleTeam(server);
  const week = ["08:00-16:00", "09:00-17:00", "", "10:00-18:00", "12:00-20:00", "", "07:00-15:00"];
  const cellsByName = Object.fromEntries(
    SAMPLE.members.map((name, index) => [name, week.map((_, day) => week[(day + index) % 7])]),
  );
  const photo = await renderWeekPhoto(page, getTeamDate(team, 7), cellsByName);
  await openApp(page, admin);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => window.tapCount++, { capture: true });
  });

  await getButton(page, "Add").click();
  await page.getByRole("button", { name: "Import photo" }).click();
  await pickFile(page, "Take a photo", photo);
  await getButton(page, "Publish 40 shifts").click(READING_TIMEOUT);

  await expect(getVisibleText(page, "Published 40 shifts")).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
  expect(await listShifts(admin, team)).toHaveLength(40);
});

test("a chat photo is imported, and zooms on a double tap", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  const form = new FormData();
  form.append("file", new Blob([readFileSync(SAMPLE_PHOTO_PATH)]), "wall.jpg");
  const channel = await getTeamChannel(admin, team);
  const message = await admin.post(`/conversations/${channel.id}/photos`, form);

  await openApp(page, admin, `/app/import?messageId=${message.id}`);
  await getButton(page, "View the photo").click(READING_TIMEOUT);
  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(1);
  await page.mouse.dblclick(200, 400);

  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(3);
});

test("importing is disabled while offline", async ({ page, server }) => {
  const { admin } = await createTeam(server);
  await openApp(page, admin, "/app/import");
  await expect(getButton(page, "Take a photo")).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getVisibleText(page, "You're offline").first()).toBeVisible();
  await expect(getButton(page, "Take a photo")).toBeDisabled();
});

test.describe("in a desktop browser", () => {
  test.use({ isMobile: false, hasTouch: false, viewport: { width: 1280, height: 800 } });

  test("the review shows the photo beside its rows", async ({ page, server }) => {
    const { admin } = await createSampleTeam(server);
    await openApp(page, admin, "/app/import");

    await pickFile(page, "Choose a photo", SAMPLE_PHOTO_PATH);

    await expect(page.getByTestId("uncertain-row")).toBeInViewport(READING_TIMEOUT);
    await expect(page.getByRole("img", { name: "Page 1" })).toBeInViewport();
    await expectNoAccessibilityViolations(page);
  });
});
