import { MAX_TEAM_CHANGES, mergeAlertEntries } from "@rotapin/core/alerts/merge";
import { listChangeEntries } from "@rotapin/core/alerts/recipients";
import { describeAlert } from "@rotapin/core/alerts/wording";
import { formatDateAndTimeRange } from "@rotapin/core/time/format";
import { HOUR_MS, isOverlapping } from "@rotapin/core/time/intervals";
import fc from "fast-check";
import { expect, test } from "vitest";

const PARAMETERS = { seed: 20270308, numRuns: 500 };
const NOW = new Date("2027-03-08T12:00:00Z");
const USER_IDS = ["maya", "theo", "priya", "jonas", "sana", "luca"];

const toInstant = (hour) => new Date(NOW.getTime() + hour * HOUR_MS).toISOString();
const userIdArbitrary = fc.constantFrom(...USER_IDS);
const assigneeArbitrary = fc.record({ assigneeId: fc.option(userIdArbitrary) });
// A coarse grid makes touching and identical intervals common.
const intervalArbitrary = fc
  .tuple(fc.integer({ min: -3, max: 14 }), fc.integer({ min: 1, max: 6 }))
  .map(([slot, length]) => ({ start: toInstant(slot * 4), end: toInstant((slot + length) * 4) }));
const stateArbitrary = fc
  .tuple(assigneeArbitrary, intervalArbitrary)
  .map(([assignee, interval]) => ({ ...assignee, ...interval, roleLabel: null }));
const changeArbitrary = fc.oneof(
  stateArbitrary.map((after) => ({ before: null, after })),
  stateArbitrary.map((before) => ({ before, after: null })),
  ...[assigneeArbitrary, intervalArbitrary, stateArbitrary].map((editArbitrary) =>
    fc
      .tuple(stateArbitrary, editArbitrary)
      .map(([before, edit]) => ({ before, after: { ...before, ...edit } })),
  ),
);
const scenarioArbitrary = fc.record({
  changes: fc
    .array(changeArbitrary, { maxLength: 10 })
    .map((changes) =>
      changes.map((change, index) => ({ ...change, id: `${index}`, shiftId: `shift-${index}` })),
    ),
  unchangedShifts: fc.array(stateArbitrary),
  actorId: userIdArbitrary,
  adminIds: fc.subarray(USER_IDS),
  mutedIds: fc.subarray(USER_IDS, { maxLength: 1 }),
  removedIds: fc.subarray(USER_IDS, { maxLength: 1 }),
});

function listAssignedShifts({ changes, unchangedShifts }) {
  const shifts = [...unchangedShifts, ...changes.map(({ after }) => after)];
  return shifts.filter((shift) => shift?.assigneeId);
}

function planAlerts(scenario) {
  const { changes, actorId, adminIds, mutedIds, removedIds } = scenario;
  const entries = listChangeEntries(
    { changes, cause: "manual", actorId, now: NOW },
    { shifts: listAssignedShifts(scenario), adminIds },
  );
  const activeMembers = USER_IDS.filter((userId) => !removedIds.includes(userId)).map((userId) => ({
    userId,
    notifyChanges: !mutedIds.includes(userId),
  }));
  return mergeAlertEntries(entries, { activeMembers, actorId, timeZone: "UTC", now: NOW });
}

/** The reference implementation, which compares every pair. */
function isAffected(scenario, userId, { before, after }) {
  if (before?.assigneeId === userId || after?.assigneeId === userId) return true;
  if (!after) {
    const isGap = before.assigneeId === scenario.actorId && before.end > toInstant(0);
    return isGap && scenario.adminIds.includes(userId);
  }
  if (!before || (before.start === after.start && before.end === after.end)) return false;
  return listAssignedShifts(scenario)
    .filter(({ assigneeId }) => assigneeId === userId)
    .some((shift) => isOverlapping(shift, before) || isOverlapping(shift, after));
}

function assertForEachAlert(check) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    for (const alert of planAlerts(scenario)) check(alert, scenario);
  });
  fc.assert(property, PARAMETERS);
}

test("exactly the affected members who want alerts get one each, and never the actor", () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const excludedIds = [scenario.actorId, ...scenario.mutedIds, ...scenario.removedIds];
    const expectedIds = USER_IDS.filter(
      (userId) =>
        !excludedIds.includes(userId) &&
        scenario.changes.some((change) => isAffected(scenario, userId, change)),
    );
    expect(planAlerts(scenario).map(({ userId }) => userId)).toEqual(expectedIds);
  });
  fc.assert(property, PARAMETERS);
});

test("an alert lists each change that affects its recipient once, or is marked truncated", () => {
  assertForEachAlert(({ userId, content }, scenario) => {
    const expected = scenario.changes.filter((change) => isAffected(scenario, userId, change));
    const listed = [...content.ownChanges, ...content.teamChanges];
    expect(expected).toEqual(expect.arrayContaining(listed));
    expect(new Set(listed).size).toBe(listed.length);
    expect(content.isTruncated).toBe(listed.length < expected.length);
  });
});

test("the text of an alert states the new time of each of the recipient's shifts", () => {
  const display = { timeZone: "UTC", uses24HourClock: true };
  assertForEachAlert(({ userId, content }, { changes }) => {
    const { body } = describeAlert({ userId, content, names: {}, updatedShifts: {} }, true);
    for (const { after } of changes.filter((change) => change.after?.assigneeId === userId)) {
      expect(body).toContain(formatDateAndTimeRange(after, display));
    }
  });
});

test("5,000 mutually overlapping moves give a bounded number of entries per person", () => {
  const changes = Array.from({ length: 5000 }, (_, index) => {
    const before = { assigneeId: `user-${index % 1000}`, start: toInstant(1), end: toInstant(9) };
    return { id: `${index}`, before, after: { ...before, end: toInstant(10) } };
  });
  const entries = listChangeEntries(
    { changes, cause: "import", actorId: "maya", now: NOW },
    { shifts: changes.map(({ after }) => after), adminIds: [] },
  );
  expect(entries).toHaveLength(5000 + 1000 * (MAX_TEAM_CHANGES + 1));
});
