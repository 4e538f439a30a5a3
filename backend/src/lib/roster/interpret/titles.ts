import { findWeekdays } from "../grammar/calendar-names";
import { parsePeriod, type Period } from "../grammar/periods";
import { repairDigits } from "../grammar/ocr-repair";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import type { BoundBlock } from "./bind/draft";
import { listGroups, memoize } from "./collections";
import { type Cell, getConfidence, isRecognized } from "./grid";
import type { Block, DayLabel } from "./layout/block";
import { getCellsRegion } from "./layout/continuation";
import type { Lexicon } from "./lexicon";

/** One image, PDF page or tab, with normalized text. Each caption is a cell of its own. */
export interface Page {
  name: string | null;
  tables: Cell[][];
  captions: Cell[];
}

interface Title {
  text: string;
  confidence: number;
}

const MAX_TITLES = 40;
const LEADING_CELL_COUNT = 6;
const DISTANT_TITLE_WEIGHT = 0.3;
const MIN_TITLE_CONFIDENCE = 0.5;
const MULTI_DAY_TITLE_PATTERN =
  /week|w\/[ce]|woche|seman|semaine|settimana|\d\.? ?(?:-|to|bis|au?|al) .*\d/i;

function toTitle(...cells: Cell[]): Title {
  const datedLines = cells.flatMap(({ lines }) => lines).filter(({ text }) => /\d/.test(text));
  return { text: cells.map(({ text }) => text).join(" "), confidence: getConfidence(datedLines) };
}

export function listCaptionsAbove({ captions }: Page, block: Block): Cell[] {
  if (captions.length === 0) return [];
  const top = getCellsRegion(block.days.flatMap((day) => day.cells))?.top ?? 1;
  return captions.filter(({ source }) => (source.region?.top ?? 0) < top + 0.01).slice(-MAX_TITLES);
}

/**
 * Lists titles with the most relevant last: the lowest row, and in it the leftmost cell. A label is
 * joined to its value, because a form prints "Week ending" and its date separately.
 */
function listTitles(cells: Cell[]): Title[] {
  const isLabelOf = (label?: Cell, value?: Cell) =>
    /^\D{2,24}$/.test(label?.text ?? "") && /\d/.test(value?.text ?? "");
  return listGroups(cells, ({ row }) => row).flatMap((row) => {
    // OCR can split one title at the column boundaries below it.
    if (row.length <= 3 && row.some(({ lines }) => lines.some(isRecognized)))
      return toTitle(...row);
    const titles = row.flatMap((cell, index) => {
      const previous = row[index - 1];
      if (isLabelOf(cell, row[index + 1])) return [];
      return previous && isLabelOf(previous, cell) ? toTitle(previous, cell) : toTitle(cell);
    });
    return titles.reverse();
  });
}

/** In a doubtful title the month is the likeliest error, so the day also counts on its own. */
function weighPeriod(period: Period, confidence: number, weight: number) {
  if (period.kind === "event") return [];
  if (confidence >= MIN_TITLE_CONFIDENCE || !("readings" in period)) return [{ period, weight }];
  const dayOnly: Period = {
    ...period,
    readings: period.readings.map(({ day, order }) => ({ day, order })),
  };
  return [
    { period, weight: 0.7 * weight },
    { period: dayOnly, weight },
  ];
}

export function createTitleReader(lexicon: Lexicon) {
  const findPeriod = memoize((text: string) => {
    if (text.length > MAX_PARSED_LINE_LENGTH) return null;
    // The month abbreviations "Jan", "Out" and "Mar" are also a name, a heading and a weekday.
    const isOtherWord =
      lexicon.findMembers(text).isExact ||
      (/^\D{1,4}$/.test(text) && (lexicon.findField(text) ?? findWeekdays(text)));
    return isOtherWord ? null : parsePeriod(repairDigits(text));
  });
  const findPeriods = (titles: Title[]) =>
    titles
      .flatMap(({ text, confidence }) => {
        const period = findPeriod(text);
        return period ? { period, confidence } : [];
      })
      .slice(-MAX_TITLES);
  const getTabTitle = ({ name }: Page) => ({ text: name ?? "", confidence: 1 });
  const listPageTitles = (page: Page, cells: Cell[]) => [
    ...page.captions.slice(0, MAX_TITLES).map((cell) => toTitle(cell)),
    ...listTitles(cells.slice(0, LEADING_CELL_COUNT)),
    getTabTitle(page),
  ];
  const usedTitles = new Set<Cell | Page>();

  return {
    /** The single day that the titles of a table name, if any. */
    findDayTitle(page: Page, cells: Cell[]): DayLabel | null {
      const titles = listPageTitles(page, cells).filter(
        ({ text }) => text.length <= MAX_PARSED_LINE_LENGTH && !MULTI_DAY_TITLE_PATTERN.test(text),
      );
      const labels = findPeriods(titles).flatMap(({ period, confidence }) =>
        "readings" in period && period.kind !== "end"
          ? { weekdayMask: 0, readings: period.readings, confidence }
          : [],
      );
      return labels[0] ?? null;
    },

    /** Call in reading order: a title describes the first block below it, and later ones weakly. */
    listPeriods(page: Page, cells: Cell[], { block, shifts, unread, people }: BoundBlock) {
      // A column headed "April" can be a person's.
      const names = new Set(people.map(({ text }) => text));
      const titleCells = block.titleCells.filter(({ text }) => !names.has(text));
      const captions = listCaptionsAbove(page, block).filter((cell) => !usedTitles.has(cell));
      const ownTitles = [
        ...(usedTitles.has(page) ? [] : [getTabTitle(page)]),
        ...captions.map((cell) => toTitle(cell)),
        ...listTitles(titleCells),
      ];
      if (shifts.length + unread.length > 0) {
        for (const title of [page, ...captions]) usedTitles.add(title);
      }
      return [
        ...findPeriods(ownTitles)
          .reverse()
          .flatMap(({ period, confidence }, index) =>
            weighPeriod(period, confidence, Math.max(0.7, 1 - 0.15 * index)),
          ),
        ...findPeriods(listPageTitles(page, cells)).flatMap(({ period, confidence }) =>
          weighPeriod(period, confidence, DISTANT_TITLE_WEIGHT),
        ),
      ];
    },
  };
}
