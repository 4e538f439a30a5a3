import { sumBy } from "@rotapin/core/collections";
import type { RosterContext } from "../../types";
import type { PrintedName, ShiftDraft } from "../bind/draft";
import { listGroups } from "../collections";
import type { Day } from "../layout/block";
import type { ResolvedDay } from "./date-certainty";
import { createDecimalHourConverter } from "./decimal-hours";
import {
  createMeridiemResolver,
  getDurationMinutes,
  type ResolvedTimes,
  type ShiftTimes,
} from "./meridiem";
import type { ResolvedPerson } from "./people";

export interface Shift {
  draft: ShiftDraft;
  person: ResolvedPerson;
  day: ResolvedDay;
  times: ResolvedTimes;
  /** The times under the other OCR readings of the text. */
  otherReadings: ShiftTimes[];
  overlapsOtherShift: boolean;
}

const MAX_SLOT_MINUTES = 60;
const MAX_BREAK_MINUTES = 120;

export const getShiftMinutes = ({ start, end }: ShiftTimes) =>
  end === null ? 0 : getDurationMinutes(start, end);
const getEnd = ({ times }: Shift) => times.start + getShiftMinutes(times);

function isAdjacent(first: Shift, second: Shift): boolean {
  const [firstRow = 0, secondRow = 0] = [first, second].map(
    ({ draft }) => draft.sources[0]?.cell.source.rowIndex,
  );
  return Math.abs(firstRow - secondRow) <= 2;
}

/** Keeps only the first range of a person's day if the others divide it into tasks. */
function removeSegments(shifts: Shift[]): Shift[] {
  const getRecord = ({ draft }: Shift) => (draft.person ? draft.day : draft.sources[0]?.cell);
  return listGroups(shifts, getRecord).flatMap((record) => {
    const [whole, ...segments] = record;
    const isDivided =
      whole &&
      segments[0]?.times.start === whole.times.start &&
      segments.map(getEnd).at(-1) === getEnd(whole) &&
      sumBy(segments, ({ times }) => getShiftMinutes(times)) <= getShiftMinutes(whole.times);
    return isDivided ? whole : record;
  });
}

/** Removes repeats and unlabeled breaks from one person's day, and joins consecutive time slots. */
function mergeShifts(shifts: Shift[]): Shift[] {
  const isSlot = ({ draft, times }: Shift) =>
    getShiftMinutes(times) <= MAX_SLOT_MINUTES &&
    draft.sources.every(
      (source) => source.kind === "name" || (source.kind === "range" && source.isCode),
    );
  const merged: Shift[] = [];
  for (const shift of shifts.toSorted((first, second) => first.times.start - second.times.start)) {
    const previous = merged.at(-1);
    if (!previous || !shift.draft.person || shift.times.start > getEnd(previous)) {
      merged.push(shift);
    } else if (
      shift.times.start === previous.times.start &&
      shift.times.end === previous.times.end
    ) {
      continue;
    } else if (shift.times.start === getEnd(previous)) {
      if (isSlot(shift)) previous.times = { ...previous.times, end: shift.times.end };
      else merged.push(shift);
    } else {
      const isBreak =
        shift.draft.day === previous.draft.day &&
        isAdjacent(shift, previous) &&
        getEnd(shift) < getEnd(previous) &&
        shift.times.start > previous.times.start &&
        getShiftMinutes(shift.times) <= MAX_BREAK_MINUTES;
      if (isBreak) continue;
      previous.overlapsOtherShift = true;
      merged.push({ ...shift, overlapsOtherShift: true });
    }
  }
  return merged;
}

/** The dates of `day`. Those of a date range are uncertain, because it can include days off. */
function listDays(day: Day, dates: Map<Day, ResolvedDay>): ResolvedDay[] {
  const first = dates.get(day);
  if (!first) return [];
  if (!day.label?.dayCount) return [first];
  return Array.from({ length: day.label.dayCount }, (_, offset) => ({
    date: first.date + offset,
    isCertain: false,
    alternatives: [],
  }));
}

/** Settles the person, the date and the times of each draft that lies on a dated day. */
export function resolveShifts(
  drafts: ShiftDraft[],
  dates: Map<Day, ResolvedDay>,
  resolvePerson: (name: PrintedName | null) => ResolvedPerson,
  context: RosterContext,
): Shift[] {
  const convertHours = createDecimalHourConverter(drafts.map(({ range }) => range));
  const located = drafts
    .map((draft) => ({ ...draft, range: { ...draft.range, ...convertHours(draft.range) } }))
    .flatMap((draft) =>
      listDays(draft.day, dates).map((day) => ({
        draft,
        day,
        person: resolvePerson(draft.person),
      })),
    );
  const resolveTimes = createMeridiemResolver(
    located.map(({ draft }) => draft.range),
    context.pastShifts,
  );

  return listGroups(located, ({ person, day }) => `${day.date}:${person.match.rawName}`).flatMap(
    (group) => {
      let earliestStart: number | undefined;
      const isSplitShift =
        group.length === 2 &&
        group.every(({ draft }) => draft.person && draft.day === group[0]?.draft.day);
      const shifts = group.map(({ draft, day, person }, index): Shift => {
        const { range, dayPart } = draft;
        const hints = {
          memberId: person.match.memberId,
          dayPart,
          earliestStart,
          isFollowed: isSplitShift && index === 0,
        };
        const times = resolveTimes(range, hints);
        if (isSplitShift) earliestStart = times.start;
        const otherRanges = range.fragments.flatMap(({ alternatives }, position) =>
          alternatives.flatMap((token) => {
            if (token.kind === "range") return token.range;
            return token.kind === "time"
              ? { ...range, [position === 0 ? "start" : "end"]: token.clock }
              : [];
          }),
        );
        const otherReadings = otherRanges
          .map((other) => resolveTimes(other, hints))
          .filter(({ start, end }) => start !== times.start || end !== times.end);
        return { draft, day, person, times, otherReadings, overlapsOtherShift: false };
      });
      return mergeShifts(removeSegments(shifts));
    },
  );
}
