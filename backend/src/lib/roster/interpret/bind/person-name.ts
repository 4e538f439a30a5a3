import { splitWords } from "@rotapin/core/names/normalize";
import { ROLE } from "../../grammar/vocabulary";
import type { Classifier } from "../fragments";
import { type Cell, getConfidence } from "../grid";
import type { PrintedName } from "./draft";

const MAX_NAME_LINES = 4;
const MAX_NAME_LINE_LENGTH = 100;
// What name cells hold besides the name: list numbers, e-mail addresses, phone numbers, ids, hours.
const ANNOTATION_PATTERN =
  /^(?:\p{L}?\d{3,} ?-|\d+[.):]?) ?(?=\p{L}{2})|\S+@\S+|[+(#]?\d[\d ().-]{3,}\d\)?(?: ?h\w*)?|\d+(?:[.,:]\d+)? ?(?:h|hrs?|hours|std|%)(?!\p{L})|[$€£]?\d+[.,:]\d+|[([](?!\p{L}\.?\))[^)\]]*[)\]]?|\*/giu;

// "FT" and "PT" after a name are the type of contract.
const CONTRACT_PATTERN = /(?<=\p{Ll}.*) [FP]\/?T$/u;
// OCR reads o and ó inside a word as digits.
const MISREAD_O_PATTERN = /(?<=\p{L})[06](?=\p{Ll}{2})/gu;

/** Splits a line at its separators and removes the annotations. */
function listPieces(line: string): string[] {
  return line
    .slice(0, MAX_NAME_LINE_LENGTH)
    .replace(CONTRACT_PATTERN, "")
    .replace(MISREAD_O_PATTERN, "o")
    .replace(ANNOTATION_PATTERN, " ")
    .split(/ - |[|/:]|(?<=\p{Ll})-(?=\p{Lu}{3})/u)
    .map((piece) =>
      piece
        .replace(/\s+/g, " ")
        .replace(/^[\s,.-]+| -$/g, "")
        .trim(),
    )
    .filter(Boolean);
}

/** True for a lone letter on the line above or below the rest of a name. */
function isWrappedInitial(piece: string, { lines: [first, second] }: Cell): boolean {
  if (!/^\p{L}\.?$/u.test(piece) || !first || !second) return false;
  return (
    piece === second.text ||
    (piece === first.text && /^\p{Lu}/u.test(piece) && !second.text.includes(" "))
  );
}

/** The part of `piece` that belongs to the name; empty if there is none. */
function readNamePart(piece: string, cell: Cell, classifier: Classifier): string {
  if (isWrappedInitial(piece, cell)) return piece.toUpperCase();
  const tokens = classifier.tokenize(piece);
  const names = tokens.filter(({ kind }) => kind === "name");
  const endsWithRole = tokens.length > 1 && tokens.at(-1)?.kind === "role";
  if (endsWithRole && !/^[^ ]+, [^ ]+$/.test(piece))
    return names.map(({ text }) => text).join(", ");
  const isSurname =
    piece === cell.text && ROLE.covers(splitWords(piece)) && classifier.isMember(piece);
  return isSurname || names.length > 0 ? piece : "";
}

/** Extracts the name from a cell that labels one person, or null if it holds none. */
export function readPersonName(cell: Cell, classifier: Classifier): PrintedName | null {
  const toName = (text: string) => ({ text, confidence: getConfidence(cell.lines.slice(0, 2)) });
  const isExact = (text: string) => classifier.findMembers(text).isExact;
  if (isExact(cell.text)) return toName(cell.text);
  const parts = cell.lines
    .slice(0, MAX_NAME_LINES)
    .flatMap(({ text }) => listPieces(text))
    .map((piece) => readNamePart(piece, cell, classifier))
    .filter(Boolean);
  const [first, second] = parts;
  if (!first) return null;
  const exactName = [
    parts.join(" ").replace("- ", "-"),
    ...parts.filter((part) => part.includes(" ")),
  ].find(isExact);
  if (exactName) return toName(exactName);
  // An avatar's initials or a grade can precede the name.
  const fullName = parts.find((part) => !/^\p{Lu}{2,3}\d?$/u.test(part));
  if (fullName !== first && fullName?.includes(" ")) return toName(fullName);
  const isWrapped = second && (!first.includes(" ") || /[,-]$/.test(first));
  return toName(isWrapped ? `${first} ${second}`.replace("- ", "-") : first.replace(/,$/, ""));
}
