import { countWhere } from "../collections";
import { type Classifier, type Fragment, isDefiniteTime, isMemberName } from "../fragments";
import { type Cell, listRows, replaceText } from "../grid";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import { CHECK_MARK_PATTERN, FULL_NAME_PATTERN } from "../tokens";
import type { BoundBlock, Entry, Heading } from "./draft";
import { mergeHeadings, readColumnHeadings, readRowHeadings } from "./headings";
import { normalizeLabels } from "./labels";
import { bindNamedCells } from "./named-cells";
import { bindPersonRows } from "./person-rows";
import { findNameLabels } from "./row-people";

const WORK_MARK_PATTERN = /^(?:1|y|yes|w|p|on|work|working|true|ja|si|oui)$/i;
const TITLE_NAME_PATTERN =
  /(?:^(?:name|employee|nombre|nom|nome|naam|mitarbeiter)\b[^:]{0,8}:|(?:schedule|rota|roster|plan|horario|turni|rooster|grafik|escala|schema)[^:]{0,20}:|\b(?:for|für|pour|voor) )\s*(\p{Lu}[^\d:(]+)/iu;

/** Turns a mark under a time band into that band. "X" means off if the sheet has another mark. */
function expandMarks(entries: Entry[]): Entry[] {
  const bandEntries = entries.filter(({ heading }) => heading.bands.length > 0);
  const isWorkMark = ({ text, cell, heading }: Entry) =>
    text === cell.text &&
    !heading.field &&
    (CHECK_MARK_PATTERN.test(text) || WORK_MARK_PATTERN.test(text));
  const isCross = ({ cell }: Entry) => /^x$/i.test(cell.text);
  const isTask = ({ kind, text, cell }: Entry) => kind === "role" && text === cell.text;
  const isMark = [isWorkMark, isTask, isCross].find(
    (test) =>
      countWhere(bandEntries, test) >
      countWhere(
        bandEntries,
        (entry) => !test(entry) && (entry.kind === "range" || entry.kind === "name"),
      ),
  );
  // Beside a grid of shifts, the numbers under a shift's name are head counts.
  if (!isMark || countWhere(entries, isDefiniteTime) > countWhere(bandEntries, isMark) / 2)
    return entries;
  return entries.flatMap((entry): Entry[] => {
    if (entry.heading.bands.length === 0 || !isMark(entry)) return [entry];
    const heading = { ...entry.heading, role: isTask(entry) ? entry.text : entry.heading.role };
    return heading.bands.map((range) => ({
      ...entry,
      heading,
      kind: "range",
      range,
      isCode: true,
      isInSentence: false,
    }));
  });
}

/** The one person that the text above a block names, as on a personal schedule. */
function findTitleName(block: Block, captionCells: Cell[], classifier: Classifier): Entry | null {
  const titleCells = [...captionCells, ...block.titleCells];
  const fragments = titleCells.flatMap((cell) => {
    const text =
      TITLE_NAME_PATTERN.exec(cell.text)?.[1]?.trim() ?? cell.text.replace(/['’]s .*/, "");
    const isLabeled = text !== cell.text && /^\p{Lu}/u.test(text);
    const nameCell = isLabeled ? replaceText(cell, text) : cell;
    return classifier
      .readCell(nameCell)
      .filter(
        (fragment) =>
          isMemberName(fragment) ||
          (isLabeled && cell.text.includes(":") && fragment.kind === "name"),
      );
  });
  // In a list that has names as headings, the first heading is the last line above the first day.
  const isName = ({ kind }: Fragment) => kind === "name";
  const hasNameHeadings = block.days
    .slice(0, -1)
    .some(({ label, cells }) => !label && cells.flatMap(classifier.readCell).some(isName));
  const hasNamesInBody =
    block.isTransposed &&
    block.days.some(({ cells }) => cells.flatMap(classifier.readCell).some(isName));
  const isHeading = (fragment: Fragment) =>
    isName(fragment) &&
    (hasNameHeadings || (!hasNamesInBody && FULL_NAME_PATTERN.test(fragment.cell.text)));
  const firstHeading = titleCells.flatMap(classifier.readCell).findLast(isHeading);
  const fragment =
    fragments.findLast(({ cell }) =>
      block.titleCells.some(({ source }) => source === cell.source),
    ) ??
    firstHeading ??
    fragments.at(-1);
  return fragment
    ? { ...fragment, heading: mergeHeadings(), day: { label: null, cells: [] } }
    : null;
}

/** Binds each time in `block` to a person and a day. `captionCells` are the captions above it. */
export function bindBlock(block: Block, captionCells: Cell[], classifier: Classifier): BoundBlock {
  const { headings: columnHeadings, subheaderCells } = readColumnHeadings(block, classifier);
  const compareCells = (first: Cell, second: Cell) =>
    getPageRow(block, first) - getPageRow(block, second) ||
    getPageColumn(block, first) - getPageColumn(block, second);
  const cells = block.days.flatMap((day) =>
    day.cells
      .filter((cell) => !subheaderCells.has(cell))
      .sort(compareCells)
      .map((cell) => ({ day, cell })),
  );
  const subheaderRows = new Set([...subheaderCells].map(({ row }) => row));
  const isInSubheader = ({ row }: Cell) => subheaderRows.has(row);
  const body = {
    ...block,
    labelCells: normalizeLabels(block, classifier).filter(
      (cell) => !isInSubheader(cell) || classifier.isMember(cell.text),
    ),
    cornerCells: [
      ...block.cornerCells,
      ...[...block.labelCells, ...block.trailingCells].filter(isInSubheader),
    ],
  };

  const datedFragments = cells.flatMap(({ day, cell }) =>
    day.label ? classifier.readCell(cell) : [],
  );
  const nameLabels = findNameLabels(body, datedFragments, classifier);
  const nameCells = nameLabels?.filter(({ person }) => person) ?? null;
  const rowHeadings = readRowHeadings(
    body.labelCells,
    cells.map(({ cell }) => cell.row),
    nameCells,
    classifier,
  );
  const getHeading = (cell: Cell): Heading => {
    const heading = mergeHeadings(rowHeadings.get(cell.row), columnHeadings.get(cell.column));
    if (cell.rowEnd - cell.row === 1 || heading.bands.length === 0) return heading;
    return {
      ...heading,
      bands: [
        ...new Set(
          [heading, ...listRows(cell).map((row) => rowHeadings.get(row))].flatMap(
            (other) => other?.bands ?? [],
          ),
        ),
      ],
    };
  };
  const entries = expandMarks(
    cells.flatMap(({ day, cell }) => {
      const heading = getHeading(cell);
      const fragments = classifier.readCell(cell);
      // A note that consists of a break has no fragment, but it is still a note.
      const [line] = cell.lines;
      if (fragments.length === 0 && line && heading.field === "notes") {
        return {
          kind: "text",
          text: cell.text,
          cell,
          line,
          confidence: 1,
          alternatives: [],
          heading,
          day,
        };
      }
      return fragments.map((fragment) => ({ ...fragment, heading, day }));
    }),
  );

  return nameLabels
    ? bindPersonRows(
        body,
        entries.filter(({ day }) => day.label),
        nameLabels,
        classifier,
      )
    : bindNamedCells(body, entries, findTitleName(block, captionCells, classifier), classifier);
}
