import { splitWords } from "@rotapin/core/names/normalize";
import { NON_ROSTER, ROSTER } from "../grammar/vocabulary";
import { MAX_PARSED_LINE_LENGTH } from "../limits";
import { countDistinct, countWhere, getMedian } from "./collections";
import type { Classifier } from "./fragments";
import type { Cell } from "./grid";
import { getCellsRegion } from "./layout/continuation";
import { hasDay } from "./layout/day-labels";
import type { TitledBlock } from "./resolve/dates";
import { getShiftMinutes, type Shift } from "./resolve/shifts";
import type { Page } from "./titles";

const TITLE_CELL_COUNT = 12;
const MIN_DAY_OFF_COUNT = 3;
const MIN_STARTS_PER_CELL = 0.05;
const MIN_DAILY_START_COUNT = 3;
const MAX_APPOINTMENT_MINUTES = 100;
const CLOSED_PATTERN = /^(?:closed|geschlossen|ruhetag|cerrado|ferm[eé]|chiuso|gesloten|fechado)$/i;

/** The captions and first cells of a page, without the notices that hang beside its tables. */
function listTitles({ captions, tables }: Page): Cell[] {
  const { left, width } = getCellsRegion(tables.flat()) ?? { left: 0, width: 1 };
  const isOverTables = ({ source: { region } }: Cell) =>
    !region || (region.left < left + width && region.left + region.width > left);
  return [
    ...captions.filter(isOverTables),
    ...tables.flatMap((cells) => cells.slice(0, TITLE_CELL_COUNT)),
  ];
}

const isDated = ({ block, periods }: TitledBlock) =>
  block.days.some(({ label }) => label && hasDay(label)) ||
  periods.some(({ period }) => "readings" in period);

function hasDaysOff(cells: Cell[], classifier: Classifier): boolean {
  const isDayOff = (cell: Cell) =>
    /^\p{L}{3}/u.test(cell.text) &&
    !CLOSED_PATTERN.test(cell.text) &&
    classifier.readCell(cell)[0]?.kind === "dayOff";
  return countWhere(cells, isDayOff) >= MIN_DAY_OFF_COUNT;
}

/** True for a list of names and starts that, unlike a list of events, has several on each day. */
function listsDailyStarts(titles: Cell[], shifts: Shift[], classifier: Classifier): boolean {
  const fields = new Set(titles.map(({ text }) => classifier.findField(text)));
  const dayCount = countDistinct(shifts, ({ day }) => day.date);
  return (
    fields.has("name") && fields.has("start") && shifts.length >= MIN_DAILY_START_COUNT * dayCount
  );
}

/** Tells a roster that names no member from opening hours, menus and timetables. */
export function isRoster(
  pages: Page[],
  blocks: TitledBlock[],
  shifts: Shift[],
  classifier: Classifier,
): boolean {
  const titles = pages.flatMap(listTitles);
  const titleWords = titles.map(({ text }) => splitWords(text.slice(0, MAX_PARSED_LINE_LENGTH)));
  if (titleWords.some((words) => ROSTER.occursIn(words))) return true;

  const cells = pages.flatMap(({ tables }) => tables.flat());
  const namedShifts = shifts.filter(({ draft }) => /^\P{Ll}/u.test(draft.person?.text ?? ""));
  const namesPeople = countDistinct(namedShifts, ({ person }) => person.match) > 1;
  // The median is 0 where most shifts have no end.
  const medianMinutes = getMedian(shifts.map(({ times }) => getShiftMinutes(times)));
  const hasLongShifts = medianMinutes > MAX_APPOINTMENT_MINUTES;
  // A calendar also has days off, and a few times among its text.
  const hasOnlyStarts = medianMinutes === 0 && shifts.length >= MIN_STARTS_PER_CELL * cells.length;
  if (namesPeople && (hasLongShifts || hasOnlyStarts) && hasDaysOff(cells, classifier)) return true;
  // Above one person's schedule, "Menu" alone is a button of the website.
  const isButton = (words: string[]) => !namesPeople && words.join(" ") === "menu";
  if (titleWords.some((words) => NON_ROSTER.occursIn(words) && !isButton(words))) return false;
  if (shifts.length === 0) return true;
  if (hasLongShifts)
    return (
      namesPeople || (blocks.some(isDated) && !cells.some(({ text }) => CLOSED_PATTERN.test(text)))
    );
  return (
    shifts.some(({ draft }) => draft.range.endWord && draft.person) ||
    (medianMinutes === 0 && listsDailyStarts(titles, shifts, classifier))
  );
}
