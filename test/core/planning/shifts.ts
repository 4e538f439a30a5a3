import { randomUUID } from "node:crypto";
import { resolveWallInterval } from "@rotapin/core/time/zones";

/** Builds a shift from text such as "2027-03-08 09:00-17:00". */
export function buildShift(text, { timeZone = "Europe/London", ...fields } = {}) {
  const [date, times] = text.split(" ");
  const [start, end] = times.split("-");
  const interval = resolveWallInterval({ date, start, end }, timeZone);
  return {
    id: randomUUID(),
    assigneeId: "theo",
    start: interval.start,
    end: interval.end,
    roleLabel: null,
    notes: null,
    printedName: null,
    ...fields,
  };
}
