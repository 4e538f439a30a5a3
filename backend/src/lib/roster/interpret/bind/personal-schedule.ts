import { sumBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { ROLE } from "../../grammar/vocabulary";
import { countDistinct, countWhere, getShare } from "../collections";
import { type Classifier, isDefiniteTime, isMemberName, isTimed } from "../fragments";
import type { Block } from "../layout/block";
import type { Entry } from "./draft";
import type { TitleName } from "./title-name";

const startsTimedLine = ({ line, text }: Entry) =>
  line.text.startsWith(text) && /\d/.test(line.text.slice(text.length));

/** Removes the rows under the last time of a message to one person, which name its sender. */
export function removeSignature(
  entries: Entry[],
  block: Block,
  titleName: TitleName | null,
): Entry[] {
  if (!titleName?.isLabeled || !block.isTransposed) return entries;
  const lastRow = entries.findLast(isTimed)?.cell.column ?? Infinity;
  const body = entries.filter(({ cell }) => cell.column <= lastRow);
  return body.some(isMemberName) ? entries : body;
}

/** True if the text that resembles names is the places, tasks and remarks of one person's shifts. */
export function isPersonalSchedule(
  entries: Entry[],
  allNames: Entry[],
  block: Block,
  titleName: TitleName | null,
  classifier: Classifier,
): boolean {
  const isNote = ({ cell }: Entry) =>
    /notes|ignored/.test(classifier.findField(cell.text.replace(/:.*/, "")) ?? "");
  const isHeading = (name: Entry) =>
    !name.day.label && name.day !== block.days.at(-1) && !isNote(name);
  const isPerson = (name: Entry) =>
    isMemberName(name) ||
    name.heading.field === "name" ||
    name.heading.bands.length > 0 ||
    isHeading(name);
  if (allNames.some(isPerson)) return false;
  const isTitleMember = titleName !== null && isMemberName(titleName);
  const names = allNames.filter(({ day }) => day.label);
  const isRemark = ({ text, line }: Entry) => /^\p{Ll}/u.test(text) && !line.text.startsWith(text);
  if ((isTitleMember && titleName.isLabeled) || names.every(isRemark)) return true;

  const hasStartField = entries.some(({ heading }) => heading.field === "start");
  const times = entries.filter(
    (entry) =>
      isDefiniteTime(entry) && (!hasStartField || /start|end/.test(entry.heading.field ?? "")),
  );
  const shiftCount = sumBy(times, ({ kind }) => (kind === "range" ? 1 : 0.5));
  const dayCount = countDistinct(times, ({ day }) => day);
  if (!hasStartField && getShare(names, startsTimedLine) > 0.5) return false;
  // Text that stands beside every shift is the employer or the place.
  const textCount = countDistinct(names, ({ text }) => text);
  if (names.length > 2 && textCount === 1) return true;
  if (shiftCount > (titleName ? 2 : 1.3) * dayCount) return false;
  return (
    isTitleMember ||
    titleName?.isLabeled === true ||
    countDistinct(names, ({ day }) => day) < 0.8 * dayCount ||
    countWhere(names, ({ text }) => ROLE.occursIn(splitWords(text))) > shiftCount / 2 ||
    ((titleName !== null || dayCount > 2) && textCount * dayCount <= names.length)
  );
}
