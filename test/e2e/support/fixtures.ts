import AxeBuilder from "@axe-core/playwright";
import { expect, test as baseTest } from "@playwright/test";
import { startDeployment } from "../../support/server-process";

export { expect };

export const test = baseTest.extend({
  /** The production build, with its own database and SMTP server. */
  server: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startDeployment({ entry: "build" });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
});

/** The serious and critical violations that axe finds. */
export async function listAccessibilityViolations(page) {
  // The default mode opens an extra page for each run, to support frames, which the app has none of.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => ({
      id,
      html: nodes.slice(0, 3).map(({ html }) => html.slice(0, 200)),
    }));
}

export async function expectNoAccessibilityViolations(page) {
  expect(await listAccessibilityViolations(page)).toEqual([]);
}
