import { splitWords } from "@rotapin/core/names/normalize";
import { ROLE, ROSTER } from "../../grammar/vocabulary";
import { countDistinct, listGroups } from "../collections";
import { type Classifier, type Fragment, isMemberName, isName } from "../fragments";
import { type Cell, replaceText } from "../grid";
import type { Block } from "../layout/block";
import { FULL_NAME_PATTERN } from "../tokens";
import { EMPTY_HEADING, type Entry } from "./draft";
import { readPersonName } from "./person-name";

export type TitleName = Entry & {
  /** True if a label such as "Employee:" or "Schedule for" says that the shifts are this person's. */
  isLabeled: boolean;
};

type Candidate = Fragment & Pick<TitleName, "isLabeled">;

const LABELED_TEXT_PATTERN =
  /^(.{0,40}?\D:|.{0,40}?\b(?:for|für|pour|voor|by) |(?:hi|hello|dear|hallo|hola) ) ?([^:]+)/iu;
const CONTACT_LABEL_PATTERN = /\b(?:by|manager|supervisor)\W*$/i;

/** Splits the text of `cells[index]` from its label, which can also be the cell before it. */
function splitLabel(cells: Cell[], index: number, classifier: Classifier) {
  const [previous, cell, next] = [cells[index - 1], cells[index], cells[index + 1]];
  const text = cell?.text ?? "";
  const isFormRow =
    previous?.row === cell?.row && next?.row !== cell?.row && FULL_NAME_PATTERN.test(text);
  if (
    previous &&
    (previous.text.endsWith(":") || (isFormRow && classifier.findField(previous.text) === "name"))
  )
    return { label: previous.text, value: text };
  const [, label = "", value = text.replace(/['’]s .*/, "")] =
    LABELED_TEXT_PATTERN.exec(text) ?? [];
  return { label, value };
}

/** The names in a title cell, except those of the author or a contact. */
function listCandidates(
  cell: Cell,
  { label, value }: { label: string; value: string },
  classifier: Classifier,
): Candidate[] {
  const words = splitWords(label);
  const field = classifier.findField(label);
  const isLabeled = field === "name" || ROSTER.occursIn(words) || label.endsWith(" ");
  if (
    CONTACT_LABEL_PATTERN.test(label) ||
    (!isLabeled && (field === "ignored" || ROLE.occursIn(words)))
  )
    return [];

  const name =
    label || value !== cell.text || /\d{5}/.test(value)
      ? readPersonName(replaceText(cell, value), classifier)
      : null;
  const [fragment] = name ? classifier.readCell(replaceText(cell, name.text)) : [];
  const isMember = classifier.isMember(name?.text ?? "");
  if (
    name &&
    fragment &&
    (isMember || (field === "name" && !ROLE.occursIn(words.filter((word) => word !== "staff"))))
  )
    return [{ ...fragment, ...name, kind: "name", isMember, isLabeled }];
  return classifier
    .readCell(cell)
    .filter(isMemberName)
    .map((member) => ({ ...member, isLabeled }));
}

/** The last person that `cells` name. A row of several people is a header or a list of the team. */
function findCandidate(cells: Cell[], classifier: Classifier): Candidate | undefined {
  const candidates = listGroups(
    cells.flatMap((cell, index) =>
      listCandidates(cell, splitLabel(cells, index, classifier), classifier),
    ),
    ({ cell }) => cell.row,
  ).flatMap((row) => (countDistinct(row, ({ text }) => text) > 2 ? [] : row));
  return candidates.findLast(({ isLabeled }) => isLabeled) ?? candidates.at(-1);
}

/** In a list that has names as headings, the first heading is the last name above the first day. */
function findFirstHeading(block: Block, titleCells: Cell[], classifier: Classifier) {
  const hasName = ({ cells }: Block["days"][number]) =>
    cells.some((cell) => classifier.readCell(cell).some(isName));
  const hasNameHeadings = block.days.slice(0, -1).some((day) => !day.label && hasName(day));
  const hasNamesInBody = block.isTransposed && block.days.some(hasName);
  const heading = titleCells
    .flatMap(classifier.readCell)
    .filter(isName)
    .findLast(
      ({ line }) => hasNameHeadings || (!hasNamesInBody && FULL_NAME_PATTERN.test(line.text)),
    );
  return heading && { ...heading, isLabeled: false };
}

/** The one person that the text above a block names, as on a personal schedule. */
export function findTitleName(
  block: Block,
  captionCells: Cell[],
  classifier: Classifier,
): TitleName | null {
  const captionName = findCandidate(captionCells, classifier);
  const name =
    findCandidate(block.titleCells, classifier) ??
    (captionName?.isLabeled ? captionName : undefined) ??
    findFirstHeading(block, [...captionCells, ...block.titleCells], classifier) ??
    captionName;
  return name ? { ...name, heading: EMPTY_HEADING, day: { label: null, cells: [] } } : null;
}
