import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { BREAK, NON_ROSTER, UNASSIGNED } from "../../grammar/vocabulary";
import { countWhere, getShare, listGroups, memoize } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import { type Cell, isRecognized, listRows } from "../grid";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import { FULL_NAME_PATTERN } from "../tokens";
import { isLeaveRange } from "./conflicts";
import type { BoundBlock, Entry, NameLabel, PrintedName, ShiftDraft, UnreadDraft } from "./draft";
import { assembleRanges, pairTimes, preferPrintedRanges, type RangeEntry } from "./ranges";
import { findOwners, type Owners } from "./row-owners";
import { createDraft, isShiftContent } from "./shift-details";
import { separateSummaryRows } from "./summary-rows";

/** The entries of one label's rows on one day. */
interface PersonDay {
  label: NameLabel;
  /** Null for a row of open shifts. */
  person: PrintedName | null;
  /** True if the label is no name, such as "Chef" or "Total". */
  isUnnamed: boolean;
  entries: Entry[];
}

const MIN_CODE_CONFIDENCE = 0.5;
const MAX_CODE_LENGTH = 24;
// Further entries for one person and day are reported as unread, which keeps the cost linear.
const MAX_DAY_ENTRIES = 60;
const PARTIAL_RANGE_PATTERN = /\d ?-|- ?\d/;

const isDitto = ({ cell, line }: Entry) => /^["”〃]$/.test(cell.text) && !isRecognized(line);
const isInLabelRow = ({ cell }: Entry, label: Cell) =>
  cell.row < label.rowEnd && cell.rowEnd > label.row;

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

/** The page columns that mostly hold single times; null for a block that prints ranges. */
function findTimeColumns(entries: Entry[], block: Block): Set<number> | null {
  const times = entries.filter(({ kind }) => kind === "time");
  if (times.length <= 4 * countWhere(entries, ({ kind }) => kind === "range")) return null;
  const columns = groupBy(times, ({ cell }) => getPageColumn(block, cell));
  return new Set(
    [...columns].flatMap(([column, group]) =>
      getShare(group, isDefiniteTime) > 0.5 ? column : [],
    ),
  );
}

/** Returns the day's ranges, and the entries that are in none of them. */
function readRanges({ label, entries }: PersonDay, block: Block, timeColumns: Set<number> | null) {
  const printsSeparateTimes = timeColumns !== null;
  const isNote = (entry: Entry) =>
    entry.kind === "range" && entry.isInSentence && !(label.person && isInLabelRow(entry, label));
  const content = entries.filter((entry) => isShiftContent(entry) && !isNote(entry));
  // Beside a code, plain numbers are hours and balances.
  const givenRanges = content.filter((entry) => entry.kind === "range");
  const spansCells =
    givenRanges.every(({ isCode }) => isCode) &&
    (content.some((entry) => entry.kind === "time" && isDefiniteTime(entry)) ||
      (timeColumns !== null && givenRanges.length === 0));
  const { ranges, unusedTimes } = assembleRanges(content, block, spansCells);

  // Among starts such as "9:30", a lone "7" is also a start.
  const isStart = (entry: Entry) =>
    isDefiniteTime(entry) ||
    (content.length === 1 && timeColumns?.has(getPageColumn(block, entry.cell)));
  const loneStart = unusedTimes
    .filter((entry) => isStart(entry) && entry.heading.field !== "end")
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
  // After a role, as in "Assistant Ben", a name is the colleague to work with.
  const namesOnlyOwner = entries
    .filter(
      (other, index) =>
        other.cell === entry.cell && isMemberName(other) && entries[index - 1]?.kind !== "role",
    )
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
    (entry.kind !== "dayOff" || isDitto(entry)) &&
    (isInLabelRow(entry, label) || PARTIAL_RANGE_PATTERN.test(entry.text));
  return isAbsent ? undefined : leftovers.find(mayBeShift);
}

function getUnreadKind({ kind, cell, confidence }: Entry): UnreadDraft["kind"] {
  if (kind === "struckOut" || kind === "illegible") return kind;
  const resemblesTime =
    /\d.*\d.*\d/.test(cell.text.slice(0, MAX_CODE_LENGTH)) || PARTIAL_RANGE_PATTERN.test(cell.text);
  const resemblesCode = kind !== "dayOff" && cell.text.length <= MAX_CODE_LENGTH && !resemblesTime;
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
  const timeColumns = findTimeColumns(entries, block);
  const shifts: ShiftDraft[] = [];
  const unread = entries
    .filter(
      (entry) => entry.kind === "range" && entry.text === entry.line.text && isShiftContent(entry),
    )
    .filter(({ cell }) => !listRows(cell).some((row) => owners.has(row)))
    .map(({ day, cell }): UnreadDraft => ({
      kind: "illegible",
      person: null,
      day,
      text: cell.text,
      cell,
    }));

  for (const personDay of listPersonDays(entries, owners)) {
    const { label, person, isUnnamed } = personDay;
    const reportUnread = (kind: UnreadDraft["kind"], { day, cell }: Entry) =>
      unread.push({ kind, person, day, text: cell.text, cell });
    const [excessEntry] = personDay.entries.splice(MAX_DAY_ENTRIES).filter(isDefiniteTime);
    if (excessEntry) reportUnread("illegible", excessEntry);

    const { ranges, leftovers } = readRanges(personDay, block, timeColumns);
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
  const separated = separateSummaryRows(shifts, block, classifier);
  return {
    block,
    shifts: separated.shifts,
    unread: [...removeHeadCounts(unread, shifts, classifier), ...separated.unread],
    people: labels.flatMap(({ person }) => person ?? []),
  };
}
