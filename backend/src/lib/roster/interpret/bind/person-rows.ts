import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { BREAK, NON_ROSTER, UNASSIGNED } from "../../grammar/vocabulary";
import { countWhere, listGroups, memoize } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import { type Cell, isRecognized, listRows } from "../grid";
import { type Block, getPageRow } from "../layout/block";
import { assignRows, type Ownership } from "../layout/ownership";
import { FULL_NAME_PATTERN } from "../tokens";
import { isLeaveRange } from "./conflicts";
import type { BoundBlock, Entry, PrintedName, ShiftDraft, UnreadDraft } from "./draft";
import { removeDurationRows } from "./duration-rows";
import { assembleRanges, pairTimes, preferPrintedRanges, type RangeEntry } from "./ranges";
import type { NameLabel } from "./row-people";
import { createDraft, isShiftContent } from "./shift-details";

/** The entries of one label's rows on one day. */
interface PersonDay {
  label: NameLabel;
  /** Null for a row of open shifts. */
  person: PrintedName | null;
  /** True if the label is no name, such as "Chef" or "Total". */
  isUnnamed: boolean;
  entries: Entry[];
}

type Owners = Map<number, Ownership<NameLabel>>;

const MIN_CODE_CONFIDENCE = 0.5;
const MAX_CODE_LENGTH = 24;
// Further entries for one person and day are reported as unread, which keeps the cost linear.
const MAX_DAY_ENTRIES = 60;
const PARTIAL_RANGE_PATTERN = /\d ?-|- ?\d/;

const isInLabelRow = ({ cell }: Entry, label: Cell) =>
  cell.row < label.rowEnd && cell.rowEnd > label.row;

function findOwners(entries: Entry[], labels: NameLabel[]): Owners {
  const firstRow = labels[0]?.row ?? 0;
  const isPlainTime = (entry: Entry) =>
    isDefiniteTime(entry) && entry.text === entry.line.text && isShiftContent(entry);
  const rows = entries
    .filter((entry) => entry.cell.row >= firstRow || isPlainTime(entry))
    .map(({ cell }) => cell.row);
  const owners = assignRows(
    labels,
    [...new Set(rows)].sort((first, second) => first - second),
  );

  // Where most people have one row, a full row without a name has probably lost its name.
  const labeledRows = new Set(labels.flatMap(listRows));
  const unlabeledRanges = entries.filter(
    ({ kind, cell }) => kind === "range" && !labeledRows.has(cell.row),
  );
  const unlabeledRows = groupBy(unlabeledRanges, ({ cell }) => cell.row);
  if (unlabeledRows.size >= labels.length / 3) return owners;
  for (const [row, ranges] of unlabeledRows) {
    const owner = owners.get(row);
    if (owner && ranges.length > 2) owners.set(row, { ...owner, isCertain: false });
  }
  return owners;
}

function listPersonDays(entries: Entry[], owners: Owners): PersonDay[] {
  const describeLabel = memoize((label: NameLabel) => {
    if (UNASSIGNED.occursIn(splitWords(label.text)))
      return { label, person: null, isUnnamed: false };
    return {
      label,
      person: label.person ?? { text: label.text, confidence: 0 },
      isUnnamed: !label.person,
    };
  });
  return listGroups(entries, ({ day }) => day).flatMap((dayEntries) => {
    const owned = dayEntries.flatMap((entry) => {
      const labels = new Set(listRows(entry.cell).flatMap((row) => owners.get(row)?.label ?? []));
      return [...labels].map((label) => ({ label, entry }));
    });
    return [...groupBy(owned, ({ label }) => label)].map(([label, group]) => ({
      ...describeLabel(label),
      entries: group.map(({ entry }) => entry),
    }));
  });
}

/** The cell of each row that lies under a heading such as "Hours". */
function findTotalCells(block: Block, classifier: Classifier): Map<number, Cell> {
  const headings = block.cornerCells.filter(({ text }) => classifier.findField(text) === "hours");
  const columns = new Set(headings.map(({ column }) => column));
  const cells = [...block.labelCells, ...block.trailingCells.toReversed()];
  return new Map(cells.filter(({ column }) => columns.has(column)).map((cell) => [cell.row, cell]));
}

/** Returns the day's ranges, and the entries that are in none of them. */
function readRanges({ label, entries }: PersonDay, block: Block, printsSeparateTimes: boolean) {
  const isNote = (entry: Entry) =>
    entry.kind === "range" && entry.isInSentence && !(label.person && isInLabelRow(entry, label));
  const content = entries.filter((entry) => isShiftContent(entry) && !isNote(entry));
  const hasPrintedRange = content.some((entry) => entry.kind === "range" && !entry.isCode);
  const spansCells = !hasPrintedRange && (printsSeparateTimes || content.some(isDefiniteTime));
  const { ranges, unusedTimes } = assembleRanges(content, block, spansCells);

  const loneStart = unusedTimes
    .filter((entry) => isDefiniteTime(entry) && entry.heading.field !== "end")
    .find((entry) => printsSeparateTimes || isInLabelRow(entry, label));
  if (ranges.length === 0 && loneStart)
    ranges.push({ range: pairTimes(loneStart), entry: loneStart });
  const isLeftOver = (entry: Entry) =>
    isTimed(entry) ? unusedTimes.some((time) => time === entry) : entry.heading.field !== "hours";
  return { ranges: preferPrintedRanges(ranges), leftovers: content.filter(isLeftOver) };
}

/** Under a label that is no name, only an unmistakable shift is kept for review. */
function isUnmistakableShift({ range, entry }: RangeEntry, label: Cell): boolean {
  return (
    range.end !== null &&
    isInLabelRow(entry, label) &&
    (isDefiniteTime(entry) || entry.heading.field === "start")
  );
}

/** False if the cell reaches into another person's row, or names another member as for a swap. */
function isOwnerCertain(
  entry: Entry,
  { label, person, entries }: PersonDay,
  owners: Owners,
  classifier: Classifier,
): boolean {
  const spansPeople = listRows(entry.cell).some(
    (row) => (owners.get(row)?.label ?? label) !== label,
  );
  if (spansPeople && isRecognized(entry.line)) return false;
  const ownIds = classifier.findMembers(person?.text ?? "").memberIds;
  const namesOnlyOwner = entries
    .filter((other) => other.cell === entry.cell && isMemberName(other))
    .every(({ text }) => classifier.findMembers(text).memberIds.some((id) => ownIds.includes(id)));
  return namesOnlyOwner && owners.get(entry.cell.row)?.isCertain !== false;
}

function findUnreadEntry(
  { label, isUnnamed, entries }: PersonDay,
  leftovers: Entry[],
  hasRanges: boolean,
): Entry | undefined {
  if (isUnnamed) {
    // A name such as "Billie Holiday" is taken for a heading until that person is a member.
    const words = splitWords(label.text);
    if (!FULL_NAME_PATTERN.test(label.text) || NON_ROSTER.occursIn(words) || BREAK.occursIn(words))
      return undefined;
    return entries.find(
      (entry) => !isShiftContent(entry) && entry.kind === "range" && entry.text === entry.cell.text,
    );
  }
  // Beside a shift, a damaged range can be the other half of a split shift.
  if (hasRanges)
    return leftovers.find(
      ({ text, line }) => text === line.text && PARTIAL_RANGE_PATTERN.test(text),
    );
  const isAbsent = leftovers.some(
    ({ kind, text }) => kind === "leave" || (kind === "dayOff" && /\p{L}/u.test(text)),
  );
  const mayBeShift = (entry: Entry) =>
    entry.kind !== "dayOff" &&
    (isInLabelRow(entry, label) || PARTIAL_RANGE_PATTERN.test(entry.text));
  return isAbsent ? undefined : leftovers.find(mayBeShift);
}

function getUnreadKind({ kind, cell, confidence }: Entry): UnreadDraft["kind"] {
  if (kind === "struckOut" || kind === "illegible") return kind;
  const resemblesTime =
    /\d.*\d.*\d/.test(cell.text.slice(0, MAX_CODE_LENGTH)) || PARTIAL_RANGE_PATTERN.test(cell.text);
  const resemblesCode = cell.text.length <= MAX_CODE_LENGTH && !resemblesTime;
  return resemblesCode && confidence >= MIN_CODE_CONFIDENCE ? "unknownCode" : "illegible";
}

/** A row of nothing but numbers, under a label that is no member, is a head count. */
function removeHeadCounts(
  unread: UnreadDraft[],
  shifts: ShiftDraft[],
  classifier: Classifier,
): UnreadDraft[] {
  if (shifts.length === 0) return unread;
  const nonNumeric = unread.filter(({ text }) => !/^[-+]?[\d.,]+$/.test(text));
  const workers = new Set([...shifts, ...nonNumeric].map(({ person }) => person));
  return unread.filter(
    ({ person }) => workers.has(person) || classifier.isMember(person?.text ?? ""),
  );
}

/** Binds the times of a block in which each row, or each group of rows, is one person. */
export function bindPersonRows(
  block: Block,
  entries: Entry[],
  labels: NameLabel[],
  classifier: Classifier,
): BoundBlock {
  const owners = findOwners(entries, labels);
  const totalCells = findTotalCells(block, classifier);
  const printsSeparateTimes =
    countWhere(entries, ({ kind }) => kind === "time") >
    4 * countWhere(entries, ({ kind }) => kind === "range");
  const shifts: ShiftDraft[] = [];
  const unread: UnreadDraft[] = [];

  for (const personDay of listPersonDays(entries, owners)) {
    const { label, person, isUnnamed } = personDay;
    const reportUnread = (kind: UnreadDraft["kind"], { day, cell }: Entry) =>
      unread.push({ kind, person, day, text: cell.text, cell });
    const [excessEntry] = personDay.entries.splice(MAX_DAY_ENTRIES).filter(isDefiniteTime);
    if (excessEntry) reportUnread("illegible", excessEntry);

    const { ranges, leftovers } = readRanges(personDay, block, printsSeparateTimes);
    for (const rangeEntry of ranges) {
      const { entry } = rangeEntry;
      const neighbors = personDay.entries.filter(
        ({ cell }) =>
          ranges.length === 1 || getPageRow(block, cell) === getPageRow(block, entry.cell),
      );
      if (isLeaveRange(rangeEntry, neighbors)) continue;
      if (isUnnamed && !isUnmistakableShift(rangeEntry, label)) continue;
      if (label.lines.every(({ isStruckOut }) => isStruckOut)) {
        reportUnread("struckOut", entry);
        continue;
      }
      const draft = createDraft(rangeEntry, person, neighbors);
      draft.isPersonCertain = !isUnnamed && isOwnerCertain(entry, personDay, owners, classifier);
      draft.totalCell ??= listRows(label).flatMap((row) => totalCells.get(row) ?? [])[0] ?? null;
      shifts.push(draft);
    }
    const unreadEntry = findUnreadEntry(personDay, leftovers, ranges.length > 0);
    if (unreadEntry) reportUnread(getUnreadKind(unreadEntry), unreadEntry);
  }
  return {
    block,
    shifts: removeDurationRows(shifts, classifier),
    unread: removeHeadCounts(unread, shifts, classifier),
    people: labels.flatMap(({ person }) => person ?? []),
  };
}
