import { matchNames } from "@rotapin/core/names/match";
import { localDateSchema, localTimeSchema } from "@rotapin/core/schemas/common";
import type { ExtractedDocument } from "../sheet";
import type { RosterContext, RosterResult, RosterRow } from "../types";
import { listGroups } from "./collections";

const EXPORT_COLUMNS = ["Name", "Date", "Start", "End", "Role", "Notes"];

/** Removes the apostrophe that stops a spreadsheet from evaluating a cell as a formula. */
const removeFormulaGuard = (text: string) => text.replace(/^'(?='*[=+\-@\t\r])/, "");

/**
 * Reads the app's own CSV export literally, so that a member called "Holiday" or a 24-hour shift
 * reads back unchanged. Returns null for any other document, including an edited export.
 */
export function readOwnExport(
  { sheets, pageImages }: ExtractedDocument,
  context: RosterContext,
): RosterResult | null {
  const cells = sheets[0]?.tables[0]?.cells ?? [];
  const [header, ...records] = listGroups(cells, ({ rowIndex }) => rowIndex).map((row) => {
    const values: string[] = [];
    for (const { columnIndex, lines } of row)
      values[columnIndex] = removeFormulaGuard(
        lines
          .map(({ text }) => text)
          .join("\n")
          .trim(),
      );
    const [rawName = "", date = "", start = "", end = "", roleLabel = null, notes = null] = values;
    return {
      values,
      cellReference: row.find(({ columnIndex }) => columnIndex === 2)?.cellReference ?? null,
      fields: { rawName, date, start, end, roleLabel, notes },
    };
  });
  const isExport =
    sheets.length === 1 &&
    pageImages.length === 0 &&
    header?.values.join() === EXPORT_COLUMNS.join() &&
    records.every(
      ({ fields: { date, start, end } }) =>
        localDateSchema.safeParse(date).success &&
        [start, end].every((time) => localTimeSchema.safeParse(time).success),
    );
  if (!isExport) return null;

  const matches = matchNames(
    records.flatMap(({ fields }) => fields.rawName || []),
    context.members,
    context.nameAliases,
  );
  const rows = records.map(({ fields, cellReference }): RosterRow => ({
    ...fields,
    ...(matches.get(fields.rawName) ?? { memberId: null, isSuggestedMatch: false }),
    endWord: null,
    confidence: 1,
    uncertainty: null,
    rawText: `${fields.start}-${fields.end}`,
    region: null,
    cellReference,
  }));
  return {
    rows,
    unreadCells: [],
    people: [...matches].map(([rawName, match]) => ({ rawName, ...match })),
    dates: [...new Set(rows.map(({ date }) => date))].sort(),
    pageImages: [],
  };
}
