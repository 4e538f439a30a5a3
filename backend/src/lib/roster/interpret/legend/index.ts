import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { findMonths } from "../../grammar/calendar-names";
import { parseLeadingDate } from "../../grammar/dates";
import { markSuspect } from "../../grammar/times";
import { BREAK, DAY_OFF, isLeave, ROLE } from "../../grammar/vocabulary";
import { countDistinct, listGroups } from "../collections";
import { type Cell, getConfidence } from "../grid";
import type { Legend, Lexicon } from "../lexicon";
import { type Definition, parseDefinitions } from "./definitions";
import { listStacksOutsideGrid, selectUsedEntries } from "./evidence";
import { createEntryFinder, type TableEntry } from "./table-entries";

type Entry = Omit<TableEntry, "anchor" | "codeCells">;

const MIN_LEGEND_CONFIDENCE = 0.45;

function isOnSameLine({ source: first }: Cell, { source: second }: Cell): boolean {
  if (!first.region || !second.region) return false;
  return Math.abs(first.region.top - second.region.top) < first.region.height / 2;
}

/** OCR splits "E  Early  7-15" into several captions, so one without a label takes those before it. */
function readCaptionEntries(captions: Cell[]): Entry[] {
  return captions.map((caption, index) => {
    const labels = captions
      .slice(Math.max(0, index - 2), index)
      .filter(
        (other) =>
          /^\d/.test(caption.text) && !/\d\d/.test(other.text) && isOnSameLine(other, caption),
      );
    const cells = [...labels, caption];
    return { cells, definitions: parseDefinitions(cells.map(({ text }) => text).join(" · ")) };
  });
}

/** A misread legend makes every use of its code wrong, however clear the code itself is. */
function listDefinitions({ cells, definitions }: Entry): Definition[] {
  const lines = cells.flatMap((cell) => cell.lines).filter(({ text }) => /\d/.test(text));
  if (getConfidence(lines) >= MIN_LEGEND_CONFIDENCE) return definitions;
  return definitions.map((definition) => ({
    ...definition,
    ranges: definition.ranges.map(markSuspect),
  }));
}

/** False for the labels that precede a range in notes: names, dates, times, leave and breaks. */
function isCode({ code, form, ranges }: Definition, lexicon: Lexicon): boolean {
  const words = splitWords(code);
  if (ranges.length === 0) return !lexicon.findMembers(code).isExact;
  if (/^\d+(?:[:.]\d\d| ?[ap]m)/i.test(code) || isLeave(words) || BREAK.occursIn(words))
    return false;
  if (form === "explicit") return true;
  if (form === "implied") return !lexicon.findCode(code);
  if (!/\p{L}/u.test(code))
    return ranges.every(({ start }) => start.hasMinutes || !start.isBareNumber);
  const isWord = DAY_OFF.equals(words) || findMonths(code).length > 0 || lexicon.isMember(code);
  const isDate = code.length > 2 && !ROLE.covers(words) && parseLeadingDate(code)?.rest === "";
  return code.length === 1 || !(isWord || isDate);
}

function createLegend(definitions: Definition[]): Legend {
  const legend: Legend = new Map();
  const impliedCount = countDistinct(
    definitions.filter(({ form }) => form === "implied"),
    ({ code }) => code,
  );
  for (const [code, group] of groupBy(definitions, (definition) => definition.code)) {
    const printed = group.filter(({ form }) => form !== "implied");
    // One name with times, such as "Lunch 12-1", does not show that the grid uses initials.
    const preferred =
      [
        printed.filter(({ ranges }) => ranges.length > 0),
        printed,
        impliedCount > 1 ? group : [],
      ].find((candidates) => candidates.length > 0) ?? [];
    // A word printed with several different times is a role or a place.
    const isConsistent = countDistinct(preferred, ({ ranges }) => JSON.stringify(ranges)) === 1;
    if (preferred[0] && isConsistent) legend.set(code, preferred[0].ranges);
  }
  return legend;
}

/** Collects the printed legend of a document, and the table cells that it occupies. */
export function readLegend(captions: Cell[], tables: Cell[][], lexicon: Lexicon) {
  const findEntries = createEntryFinder(lexicon);
  const stacks = tables.flatMap((cells) =>
    listStacksOutsideGrid(findEntries(listGroups(cells, ({ row }) => row)), cells),
  );
  const tableEntries = selectUsedEntries(stacks, tables);
  const legend = createLegend(
    [...readCaptionEntries(captions), ...tableEntries]
      .flatMap(listDefinitions)
      .filter((definition) => isCode(definition, lexicon)),
  );
  // One cell with one entry, such as "E 7-15", is also a shift or the label of a band.
  const isOnlyLegend = ({ cells, definitions, isAmongEntries }: Entry) => {
    const accepted = definitions.filter(({ code }) => legend.has(code));
    return accepted.some(
      ({ form, ranges }) =>
        form === "explicit" || cells.length > 1 || isAmongEntries || ranges !== accepted[0]?.ranges,
    );
  };
  return {
    legend,
    legendCells: new Set(tableEntries.filter(isOnlyLegend).flatMap(({ cells }) => cells)),
  };
}
