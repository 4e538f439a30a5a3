import { randomUUID } from "node:crypto";
import {
  MAX_NOTES_LENGTH,
  MAX_ROLE_LABEL_LENGTH,
  MAX_SHIFTS_PER_BATCH,
} from "@rotapin/core/limits";
import { localDateSchema } from "@rotapin/core/schemas/common";
import { RosterFileError } from "../../roster/errors";
import type { RosterResult, RosterRow, UnreadCell } from "../../roster/types";
import { draftSchema, type Draft, type Reading } from "../draft";
import { toStorableText } from "../storable-text";

function convertSource({ rawName, rawText, region, cellReference, date }: RosterRow | UnreadCell) {
  return {
    rawName: toStorableText(rawName),
    rawText: toStorableText(rawText),
    cellReference: cellReference && toStorableText(cellReference),
    region,
    date,
  };
}

function convertRow(row: RosterRow): Reading {
  const { start, end, confidence, uncertainty } = row;
  return {
    ...convertSource(row),
    start,
    end,
    endWord: toStorableText(row.endWord ?? "") || null,
    unreadKind: null,
    roleLabel: toStorableText(row.roleLabel ?? "", MAX_ROLE_LABEL_LENGTH) || null,
    notes: toStorableText(row.notes ?? "", MAX_NOTES_LENGTH) || null,
    confidence,
    uncertainty,
  };
}

function convertUnreadCell(cell: UnreadCell): Reading {
  return {
    ...convertSource(cell),
    start: null,
    end: null,
    endWord: null,
    unreadKind: cell.kind,
    roleLabel: null,
    notes: null,
    confidence: 0,
    uncertainty: null,
  };
}

function assertReviewable(readings: Reading[], dates: string[]) {
  if (!readings.some(({ start, unreadKind }) => start || unreadKind === "unknownCode")) {
    throw new RosterFileError("UNSUPPORTED_FILE", "No shifts were found in it.");
  }
  if (readings.length > MAX_SHIFTS_PER_BATCH) {
    const limit = MAX_SHIFTS_PER_BATCH.toLocaleString("en-US");
    const message = `It has more than ${limit} shifts. Import a few weeks at a time.`;
    throw new RosterFileError("FILE_TOO_LARGE", message);
  }
  const invalidDate = dates.find((date) => !localDateSchema.safeParse(date).success);
  if (invalidDate) {
    const message = `It has a date, ${invalidDate}, that isn't between 2000 and 2099.`;
    throw new RosterFileError("AMBIGUOUS_FILE", message);
  }
}

/** Throws `RosterFileError` if `result` has nothing to review or exceeds a limit. */
export function createDraft(result: RosterResult): Draft {
  const readings = [...result.rows.map(convertRow), ...result.unreadCells.map(convertUnreadCell)];
  const dates = [
    ...new Set([...result.dates, ...readings.flatMap(({ date }) => date ?? [])]),
  ].sort();
  assertReviewable(readings, dates);

  const people = [...result.people, ...result.unreadCells, ...result.rows].map(
    ({ rawName, memberId, isSuggestedMatch }) => ({
      rawName: toStorableText(rawName),
      memberId,
      isSuggestedMatch,
    }),
  );
  return draftSchema.parse({
    formatVersion: 1,
    entries: readings.map((reading) => ({
      id: randomUUID(),
      reading,
      correction: null,
      isDeleted: false,
    })),
    people: [...new Map(people.map((person) => [person.rawName, person])).values()],
    dates,
    unnamedOwner: null,
    onlyMemberId: null,
    resolutions: {},
  } satisfies Draft);
}
