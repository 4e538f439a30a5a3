import { DEFAULT_PREFERENCES } from "@rotapin/core/schemas/preferences";
import { addDays } from "@rotapin/core/time/calendar";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { beforeEach, describe, expect, test } from "vitest";
import { buildInterval, createShift } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";
import { createCafe, deleteShift, editShift, moveShift, TOMORROW, writeBatch } from "./support";

const server = setUpTestServer();
let cafe, team, admin, theo, priya, shift;

beforeEach(async () => {
  cafe = await createCafe(server);
  ({ team, admin, theo, priya } = cafe);
  shift = await createShift(theo, team, { date: TOMORROW, start: "10:00", roleLabel: "Bar" });
});

async function listFireTimes(user) {
  return (await user.get("/me/reminders")).map(({ fireAt }) => fireAt.slice(0, 16));
}

const setLeadTime = (user, reminderLeadMinutes) =>
  user.patch("/me/preferences", { reminderLeadMinutes });

describe("reminders", () => {
  test("carry what a device needs to word them", async () => {
    expect(await theo.get("/me/reminders")).toEqual([
      {
        shiftId: shift.id,
        shiftVersion: 1,
        fireAt: "2027-03-09T09:00:00.000Z",
        start: shift.start,
        end: shift.end,
        roleLabel: "Bar",
        teamId: team.id,
        teamName: "Larkfield Café",
        timeZone: "Europe/London",
      },
    ]);
  });

  test("a 10:00 shift moved to 09:00 has one reminder, at 08:00", async () => {
    await moveShift(admin, shift, -1);
    expect(await listFireTimes(theo)).toEqual(["2027-03-09T08:00"]);
  });

  test("reassignment moves it to the new assignee, with their lead time", async () => {
    await setLeadTime(priya, 15);
    await editShift(admin, shift, { assigneeId: priya.id });
    expect(await listFireTimes(theo)).toEqual([]);
    expect(await listFireTimes(priya)).toEqual(["2027-03-09T09:45"]);
  });

  test.each([
    ["the shift is deleted", () => deleteShift(admin, shift)],
    ["the fire time has passed", () => moveShift(admin, shift, -21.5)],
    ["reminders are off", () => setLeadTime(theo, null)],
    ["the assignee is removed", () => admin.delete(`/teams/${team.id}/members/${theo.id}`)],
  ])("there is none once %s", async (_name, applyChange) => {
    await applyChange();
    expect(await server.db.reminder.count({ where: { userId: theo.id } })).toBe(0);
  });

  test("one that is due stays listed until its shift starts", async () => {
    server.clock.set("2027-03-09T09:30:00Z");
    expect(await listFireTimes(theo)).toEqual(["2027-03-09T09:00"]);
    server.clock.set(shift.start);
    expect(await listFireTimes(theo)).toEqual([]);
  });

  test("a new lead time applies across all my teams", async () => {
    const otherTeam = await theo.post("/teams", { name: "Ward 7", timezone: "Europe/Berlin" });
    await createShift(theo, otherTeam, { date: TOMORROW, start: "06:00" });
    await setLeadTime(theo, 120);
    expect(await listFireTimes(theo)).toEqual(["2027-03-09T03:00", "2027-03-09T08:00"]);
  });

  test("a concurrent edit and change of lead time both apply", async () => {
    await Promise.all([moveShift(admin, shift, 2), setLeadTime(theo, 30)]);
    expect(await listFireTimes(theo)).toEqual(["2027-03-09T11:30"]);
  });

  test("109 future shifts give the nearest 60, topped up later", async () => {
    const dates = Array.from({ length: 109 }, (_, index) => addDays(TOMORROW, index));
    const writes = dates.map((date) => ({
      type: "create",
      state: { assigneeId: priya.id, ...buildInterval(team, date, "09:00", "17:00") },
    }));
    await writeBatch(server, cafe, writes.reverse());
    const listFireDates = async () => (await listFireTimes(priya)).map((time) => time.slice(0, 10));
    expect(await listFireDates()).toEqual(dates.slice(0, 60));
    server.clock.advance(10 * DAY_MS);
    expect(await listFireDates()).toEqual(dates.slice(10, 70));
  });
});

describe("preferences", () => {
  test("default to a 60-minute lead time with notifications on", async () => {
    expect(await theo.get("/me/preferences")).toMatchObject({
      reminderLeadMinutes: 60,
      notifyChanges: true,
      notifyChat: true,
      notifyFallback: true,
    });
  });

  test("the first update keeps the other defaults", async () => {
    await theo.patch("/me/preferences", { notifyChat: false });
    expect(await theo.get("/me/preferences")).toEqual({
      ...DEFAULT_PREFERENCES,
      notifyChat: false,
    });
  });

  test.each([45, 0, "60"])("the lead time %j is refused", async (reminderLeadMinutes) => {
    const { status } = await theo.request("PATCH", "/me/preferences", { reminderLeadMinutes });
    expect(status).toBe(400);
  });
});
