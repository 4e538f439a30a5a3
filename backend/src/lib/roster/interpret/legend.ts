import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { findMonths } from "../grammar/calendar-names";
import { parseLeadingDate } from "../grammar/dates";
import { repairDigits } from "../grammar/ocr-repair";
import { type PrintedRange, scanTimes } from "../grammar/times";
import { BREAK, DAY_OFF, findDayPart, isLeave, ROLE } from "../grammar/vocabulary";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { countDistinct, listGroups, listPairs, memoize } from "./collections";
import { type Cell, getConfidence } from "./grid";
import { getCodeKey, type Legend, type Lexicon } from "./lexicon";

interface Definition {
  code: string;
  ranges: PrintedRange[];
  /** True for the forms that only a legend uses: "E = 7-15" and "E1 Early 7-15". */
  isExplicit: boolean;
}

interface TableEntry {
  run: Cell[];
  definitions: Definition[];
}

const LEGEND_TITLE_PATTERN =
  /^(?:key|legend[ae]?|légende|leyenda|codes?|shifts?|shift (?:codes|times))\b\s*:?\s*/i;
const MIN_LEGEND_CONFIDENCE = 0.45;
const CODE_AND_NAME_PATTERN = /^\W*\p{Lu}\d?\W+\p{L}{3,}\W*$/u;
const MAX_LABEL_WORDS = 4;
const MAX_ENTRY_CELLS = 4;
const MAX_SHORT_CODE_LENGTH = 3;

/** The ways in which the table can abbreviate a label such as "E = Early" or "Early (E)". */
function listCodes(label: string): string[] {
  const entry = /\S+ ?=[^=]*$/.exec(label)?.[0] ?? label.split(/[,;|]/).at(-1) ?? "";
  const parts = entry
    .replace(/^[^\p{L}\d]+/u, "")
    .replace(LEGEND_TITLE_PATTERN, (title) => (title.includes(":") ? "" : title))
    .split(/[=:·()[\]]|(?:^| )-|-(?: |$)/)
    .map((part) => part.trim())
    .filter(Boolean);
  const words = parts.join(" ").split(" ");
  if (words.length > MAX_LABEL_WORDS && !label.includes("=")) return [];
  const [firstWord = ""] = words;
  return firstWord && firstWord.length <= MAX_SHORT_CODE_LENGTH ? [...parts, firstWord] : parts;
}

function parseDefinitions(text: string): Definition[] {
  if (text.length > MAX_PARSED_LINE_LENGTH || !/\d/.test(text)) return [];
  // "2/14-2/20" is a period, not the code 2 with the hours 14-2.
  if (/\d\/\d+ ?- ?\d+\/\d|\d[./-]\d+[./-]20\d\d(?!\d)/.test(text)) return [];
  const definitions: Definition[] = [];
  let label = "";
  let ranges: PrintedRange[] = [];
  // "7-15 = E" is read as "E = 7-15".
  const isReversed =
    /^[^=]*\d\s?(?:-|to|bis)\s?\d[^=]*=/.test(text) &&
    !/=.*\d\s?(?:-|to|bis)\s?\d[^=]*$/.test(text);
  const entries = isReversed ? text.replace(/(\d[^=]*)= ?([^\s,;]+)/g, "$2 = $1") : text;
  for (const token of scanTimes(repairDigits(entries))) {
    if (token.kind !== "range") {
      label += ` ${token.text}`;
      continue;
    }
    // A range without its own label is the second part of a split shift.
    if (!/^[\s/+&,]*(?:y|et|und|and)?$/.test(label)) {
      ranges = [];
      const isExplicit =
        label.includes("=") || (CODE_AND_NAME_PATTERN.test(label) && findDayPart(label) !== null);
      definitions.push(...listCodes(label).map((code) => ({ code, ranges, isExplicit })));
    }
    ranges.push({ ...token.range, dayPart: findDayPart(label) });
    label = "";
  }
  return definitions;
}

/** A misread legend makes every use of its code wrong, however clear the code itself is. */
function markSuspect(definitions: Definition[], cells: Cell[]): Definition[] {
  const lines = cells.flatMap((cell) => cell.lines).filter(({ text }) => /\d/.test(text));
  if (getConfidence(lines) < MIN_LEGEND_CONFIDENCE) {
    for (const { start } of definitions.flatMap(({ ranges }) => ranges)) start.isSuspect = true;
  }
  return definitions;
}

const hasRange = ({ text }: Cell) => /\d.{0,4}-.?\d/.test(text);

/** Splits a row at its empty cells. */
function listRuns(row: Cell[]): Cell[][] {
  let runIndex = 0;
  let previousEnd = -1;
  return listGroups(row, ({ column, columnEnd }) => {
    if (column > previousEnd) runIndex += 1;
    previousEnd = columnEnd;
    return runIndex;
  });
}

/** Pairs each cell with the one below it where a row of distinct codes lies over a row of times. */
function listStackedRuns(rows: Cell[][]): Cell[][] {
  return listPairs(rows)
    .filter(
      ([codes, times]) =>
        codes.length > 1 &&
        codes.length === times.length &&
        times.every(hasRange) &&
        !codes.some(hasRange),
    )
    .filter(([codes]) => countDistinct(codes, ({ text }) => text) === codes.length)
    .flatMap((pair) => listGroups(pair.flat(), ({ column }) => column));
}

/** Joins cells so that no range spans two of them, except a start and an end. */
function joinRun(run: Cell[]): string {
  return run
    .map(({ text }) => text)
    .join(" · ")
    .replace(/(\d:\d\d(?: ?[ap]m)?) · (?:- · )?(?=\d\d?:\d\d)/gi, "$1-");
}

/** An entry that shares its row with a grid must be in a column that holds only other entries. */
function removeGridCells(entries: TableEntry[], rows: Map<number, Cell[]>): TableEntry[] {
  const entryCells = new Set(entries.flatMap(({ run }) => run));
  const isGridCell = (cell: Cell) =>
    !entryCells.has(cell) && !LEGEND_TITLE_PATTERN.test(cell.text) && !/^\d+$|=/.test(cell.text);
  const gridCells = [...rows.values()].flat().filter(isGridCell);
  const gridCellsByRow = groupBy(gridCells, ({ row }) => row);
  const shiftColumns = new Set(gridCells.filter(hasRange).map(({ column }) => column));
  const entriesByColumn = groupBy(entries, ({ run }) => run[0]?.column);
  return entries.filter(({ run }) => {
    const [first] = run;
    const firstGridColumn = first && gridCellsByRow.get(first.row)?.[0]?.column;
    if (
      !first ||
      (firstGridColumn ?? Infinity) > first.column ||
      run.some(({ text }) => text.includes("="))
    )
      return true;
    return (
      run.every(({ column }) => !shiftColumns.has(column)) &&
      entriesByColumn.get(first.column)?.length !== 1
    );
  });
}

/**
 * Finds the legend entries inside a table. A short run of cells such as "E | Early | 7-15" is an
 * entry only if other cells use its code, because a person's row has the same form.
 */
function findTableEntries(cells: Cell[], usesByCode: Map<string, Cell[]>) {
  const parseRun = memoize(parseDefinitions);
  const tableCells = new Set(cells);
  const isUsedAsCode = (code: string, run: Cell[]) => {
    const uses = usesByCode.get(getCodeKey(code)) ?? [];
    const resemblesCode =
      code.length <= MAX_SHORT_CODE_LENGTH || /\d/.test(code) || ROLE.covers(splitWords(code));
    const isOutsideRun = (use: Cell) =>
      !tableCells.has(use) ||
      use.column !== (run.find(({ text }) => text.startsWith(code)) ?? run[0])?.column;
    return (
      resemblesCode &&
      !DAY_OFF.equals(splitWords(code)) &&
      /\p{L}/u.test(code) &&
      uses.slice(0, 50).some(isOutsideRun)
    );
  };
  const readEntry = (run: Cell[]): TableEntry[] => {
    const candidates = parseRun(joinRun(run));
    const definitions = candidates.filter(
      ({ code, isExplicit }) => isExplicit || isUsedAsCode(code, run),
    );
    // A person's row starts with a name, and an entry with its code or the name of its shift.
    const [first] = run
      .filter(({ text }) => !/^\d+$/.test(text))
      .map(({ text }) => text.replace(LEGEND_TITLE_PATTERN, ""));
    const startsWithEntry = definitions.some(
      ({ code, isExplicit }) =>
        isExplicit ||
        !first ||
        first.startsWith(code) ||
        ROLE.covers(splitWords(first).slice(0, 1)),
    );
    const maxLength = MAX_ENTRY_CELLS * countDistinct(definitions, ({ ranges }) => ranges);
    return startsWithEntry && run.length <= maxLength ? [{ run, definitions }] : [];
  };

  const rows = groupBy(cells, ({ row }) => row);
  const entries = [...rows.values()]
    .flatMap((row) => (row.length <= 2 ? [row] : listRuns(row)))
    .flatMap(readEntry);
  return [
    ...removeGridCells(entries, rows),
    ...listStackedRuns([...rows.values()]).flatMap(readEntry),
  ];
}

/** Collects the printed legend of a document, and the table cells that it occupies. */
export function readLegend(captions: Cell[], tables: Cell[][], lexicon: Lexicon) {
  const getKey = memoize(getCodeKey);
  const usesByCode = groupBy(tables.flat(), ({ text, lines }) =>
    getKey(/\d-|-\s?\d/.test(text) ? text : (lines[0]?.text ?? "")),
  );
  const entries = tables.flatMap((cells) => findTableEntries(cells, usesByCode));
  const isCode = ({ code, isExplicit, ranges }: Definition) => {
    if (!isExplicit && !/\p{L}/u.test(code) && ranges.some(({ start }) => start.isBareNumber))
      return false;
    const words = splitWords(code);
    if (/^\d+(?:[:.]\d\d| ?[ap]m)/i.test(code) || isLeave(words) || BREAK.occursIn(words))
      return false;
    const isWord =
      code.length > 1 &&
      (DAY_OFF.equals(words) || findMonths(code).length > 0 || lexicon.isMember(code));
    return (
      isExplicit ||
      !(isWord || (code.length > 2 && !ROLE.covers(words) && parseLeadingDate(code)?.rest === ""))
    );
  };
  const definitions = [
    ...captions.flatMap((cell) => markSuspect(parseDefinitions(cell.text), [cell])),
    ...entries.flatMap((entry) => markSuspect(entry.definitions, entry.run)),
  ];

  const legend: Legend = new Map();
  for (const [code, group] of groupBy(
    definitions.filter(isCode),
    (definition) => definition.code,
  )) {
    // A word printed with several different times is a role or a place.
    const isConsistent = countDistinct(group, ({ ranges }) => JSON.stringify(ranges)) === 1;
    if (group[0] && isConsistent) legend.set(code, group[0].ranges);
  }
  // One cell with one entry, such as "E 7-15", is also a shift or the label of a band.
  const legendCells = entries.flatMap(({ run, definitions: entryDefinitions }) => {
    const accepted = entryDefinitions.filter(({ code }) => legend.has(code));
    const isOnlyLegend = accepted.some(
      ({ isExplicit, ranges }) => isExplicit || run.length > 1 || ranges !== accepted[0]?.ranges,
    );
    return isOnlyLegend ? run : [];
  });
  return { legend, legendCells: new Set(legendCells) };
}
