import { createShift, createTeam, generateEmail } from "../support/factories";
import {
  getButton,
  getShiftCards,
  getVisibleText,
  openApp,
  openSecondApp,
  signIn,
} from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

const NO_TEAM_TEXT = "Create or join a team to get started";
let team, admin, member;

test.beforeEach(async ({ server }) => {
  const created = await createTeam(server, { memberNames: ["Theo Brask"] });
  ({ team, admin } = created);
  [member] = created.members;
});

const confirmDialog = (page, label) => getButton(page.getByRole("dialog"), label).click();

test("acceptance 12: a member's profile shows their shifts and no contact", async ({ page }) => {
  await createShift(member, team);
  await openApp(page, admin, "/app/members");
  await page.getByRole("button", { name: "Theo Brask" }).click();
  await expect(getShiftCards(page)).toHaveCount(1);
  expect(await page.content()).not.toContain(member.contact);
  await expectNoAccessibilityViolations(page);
});

test("a removed member's open app drops the team at once", async ({ page }) => {
  await createShift(member, team, { roleLabel: "Sommelier" });
  const memberPage = await openSecondApp(page, member);
  await expect(getVisibleText(memberPage, "Sommelier").first()).toBeVisible();

  await openApp(page, admin, `/app/members/${member.id}`);
  await getButton(page, "Remove from team").click();
  await confirmDialog(page, "Remove");

  await expect(getVisibleText(memberPage, NO_TEAM_TEXT)).toBeVisible();
  await expect
    .poll(() => memberPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Sommelier");
});

test("the only admin can leave after promoting someone", async ({ page }) => {
  await openApp(page, admin, "/app/settings");
  await getButton(page, "Leave team").click();
  await confirmDialog(page, "See members");
  await page.getByRole("button", { name: "Theo Brask" }).click();
  await page.getByRole("switch", { name: "Admin" }).click();
  await expect(page.getByRole("switch", { name: "Admin" })).toBeChecked();

  await page.goto("/app/settings");
  await getButton(page, "Leave team").click();
  await confirmDialog(page, "Leave team");
  await expect(getVisibleText(page, NO_TEAM_TEXT)).toBeVisible();
});

test("an admin changes the team's settings", async ({ page }) => {
  await openApp(page, admin, "/app/team");
  await page.getByRole("switch", { name: "Require approval" }).click();
  await page.getByLabel("Week starts on").selectOption({ label: "Saturday" });
  await page.getByRole("button", { name: "Team name" }).click();
  await page.getByLabel("Team name").fill("Harbour Bar");
  await getButton(page, "Save").click();
  await expect
    .poll(() => admin.get(`/teams/${team.id}`))
    .toMatchObject({ name: "Harbour Bar", requireApproval: true, weekStartsOn: 6 });
});

test("a time zone change is previewed, and an open app keeps showing the same clock times", async ({
  page,
}) => {
  const shift = await createShift(member, team, { start: "09:00", end: "17:00" });
  const memberPage = await openSecondApp(page, member, `/app/shifts/${shift.id}`);
  await expect(getVisibleText(memberPage, "9:00 AM – 5:00 PM").first()).toBeVisible();

  await openApp(page, admin, "/app/team/time-zone");
  await page.getByLabel("Find a city or country").fill("san diego");
  await page.getByRole("button", { name: "Los Angeles" }).click();
  await expect(page.getByRole("dialog")).toContainText(
    "1 upcoming shift will keep the same clock times",
  );
  await confirmDialog(page, "Change");

  await expect(getVisibleText(memberPage, "Los Angeles").first()).toBeVisible();
  await expect(getVisibleText(memberPage, "9:00 AM – 5:00 PM").first()).toBeVisible();
});

test("a new display name reaches teammates", async ({ page }) => {
  const adminPage = await openSecondApp(page, admin, "/app/members");
  await openApp(page, member, "/app/account");
  await page.getByRole("button", { name: "Your name" }).click();
  await page.getByLabel("Your name").fill("Theodor Brask");
  await getButton(page, "Save").click();
  await expect(getVisibleText(adminPage, "Theodor Brask")).toBeVisible();
});

test("deleting the account returns to sign-in and ends the membership", async ({ page }) => {
  await openApp(page, member, "/app/account");
  await getButton(page, "Delete my account").click();
  await confirmDialog(page, "Delete account");
  await expect(getButton(page, "Send me a code")).toBeVisible();
  expect(await admin.get(`/teams/${team.id}/members`)).toHaveLength(1);
});

test("an invite link survives a reload and the first sign-in", async ({ page, server }) => {
  await page.goto(`/join/${team.joinCode}`);
  await expect(getButton(page, "Send me a code")).toBeVisible();
  await page.goto("/");
  await signIn(page, server, generateEmail());
  await page.getByLabel("Your name").fill("Priya Nandal");
  await getButton(page, "Continue").click();
  await confirmDialog(page, "Join team");
  await expect(getVisibleText(page, "No shifts yet")).toBeVisible();
  expect(await admin.get(`/teams/${team.id}/members`)).toHaveLength(3);
});
