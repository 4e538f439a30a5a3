import { type Classifier, isMemberName } from "../fragments";
import { type Cell, listRows } from "../grid";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import { findTitleBands } from "./band-labels";
import { promoteBanners } from "./banners";
import { readColumnHeadings } from "./column-headings";
import type { BoundBlock, Entry, Heading } from "./draft";
import { mergeHeadings, readRowHeadings } from "./headings";
import { normalizeLabels } from "./labels";
import { expandMarks } from "./marks";
import { bindNamedCells } from "./named-cells";
import { bindPersonRows } from "./person-rows";
import { findNameLabels } from "./row-people";
import { findTitleName } from "./title-name";

/** Binds each time in `source` to a person and a day. `captionCells` are the captions above it. */
export function bindBlock(source: Block, captionCells: Cell[], classifier: Classifier): BoundBlock {
  const block = promoteBanners(source, classifier);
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
    body,
    cells.map(({ cell }) => cell),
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

  if (nameLabels) {
    // A range between two days is kept so that it is reported as unread.
    const isRelevant = ({ day, kind, text, cell }: Entry) =>
      day.label ?? (kind === "range" && text === cell.text);
    return bindPersonRows(body, entries.filter(isRelevant), nameLabels, classifier);
  }
  const bands = findTitleBands(
    [...captionCells, ...block.titleCells],
    [...block.labelCells, ...cells.map(({ cell }) => cell)],
    classifier,
  );
  const memberRows = new Set(entries.filter(isMemberName).map(({ cell }) => cell.row));
  const bandedEntries = entries.map((entry) =>
    bands.length > 0 && memberRows.has(entry.cell.row)
      ? { ...entry, heading: { ...entry.heading, bands } }
      : entry,
  );
  return bindNamedCells(
    body,
    bandedEntries,
    findTitleName(block, captionCells, classifier),
    classifier,
  );
}
