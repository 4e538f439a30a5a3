import { apiRouter } from "@rotapin/backend/routes/index";
import { beforeAll, beforeEach } from "vitest";
import { createCannedRosterReader } from "../../support/canned-roster-reader";
import { getTeamDate } from "../../support/factories";
import { createRouteFixture } from "../../support/routes/fixture";
import { setUpTestServer } from "../../support/test-server";

/** A reader that finds the same shift in every upload. */
function createSingleShiftReader() {
  const reader = createCannedRosterReader();
  const date = getTeamDate({ timezone: "UTC" }, 30);
  const rows = [{ rawName: "Jonas Welde", date, start: "09:00", end: "17:00" }];
  function readSheet() {
    reader.responses.push(readSheet);
    return { firstDate: date, rows };
  }
  reader.responses.push(readSheet);
  return reader;
}

/** Registers a server. `getFixture` resolves to a shared fixture unless the case would ruin it. */
export function setUpRouteTests() {
  const server = setUpTestServer({ services: { rosterReader: createSingleShiftReader() } });
  let sharedFixture;
  beforeAll(async () => void (sharedFixture = await createRouteFixture(server)));
  beforeEach(async () => void (await server.db.rateLimitCounter.deleteMany()));
  return {
    server,
    getFixture: async ({ isDestructive }) =>
      isDestructive ? createRouteFixture(server) : sharedFixture,
  };
}

export const formatRoute = ({ method, path }) =>
  `${method.toUpperCase()} ${path.replace(/:(\w+)/g, "{$1}")}`;

/** What the case's route declares: its `request` and `responses`. */
export function getRouteDefinition(routeCase) {
  const { definitions } = apiRouter.openAPIRegistry;
  return definitions.find(({ route }) => route && formatRoute(route) === routeCase.route).route;
}

/** Rows for `test.each`, whose `$name` placeholder would truncate long names. */
export const toTestRows = (cases) => cases.map((routeCase) => [routeCase.name, routeCase]);
