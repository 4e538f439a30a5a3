import { groupBy } from "@rotapin/core/collections";
import { splitWords } from "@rotapin/core/names/normalize";
import { UNASSIGNED } from "../../grammar/vocabulary";
import { countDistinct, countWhere, getShare, listPairs } from "../collections";
import { type Classifier, type Fragment, isDefiniteTime } from "../fragments";
import { listRows } from "../grid";
import type { NameLabel } from "./draft";

/** True if the times beside two labels are one person's: only one has any, or they are starts and ends. */
function areComplementary(upperTimes: Fragment[], lowerTimes: Fragment[]): boolean {
  if (upperTimes.length === 0 || lowerTimes.length === 0)
    return upperTimes.length + lowerTimes.length > 0;
  const times = [...upperTimes, ...lowerTimes];
  return (
    times.every(({ kind }) => kind === "time") &&
    upperTimes.length === lowerTimes.length &&
    countDistinct(times, ({ cell }) => cell.column) === upperTimes.length
  );
}

/** The ids and job titles that stand under the names, if most people have one. */
function listDetails(labels: NameLabel[], body: Fragment[], classifier: Classifier): NameLabel[] {
  const timesByRow = groupBy(body.filter(isDefiniteTime), ({ cell }) => cell.row);
  const listTimes = (label: NameLabel) =>
    listRows(label).flatMap((row) => timesByRow.get(row) ?? []);
  const isMember = ({ person }: NameLabel) => classifier.isMember(person?.text ?? "");
  const isDetail = (upper: NameLabel, lower: NameLabel) =>
    lower.person
      ? !isMember(lower) && areComplementary(listTimes(upper), listTimes(lower))
      : listTimes(lower).length > 0 && !UNASSIGNED.occursIn(splitWords(lower.text));

  const namesByDetail = new Map<NameLabel, NameLabel>();
  for (const [upper, lower] of listPairs(labels)) {
    if (upper.person && !namesByDetail.has(upper) && isDetail(upper, lower))
      namesByDetail.set(lower, upper);
  }
  const [details, names] = [[...namesByDetail.keys()], [...namesByDetail.values()]];
  const personCount = countWhere(labels, (label) => label.person && !namesByDetail.has(label));
  // A job title that resembles a name needs more evidence, because it can be a person.
  const getNameEvidence = (group: NameLabel[]) =>
    countDistinct(group, ({ text }) => text) * (1 + getShare(group, isMember));
  if (
    details.length >= Math.max(3, 0.8 * personCount) &&
    getNameEvidence(names) > 1.3 * getNameEvidence(details)
  )
    return details;
  const plainDetails = details.filter(({ person }) => !person);
  return plainDetails.length >= Math.max(2, personCount / 2) ? plainDetails : [];
}

/** Removes the labels that belong to the name above them: "In" and "Out", ids and job titles. */
export function removeSubLabels(
  labels: NameLabel[],
  body: Fragment[],
  classifier: Classifier,
): NameLabel[] {
  const details = new Set(listDetails(labels, body, classifier));
  const isFieldOrDitto = ({ text }: NameLabel) =>
    /^(?:\p{L} )?[-."]+$/u.test(text) ||
    /start|end|time|role/.test(classifier.findField(text) ?? "");
  return labels.filter((label) => !details.has(label) && (label.person ?? !isFieldOrDitto(label)));
}
