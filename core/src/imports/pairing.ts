import { getNameKey } from "../names/normalize";
import type { WallShift } from "../schemas/imports";
import { isSameShift } from "./merge";
import { hasSameName, type GetPersonKey } from "./people";
import type { SheetRow, StoredShift } from "./types";

type ShiftSide = "baseline" | "current";

interface Candidate {
  shift: StoredShift;
  state: WallShift;
}

/** One round of pairing, among the rows and shifts that earlier rounds left unpaired. */
interface PairingRound {
  candidates: Candidate[];
  /** A row pairs only with a candidate that has the same key. */
  getKey(state: WallShift & { printedName?: string }): string;
  isEligible?(row: SheetRow, state: WallShift): boolean;
}

/** Equal for two shifts that differ at most by their person. */
function getSlotKey({ date, start, end, roleLabel }: WallShift): string {
  return `${date} ${start} ${end} ${roleLabel ?? ""}`;
}

/** For two shifts that start on the same date. */
function hasOverlappingTimes(first: WallShift, second: WallShift): boolean {
  const endsAfter = ({ start, end }: WallShift, time: string) => end <= start || end > time;
  return endsAfter(first, second.start) && endsAfter(second, first.start);
}

/** True if a row with different times may be a correction of `shift`. */
function isMovable({ baseline, resolution }: StoredShift): boolean {
  return baseline !== null && resolution !== "both";
}

function isReplaceable(shift: StoredShift): boolean {
  return !shift.isManual && isMovable(shift);
}

function isUnedited({ current, baseline }: StoredShift): boolean {
  return !baseline || isSameShift(current, baseline);
}

function listCandidates(shifts: StoredShift[], side: ShiftSide): Candidate[] {
  return shifts.flatMap((shift) => (shift[side] ? { shift, state: shift[side] } : []));
}

/** From the strongest evidence that a row and a shift are the same, to the weakest. */
function listRounds(
  shifts: StoredShift[],
  sides: ShiftSide[],
  getPersonKey: GetPersonKey,
): PairingRound[] {
  const getDayKey = (state: WallShift) => `${getPersonKey(state)} ${state.date}`;
  const getTimesKey = (state: WallShift) => `${getDayKey(state)} ${state.start} ${state.end}`;
  const getFullKey = (state: WallShift) => `${getTimesKey(state)} ${state.roleLabel ?? ""}`;
  // Finds the same line of the sheet when its name is now mapped differently.
  const getPrintedKey: PairingRound["getKey"] = ({ printedName, name, date, start, end }) =>
    `${getNameKey(printedName ?? name)} ${date} ${start} ${end}`;

  const liveShifts = shifts.filter(({ isDeleted }) => !isDeleted);
  const deletedShifts = shifts.filter(({ isDeleted }) => isDeleted);
  const uneditedShifts = liveShifts.filter(isUnedited);
  const replaceableShifts = liveShifts.filter(isReplaceable);
  const erasedShifts = liveShifts.filter(({ isNameErased }) => isNameErased);
  // Separate rounds keep a row from taking a shift to which a later row has a stronger claim.
  const tiers = [
    listCandidates(
      uneditedShifts.filter(({ isManual }) => !isManual),
      "current",
    ),
    listCandidates(
      uneditedShifts.filter(({ isManual }) => isManual),
      "current",
    ),
    ...sides.map((side) => listCandidates(liveShifts, side)),
    listCandidates(deletedShifts, "baseline"),
  ];

  return [
    ...[getFullKey, getTimesKey, getPrintedKey].flatMap((getKey) =>
      tiers.map((candidates) => ({ candidates, getKey })),
    ),
    ...tiers.map((candidates) => ({
      candidates: candidates.filter(({ shift }) => isMovable(shift)),
      getKey: getDayKey,
      isEligible: hasOverlappingTimes,
    })),
    { candidates: listCandidates(replaceableShifts, "baseline"), getKey: getDayKey },
    // Any name that matches no member may be the one that was erased.
    {
      candidates: listCandidates(erasedShifts, "baseline"),
      getKey: getSlotKey,
      isEligible: ({ memberId }) => memberId === null,
    },
  ];
}

/**
 * Pairs each row with at most one stored shift, and each shift with at most one row.
 * `sides` is the order in which the two states of a shift that was edited in the app are tried.
 */
export function pairRows(
  rows: SheetRow[],
  shifts: StoredShift[],
  sides: ShiftSide[],
  getPersonKey: GetPersonKey,
): Map<SheetRow, StoredShift> {
  const pairs = new Map<SheetRow, StoredShift>();
  const pairedShifts = new Set<StoredShift>();

  for (const { candidates, getKey, isEligible } of listRounds(shifts, sides, getPersonKey)) {
    const buckets = new Map<string, Set<Candidate>>();
    for (const candidate of candidates.filter(({ shift }) => !pairedShifts.has(shift))) {
      const key = getKey(candidate.state);
      buckets.set(key, (buckets.get(key) ?? new Set<Candidate>()).add(candidate));
    }
    if (buckets.size === 0) continue;
    for (const row of rows.filter((row) => !pairs.has(row))) {
      const bucket = buckets.get(getKey(row)) ?? new Set();
      for (const candidate of bucket) {
        if (isEligible && !isEligible(row, candidate.state)) continue;
        bucket.delete(candidate);
        if (pairedShifts.has(candidate.shift)) continue;
        pairs.set(row, candidate.shift);
        pairedShifts.add(candidate.shift);
        break;
      }
    }
  }
  return pairs;
}

/** Maps each key to its only item, or to null if several items share the key. */
function indexUniqueItems<Item>(items: Item[], getKey: (item: Item) => string) {
  const itemsByKey = new Map<string, Item | null>();
  for (const item of items) {
    const key = getKey(item);
    itemsByKey.set(key, itemsByKey.has(key) ? null : item);
  }
  return itemsByKey;
}

/**
 * Pairs a member's row with the unlisted shift of another person that has the same date, times and
 * role. Ambiguous matches stay unpaired, so that notes never move to the wrong person.
 */
export function pairReassignedRows(
  unpairedRows: SheetRow[],
  unlistedShifts: StoredShift[],
): Map<SheetRow, StoredShift> {
  const shiftsByKey = indexUniqueItems(
    unlistedShifts.filter((shift) => isReplaceable(shift) && isUnedited(shift)),
    ({ current }) => getSlotKey(current),
  );
  const pairs = new Map<SheetRow, StoredShift>();
  for (const [key, row] of indexUniqueItems(unpairedRows, getSlotKey)) {
    const shift = shiftsByKey.get(key);
    // `applyRow` would keep the assignee if both members have the same display name.
    if (row?.memberId && shift && !hasSameName(row, shift.current)) pairs.set(row, shift);
  }
  return pairs;
}
