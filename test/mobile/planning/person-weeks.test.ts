import { HOUR_MS } from "@rotapin/core/time/intervals";
import { buildGridLines, buildPersonWeeks } from "@/lib/planning/person-weeks";
import { buildWeekDocument } from "@/lib/planning/week-document";
import { groupShiftsByDay } from "@/lib/schedule/days";
import { buildShift, MEMBERS, TEAM, USER } from "../support/records";

const WEEK_START = "2027-03-08";
const UNASSIGNED = { assigneeId: null, assigneeName: null };
const TIME_OFF = {
  userId: USER.id,
  startDate: "2027-03-01",
  endDate: "2027-03-09",
  status: "approved",
  reason: "Surgery",
};

function buildWeeks(shifts, timeOff = []) {
  return buildPersonWeeks(groupShiftsByDay(shifts, WEEK_START, TEAM.timezone), MEMBERS, timeOff);
}

function renderPage(timeOff) {
  return buildWeekDocument({
    teamName: TEAM.name,
    weekStart: WEEK_START,
    weeks: buildWeeks([], [timeOff]),
    display: { timeZone: TEAM.timezone, uses24HourClock: true },
    now: new Date(WEEK_START),
  }).bodyHtml;
}

test("every member and every shift has a row", () => {
  const weeks = buildWeeks([
    buildShift(),
    buildShift(UNASSIGNED),
    buildShift({ ...UNASSIGNED, printedName: "Sam K" }),
    buildShift({ ...UNASSIGNED, printedName: "Sam K" }),
    buildShift({ assigneeId: "former", assigneeName: "Jonas Welde" }),
  ]);
  expect(weeks.map(({ name, kind, durationMs }) => [name, kind, durationMs / HOUR_MS])).toEqual([
    ["Unassigned", "unassigned", 8],
    ["Maya Okoro", "member", 8],
    ["Theo Brask", "member", 0],
    ["Sam K", "printedName", 16],
    ["Jonas Welde", "formerMember", 8],
  ]);
});

test("time off marks the days of the week that it covers", () => {
  const [, ownWeek] = buildWeeks([], [TIME_OFF]);
  const datesOff = ownWeek.days.filter(({ timeOff }) => timeOff).map(({ date }) => date);
  expect(datesOff).toEqual(["2027-03-08", "2027-03-09"]);
});

test("a row has one grid line per shift of its busiest day", () => {
  const lines = buildGridLines(buildWeeks([buildShift(), buildShift()]));
  expect(lines.map(({ week }) => week.name)).toEqual([
    "Unassigned",
    "Maya Okoro",
    "Maya Okoro",
    "Theo Brask",
  ]);
});

test("the printed page shows approved time off without its reason", () => {
  expect(renderPage(TIME_OFF)).toContain("Time off");
  expect(renderPage(TIME_OFF)).not.toContain("Surgery");
});

test("the printed page omits pending time off", () => {
  expect(renderPage({ ...TIME_OFF, status: "pending" })).not.toContain("Time off");
});
