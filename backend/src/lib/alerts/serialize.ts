import { listAssigneeIds } from "@rotapin/core/alerts/changes";
import { getNoticeShiftId, locateAlert } from "@rotapin/core/alerts/target";
import { describeAlert } from "@rotapin/core/alerts/wording";
import { alertContentSchema, type Alert, type ShiftSummary } from "@rotapin/core/schemas/alerts";
import type { Alert as AlertRecord, Shift as ShiftRecord } from "../../generated/prisma/client";
import type { DatabaseClient } from "../database/client";
import { loadPreferences } from "./preferences";

export type ShiftSummaryRecord = Pick<ShiftRecord, keyof ShiftSummary | "deletedAt">;

/** Returns null for a deleted shift. */
export function summarizeShiftRecord(record: ShiftSummaryRecord): ShiftSummary | null {
  const { assigneeId, start, end, roleLabel, deletedAt } = record;
  if (deletedAt) return null;
  return { assigneeId, start: start.toISOString(), end: end.toISOString(), roleLabel };
}

function parseRecord(record: AlertRecord) {
  const content = alertContentSchema.parse(record.content);
  const changes = [...content.ownChanges, ...content.teamChanges];
  return {
    ...record,
    content,
    assigneeIds: changes.flatMap(listAssigneeIds),
    ownChangeIds: content.ownChanges.map(({ id }) => id),
    shiftIds: [
      ...changes.map(({ shiftId }) => shiftId),
      ...content.notices.flatMap((notice) => getNoticeShiftId(notice) ?? []),
    ],
  };
}

type ParsedRecord = ReturnType<typeof parseRecord>;

function indexById<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadReferences(db: DatabaseClient, records: ParsedRecord[], now: Date) {
  const collectIds = (getIds: (record: ParsedRecord) => string | string[]) => [
    ...new Set(records.flatMap(getIds)),
  ];
  const userIds = collectIds(({ actorId, assigneeIds }) => assigneeIds.concat(actorId ?? []));
  const users = await db.user.findMany({
    where: { id: { in: userIds } },
    select: { id: true, name: true },
  });
  const teams = await db.team.findMany({
    where: { id: { in: collectIds(({ teamId }) => teamId) } },
    select: { id: true, name: true, timezone: true },
  });
  const shifts = await db.$queryRaw<(ShiftSummaryRecord & { id: string; updatedAt: Date })[]>`
    SELECT id, "assigneeId", start, "end", "roleLabel", "deletedAt", "updatedAt" FROM "Shift"
    WHERE id = ANY(${collectIds(({ shiftIds }) => shiftIds)}::uuid[]) AND version > 1`;
  const pendingRows = await db.$queryRaw<{ changeId: string; userId: string }[]>`
    SELECT "changeId", "userId" FROM "ShiftAcknowledgement"
    WHERE "changeId" = ANY(${collectIds(({ ownChangeIds }) => ownChangeIds)}::uuid[])
      AND "acknowledgedAt" IS NULL AND "expiresAt" > ${now}::timestamptz`;
  const recipientIds = collectIds(({ userId }) => userId);
  return {
    users: indexById(users),
    teams: indexById(teams),
    shifts: indexById(shifts),
    unconfirmedKeys: new Set(pendingRows.map(({ changeId, userId }) => changeId + userId)),
    getPreferences: await loadPreferences(db, recipientIds),
  };
}

/** Resolves names and later changes on read, in a fixed number of queries, and words each alert. */
export async function serializeAlerts(
  db: DatabaseClient,
  alertRecords: AlertRecord[],
  now: Date,
): Promise<Alert[]> {
  if (alertRecords.length === 0) return [];
  const records = alertRecords.map(parseRecord);
  const references = await loadReferences(db, records, now);
  const { users, teams, shifts, unconfirmedKeys, getPreferences } = references;

  return records.flatMap((record) => {
    const { id, userId, teamId, content, createdAt } = record;
    const team = teams.get(teamId);
    // The team was deleted after the alert was read.
    if (!team) return [];
    const assignees = record.assigneeIds.flatMap((assigneeId) => users.get(assigneeId) ?? []);
    const updatedShifts = record.shiftIds
      .flatMap((shiftId) => shifts.get(shiftId) ?? [])
      .filter(({ updatedAt }) => updatedAt > createdAt);
    const alert = {
      id,
      userId,
      teamId,
      teamName: team.name,
      teamTimeZone: team.timezone,
      actorName: users.get(record.actorId)?.name ?? null,
      ...locateAlert(content),
      content,
      names: Object.fromEntries(assignees.map((user) => [user.id, user.name])),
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
