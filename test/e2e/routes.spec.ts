import { readdirSync, readFileSync } from "node:fs";
import { generateEmail } from "../support/factories";
import { getButton, getVisibleText, openApp, signIn } from "./support/app";
import { expect, listAccessibilityViolations, test } from "./support/fixtures";
import { createLongNameTeam } from "./support/long-name-team";

const NAVIGATION_DIRECTORY = "mobile/src/navigation";

/** Each path pattern, with text that its screen shows once it has loaded. */
const ONBOARDING_ROUTES = {
  "app/sign-in": "Send me a code",
  "app/name": "Use a different account",
  "app/start": "Create or join a team to get started",
};
const TEAM_ROUTES = {
  "app/schedule": "Your next shift",
  "app/schedule/:date": "Overlaps with you",
  "app/shifts/:shiftId": "Overlap",
  "app/shifts/:shiftId/repeat": "Repeat every",
  "app/shifts/:shiftId/swap": "12:30 PM – 11:30 PM",
  "app/shift-editor": "Save shift",
  "app/swaps": "Offer to take",
  "app/swaps/new": "Which shift can't you make?",
  "app/chat": "Cover request",
  "app/chat/direct/:userId": "Directions",
  "app/chat/new": "Wolfeschlegelsteinhausen",
  "app/chat/reports": "Reported by",
  "app/chat/blocked": "No one is blocked",
  "app/alerts": "Latest",
  "app/unconfirmed-changes": "Nudge",
  "app/import/:importId?": "Leave unassigned",
  "app/import-memory": "Add a code or word",
  "app/copy-week": "Copy 5 shifts",
  "app/time-off": "Still on 1 shift",
  "app/time-off/new": "Still on 1 shift",
  "app/hours": "Team total",
  "app/month": /You have no shifts|Ends the next day/,
  "app/calendar-feed": "Create my link",
  "app/export": "Export CSV",
  "app/share": "Copy text",
  "app/invite": "Copy link",
  "app/settings": "Remind me before a shift",
  "app/account": "You sign in with",
  "app/members": "Wolfeschlegelsteinhausen",
  "app/members/:userId": "12:30 PM – 11:30 PM",
  "app/team": "Require approval",
  "app/team/time-zone": "Abidjan",
  "app/teams": "Current",
};

test.use({ viewport: { width: 320, height: 800 } });

/** Reads the source as text, because the linking config imports React Native modules. */
function listLinkingPatterns() {
  return readdirSync(NAVIGATION_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(`${NAVIGATION_DIRECTORY}/${fileName}`, "utf8"))
    .flatMap((source) => source.match(/(?<=")app\/[^"]+/g) ?? []);
}

function collectConsoleMessages(page) {
  const messages = [];
  page.on("console", (message) => messages.push(`${page.url()}: ${message.text()}`));
  page.on("pageerror", (error) => messages.push(`${page.url()}: ${error.message}`));
  return messages;
}

/** Navigates as the browser's history buttons do, which is much faster than a page load. */
function navigateInApp(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

/** The text of the elements that cross the viewport's left or right edge. */
function listOverflowingText(page) {
  return page.locator("#root :is(div, button, input, h1, h2):visible").evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > document.documentElement.clientWidth;
      })
      .map((element) => element.textContent),
  );
}

/** A media query's change event fires on the next frame, and React renders after that. */
function waitForRender(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(() => resolve(), { timeout: 2000 })),
      ),
  );
}

async function auditScreen(page, path, loadedText) {
  await test.step(path, async () => {
    await expect(getVisibleText(page, loadedText).first()).toBeVisible();
    await expect(page).toHaveURL(path);
    expect.soft(await listOverflowingText(page), `Overflow at ${path}`).toEqual([]);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      expect.soft(await listAccessibilityViolations(page), `${path} in ${colorScheme}`).toEqual([]);
    }
  });
}

test("the route tables cover every path of the linking config", () => {
  const visitedPatterns = Object.keys({ ...ONBOARDING_ROUTES, ...TEAM_ROUTES });

  expect(visitedPatterns.sort()).toEqual(listLinkingPatterns().sort());
});

test("onboarding routes are accessible, fit 320 px and log nothing", async ({ page, server }) => {
  const consoleMessages = collectConsoleMessages(page);
  const auditRoute = (pattern) => auditScreen(page, `/${pattern}`, ONBOARDING_ROUTES[pattern]);

  await page.goto("/app/sign-in");
  await auditRoute("app/sign-in");
  await signIn(page, server, generateEmail());
  await auditRoute("app/name");
  await page.getByLabel("Your name").fill("Maya Okoro");
  await getButton(page, "Continue").click();
  await auditRoute("app/start");

  expect(consoleMessages).toEqual([]);
});

test("team routes are accessible, fit 320 px and log nothing", async ({ page, server }) => {
  test.slow();
  const { admin, member, date, shift, importJob } = await createLongNameTeam(server);
  const params = { date, shiftId: shift.id, userId: member.id, importId: importJob.id };
  const consoleMessages = collectConsoleMessages(page);
  await openApp(page, admin);
  await page.getByRole("tablist").waitFor();

  for (const [pattern, loadedText] of Object.entries(TEAM_ROUTES)) {
    const path = `/${pattern.replace(/:(\w+)\??/g, (_match, name) => params[name])}`;
    await navigateInApp(page, path);
    await auditScreen(page, path, loadedText);
  }

  expect(consoleMessages).toEqual([]);
});
