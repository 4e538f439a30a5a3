import { sumBy } from "@rotapin/core/collections";
import { DAY_MS } from "@rotapin/core/time/intervals";
import { RosterFileError } from "../errors";
import { MAX_INTERPRETED_ENTRIES, MAX_PARSED_LINE_LENGTH } from "../limits";
import type { ExtractedDocument, Sheet } from "../sheet";
import type { RosterContext, RosterResult, UnreadCell } from "../types";
import { readBlocks } from "./blocks";
import { createClassifier } from "./fragments";
import { createLineCell, listCells } from "./grid";
import { removeSpreadsheetHeaders } from "./layout/spreadsheet-headers";
import { readLegend } from "./legend";
import { createLexicon } from "./lexicon";
import { createAssessor } from "./resolve/confidence";
import { resolveDates } from "./resolve/dates";
import { resolvePeople } from "./resolve/people";
import { resolveShifts } from "./resolve/shifts";
import { isRoster } from "./roster-check";
import { formatDate, toRosterRow, truncateText } from "./rows";
import type { Page } from "./titles";

function checkEntryCount(entryCount: number): void {
  if (entryCount <= MAX_INTERPRETED_ENTRIES) return;
  throw new RosterFileError(
    "FILE_TOO_LARGE",
    `This file has more than ${MAX_INTERPRETED_ENTRIES.toLocaleString("en-US")} entries. Keep only the weeks you need.`,
  );
}

function toPage({ name, tables, captions }: Sheet, context: RosterContext): Page {
  return {
    name,
    tables: tables.map((table) => removeSpreadsheetHeaders(listCells(table.cells, context))),
    captions: listCells(captions.map(createLineCell), context),
  };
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
  if (!people.some(({ memberId }) => memberId) && !isRoster(pages, blocks, shifts, classifier)) {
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
