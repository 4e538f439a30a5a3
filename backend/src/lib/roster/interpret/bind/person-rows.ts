import { splitWords } from "@rotapin/core/names/normalize";
import { BREAK, NON_ROSTER, UNASSIGNED } from "../../grammar/vocabulary";
import { countWhere, groupBy, listGroups } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import { type Cell, isRecognized, listRows } from "../grid";
import { type Block, getPageRow } from "../layout/block";
import { assignRows } from "../layout/ownership";
import { FULL_NAME_PATTERN } from "../tokens";
import type { BoundBlock, Entry, PrintedName, UnreadDraft } from "./draft";
import { assembleRanges, pairTimes, preferPrintedRanges } from "./ranges";
import type { NameLabel } from "./row-people";
import { createDraft, isLeaveRange, isShiftContent } from "./shift-details";

const MIN_CODE_CONFIDENCE = 0.5;
const MAX_CODE_LENGTH = 24;
// More entries than this for one person and day are not a shift; the limit keeps the cost linear.
const MAX_GROUP_ENTRIES = 60;

function getUnreadKind({ kind, cell, confidence }: Entry): UnreadDraft["kind"] {
  if (kind === "struckOut") return "struckOut";
  const resemblesCode =
    cell.text.length <= MAX_CODE_LENGTH && !/\d.*\d.*\d|\d-|-\d/.test(cell.text);
  return kind !== "illegible" && confidence >= MIN_CODE_CONFIDENCE && resemblesCode
    ? "unknownCode"
    : "illegible";
}

/** The cell of each row that lies under a heading such as "Hours". */
function findTotalCells(block: Block, classifier: Classifier): Map<number, Cell> {
  const columns = new Set(
    block.cornerCells
      .filter(({ text }) => classifier.findField(text) === "hours")
      .map(({ column }) => column),
  );
  const cells = [...block.labelCells, ...block.trailingCells.toReversed()];
  return new Map(cells.filter(({ column }) => columns.has(column)).map((cell) => [cell.row, cell]));
}

/** Binds the times of a block in which each row, or each group of rows, is one person. */
export function bindPersonRows(
  block: Block,
  entries: Entry[],
  labels: NameLabel[],
  classifier: Classifier,
): BoundBlock {
  const result: BoundBlock = {
    block,
    shifts: [],
    unread: [],
    people: labels.flatMap(({ person }) => person ?? []),
  };
  const listSortedRows = (items: Entry[]) =>
    [...new Set(items.map(({ cell }) => cell.row))].sort((first, second) => first - second);
  const firstRow = labels[0]?.row ?? 0;
  const owners = assignRows(
    labels,
    listSortedRows(
      entries.filter(
        (entry) =>
          entry.cell.row >= firstRow ||
          (isDefiniteTime(entry) && entry.text === entry.line.text && isShiftContent(entry)),
      ),
    ),
  );
  // One full row without a name, on a sheet of one row each, more likely lost its name than continues another.
  const labeledRows = new Set(labels.flatMap(listRows));
  const extraRows = groupBy(
    entries.filter(({ kind, cell }) => kind === "range" && !labeledRows.has(cell.row)),
    ({ cell }) => cell.row,
  );
  for (const [row, ranges] of extraRows) {
    const owner = owners.get(row);
    if (owner && ranges.length > 2 && extraRows.size < labels.length / 3)
      owners.set(row, { ...owner, isCertain: false });
  }
  const totalCells = findTotalCells(block, classifier);
  const printsSeparateTimes =
    countWhere(entries, ({ kind }) => kind === "time") >
    4 * countWhere(entries, ({ kind }) => kind === "range");

  const bindGroup = (label: NameLabel, group: Entry[]) => {
    const isOwnRow = ({ cell }: Entry) => cell.row < label.rowEnd && cell.rowEnd > label.row;
    const content = group.filter(
      (entry) =>
        isShiftContent(entry) &&
        !(entry.kind === "range" && entry.isInSentence && !(label.person && isOwnRow(entry))),
    );
    const assembled = assembleRanges(
      content,
      block,
      content.every((entry) => entry.kind !== "range" || entry.isCode) &&
        (printsSeparateTimes || content.some(isDefiniteTime)),
    );
    const ranges = preferPrintedRanges(assembled.ranges);
    const start = assembled.unusedTimes.find(
      (entry) =>
        isDefiniteTime(entry) &&
        entry.heading.field !== "end" &&
        (printsSeparateTimes || isOwnRow(entry)),
    );
    if (ranges.length === 0 && start) ranges.push({ range: pairTimes(start), entry: start });

    const isOpenShift = UNASSIGNED.occursIn(splitWords(label.text));
    // A row with shifts under a label that is no name, such as "Chef", is kept for review.
    const isUnnamed = !label.person && !isOpenShift;
    const person = isUnnamed
      ? { text: label.text, confidence: 0 }
      : isOpenShift
        ? null
        : label.person;
    const isStruckOut =
      label.lines[0]?.isStruckOut && label.lines.every((line) => line.isStruckOut);
    const rows = groupBy(group, ({ cell }) => getPageRow(block, cell));
    for (const rangeEntry of ranges) {
      const { entry, range } = rangeEntry;
      const neighbors = ranges.length > 1 ? (rows.get(getPageRow(block, entry.cell)) ?? []) : group;
      if (isLeaveRange(rangeEntry, neighbors)) continue;
      if (
        isUnnamed &&
        (!range.end ||
          !isOwnRow(entry) ||
          (!isDefiniteTime(entry) && entry.heading.field !== "start"))
      )
        continue;
      if (isStruckOut) {
        result.unread.push({
          kind: "struckOut",
          person,
          day: entry.day,
          text: entry.cell.text,
          cell: entry.cell,
        });
        continue;
      }
      const draft = createDraft(rangeEntry, person, neighbors);
      const spansPeople =
        isRecognized(entry.line) &&
        listRows(entry.cell).some((row) => (owners.get(row)?.label ?? label) !== label);
      // Another member's name in the cell can mean a swap.
      const ownIds = classifier.findMembers(person?.text ?? "").memberIds;
      const namesOtherMember = neighbors.some(
        (other) =>
          other.cell === entry.cell &&
          isMemberName(other) &&
          !classifier.findMembers(other.text).memberIds.some((id) => ownIds.includes(id)),
      );
      draft.isPersonCertain =
        !isUnnamed &&
        !namesOtherMember &&
        !spansPeople &&
        owners.get(entry.cell.row)?.isCertain !== false;
      draft.totalCell ??= listRows(label).flatMap((row) => totalCells.get(row) ?? [])[0] ?? null;
      result.shifts.push(draft);
    }

    // A name such as "Billie Holiday" is taken for a heading until that person is a member.
    const skippedRanges =
      isUnnamed &&
      FULL_NAME_PATTERN.test(label.text) &&
      !NON_ROSTER.occursIn(splitWords(label.text)) &&
      !BREAK.occursIn(splitWords(label.text))
        ? group.filter(
            (entry) =>
              !isShiftContent(entry) && entry.kind === "range" && entry.text === entry.cell.text,
          )
        : [];
    for (const { day, cell } of skippedRanges)
      result.unread.push({ kind: "illegible", person, day, text: cell.text, cell });

    const isAbsent = content.some(
      ({ kind, text }) => kind === "leave" || (kind === "dayOff" && /\p{L}/u.test(text)),
    );
    const unreadEntry = content.find(
      (entry) =>
        entry.kind !== "dayOff" &&
        (isTimed(entry)
          ? assembled.unusedTimes.some((time) => time === entry)
          : entry.heading.field !== "hours"),
    );
    if (
      ranges.length === 0 &&
      !isAbsent &&
      !isUnnamed &&
      unreadEntry &&
      (isOwnRow(unreadEntry) || /\d-|-\d/.test(unreadEntry.text))
    ) {
      const { day, cell } = unreadEntry;
      result.unread.push({ kind: getUnreadKind(unreadEntry), person, day, text: cell.text, cell });
    }
  };

  for (const dayEntries of listGroups(entries, ({ day }) => day)) {
    const ownedEntries = dayEntries.flatMap((entry) =>
      [...new Set(listRows(entry.cell).flatMap((row) => owners.get(row)?.label ?? []))].map(
        (label) => ({ label, entry }),
      ),
    );
    for (const [label, group] of groupBy(ownedEntries, (owned) => owned.label)) {
      bindGroup(
        label,
        group.slice(0, MAX_GROUP_ENTRIES).map(({ entry }) => entry),
      );
    }
  }
  // A row of nothing but numbers, under a label that is no member, is a head count.
  const workers = new Set(
    [...result.shifts, ...result.unread.filter(({ text }) => !/^[-+]?[\d.,]+$/.test(text))].map(
      ({ person }) => person,
    ),
  );
  const isPerson = (person: PrintedName | null) =>
    result.shifts.length === 0 || workers.has(person) || classifier.isMember(person?.text ?? "");
  return { ...result, unread: result.unread.filter(({ person }) => isPerson(person)) };
}
