import type { PageRegion, Uncertainty } from "@rotapin/core/schemas/roster";

/** Wall-clock HH:MM times. An end at or before the start is on the next day. */
export interface TimeRange {
  start: string;
  end: string;
}

/** What is known about the team at upload time. */
export interface RosterContext {
  /** The upload date in the team's zone, YYYY-MM-DD. */
  today: string;
  timezone: string;
  members: { id: string; displayName: string }[];
  /** Remembered shift codes. A null value marks a code that is not a shift. */
  legend?: Record<string, TimeRange | null>;
  /** Remembered words that stand for one HH:MM time, such as "close". */
  timeWords?: Record<string, string>;
  /** Remembered mappings from a printed name to a member id. */
  nameAliases?: Record<string, string>;
  /** The team's recent shifts, as evidence for times printed without am or pm. */
  pastShifts?: (TimeRange & { memberId: string | null })[];
}

export interface PersonMatch {
  /** The name as printed; empty on a single-person sheet that prints none. */
  rawName: string;
  memberId: string | null;
  /** True for a match by initial or first name, which an admin confirms once. */
  isSuggestedMatch: boolean;
}

export interface SourceLocation {
  rawText: string;
  /** Set for images and PDF files. */
  region: PageRegion | null;
  /** Set for spreadsheets and CSV files, such as "Week 2!C7". */
  cellReference: string | null;
}

export interface RosterRow extends PersonMatch, SourceLocation {
  date: string;
  start: string;
  end: string | null;
  /** The unknown word printed instead of an end time, such as "close". */
  endWord: string | null;
  roleLabel: string | null;
  /** The text of a list's notes column. */
  notes: string | null;
  /** From 0 to 1; covers the person, the date and the times. */
  confidence: number;
  /** Set when `confidence` is below `LOW_CONFIDENCE_THRESHOLD`. */
  uncertainty: Uncertainty | null;
}

/** A cell that may hold a shift but produced no row. */
export interface UnreadCell extends PersonMatch, SourceLocation {
  /** For `unknownCode`, `rawText` is the code, usable as a key of `RosterContext.legend`. */
  kind: "unknownCode" | "illegible" | "struckOut";
  date: string | null;
}

/** An upright JPEG without metadata, to which `PageRegion` values refer. */
export interface PageImage {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

export interface RosterResult {
  rows: RosterRow[];
  unreadCells: UnreadCell[];
  /** Everyone printed on the sheet, including people who have no shift on it. */
  people: PersonMatch[];
  /** Every date that the sheet covers, including dates without a shift, ascending. */
  dates: string[];
  /** Empty for spreadsheets and CSV files. */
  pageImages: PageImage[];
}
