import { includesDate } from "@rotapin/core/planning/date-ranges";
import { isActiveTimeOff } from "@rotapin/core/planning/time-off";
import type { TimeOff } from "@rotapin/core/schemas/planning";
import type { Shift } from "@rotapin/core/schemas/shifts";
import type { Member } from "@rotapin/core/schemas/teams";
import { getDurationMs } from "@rotapin/core/time/intervals";
import type { ScheduleDay } from "@/lib/schedule/days";

interface Person {
  key: string;
  kind: "member" | "formerMember" | "printedName" | "unassigned";
  userId: string | null;
  name: string;
}

export interface PersonDay extends ScheduleDay {
  /** The pending or approved entry that covers the day. */
  timeOff?: TimeOff;
}

/** One row of the people-by-days view. A shift counts in full toward the day on which it starts. */
export interface PersonWeek extends Person {
  days: PersonDay[];
  shiftCount: number;
  durationMs: number;
}

export const PERSON_KIND_LABELS: Record<Person["kind"], string | null> = {
  member: null,
  formerMember: "Left the team",
  printedName: "Not joined",
  unassigned: null,
};

const UNASSIGNED: Person = {
  key: "unassigned",
  kind: "unassigned",
  userId: null,
  name: "Unassigned",
};

/** The person of a shift whose assignee is not an active member. */
function getNonMember({ assigneeId, assigneeName, printedName }: Shift): Person {
  if (assigneeId !== null) {
    return { key: assigneeId, kind: "formerMember", userId: assigneeId, name: assigneeName ?? "" };
  }
  if (printedName === null) return UNASSIGNED;
  return { key: `printed:${printedName}`, kind: "printedName", userId: null, name: printedName };
}

/** The unassigned row, then each of `members`, then everyone else who has a shift in `days`. */
export function buildPersonWeeks(
  days: ScheduleDay[],
  members: Member[],
  timeOff: TimeOff[],
): PersonWeek[] {
  const weeks = new Map<string | null, PersonWeek>();
  function getOrCreateWeek(person: Person): PersonWeek {
    const week = weeks.get(person.key) ?? {
      ...person,
      days: days.map(({ date }) => ({ date, shifts: [] })),
      shiftCount: 0,
      durationMs: 0,
    };
    weeks.set(person.key, week);
    return week;
  }

  getOrCreateWeek(UNASSIGNED);
  for (const { userId, displayName } of members) {
    getOrCreateWeek({ key: userId, kind: "member", userId, name: displayName });
  }
  for (const [dayIndex, { shifts }] of days.entries()) {
    for (const shift of shifts) {
      const week = weeks.get(shift.assigneeId) ?? getOrCreateWeek(getNonMember(shift));
      week.days[dayIndex]?.shifts.push(shift);
      week.shiftCount += 1;
      week.durationMs += getDurationMs(shift);
    }
  }
  for (const entry of timeOff.filter(isActiveTimeOff)) {
    for (const day of weeks.get(entry.userId)?.days ?? []) {
      if (includesDate(entry, day.date)) day.timeOff = entry;
    }
  }
  return [...weeks.values()];
}

/** Shows the shift at `lineIndex` of each of a person's days. */
export interface GridLine {
  key: string;
  week: PersonWeek;
  lineIndex: number;
}

/** Splits rows into lines of at most seven shifts, so that even one huge row can be virtualized. */
export function buildGridLines(weeks: PersonWeek[]): GridLine[] {
  return weeks.flatMap((week) => {
    const lineCount = Math.max(1, ...week.days.map(({ shifts }) => shifts.length));
    return Array.from({ length: lineCount }, (_, lineIndex) => ({
      key: `${lineIndex}:${week.key}`,
      week,
      lineIndex,
    }));
  });
}
