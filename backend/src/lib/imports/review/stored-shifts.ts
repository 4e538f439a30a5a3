import type { StoredShift } from "@rotapin/core/imports/types";
import type { NamedMember } from "@rotapin/core/names/match";
import type { WallShift } from "@rotapin/core/schemas/imports";
import type { Shift, ShiftChange, ShiftState } from "@rotapin/core/schemas/shifts";
import { countDaysBetween } from "@rotapin/core/time/calendar";
import type { Interval } from "@rotapin/core/time/intervals";
import { getDaysInterval, toWallInterval } from "@rotapin/core/time/zones";
import type { DatabaseClient } from "../../database/client";
import { findShiftsByIds } from "../../shifts/queries";
import type { Draft } from "../draft";

export interface ReviewScope {
  db: DatabaseClient;
  team: { id: string; timezone: string };
  members: NamedMember[];
}

interface ShiftOrigin {
  id: string;
  /** What the latest published sheet said about the shift. */
  sheetRecord: (WallShift & { isListed: boolean; isNameErased: boolean }) | null;
  creationCause: ShiftChange["cause"] | null;
  creationState: ShiftState | null;
  /** The member to whom the shift's printed name was linked. */
  linkedMemberId: string | null;
  timeZoneChanges: { before: Interval; after: Interval }[];
  partShiftIds: string[];
}

/** Covers the shifts that start on the given dates, or did according to an earlier sheet. */
function findShiftOrigins({ db, team }: ReviewScope, firstDate: string, lastDate: string) {
  // The covered part of an overnight shift can start on the day after `lastDate`.
  const range = getDaysInterval(
    firstDate,
    countDaysBetween(firstDate, lastDate) + 2,
    team.timezone,
  );
  return db.$queryRaw<ShiftOrigin[]>`
    SELECT candidate.id, creation.cause AS "creationCause", creation.after AS "creationState",
      (
        SELECT to_jsonb(record) FROM (
          SELECT "isListed", "memberId", date, start, "end", "roleLabel",
            coalesce(name, '') AS name, name IS NULL AS "isNameErased"
          FROM "ImportedShift"
          WHERE "shiftId" = candidate.id ORDER BY id DESC LIMIT 1
        ) record
      ) AS "sheetRecord",
      (
        SELECT after->>'assigneeId' FROM "ShiftChange"
        WHERE "shiftId" = candidate.id AND cause = 'nameLink' ORDER BY version DESC LIMIT 1
      ) AS "linkedMemberId",
      (
        SELECT coalesce(jsonb_agg(jsonb_build_object('before', before, 'after', after)), '[]')
        FROM "ShiftChange" WHERE "shiftId" = candidate.id AND cause = 'timeZoneChange'
      ) AS "timeZoneChanges",
      (
        SELECT coalesce(jsonb_agg("partShiftId"), '[]')
        FROM "SwapRequest" WHERE "shiftId" = candidate.id AND "partShiftId" IS NOT NULL
      ) AS "partShiftIds"
    FROM (
      SELECT id FROM "Shift"
      WHERE "teamId" = ${team.id}::uuid AND "deletedAt" IS NULL
        AND start >= ${range.start}::timestamptz AND start < ${range.end}::timestamptz
      UNION
      SELECT "shiftId" FROM "ImportedShift"
      WHERE "teamId" = ${team.id}::uuid AND date BETWEEN ${firstDate} AND ${lastDate}
    ) candidate
    LEFT JOIN "ShiftChange" creation ON creation."shiftId" = candidate.id AND creation.version = 1`;
}

/** Offsets `state` as `changes` offset the shift, which preserves its wall-clock times. */
function applyTimeZoneChanges(state: ShiftState, changes: ShiftOrigin["timeZoneChanges"]) {
  function offsetInstant(field: keyof Interval) {
    const offsetMs = changes.reduce(
      (sum, { before, after }) => sum + Date.parse(after[field]) - Date.parse(before[field]),
      0,
    );
    return new Date(Date.parse(state[field]) + offsetMs).toISOString();
  }
  return { ...state, start: offsetInstant("start"), end: offsetInstant("end") };
}

/** Loads the shifts that a sheet of the ascending `dates` may refer to, with their baselines. */
export async function loadStoredShifts(
  scope: ReviewScope,
  dates: string[],
  resolutions: Draft["resolutions"],
): Promise<StoredShift[]> {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return [];
  const origins = await findShiftOrigins(scope, firstDate, lastDate);
  const originsById = new Map(origins.map((origin) => [origin.id, origin]));
  const shifts = await findShiftsByIds(scope.db, [...originsById.keys()]);
  const memberNames = new Map(scope.members.map(({ id, displayName }) => [id, displayName]));
  // A sheet cannot be matched to a former member, so their shifts are compared by name.
  const getActiveId = (userId?: string | null) =>
    userId && memberNames.has(userId) ? userId : null;

  function toWallShift(state: ShiftState, { assigneeName }: Shift): WallShift {
    const { assigneeId, printedName, roleLabel } = state;
    const name = assigneeId ? (memberNames.get(assigneeId) ?? assigneeName) : printedName;
    return {
      memberId: getActiveId(assigneeId),
      name: name ?? "",
      ...toWallInterval(state, scope.team.timezone),
      roleLabel,
    };
  }

  function getBaseline(shift: Shift, origin: ShiftOrigin): WallShift | null {
    const { sheetRecord, creationCause, creationState, timeZoneChanges } = origin;
    if (sheetRecord?.isListed) return sheetRecord;
    if (creationCause === "cover") return null;
    const state = creationState ? applyTimeZoneChanges(creationState, timeZoneChanges) : shift;
    return toWallShift(state, shift);
  }

  return shifts.flatMap((shift) => {
    const origin = originsById.get(shift.id);
    const isDeleted = shift.deletedAt !== null;
    if (!origin || (isDeleted && !origin.sheetRecord?.isListed)) return [];
    const baseline = getBaseline(shift, origin);
    const choice = resolutions[shift.id];
    return {
      id: shift.id,
      version: shift.version,
      isDeleted,
      current: toWallShift(shift, shift),
      baseline: baseline && {
        ...baseline,
        memberId: getActiveId(baseline.memberId ?? origin.linkedMemberId),
      },
      isManual: origin.sheetRecord ? !origin.sheetRecord.isListed : origin.creationCause !== "copy",
      isNameErased: origin.sheetRecord?.isNameErased ?? false,
      partShiftIds: origin.partShiftIds,
      resolution: choice?.version === shift.version ? choice.resolution : null,
    };
  });
}
