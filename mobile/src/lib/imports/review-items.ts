import type {
  Comparison,
  ImportCell,
  ImportRow,
  Outcome,
  Review,
  UnknownTerm,
} from "@rotapin/core/schemas/imports";
import { isReimport } from "./format";

type ItemContent =
  | { type: "heading"; title: string; detail?: string }
  | { type: "warnings" }
  | { type: "term"; term: UnknownTerm }
  | { type: "uncertainRow"; row: ImportRow; comparison: Comparison | undefined }
  | { type: "cell"; cell: ImportCell; isDeleted: boolean }
  | {
      type: "comparison";
      row: ImportRow | undefined;
      comparison: Comparison;
      isFirst: boolean;
      isLast: boolean;
    };

export type ReviewItem = ItemContent & { key: string };

const OUTCOME_SECTIONS: { outcome: Outcome; title: string; detail: string }[] = [
  { outcome: "removed", title: "Removed", detail: "No longer on the sheet" },
  { outcome: "changed", title: "Changed", detail: "Confidence" },
  { outcome: "kept", title: "Kept", detail: "Stays as it is in the app" },
  { outcome: "added", title: "Added", detail: "Confidence" },
  { outcome: "unchanged", title: "Unchanged", detail: "Confidence" },
];

function buildSection(title: string, items: ReviewItem[], detail?: string): ReviewItem[] {
  if (items.length === 0) return [];
  return [{ type: "heading", key: title, title: `${title} · ${items.length}`, detail }, ...items];
}

function listCellItems(cells: ImportCell[], isDeleted: boolean): ReviewItem[] {
  return cells.map((cell) => ({ type: "cell", key: cell.id, cell, isDeleted }));
}

function listOutcomeSections(rows: ImportRow[], { comparisons, counts }: Review): ReviewItem[] {
  const rowsById = new Map<string | null, ImportRow>(rows.map((row) => [row.id, row]));
  const certainComparisons = comparisons.filter(({ rowId }) => !rowsById.get(rowId)?.uncertainty);
  return OUTCOME_SECTIONS.flatMap(({ outcome, title, detail }) => {
    const items = certainComparisons
      .filter((comparison) => comparison.outcome === outcome)
      .map((comparison, index, section): ReviewItem => ({
        type: "comparison",
        key: `${comparison.rowId} ${comparison.shift?.id}`,
        row: rowsById.get(comparison.rowId),
        comparison,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      }));
    return buildSection(isReimport(counts) ? title : "Looks good", items, detail);
  });
}

/** The review as one flat list, with everything that needs an answer on top. */
export function listReviewItems(rows: ImportRow[], review: Review): ReviewItem[] {
  const comparisonsByRowId = new Map(
    review.comparisons.map((comparison) => [comparison.rowId, comparison]),
  );
  const uncertainItems = rows
    .filter(({ uncertainty }) => uncertainty)
    .map((row): ReviewItem => ({
      type: "uncertainRow",
      key: row.id,
      row,
      comparison: comparisonsByRowId.get(row.id),
    }));
  // One question about a code settles all its dated cells.
  const unreadCells = review.unreadCells.filter(
    ({ unreadKind, date }) => unreadKind !== "unknownCode" || !date,
  );

  return [
    ...review.unknownTerms.map((term): ReviewItem => ({
      type: "term",
      key: `${term.kind} ${term.text}`,
      term,
    })),
    ...buildSection("To check", uncertainItems, "Confidence"),
    ...buildSection("Not read", listCellItems(unreadCells, false)),
    { type: "warnings", key: "warnings" },
    ...listOutcomeSections(rows, review),
    ...buildSection("Left out", listCellItems(review.deletedCells, true)),
  ];
}
