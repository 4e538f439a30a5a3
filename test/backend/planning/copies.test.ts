import { MAX_SHIFTS_PER_BATCH } from "@rotapin/core/limits";
import { beforeEach, describe, expect, test } from "vitest";
import { createShift, createTeam, getTeamDate, listShifts } from "../../support/factories";
import { insertWeekShifts } from "../../support/planning-factories";
import { countShiftWriteQueries } from "../../support/query-count";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
const WEEKS = { sourceWeekStart: "2027-10-25", targetWeekStart: "2027-11-01" };
let team, admin, member;

beforeEach(async () => {
  const created = await createTeam(server, { memberNames: ["Theo Brask"] });
  ({ team, admin } = created);
  [member] = created.members;
});

const addShift = (fields?) =>
  createShift(admin, team, { date: "2027-10-25", assignee: member, ...fields });
const listCopies = () => listShifts(admin, team, WEEKS.targetWeekStart);

describe("copying a week", () => {
  const copyWeek = (fields?, user = admin) =>
    user.request("POST", `/teams/${team.id}/copy-week`, { ...WEEKS, ...fields });
  const insertMemberShifts = (weekStart, shiftCount) =>
    insertWeekShifts(server, team, { weekStart, shiftCount, assigneeIds: [admin.id, member.id] });

  test("London 08:30 stays 08:30 across a clock change", async () => {
    const source = await addShift({ start: "08:30" });
    await copyWeek();
    expect(source.start).toBe("2027-10-25T07:30:00.000Z");
    expect(await listCopies()).toMatchObject([{ start: "2027-11-01T08:30:00.000Z" }]);
  });

  test("keeps the assignee, role and notes", async () => {
    await addShift({ roleLabel: "Bar", notes: "Keys" });
    await copyWeek();
    expect(await listCopies()).toMatchObject([
      { assigneeId: member.id, roleLabel: "Bar", notes: "Keys" },
    ]);
  });

  test("records the copy in history", async () => {
    await addShift();
    await copyWeek();
    const [copy] = await listCopies();
    expect(await admin.get(`/shifts/${copy.id}/changes`)).toMatchObject([
      { kind: "created", cause: "copy" },
    ]);
  });

  test("two simultaneous copies create each shift once", async () => {
    for (const assignee of [member, null, null]) await addShift({ assignee });
    const responses = await Promise.all([copyWeek(), copyWeek()]);
    expect(responses.map(({ data }) => data.skippedCount).sort()).toEqual([0, 3]);
    expect(await listCopies()).toHaveLength(3);
  });

  test("leaves out excluded shifts", async () => {
    const excluded = await addShift();
    await addShift({ assignee: admin });
    await copyWeek({ excludedShiftIds: [excluded.id] });
    expect(await listCopies()).toMatchObject([{ assigneeId: admin.id }]);
  });

  test("leaves out deleted shifts", async () => {
    const { id, version } = await addShift();
    await admin.delete(`/shifts/${id}?version=${version}`);
    expect((await copyWeek()).data.createdCount).toBe(0);
  });

  test("a former member's shift becomes unassigned", async () => {
    await addShift({ date: "2020-01-06" });
    await admin.delete(`/teams/${team.id}/members/${member.id}`);
    const { data } = await copyWeek({ sourceWeekStart: "2020-01-06" });
    expect(data.unassignedCount).toBe(1);
    expect(await listCopies()).toMatchObject([{ assigneeId: null, printedName: null }]);
  });

  test("sends each person one alert", async () => {
    const sourceWeekStart = getTeamDate(team);
    await insertMemberShifts(sourceWeekStart, 10);
    await copyWeek({ sourceWeekStart, targetWeekStart: getTeamDate(team, 7) });
    expect(await member.get("/alerts")).toMatchObject([{ title: "You have 5 new shifts" }]);
  });

  test("copies 2,000 shifts in as many queries as 200", async () => {
    async function countCopyQueries(dayOffset, shiftCount) {
      const sourceWeekStart = getTeamDate(team, dayOffset);
      const targetWeekStart = getTeamDate(team, dayOffset + 7);
      await insertMemberShifts(sourceWeekStart, shiftCount);
      return countShiftWriteQueries(() => copyWeek({ sourceWeekStart, targetWeekStart }));
    }
    const queryCount = await countCopyQueries(7, 200);
    expect(queryCount).toBeGreaterThan(5);
    expect(await countCopyQueries(28, 2000)).toBe(queryCount);
  });

  test("is refused to a member", async () => {
    expect((await copyWeek({}, member)).status).toBe(403);
  });

  test.each(["2027-10-25", "2027-11-02", "2027-02-30", "soon"])(
    "refuses the target %s",
    async (targetWeekStart) => {
      expect((await copyWeek({ targetWeekStart })).status).toBe(400);
    },
  );

  test("refuses a week above the batch limit", async () => {
    const shiftCount = MAX_SHIFTS_PER_BATCH + 1;
    await insertWeekShifts(server, team, { weekStart: WEEKS.sourceWeekStart, shiftCount });
    expect((await copyWeek()).error.message).toContain("5,000");
  });
});

describe("repeating a shift", () => {
  const repeatShift = (user, { id, version }, dates = ["2027-11-01"]) =>
    user.request("POST", `/shifts/${id}/repeat`, { version, dates });

  test("a member repeats their own overnight shift at the same clock times", async () => {
    const shift = await addShift({ start: "22:00", end: "06:00" });
    await repeatShift(member, shift, ["2027-11-03", "2027-11-01"]);
    expect(await listCopies()).toMatchObject([
      { start: "2027-11-01T22:00:00.000Z", end: "2027-11-02T06:00:00.000Z" },
      { start: "2027-11-03T22:00:00.000Z", end: "2027-11-04T06:00:00.000Z" },
    ]);
  });

  test("the shift's own date and a date given twice double nothing", async () => {
    const dates = ["2027-10-25", "2027-11-01", "2027-11-01"];
    const { data } = await repeatShift(admin, await addShift({ assignee: null }), dates);
    expect(data).toMatchObject({ createdCount: 1, skippedCount: 1 });
  });

  test("a member cannot repeat someone else's shift", async () => {
    expect((await repeatShift(member, await addShift({ assignee: admin }))).status).toBe(403);
  });

  test("a shift that changed since it was read is a conflict", async () => {
    const shift = await addShift();
    await admin.patch(`/shifts/${shift.id}`, { version: shift.version, roleLabel: "Bar" });
    expect((await repeatShift(member, shift)).status).toBe(409);
  });

  test("a deleted shift is a conflict", async () => {
    const { id, version } = await addShift();
    const deletedShift = await admin.delete(`/shifts/${id}?version=${version}`);
    expect((await repeatShift(admin, deletedShift)).status).toBe(409);
  });

  test.each([[[]], [["2027-11-01", "2030-01-01"]], [["Monday"]]])(
    "refuses the dates %j",
    async (dates) => {
      expect((await repeatShift(admin, await addShift(), dates)).status).toBe(400);
    },
  );
});
