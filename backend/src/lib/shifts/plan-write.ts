import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Shift, ShiftChange, ShiftState } from "@rotapin/core/schemas/shifts";
import { getShiftIntervalError } from "@rotapin/core/shifts/rules";
import { moveShiftInterval } from "@rotapin/core/shifts/wall-time";
import { ConflictError, NotFoundError, ValidationError } from "../errors";

type NewShiftState = Pick<ShiftState, "start" | "end"> & Partial<ShiftState>;

export type ShiftWrite =
  | {
      type: "create";
      id?: string;
      state: NewShiftState;
      importJobId?: string;
      entryTimeZone?: string;
    }
  | { type: "update"; id: string; version: number; state: Partial<ShiftState> }
  | { type: "delete"; id: string; version: number }
  | { type: "restore"; id: string; version: number; state?: Partial<ShiftState> };

/** A history entry, with the shift as it stands after the change. */
export interface AppliedShiftChange {
  id: string;
  kind: ShiftChange["kind"];
  /** Null for a created or restored shift. */
  before: ShiftState | null;
  /** Null for a deleted shift. */
  after: ShiftState | null;
  shift: Shift;
}

interface WriteScope {
  teamId: string;
  timeZone: string;
  /** An ISO instant. */
  now: string;
  /** Display names of the active members, by user id. */
  memberNames: Map<string, string>;
}

export class VersionConflictError extends ConflictError {
  constructor() {
    super("VERSION_CONFLICT", "This shift was changed by someone else");
  }
}

export class DuplicateShiftIdError extends ConflictError {
  constructor() {
    super("DUPLICATE_ID", "A shift with this id already exists");
  }
}

/** Fields that `overrides` leaves undefined keep their value from `base`. */
function mergeState(base: NewShiftState, overrides: Partial<ShiftState> = {}): ShiftState {
  const {
    start = base.start,
    end = base.end,
    assigneeId = base.assigneeId ?? null,
    roleLabel = base.roleLabel ?? null,
    notes = base.notes ?? null,
    printedName = base.printedName ?? null,
  } = overrides;
  return { assigneeId, start, end, roleLabel, notes, printedName: assigneeId ? null : printedName };
}

export function getShiftState(shift: Shift): ShiftState {
  return mergeState(shift);
}

function resolveAssigneeName(scope: WriteScope, state: ShiftState, current?: Shift) {
  if (state.assigneeId === null) return null;
  const memberName = scope.memberNames.get(state.assigneeId);
  if (memberName !== undefined) return memberName;
  // A former member keeps the shifts that they already worked.
  if (current?.assigneeId === state.assigneeId && state.start <= scope.now) {
    return current.assigneeName;
  }
  throw new ValidationError("This person isn't a member of the team");
}

function validateState(scope: WriteScope, state: ShiftState, current?: Shift) {
  const intervalError = getShiftIntervalError(state);
  if (intervalError) throw new ValidationError(intervalError);
  return { ...state, assigneeName: resolveAssigneeName(scope, state, current) };
}

function planCreation(scope: WriteScope, write: ShiftWrite & { type: "create" }): Shift {
  const { state, entryTimeZone } = write;
  // An offline device may send a new shift after the team's time zone has changed.
  const interval = entryTimeZone
    ? moveShiftInterval(state, entryTimeZone, { timeZone: scope.timeZone })
    : state;
  return {
    id: write.id ?? randomUUID(),
    teamId: scope.teamId,
    ...validateState(scope, mergeState(state, interval)),
    source: write.importJobId ? "import" : "manual",
    importJobId: write.importJobId ?? null,
    version: 1,
    changedAt: null,
    deletedAt: null,
    updatedAt: scope.now,
  };
}

/** Returns the shift after `write`, or `current` itself if the write changes nothing. */
export function planWrite(scope: WriteScope, write: ShiftWrite, current?: Shift): Shift {
  if (write.type === "create") {
    if (current) throw new DuplicateShiftIdError();
    return planCreation(scope, write);
  }
  if (current?.teamId !== scope.teamId) throw new NotFoundError("shift");
  const isDeleted = current.deletedAt !== null;
  if (current.version !== write.version || isDeleted !== (write.type === "restore")) {
    throw new VersionConflictError();
  }

  const next = { ...current, version: current.version + 1, updatedAt: scope.now };
  if (write.type === "delete") return { ...next, deletedAt: scope.now };
  const state = mergeState(current, write.state);
  if (!isDeleted && isDeepStrictEqual(state, getShiftState(current))) return current;
  return {
    ...next,
    ...validateState(scope, state, current),
    changedAt: scope.now,
    deletedAt: null,
  };
}

function getChangeKind(before: ShiftState | null, after: ShiftState | null): ShiftChange["kind"] {
  if (!before) return "created";
  if (!after) return "deleted";
  return before.assigneeId === after.assigneeId ? "edited" : "reassigned";
}

export function describeChange(previous: Shift | undefined, shift: Shift): AppliedShiftChange {
  const before = previous && !previous.deletedAt ? getShiftState(previous) : null;
  const after = shift.deletedAt ? null : getShiftState(shift);
  return { id: randomUUID(), kind: getChangeKind(before, after), before, after, shift };
}
