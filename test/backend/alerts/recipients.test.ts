import { queueNotice } from "@rotapin/backend/lib/alerts/queue";
import { alertSchema } from "@rotapin/core/schemas/alerts";
import { addDays } from "@rotapin/core/time/calendar";
import { beforeEach, describe, expect, test } from "vitest";
import { buildInterval, createShift } from "../../support/factories";
import { countShiftWriteQueries } from "../../support/query-count";
import { setUpTestServer } from "../../support/test-server";
import {
  createCafe,
  deleteShift,
  editShift,
  listAlertTitles,
  moveShift,
  runAsAdmin,
  TOMORROW,
  writeBatch,
} from "./support";

const server = setUpTestServer();
let cafe, team, admin, theo, priya, jonas;

beforeEach(async () => {
  cafe = await createCafe(server);
  ({ team, admin, theo, priya, jonas } = cafe);
});

const createOwnShift = (user, start = "09:00", end = "17:00", date = TOMORROW) =>
  createShift(user, team, { date, start, end });

describe("one change", () => {
  test("tells the assignee the new and the old time", async () => {
    const shift = await moveShift(admin, await createOwnShift(theo), 1);
    const [alert, ...olderAlerts] = await theo.get("/alerts");
    expect(olderAlerts).toEqual([]);
    expect(alertSchema.parse(alert)).toMatchObject({
      teamId: team.id,
      shiftId: shift.id,
      actorName: "Maya Okoro",
      title: "Your shift starts 1 h later",
      body: "Now Tue 9 Mar, 10:00 – 18:00. Was Tue 9 Mar, 09:00 – 17:00.",
    });
  });

  test("travels in an event whose only audience is the recipient", async () => {
    await moveShift(admin, await createOwnShift(theo), 1);
    const events = await server.db.teamEvent.findMany({
      where: { teamId: team.id, payload: { path: ["type"], equals: "alerts.changed" } },
    });
    const [alert] = await theo.get("/alerts");
    expect(events).toMatchObject([{ audience: [theo.id], payload: { alert } }]);
  });

  test("never alerts the actor", async () => {
    await createOwnShift(admin);
    await moveShift(admin, await createOwnShift(admin), 1);
    expect(await listAlertTitles(admin)).toEqual([]);
  });

  test("tells the old and the new assignee of a reassignment, and no co-worker", async () => {
    await createOwnShift(jonas);
    await editShift(admin, await createOwnShift(theo), { assigneeId: priya.id });
    expect(await listAlertTitles(theo)).toEqual(["Your shift went to Priya Nandal"]);
    expect(await listAlertTitles(priya)).toEqual(["You have a new shift"]);
    expect(await listAlertTitles(jonas)).toEqual([]);
  });

  test.each([
    ["only the old time", "2027-03-09", "06:00", "09:30", 1],
    ["only the new time", "2027-03-09", "17:00", "20:00", 1],
    ["both times", "2027-03-09", "12:00", "14:00", 1],
    ["the old time, overnight", "2027-03-08", "22:00", "09:15", 1],
    ["neither, ending at the old start", "2027-03-09", "06:00", "09:00", 0],
    ["neither, starting at the new end", "2027-03-09", "18:00", "22:00", 0],
  ])("a co-worker who overlaps %s", async (_name, date, start, end, expectedCount) => {
    await createOwnShift(priya, start, end, date);
    await moveShift(admin, await createOwnShift(theo), 1);
    expect(await listAlertTitles(priya)).toEqual(
      Array(expectedCount).fill("Theo Brask's shift starts 1 h later"),
    );
  });

  test("a save that changes nothing alerts nobody", async () => {
    await moveShift(admin, await createOwnShift(theo), 0);
    expect(await listAlertTitles(theo)).toEqual([]);
  });
});

describe("with change alerts off", () => {
  beforeEach(() => theo.patch("/me/preferences", { notifyChanges: false }));

  test("a shift change is skipped", async () => {
    await moveShift(admin, await createOwnShift(theo), 1);
    expect(await listAlertTitles(theo)).toEqual([]);
  });

  test("a notice reaches the inbox muted", async () => {
    const notice = { title: "Time off approved", target: { screen: "timeOff" } };
    await runAsAdmin(server, cafe, async (transaction) =>
      queueNotice(transaction, [theo.id], notice),
    );
    expect(await theo.get("/alerts")).toMatchObject([
      { ...notice, seenAt: expect.any(String), readAt: null },
    ]);
  });
});

describe("gaps", () => {
  test("admins are told when a member deletes a future shift", async () => {
    await deleteShift(theo, await createOwnShift(theo));
    expect(await listAlertTitles(admin)).toEqual(["Theo Brask's shift was cancelled"]);
    expect(await listAlertTitles(priya)).toEqual([]);
  });

  test("admins are not told when a member deletes a past shift", async () => {
    await deleteShift(theo, await createOwnShift(theo, "09:00", "17:00", "2027-03-01"));
    expect(await listAlertTitles(admin)).toEqual([]);
  });

  test("leaving is one alert that lists the vacated shifts", async () => {
    await createOwnShift(theo);
    await theo.delete(`/teams/${team.id}/members/${theo.id}`);
    expect(await admin.get("/alerts")).toMatchObject([
      {
        title: "Theo Brask left the team",
        body: "Theo Brask's shift is now unassigned. Was Tue 9 Mar, 09:00 – 17:00.",
      },
    ]);
  });
});

describe("batches", () => {
  function buildCreations(shiftCount) {
    return Array.from({ length: shiftCount }, (_, index) => ({
      type: "create",
      state: {
        assigneeId: [theo, priya, jonas][index % 3].id,
        ...buildInterval(team, addDays(TOMORROW, Math.floor(index / 3)), "09:00", "17:00"),
      },
    }));
  }

  async function countMoveQueries(shiftCount) {
    const shifts = await writeBatch(server, cafe, buildCreations(shiftCount));
    const moves = shifts.map(({ id, version, end }) => ({
      type: "update",
      id,
      version,
      state: { end: new Date(Date.parse(end) + 60_000).toISOString() },
    }));
    return countShiftWriteQueries(() => writeBatch(server, cafe, moves));
  }

  test("a publish of 120 shifts is one alert per person, nearest shift first", async () => {
    await writeBatch(server, cafe, buildCreations(120).reverse());
    const [alert, ...olderAlerts] = await theo.get("/alerts");
    expect(olderAlerts).toEqual([]);
    expect(alert).toMatchObject({
      title: "You have 40 new shifts",
      body: expect.stringMatching(/^Tue 9 Mar, 09:00 – 17:00\..*And 30 more of your shifts\.$/s),
      target: { screen: "schedule", date: TOMORROW },
    });
  });

  test("moving 2,000 shifts takes as many queries as moving 6", async () => {
    const expectedCount = await countMoveQueries(6);
    expect(expectedCount).toBeGreaterThan(5);
    expect(await countMoveQueries(2000)).toBe(expectedCount);
  });
});

describe("a change of time zone", () => {
  test("says that the clock times stay, and alerts nobody as a co-worker", async () => {
    await createOwnShift(theo);
    await createOwnShift(priya);
    await admin.patch(`/teams/${team.id}`, { timezone: "America/New_York" });
    expect(await theo.get("/alerts")).toMatchObject([
      {
        title: "Your team's time zone is now America/New York",
        body: "Your shifts keep the same clock times, in the new time zone.\nTue 9 Mar, 09:00 – 17:00.",
      },
    ]);
  });

  test("leaves the clock times in earlier alerts as they were", async () => {
    await moveShift(admin, await createOwnShift(theo), 1);
    const [{ body }] = await theo.get("/alerts");
    await admin.patch(`/teams/${team.id}`, { timezone: "America/New_York" });
    expect((await theo.get("/alerts"))[1].body).toBe(body);
  });
});
