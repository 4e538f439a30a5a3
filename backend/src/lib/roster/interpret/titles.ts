import { findWeekdays } from "../grammar/calendar-names";
import { parsePeriod } from "../grammar/periods";
import { repairDigits } from "../grammar/times";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import type { BoundBlock } from "./bind/draft";
import { listGroups, memoize } from "./collections";
import { type Cell, isRecognized } from "./grid";
import type { Block, DayLabel } from "./layout/block";
import { getCellsRegion } from "./layout/continuation";
import type { Lexicon } from "./lexicon";

/** One image, PDF page or tab, with normalized text. Each caption is a cell of its own. */
export interface Page {
  name: string | null;
  tables: Cell[][];
  captions: Cell[];
}

const MAX_TITLES = 40;
const LEADING_CELL_COUNT = 6;
const DISTANT_TITLE_WEIGHT = 0.3;
const MULTI_DAY_TITLE_PATTERN =
  /week|w\/[ce]|woche|seman|semaine|settimana|\d\.? ?(?:-|to|bis|au?|al) .*\d/i;

export function listCaptionsAbove({ captions }: Page, block: Block): Cell[] {
  if (captions.length === 0) return [];
  const top = getCellsRegion(block.days.flatMap((day) => day.cells))?.top ?? 1;
  return captions.filter(({ source }) => (source.region?.top ?? 0) < top + 0.01).slice(-MAX_TITLES);
}

/**
 * Lists titles with the most relevant last: the lowest row, and in it the leftmost cell. A label is
 * joined to its value, because a form prints "Week ending" and its date separately.
 */
function listTitleTexts(cells: Cell[]): string[] {
  return listGroups(cells, ({ row }) => row).flatMap((row) => {
    const texts = row.map(({ text }) => text);
    // OCR can split one title at the column boundaries below it.
    if (row.length <= 3 && row.some(({ lines }) => lines.some(isRecognized)))
      return texts.join(" ");
    const isLabel = (text = "") => /^\D{2,24}$/.test(text);
    return texts
      .flatMap((text, index) => {
        if (isLabel(text) && /\d/.test(texts[index + 1] ?? "")) return [];
        return isLabel(texts[index - 1]) && /\d/.test(text) ? `${texts[index - 1]} ${text}` : text;
      })
      .reverse();
  });
}

export function createTitleReader(lexicon: Lexicon) {
  const findPeriod = memoize((text: string) =>
    // The month abbreviations "Jan", "Out" and "Mar" are also a name, a heading and a weekday.
    text.length > MAX_PARSED_LINE_LENGTH ||
    lexicon.findMembers(text).isExact ||
    (text.length <= 4 && (lexicon.findField(text) ?? findWeekdays(text)))
      ? null
      : parsePeriod(repairDigits(text)),
  );
  const findPeriods = (texts: string[]) =>
    texts.flatMap((text) => findPeriod(text) ?? []).slice(-MAX_TITLES);
  const listPageTitles = ({ name, captions }: Page, cells: Cell[]) => [
    ...captions.slice(0, MAX_TITLES).map(({ text }) => text),
    ...listTitleTexts(cells.slice(0, LEADING_CELL_COUNT)),
    name ?? "",
  ];
  const usedTitles = new Set<Cell | Page>();

  return {
    /** The single day that the titles of a table name, if any. */
    findDayTitle(page: Page, cells: Cell[]): DayLabel | null {
      const titles = listPageTitles(page, cells).filter(
        (text) => !MULTI_DAY_TITLE_PATTERN.test(text),
      );
      const period = findPeriods(titles).find(({ kind }) => kind === "start");
      return period?.kind === "start"
        ? { weekdayMask: 0, readings: period.readings, confidence: 1 }
        : null;
    },

    /** Call in reading order: a title describes the first block below it, and later ones weakly. */
    listPeriods(page: Page, cells: Cell[], { block, shifts, unread }: BoundBlock) {
      const captions = listCaptionsAbove(page, block).filter((cell) => !usedTitles.has(cell));
      const ownTitles = [
        usedTitles.has(page) ? "" : (page.name ?? ""),
        ...captions.map(({ text }) => text),
        ...listTitleTexts(block.titleCells),
      ];
      if (shifts.length + unread.length > 0)
        for (const title of [page, ...captions]) usedTitles.add(title);
      return [
        ...findPeriods(ownTitles)
          .reverse()
          .map((period, index) => ({ period, weight: Math.max(0.7, 1 - 0.15 * index) })),
        ...findPeriods(listPageTitles(page, cells)).map((period) => ({
          period,
          weight: DISTANT_TITLE_WEIGHT,
        })),
      ];
    },
  };
}
