import { findFinalAssignment, formatShiftUpdate } from "@/lib/swaps/shift-update";
import { buildRequest, NOW } from "../../support/request-records";
import { buildShift } from "../support/records";

const STATES = {
  unfinished: {},
  rejected: { closedAt: NOW.toISOString() },
  completed: { closedAt: NOW.toISOString(), completedAt: NOW.toISOString() },
};

test.each([
  ["completed", "swap", "requester", "targetShift"],
  ["completed", "swap", "target", "shift"],
  ["rejected", "swap", "requester", "shift"],
  ["rejected", "swap", "target", "targetShift"],
  ["completed", "cover", "teammate", "shift"],
  ["completed", "cover", "requester", undefined],
  ["rejected", "cover", "teammate", undefined],
  ["rejected", "openShift", "admin", undefined],
  ["unfinished", "cover", "requester", undefined],
])("a %s %s leaves the %s with %s", (state, type, userId, expectedShiftId) => {
  const takerId = type === "swap" ? null : "teammate";
  const request = buildRequest(type, { ...STATES[state], takerId });
  expect(findFinalAssignment(request, userId)?.id).toBe(expectedShiftId);
});

test.each([
  [{ roleLabel: "Floor" }, null],
  [{ assigneeId: null }, "This shift is no longer yours."],
  [{ deletedAt: NOW.toISOString() }, "This shift is no longer yours."],
  [
    { start: "2027-03-09T08:00:00.000Z" },
    "Since then, your shift changed to Tue 9 Mar, 08:00 – 17:00.",
  ],
])("the change %j is reported as %j", (change, expectedMessage) => {
  const shift = buildShift();
  const display = { timeZone: "UTC", uses24HourClock: true };
  expect(formatShiftUpdate(shift, { ...shift, ...change }, display)).toBe(expectedMessage);
});
