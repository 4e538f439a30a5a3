import { apiRouter } from "@rotapin/backend/routes/index";
import { beforeAll, describe, expect, test } from "vitest";
import { routeCases, sendRequest } from "../../support/routes";
import { ALL_CALLERS, SIGNED_IN_USERS } from "../../support/routes/callers";
import { createRouteFixture } from "../../support/routes/fixture";
import { formatRoute, getRouteDefinition, setUpRouteTests, toTestRows } from "./support";

const { server, getFixture } = setUpRouteTests();

function getExpectedStatus({ allowedCallers, deniedStatuses }, callerName) {
  if (allowedCallers.includes(callerName)) return 200;
  return deniedStatuses?.[callerName] ?? (callerName === "anonymous" ? 401 : 403);
}

/** Calls the route as every caller. Refused callers go first, and share one prepared input. */
async function callAsEveryone(fixture, routeCase) {
  const { allowedCallers, prepare } = routeCase;
  const deniedCallers = ALL_CALLERS.filter((callerName) => !allowedCallers.includes(callerName));
  const deniedInput = await prepare(fixture, fixture.member);
  const calls = [];
  for (const callerName of [...deniedCallers, ...allowedCallers]) {
    const caller = fixture[callerName];
    const input = deniedCallers.includes(callerName) ? deniedInput : await prepare(fixture, caller);
    calls.push({ callerName, input, ...(await sendRequest(caller, routeCase, input)) });
  }
  return calls;
}

test("the table has a case for every route, and no other", () => {
  const tableRoutes = new Set(routeCases.map(({ route }) => route));
  expect(tableRoutes).toEqual(new Set(apiRouter.routes.map(formatRoute)));
});

describe.each(toTestRows(routeCases))("%s", (_name, routeCase) => {
  let fixture, calls;

  beforeAll(async () => {
    fixture = await getFixture(routeCase);
    calls = await callAsEveryone(fixture, routeCase);
  });

  test(`allows only ${routeCase.allowedCallers.join(", ")}`, () => {
    expect(calls.map(({ callerName, status }) => [callerName, status])).toEqual(
      calls.map(({ callerName }) => [callerName, getExpectedStatus(routeCase, callerName)]),
    );
  });

  test("reveals no other person's contact", () => {
    for (const { callerName, input, text } of calls) {
      const ownContact = input.body?.contact ?? fixture[callerName].contact;
      const remainingText = text.replace(`"authSubject":"${ownContact}"`, "");
      expect(remainingText).not.toMatch(/authSubject|@example\.com|\.invalid/);
      for (const userName of SIGNED_IN_USERS) {
        expect(remainingText).not.toContain(fixture[userName].contact.replace("+", ""));
      }
    }
  });

  test("responds with exactly the declared schema", () => {
    const [[mediaType, { schema }]] = Object.entries(
      getRouteDefinition(routeCase).responses[200].content,
    );
    for (const { headers, text } of calls.filter(({ status }) => status === 200)) {
      expect(headers.get("Content-Type")).toContain(mediaType.replace("*", ""));
      // Parsing removes undeclared fields, so equality also shows that there are none.
      if (mediaType === "application/json") {
        expect(JSON.parse(text)).toEqual(schema.parse(JSON.parse(text)));
      }
    }
  });
});

test("a removed member loses access to the records that they owned", async () => {
  const fixture = await createRouteFixture(server);
  const { team, admin, member } = fixture;
  const memberCases = routeCases.filter(
    ({ allowedCallers }) =>
      allowedCallers.includes("member") && !allowedCallers.includes("removedMember"),
  );
  const inputs = new Map();
  for (const routeCase of memberCases)
    inputs.set(routeCase, await routeCase.prepare(fixture, member));

  await admin.delete(`/teams/${team.id}/members/${member.id}?keepJoinCode=true`);

  for (const [routeCase, input] of inputs) {
    const { status } = await sendRequest(member, routeCase, input);
    // Time off is deleted with the membership.
    expect.soft(status, routeCase.name).toBe(routeCase.route.includes(" /time-off/") ? 404 : 403);
  }
});
