import { Buffer } from "node:buffer";
import { addDays } from "@rotapin/core/time/calendar";
import { getDaysInterval } from "@rotapin/core/time/zones";
import { MAX_CACHE_BYTES, serializeBoundedCache } from "@/lib/offline/cache-snapshot";
import { getShiftListKey, TEAMS_KEY } from "@/lib/queries/keys";
import { buildShift, TEAM } from "../support/records";

const MONDAY = "2027-03-08";

function buildWeekQuery(weekOffset, dataUpdatedAt) {
  const interval = getDaysInterval(addDays(MONDAY, 7 * weekOffset), 7, TEAM.timezone);
  // Three-byte characters make the size in bytes differ from the string length.
  const data = Array.from({ length: 100 }, () => buildShift({ notes: "勤".repeat(500) }));
  return {
    queryKey: getShiftListKey({ teamId: TEAM.id, interval }),
    state: { data, dataUpdatedAt },
  };
}

const serializeQueries = (queries) =>
  serializeBoundedCache({ timestamp: Date.parse(MONDAY), buster: "", clientState: { queries } });

const parseQueries = (json) => JSON.parse(json).clientState.queries;

const pastWeeks = Array.from({ length: 20 }, (_, index) => buildWeekQuery(-1 - index, 100 + index));

test("the stored cache stays within its byte limit", () => {
  expect(Buffer.byteLength(serializeQueries(pastWeeks))).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

test("the team list and the current week outrank weeks that were viewed more recently", () => {
  const teams = { queryKey: TEAMS_KEY, state: { data: [TEAM], dataUpdatedAt: 1 } };
  const currentWeek = buildWeekQuery(0, 2);

  const stored = parseQueries(serializeQueries([...pastWeeks, currentWeek, teams]));

  expect(stored.slice(0, 3).map(({ queryKey }) => queryKey)).toEqual(
    [teams, currentWeek, pastWeeks.at(-1)].map(({ queryKey }) => queryKey),
  );
});

test("a query whose refetch failed is stored with its data and without its error", () => {
  const state = { data: [TEAM], dataUpdatedAt: 1, status: "error", error: new Error("Offline") };

  const [stored] = parseQueries(serializeQueries([{ queryKey: TEAMS_KEY, state }]));

  expect(stored.state).toMatchObject({ data: [TEAM], status: "success", error: null });
});
