import { getRowQuestion } from "@/lib/imports/row-question";

const ROW = { date: "2027-03-10", start: "18:00", end: "23:00" };
const MORNING = { start: "06:00", end: "11:00" };

function listLabels(reason, changes, { row = ROW, uses24HourClock = false } = {}) {
  const alternatives = changes.map((change) => ({ ...row, ...change }));
  const { prompt, answers } = getRowQuestion(row, { reason, alternatives }, uses24HourClock);
  return [prompt, ...answers.map(({ label }) => label)];
}

test.each([
  ["ambiguousMeridiem", [MORNING], ["am or pm?", "AM", "PM"]],
  ["ambiguousMeridiem", [{ end: "11:00" }], ["Ends when?", "11 AM", "11 PM"]],
  ["unclearTime", [{ start: "18:30" }], ["Starts when?", "6 PM", "6:30 PM"]],
  ["unclearCode", [MORNING], ["Which times?", "6 AM – 11 AM", "6 PM – 11 PM"]],
  ["unclearDate", [{ date: "2027-10-03" }], ["Which day?", "Wed 10 Mar", "Sun 3 Oct"]],
  ["unclearName", [], ["Right person?", "Looks right"]],
])("asks about %s with the alternatives %j", (reason, changes, expectedLabels) => {
  expect(listLabels(reason, changes)).toEqual(expectedLabels);
});

test("offers start times instead of AM and PM on a 24-hour clock", () => {
  expect(listLabels("ambiguousMeridiem", [MORNING], { uses24HourClock: true })).toEqual([
    "Starts when?",
    "06:00",
    "18:00",
  ]);
});

test("offers no one-tap answer for a row without an end", () => {
  expect(listLabels("missingEnd", [], { row: { ...ROW, end: null } })).toEqual(["No end time"]);
});
