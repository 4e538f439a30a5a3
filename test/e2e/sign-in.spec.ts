import {
  createShift,
  createTeam,
  createUser,
  generateEmail,
  getSignInCode,
} from "../support/factories";
import { getButton, openApp, requestCode, signIn } from "./support/app";
import { expect, expectNoAccessibilityViolations, test } from "./support/fixtures";

test("a new user signs in, names themselves and creates a team with an empty schedule", async ({
  page,
  server,
}) => {
  const consoleMessages = [];
  page.on("console", (message) => consoleMessages.push(message.text()));
  await page.goto("/");

  await signIn(page, server, generateEmail());
  await page.getByLabel("Your name").fill("Maya Okoro");
  await getButton(page, "Continue").click();
  await expect(page.getByText("Create or join a team to get started")).toBeVisible();
  await getButton(page, "Create team").click();
  await page.getByLabel("Team name").fill("Larkfield Café");
  await getButton(page, "Create").click();

  await expect(page.getByRole("heading", { name: "No shifts yet" })).toBeVisible();
  await expect(getButton(page, "Import a schedule")).toBeEnabled();
  expect(consoleMessages).toEqual([]);
});

test("a new team takes the device's time zone and the locale's first weekday", async ({
  page,
  server,
}) => {
  const user = await createUser(server);
  await openApp(page, user);

  await getButton(page, "Create team").click();
  await page.getByLabel("Team name").fill("Ward 7");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Create").click();

  await expect(page.getByRole("heading", { name: "Ward 7" })).toBeVisible();
  expect(await user.get("/teams")).toMatchObject([{ timezone: "Europe/London", weekStartsOn: 0 }]);
});

test("a wrong code shows the error, and a resent code works", async ({ page, server }) => {
  const contact = generateEmail();
  await page.goto("/");
  await requestCode(page, contact);
  const wrongCode = getSignInCode(server, contact) === "000000" ? "111111" : "000000";

  await page.getByLabel("Six-digit code").fill(wrongCode);
  await expect(page.getByRole("alert")).toContainText("code");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Resend code").click();
  await expect(page.getByText("We sent you a new code")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(getSignInCode(server, contact));

  await expect(page.getByLabel("Your name")).toBeVisible();
});

test("an unreachable server shows Can't connect, and retrying keeps the address", async ({
  page,
  context,
}) => {
  const contact = generateEmail();
  await page.goto("/");
  await page.getByLabel("E-mail").fill(contact);

  await context.setOffline(true);
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Can't connect")).toBeVisible();
  await context.setOffline(false);
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Try again").click();

  await expect(page.getByText(`We sent it to ${contact}`)).toBeVisible();
});

test("a wrong join code is refused and the right one opens the team", async ({ page, server }) => {
  const { team } = await createTeam(server);
  await openApp(page, await createUser(server, "Theo Brask"));

  await getButton(page, "Join with code").click();
  await page.getByLabel("Join code").fill("000000");
  await getButton(page, "Join team").click();
  await expect(page.getByText("No team with this code")).toBeVisible();
  await page.getByLabel("Join code").fill(` ${team.joinCode.toLowerCase()} `);
  await getButton(page, "Join team").click();

  await expect(page.getByRole("heading", { name: team.name })).toBeVisible();
});

test("a revoked token returns to Sign in and leaves no data behind", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  await openApp(page, admin);
  await expect(page.getByRole("heading", { name: team.name })).toBeVisible();

  await admin.post("/auth/sign-out");
  await page.reload();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).not.toContain(team.name);
  expect(await readStorage()).not.toContain(admin.token);
});

test("a link to a shift survives sign-in", async ({ page, server }) => {
  const { team, admin } = await createTeam(server);
  const shift = await createShift(admin, team);
  await page.goto(`/app/shifts/${shift.id}`);

  await signIn(page, server, admin.contact);
  await page.getByRole("button", { name: team.name }).click();

  await expect(page.getByTestId("shift-times")).toHaveText("9:00 AM – 5:00 PM");
});
