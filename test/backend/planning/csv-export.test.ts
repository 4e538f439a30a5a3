import Papa from "papaparse";
import { beforeEach, expect, test } from "vitest";
import { createShift, createTeam } from "../../support/factories";
import { setUpTestServer } from "../../support/test-server";

const server = setUpTestServer();
let team, admin, member;

beforeEach(async () => {
  const created = await createTeam(server, {
    timezone: "America/Chicago",
    memberNames: ["Zoë Brask"],
  });
  ({ team, admin } = created);
  [member] = created.members;
});

const addShift = (fields?) =>
  createShift(admin, team, { date: "2027-11-06", assignee: member, ...fields });

function requestExport(filter?) {
  const query = new URLSearchParams({ startDate: "2027-11-01", endDate: "2027-11-07", ...filter });
  return member.request("GET", `/teams/${team.id}/export?${query}`);
}

async function listExportedRows(filter?) {
  const { data } = await requestExport(filter);
  return Papa.parse(data.csv, { header: true, skipEmptyLines: true }).data;
}

test("writes a byte order mark, a header and the team's clock times", async () => {
  await addShift({ start: "22:00", end: "06:00", roleLabel: "Bar", notes: 'Say "hi", twice' });
  expect((await requestExport()).data).toEqual({
    fileName: "schedule-2027-11-01-to-2027-11-07.csv",
    shiftCount: 1,
    csv:
      "\uFEFFName,Date,Start,End,Role,Notes\r\n" +
      'Zoë Brask,2027-11-06,22:00,06:00,Bar,"Say ""hi"", twice"\r\n',
  });
});

test("includes the shifts that start on the first to the last day", async () => {
  for (const date of ["2027-10-31", "2027-11-01", "2027-11-07", "2027-11-08"]) {
    await addShift({ date, start: "23:30", end: "06:00" });
  }
  expect(await listExportedRows()).toMatchObject([{ Date: "2027-11-01" }, { Date: "2027-11-07" }]);
});

test("an unassigned shift has its printed name or none", async () => {
  const { id } = await addShift({ assignee: null });
  await server.db.shift.update({ where: { id }, data: { printedName: "Sam K" } });
  await addShift({ assignee: null, start: "10:00" });
  expect(await listExportedRows()).toMatchObject([{ Name: "Sam K" }, { Name: "" }]);
});

test("can be limited to one assignee", async () => {
  await addShift();
  await addShift({ assignee: admin });
  expect(await listExportedRows({ assigneeId: member.id })).toMatchObject([{ Name: "Zoë Brask" }]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line", "'=1+1"])(
  "prefixes %j with an apostrophe so that a spreadsheet shows it as text",
  async (text) => {
    await addShift({ roleLabel: text, notes: text });
    expect(await listExportedRows()).toMatchObject([{ Role: `'${text}`, Notes: `'${text}` }]);
  },
);

test.each(["2027-10-31", "2029-01-01", "later"])("refuses the end date %s", async (endDate) => {
  expect((await requestExport({ endDate })).status).toBe(400);
});
