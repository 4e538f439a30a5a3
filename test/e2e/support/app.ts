import { test } from "@playwright/test";
import { getSignInCode } from "../../support/factories";

/**
 * Opens `path` signed in as a factory user, with `team` selected (by default their first team).
 * The session is stored once, so a reload after signing out stays signed out.
 */
export async function openApp(page, user, path = "/app/schedule", team?) {
  const [profile, teams] = await Promise.all([user.get("/me"), user.get("/teams")]);
  const currentTeamId = (team ?? teams[0])?.id ?? null;
  // Any document on the app's origin gives access to its storage, and this one loads no script.
  await page.goto("/health");
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    "rotapin.token": user.token,
    "rotapin.user": JSON.stringify({ version: 1, user: profile }),
    "rotapin.team": JSON.stringify({ version: 1, state: { currentTeamId } }),
  });
  await page.goto(path);
}

/**
 * Opens the app for another user in a browser context of their own, which closes with `page`.
 * `contextOptions` override the project's, for example `{ locale: "en-GB" }`.
 */
export async function openSecondApp(page, user, path?, contextOptions = {}) {
  const context = await page.context().browser().newContext(contextOptions);
  page.once("close", () => context.close().catch(() => {}));
  const secondPage = await context.newPage();
  await test.step(`Open the app as ${user.displayName}`, () => openApp(secondPage, user, path));
  return secondPage;
}

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export async function requestCode(page, contact) {
  await page.getByLabel("E-mail").fill(contact);
  await getButton(page, "Send me a code").click();
  await page.getByLabel("Six-digit code").waitFor();
}

/** Signs in through the Sign in screen. */
export async function signIn(page, server, contact) {
  await requestCode(page, contact);
  await page.getByLabel("Six-digit code").fill(getSignInCode(server, contact));
}

/** Matches only visible text: screens below the top of the stack stay in the document, hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getShiftCards(page) {
  return page.getByTestId("shift-card").filter({ visible: true });
}

export async function chooseFromWeekMenu(page, label) {
  await page.getByRole("button", { name: /planning menu$/ }).click();
  await getButton(page.getByRole("dialog"), label).click();
}
