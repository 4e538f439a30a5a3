import { readRoster } from "@rotapin/backend/lib/roster/index";
import { toWallInterval } from "@rotapin/core/time/zones";
import { beforeAll, expect, test } from "vitest";
import { createShift, createTeam, listShifts } from "../../support/factories";
import { importFile, publishReviewed } from "../../support/imports";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
const START_DATE = "2027-10-25";
const MEMBER_NAMES = ["=Zoë O'Brask", 'Nandal, "Pri"', "Holiday", "李明"];
let team, admin, people, shifts, csv;

async function exportUntil(endDate) {
  const query = new URLSearchParams({ startDate: START_DATE, endDate });
  return (await admin.get(`/teams/${team.id}/export?${query}`)).csv;
}

beforeAll(async () => {
  const created = await createTeam(server, { memberNames: MEMBER_NAMES });
  ({ team, admin } = created);
  people = [admin, ...created.members];
  const [zoe, priya, holiday, ming] = created.members;
  const shiftOptions = [
    { assignee: zoe, roleLabel: "+Bar", notes: '=SUM(A1)\nSay "hi"; twice, please' },
    { assignee: zoe, start: "18:00", end: "00:00", notes: "'=quoted" },
    { assignee: priya, date: "2027-10-30", start: "22:00", end: "06:00", roleLabel: "Night" },
    { assignee: holiday, date: "2027-11-01", start: "08:00", end: "08:00" },
    { assignee: ming, start: "01:00", end: "05:00", roleLabel: "OFF" },
    { assignee: null, start: "10:00", roleLabel: "Floor" },
    { assignee: null, start: "10:00", roleLabel: "Floor" },
  ];
  for (const options of shiftOptions)
    await createShift(admin, team, { date: START_DATE, ...options });
  const { id } = await createShift(admin, team, { date: "2027-10-27", assignee: null });
  await server.db.shift.update({ where: { id }, data: { printedName: "Sam K" } });
  shifts = await listShifts(admin, team, "2027-10-01");
  csv = await exportUntil("2027-11-01");
});

test("the reader returns every exported field unchanged", async () => {
  const { rows } = await readRoster(Buffer.from(csv), {
    today: START_DATE,
    timezone: team.timezone,
    members: people,
  });
  expect(rows).toMatchObject(
    shifts.map((shift) => ({
      ...toWallInterval(shift, team.timezone),
      rawName: shift.assigneeName ?? shift.printedName ?? "",
      memberId: shift.assigneeId,
      roleLabel: shift.roleLabel,
      notes: shift.notes,
    })),
  );
});

test("importing the export into the same team changes nothing", async () => {
  await publishReviewed(admin, await importFile(admin, team, csv));
  expect(await listShifts(admin, team, "2027-10-01")).toEqual(shifts);
});

test("importing the export into another team recreates the schedule", async () => {
  const other = await createTeam(server, { memberNames: MEMBER_NAMES });
  // This omits the last shift: a new 24-hour shift must be confirmed in review.
  const weekCsv = await exportUntil("2027-10-31");
  await publishReviewed(other.admin, await importFile(other.admin, other.team, weekCsv));
  expect(await listShifts(other.admin, other.team, "2027-10-01")).toMatchObject(
    shifts.slice(0, -1).map(({ assigneeName, printedName, start, end, roleLabel, notes }) => ({
      assigneeName,
      printedName,
      start,
      end,
      roleLabel,
      notes,
    })),
  );
});
