import { getDurationMs, HOUR_MS } from "@rotapin/core/time/intervals";
import { createShiftFormSchema, toFormValues } from "@/lib/shifts/shift-form";
import { buildShift } from "../support/records";

function parseForm(timeZone, values, original?) {
  const schema = createShiftFormSchema({ timeZone, uses24HourClock: true }, original);
  return schema.safeParse({ assigneeId: null, roleLabel: "", notes: "", ...values });
}

test.each([
  ["2027-11-06", 9],
  ["2027-03-13", 7],
])("22:00 to 06:00 in Chicago from %s lasts %i hours", (date, hours) => {
  const { data } = parseForm("America/Chicago", { date, start: "22:00", end: "06:00" });

  expect(getDurationMs(data)).toBe(hours * HOUR_MS);
});

test("a repeated time resolves to its first occurrence", () => {
  const { data } = parseForm("Europe/Berlin", { date: "2027-10-31", start: "02:30", end: "08:00" });

  expect(data.start).toBe("2027-10-31T00:30:00.000Z");
});

test("an untouched time in the repeated hour keeps its instant", () => {
  const original = buildShift({
    start: "2027-10-31T01:30:00.000Z",
    end: "2027-10-31T07:00:00.000Z",
  });
  const values = { ...toFormValues(original, "Europe/Berlin"), end: "09:00" };

  expect(parseForm("Europe/Berlin", values, original).data).toMatchObject({
    start: original.start,
    end: "2027-10-31T08:00:00.000Z",
  });
});

test("a skipped end time is refused with its own date", () => {
  const { error } = parseForm("America/New_York", {
    date: "2027-03-13",
    start: "20:00",
    end: "02:30",
  });

  expect(error.issues).toMatchObject([
    { path: ["end"], message: "There is no 02:30 on Sun 14 Mar, because the clocks go forward" },
  ]);
});

test("equal times across a repeated hour exceed the 24-hour limit", () => {
  const { error } = parseForm("Europe/London", {
    date: "2027-10-30",
    start: "08:00",
    end: "08:00",
  });

  expect(error.issues).toMatchObject([{ message: "A shift can't be longer than 24 hours" }]);
});

test("an empty date or time is a field error", () => {
  const { error } = parseForm("Europe/London", { date: "", start: "", end: "17:00" });

  expect(new Set(error.issues.map(({ path }) => path[0]))).toEqual(new Set(["date", "start"]));
});
