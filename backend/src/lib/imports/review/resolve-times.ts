import { LOW_CONFIDENCE_THRESHOLD } from "@rotapin/core/limits";
import type { Term } from "@rotapin/core/schemas/import-memory";
import type { ImportRow, RowUncertainty } from "@rotapin/core/schemas/imports";
import { resolveShiftInterval } from "@rotapin/core/shifts/wall-time";
import { toWallInterval } from "@rotapin/core/time/zones";
import type { DraftEntry, Reading } from "../draft";

const FLAGGED_CONFIDENCE = 0.5;
const CONFIRMED = { confidence: 1, uncertainty: null };

export type FindTerm = (kind: Term["kind"], text: string) => Term | undefined;
type RowTimes = Pick<ImportRow, "date" | "start" | "end" | "confidence" | "uncertainty">;

function addFlag(times: RowTimes, reason: RowUncertainty["reason"]): RowTimes {
  const confidence = Math.min(times.confidence, FLAGGED_CONFIDENCE);
  const alternatives = times.uncertainty?.alternatives ?? [];
  return { ...times, confidence, uncertainty: { reason, alternatives } };
}

/** Defining the end word settles a row, unless something else about the row is also uncertain. */
function applyEndTime(times: RowTimes, end: string): RowTimes {
  const { reason = "missingEnd", alternatives = [] } = times.uncertainty ?? {};
  const otherReadings = alternatives
    .filter(({ date, start }) => date !== times.date || start !== times.start)
    .map((alternative) => ({ ...alternative, end }));
  if (reason === "missingEnd" && otherReadings.length === 0) return { ...times, end, ...CONFIRMED };
  const remainingReason = reason === "missingEnd" ? "unclearTime" : reason;
  return { ...times, end, uncertainty: { reason: remainingReason, alternatives: otherReadings } };
}

function applyTerms(reading: Reading, findTerm: FindTerm): RowTimes | null {
  const { date, start, end, endWord, confidence, uncertainty } = reading;
  if (date === null) return null;
  const code = findTerm("code", reading.rawText);
  const codeTimes = code?.kind === "code" ? code.times : null;
  if (start === null)
    return reading.unreadKind === "unknownCode" && codeTimes
      ? { date, ...codeTimes, ...CONFIRMED }
      : null;

  const times = { date, start, end, confidence, uncertainty };
  const word = end === null && endWord ? findTerm("word", endWord) : undefined;
  const completed = word?.kind === "word" ? applyEndTime(times, word.time) : times;
  // Equal times mean 24 hours only once confirmed, which defining the code did.
  return completed.start === completed.end && !codeTimes
    ? addFlag(completed, "fullDay")
    : completed;
}

/** The date and times that `entry` would publish, or null if it is an unread cell. */
export function resolveTimes(
  { reading, correction }: DraftEntry,
  findTerm: FindTerm,
  timeZone: string,
): RowTimes | null {
  const times = correction
    ? { date: correction.date, start: correction.start, end: correction.end, ...CONFIRMED }
    : reading && applyTerms(reading, findTerm);
  if (!times) return null;
  if (times.end === null) return addFlag(times, "missingEnd");

  const interval = resolveShiftInterval({ ...times, end: times.end }, timeZone);
  if (interval.isAdjusted && times.uncertainty?.reason !== "fullDay") {
    return addFlag({ ...times, ...toWallInterval(interval, timeZone) }, "clockChange");
  }
  if (times.confidence >= LOW_CONFIDENCE_THRESHOLD) return { ...times, uncertainty: null };
  return {
    ...times,
    uncertainty: times.uncertainty ?? { reason: "unclearTime", alternatives: [] },
  };
}
