import { addDays } from "@rotapin/core/time/calendar";
import {
  addMember,
  buildInterval,
  createTeam,
  getTeamDate,
  listShifts,
} from "../support/factories";
import { importFile, publishReviewed } from "../support/imports";
import { requestCover } from "../support/swap-factories";
import { getButton, getVisibleText, openApp } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";
import { buildWeekCsv, pickFile, READING_TIMEOUT } from "./support/imports";

const WEEK = {
  "Maya Okoro": ["08:00-16:00", "08:00-16:00", "", "", "", "", ""],
  "Theo Brask": ["", "", "09:00-17:00", "09:00-17:00", "", "", ""],
  "Sam K": ["", "", "", "", "12:00-20:00", "", ""],
};

let team, admin, theo, firstDate;
test.beforeEach(async ({ server }) => {
  ({ team, admin } = await createTeam(server));
  theo = await addMember(server, team, "Theo Brask");
  firstDate = getTeamDate(team, 7);
});

const importWeek = (cellsByName) =>
  importFile(admin, team, buildWeekCsv(firstDate, cellsByName).buffer);

async function publishReview(page, label) {
  await getButton(page, `Publish ${label}`).click();
  await expect(getVisibleText(page, `Published ${label}`)).toBeVisible();
}

async function saveDialog(page, valuesByLabel) {
  const dialog = page.getByRole("dialog");
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await dialog.getByLabel(label, { exact: true }).fill(value);
  }
  await getButton(dialog, "Save").click();
  await expect(dialog).toBeHidden();
}

test("a review keeps its edits when it is resumed from the schedule", async ({ page }) => {
  await openApp(page, admin, "/app/import");
  await pickFile(page, "Choose a file", buildWeekCsv(firstDate, WEEK));
  await page.getByRole("button", { name: "Edit Sam K" }).click(READING_TIMEOUT);
  await getButton(page, "Delete").click();
  await getButton(page, "Add a missed shift").click();
  await page.getByLabel("Person").selectOption({ label: "Theo Brask" });
  // A trial click waits for the sheet to stop sliding, which axe needs to measure contrast.
  await getButton(page, "Save").click({ trial: true });
  await expectNoAccessibilityViolations(page);
  await saveDialog(page, { "Start time": "22:00", "End time": "06:00" });
  await page.getByRole("button", { name: /Week of .*Change/ }).click();
  await getButton(page, "Week later").click();
  await page.getByRole("button", { name: "Start on" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.goto("/app/schedule");
  await page.getByRole("button", { name: "Finish your import" }).click();
  await publishReview(page, "5 shifts");

  expect((await listShifts(admin, team))[1]).toMatchObject({
    assigneeId: theo.id,
    ...buildInterval(team, addDays(firstDate, 7), "22:00", "06:00"),
  });
});

test("closing the row editor asks before it discards an edit", async ({ page }) => {
  await openApp(page, admin, `/app/import/${(await importWeek(WEEK)).id}`);
  await page.getByRole("button", { name: "Edit Sam K" }).click();
  const editor = page.getByRole("dialog", { name: "Edit shift" });
  await editor.getByLabel("End time").fill("21:00");

  await getButton(editor, "Close").click();
  await getButton(page, "Keep editing").click();
  await expect(editor.getByLabel("End time")).toHaveValue("21:00");

  await getButton(editor, "Close").click();
  await getButton(page, "Discard").click();
  await expect(editor).toBeHidden();
});

test("names, codes and words are asked once and can be edited later", async ({ page }) => {
  const sheet = {
    "Maya Okoro": ["08:00-16:00", "17:00-close", "", "N", "", "08:00-16:00", ""],
    Teddy: ["N", "N", "", "09:00-17:00", "09:00-17:00", "", ""],
  };
  await openApp(page, admin, `/app/import/${(await importWeek(sheet)).id}`);

  await page.getByLabel("Who is “Teddy”?").selectOption({ label: "Theo Brask" });
  await expect(page.getByText("Who is “Teddy”?")).toBeHidden();
  await getButton(page, "Set times").click();
  await saveDialog(page, { "Start time": "22:00", "End time": "06:00" });
  await getButton(page, "Set time").click();
  await saveDialog(page, { Time: "23:00" });
  await publishReview(page, "8 shifts");

  expect((await importWeek(sheet)).review).toMatchObject({
    unknownTerms: [],
    counts: { unchanged: 8 },
  });
  await page.goto("/app/import-memory");
  await page.getByRole("button", { name: "close 11:00 PM" }).click();
  await saveDialog(page, { Time: "22:30" });
  await expect(page.getByRole("button", { name: "close 10:30 PM" })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Forget Teddy").click();
  await expect(getButton(page, "Forget Teddy")).toBeHidden();
});

test("a corrected sheet shows its differences, keeps a cover and confirms a removal", async ({
  page,
}) => {
  await publishReviewed(admin, await importWeek(WEEK));
  const request = await requestCover(theo, (await listShifts(admin, team))[2]);
  await admin.post(`/swaps/${request.id}/offer`);
  const job = await importWeek({
    ...WEEK,
    "Maya Okoro": ["10:00-18:00", "", "", "", "", "", "08:00-16:00"],
  });

  await openApp(page, admin, `/app/import/${job.id}`);

  await expect(
    page.getByText("1 added · 1 changed · 1 removed · 1 kept · 2 unchanged"),
  ).toBeVisible();
  await expect(page.getByTestId("changed-row")).toContainText("Was 8:00 AM – 4:00 PM");
  await expect(page.getByTestId("kept-row")).toContainText("The sheet says Theo Brask");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Publish 3 changes").click();
  await getButton(page, "Remove and publish").click();
  await expect(getVisibleText(page, "Published 3 changes")).toBeVisible();
  expect((await listShifts(admin, team)).map(({ assigneeId }) => assigneeId)).toEqual([
    admin.id,
    admin.id,
    theo.id,
    null,
    admin.id,
  ]);
});

test("a changed row can keep the app's times instead of the sheet's", async ({ page }) => {
  await publishReviewed(admin, await importWeek(WEEK));
  const job = await importWeek({
    ...WEEK,
    "Maya Okoro": WEEK["Maya Okoro"].with(0, "10:00-18:00"),
  });
  await openApp(page, admin, `/app/import/${job.id}`);
  await page.getByRole("button", { name: "Options for Maya Okoro" }).click();
  await expect(page.getByRole("button", { name: /^Use the sheet.*Current choice$/ })).toBeVisible();

  await page.getByRole("button", { name: "Keep what's in the app" }).click();

  await expect(page.getByTestId("kept-row")).toContainText("The sheet says 10:00 AM – 6:00 PM");
});

test("undoing a publish lists the shifts that changed since", async ({ page }) => {
  await openApp(page, admin, `/app/import/${(await importWeek(WEEK)).id}`);
  await publishReview(page, "5 shifts");
  const [, , editedShift] = await listShifts(admin, team);
  await theo.patch(`/shifts/${editedShift.id}`, { version: 1, notes: "Bring keys" });

  await getButton(page, "Undo").click();
  await getButton(page, "Undo publish").click();

  await expect(page.getByRole("dialog", { name: "Publish undone" })).toContainText("Theo Brask");
  expect(await listShifts(admin, team)).toMatchObject([{ id: editedShift.id }]);
});

test("several unknown names are left unassigned in one tap", async ({ page }) => {
  const job = await importWeek({ ...WEEK, "Ivo Marsh": WEEK["Sam K"], "Nia Cole": WEEK["Sam K"] });
  await openApp(page, admin, `/app/import/${job.id}`);
  await expect(page.getByText("3 names match no member")).toBeVisible();

  await getButton(page, "Leave unassigned").click();

  await expect(getButton(page, "Leave unassigned")).toBeHidden();
});

test("discarding a review returns to the schedule", async ({ page }) => {
  await openApp(page, admin, `/app/import/${(await importWeek(WEEK)).id}`);

  await getButton(page, "Discard import").click();
  await getButton(page, "Discard").click();

  await expect(getVisibleText(page, "No shifts yet")).toBeVisible();
  expect(await admin.get(`/teams/${team.id}/imports`)).toEqual([]);
});

test("an admin keeps only their own row", async ({ page }) => {
  await openApp(page, admin, `/app/import/${(await importWeek(WEEK)).id}`);

  await page.getByRole("switch", { name: "Keep only my shifts" }).click();
  await publishReview(page, "2 shifts");

  expect(await listShifts(admin, team)).toMatchObject([
    { assigneeId: admin.id },
    { assigneeId: admin.id },
  ]);
});

test("a late joiner is linked to their printed name in one tap", async ({ page, server }) => {
  await publishReviewed(admin, await importWeek(WEEK));
  await openApp(page, admin);
  const sam = await addMember(server, team, "Sam Kowalski");

  await getButton(page, "Link shifts").click();

  await expect(getButton(page, "Link shifts")).toBeHidden();
  expect((await listShifts(admin, team)).at(-1)).toMatchObject({
    assigneeId: sam.id,
    printedName: null,
  });
});
