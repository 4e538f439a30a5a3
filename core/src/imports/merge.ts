import type { WallShift } from "../schemas/imports";
import type { WallInterval } from "../time/zones";
import { hasSameName, isSamePerson } from "./people";
import type { StoredShift } from "./types";

export function hasSameTimes(first: WallInterval, second: WallInterval): boolean {
  return first.date === second.date && first.start === second.start && first.end === second.end;
}

export function isSameShift(first: WallShift, second: WallShift): boolean {
  return (
    isSamePerson(first, second) &&
    hasSameTimes(first, second) &&
    first.roleLabel === second.roleLabel
  );
}

function combineFields(person: WallShift, times: WallShift, roleLabel: string | null): WallShift {
  const { date, start, end } = times;
  return { memberId: person.memberId, name: person.name, date, start, end, roleLabel };
}

/** What `row` asks of the shift `current`, keeping whatever the sheet cannot express. */
export function applyRow(current: WallShift, row: WallShift): WallShift {
  // A sheet cannot distinguish two members who have the same display name.
  const isAssigneeNamed = current.memberId !== null && hasSameName(current, row);
  return combineFields(isAssigneeNamed ? current : row, row, row.roleLabel ?? current.roleLabel);
}

/**
 * Merges the person, the times and the role separately: each comes from `requested` unless it was
 * edited in the app. Returns null if the shift stays deleted.
 */
export function mergeShift(shift: StoredShift, requested: WallShift): WallShift | null {
  const { current, baseline, isManual, resolution } = shift;
  if (resolution === "sheet") return requested;
  if (shift.isDeleted) return null;
  if (resolution !== null || baseline === null) return current;

  // Unassigning removes a shift from someone's schedule, so it needs an admin's resolution.
  const isUnassigning = current.memberId !== null && requested.memberId === null;
  const isRoleEdited =
    current.roleLabel !== baseline.roleLabel || (isManual && current.roleLabel !== null);
  return combineFields(
    isSamePerson(current, baseline) && !isUnassigning ? requested : current,
    !isManual && hasSameTimes(current, baseline) ? requested : current,
    isRoleEdited ? current.roleLabel : requested.roleLabel,
  );
}
