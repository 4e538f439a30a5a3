import type { Comparison, Outcome, OutcomeCounts, WallShift } from "../schemas/imports";
import { applyRow, hasSameTimes, isSameShift, mergeShift } from "./merge";
import { pairReassignedRows, pairRows } from "./pairing";
import { createPersonKeyGetter } from "./people";
import type { ReconcileOptions, Sheet, SheetRow, StoredShift } from "./types";

function describeShift({ id, version, isDeleted, current, resolution }: StoredShift) {
  return { shift: { ...current, id, version, isDeleted }, resolution };
}

function compareRow(row: SheetRow, shift: StoredShift | undefined): Comparison {
  const { id: rowId, printedName, ...values } = row;
  if (!shift) {
    return {
      outcome: "added",
      rowId,
      shift: null,
      result: values,
      keepsAppEdit: false,
      canKeepBoth: false,
      resolution: null,
    };
  }
  const requested = applyRow(shift.current, values);
  const result = mergeShift(shift, requested);
  const keepsAppEdit = !result || !isSameShift(result, requested);
  const isChanged = result && (shift.isDeleted || !isSameShift(result, shift.current));
  const outcomeWithoutWrite = keepsAppEdit ? "kept" : "unchanged";
  const outcome = isChanged ? "changed" : outcomeWithoutWrite;
  const canKeepBoth = ![shift.current, shift.baseline].some(
    (state) => state && hasSameTimes(state, row),
  );
  return { outcome, rowId, result, keepsAppEdit, canKeepBoth, ...describeShift(shift) };
}

function compareUnlistedShift(shift: StoredShift): Comparison {
  const { current, baseline, isManual, resolution } = shift;
  const isAppEdited = isManual || !baseline || !isSameShift(current, baseline);
  const isKept = resolution ? resolution !== "sheet" : isAppEdited;
  return {
    outcome: isKept ? "kept" : "removed",
    rowId: null,
    result: isKept ? current : null,
    keepsAppEdit: isKept,
    canKeepBoth: false,
    ...describeShift(shift),
  };
}

/**
 * A sheet either repeats the earlier sheet or already shows the swaps made in the app, as an export
 * does. Both pairings are tried, and the one that needs fewer writes is right.
 */
function choosePairing({ rows, people }: Sheet, shifts: StoredShift[]) {
  const getPersonKey = createPersonKeyGetter(people);
  const countWrites = (pairs: Map<SheetRow, StoredShift>) =>
    rows.filter((row) => {
      const shift = pairs.get(row);
      // Resolutions are ignored here, so that choosing one does not rearrange the pairs.
      return isWrite(compareRow(row, shift && { ...shift, resolution: null }));
    }).length;
  const byBaseline = pairRows(rows, shifts, ["baseline", "current"], getPersonKey);
  const byCurrent = pairRows(rows, shifts, ["current", "baseline"], getPersonKey);
  return countWrites(byCurrent) < countWrites(byBaseline) ? byCurrent : byBaseline;
}

/** Returns a test of whether `sheet` has a readable cell for a shift's person and date. */
export function createScopeTest(sheet: Sheet): (state: WallShift) => boolean {
  const getPersonKey = createPersonKeyGetter(sheet.people);
  const personKeys = new Set(sheet.people.map(getPersonKey));
  const dates = new Set(sheet.dates);
  const unreadKeys = new Set(sheet.unreadCells.map((cell) => `${getPersonKey(cell)} ${cell.date}`));
  return (state) =>
    personKeys.has(getPersonKey(state)) &&
    dates.has(state.date) &&
    !unreadKeys.has(`${getPersonKey(state)} ${state.date}`);
}

export function isWrite({ outcome }: { outcome: Outcome }): boolean {
  return outcome !== "unchanged" && outcome !== "kept";
}

export function countOutcomes(comparisons: Comparison[]): OutcomeCounts {
  const counts = { added: 0, changed: 0, removed: 0, unchanged: 0, kept: 0 };
  for (const { outcome } of comparisons) counts[outcome] += 1;
  return counts;
}

/** The unpaired shifts of the sheet's people and dates, and the parts covered by anyone else. */
function listUnlistedShifts(sheet: Sheet, shifts: StoredShift[], pairedShifts: Set<StoredShift>) {
  const isInScope = createScopeTest(sheet);
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  const reviewedShifts = new Set([
    ...pairedShifts,
    ...shifts.filter(
      ({ current, baseline }) => isInScope(current) || (baseline && isInScope(baseline)),
    ),
  ]);
  // The iteration also visits the parts that it adds, which may have been split again.
  for (const { partShiftIds } of reviewedShifts) {
    for (const id of partShiftIds) {
      const part = shiftsById.get(id);
      if (part?.baseline === null) reviewedShifts.add(part);
    }
  }
  return shifts.filter(
    (shift) => reviewedShifts.has(shift) && !shift.isDeleted && !pairedShifts.has(shift),
  );
}

/**
 * Compares a sheet with the stored shifts, three ways: what the earlier sheet said, what the app
 * holds now, and what this sheet says. Returns one comparison per row, in order, followed by one
 * for each shift of the sheet's people and dates that the sheet does not list.
 */
export function reconcileSheet(
  sheet: Sheet,
  shifts: StoredShift[],
  { canReassign }: ReconcileOptions = { canReassign: true },
): Comparison[] {
  const pairs = choosePairing(sheet, shifts);
  const unlistedShifts = listUnlistedShifts(sheet, shifts, new Set(pairs.values()));
  const unpairedRows = sheet.rows.filter((row) => !pairs.has(row));
  const reassignments = pairReassignedRows(unpairedRows, canReassign ? unlistedShifts : []);
  const reassignedShifts = new Set(reassignments.values());
  return [
    ...sheet.rows.map((row) =>
      reassignments.has(row)
        ? { ...compareRow(row, reassignments.get(row)), canKeepBoth: true }
        : compareRow(row, pairs.get(row)),
    ),
    ...unlistedShifts.filter((shift) => !reassignedShifts.has(shift)).map(compareUnlistedShift),
  ];
}
