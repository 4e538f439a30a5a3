import type { Team, TimeZonePreview, UpdateTeamInput } from "@rotapin/core/schemas/teams";
import { moveShiftInterval } from "@rotapin/core/shifts/wall-time";
import type { UserContext } from "../../context";
import type { DatabaseClient } from "../database/client";
import { emitEvent } from "../events/emit";
import { findFutureShifts } from "../shifts/queries";
import { writeShifts } from "../shifts/write";
import { findRequestsOnShifts } from "../swaps/queries";
import { assertAdmin } from "./access";
import { replaceJoinCode } from "./join-codes";
import { getTeam } from "./queries";
import { runAdminTransaction } from "./transaction";

/** Lists the future shifts whose instants must change to keep their wall-clock times. */
async function planTimeZoneChange(
  db: DatabaseClient,
  team: Pick<Team, "id" | "timezone">,
  newTimeZone: string,
  now: Date,
) {
  const shifts = await findFutureShifts(db, { teamId: team.id }, now);
  return shifts.flatMap((shift) => {
    const { isAdjusted, ...interval } = moveShiftInterval(shift, team.timezone, {
      timeZone: newTimeZone,
    });
    const isUnchanged = interval.start === shift.start && interval.end === shift.end;
    return isUnchanged ? [] : [{ id: shift.id, version: shift.version, interval, isAdjusted }];
  });
}

export async function previewTimeZoneChange(
  context: UserContext,
  teamId: string,
  newTimeZone: string,
): Promise<TimeZonePreview> {
  const { db, clock } = context;
  const team = await getTeam(context, teamId);
  assertAdmin(team);
  const now = clock.now();
  const moves = await planTimeZoneChange(db, team, newTimeZone, now);
  const movedIds = moves.map(({ id }) => id);
  const cancelledRequests = await findRequestsOnShifts({ db, team, now }, movedIds);
  return {
    shiftCount: moves.length,
    adjustedShiftCount: moves.filter(({ isAdjusted }) => isAdjusted).length,
    cancelledRequestCount: cancelledRequests.length,
  };
}

export async function updateTeam(
  context: UserContext,
  teamId: string,
  input: UpdateTeamInput,
): Promise<Team> {
  await runAdminTransaction(context, teamId, async (transaction) => {
    const { db, team: previousTeam, now } = transaction;
    transaction.team = await db.team.update({ where: { id: teamId }, data: input });
    emitEvent(transaction, { type: "team.changed", timezone: input.timezone });
    if (transaction.team.timezone === previousTeam.timezone) return;

    const moves = await planTimeZoneChange(db, previousTeam, transaction.team.timezone, now);
    await writeShifts(
      transaction,
      moves.map(({ id, version, interval }) => ({ type: "update", id, version, state: interval })),
      "timeZoneChange",
    );
  });
  return getTeam(context, teamId);
}

export async function regenerateJoinCode(context: UserContext, teamId: string): Promise<Team> {
  await runAdminTransaction(context, teamId, replaceJoinCode);
  return getTeam(context, teamId);
}
