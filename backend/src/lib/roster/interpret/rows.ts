import { MAX_NOTES_LENGTH, MAX_ROLE_LABEL_LENGTH } from "@rotapin/core/limits";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { DAY_MINUTES } from "../grammar/clocks";
import type { RosterRow } from "../types";
import { listGroups } from "./collections";
import { mergeRegions } from "./layout/continuation";
import type { Assessment } from "./resolve/confidence";
import type { ShiftTimes } from "./resolve/meridiem";
import type { Shift } from "./resolve/shifts";

const MAX_ALTERNATIVES = 3;
// In a cell with more lines than this, the crop shows only the shift's own line.
const MAX_CROPPED_LINES = 3;

export const formatDate = (epochDay: number) =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
const formatTime = (minutes: number) => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** Shortens `text` without splitting a surrogate pair. */
export const truncateText = (text: string, maxLength: number) =>
  text
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Cs}|\0/gu, "");

function formatShift(date: number, { start, end }: ShiftTimes) {
  return {
    date: formatDate(date),
    start: formatTime(start),
    end: end === null ? null : formatTime(end),
  };
}

function listAlternatives({ day, times, otherReadings }: Shift, reason: Assessment["reason"]) {
  const otherTimes = [...times.alternatives, ...otherReadings];
  if (reason === "unusualDuration" && times.end !== null)
    otherTimes.push({ start: times.start, end: (times.end + 720) % DAY_MINUTES });
  const timeAlternatives = otherTimes.map((other) => formatShift(day.date, other));
  const dateAlternatives = day.alternatives
    .filter((date) => date !== day.date)
    .map((date) => formatShift(date, times));
  const alternatives =
    reason === "unclearDate"
      ? [...dateAlternatives, ...timeAlternatives]
      : [...timeAlternatives, ...dateAlternatives];
  return listGroups(alternatives, (alternative) => JSON.stringify(alternative))
    .flatMap((group) => group.slice(0, 1))
    .slice(0, MAX_ALTERNATIVES);
}

export function toRosterRow(shift: Shift, { confidence, reason }: Assessment): RosterRow {
  const { sources, range, role, notes } = shift.draft;
  return {
    ...shift.person.match,
    ...formatShift(shift.day.date, shift.times),
    endWord: range.endWord,
    roleLabel: truncateText(role ?? "", MAX_ROLE_LABEL_LENGTH) || null,
    notes: truncateText(notes ?? "", MAX_NOTES_LENGTH) || null,
    confidence,
    uncertainty: reason && { reason, alternatives: listAlternatives(shift, reason) },
    rawText: [...new Set(sources.map(({ line }) => line))].map(({ text }) => text).join(" "),
    region: mergeRegions(
      sources.flatMap(({ cell, line }) =>
        (cell.lines.length > MAX_CROPPED_LINES ? [line] : cell.lines).map(
          ({ region }) => region ?? cell.source.region,
        ),
      ),
    ),
    cellReference: sources[0]?.cell.source.cellReference ?? null,
  };
}
