import { getNameKey } from "@rotapin/core/names/normalize";
import type { DatabaseClient } from "../../database/client";
import { draftSchema, type Draft, type DraftEntry, type Reading } from "../draft";

const EARLIER_IMPORT_COUNT = 5;

// A confident reading of a cell that was once uncertain is new information, so the keys differ.
function getReadingKey({ rawName, rawText, date, start, end, roleLabel, uncertainty }: Reading) {
  return JSON.stringify([
    getNameKey(rawName),
    date,
    start ?? rawText,
    end,
    roleLabel,
    !uncertainty,
  ]);
}

/** Keys each entry by its reading and, among identical readings, by its position. */
function listKeyedEntries({ entries }: Draft): [string, DraftEntry][] {
  const occurrenceCounts = new Map<string, number>();
  return entries.map((entry) => {
    const key = entry.reading ? getReadingKey(entry.reading) : entry.id;
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return [`${key} ${occurrenceIndex}`, entry];
  });
}

/**
 * Repeats the corrections and deletions that were published for cells that read the same again.
 * Entries that are already corrected or deleted in `draft` stay as they are.
 */
export async function applyEarlierCorrections(
  db: DatabaseClient,
  teamId: string,
  draft: Draft,
): Promise<Draft> {
  // Two sheets without names may belong to different people.
  if (draft.people.every(({ rawName }) => rawName === "")) return draft;

  const records = await db.importJob.findMany({
    where: { teamId, status: "published" },
    select: { draft: true },
    orderBy: { publishedAt: "desc" },
    take: EARLIER_IMPORT_COUNT,
  });
  const earlierEntries = new Map(
    records.reverse().flatMap((record) => listKeyedEntries(draftSchema.parse(record.draft))),
  );
  const entries = listKeyedEntries(draft).map(([key, entry]) => {
    if (entry.correction || entry.isDeleted) return entry;
    const { correction, isDeleted } = earlierEntries.get(key) ?? entry;
    return { ...entry, correction, isDeleted };
  });
  return { ...draft, entries };
}
