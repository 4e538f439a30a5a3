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
const MIN_ABSENCE_COUNT = 3;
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

/** Tells a roster that names no member from opening hours, menus and timetables. */
export function isRoster(
  pages: Page[],
  blocks: TitledBlock[],
  shifts: Shift[],
  classifier: Classifier,
): boolean {
  const titleWords = pages
    .flatMap(listTitles)
    .map(({ text }) => splitWords(text.slice(0, MAX_PARSED_LINE_LENGTH)));
  const cells = pages.flatMap(({ tables }) => tables.flat());
  const isAbsence = (cell: Cell) =>
    !CLOSED_PATTERN.test(cell.text) &&
    /^\p{L}{3}/u.test(cell.text) &&
    classifier.readCell(cell).every(({ kind }) => kind === "leave" || kind === "dayOff");
  const namedShifts = shifts.filter(({ draft }) => /^\P{Ll}/u.test(draft.person?.text ?? ""));
  const namesPeople = countDistinct(namedShifts, ({ person }) => person.match) > 1;
  if (titleWords.some((words) => ROSTER.occursIn(words))) return true;
  const hasLongShifts =
    getMedian(shifts.map(({ times }) => (times.end === null ? Infinity : getShiftMinutes(times)))) >
    MAX_APPOINTMENT_MINUTES;
  if (namesPeople && hasLongShifts && countWhere(cells, isAbsence) >= MIN_ABSENCE_COUNT)
    return true;
  if (titleWords.some((words) => NON_ROSTER.occursIn(words))) return false;
  if (shifts.length === 0) return true;
  if (getMedian(shifts.map(({ times }) => getShiftMinutes(times))) <= MAX_APPOINTMENT_MINUTES)
    return shifts.some(({ draft }) => draft.range.endWord && draft.person);
  return (
    namesPeople || (blocks.some(isDated) && !cells.some(({ text }) => CLOSED_PATTERN.test(text)))
  );
}
