import { MAX_SHIFTS_PER_RANGE } from "@rotapin/core/limits";
import { beforeAll, expect, test } from "vitest";
import { createShift, createTeam } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const FULL_RANGE = "from=2027-03-08T00:00:00Z&to=2027-03-09T00:00:00Z";
const OVERFULL_RANGE = "from=2027-03-07T00:00:00Z&to=2027-03-09T00:00:00Z";

const server = setUpTestServer();
let team, admin;

beforeAll(async () => {
  ({ team, admin } = await createTeam(server));
  // One shift on 7 March, and the maximum on 8 March.
  await server.db.$executeRaw`
    INSERT INTO "Shift" (id, "teamId", "assigneeId", start, "end", "updatedAt")
    SELECT gen_random_uuid(), ${team.id}::uuid, ${admin.id}::uuid, start, start + '8 hours', start
    FROM generate_series(0, ${MAX_SHIFTS_PER_RANGE}::int) index,
      make_timestamptz(2027, 3, 7 + least(index, 1), 9, 0, 0, 'UTC') start`;
});

test("lists a range that has the maximum number of shifts", async () => {
  const shifts = await admin.get(`/teams/${team.id}/shifts?${FULL_RANGE}`);
  expect(shifts.length).toBe(MAX_SHIFTS_PER_RANGE);
});

test.each(["/teams/{id}/shifts", "/me/shifts"])("%s refuses one shift more", async (route) => {
  const path = `${route.replace("{id}", team.id)}?${OVERFULL_RANGE}`;
  const { status, error } = await admin.request("GET", path);
  expect([status, error.message]).toEqual([
    400,
    "These days have more than 50,000 shifts. Choose fewer days.",
  ]);
});

test("a shift is repeated across days that have more shifts than one read may list", async () => {
  const { id, version } = await createShift(admin, team, { assignee: null, date: "2027-03-06" });
  const dates = ["2027-03-07", "2027-03-09"];

  expect((await admin.post(`/shifts/${id}/repeat`, { version, dates })).createdCount).toBe(2);
});
