import { listAssigneeIds } from "@rotapin/core/alerts/changes";
import { getNoticeShiftId, locateAlert } from "@rotapin/core/alerts/target";
import { describeAlert } from "@rotapin/core/alerts/wording";
import {
  alertContentSchema,
  type Alert,
  type AlertContent,
  type ShiftSummary,
} from "@rotapin/core/schemas/alerts";
import type { Preferences } from "@rotapin/core/schemas/preferences";
import type { Alert as AlertRecord, Shift as ShiftRecord } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import type { TeamTransaction } from "../teams/transaction";
import { findDisplayNames, type DisplayNames } from "../users/display-names";
import { loadPreferences } from "./preferences";

export type ShiftSummaryRecord = Pick<ShiftRecord, keyof ShiftSummary | "deletedAt">;

/** Returns null for a deleted shift. */
export function summarizeShiftRecord(record: ShiftSummaryRecord): ShiftSummary | null {
  const { assigneeId, start, end, roleLabel, deletedAt } = record;
  if (deletedAt) return null;
  return { assigneeId, start: start.toISOString(), end: end.toISOString(), roleLabel };
}

type TypedRecord = Omit<AlertRecord, "content"> & { content: AlertContent };

function addReferencedIds(record: TypedRecord) {
  const { content } = record;
  const changes = [...content.ownChanges, ...content.teamChanges];
  return {
    ...record,
    assigneeIds: changes.flatMap(listAssigneeIds),
    ownChangeIds: content.ownChanges.map(({ id }) => id),
    shiftIds: [
      ...changes.map(({ shiftId }) => shiftId),
      ...content.notices.flatMap((notice) => getNoticeShiftId(notice) ?? []),
    ],
  };
}

type RecordWithIds = ReturnType<typeof addReferencedIds>;

/** What alerts refer to by id. */
interface References {
  names: DisplayNames;
  teams: Map<string, { name: string; timezone: string }>;
  /** Only shifts that may have changed since their alert. */
  shifts: Map<string, ShiftRow>;
  getPreferences(userId: string): Preferences;
}

type ShiftRow = ShiftSummaryRecord & Pick<ShiftRecord, "id" | "updatedAt">;

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadReferences(db: DatabaseClient, records: RecordWithIds[]): Promise<References> {
  const collectIds = (getIds: (record: RecordWithIds) => string | string[]) => [
    ...new Set(records.flatMap(getIds)),
  ];
  const teams = await db.team.findMany({
    where: { id: { in: collectIds(({ teamId }) => teamId) } },
    select: { id: true, name: true, timezone: true },
  });
  const shifts = await db.$queryRaw<ShiftRow[]>`
    SELECT id, "assigneeId", start, "end", "roleLabel", "deletedAt", "updatedAt" FROM "Shift"
    WHERE id = ANY(${collectIds(({ shiftIds }) => shiftIds)}::uuid[]) AND version > 1`;
  const namedUserIds = collectIds(({ actorId, assigneeIds }) => assigneeIds.concat(actorId ?? []));
  const recipientIds = collectIds(({ userId }) => userId);
  return {
    names: await findDisplayNames(db, namedUserIds),
    teams: indexById(teams),
    shifts: indexById(shifts),
    getPreferences: await loadPreferences(db, recipientIds),
  };
}

/** Each key is a change's id followed by the id of a user who has yet to confirm it. */
async function findUnconfirmedKeys(db: DatabaseClient, records: RecordWithIds[], now: Date) {
  const rows = await db.$queryRaw<{ changeId: string; userId: string }[]>`
    SELECT "changeId", "userId" FROM "ShiftAcknowledgement"
    WHERE "changeId" = ANY(${records.flatMap(({ ownChangeIds }) => ownChangeIds)}::uuid[])
      AND "acknowledgedAt" IS NULL AND "expiresAt" > ${now}::timestamptz`;
  return new Set(rows.map(({ changeId, userId }) => changeId + userId));
}

async function buildAlerts(
  { db, now }: { db: DatabaseClient; now: Date },
  records: RecordWithIds[],
  { names, teams, shifts, getPreferences }: References,
): Promise<Alert[]> {
  const unconfirmedKeys = await findUnconfirmedKeys(db, records, now);

  return records.flatMap((record) => {
    const { id, userId, teamId, content, createdAt } = record;
    const team = teams.get(teamId);
    // The team was deleted after the alert was read.
    if (!team) return [];
    const updatedShifts = record.shiftIds
      .flatMap((shiftId) => shifts.get(shiftId) ?? [])
      .filter(({ updatedAt }) => updatedAt > createdAt);
    const alert = {
      id,
      userId,
      teamId,
      teamName: team.name,
      teamTimeZone: team.timezone,
      actorName: names.get(record.actorId) ?? null,
      ...locateAlert(content),
      content,
      names: Object.fromEntries(
        record.assigneeIds.map((assigneeId) => [assigneeId, names.get(assigneeId) ?? ""]),
      ),
      updatedShifts: Object.fromEntries(
        updatedShifts.map((shift) => [shift.id, summarizeShiftRecord(shift)]),
      ),
      unconfirmedChangeIds: record.ownChangeIds.filter((changeId) =>
        unconfirmedKeys.has(changeId + userId),
      ),
      createdAt: createdAt.toISOString(),
      seenAt: record.seenAt?.toISOString() ?? null,
      readAt: record.readAt?.toISOString() ?? null,
    };
    const { title, body } = describeAlert(alert, getPreferences(userId).uses24HourClock);
    return { ...alert, title, body };
  });
}

/** Resolves names and later changes on read, in a fixed number of queries, and words each alert. */
export async function serializeAlerts(
  db: DatabaseClient,
  alertRecords: AlertRecord[],
  now: Date,
): Promise<Alert[]> {
  if (alertRecords.length === 0) return [];
  const records = alertRecords.map((record) =>
    addReferencedIds({ ...record, content: alertContentSchema.parse(record.content) }),
  );
  return buildAlerts({ db, now }, records, await loadReferences(db, records));
}

/** For alerts that `transaction` has just created, whose shifts cannot have changed since. */
export function serializeNewAlerts(
  transaction: TeamTransaction,
  records: TypedRecord[],
  people: Pick<References, "names" | "getPreferences">,
): Promise<Alert[]> {
  const references = { ...people, teams: indexById([transaction.team]), shifts: new Map() };
  return buildAlerts(transaction, records.map(addReferencedIds), references);
}
