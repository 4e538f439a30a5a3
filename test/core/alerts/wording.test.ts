import { mergeAlertEntries } from "@rotapin/core/alerts/merge";
import { describeAlert } from "@rotapin/core/alerts/wording";
import { resolveWallInterval } from "@rotapin/core/time/zones";
import { expect, test } from "vitest";

const TIME_ZONE = "Europe/London";

function buildState(start = "09:00", end = "17:00", { date = "2027-03-09", ...fields } = {}) {
  const interval = resolveWallInterval({ date, start, end }, TIME_ZONE);
  return { assigneeId: "theo", roleLabel: null, ...interval, ...fields };
}

function buildEntry(before, after, { cause = "manual", ...fields } = {}) {
  return { userId: "theo", cause, change: { shiftId: "shift", before, after, ...fields } };
}

function describeEntries(entries, updatedShifts = {}) {
  const [alert] = mergeAlertEntries(entries, {
    activeMembers: [{ userId: "theo", notifyChanges: true }],
    timeZone: TIME_ZONE,
    now: new Date("2027-03-08T12:00:00Z"),
  });
  const source = { ...alert, names: { priya: "Priya" }, updatedShifts, teamTimeZone: TIME_ZONE };
  const { title, body } = describeAlert(source, true);
  return `${title} | ${body}`;
}

test.each([
  [null, "Your shift was cancelled | Was Tue 9 Mar, 09:00 – 17:00."],
  [
    buildState("09:00", "17:30"),
    "Your shift ends 30 min later | Now Tue 9 Mar, 09:00 – 17:30. Was Tue 9 Mar, 09:00 – 17:00.",
  ],
  [
    buildState("09:00", "17:00", { date: "2027-03-10" }),
    "Your shift moved to another day | Now Wed 10 Mar, 09:00 – 17:00. Was Tue 9 Mar, 09:00 – 17:00.",
  ],
  [
    buildState("09:00", "17:00", { roleLabel: "Bar" }),
    "Your shift was updated | Tue 9 Mar, 09:00 – 17:00. Role: Bar (was none).",
  ],
  [
    buildState("10:00", "18:00", { assigneeId: "priya" }),
    "Your shift went to Priya | Was Tue 9 Mar, 09:00 – 17:00.",
  ],
])("change %# to my 09:00 shift", (after, expectedText) => {
  expect(describeEntries([buildEntry(buildState(), after)])).toBe(expectedText);
});

test("a move across a clock change is measured on the wall clock", () => {
  const options = { date: "2027-03-28" };
  const entry = buildEntry(
    buildState("00:30", "08:00", options),
    buildState("03:30", "08:00", options),
  );
  expect(describeEntries([entry])).toMatch(/^Your shift starts 3 h later/);
});

test("mixed changes are summed up, and each keeps its heading", () => {
  const entries = [buildEntry(null, buildState("18:00", "22:00")), buildEntry(buildState(), null)];
  expect(describeEntries(entries)).toBe(
    "2 of your shifts changed | Your shift was cancelled. Was Tue 9 Mar, 09:00 – 17:00.\n" +
      "New shift. Tue 9 Mar, 18:00 – 22:00.",
  );
});

test.each([
  ["cover", /^Request closed \| New shift\. Tue 9 Mar/],
  ["manual", /^You have a new shift \| Tue 9 Mar.*Request closed\.$/s],
])("with cause %s, a notice and a change merge in order of importance", (cause, expectedText) => {
  const notice = { title: "Request closed", target: { screen: "swaps", tab: "mine" } };
  const entries = [buildEntry(null, buildState(), { cause }), { userId: "theo", notice }];
  expect(describeEntries(entries)).toMatch(expectedText);
});

test("a cancellation that was undone says so", () => {
  expect(describeEntries([buildEntry(buildState(), null)], { shift: buildState() })).toContain(
    "Since then, this shift became yours: Tue 9 Mar, 09:00 – 17:00.",
  );
});
