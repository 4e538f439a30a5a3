import { idSchema } from "@rotapin/core/schemas/common";
import { beforeAll, describe, expect, test } from "vitest";
import { buildRequest, routeCases, sendRequest } from "../../support/routes";
import { createRouteFixture } from "../../support/routes/fixture";
import { getRouteDefinition, setUpRouteTests, toTestRows } from "./support";

const { server, getFixture } = setUpRouteTests();

const BAD_TEXTS = ["", "a\0b", "\ud800", "x".repeat(3000)];
const BAD_NUMBERS = [-1, 0.5, 2 ** 31, 1e308];
const EDGE_DATES = ["2027-02-30", "0000-01-01", "2099-12-31", "2099-12-31T23:59:59-23:59"];
const BAD_SCALARS = [...BAD_TEXTS, ...BAD_NUMBERS, ...EDGE_DATES];
const JPEG_SIGNATURE = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

/** The replacement values that each part of a request can carry. */
const BAD_VALUES = {
  params: ["a\0b", -1, 1e308],
  headers: ["", "x"],
  query: BAD_SCALARS,
  form: [...BAD_TEXTS, new File([], "empty.jpg"), new File([JPEG_SIGNATURE], "a\0b.jpg")],
  body: [...BAD_SCALARS, undefined, null, true, [[]], { a: 1 }],
};

const MALFORMED_BODIES = [
  ["application/json", '{"a":'],
  ["application/json", ""],
  ["text/plain", "a"],
  ["multipart/form-data", "a"],
  [
    "multipart/form-data; boundary=b",
    '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\na',
  ],
];

const isContainer = (value) => Array.isArray(value) || value?.constructor === Object;

/** The key path of every value nested in `container`. */
function listFieldPaths(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    [key],
    ...(isContainer(value) ? listFieldPaths(value).map((path) => [key, ...path]) : []),
  ]);
}

/** Of the parts of a request, only the JSON body can be replaced as a whole. */
const listInputPaths = (input) =>
  listFieldPaths(input).filter((path) => path.length > 1 || path[0] === "body");

const getField = (container, path) => path.reduce((value, key) => value[key], container);

function replaceField(container, [key, ...nestedPath], replacement) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    nestedPath.length > 0 ? replaceField(copy[key], nestedPath, replacement) : replacement;
  return copy;
}

/** Sends one request for each `{ path, value }`, in which every other field is valid. */
async function sendReplacements({ fixture, caller, routeCase }, replacements) {
  const responses = [];
  let input;
  for (const { path, value } of replacements) {
    input ??= await routeCase.prepare(fixture, caller);
    const response = await sendRequest(caller, routeCase, replaceField(input, path, value));
    responses.push({ field: path.join("."), value, status: response.status, text: response.text });
    // An accepted write has consumed the prepared state.
    if (response.status === 200 && !routeCase.route.startsWith("GET")) input = undefined;
  }
  return responses;
}

const isServerError = ({ status }) => status >= 500;

let otherFixture;
beforeAll(async () => void (otherFixture = await createRouteFixture(server)));

const readOtherTeam = () => otherFixture.admin.get(`/teams/${otherFixture.team.id}`);

const casesWithInput = routeCases.filter((routeCase) => getRouteDefinition(routeCase).request);

describe.each(toTestRows(casesWithInput))("%s", (_name, routeCase) => {
  let scenario, input;

  beforeAll(async () => {
    const fixture = await getFixture(routeCase);
    const caller = fixture[routeCase.allowedCallers.at(-1)];
    scenario = { fixture, caller, routeCase };
    input = await routeCase.prepare(fixture, fixture.member);
  });

  test("gives no server error for a bad value in any field", async () => {
    const replacements = listInputPaths(input).flatMap((path) =>
      BAD_VALUES[path[0]].map((value) => ({ path, value })),
    );
    expect((await sendReplacements(scenario, replacements)).filter(isServerError)).toEqual([]);
  });

  test("neither reads nor changes another team through its ids", async () => {
    const otherInput = await routeCase.prepare(otherFixture, otherFixture.member);
    const replacements = listInputPaths(otherInput)
      .map((path) => ({ path, value: getField(otherInput, path) }))
      .filter(({ path, value }) => path[0] !== "headers" && idSchema.safeParse(value).success);
    const otherTeam = await readOtherTeam();

    const responses = await sendReplacements(scenario, replacements);

    const acceptedFields = responses
      .filter(({ status }) => status === 200)
      .map(({ field }) => field);
    expect(responses.filter(isServerError)).toEqual([]);
    expect(acceptedFields).toEqual(routeCase.unverifiedIdFields ?? []);
    expect(responses.filter(({ text }) => text.includes(otherTeam.id))).toEqual([]);
    // Every write to a team advances its `eventSequence`.
    expect(await readOtherTeam()).toEqual(otherTeam);
  });

  if (!getRouteDefinition(routeCase).request.body) return;

  test("rejects a malformed body", async () => {
    const { method, path } = buildRequest(routeCase, input);
    for (const [contentType, body] of MALFORMED_BODIES) {
      const headers = {
        Authorization: `Bearer ${scenario.caller.token}`,
        "Content-Type": contentType,
      };
      const response = await fetch(server.url + path, { method, headers, body });
      expect(response.status, await response.text()).toBeOneOf([400, 415]);
    }
  });
});
