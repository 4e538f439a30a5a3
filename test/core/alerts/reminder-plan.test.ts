import { planReminders } from "@rotapin/core/reminders/plan";
import { expect, test } from "vitest";

const toInstant = (time) => `2027-03-09T${time}:00.000Z`;
const SERVER_REMINDER = { shiftId: "shift", shiftVersion: 2, fireAt: toInstant("09:00") };

function listFireTimes(editedFields, serverReminders = [SERVER_REMINDER]) {
  const shift = { id: "shift", teamId: "team", assigneeId: "maya", version: 2, deletedAt: null };
  return planReminders(serverReminders, {
    shifts: [{ ...shift, start: toInstant("08:00"), ...editedFields }],
    userId: "maya",
    leadMinutes: 60,
    teams: [{ id: "team" }],
    now: new Date(toInstant("06:00")),
  }).map(({ fireAt }) => fireAt.slice(11, 16));
}

test.each([
  ["moves the reminder", {}, ["07:00"]],
  ["that adds a shift adds a reminder", { id: "new" }, ["07:00", "09:00"]],
  ["that reassigns the shift cancels the reminder", { assigneeId: "theo" }, []],
  ["whose fire time has passed cancels the reminder", { start: toInstant("06:30") }, []],
  ["of an outdated version is ignored", { version: 1 }, ["09:00"]],
])("an unsent edit %s", (_name, editedFields, expectedTimes) => {
  expect(listFireTimes(editedFields)).toEqual(expectedTimes);
});

test("a new shift displaces the last of 60 reminders", () => {
  const reminders = Array.from({ length: 60 }, (_, shiftId) => ({ ...SERVER_REMINDER, shiftId }));
  expect(listFireTimes({}, reminders)).toEqual(["07:00", ...Array(59).fill("09:00")]);
});
