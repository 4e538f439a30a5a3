import type { PrintedRange } from "../../grammar/times";
import type { DayPart, Field } from "../../grammar/vocabulary";
import type { UnreadCell } from "../../types";
import type { Fragment } from "../fragments";
import type { Cell } from "../grid";
import type { Block, Day } from "../layout/block";

export interface PrintedName {
  text: string;
  confidence: number;
}

/** One cell of the column of names. `person` is null for a heading, a total or an open shift. */
export interface NameLabel extends Cell {
  person: PrintedName | null;
}

/** A time range with the fragments that it was read from. */
export interface LocatedRange extends PrintedRange {
  fragments: [Fragment, ...Fragment[]];
}

/** What the row and column labels say about a cell. */
export interface Heading {
  field: Field | null;
  /** The times of every shift in this row or column. */
  bands: LocatedRange[];
  /** The label's first fragment that is not a time, such as the name of a shift or a station. */
  title: Fragment | null;
  role: string | null;
  dayPart: DayPart | null;
}

export const EMPTY_HEADING: Heading = {
  field: null,
  bands: [],
  title: null,
  role: null,
  dayPart: null,
};

/** A fragment of a day's cell, with the cell's heading. */
export type Entry = Fragment & { heading: Heading; day: Day };

/** Returns the entries that form one record with `entry`. */
export type NeighborLookup = (entry: Entry) => Entry[];

export const toPerson = ({ kind, text, confidence }: Entry): PrintedName | null =>
  kind === "name" ? { text, confidence } : null;

/** A time range bound to a person and a day, before dates and am or pm are resolved. */
export interface ShiftDraft {
  /** Null if the shift is unassigned or the sheet prints no name. */
  person: PrintedName | null;
  isPersonCertain: boolean;
  day: Day;
  range: LocatedRange;
  /** The fragments to show as the source of the row. */
  sources: Fragment[];
  role: string | null;
  notes: string | null;
  dayPart: DayPart | null;
  /** The cell with the printed hours that include this shift. */
  totalCell: Cell | null;
  /** Text beside the range that can change it: a correction or a time that fits no range. */
  conflict: "struckOut" | "unclearTime" | null;
}

export interface UnreadDraft {
  kind: UnreadCell["kind"];
  person: PrintedName | null;
  day: Day;
  text: string;
  cell: Cell;
}

export interface BoundBlock {
  block: Block;
  shifts: ShiftDraft[];
  unread: UnreadDraft[];
  people: PrintedName[];
}
