import { resolveWeekdayMasks } from "../../grammar/calendar-names";
import { parseLeadingDate, type PrintedDate } from "../../grammar/dates";
import { isPrintStamp } from "../../grammar/periods";
import { MAX_PARSED_LINE_LENGTH } from "../../limits";
import type { TextLine } from "../../sheet";
import { listGroups } from "../collections";
import { type Cell, getConfidence, replaceLines } from "../grid";
import type { Lexicon } from "../lexicon";

interface DateMention {
  date: PrintedDate;
  start: number;
  end: number;
}

const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];
const DAY_RANGE_PATTERN = /(?:-|\b(?:to|thru|through|bis|au?|al|t\/m))\W*$/i;
const DAY_LIST_PATTERN = /^\W*(?:and|und|et|y|to|thru|through|bis|au?|al|t\/m)?\W*$/i;

function findDateMentions(text: string, lexicon: Lexicon): DateMention[] {
  const mentions: DateMention[] = [];
  for (const { index: start, 0: word } of text.matchAll(/\p{L}{2,}|(?<![\d:./-])\d+/gu)) {
    const date =
      start >= (mentions.at(-1)?.end ?? 0) &&
      !lexicon.isMember(word) &&
      parseLeadingDate(text.slice(start));
    if (date && (date.readings[0]?.month ?? (date.weekdays && /^\D/.test(word)))) {
      mentions.push({ date, start, end: text.length - date.rest.length });
    }
  }
  return mentions;
}

/** The names of the weekdays after `firstMask` and before `lastMask`. */
function listWeekdaysBetween(firstMask: number, lastMask: number): string[] {
  const [first = 0, last = 0] = [firstMask, lastMask].map((mask) => Math.floor(Math.log2(mask)));
  return [...WEEKDAY_NAMES, ...WEEKDAY_NAMES].slice(first + 1, last > first ? last : last + 7);
}

/**
 * Rewrites lines such as "Anna: Mon-Wed 9-5, Sat 10-2" as a list with one row for each day, in
 * which the columns are the text before the first day, the day, and the text after it.
 */
export function tabulateProse(cells: Cell[], lexicon: Lexicon): Cell[] {
  const lines = listGroups(cells, ({ row }) => row).flatMap(
    (row): { cell: Cell; line: TextLine }[] => {
      const [cell] = row;
      const rowLines = row
        .flatMap((rowCell) => rowCell.lines)
        .filter(({ isStruckOut }) => !isStruckOut);
      if (!cell || !rowLines[0]) return [];
      if (row.length === 1) return rowLines.map((line) => ({ cell, line }));
      const text = rowLines.map((line) => line.text).join(" | ");
      return [{ cell, line: { ...rowLines[0], text, confidence: getConfidence(rowLines) } }];
    },
  );
  const records = lines
    .filter(({ line }) => line.text.length <= MAX_PARSED_LINE_LENGTH && !isPrintStamp(line.text))
    .map((record) => ({ ...record, mentions: findDateMentions(record.line.text, lexicon) }));
  const allMentions = records.flatMap(({ mentions }) => mentions);
  const masks = resolveWeekdayMasks(allMentions.map(({ date }) => date.weekdays));
  const masksByMention = new Map(allMentions.map((mention, index) => [mention, masks[index] ?? 0]));

  const table: Cell[][] = [];
  for (const { cell, line, mentions: candidates } of records) {
    const addRow = (texts: string[]) => {
      const position = { ...cell, row: table.length, rowEnd: table.length + 1 };
      table.push(
        texts.flatMap((text, column) =>
          /[\p{L}\d]/u.test(text)
            ? replaceLines({ ...position, column, columnEnd: column + 1 }, [
                { ...line, text: text.replace(/^[ |]+|[ ,;:|]+$/g, ""), alternatives: [] },
              ])
            : [],
        ),
      );
    };
    const mentions = candidates.filter(
      (mention) => masksByMention.get(mention) || mention.date.readings[0]?.month,
    );
    const prefix = line.text.slice(0, mentions[0]?.start);
    const isTitle = prefix !== "" && mentions.length === 1 && mentions[0]?.end === line.text.length;
    if (mentions.length === 0 || isTitle) {
      addRow([line.text]);
      continue;
    }
    let days: string[] = [];
    mentions.forEach((mention, index) => {
      const next = mentions[index + 1];
      const suffix = line.text.slice(mention.end, next?.start);
      // A date in the next cell is the end date of the same shift.
      if (!days.at(-1)?.endsWith("| ")) days.push(line.text.slice(mention.start, mention.end));
      if (next && DAY_LIST_PATTERN.test(suffix)) {
        const [mask, nextMask] = [masksByMention.get(mention), masksByMention.get(next)];
        const isRange = DAY_RANGE_PATTERN.test(line.text.slice(mention.start, next.start));
        if (isRange && mask && nextMask) days.push(...listWeekdaysBetween(mask, nextMask));
      } else {
        if (suffix) for (const day of days) addRow([prefix, day, suffix]);
        else addRow([prefix, days[0] ?? ""]);
        days = [];
      }
    });
  }
  return table.flat();
}
