import type { Classifier, Fragment } from "../fragments";
import { type Cell, listRows } from "../grid";
import { type Block, getPageColumn, getPageRow } from "../layout/block";
import { isLabeledBreak } from "../tokens";
import { applyTitleBand } from "./band-labels";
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

/** Returns `block` without its subheaders, with normalized labels and its cells in reading order. */
function extractBody(block: Block, subheaderCells: Set<Cell>, classifier: Classifier): Block {
  const compareCells = (first: Cell, second: Cell) =>
    getPageRow(block, first) - getPageRow(block, second) ||
    getPageColumn(block, first) - getPageColumn(block, second);
  const subheaderRows = new Set([...subheaderCells].map(({ row }) => row));
  const isInSubheader = ({ row }: Cell) => subheaderRows.has(row);
  return {
    ...block,
    days: block.days.map(({ label, cells }) => ({
      label,
      cells: cells.filter((cell) => !subheaderCells.has(cell)).sort(compareCells),
    })),
    labelCells: normalizeLabels(block, classifier).filter(
      (cell) => !isInSubheader(cell) || classifier.isMember(cell.text),
    ),
    cornerCells: [
      ...block.cornerCells,
      ...[...block.labelCells, ...block.trailingCells].filter(isInSubheader),
    ],
  };
}

/** The heading of `cell`. A cell that spans several rows has the bands of all of them. */
function getHeading(
  cell: Cell,
  rowHeadings: Map<number, Heading>,
  columnHeadings: Map<number, Heading>,
): Heading {
  const heading = mergeHeadings(rowHeadings.get(cell.row), columnHeadings.get(cell.column));
  if (cell.rowEnd - cell.row === 1 || heading.bands.length === 0) return heading;
  const rowBands = listRows(cell).flatMap((row) => rowHeadings.get(row)?.bands ?? []);
  return { ...heading, bands: [...new Set([...heading.bands, ...rowBands])] };
}

/** The fragments of `cell`. A note that consists of a break has none, but it is still a note. */
function listFragments(cell: Cell, { field }: Heading, classifier: Classifier): Fragment[] {
  const fragments = classifier.readCell(cell);
  const [line] = cell.lines;
  return fragments.length === 0 && line && field === "notes"
    ? [{ kind: "text", text: cell.text, cell, line, confidence: 1, alternatives: [] }]
    : fragments;
}

/** Binds each time in `source` to a person and a day. `captionCells` are the captions above it. */
export function bindBlock(source: Block, captionCells: Cell[], classifier: Classifier): BoundBlock {
  const block = promoteBanners(source, classifier);
  const { headings: columnHeadings, subheaderCells } = readColumnHeadings(block, classifier);
  const body = extractBody(block, subheaderCells, classifier);
  const nameLabels = findNameLabels(body, classifier);
  const rowHeadings = readRowHeadings(
    body,
    nameLabels?.filter(({ person }) => person) ?? null,
    classifier,
  );
  const entries = expandMarks(
    body.days.flatMap((day) =>
      day.cells.flatMap((cell, index) => {
        const heading = getHeading(cell, rowHeadings, columnHeadings);
        return listFragments(cell, heading, classifier)
          .filter((fragment) => !isLabeledBreak(fragment, [day.cells[index - 1]?.text ?? ""]))
          .map((fragment) => ({
            ...fragment,
            heading,
            day,
          }));
      }),
    ),
  );
  if (nameLabels) {
    // A range between two days is kept so that it is reported as unread.
    const isRelevant = ({ day, kind, text, cell }: Entry) =>
      day.label ?? (kind === "range" && text === cell.text);
    return bindPersonRows(body, entries.filter(isRelevant), nameLabels, classifier);
  }
  return bindNamedCells(
    body,
    applyTitleBand(entries, body, captionCells, classifier),
    findTitleName(body, captionCells, classifier),
    classifier,
  );
}
