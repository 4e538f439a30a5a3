import { getStepMinutes, MAX_SLOT_MINUTES } from "../clock-arithmetic";
import { countDistinct, countWhere, getShare, listPairs } from "../collections";
import { type Classifier, type Fragment, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, transposeCell } from "../grid";
import { FULL_NAME_PATTERN } from "../tokens";
import type { Block } from "./block";
import type { Row } from "./dated-rows";

interface Section {
  header: Row[];
  body: Row[];
  /** True once the body has a row with more than a date. */
  hasContent: boolean;
}

const MAX_HEADER_ROWS = 4;
const MIN_TIMELINE_STEPS = 4;
const MAX_TITLE_ROWS = 8;

const listsNames = ({ fragments }: Row) => getShare(fragments, ({ kind }) => kind === "name") > 0.7;
const resemblesPeople = ({ fragments }: Row) =>
  fragments.some(isMemberName) ||
  (countDistinct(fragments, ({ text }) => text) === fragments.length &&
    fragments.length > 2 &&
    fragments.every(({ text }) => FULL_NAME_PATTERN.test(text)));

/** True for a row of times that advance by an hour or less. */
function isTimeline({ fragments }: Row): boolean {
  const clocks = fragments.flatMap((fragment) => {
    if (fragment.kind === "range") return fragment.isCode ? [] : fragment.range;
    return fragment.kind === "time" ? { start: fragment.clock, end: null } : [];
  });
  const steps = listPairs(clocks).filter(([{ start, end }, next]) => {
    const step = getStepMinutes(start, next.start);
    return step > 0 && step <= MAX_SLOT_MINUTES && (!end || getStepMinutes(start, end) <= step);
  });
  return steps.length >= Math.max(MIN_TIMELINE_STEPS, 0.9 * (clocks.length - 1));
}

/** True for a row of column headings: field names, or the time bands of the columns. */
function isHeaderRow(row: Row, classifier: Classifier): boolean {
  const { cells, fragments, hasOwnLabel } = row;
  if (cells.length < 2 || fragments.some(isMemberName)) return false;
  if (isTimeline(row)) return true;
  const fields = cells.map(({ text }) => classifier.findField(text));
  const times = fragments.filter(isDefiniteTime);
  if (times.length === 0)
    return countWhere(fields, Boolean) >= Math.max(2, cells.length * (hasOwnLabel ? 0.8 : 0.3));
  // After "Start", "End", "Break" or "Hours", the times are values and not bands.
  const [cornerField] = fields;
  const hasValues =
    cornerField === "hours"
      ? times.every(({ kind }) => kind === "time")
      : /start|end|ignored/.test(cornerField ?? "");
  const bandCount = new Set(times.map(({ cell }) => cell)).size;
  return !hasOwnLabel && bandCount >= 2 && Boolean(cornerField) && !hasValues;
}

/** True for a member's shift. Above the first date it has lost its date, and is no header. */
function isUndatedShift({ fragments }: Row): boolean {
  const wholeCells = fragments.filter(({ text, cell }) => text === cell.text);
  const isPrintedTime = (fragment: Fragment) =>
    isDefiniteTime(fragment) && !(fragment.kind === "range" && fragment.isCode);
  return countWhere(wholeCells, isMemberName) === 1 && wholeCells.some(isPrintedTime);
}

/** True for a row such as "Shift | 9-5 | 2-10" under a day's heading that lists the people. */
function givesTimesToNames(row: Row, previous: Row | undefined): boolean {
  return (
    previous?.hasOwnLabel === true &&
    previous.label === row.label &&
    previous.cells.length > 1 &&
    row.fragments.some(isDefiniteTime) &&
    listsNames(previous)
  );
}

/** True for a row with the header's first text, or with new names over columns that hold none. */
function repeatsHeader(row: Row, { header, body }: Section): boolean {
  if (row.hasOwnLabel || row.cells.length < 2) return false;
  const lastHeaderRows = header.slice(-MAX_HEADER_ROWS).filter(({ cells }) => cells.length > 1);
  const lastRow = body.at(-1);
  return (
    row.cells[0]?.text === lastHeaderRows.at(-1)?.cells[0]?.text ||
    (listsNames(row) &&
      lastHeaderRows.some(listsNames) &&
      lastRow !== undefined &&
      !listsNames(lastRow) &&
      resemblesPeople(row))
  );
}

/** Starts a section at each header, so that stacked tables can have different columns. */
function splitAtHeaders(rows: Row[], classifier: Classifier): Section[] {
  let section: Section = { header: [], body: [], hasContent: false };
  const sections = [section];
  for (const row of rows) {
    const { header, body } = section;
    const isHeader =
      repeatsHeader(row, section) ||
      (isHeaderRow(row, classifier) && !givesTimesToNames(row, body.at(-1)));
    if (
      !section.hasContent &&
      row.cells.length > 0 &&
      (isHeader || !(row.label ?? isUndatedShift(row)))
    ) {
      header.push(row);
    } else if (isHeader) {
      const lastShiftIndex = body.findLastIndex(
        (other) => other.label ?? other.fragments.some(isDefiniteTime),
      );
      // A date directly above the header can share its row with further headings.
      const last = body[lastShiftIndex];
      const isHeading =
        last?.hasOwnLabel &&
        last.label === row.label &&
        !last.fragments.some((fragment) => isDefiniteTime(fragment) || isMemberName(fragment));
      section = {
        header: [...body.splice(lastShiftIndex + (isHeading ? 0 : 1)), row],
        body: [],
        hasContent: false,
      };
      sections.push(section);
    } else {
      body.push(row);
      section.hasContent ||= row.cells.length > 0;
    }
  }
  return sections;
}

/** True for a row such as "Period: | March", which says nothing about the columns below it. */
function isFormRow({ cells }: Row): boolean {
  const isLabel = ({ lines: [line] }: Cell) => line?.text.endsWith(":");
  return cells.length === 2
    ? cells.some(isLabel)
    : cells.slice(1).some(isLabel) && !cells.every(isLabel);
}

function toBlock({ header, body }: Section): Block {
  const fullRows = header.filter(({ cells }) => cells.length > 1).slice(-MAX_HEADER_ROWS);
  const headerRows = fullRows.slice(fullRows.slice(0, -1).findLastIndex(isFormRow) + 1);
  const days: Block["days"] = [];
  for (const { label, cells } of body) {
    if (days.at(-1)?.label !== label) days.push({ label, cells: [] });
    days.at(-1)?.cells.push(...cells.map(transposeCell));
  }
  return {
    isTransposed: true,
    days,
    labelCells: headerRows.flatMap(({ cells }) => cells.map(transposeCell)),
    trailingCells: [],
    cornerCells: [],
    titleCells: header.slice(-MAX_TITLE_ROWS).flatMap(({ cells }) => cells),
    continuesPrevious: false,
  };
}

/** Turns the rows of a list into one block for each of its headers. */
export function createListBlocks(rows: Row[], classifier: Classifier): Block[] {
  return splitAtHeaders(rows, classifier).map(toBlock);
}
