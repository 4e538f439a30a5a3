import { getDefaultCoverFields, resolveCoverPart } from "@/lib/swaps/cover-form";

const TIME_ZONE = "America/Chicago";
// 22:00–06:00 on the nights when the clocks go forward and back.
const springShift = { start: "2027-03-14T04:00:00.000Z", end: "2027-03-14T11:00:00.000Z" };
const autumnShift = { start: "2027-11-07T03:00:00.000Z", end: "2027-11-07T12:00:00.000Z" };

const resolvePart = (shift, extent, splitTime) =>
  resolveCoverPart(shift, { extent, splitTime }, TIME_ZONE);

test("a split time after midnight is on the shift's second day", () => {
  expect(resolvePart(springShift, "last", "04:00").part).toEqual({
    start: "2027-03-14T09:00:00.000Z",
    end: springShift.end,
  });
});

test("a repeated split time is its first occurrence", () => {
  expect(resolvePart(autumnShift, "first", "01:30").part.end).toBe("2027-11-07T06:30:00.000Z");
});

test.each([
  ["02:30", "The clocks go forward, so this time is skipped"],
  ["22:00", "Choose a time during the shift"],
  ["06:00", "Choose a time during the shift"],
  ["12:00", "Choose a time during the shift"],
  ["", "Enter a time"],
])("the split time %j is refused", (splitTime, error) => {
  expect(resolvePart(springShift, "first", splitTime)).toEqual({ part: null, error });
});

test("the default split time is halfway through the elapsed time", () => {
  expect(getDefaultCoverFields(springShift, TIME_ZONE).splitTime).toBe("01:30");
});
