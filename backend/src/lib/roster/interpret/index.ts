import { splitWords } from "@rotapin/core/names/normalize";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { RosterFileError } from "../errors";
import { NON_ROSTER, ROSTER } from "../grammar/vocabulary";
import { MAX_INTERPRETED_ENTRIES, MAX_PARSED_LINE_LENGTH } from "../limits";
import type { ExtractedDocument, Sheet } from "../sheet";
import type { RosterContext, RosterResult, UnreadCell } from "../types";
import { readBlocks } from "./blocks";
import { countDistinct, getMedian, sumBy } from "./collections";
import { createClassifier } from "./fragments";
import { listCells } from "./grid";
import { hasDay } from "./layout/day-labels";
import { removeSpreadsheetHeaders } from "./layout/spreadsheet-headers";
import { readLegend } from "./legend";
import { createLexicon } from "./lexicon";
import { createAssessor } from "./resolve/confidence";
import { resolveDates, type TitledBlock } from "./resolve/dates";
import { resolvePeople } from "./resolve/people";
import { getShiftMinutes, resolveShifts, type Shift } from "./resolve/shifts";
import { formatDate, toRosterRow, truncateText } from "./rows";
import type { Page } from "./titles";

const TITLE_CELL_COUNT = 12;
const MAX_APPOINTMENT_MINUTES = 100;
const CLOSED_PATTERN = /^(?:closed|geschlossen|ruhetag|cerrado|ferm[eé]|chiuso|gesloten|fechado)$/i;

function checkEntryCount(entryCount: number): void {
  if (entryCount <= MAX_INTERPRETED_ENTRIES) return;
  throw new RosterFileError(
    "FILE_TOO_LARGE",
    `This file has more than ${MAX_INTERPRETED_ENTRIES.toLocaleString("en-US")} entries. Keep only the weeks you need.`,
  );
}

function toPage({ name, tables, captions }: Sheet, context: RosterContext): Page {
  const captionCells = captions.map((line, rowIndex) => ({
    rowIndex,
    columnIndex: 0,
    rowSpan: 1,
    columnSpan: 1,
    lines: [line],
    positionConfidence: 1,
    region: line.region,
    cellReference: null,
  }));
  return {
    name,
    tables: tables.map((table) => removeSpreadsheetHeaders(listCells(table.cells, context))),
    captions: listCells(captionCells, context),
  };
}

/** Opening hours, menus and timetables also pair days with times, but they name no member. */
function isRoster(pages: Page[], blocks: TitledBlock[], shifts: Shift[]): boolean {
  const titles = pages.flatMap(({ captions, tables }) => [
    ...captions,
    ...tables.flatMap((cells) => cells.slice(0, TITLE_CELL_COUNT)),
  ]);
  const titleWords = titles.map(({ text }) => splitWords(text.slice(0, MAX_PARSED_LINE_LENGTH)));
  if (titleWords.some((words) => ROSTER.occursIn(words))) return true;
  if (titleWords.some((words) => NON_ROSTER.occursIn(words))) return false;
  if (shifts.length === 0) return true;
  if (getMedian(shifts.map(({ times }) => getShiftMinutes(times))) <= MAX_APPOINTMENT_MINUTES) {
    return shifts.some(({ draft }) => draft.range.endWord && draft.person);
  }
  if (
    countDistinct(
      shifts.filter(({ draft }) => /^\P{Ll}/u.test(draft.person?.text ?? "")),
      ({ person }) => person.match,
    ) > 1
  )
    return true;
  const hasClosedDay = pages.some(({ tables }) =>
    tables.flat().some(({ text }) => CLOSED_PATTERN.test(text)),
  );
  const isDated = ({ block, periods }: TitledBlock) =>
    block.days.some(({ label }) => label && hasDay(label)) ||
    periods.some(({ period }) => "readings" in period);
  return !hasClosedDay && blocks.some(isDated);
}

/** Turns the tables of a document into shifts. */
export function interpretDocument(
  document: ExtractedDocument,
  context: RosterContext,
): RosterResult {
  const { sheets, pageImages } = document;
  const tableCells = sheets.flatMap(({ tables }) => tables).flatMap(({ cells }) => cells);
  checkEntryCount(sumBy(tableCells, ({ lines }) => lines.length));
  const sourcePages = sheets.map((sheet) => toPage(sheet, context));
  const { legend, legendCells } = readLegend(
    sourcePages.flatMap(({ captions }) => captions),
    sourcePages.flatMap(({ tables }) => tables),
    createLexicon(context),
  );
  const pages = sourcePages.map((page) => ({
    ...page,
    tables: page.tables.map((cells) => cells.filter((cell) => !legendCells.has(cell))),
  }));
  const texts = pages
    .flatMap(({ tables }) => tables.flat())
    .flatMap(({ lines }) => lines.map(({ text }) => text));
  const classifier = createClassifier(createLexicon(context, legend, texts));

  const blocks = readBlocks(pages, classifier);
  const drafts = blocks.flatMap((block) => block.shifts);
  checkEntryCount(sumBy(drafts, ({ day }) => day.label?.dayCount ?? 1));
  const unread = blocks.flatMap((block) => block.unread).filter(({ day }) => day.label);
  // A shift that lies between days, such as one with an unreadable date, has no row to become.
  for (const {
    day,
    person,
    sources: [source],
  } of drafts) {
    if (!day.label && person && source)
      unread.push({ kind: "illegible", person, day, text: source.cell.text, cell: source.cell });
  }
  const names = [
    ...blocks.flatMap((block) => block.people),
    ...[...drafts, ...unread].flatMap(({ person }) => person ?? []),
  ];
  const { people, resolvePerson } = resolvePeople(names, context, classifier);
  const dates = resolveDates(blocks, Date.parse(context.today) / DAY_MS, context.timezone);
  const shifts = resolveShifts(drafts, dates, resolvePerson, context);
  if (!people.some(({ memberId }) => memberId) && !isRoster(pages, blocks, shifts)) {
    return { rows: [], unreadCells: [], people: [], dates: [], pageImages };
  }

  const assessShift = createAssessor(shifts);
  const unreadCells = unread.map(({ kind, person, day, text, cell }): UnreadCell => {
    const date = dates.get(day)?.date;
    return {
      ...resolvePerson(person).match,
      kind,
      date: date === undefined ? null : formatDate(date),
      rawText: truncateText(text, MAX_PARSED_LINE_LENGTH),
      region: cell.source.region,
      cellReference: cell.source.cellReference,
    };
  });
  const coveredDays = [...dates.values(), ...shifts.map(({ day }) => day)];
  return {
    rows: shifts.map((shift) => toRosterRow(shift, assessShift(shift))),
    unreadCells,
    people,
    dates: [...new Set(coveredDays.map(({ date }) => date))].map(formatDate).sort(),
    pageImages,
  };
}
