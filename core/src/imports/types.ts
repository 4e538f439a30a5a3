import type { Resolution, WallShift } from "../schemas/imports";

export type Person = Pick<WallShift, "memberId" | "name">;

/** A complete row of the sheet under review. `name` is the display name of a matched member. */
export interface SheetRow extends WallShift {
  id: string;
  printedName: string;
}

export interface Sheet {
  rows: SheetRow[];
  /** Everyone on the sheet, with `name` as printed. */
  people: Person[];
  dates: string[];
  /** Cells whose content is unknown, so they are no evidence that a shift was dropped. */
  unreadCells: (Person & { date: string | null })[];
}

export interface StoredShift {
  id: string;
  version: number;
  isDeleted: boolean;
  current: WallShift;
  /**
   * The common ancestor of the three-way merge: what the last published sheet said, or else the
   * shift as it was created. Null for the part that a partial cover split off.
   */
  baseline: WallShift | null;
  /** True if a person entered the shift, rather than a sheet or a copy. */
  isManual: boolean;
  /** True if the baseline's name was erased with its person's account. */
  isNameErased: boolean;
  /** The shifts that partial covers split off this one. */
  partShiftIds: string[];
  resolution: Resolution | null;
}

export interface ReconcileOptions {
  /** If false, a row that differs from a shift only by its person is an addition and a removal. */
  canReassign: boolean;
}
