import { getNameKey } from "@rotapin/core/names/normalize";
import type {
  ImportCell,
  ImportName,
  ImportRow,
  SheetSource,
  UnknownTerm,
} from "@rotapin/core/schemas/imports";
import { groupBy } from "@rotapin/core/collections";
import { memoizeConversion } from "@rotapin/core/time/memoize";
import { getCodeKey } from "../../roster/interpret/lexicon";
import type { Draft, DraftEntry, Reading } from "../draft";
import { resolveNames } from "../memory/name-matching";
import type { TeamMemory } from "../memory/queries";
import { resolveTimes, type FindTerm } from "./resolve-times";

/** A draft with the team's members and remembered answers applied. */
export interface ResolvedDraft {
  rows: Omit<ImportRow, "jobId">[];
  names: ImportName[];
  unknownTerms: UnknownTerm[];
  unreadCells: ImportCell[];
  deletedCells: ImportCell[];
}

function getSource(reading: Reading | null): SheetSource {
  const { rawText = "", region = null, cellReference = null } = reading ?? {};
  return { rawText, region, cellReference };
}

function createTermFinder({ terms }: TeamMemory): FindTerm {
  const termsByKey = new Map(terms.map(({ term }) => [term.kind + getCodeKey(term.text), term]));
  return (kind, text) => termsByKey.get(kind + getCodeKey(text));
}

function resolveSheetNames({ people, unnamedOwner }: Draft, memory: TeamMemory) {
  const names = resolveNames(people, memory);
  // Beside printed names, rows without one are open shifts; alone, they are one person's sheet.
  if (names.has("") && (unnamedOwner || names.size > 1)) {
    const memberId = memory.members.find(({ id }) => id === unnamedOwner?.memberId)?.id ?? null;
    names.set("", { rawName: "", memberId, status: memberId ? "matched" : "unassigned" });
  }
  return names;
}

function isDayOff({ reading, correction }: DraftEntry, findTerm: FindTerm): boolean {
  const term =
    reading?.unreadKind === "unknownCode" && !correction
      ? findTerm("code", reading.rawText)
      : undefined;
  return term?.kind === "code" && term.times === null;
}

function listUnknownTerms(entries: DraftEntry[], findTerm: FindTerm): UnknownTerm[] {
  const unknownTerms = new Map<string, UnknownTerm>();
  for (const { reading, correction, isDeleted } of entries) {
    if (!reading || correction || isDeleted) continue;
    const kind = reading.unreadKind === "unknownCode" ? "code" : "word";
    const text = kind === "code" ? reading.rawText : reading.endWord;
    if (!text || findTerm(kind, text)) continue;
    const key = kind + getCodeKey(text);
    const term = unknownTerms.get(key) ?? { kind, text, cellCount: 0, example: getSource(reading) };
    unknownTerms.set(key, { ...term, cellCount: term.cellCount + 1 });
  }
  return [...unknownTerms.values()];
}

export function resolveDraft(draft: Draft, memory: TeamMemory, timeZone: string): ResolvedDraft {
  const findTerm = createTermFinder(memory);
  // A sheet repeats each name in many rows.
  const getCachedNameKey = memoizeConversion(getNameKey);
  const names = resolveSheetNames(draft, memory);
  const membersById = new Map(memory.members.map((member) => [member.id, member]));
  const isIncluded = (memberId: string | null) =>
    !draft.onlyMemberId || memberId === draft.onlyMemberId;

  function resolvePerson({ reading, correction }: DraftEntry) {
    const rawName = (correction ?? reading)?.rawName ?? "";
    const memberId = correction?.memberId ?? names.get(getCachedNameKey(rawName))?.memberId;
    const member = membersById.get(memberId ?? "");
    return { rawName, matchedUserId: member?.id ?? null, name: member?.displayName ?? rawName };
  }

  const entries = draft.entries
    .map((entry) => ({ ...entry, person: resolvePerson(entry) }))
    .filter((entry) => isIncluded(entry.person.matchedUserId) && !isDayOff(entry, findTerm));
  const rows: ResolvedDraft["rows"] = [];
  const unreadCells: ImportCell[] = [];
  const deletedCells: ImportCell[] = [];
  for (const entry of entries) {
    const { id, reading, correction, isDeleted, person } = entry;
    const { date = null, roleLabel = null } = correction ?? reading ?? {};
    const cell = { id, ...person, ...getSource(reading) };
    const times = isDeleted ? null : resolveTimes(entry, findTerm, timeZone);
    if (times) {
      rows.push({
        ...cell,
        ...times,
        roleLabel,
        notes: reading?.notes ?? null,
        isConfirmed: correction !== null,
      });
    } else {
      const unreadKind = reading?.unreadKind ?? null;
      (isDeleted ? deletedCells : unreadCells).push({ ...cell, date, unreadKind });
    }
  }

  const cellsByName = groupBy([...rows, ...unreadCells], ({ rawName }) =>
    getCachedNameKey(rawName),
  );
  return {
    rows: rows.sort((first, second) =>
      (first.date + first.start).localeCompare(second.date + second.start),
    ),
    names: [...names]
      .map(([key, name]) => ({ ...name, rowCount: cellsByName.get(key)?.length ?? 0 }))
      .filter(({ memberId }) => isIncluded(memberId)),
    unknownTerms: listUnknownTerms(entries, findTerm),
    unreadCells,
    deletedCells,
  };
}
